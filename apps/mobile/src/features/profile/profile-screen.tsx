import { LocalQueryFallback } from '@/components/local-query-fallback';
import { Screen } from '@/components/screen';
import { SkeletonCard, SkeletonRows, SkeletonStatTiles } from '@/components/skeleton';
import { StatTiles } from '@/components/stat-tiles';
import { NoSessionsState } from '@/features/sessions/no-sessions-state';
import { formatInteger } from '@/lib/format';
import { colors } from '@/theme/tokens';

import { formatPlaytime } from './format-playtime';
import { GenreBreakdown } from './genre-breakdown';
import { usePlayStatistics, type PlayStatistics } from './play-statistics';
import { ProfileHeader } from './profile-header';
import { ProfileLinks } from './profile-links';
import { TopGames } from './top-games';
import { WeeklyPlaytime } from './weekly-playtime';

export function ProfileScreen() {
  const query = usePlayStatistics();

  return (
    <Screen header={<ProfileHeader />}>
      {query.data ? (
        <ProfileContent statistics={query.data} />
      ) : (
        <LocalQueryFallback query={query}>
          <SkeletonStatTiles />
          <SkeletonCard contentHeight={160} />
          <SkeletonRows rowCount={3} />
        </LocalQueryFallback>
      )}
    </Screen>
  );
}

function ProfileContent({ statistics }: { statistics: PlayStatistics }) {
  const { totalMinutes, gameCount, friendCount, genres, topGames, weeks } = statistics;
  const hasSessions = gameCount > 0;

  return (
    <>
      <StatTiles
        stats={[
          { label: 'Playtime', value: formatPlaytime(totalMinutes), color: colors.primary },
          { label: 'Games played', value: formatInteger(gameCount), color: colors.success },
          { label: 'Friends', value: formatInteger(friendCount), color: colors.secondary },
        ]}
      />
      {hasSessions ? <GenreBreakdown genres={genres} /> : <NoSessionsState />}
      <ProfileLinks friendCount={friendCount} />
      {hasSessions && (
        <>
          <WeeklyPlaytime weeks={weeks} />
          <TopGames topGames={topGames} />
        </>
      )}
    </>
  );
}
