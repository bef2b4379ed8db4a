import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';

import type { GameSummary } from '@/api/generated/types.gen';
import { Banner } from '@/components/banner';
import { ListScreen } from '@/components/list-screen';
import { QueryStatus } from '@/components/query-status';
import { SponsorCard } from '@/features/ads/sponsor-card';
import { useGameList } from '@/features/games/game-queries';
import { GameRow } from '@/features/games/game-row';
import { colors } from '@/theme/tokens';

import { ALL_GENRES } from './game-filters';
import { GAME_SORTS, type SortKey } from './game-sorts';
import { GenreFilters } from './genre-filters';
import { Podium } from './podium';
import { GameLookup, MissingList, NoMatches } from './radar-empty-states';
import { RadarHeader } from './radar-header';
import { SortBar } from './sort-bar';
import { useGameSearch } from './use-game-search';
import { SPONSOR_ROW, useRadarRows, type ListRow } from './use-radar-rows';

const NO_GAMES: readonly GameSummary[] = [];

function renderRow({ item }: { item: ListRow }) {
  return item === SPONSOR_ROW ? <SponsorCard /> : <GameRow game={item.game} rank={item.rank} />;
}

export function RadarScreen() {
  const query = useGameList();
  const games = query.data?.games ?? NO_GAMES;
  const [genreFilter, setGenreFilter] = useState<string>(ALL_GENRES);
  const [sortKey, setSortKey] = useState<SortKey>('earningsIndex');
  const search = useGameSearch(games);

  const { rankedGames, isSearching, hasPodium, rows } = useRadarRows(games, {
    genreFilter,
    sortKey,
    searchText: search.text,
  });

  function renderEmptyState() {
    if (search.isLookup) return <GameLookup search={search} />;
    if (games.length === 0) return <MissingList query={query} />;
    if (rankedGames.length > 0) return null;
    return (
      <NoMatches genreFilter={genreFilter} onShowAllGenres={() => setGenreFilter(ALL_GENRES)} />
    );
  }

  return (
    <ListScreen
      header={<RadarHeader list={query.data} search={search} />}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (row === SPONSOR_ROW ? row : row.game.universeId)}
      getItemType={(row) => (row === SPONSOR_ROW ? row : 'game')}
      onRefresh={query.refetch}
      empty={renderEmptyState()}
    >
      {games.length > 0 && !search.isLookup && (
        <>
          <QueryStatus query={query} sampledAt={query.data?.fetchedAt} />
          <GenreFilters games={games} value={genreFilter} onChange={setGenreFilter} />
          <SortBar value={sortKey} onChange={setSortKey} />
          {!isSearching && rankedGames[0]?.rank === null && (
            <Banner
              icon={Hourglass}
              color={colors.info}
              title={`No ${GAME_SORTS[sortKey].label} ranks here yet`}
              message="These games are in earnings index order for now."
            />
          )}
          {hasPodium && <Podium leaders={rankedGames} isIndexOrder={sortKey === 'earningsIndex'} />}
        </>
      )}
    </ListScreen>
  );
}
