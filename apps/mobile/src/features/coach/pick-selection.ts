// Chooses games from the ranked set. The server writes only the reasons.
import type { DnaScores, GameSummary } from '@/api/generated/types.gen';

import { DIMENSION_BY_GENRE, DIMENSIONS, type Dimension } from './scores';

const PICK_COUNT = 3;
/** Restricted games are rated 18. */
const MIN_EXCLUDED_AGE_RATING = 16;

const FIT_WEIGHT = 0.6;
const INDEX_WEIGHT = 0.25;
const TREND_WEIGHT = 0.15;
/** A larger change counts the same, so that a small game's swing does not decide the picks. */
const MAX_TREND_PCT = 50;
const RECENT_PICK_PENALTY = 0.2;
/** Indexed by the number of picks that already have the game's genre. */
const GENRE_REPEAT_PENALTIES = [0, 0.3, 1];
/** Small, so that it brings in a close second dimension and not a weak one. */
const DIMENSION_REPEAT_PENALTY = 0.05;
/** For the rest of "Other", which counts toward Creative but includes shooters. */
const PARTIAL_AFFINITY = 0.3;

/** The app's genres and Roblox's that suit each dimension. */
const SUITED_GENRES: Record<Dimension, readonly (string | null)[]> = {
  grinding: ['Simulator', 'Tycoon', 'RPG'],
  trading: ['Tycoon', 'Shopping'],
  social: ['Roleplay & Avatar Sim', 'Party & Casual', 'Social', 'Sports & Racing'],
  creative: ['Adventure', 'Roleplay & Avatar Sim', 'Shopping'],
};

export interface PickInput {
  /** In rank order. */
  games: readonly GameSummary[];
  scores: DnaScores;
  shownTodayIds: ReadonlySet<string>;
  /** Picks of earlier days, which come back only when little else fits. */
  recentIds: ReadonlySet<string>;
}

function getAffinity(game: GameSummary, dimension: Dimension): number {
  const suitedGenres = SUITED_GENRES[dimension];
  if (suitedGenres.includes(game.genre) || suitedGenres.includes(game.robloxGenre)) return 1;
  return DIMENSION_BY_GENRE[game.genre] === dimension ? PARTIAL_AFFINITY : 0;
}

/** From 0 to 1: the game's best match with one dimension, relative to the strongest dimension. */
function calculateFit(game: GameSummary, scores: DnaScores): number {
  const highestScore = Math.max(1, ...DIMENSIONS.map((dimension) => scores[dimension]));
  const matches = DIMENSIONS.map((dimension) => getAffinity(game, dimension) * scores[dimension]);
  return Math.max(...matches) / highestScore;
}

function calculatePickScore(game: GameSummary, rankIndex: number, input: PickInput): number {
  // Most indexes are under 1 out of 100, so the rank separates games better than the value does.
  const indexPercentile = 1 - rankIndex / input.games.length;
  const trend = Math.max(-1, Math.min(1, (game.trend24h ?? 0) / MAX_TREND_PCT));
  return (
    FIT_WEIGHT * calculateFit(game, input.scores) +
    INDEX_WEIGHT * indexPercentile +
    TREND_WEIGHT * trend -
    (input.recentIds.has(game.universeId) ? RECENT_PICK_PENALTY : 0)
  );
}

function isEligible(game: GameSummary, { shownTodayIds }: PickInput): boolean {
  return (game.minimumAge ?? 0) < MIN_EXCLUDED_AGE_RATING && !shownTodayIds.has(game.universeId);
}

function calculateVarietyPenalty({ genre }: GameSummary, picks: readonly GameSummary[]): number {
  const sameGenreCount = picks.filter((pick) => pick.genre === genre).length;
  const sameDimensionCount = picks.filter(
    (pick) => DIMENSION_BY_GENRE[pick.genre] === DIMENSION_BY_GENRE[genre],
  ).length;
  return (
    (GENRE_REPEAT_PENALTIES[sameGenreCount] ?? 0) + sameDimensionCount * DIMENSION_REPEAT_PENALTY
  );
}

/** Returns `PICK_COUNT` games, best first, or fewer if fewer are eligible. */
export function selectPicks(input: PickInput): GameSummary[] {
  let candidates = input.games
    .map((game, rankIndex) => ({ game, score: calculatePickScore(game, rankIndex, input) }))
    .filter(({ game }) => isEligible(game, input));
  const picks: GameSummary[] = [];

  while (picks.length < PICK_COUNT && candidates.length > 0) {
    const best = candidates
      .map(({ game, score }) => ({ game, score: score - calculateVarietyPenalty(game, picks) }))
      .reduce((leader, candidate) => (candidate.score > leader.score ? candidate : leader));
    picks.push(best.game);
    candidates = candidates.filter(({ game }) => game !== best.game);
  }
  return picks;
}
