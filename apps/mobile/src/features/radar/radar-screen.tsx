import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';

import type { GameSummary } from '@/api/generated/types.gen';
import { Banner } from '@/components/banner';
import { ListScreen } from '@/components/list-screen';
import { QueryStatus } from '@/components/query-status';
import { useIsLargeText } from '@/components/use-is-large-text';
import { SponsorCard } from '@/features/ads/sponsor-card';
import { useGameList } from '@/features/games/game-queries';
import { GameRow } from '@/features/games/game-row';
import { colors } from '@/theme/tokens';

import { ALL_GENRES } from './game-filters';
import { GAME_SORTS, type RankedGame, type SortKey } from './game-sorts';
import { GenreFilters } from './genre-filters';
import { Podium, PODIUM_GAME_COUNT } from './podium';
import { GameLookup, MissingList, NoMatches } from './radar-empty-states';
import { RadarHeader } from './radar-header';
import { selectGames } from './select-games';
import { SortBar } from './sort-bar';
import { useGameSearch } from './use-game-search';

const NO_GAMES: readonly GameSummary[] = [];
const SPONSOR_ROW = 'sponsor';
const SPONSOR_ROW_INDEX = 5;

type ListRow = RankedGame | typeof SPONSOR_ROW;

function insertSponsorRow(rows: readonly RankedGame[]): readonly ListRow[] {
  if (rows.length === 0) return rows;
  return [...rows.slice(0, SPONSOR_ROW_INDEX), SPONSOR_ROW, ...rows.slice(SPONSOR_ROW_INDEX)];
}

function renderRow({ item }: { item: ListRow }) {
  return item === SPONSOR_ROW ? <SponsorCard /> : <GameRow game={item.game} rank={item.rank} />;
}

export function RadarScreen() {
  const query = useGameList();
  const games = query.data?.games ?? NO_GAMES;
  const [genreFilter, setGenreFilter] = useState<string>(ALL_GENRES);
  const [sortKey, setSortKey] = useState<SortKey>('earningsIndex');
  const search = useGameSearch(games);
  const isLargeText = useIsLargeText();

  const rankedGames = selectGames(games, { genreFilter, sortKey, searchText: search.text });
  const isSearching = search.text.trim() !== '';
  const hasPodium =
    !isSearching && !isLargeText && rankedGames[PODIUM_GAME_COUNT - 1]?.rank === PODIUM_GAME_COUNT;
  const rows = hasPodium ? rankedGames.slice(PODIUM_GAME_COUNT) : rankedGames;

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
      data={isSearching ? rows : insertSponsorRow(rows)}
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
