import { formatHour, rankWeekHours } from './busiest-hours';

const SATURDAY_7_PM_INDEX = 5 * 24 + 19;

/** Builds one point an hour from local midnight of Monday, January 4. */
function buildPoints(hourCount: number, playingByIndex: Record<number, number> = {}) {
  return Array.from({ length: hourCount }, (_, index) => ({
    at: new Date(2027, 0, 4, index).toISOString(),
    playing: playingByIndex[index] ?? 100,
  }));
}

test('ranks the busiest local hour first, averaged over the weeks', () => {
  const points = buildPoints(2 * 168, { [SATURDAY_7_PM_INDEX]: 900 });

  expect(rankWeekHours(points)?.[0]).toEqual({
    weekdayIndex: 5,
    hour: 19,
    meanPlaying: 500,
    intensity: 1,
  });
});

test('leaves a missing sample out of the average', () => {
  const points = buildPoints(2 * 168, { [SATURDAY_7_PM_INDEX]: 900 });
  points.splice(168 + SATURDAY_7_PM_INDEX, 1);

  expect(rankWeekHours(points)?.[0]?.meanPlaying).toBe(900);
});

test('has no result for six days of history', () => {
  expect(rankWeekHours(buildPoints(6 * 24, { 0: 900 }))).toBeNull();
});

test('has no result when every hour is equal', () => {
  expect(rankWeekHours(buildPoints(168))).toBeNull();
});

test('formats hours on the 12-hour clock', () => {
  expect([0, 7, 12, 19].map(formatHour)).toEqual(['12 AM', '7 AM', '12 PM', '7 PM']);
});
