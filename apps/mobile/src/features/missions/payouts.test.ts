import {
  addActivity,
  addAllMissionActivity,
  readWallet,
  serveInstallRoutes,
  setTimeZone,
} from '@test/missions';
import { createTestServices, type TestServices } from '@test/services';

import { missionStateType } from '@/db/schema/missions';
import { DEFAULT_CONFIG } from '@/features/config/use-operator-config';

import { readPendingClaims } from './mission-queries';
import { flushOfferQueue } from './offer-queue';
import { checkIn, settleActivity } from './payouts';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

afterEach(() => setTimeZone());

function checkInAt(time: string, config = DEFAULT_CONFIG) {
  services.clock.setNow(new Date(time));
  return services.database.write((transaction) => checkIn(transaction, config));
}

async function settleMissionIds(config = DEFAULT_CONFIG) {
  const payouts = await services.database.write((transaction) =>
    settleActivity(transaction, config),
  );
  return payouts.map(({ mission }) => mission.id);
}

test.each([
  ['game_opened', 3, ['scout']],
  ['game_opened', 2, []],
  ['picks_opened', 1, ['coach']],
  ['session_logged', 1, ['log']],
  ['code_shared', 1, ['invite']],
  ['game_shared', 1, ['share']],
  ['item_shared', 1, ['share']],
  ['profile_shared', 1, ['share']],
  ['report_shared', 1, ['share']],
] as const)('%s with %d subjects pays %j', async (kind, subjectCount, expectedIds) => {
  await addActivity(services, kind, subjectCount);

  expect(await settleMissionIds()).toEqual(expectedIds);
});

test('opening one game three times does not finish the scout mission', async () => {
  await Promise.all([1, 2, 3].map(() => addActivity(services, 'game_opened')));

  expect(await settleMissionIds()).toEqual([]);
});

test('the seventh mission doubles the day to 140 coins', async () => {
  serveInstallRoutes(services);
  await addAllMissionActivity(services);
  await settleMissionIds();
  await flushOfferQueue(services, DEFAULT_CONFIG);
  expect((await readWallet(services)).coins).toBe(60);

  const [payout] = await checkInAt('2027-01-10T12:00');

  expect(payout?.completesDay).toBe(true);
  expect(await readWallet(services)).toMatchObject({ coins: 140, lastFullDay: '2027-01-10' });
});

test('a double tap on Check in pays once', async () => {
  await Promise.all([checkInAt('2027-01-10T12:00'), checkInAt('2027-01-10T12:00')]);

  expect((await readWallet(services)).coins).toBe(10);
});

test('moving the clock back across midnight does not pay again', async () => {
  await checkInAt('2027-01-10T23:50');
  await checkInAt('2027-01-11T00:10');

  expect(await checkInAt('2027-01-10T23:55')).toEqual([]);
});

test('check-ins on both sides of the end of daylight saving make a streak of 2', async () => {
  setTimeZone('America/New_York');

  await checkInAt('2026-10-31T00:05-04:00');
  await checkInAt('2026-11-01T23:55-05:00');

  expect((await readWallet(services)).streak).toBe(2);
});

test.each([
  ['2027-01-11T23:59', 2],
  ['2027-01-12T00:00', 0],
])('after check-ins on January 9 and 10, the streak at %s is %d', async (time, streak) => {
  await checkInAt('2027-01-09T12:00');
  await checkInAt('2027-01-10T12:00');

  services.clock.setNow(new Date(time));

  expect(await readWallet(services)).toMatchObject({ streak, bestStreak: 2 });
});

test('a changed reward leaves earlier coins as they are', async () => {
  const missions = DEFAULT_CONFIG.missions.map((mission) => ({ ...mission, coins: 25 }));
  await checkInAt('2027-01-09T12:00');

  await checkInAt('2027-01-10T12:00', { ...DEFAULT_CONFIG, missions });

  expect((await readWallet(services)).coins).toBe(35);
});

test('activity left unpaid by a closed app is paid days later', async () => {
  await addActivity(services, 'session_logged');
  services.clock.setNow(new Date('2027-01-15T09:00'));
  await addActivity(services, 'game_opened');

  expect(await settleMissionIds()).toEqual(['log']);
});

test('an offer with an unknown task is never claimed', async () => {
  const offers = DEFAULT_CONFIG.offers.map((offer) => ({ ...offer, taskKey: 'constructor' }));
  await addAllMissionActivity(services);

  await settleMissionIds({ ...DEFAULT_CONFIG, offers });

  expect(await services.database.read(readPendingClaims)).toEqual([]);
});

test.each([
  [{}, true],
  [{ id: 'second-checkin' }, false],
  [{ coins: -10 }, false],
])('an imported mission record with %j has success=%s', (overrides, expectedSuccess) => {
  const date = '2027-01-10';
  const state = { id: `${date}:checkin`, date, missionId: 'checkin', done: true, coins: 10 };

  const result = missionStateType.schema.safeParse({ ...state, modifiedAt: 1, ...overrides });

  expect(result.success).toBe(expectedSuccess);
});
