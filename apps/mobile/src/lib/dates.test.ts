import { addLocalDays, formatAge, formatRecentTime } from './dates';

const NOW = new Date(2027, 0, 10, 12);

test('adds days across a year boundary', () => {
  expect(addLocalDays('2026-12-31', 1)).toBe('2027-01-01');
});

test.each([
  [new Date(2027, 0, 10, 12, 5), 'just now'],
  [new Date(2027, 0, 10, 11, 58), '2 min ago'],
  [new Date(2027, 0, 10, 9), '3 h ago'],
  [new Date(2027, 0, 9, 11), '1 day ago'],
])('formats the age of %s as %s', (time, expected) => {
  expect(formatAge(time, NOW)).toBe(expected);
});

test('names the date of a time that is not today', () => {
  expect(formatRecentTime(new Date(2027, 0, 3, 8, 20), NOW)).toBe('Jan 3, 8:20 AM');
});
