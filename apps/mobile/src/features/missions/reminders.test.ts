import { createFakePush, type FakePush } from '@dev/fakes/push';
import { setTimeZone } from '@test/missions';

import { scheduleReminders } from './reminders';

const STATE = { isEnabled: true, isCheckedIn: false, streak: 0 };
const NOON = new Date('2027-01-10T12:00');

let push: FakePush;

beforeEach(() => {
  push = createFakePush();
  push.permission = 'granted';
});

afterEach(() => setTimeZone());

test('schedules one reminder a day for a week', async () => {
  await scheduleReminders(push, STATE, NOON);

  expect(push.scheduled.map(({ at }) => at.getDate())).toEqual([10, 11, 12, 13, 14, 15, 16]);
});

test('cancels the reminder of today after the check-in', async () => {
  await scheduleReminders(push, STATE, NOON);

  await scheduleReminders(push, { ...STATE, isCheckedIn: true }, NOON);

  expect(push.scheduled[0]?.at).toEqual(new Date('2027-01-11T18:00'));
});

test('schedules nothing in the past', async () => {
  await scheduleReminders(push, STATE, new Date('2027-01-10T19:00'));

  expect(push.scheduled[0]?.at).toEqual(new Date('2027-01-11T18:00'));
});

test('cancels every reminder when the switch is off', async () => {
  await scheduleReminders(push, STATE, NOON);

  await scheduleReminders(push, { ...STATE, isEnabled: false }, NOON);

  expect(push.scheduled).toEqual([]);
});

test('names the streak only on the day that it would end', async () => {
  await scheduleReminders(push, { ...STATE, isCheckedIn: true, streak: 4 }, NOON);

  expect(push.scheduled.slice(0, 2).map(({ title }) => title)).toEqual([
    'Keep your 4-day streak going',
    'Today’s missions are ready',
  ]);
});

test('keeps 18:00 across a daylight-saving change', async () => {
  setTimeZone('America/New_York');

  await scheduleReminders(push, STATE, new Date('2026-10-31T12:00-04:00'));

  expect(push.scheduled[1]?.at).toEqual(new Date('2026-11-01T18:00-05:00'));
});
