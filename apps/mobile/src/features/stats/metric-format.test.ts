import { buildMetric } from '@test/factories/stats';

import { describeMetric, formatFootnote, formatMetricValue, parseStepTime } from './metric-format';

test.each([
  [7_420_000, 'players', '7.42M'],
  [91.04, 'percent', '91.0%'],
  [15.66, 'minutes', '16 min'],
  [104.2, 'index', '104.2'],
  [363_000_000, 'usd', '$363M'],
  [0.0038, 'usd_per_robux', '$0.0038'],
] as const)('formats %d %s as %s', (value, unit, expectedText) => {
  expect(formatMetricValue(value, unit)).toBe(expectedText);
});

test('a quarterly figure names its quarter', () => {
  const metric = buildMetric({
    unit: 'usd',
    measurementType: 'published',
    sparkStep: 'quarter',
    periodStartedAt: '2026-04-01T00:00:00Z',
  });

  expect(formatFootnote(metric)).toBe('Published · Q2 2026');
});

test('a UTC day starts at local midnight of the same date', () => {
  expect(parseStepTime('2027-01-09T00:00:00Z', 'day')).toBe(new Date(2027, 0, 9).getTime());
});

test('a value of 0 is not described as missing', () => {
  const metric = buildMetric({ value: 0, changePct: null });

  expect(describeMetric(metric)).toBe('Active players: 0, no trend yet. Measured');
});
