// The figures and labels that describe one game.
import { differenceInDays } from 'date-fns/differenceInDays';
import { format } from 'date-fns/format';

import type { GameHistory, GameState } from '@/api/generated/types.gen';

export const HISTORY_DAY_COUNT = 30;
export const MAX_EARNINGS_INDEX = 100;
export const EARNINGS_INDEX_EXPLANATION =
  'Players now, weighted by how often visitors favorite the game. It compares games, from 0 to 100. Playing does not pay Robux.';

const MIN_VOTE_COUNT = 10;
const MIN_SHOWN_EARNINGS_INDEX = 0.1;

const MATURITY_LABELS: Record<string, string> = {
  minimal: 'Minimal',
  mild: 'Mild',
  moderate: 'Moderate',
  restricted: 'Restricted',
  unrated: 'Unrated',
};

export function formatEarningsIndex(earningsIndex: number): string {
  if (earningsIndex < MIN_SHOWN_EARNINGS_INDEX) return `<${MIN_SHOWN_EARNINGS_INDEX}`;
  return earningsIndex === MAX_EARNINGS_INDEX ? String(earningsIndex) : earningsIndex.toFixed(1);
}

/** Returns the whole percentage of the ranked set that is below `rank`, which starts at 1. */
export function calculateOutrankedPct(rank: number, gameCount: number): number {
  return Math.floor(((gameCount - rank) * 100) / gameCount);
}

/** Returns the share of likes in percent, or null when there are too few votes. */
export function calculateLikePct({
  upVotes,
  downVotes,
}: Pick<GameState, 'upVotes' | 'downVotes'>): number | null {
  if (upVotes === null || downVotes === null || upVotes + downVotes < MIN_VOTE_COUNT) return null;
  return Math.floor((upVotes * 100) / (upVotes + downVotes));
}

export function formatPeakLabel({ hourlyPoints }: GameHistory, fetchedAt: string): string {
  const startedAt = hourlyPoints[0]?.at ?? fetchedAt;
  // The first point of a full history is up to an hour inside the period.
  const isFullPeriod = differenceInDays(fetchedAt, startedAt) >= HISTORY_DAY_COUNT - 1;
  return isFullPeriod
    ? `Peak, ${HISTORY_DAY_COUNT} days`
    : `Peak since ${format(startedAt, 'MMM d')}`;
}

/** Returns the age limit if there is one, otherwise Roblox's maturity label, otherwise null. */
export function formatAgeRating({
  minimumAge,
  contentMaturity,
}: Pick<GameState, 'minimumAge' | 'contentMaturity'>): string | null {
  if (minimumAge) return `${minimumAge}+`;
  return MATURITY_LABELS[contentMaturity ?? ''] ?? null;
}
