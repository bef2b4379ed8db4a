// The four profile scores: half quiz, half behaviour.
import type { DnaScores } from '@/api/generated/types.gen';
import { MAX_ANSWER, MIN_ANSWER } from '@/db/schema/coach';
import type { Genre } from '@/lib/genres';

/** Clockwise from the top of the chart. Question `i` of the quiz measures dimension `i % 4`. */
export const DIMENSIONS = ['grinding', 'trading', 'social', 'creative'] as const;

export type Dimension = (typeof DIMENSIONS)[number];

export const MAX_SCORE = 100;
export const BEHAVIOUR_DAY_COUNT = 30;
export const POINTS_PER_RECORD = 10;

export const DIMENSION_BY_GENRE = {
  Simulator: 'grinding',
  Tycoon: 'grinding',
  RPG: 'grinding',
  Adventure: 'creative',
  Other: 'creative',
} as const satisfies Record<Genre, Dimension>;

export interface Behaviour {
  genreMinutes: { genre: Genre; minutes: number }[];
  watchedItemCount: number;
  friendCount: number;
  shareCount: number;
}

export interface ProfileScores {
  scores: DnaScores;
  quizScores: DnaScores;
  behaviourScores: DnaScores;
}

function buildScores(calculateScore: (dimension: Dimension) => number): DnaScores {
  return {
    grinding: calculateScore('grinding'),
    trading: calculateScore('trading'),
    social: calculateScore('social'),
    creative: calculateScore('creative'),
  };
}

function calculateQuizScore(answers: readonly number[], dimension: Dimension): number {
  const ownAnswers = answers.filter(
    (_, index) => DIMENSIONS[index % DIMENSIONS.length] === dimension,
  );
  const meanAnswer = ownAnswers.reduce((total, answer) => total + answer, 0) / ownAnswers.length;
  return ((meanAnswer - MIN_ANSWER) / (MAX_ANSWER - MIN_ANSWER)) * MAX_SCORE;
}

function calculateBehaviourScore(behaviour: Behaviour, dimension: Dimension): number {
  const { genreMinutes, watchedItemCount, friendCount, shareCount } = behaviour;
  if (dimension === 'trading' || dimension === 'social') {
    const recordCount = dimension === 'trading' ? watchedItemCount : friendCount + shareCount;
    return Math.min(recordCount * POINTS_PER_RECORD, MAX_SCORE);
  }
  let totalMinutes = 0;
  let dimensionMinutes = 0;
  for (const { genre, minutes } of genreMinutes) {
    totalMinutes += minutes;
    if (DIMENSION_BY_GENRE[genre] === dimension) dimensionMinutes += minutes;
  }
  return totalMinutes === 0 ? 0 : (dimensionMinutes / totalMinutes) * MAX_SCORE;
}

/** Only `scores` is rounded, so that the halves are not rounded twice. */
export function calculateScores(answers: readonly number[], behaviour: Behaviour): ProfileScores {
  const quizScores = buildScores((dimension) => calculateQuizScore(answers, dimension));
  const behaviourScores = buildScores((dimension) => calculateBehaviourScore(behaviour, dimension));
  const scores = buildScores((dimension) =>
    Math.round((quizScores[dimension] + behaviourScores[dimension]) / 2),
  );
  return { scores, quizScores, behaviourScores };
}
