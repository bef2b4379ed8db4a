import type { GameSummary } from '@/api/generated/types.gen';
import { getGenreLabel } from '@/features/games/genre-labels';

export const ALL_GENRES = 'All';
export const MAIN_GENRE_FILTERS = [ALL_GENRES, 'Adventure', 'RPG', 'Tycoon', 'Simulator'] as const;

export interface GenreCount {
  label: string;
  gameCount: number;
}

/** `genreFilter` is `ALL_GENRES`, or a label that `getGenreLabel` returns. */
export function filterByGenre(
  games: readonly GameSummary[],
  genreFilter: string,
): readonly GameSummary[] {
  if (genreFilter === ALL_GENRES) return games;
  return games.filter((game) => getGenreLabel(game) === genreFilter);
}

/** Counts the games of each Roblox genre that has no chip of its own, largest first. */
export function countMoreGenres(games: readonly GameSummary[]): GenreCount[] {
  const countsByLabel = new Map<string, number>();
  for (const label of games.filter(({ genre }) => genre === 'Other').map(getGenreLabel)) {
    countsByLabel.set(label, (countsByLabel.get(label) ?? 0) + 1);
  }
  return Array.from(countsByLabel, ([label, gameCount]) => ({ label, gameCount })).sort(
    (first, second) => second.gameCount - first.gameCount,
  );
}
