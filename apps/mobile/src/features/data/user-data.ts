// The one format for every user record, used by the export file and the backup.
import { getTableName } from 'drizzle-orm';
import { z } from 'zod/v4';

import type { Orm } from '@/db/database';
import type { StoredRecord } from '@/db/record-type';
import { RECORD_TYPES } from '@/db/record-types';
import { tombstoneTable } from '@/db/schema/device';

export const FORMAT_NAME = 'lobbylark';
/** Increase it with any new table, field or value, since an older app would drop or refuse those. */
export const FORMAT_VERSION = 1;
/** Leaves room to keep counting in exact integers. */
export const MAX_MODIFIED_AT = 2 ** 52;

export interface Tombstone extends StoredRecord {
  tableName: string;
}

export interface UserData {
  format: typeof FORMAT_NAME;
  formatVersion: typeof FORMAT_VERSION;
  /** Keyed by table name. */
  records: Record<string, StoredRecord[]>;
  tombstones: Tombstone[];
}

const storedRecordSchema = z.object({
  id: z.string().min(1),
  // Lowered, not refused: after a merge of MAX_MODIFIED_AT, the phone itself writes higher values.
  modifiedAt: z
    .int()
    .min(0)
    .overwrite((modifiedAt) => Math.min(modifiedAt, MAX_MODIFIED_AT)),
});

const recordListSchemas = Object.fromEntries(
  RECORD_TYPES.map(({ table, schema }) => [
    getTableName(table),
    z.array(schema.pipe(storedRecordSchema.loose())),
  ]),
);

export const userDataSchema: z.ZodType<UserData> = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.literal(FORMAT_VERSION),
  records: z.strictObject(recordListSchemas),
  tombstones: z.array(
    storedRecordSchema.extend({ tableName: z.enum(Object.keys(recordListSchemas)) }),
  ),
});

/** Reads in a fixed order, so that equal records serialise to equal text. */
export async function readUserData(orm: Orm): Promise<UserData> {
  const records: UserData['records'] = {};
  for (const { table } of RECORD_TYPES) {
    const rows = await orm.select().from(table).orderBy(table.id);
    records[getTableName(table)] = rows as unknown as StoredRecord[];
  }
  const tombstones = await orm
    .select()
    .from(tombstoneTable)
    .orderBy(tombstoneTable.tableName, tombstoneTable.id);
  return { format: FORMAT_NAME, formatVersion: FORMAT_VERSION, records, tombstones };
}
