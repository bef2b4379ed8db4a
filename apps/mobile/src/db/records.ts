// The only way in which features write user records.
import { and, eq, getTableName, sql } from 'drizzle-orm';

import type { Transaction } from './database';
import type { RecordInput, RecordTable } from './record-type';
import { RECORD_TYPES } from './record-types';
import { modificationClockTable, tombstoneTable } from './schema/device';

/** Returns the later of `minimum` and the highest modification time so far plus 1. */
export async function advanceModificationClock(
  { orm }: Transaction,
  minimum: number,
): Promise<number> {
  const { id, lastModifiedAt } = modificationClockTable;
  const row = await orm
    .insert(modificationClockTable)
    .values({ id: 1, lastModifiedAt: minimum })
    .onConflictDoUpdate({
      target: id,
      set: { lastModifiedAt: sql`max(${lastModifiedAt} + 1, ${minimum})` },
    })
    .returning()
    .get();
  return row.lastModifiedAt;
}

/**
 * Inserts `record`, or replaces the record with its `id`. Rejects a record that an import would
 * refuse, since one such record makes the export and the backup unreadable.
 */
export async function saveRecord<Table extends RecordTable>(
  transaction: Transaction,
  table: Table,
  record: RecordInput<Table>,
): Promise<void> {
  const { orm, now, changedTables } = transaction;
  const row = { ...record, modifiedAt: await advanceModificationClock(transaction, now.getTime()) };
  RECORD_TYPES.find((type) => type.table === table)?.schema.parse(row);
  await orm
    .insert<RecordTable>(table)
    .values(row)
    .onConflictDoUpdate({ target: table.id, set: row });
  await orm
    .delete(tombstoneTable)
    .where(
      and(eq(tombstoneTable.tableName, getTableName(table)), eq(tombstoneTable.id, record.id)),
    );
  changedTables.add(table);
}

/** Deletes a record and leaves a tombstone. To undo it, save the record again. */
export async function deleteRecord(
  transaction: Transaction,
  table: RecordTable,
  id: string,
): Promise<void> {
  const { orm, now, changedTables } = transaction;
  const deletedRows = await orm.delete(table).where(eq(table.id, id)).returning({ id: table.id });
  if (deletedRows.length === 0) return;
  const modifiedAt = await advanceModificationClock(transaction, now.getTime());
  await orm.insert(tombstoneTable).values({ tableName: getTableName(table), id, modifiedAt });
  changedTables.add(table);
}

export async function findRecord<Table extends RecordTable>(
  orm: Transaction['orm'],
  table: Table,
  id: string,
): Promise<Table['$inferSelect'] | null> {
  const [record] = await orm.select().from<RecordTable>(table).where(eq(table.id, id));
  return record ?? null;
}
