import { formatChange, formatCompact, formatCount, formatInteger, formatMinutes } from './format';

test.each([
  [0, '0'],
  [999, '999'],
  [999.6, '1K'],
  [10_000, '10K'],
  [96_240, '96.2K'],
  [999_950, '1M'],
  [1_250_000_000, '1.25B'],
  [-12_500, '-12.5K'],
])('formats %d compactly as %s', (value, expected) => {
  expect(formatCompact(value)).toBe(expected);
});

test.each([
  [60_000_000_000, '60,000,000,000'],
  [-123_456, '-123,456'],
  [999, '999'],
])('groups the digits of %d', (value, expected) => {
  expect(formatInteger(value)).toBe(expected);
});

test.each([
  [12.44, '+12.4%'],
  [-2.3, '-2.3%'],
  [-0.04, '0.0%'],
  [147_268, '+147K%'],
])('formats a change of %d as %s', (changePct, expected) => {
  expect(formatChange(changePct)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [135, '2 h 15 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

test('uses the singular for a count of one', () => {
  expect([formatCount(1, 'game'), formatCount(1019, 'game')]).toEqual(['1 game', '1,019 games']);
});
