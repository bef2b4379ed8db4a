import { openTestSqlite } from '@test/database';

import { applyMigrations } from './migrate';

const CREATE_NOTE = ['CREATE TABLE note (text TEXT)', "INSERT INTO note VALUES ('first')"];
const ADD_NOTE = "INSERT INTO note VALUES ('second')";

test('applies only the migrations that are new', async () => {
  const executeSql = await openTestSqlite();
  await applyMigrations(executeSql, [CREATE_NOTE]);

  await applyMigrations(executeSql, [CREATE_NOTE, [ADD_NOTE]]);

  expect(await executeSql('SELECT text FROM note', [])).toEqual([['first'], ['second']]);
});

test('an interrupted migration is applied exactly once by the next launch', async () => {
  const executeSql = await openTestSqlite();
  const interruptedRun = applyMigrations(executeSql, [CREATE_NOTE, [ADD_NOTE, 'INTERRUPTION']]);
  await expect(interruptedRun).rejects.toThrow();

  await applyMigrations(executeSql, [CREATE_NOTE, [ADD_NOTE]]);

  expect(await executeSql('SELECT text FROM note', [])).toEqual([['first'], ['second']]);
});
