import { createTestDatabase } from '@test/database';

import type { Database } from '@/db/database';

import { readFriends, saveFriend, type Friend } from './friend-records';

function save(database: Database, name: string, editedFriend?: Friend) {
  return database.write((transaction) => saveFriend(transaction, { name, note: '' }, editedFriend));
}

async function createFriends(...names: string[]) {
  const database = await createTestDatabase();
  for (const name of names) await save(database, name);
  return { database, friends: await database.read(readFriends) };
}

async function readNames(database: Database) {
  return (await database.read(readFriends)).map((friend) => friend.name);
}

test('lists friends alphabetically, ignoring case', async () => {
  const { database } = await createFriends('Zed', 'amy', 'Bo');

  expect(await readNames(database)).toEqual(['amy', 'Bo', 'Zed']);
});

test('refuses a name that differs only in case', async () => {
  const { database } = await createFriends('Sam');

  expect(await save(database, 'SAM')).toBe('duplicate_name');
});

test('gives a name the same ID on two phones', async () => {
  const [first, second] = [await createFriends('Sam'), await createFriends('sam')];

  expect(first.friends[0]?.id).toBe(second.friends[0]?.id);
});

test.each(['Samuel', 'SAM'])('renames Sam to %s without leaving a copy', async (name) => {
  const { database, friends } = await createFriends('Sam');

  await save(database, name, friends[0]);

  expect(await readNames(database)).toEqual([name]);
});

test('keeps both friends when one is renamed to the other', async () => {
  const { database, friends } = await createFriends('Amy', 'Sam');

  await save(database, 'sam', friends[0]);

  expect(await readNames(database)).toEqual(['Amy', 'Sam']);
});
