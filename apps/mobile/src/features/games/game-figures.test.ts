import { buildGameDetail } from '@test/factories/games';

import {
  calculateLikePct,
  calculateOutrankedPct,
  formatAgeRating,
  formatEarningsIndex,
  formatPeakLabel,
} from './game-figures';

test('formats the earnings index with one decimal, except at its ends', () => {
  expect([100, 86.5, 43, 0.1, 0].map(formatEarningsIndex)).toEqual([
    '100',
    '86.5',
    '43.0',
    '0.1',
    '<0.1',
  ]);
});

test('no game is higher than 100% of games', () => {
  expect([1, 510, 1019].map((rank) => calculateOutrankedPct(rank, 1019))).toEqual([99, 49, 0]);
});

test.each([
  [999, 1, 99],
  [10, 0, 100],
  [8, 1, null],
  [null, null, null],
])('%p likes and %p dislikes give a like ratio of %p', (upVotes, downVotes, expectedPct) => {
  expect(calculateLikePct({ upVotes, downVotes })).toBe(expectedPct);
});

test.each([
  [new Date(2027, 0, 3, 9), 'Peak since Jan 3'],
  [new Date(2026, 11, 11, 13), 'Peak, 30 days'],
])('names the period of a peak whose history starts at %p', (startTime, expectedLabel) => {
  const hourlyPoints = [{ at: startTime.toISOString(), playing: 1 }];
  const { game, history } = buildGameDetail({ history: { hourlyPoints } });

  expect(formatPeakLabel(history, game.fetchedAt)).toBe(expectedLabel);
});

test.each([
  [16, 'moderate', '16+'],
  [0, 'mild', 'Mild'],
  [0, 'a-future-label', null],
  [null, null, null],
])('minimum age %p with maturity %p reads %p', (minimumAge, contentMaturity, expectedRating) => {
  expect(formatAgeRating({ minimumAge, contentMaturity })).toBe(expectedRating);
});
