import {
  buildDailyHistory,
  buildMetric,
  buildMetricDetail,
  buildSpark,
} from '@test/factories/stats';

import { getChartSeries, getSparkValues } from './metric-series';

test('a chart starts at the first sample and keeps later gaps', () => {
  const history = buildDailyHistory([null, 900, null, 880]);

  const { points } = getChartSeries(buildMetricDetail({ history, historyStep: 'day' }), 'month');

  expect(points.map(({ value }) => value)).toEqual([900, null, 880]);
});

test.each([
  ['day', 7],
  ['hour', 168],
] as const)('a week with a step of one %s has %d points', (historyStep, expectedCount) => {
  const history = buildDailyHistory(Array<number>(200).fill(1));

  const { points } = getChartSeries(buildMetricDetail({ history, historyStep }), 'week');

  expect(points).toHaveLength(expectedCount);
});

test.each([
  ['measured', 24],
  ['published', 2],
] as const)('a %s sparkline with two values spans %d steps', (measurementType, expectedCount) => {
  const metric = buildMetric({ measurementType, spark: buildSpark(1, 2) });

  expect(getSparkValues(metric)).toHaveLength(expectedCount);
});
