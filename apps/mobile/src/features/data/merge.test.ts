import { createTestDatabase, TEST_NOW } from '@test/database';
import { buildFriendRecord, buildUserData, encodeText } from '@test/user-data';
import fc from 'fast-check';

import { saveRecord } from '@/db/records';
import { friendTable } from '@/db/schema/profile';

import { mergeUserData } from './merge';
import { planMerge } from './merge-plan';
import { parseUserData } from './parse-user-data';
import { readUserData } from './user-data';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 60 };

// Few IDs and times, so that versions collide and tie often.
const id = fc.constantFrom('a', 'b', 'c', 'd');
const modifiedAt = fc.integer({ min: 1, max: 3 });
const note = fc.option(fc.string({ unit: 'grapheme', maxLength: 5 }));
const userDataArbitrary = fc
  .record({
    friend: fc.array(fc.record({ id, modifiedAt, note }).map(buildFriendRecord)),
    achievement_unlock: fc.array(
      fc.record({
        id,
        modifiedAt,
        unlockedAt: fc.constantFrom('2027-01-01T00:00:00.000Z', '2027-01-02T00:00:00.000Z'),
      }),
    ),
    setting: fc.array(
      fc.record({ id: fc.constant('creatorMode'), modifiedAt, value: fc.boolean() }),
    ),
    tombstones: fc.array(fc.record({ id, modifiedAt, tableName: fc.constant('friend') })),
  })
  .map(({ tombstones, ...records }) => buildUserData(records, tombstones));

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
