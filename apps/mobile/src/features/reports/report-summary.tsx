import lightBulb from '@iconify-icons/game-icons/light-bulb';
import Bird from 'lucide-react-native/icons/bird';
import Trophy from 'lucide-react-native/icons/trophy';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlassToken } from '@/components/art-token';
import { Banner } from '@/components/banner';
import { Chip } from '@/components/chip';
import { GradientCard } from '@/components/gradient-card';
import { LinkRow, ListRow, RowGroup } from '@/components/list-row';
import { SectionHeading } from '@/components/section-heading';
import { Column, Row } from '@/components/stack';
import { StatTiles } from '@/components/stat-tiles';
import { Text } from '@/components/text';
import { GameThumbnail } from '@/features/games/game-thumbnail';
import { openGame } from '@/features/games/open-game';
import { formatCount, formatInteger, formatMinutes } from '@/lib/format';
import { colors, gradients, spacing } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { PlaytimeCard } from './playtime-card';
import { describePlaytimeChange, sumNumbers, type ReportGame } from './report-body';
import type { Report } from './report-queries';
import { formatWeek } from './report-schedule';

function TotalCard({ report: { week, body } }: { report: Report }) {
  return (
    <GradientCard gradient={gradients.violet}>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="label" color={colors.white}>
            My Lobbylark week
          </Text>
          <Text
            variant="display"
            color={colors.white}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {formatMinutes(sumNumbers(body.minutesByDay))}
          </Text>
          <Text variant="caption" color={colors.white}>
            {describePlaytimeChange(body)}
          </Text>
        </Column>
        <GlassToken size={56} icon={Bird} />
      </Row>
      <Row isWrapping gap="xs">
        <Chip variant="glass" label={formatWeek(week)} />
        <Chip variant="glass" label={formatCount(body.sessionCount, 'session')} />
        <Chip variant="glass" label={formatCount(body.gameCount, 'game')} />
      </Row>
    </GradientCard>
  );
}

function TopGameRow({ game }: { game: ReportGame }) {
  const { universeId, name, genre, minutes } = game;
  const rowProps = {
    title: name,
    description: `${genre} · ${formatMinutes(minutes)}`,
    leading: <GameThumbnail game={game} size={42} />,
  };

  return universeId === null ? (
    <ListRow {...rowProps} />
  ) : (
    <LinkRow {...rowProps} onPress={() => openGame(universeId)} />
  );
}

/** The whole report. `ref` receives the view that is shared as an image. */
export function ReportSummary({ report, ref }: { report: Report; ref: Ref<View> }) {
  const { topGames, missionCount, coins, alertCount, suggestion } = report.body;

  return (
    <View ref={ref} collapsable={false} style={styles.summary}>
      <TotalCard report={report} />
      <PlaytimeCard report={report} />
      <StatTiles
        stats={[
          { label: 'Missions', value: formatInteger(missionCount), color: colors.success },
          { label: 'Coins', value: formatInteger(coins), color: colors.warning },
          { label: 'Price alerts', value: formatInteger(alertCount), color: colors.primary },
        ]}
      />
      <SectionHeading title="Top games" icon={Trophy} />
      <RowGroup>
        {topGames.map((game) => (
          <TopGameRow key={game.universeId ?? game.name} game={game} />
        ))}
      </RowGroup>
      <Banner icon={lightBulb} title="Coach’s tip" message={suggestion} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding gives the shared image a border, and the margin cancels it on screen.
  summary: {
    gap: spacing.md,
    margin: -spacing.lg,
    marginBottom: -spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
});
