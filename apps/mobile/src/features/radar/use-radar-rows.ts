import type { GameSummary } from '@/api/generated/types.gen';
import { useIsLargeText } from '@/components/use-is-large-text';

import type { RankedGame } from './game-sorts';
import { PODIUM_GAME_COUNT } from './podium';
import { selectGames, type RadarSelection } from './select-games';

export const SPONSOR_ROW = 'sponsor';
const SPONSOR_ROW_INDEX = 5;

export type ListRow = RankedGame | typeof SPONSOR_ROW;

function insertSponsorRow(rows: readonly RankedGame[]): readonly ListRow[] {
  if (rows.length === 0) return rows;
  return [...rows.slice(0, SPONSOR_ROW_INDEX), SPONSOR_ROW, ...rows.slice(SPONSOR_ROW_INDEX)];
}

/** Splits the selected games between the podium and the list. React Compiler memoizes the result. */
export function useRadarRows(
  games: readonly GameSummary[],
  { genreFilter, sortKey, searchText }: RadarSelection,
) {
  const isLargeText = useIsLargeText();
  const rankedGames = selectGames(games, { genreFilter, sortKey, searchText });
  const isSearching = searchText.trim() !== '';
  const hasPodium =
    !isSearching && !isLargeText && rankedGames[PODIUM_GAME_COUNT - 1]?.rank === PODIUM_GAME_COUNT;
  const listedGames = hasPodium ? rankedGames.slice(PODIUM_GAME_COUNT) : rankedGames;
  const rows = isSearching ? listedGames : insertSponsorRow(listedGames);
  return { rankedGames, isSearching, hasPodium, rows };
}
