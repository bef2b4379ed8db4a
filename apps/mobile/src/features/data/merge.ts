import { and, eq, getTableName, inArray } from 'drizzle-orm';

import type { Orm, Transaction } from '@/db/database';
import type { RecordTable } from '@/db/record-type';
import { advanceModificationClock } from '@/db/records';
import { tombstoneTable } from '@/db/schema/device';

import { planMerge, type RecordVersion, type TableChanges } from './merge-plan';
import { readUserData, type UserData } from './user-data';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 500;

async function replaceVersions(
  orm: Orm,
  table: RecordTable,
  versions: RecordVersion[],
): Promise<void> {
  const tableName = getTableName(table);
  const ids = versions.map(({ id }) => id);
  await orm.delete(table).where(inArray(table.id, ids));
  await orm
    .delete(tombstoneTable)
    .where(and(eq(tombstoneTable.tableName, tableName), inArray(tombstoneTable.id, ids)));

  const records = versions.flatMap(({ record }) => record ?? []);
  if (records.length > 0) await orm.insert(table).values(records);
  const tombstones = versions
    .filter(({ record }) => record === null)
    .map(({ id, modifiedAt }) => ({ tableName, id, modifiedAt }));
  if (tombstones.length > 0) await orm.insert(tombstoneTable).values(tombstones);
}

/** Merges `incoming` into the database, and returns what changed. */
export async function mergeUserData(
  transaction: Transaction,
  incoming: UserData,
): Promise<TableChanges[]> {
  const changes = planMerge(await readUserData(transaction.orm), incoming);
  for (const { type, versions } of changes) {
    for (let start = 0; start < versions.length; start += BATCH_SIZE) {
      const batch = versions.slice(start, start + BATCH_SIZE);
      await replaceVersions(transaction.orm, type.table, batch);
      const highestModifiedAt = Math.max(...batch.map(({ modifiedAt }) => modifiedAt));
      await advanceModificationClock(transaction, highestModifiedAt);
    }
    transaction.changedTables.add(type.table);
  }
  return changes;
}
