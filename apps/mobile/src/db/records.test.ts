import { createTestClock, createTestDatabase, TEST_NOW } from '@test/database';

import { deleteRecord, findRecord, saveRecord } from './records';
import { tombstoneTable } from './schema/device';
import { balanceChangeTable, checklistTickTable as table } from './schema/creator';

const saveTick = (id) => (transaction) => saveRecord(transaction, table, { id });
const deleteTick = (id) => (transaction) => deleteRecord(transaction, table, id);
const findTick = (id) => (orm) => findRecord(orm, table, id);
const listTombstones = (orm) => orm.select().from(tombstoneTable);

test('modifiedAt keeps increasing when the clock moves back', async () => {
  const clock = createTestClock();
  const database = await createTestDatabase(clock);
  await database.write(saveTick('first'));
  clock.setNow(new Date(2020, 0, 1));

  await database.write(saveTick('second'));

  expect((await database.read(findTick('second'))).modifiedAt).toBe(TEST_NOW.getTime() + 1);
});

test('deleting a record leaves a tombstone', async () => {
  const database = await createTestDatabase();
  await database.write(saveTick('step'));

  await database.write(deleteTick('step'));

  expect(await database.read(listTombstones)).toMatchObject([
    { tableName: 'checklist_tick', id: 'step' },
  ]);
});

test('saving a deleted record again removes its tombstone', async () => {
  const database = await createTestDatabase();
  await database.write(saveTick('step'));
  await database.write(deleteTick('step'));

  await database.write(saveTick('step'));

  expect(await database.read(listTombstones)).toEqual([]);
});

test('a record that an import would refuse is not saved', async () => {
  const database = await createTestDatabase();
  const change = { id: 'change-1', kind: 'spent', amount: -1, date: '2027-02-30' };

  const write = database.write((transaction) =>
    saveRecord(transaction, balanceChangeTable, change),
  );

  await expect(write).rejects.toMatchObject({ issues: [{ path: ['date'] }] });
});

test('a failed transaction stores nothing', async () => {
  const database = await createTestDatabase();

  const write = database.write(async (transaction) => {
    await saveTick('step')(transaction);
    throw new Error('interrupted');
  });

  await expect(write).rejects.toThrow('interrupted');
  expect(await database.read(findTick('step'))).toBeNull();
});

test('overlapping transactions both succeed', async () => {
  const database = await createTestDatabase();

  await Promise.all([database.write(saveTick('first')), database.write(saveTick('second'))]);

  expect(await database.read((orm) => orm.$count(table))).toBe(2);
});

test('subscribers learn which tables a commit changed', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write(saveTick('step'));

  expect(listener.mock.calls).toEqual([[new Set([table])]]);
});
