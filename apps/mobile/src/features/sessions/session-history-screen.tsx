import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Header } from '@/components/header';
import { ListScreen } from '@/components/list-screen';
import { LocalQueryFallback } from '@/components/local-query-fallback';
import { RecordCard } from '@/components/record-card';
import { SkeletonRows } from '@/components/skeleton';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useUndoableDelete } from '@/components/use-undoable-delete';
import { playSessionTable } from '@/db/schema/profile';
import { GameThumbnail } from '@/features/games/game-thumbnail';
import { GenreChip } from '@/features/games/genre-chip';
import { formatCount, formatMinutes } from '@/lib/format';
import { useToday } from '@/services/use-time';
import { colors, spacing } from '@/theme/tokens';

import { logSessionAction } from './log-session-action';
import { NoSessionsState } from './no-sessions-state';
import { buildHistoryRows, formatDayName } from './session-history';
import { useSessions } from './session-queries';
import type { PlaySession } from './session-records';

export function SessionHistoryScreen() {
  const today = useToday();
  const query = useSessions();
  const deleteSession = useUndoableDelete(playSessionTable, 'Session deleted');
  const sessions = query.data;
  const sessionCount = sessions?.length ?? 0;

  return (
    <ListScreen
      header={
        <Header
          title="Sessions"
          subtitle={
            sessionCount > 0
              ? `${formatCount(sessionCount, 'session')} · tap one to edit`
              : 'Your play history'
          }
          hasBackButton
        />
      }
      data={buildHistoryRows(sessions ?? [])}
      keyExtractor={(row) => (row.kind === 'day' ? row.date : row.session.id)}
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) =>
        row.kind === 'day' ? (
          <Row isSpaceBetween isWrapping style={styles.day}>
            <Text role="heading" variant="subheading">
              {formatDayName(row.date, today)}
            </Text>
            <Text variant="caption">{formatMinutes(row.totalMinutes)}</Text>
          </Row>
        ) : (
          <SessionRow session={row.session} onDelete={deleteSession} />
        )
      }
      empty={
        sessions ? (
          <NoSessionsState />
        ) : (
          <LocalQueryFallback query={query}>
            <SkeletonRows />
          </LocalQueryFallback>
        )
      }
      bottomBar={sessionCount > 0 && <Button {...logSessionAction} />}
    />
  );
}

function SessionRow({
  session,
  onDelete,
}: {
  session: PlaySession;
  onDelete: (session: PlaySession) => void;
}) {
  const duration = formatMinutes(session.minutes);

  return (
    <RecordCard
      editLabel={`Edit ${session.gameName}, ${duration}`}
      deleteLabel={`Delete ${session.gameName}, ${duration}`}
      onEdit={() => router.navigate({ pathname: '/sessions/[id]', params: { id: session.id } })}
      onDelete={() => onDelete(session)}
    >
      <GameThumbnail game={session} size={48} />
      <Column isFlexible gap="xs">
        <Text variant="bodyStrong" numberOfLines={1}>
          {session.gameName}
        </Text>
        <Row isWrapping>
          <GenreChip game={session} />
          <Text variant="label" color={colors.warning}>
            {duration}
          </Text>
        </Row>
      </Column>
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.xs, marginBottom: -spacing.xs },
});
