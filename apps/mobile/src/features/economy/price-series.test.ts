import { buildItem, buildItemDetail } from '@test/factories/items';

import { addLocalDays } from '@/lib/dates';

import {
  buildDailyPoints,
  buildWeeklyVolumeBars,
  formatDay,
  getInitialDayCount,
  getYesterdaySaleCount,
} from './price-series';

function buildDays(saleCounts: number[]) {
  return saleCounts.map((saleCount, index) => ({
    at: addLocalDays('2027-01-01', index),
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

test('weekly bars end on the last day and include every sale', () => {
  const days = buildDays([99, 99, 1, 1, 1, 1, 1, 1, 1, 2, 2, 2, 2, 2, 2, 0]);

  expect(buildWeeklyVolumeBars(days)).toMatchObject([
    { label: 'from Jan 1', value: 198 },
    { label: 'from Jan 3', value: 7 },
    { label: 'from Jan 10', value: 12 },
  ]);
});

test.each([
  ['two days of sales this month', [1, 1], 30],
  ['sales only before this month', [1, 1, ...Array<number>(30).fill(0)], 365],
  ['one day of sales', [1, 0], 1],
])('an item with %s opens on a range that has a line', (_name, saleCounts, expectedDayCount) => {
  const item = buildItemDetail({ priceHistory: buildDays(saleCounts) });

  expect(getInitialDayCount(item)).toBe(expectedDayCount);
});

test.each([
  ['2027-01-10T00:05:00Z', 41],
  ['2027-01-09T23:55:00Z', null],
])('on January 10, a detail from %s has a sale count of %p', (fetchedAt, expectedCount) => {
  const item = buildItem({ fetchedAt: '2027-01-10T08:00:00Z' });
  const detail = buildItemDetail({ fetchedAt, yesterdaySaleCount: 41 });

  expect(getYesterdaySaleCount(item, detail)).toBe(expectedCount);
});
