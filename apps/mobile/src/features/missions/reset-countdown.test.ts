import { setTimeZone } from '@test/missions';

import { formatTimeUntilReset } from './reset-countdown';

afterEach(() => setTimeZone());

test.each([
  ['2027-01-10T17:48-05:00', '6 h 12 min'],
  ['2027-01-10T23:59-05:00', '1 min'],
  ['2026-11-01T00:00-04:00', '25 h'],
])('at %s in New York, midnight is %s away', (time, expectedText) => {
  setTimeZone('America/New_York');

  expect(formatTimeUntilReset(new Date(time))).toBe(expectedText);
});
