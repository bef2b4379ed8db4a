// How each dimension is presented to users.
import mining from '@iconify-icons/game-icons/mining';
import palette from '@iconify-icons/game-icons/palette';
import threeFriends from '@iconify-icons/game-icons/three-friends';
import trade from '@iconify-icons/game-icons/trade';

import type { DnaScores } from '@/api/generated/types.gen';
import type { Art } from '@/components/icon';
import { colors } from '@/theme/tokens';

import { DIMENSIONS, POINTS_PER_RECORD, type Dimension } from './scores';

/** Scores this close together count as equally strong. */
const MAX_EQUAL_SCORE_DIFFERENCE = 10;

interface DimensionDetails {
  label: string;
  playerName: string;
  color: string;
  icon: Art;
  /** What raises the behaviour half of the score. */
  hint: string;
}

export const DIMENSION_DETAILS: Record<Dimension, DimensionDetails> = {
  grinding: {
    label: 'Grinding',
    playerName: 'Grinder',
    color: colors.primary,
    icon: mining,
    hint: 'Rises when more of your logged time is in Simulator, Tycoon and RPG games.',
  },
  trading: {
    label: 'Trading',
    playerName: 'Trader',
    color: colors.warning,
    icon: trade,
    hint: `Each item you watch adds ${POINTS_PER_RECORD} to your activity.`,
  },
  social: {
    label: 'Social',
    playerName: 'Teammate',
    color: colors.info,
    icon: threeFriends,
    hint: `Each friend you add and each thing you share adds ${POINTS_PER_RECORD} to your activity.`,
  },
  creative: {
    label: 'Creative',
    playerName: 'Builder',
    color: colors.highlight,
    icon: palette,
    hint: 'Rises when more of your logged time is in Adventure and Other games.',
  },
};

/** Names the one or two strongest dimensions, such as "a Grinder-Builder". */
export function describePlayStyle(scores: DnaScores): string {
  const highestScore = Math.max(...DIMENSIONS.map((dimension) => scores[dimension]));
  const names = DIMENSIONS.filter(
    (dimension) => highestScore - scores[dimension] <= MAX_EQUAL_SCORE_DIFFERENCE,
  )
    .sort((first, second) => scores[second] - scores[first])
    .map((dimension) => DIMENSION_DETAILS[dimension].playerName);
  return names.length === DIMENSIONS.length ? 'an All-Rounder' : `a ${names.slice(0, 2).join('-')}`;
}
