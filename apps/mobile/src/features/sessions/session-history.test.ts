import { buildSessions } from '@test/factories/sessions';

import { buildHistoryRows, formatDayName } from './session-history';

test('puts each day’s total before its sessions', () => {
  const sessions = buildSessions([
    { minutes: 10 },
    { minutes: 20 },
    { minutes: 5, date: '2027-01-08' },
  ]);

  expect(buildHistoryRows(sessions)).toMatchObject([
    { kind: 'day', date: '2027-01-10', totalMinutes: 30 },
    { kind: 'session' },
    { kind: 'session' },
    { kind: 'day', date: '2027-01-08', totalMinutes: 5 },
    { kind: 'session' },
  ]);
});

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-04', 'Mon, Jan 4'],
  ['2026-12-31', 'Dec 31, 2026'],
])('names %s "%s"', (date, expectedName) => {
  expect(formatDayName(date, '2027-01-10')).toBe(expectedName);
});
