import { formatWeek, getReportTime, getUpcomingWeek } from './report-schedule';

test.each([
  ['Sunday night', new Date(2027, 0, 10, 23, 59), '2027-01-04'],
  ['Monday 08:59', new Date(2027, 0, 11, 8, 59), '2027-01-04'],
  ['Monday 09:00', new Date(2027, 0, 11, 9), '2027-01-11'],
])('on %s the upcoming report is of the expected week', (_name, now, expectedWeek) => {
  expect(getUpcomingWeek(now)).toBe(expectedWeek);
});

test.each([
  ['2027-01-04', new Date(2027, 0, 11, 9)],
  // These weeks end with a daylight-saving change in the United States.
  ['2026-10-26', new Date(2026, 10, 2, 9)],
  ['2027-03-08', new Date(2027, 2, 15, 9)],
])('the report of %s is due on the next Monday at 09:00 local time', (week, expectedTime) => {
  expect(getReportTime(week)).toEqual(expectedTime);
});

test.each([
  ['2027-01-04', 'Jan 4 to 10'],
  ['2026-12-28', 'Dec 28 to Jan 3'],
])('formats %s as %s', (week, expectedText) => {
  expect(formatWeek(week)).toBe(expectedText);
});
