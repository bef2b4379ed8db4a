import type { Transaction } from '@/db/database';
import { RECORD_TYPES } from '@/db/record-types';
import { modificationClockTable, queryCacheTable, tombstoneTable } from '@/db/schema/device';

/** Empties every table, and leaves no tombstones. */
export async function clearDatabase({ orm, changedTables }: Transaction): Promise<void> {
  const recordTables = RECORD_TYPES.map(({ table }) => table);
  for (const table of [...recordTables, tombstoneTable, modificationClockTable, queryCacheTable]) {
    await orm.delete(table);
    changedTables.add(table);
  }
}
