import { assert, array, integer, option, property } from 'fast-check';

import { createScales, getTimeTicks, getValueTicks } from './scales';
import {
  describeSeries,
  downsamplePoints,
  findExtremes,
  findIsolatedSamples,
  findNearestPoint,
  insertGaps,
} from './series';

const SIZE = { width: 300, height: 100 };
const DAY_MS = 86_400_000;

function buildPoints(values: (number | null)[], intervalMs = 1) {
  return values.map((value, index) => ({ time: index * intervalMs, value }));
}

describe('downsamplePoints', () => {
  test('leaves a short series unchanged', () => {
    const points = buildPoints([900, null, 880]);

    expect(downsamplePoints(points, 120)).toEqual(points);
  });

  test('keeps at most three points a bucket, plus both ends', () => {
    const points = buildPoints(
      Array.from({ length: 5000 }, (_, index) => (index % 9 ? index % 13 : null)),
    );

    expect(downsamplePoints(points, 100).length).toBeLessThanOrEqual(302);
  });

  test('keeps the lowest and the highest sample of any series', () => {
    assert(
      property(array(option(integer()), { maxLength: 400, size: 'max' }), (values) => {
        const points = buildPoints(values);

        expect(findExtremes(downsamplePoints(points, 10))).toEqual(findExtremes(points));
      }),
      { seed: 1 },
    );
  });

  test('keeps a single missing sample as a gap', () => {
    const points = buildPoints(
      Array.from({ length: 1000 }, (_, index) => (index === 555 ? null : index)),
    );

    expect(downsamplePoints(points, 10)).toContainEqual({ time: 555, value: null });
  });
});

test('insertGaps separates only the points beyond the interval', () => {
  const points = [0, 10, 50].map((time) => ({ time, value: 1 }));

  expect(insertGaps(points, 10).map((point) => point.value)).toEqual([1, 1, null, 1]);
});

test('findIsolatedSamples returns the samples that no line reaches', () => {
  const samples = findIsolatedSamples(buildPoints([900, null, 880, 870]));

  expect(samples).toEqual([{ time: 0, value: 900 }]);
});

test('findNearestPoint returns a gap when the gap is nearest', () => {
  expect(findNearestPoint(buildPoints([900, null, 880], 10), 12)).toEqual({
    time: 10,
    value: null,
  });
});

test.each([
  [[], 'Players: collecting data'],
  [[null, null], 'Players: collecting data'],
  [[5], 'Players: one sample of 5'],
  [[5, 5], 'Players: steady at 5'],
  [[900, null, 880], 'Players: from 900 to 880, lowest 880, highest 900'],
])('describeSeries summarises %j', (values, expectedSummary) => {
  expect(describeSeries('Players', buildPoints(values), String)).toBe(expectedSummary);
});

describe('scales', () => {
  test('centre a single sample', () => {
    const { x, y } = createScales(buildPoints([7]), SIZE);

    expect([x(0), y(7)]).toEqual([150, 50]);
  });

  test('give a flat line one label', () => {
    const { y } = createScales(buildPoints([7, 7, 7]), SIZE);

    expect(getValueTicks(y, String)).toEqual([{ position: 50, label: '7' }]);
  });

  test('give whole numbers no fractional label', () => {
    const { y } = createScales(buildPoints([0, 1]), SIZE);

    expect(getValueTicks(y, String).map((tick) => tick.label)).toEqual(['0', '1']);
  });

  test.each([1, 7, 30, 365])('label %i days with 3 to 8 ticks', (dayCount) => {
    const { x } = createScales(buildPoints([1, 2], dayCount * DAY_MS), SIZE);

    expect([3, 4, 5, 6, 7, 8]).toContain(getTimeTicks(x).length);
  });
});
