import { createTestDatabase } from '@test/database';
import { getTableName, sql } from 'drizzle-orm';

import { clearDatabase } from './clear-database';
import { readUserData } from './user-data';

const SUPPORT_TABLE_NAMES = ['modification_clock', 'query_cache', 'tombstone'];

async function listTableNames(database) {
  const rows = await database.read((orm) =>
    orm.values(sql`SELECT name FROM sqlite_schema WHERE type = 'table'`),
  );
  return rows.flat().sort();
}

test('the export includes every table of user records', async () => {
  const database = await createTestDatabase();

  const { records } = await database.read(readUserData);

  expect([...Object.keys(records), ...SUPPORT_TABLE_NAMES].sort()).toEqual(
    await listTableNames(database),
  );
});

test('deletion clears every table', async () => {
  const database = await createTestDatabase();
  const clearedNames = [];
  database.subscribe((tables) => clearedNames.push(...[...tables].map(getTableName)));

  await database.write(clearDatabase);

  expect(clearedNames.sort()).toEqual(await listTableNames(database));
});
