import { integer, text, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod/v4';

/** The columns of every table of user records. */
export const recordColumns = {
  id: text().primaryKey(),
  /** Milliseconds since the epoch, increasing even when the clock moves back. */
  modifiedAt: integer().notNull(),
};

export interface StoredRecord {
  id: string;
  modifiedAt: number;
}

export type RecordTable = SQLiteTable & { id: SQLiteColumn; modifiedAt: SQLiteColumn };

/** A record as features write it; `saveRecord` sets `modifiedAt`. */
export type RecordInput<Table extends RecordTable> = Omit<Table['$inferSelect'], 'modifiedAt'> & {
  id: string;
};

/** Describes a table of user records to export, import, backup and deletion. */
export interface RecordType<Table extends RecordTable = RecordTable> {
  table: Table;
  /** Validates one record, when it is saved and when it is imported. */
  schema: z.ZodObject;
  /** What users call these records, in the import preview. */
  label: string;
  /** In a merge, the higher priority wins before `modifiedAt` is compared. A tombstone has 0. */
  getMergePriority?(record: Table['$inferSelect']): number;
}

export function defineRecordType<Table extends RecordTable>(type: RecordType<Table>): RecordType {
  return type;
}

/** Years 1000 to 2999, which keep four digits through date arithmetic and time zone shifts. */
const SUPPORTED_YEAR = /^[12]\d{3}-/;

/** Normalises to UTC, because timestamps are stored and sorted as text. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .pipe(z.string().regex(SUPPORTED_YEAR));
export const localDateSchema = z.iso.date().regex(SUPPORTED_YEAR);
