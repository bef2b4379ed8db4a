// Users keep exports and backups for years. A change of format adds a fixture and edits none.
import { createTestDatabase } from '@test/database';
import { encodeText } from '@test/user-data';

import { createEntryId } from '@/features/creator/ledger-records';
import { saveFriend } from '@/features/friends/friend-records';

import exportV1 from './fixtures/export-v1.json';
import { mergeUserData } from './merge';
import { parseUserData } from './parse-user-data';
import { readUserData } from './user-data';

async function importFixture() {
  const database = await createTestDatabase();
  const userData = parseUserData(encodeText(JSON.stringify(exportV1)));
  await database.write((transaction) => mergeUserData(transaction, userData));
  return database;
}

test('a version 1 export opens with every record and field', async () => {
  const database = await importFixture();

  expect(await database.read(readUserData)).toEqual(exportV1);
});

test('the fixture has a record of every table', async () => {
  const database = await importFixture();

  const { records } = await database.read(readUserData);

  expect(Object.keys(records).filter((tableName) => records[tableName].length === 0)).toEqual([]);
});

test('an entry keeps the ID that version 1 derived from its month and source', () => {
  const [entry] = exportV1.records.earning_entry;

  expect(createEntryId(entry)).toBe(entry.id);
});

test('a friend from version 1 is still recognised by name', async () => {
  const database = await importFixture();

  const outcome = await database.write((transaction) =>
    saveFriend(transaction, { name: 'ZOË', note: '' }),
  );

  expect(outcome).toBe('duplicate_name');
});
