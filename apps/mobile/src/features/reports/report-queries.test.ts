import { createTestClock, createTestDatabase } from '@test/database';
import { buildAlert } from '@test/factories/items';
import { buildSessions, insertSessions } from '@test/factories/sessions';

import type { Database } from '@/db/database';
import { saveRecord } from '@/db/records';
import { alertTable } from '@/db/schema/alerts';
import { coachAdviceTable, coachAdviceType } from '@/db/schema/coach';
import { missionStateTable } from '@/db/schema/missions';
import { playSessionTable } from '@/db/schema/profile';
import { mergeUserData } from '@/features/data/merge';
import { readUserData } from '@/features/data/user-data';

import { buildDueReport, readReports } from './report-queries';

const WEDNESDAY = new Date(2027, 0, 13, 16);

async function createDatabaseWithSessions(dates: string[], now = WEDNESDAY) {
  const database = await createTestDatabase(createTestClock(now));
  await insertSessions(
    database,
    dates.map((date) => ({ date, minutes: 30 })),
  );
  return database;
}

async function buildAndReadReports(database: Database) {
  await database.write(buildDueReport);
  return database.read(readReports);
}

test('an absence from Sunday to Wednesday gives one report, for the week just ended', async () => {
  const database = await createDatabaseWithSessions([
    '2027-01-03',
    '2027-01-04',
    '2027-01-10',
    '2027-01-11',
  ]);
  await database.write(buildDueReport);

  expect(await buildAndReadReports(database)).toMatchObject([
    {
      week: '2027-01-04',
      body: { minutesByDay: [30, 0, 0, 0, 0, 0, 30], previousWeekMinutes: 30 },
    },
  ]);
});

test('an absence of a month gives the report of the last played week', async () => {
  const database = await createDatabaseWithSessions(['2027-01-06'], new Date(2027, 1, 10));

  expect(await buildAndReadReports(database)).toMatchObject([{ week: '2027-01-04' }]);
});

test('no report is built before Monday 09:00', async () => {
  const database = await createDatabaseWithSessions(['2027-01-06'], new Date(2027, 0, 11, 8, 59));

  expect(await buildAndReadReports(database)).toEqual([]);
});

test('no report is built without sessions', async () => {
  expect(await buildAndReadReports(await createDatabaseWithSessions([]))).toEqual([]);
});

test('a built report is unchanged by a later session of its week', async () => {
  const database = await createDatabaseWithSessions(['2027-01-06']);
  const expectedReports = await buildAndReadReports(database);

  const lateSessions = buildSessions([{ id: 'late', date: '2027-01-07' }]);
  await database.write(({ orm }) => orm.insert(playSessionTable).values(lateSessions));

  expect(await buildAndReadReports(database)).toEqual(expectedReports);
});

test('counts the alerts from local midnight on Monday to the end of Sunday', async () => {
  const database = await createDatabaseWithSessions(['2027-01-06']);
  const times = [
    new Date(2027, 0, 3, 23, 59),
    new Date(2027, 0, 4),
    new Date(2027, 0, 10, 23, 59),
    new Date(2027, 0, 11),
  ];
  for (const createdAt of times.map((time) => time.toISOString())) {
    const alert = buildAlert({ id: createdAt, createdAt });
    await database.write((transaction) => saveRecord(transaction, alertTable, alert));
  }

  expect(await buildAndReadReports(database)).toMatchObject([{ body: { alertCount: 2 } }]);
});

test('counts only the missions of its week', async () => {
  const database = await createDatabaseWithSessions(['2027-01-06']);
  for (const date of ['2027-01-03', '2027-01-10', '2027-01-11']) {
    const state = {
      id: `${date}:checkin`,
      date,
      missionId: 'checkin',
      done: true,
      coins: 10,
    } as const;
    await database.write((transaction) => saveRecord(transaction, missionStateTable, state));
  }

  expect(await buildAndReadReports(database)).toMatchObject([{ body: { missionCount: 1 } }]);
});

test('a merge keeps the report with more sessions, even if it is the older one', async () => {
  const database = await createDatabaseWithSessions(['2027-01-05', '2027-01-06']);
  const expectedReports = await buildAndReadReports(database);
  const secondDatabase = await createDatabaseWithSessions(['2027-01-07'], new Date(2027, 0, 14));
  await secondDatabase.write(buildDueReport);

  const incoming = await secondDatabase.read(readUserData);
  await database.write((transaction) => mergeUserData(transaction, incoming));

  expect(await database.read(readReports)).toEqual(expectedReports);
});

describe('a stored report', () => {
  async function buildStoredReport() {
    const database = await createDatabaseWithSessions(['2027-01-06']);
    await database.write(buildDueReport);
    const [row] = await database.read((orm) => orm.select().from(coachAdviceTable));
    return row;
  }

  test('has the same ID on two phones', async () => {
    const [first, second] = [await buildStoredReport(), await buildStoredReport()];

    expect(first?.id).toEqual(expect.any(String));
    expect(second?.id).toBe(first?.id);
  });

  test.each([
    ['weekly', true],
    ['picks', false],
  ])('imported with kind=%s has success=%s', async (kind, expectedSuccess) => {
    const record = { ...(await buildStoredReport()), kind };

    expect(coachAdviceType.schema.safeParse(record).success).toBe(expectedSuccess);
  });
});
