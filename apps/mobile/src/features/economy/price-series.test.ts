import { buildDailyPoints, buildWeeklyVolumeBars, formatDay } from './price-series';

function buildDays(saleCounts: number[]) {
  return saleCounts.map((saleCount, index) => ({
    at: `2027-01-${String(index + 1).padStart(2, '0')}`,
    price: saleCount === 0 ? null : 100,
    saleCount,
  }));
}

test('a day without sales is a gap at its own date', () => {
  const points = buildDailyPoints(buildDays([3, 0]));

  expect(points.map(({ time, value }) => [formatDay(time), value])).toEqual([
    ['Jan 1', 100],
    ['Jan 2', null],
  ]);
});

test('weekly bars sum whole weeks that end on the last day', () => {
  const days = buildDays([99, 99, 1, 1, 1, 1, 1, 1, 1, 2, 2, 2, 2, 2, 2, 0]);

  expect(buildWeeklyVolumeBars(days)).toMatchObject([
    { label: 'from Jan 3', value: 7 },
    { label: 'from Jan 10', value: 12 },
  ]);
});
