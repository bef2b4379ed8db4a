import { addDays } from 'date-fns/addDays';

import { TEST_NOW } from '@test/database';
import { buildAlert } from '@test/factories/items';
import {
  addActivity,
  addAllMissionActivity,
  REFERRAL_SUMMARY,
  serveInstallRoutes,
} from '@test/missions';
import { createTestServices, type TestServices } from '@test/services';

import type { Transaction } from '@/db/database';
import { deleteRecord, saveRecord } from '@/db/records';
import { alertTable, watchedItemTable } from '@/db/schema/alerts';
import { dnaProfileTable } from '@/db/schema/coach';
import { EARNING_SOURCES, earningEntryTable } from '@/db/schema/creator';
import { savedGameTable } from '@/db/schema/games';
import { friendTable, playSessionTable } from '@/db/schema/profile';
import { DEFAULT_CONFIG } from '@/features/config/use-operator-config';
import { mergeUserData } from '@/features/data/merge';
import { readUserData } from '@/features/data/user-data';
import { fetchReferralSummary } from '@/features/invite/referral-queries';
import { flushOfferQueue } from '@/features/missions/offer-queue';
import { checkIn, settleActivity } from '@/features/missions/payouts';
import { formatLocalDate } from '@/lib/dates';
import { GENRES } from '@/lib/genres';

import { readUnlockTimes, unlockAchievements } from './unlocks';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function unlockIds(catalogue = DEFAULT_CONFIG.achievements) {
  const achievements = await services.database.write((transaction) =>
    unlockAchievements(transaction, catalogue),
  );
  return achievements.map(({ id }) => id);
}

function addFriend(transaction: Transaction, name: string) {
  const addedAt = transaction.now.toISOString();
  return saveRecord(transaction, friendTable, { id: name, name, note: null, addedAt });
}

/** Adds one of each record that a user makes: a 10-minute session, and earnings of 0. */
async function addDailyRecords(transaction: Transaction, dayIndex: number) {
  const id = String(dayIndex + 1);
  const time = transaction.now.toISOString();
  const genre = GENRES[dayIndex % GENRES.length] ?? 'Other';
  const date = formatLocalDate(transaction.now);
  await checkIn(transaction, DEFAULT_CONFIG);
  await addFriend(transaction, id);
  await saveRecord(transaction, playSessionTable, {
    id,
    universeId: id,
    gameName: id,
    genre,
    date,
    minutes: 10,
  });
  await saveRecord(transaction, savedGameTable, {
    id,
    placeId: id,
    name: id,
    genre,
    savedAt: time,
  });
  await saveRecord(transaction, watchedItemTable, {
    id,
    itemName: id,
    addedAt: time,
    targetPrice: null,
    targetDirection: null,
  });
  await saveRecord(transaction, alertTable, buildAlert({ id }));
  await saveRecord(transaction, dnaProfileTable, {
    id: 'quiz',
    answers: Array<number>(8).fill(3),
    updatedAt: time,
  });
  await saveRecord(transaction, earningEntryTable, {
    id,
    month: `2026-${String((dayIndex % 12) + 1).padStart(2, '0')}`,
    source: EARNING_SOURCES[dayIndex % EARNING_SOURCES.length] ?? 'other',
    amount: 0,
    isAfterFees: false,
  });
}

test('a fresh install has unlocked nothing', async () => {
  expect(await unlockIds()).toEqual([]);
});

test('an achievement unlocks at its goal and not before', async () => {
  await addActivity(services, 'game_opened', 24);
  expect(await unlockIds()).toEqual(['first_look']);

  await addActivity(services, 'game_opened', 25);

  expect(await unlockIds()).toEqual(['pathfinder']);
});

test('an unlock stays after its records are deleted', async () => {
  await services.database.write((transaction) => addFriend(transaction, 'Sam'));
  await unlockIds();

  await services.database.write((transaction) => deleteRecord(transaction, friendTable, 'Sam'));
  await unlockIds();

  expect([...(await services.database.read(readUnlockTimes)).keys()]).toEqual(['buddy']);
});

test('only the metrics of the changed tables are computed', async () => {
  await addActivity(services, 'game_opened');
  await services.database.write((transaction) => addFriend(transaction, 'Sam'));

  const achievements = await services.database.write((transaction) =>
    unlockAchievements(transaction, DEFAULT_CONFIG.achievements, [friendTable]),
  );

  expect(achievements).toMatchObject([{ id: 'buddy' }]);
});

test('restored achievements do not unlock again', async () => {
  await addActivity(services, 'game_opened', 25);
  await unlockIds();
  const backup = await services.database.read(readUserData);
  services = await createTestServices();

  await services.database.write((transaction) => mergeUserData(transaction, backup));

  expect(await unlockIds()).toEqual([]);
});

test('an achievement with an unknown metric is skipped', async () => {
  const catalogue = DEFAULT_CONFIG.achievements.map((achievement) => ({
    ...achievement,
    progressMetricKey: 'future_count',
  }));
  await addActivity(services, 'game_opened');

  expect(await unlockIds(catalogue)).toEqual([]);
});

test('all 66 are earned in 100 days with no account, purchase, income or long session', async () => {
  serveInstallRoutes(services);
  services.server.respond('GET /referrals', { ...REFERRAL_SUMMARY, completedCount: 3 });
  await fetchReferralSummary(services);
  await addActivity(services, 'game_opened', 300);
  await addActivity(services, 'item_opened', 75);
  await addActivity(services, 'metric_opened', 11);
  await addActivity(services, 'report_opened', 12);
  await addActivity(services, 'picks_regenerated', 5);

  for (let dayIndex = 0; dayIndex < 100; dayIndex += 1) {
    services.clock.setNow(addDays(TEST_NOW, dayIndex));
    await addAllMissionActivity(services);
    await addActivity(services, 'creator_opened');
    await services.database.write(async (transaction) => {
      await addDailyRecords(transaction, dayIndex);
      await settleActivity(transaction, DEFAULT_CONFIG);
    });
    await flushOfferQueue(services, DEFAULT_CONFIG);
  }

  expect(await unlockIds()).toEqual(DEFAULT_CONFIG.achievements.map(({ id }) => id));
});
