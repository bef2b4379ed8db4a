import { describePlayStyle, DIMENSION_DETAILS } from './dimension-details';
import { QUIZ_QUESTIONS } from './quiz-questions';
import { calculateScores, DIMENSIONS, type Behaviour } from './scores';

const NO_BEHAVIOUR: Behaviour = {
  genreMinutes: [],
  watchedItemCount: 0,
  friendCount: 0,
  shareCount: 0,
};
const LOWEST_ANSWERS = [1, 1, 1, 1, 1, 1, 1, 1];

function calculateBehaviourScores(behaviour: Partial<Behaviour>) {
  return calculateScores(LOWEST_ANSWERS, { ...NO_BEHAVIOUR, ...behaviour }).behaviourScores;
}

test('a quiz score averages two answers, mapped from 1-5 to 0-100', () => {
  const { quizScores } = calculateScores([5, 1, 2, 4, 5, 1, 3, 2], NO_BEHAVIOUR);

  expect(quizScores).toEqual({ grinding: 100, trading: 0, social: 37.5, creative: 50 });
});

test('the questions follow the order of the dimensions', () => {
  const expectedColors = DIMENSIONS.map((dimension) => DIMENSION_DETAILS[dimension].color);

  expect(QUIZ_QUESTIONS.map(({ color }) => color)).toEqual([...expectedColors, ...expectedColors]);
});

test('behaviour scores are 0 without records', () => {
  expect(calculateBehaviourScores({})).toEqual({ grinding: 0, trading: 0, social: 0, creative: 0 });
});

test('Grinding and Creative split the logged minutes by genre', () => {
  const scores = calculateBehaviourScores({
    genreMinutes: [
      { genre: 'Simulator', minutes: 25 },
      { genre: 'Tycoon', minutes: 25 },
      { genre: 'RPG', minutes: 25 },
      { genre: 'Adventure', minutes: 15 },
      { genre: 'Other', minutes: 10 },
    ],
  });

  expect(scores).toMatchObject({ grinding: 75, creative: 25 });
});

test('friends and shares each add 10 to Social', () => {
  expect(calculateBehaviourScores({ friendCount: 2, shareCount: 1 }).social).toBe(30);
});

test.each([
  [3, 30],
  [11, 100],
])('%i watched items give a Trading behaviour of %i', (watchedItemCount, expectedScore) => {
  expect(calculateBehaviourScores({ watchedItemCount }).trading).toBe(expectedScore);
});

test('a score is the rounded mean of its quiz and behaviour halves', () => {
  const { scores } = calculateScores([1, 1, 2, 1, 1, 1, 3, 1], { ...NO_BEHAVIOUR, friendCount: 3 });

  expect(scores.social).toBe(34);
});

test.each([
  [{ grinding: 80, trading: 10, social: 10, creative: 69 }, 'a Grinder'],
  [{ grinding: 74, trading: 10, social: 10, creative: 82 }, 'a Builder-Grinder'],
  [{ grinding: 25, trading: 25, social: 30, creative: 20 }, 'an All-Rounder'],
])('%j describes %s', (scores, expectedStyle) => {
  expect(describePlayStyle(scores)).toBe(expectedStyle);
});
