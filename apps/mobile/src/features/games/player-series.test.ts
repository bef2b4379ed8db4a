import { buildGameDetail } from '@test/factories/games';

import { insertGaps } from '@/components/charts/series';

import { selectPlayerSeries } from './player-series';

function buildPoints(playingByMinute: Record<number, number>) {
  return Object.entries(playingByMinute).map(([minute, playing]) => ({
    at: new Date(Date.UTC(2027, 0, 1, 0, Number(minute))).toISOString(),
    playing,
  }));
}

function getDrawnValues(overrides: Parameters<typeof buildGameDetail>[0], dayCount: number) {
  const { points, maxIntervalMs } = selectPlayerSeries(
    buildGameDetail(overrides).history,
    dayCount,
  );
  return insertGaps(points, maxIntervalMs).map((point) => point.value);
}

test('one missing sample is a gap, and a late sample is not', () => {
  const recentPoints = buildPoints({ 0: 900, 20: 880, 34: 870 });

  expect(getDrawnValues({ history: { recentPoints } }, 1)).toEqual([900, null, 880, 870]);
});

test('one missing hour is a gap', () => {
  const hourlyPoints = buildPoints({ 0: 900, 120: 880, 180: 870 });

  expect(getDrawnValues({ history: { hourlyPoints } }, 7)).toEqual([900, null, 880, 870]);
});

test('a range leaves out older points', () => {
  const hourlyPoints = buildPoints({ 0: 900, [8 * 24 * 60]: 880 });

  expect(getDrawnValues({ history: { hourlyPoints } }, 7)).toEqual([880]);
});
