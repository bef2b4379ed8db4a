import type { GameSummary } from '@/api/generated/types.gen';
import { searchByName } from '@/lib/text';

import { filterByGenre } from './game-filters';
import { rankGames, type RankedGame, type SortKey } from './game-sorts';

export interface RadarSelection {
  genreFilter: string;
  sortKey: SortKey;
  searchText: string;
}

/** Ranks the games of the chosen genre. A search then hides games, and keeps the others' ranks. */
export function selectGames(
  games: readonly GameSummary[],
  { genreFilter, sortKey, searchText }: RadarSelection,
): RankedGame[] {
  const genreGames = filterByGenre(games, genreFilter);
  const matches = new Set(searchByName(genreGames, searchText));
  return rankGames(genreGames, sortKey).filter(({ game }) => matches.has(game));
}
