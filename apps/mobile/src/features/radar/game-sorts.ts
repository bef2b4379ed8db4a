import type { GameSummary } from '@/api/generated/types.gen';

/** Added to yesterday's count, so that 3 players becoming 30 is not the day's biggest rise. */
export const RISING_PRIOR_PLAYER_COUNT = 5000;

export const SORT_KEYS = ['earningsIndex', 'players', 'topEarning', 'rising'] as const;

export type SortKey = (typeof SORT_KEYS)[number];

interface GameSort {
  label: string;
  hint: string;
  /** Higher is better. Null when the game has no value for this sort. */
  getScore: (game: GameSummary) => number | null;
}

/** Derives the players gained in 24 hours from the trend. A fall of 100% hides the baseline. */
function calculatePlayerGain({ playing, trend24h }: GameSummary): number | null {
  if (trend24h === null || trend24h <= -100) return null;
  return playing - playing / (1 + trend24h / 100);
}

function calculateRisingScore(game: GameSummary): number | null {
  const gain = calculatePlayerGain(game);
  return gain === null ? null : gain / (game.playing - gain + RISING_PRIOR_PLAYER_COUNT);
}

export const GAME_SORTS: Record<SortKey, GameSort> = {
  earningsIndex: {
    label: 'Earnings index',
    hint: 'Earnings index is an estimate',
    getScore: (game) => game.earningsIndex,
  },
  players: {
    label: 'Players',
    hint: 'Most players right now',
    getScore: (game) => game.playing,
  },
  topEarning: {
    label: 'Top Earning',
    hint: 'In Roblox’s own order',
    getScore: ({ topEarningRank }) => (topEarningRank === null ? null : -topEarningRank),
  },
  rising: {
    label: 'Rising',
    hint: 'Growing most in 24 hours',
    getScore: calculateRisingScore,
  },
};

/** The sort is stable, so ties and games without a score keep the server's rank order. */
export function sortGames(games: readonly GameSummary[], sortKey: SortKey): GameSummary[] {
  const { getScore } = GAME_SORTS[sortKey];
  return games
    .map((game) => ({ game, score: getScore(game) ?? -Number.MAX_VALUE }))
    .sort((first, second) => second.score - first.score)
    .map(({ game }) => game);
}
