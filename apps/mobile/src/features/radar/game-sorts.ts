import type { GameSummary } from '@/api/generated/types.gen';
import { EARNINGS_INDEX_EXPLANATION } from '@/features/games/game-figures';

/** Added to yesterday's count, so that 3 players becoming 30 is not the day's biggest rise. */
const RISING_PRIOR_PLAYER_COUNT = 5000;
const MISSING_SCORE = Number.MIN_SAFE_INTEGER;

export const SORT_KEYS = ['earningsIndex', 'players', 'topEarning', 'rising'] as const;

export type SortKey = (typeof SORT_KEYS)[number];

interface GameSort {
  label: string;
  description: string;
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
    description: EARNINGS_INDEX_EXPLANATION,
    getScore: (game) => game.earningsIndex,
  },
  players: {
    label: 'Players',
    description: 'How many people are in the game right now.',
    getScore: (game) => game.playing,
  },
  topEarning: {
    label: 'Top Earning',
    description: 'Roblox’s own chart of the games that earn the most.',
    getScore: ({ topEarningRank }) => (topEarningRank === null ? null : -topEarningRank),
  },
  rising: {
    label: 'Rising',
    description: 'Growth in 24 hours. A game needs a real crowd to rank high.',
    getScore: calculateRisingScore,
  },
};

export interface RankedGame {
  game: GameSummary;
  /** The position from 1, or null when the sort has no score for the game. */
  rank: number | null;
}

/** The sort is stable, so ties and games without a score keep the server's rank order. */
export function rankGames(games: readonly GameSummary[], sortKey: SortKey): RankedGame[] {
  const { getScore } = GAME_SORTS[sortKey];
  return games
    .map((game) => ({ game, score: getScore(game) }))
    .sort((first, second) => (second.score ?? MISSING_SCORE) - (first.score ?? MISSING_SCORE))
    .map(({ game, score }, index) => ({ game, rank: score === null ? null : index + 1 }));
}
