import { createTestDatabase, TEST_NOW } from '@test/database';
import { buildFriendRecord, buildUserData, encodeText } from '@test/user-data';
import fc from 'fast-check';

import { saveRecord } from '@/db/records';
import { friendTable } from '@/db/schema/profile';

import exportV1 from './fixtures/export-v1.json';
import { mergeUserData } from './merge';
import { planMerge } from './merge-plan';
import { parseUserData } from './parse-user-data';
import { MAX_MODIFIED_AT, readUserData } from './user-data';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 12 };

// Few IDs and times, so that versions collide and tie often.
const modifiedAt = fc.integer({ min: 1, max: 3 });
const text = fc.string({ unit: 'grapheme', maxLength: 5 });
const VARIED_FIELDS_BY_TABLE = {
  play_session: { gameName: text, minutes: fc.integer({ min: 1, max: 1440 }) },
  friend: { id: fc.constantFrom('a', 'b', 'c'), note: fc.option(text) },
  alert: { read: fc.boolean(), inflationWarning: fc.constant(null) },
  earning_entry: { amount: fc.nat(), isAfterFees: fc.boolean() },
  dna_profile: { answers: fc.array(fc.constantFrom(1, 5), { minLength: 8, maxLength: 8 }) },
  mission_state: { done: fc.boolean() },
  offer_claim: { status: fc.constantFrom('pending', 'confirmed', 'refused') },
  achievement_unlock: {
    unlockedAt: fc.constantFrom('2027-01-01T00:00:00.000Z', '2027-01-02T00:00:00.000Z'),
  },
  setting: { id: fc.constant('creatorMode'), value: fc.boolean() },
};

/** Generates versions of the fixture's records of `tableName`. */
function createRecordArbitrary(tableName) {
  const changes = fc.record({ modifiedAt, ...VARIED_FIELDS_BY_TABLE[tableName] });
  return fc
    .tuple(fc.constantFrom(...exportV1.records[tableName]), changes)
    .map(([record, changedFields]) => ({ ...record, ...changedFields }));
}

const tableNames = Object.keys(exportV1.records);
const tombstoneArbitrary = fc
  .constantFrom(...tableNames)
  .chain((tableName) =>
    createRecordArbitrary(tableName).map(({ id, modifiedAt }) => ({ tableName, id, modifiedAt })),
  );
const recordsArbitrary = fc.record(
  Object.fromEntries(
    tableNames.map((name) => [name, fc.array(createRecordArbitrary(name), { maxLength: 3 })]),
  ),
);
const userDataArbitrary = fc
  .tuple(recordsArbitrary, fc.array(tombstoneArbitrary))
  .map(([records, tombstones]) => buildUserData(records, tombstones));

async function mergeInOrder(...sources) {
  const database = await createTestDatabase();
  for (const source of sources) {
    await database.write((transaction) => mergeUserData(transaction, source));
  }
  return database.read(readUserData);
}

test('export then import gives the same records', async () => {
  const property = fc.asyncProperty(userDataArbitrary, async (source) => {
    const exported = await mergeInOrder(source);

    const imported = await mergeInOrder(parseUserData(encodeText(JSON.stringify(exported))));

    expect(imported).toEqual(exported);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('merge is idempotent', async () => {
  const property = fc.asyncProperty(userDataArbitrary, userDataArbitrary, async (first, second) => {
    expect(await mergeInOrder(first, second, second, first)).toEqual(
      await mergeInOrder(first, second),
    );
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('merge is independent of order', async () => {
  const sources = fc.tuple(userDataArbitrary, userDataArbitrary, userDataArbitrary);
  const property = fc.asyncProperty(sources, async ([first, second, third]) => {
    expect(await mergeInOrder(third, first, second)).toEqual(
      await mergeInOrder(first, second, third),
    );
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a deleted record stays deleted while additions from both sides are kept', async () => {
  const server = buildUserData({
    friend: [buildFriendRecord({ id: 'A' }), buildFriendRecord({ id: 'B' })],
  });
  const phone = buildUserData({ friend: [buildFriendRecord({ id: 'C' })] }, [
    { tableName: 'friend', id: 'A', modifiedAt: 2 },
  ]);

  const { records } = await mergeInOrder(phone, server);

  expect(records.friend.map((friend) => friend.id)).toEqual(['B', 'C']);
});

test('an older record never replaces a newer one', async () => {
  const newer = buildFriendRecord({ modifiedAt: 2, note: 'new' });
  const older = buildFriendRecord({ modifiedAt: 1, note: 'old' });

  const { records } = await mergeInOrder(
    buildUserData({ friend: [newer] }),
    buildUserData({ friend: [older] }),
  );

  expect(records.friend).toEqual([newer]);
});

test('an edit after a merge beats a record from a phone whose clock is ahead', async () => {
  const database = await createTestDatabase();
  const friend = buildFriendRecord({ modifiedAt: TEST_NOW.getTime() + 86_400_000 });
  const incoming = buildUserData({ friend: [friend] });
  await database.write((transaction) => mergeUserData(transaction, incoming));

  await database.write((transaction) =>
    saveRecord(transaction, friendTable, { ...friend, note: 'edited' }),
  );

  expect(planMerge(await database.read(readUserData), incoming)).toEqual([]);
});

test('an export stays readable after an import with the highest modification time', async () => {
  const database = await createTestDatabase();
  const friend = buildFriendRecord({ modifiedAt: MAX_MODIFIED_AT });
  const incoming = buildUserData({ friend: [friend] });
  await database.write((transaction) => mergeUserData(transaction, incoming));
  await database.write((transaction) => saveRecord(transaction, friendTable, friend));

  const exported = await database.read(readUserData);

  expect(parseUserData(encodeText(JSON.stringify(exported))).records.friend).toEqual([friend]);
});

test('the plan counts additions, updates and deletions', () => {
  const local = buildUserData({
    friend: [buildFriendRecord({ id: 'A' }), buildFriendRecord({ id: 'B' })],
  });
  const incoming = buildUserData(
    { friend: [buildFriendRecord({ id: 'B', modifiedAt: 2 }), buildFriendRecord({ id: 'C' })] },
    [
      { tableName: 'friend', id: 'A', modifiedAt: 2 },
      { tableName: 'friend', id: 'never-stored', modifiedAt: 2 },
    ],
  );

  expect(planMerge(local, incoming)).toMatchObject([
    { addedCount: 1, updatedCount: 1, deletedCount: 1 },
  ]);
});

test('a merge that fails part-way changes nothing', async () => {
  const database = await createTestDatabase();
  const rowWithoutValue = { id: 'threshold', modifiedAt: 1 };
  const incoming = buildUserData({ friend: [buildFriendRecord()], setting: [rowWithoutValue] });

  const merge = database.write((transaction) => mergeUserData(transaction, incoming));

  await expect(merge).rejects.toThrow();
  expect(await database.read(readUserData)).toEqual(buildUserData());
});
