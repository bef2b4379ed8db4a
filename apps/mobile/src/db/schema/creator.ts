import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';

import { defineRecordType, localDateSchema, recordColumns, type RecordInput } from '../record-type';

export const MAX_ROBUX_AMOUNT = 100_000_000_000;
export const EARNING_SOURCES = ['engagement', 'sales', 'other'] as const;

/** `id` is name-based, from `month` and `source`. */
export const earningEntryTable = sqliteTable('earning_entry', {
  ...recordColumns,
  month: text().notNull(),
  amount: integer().notNull(),
  source: text({ enum: EARNING_SOURCES }).notNull(),
  isAfterFees: integer({ mode: 'boolean' }).notNull(),
});

export type EarningEntry = RecordInput<typeof earningEntryTable>;

export const earningEntryType = defineRecordType({
  table: earningEntryTable,
  schema: createSelectSchema(earningEntryTable, {
    month: (schema) => schema.regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/),
    amount: (schema) => schema.min(0).max(MAX_ROBUX_AMOUNT),
  }),
  label: 'Earnings',
});

/** A change of the balance other than an earning. `amount` is negative, except in an adjustment. */
export const balanceChangeTable = sqliteTable('balance_change', {
  ...recordColumns,
  kind: text({ enum: ['adjustment', 'spent', 'cashed_out'] }).notNull(),
  amount: integer().notNull(),
  date: text().notNull(),
});

export type BalanceChange = RecordInput<typeof balanceChangeTable>;

export const balanceChangeType = defineRecordType({
  table: balanceChangeTable,
  schema: createSelectSchema(balanceChangeTable, { date: localDateSchema }).refine(
    ({ kind, amount }) => kind === 'adjustment' || amount < 0,
    { path: ['amount'] },
  ),
  label: 'Balance changes',
});

/** A ticked step of the cash-out checklist. `id` is the step's ID in the operator config. */
export const checklistTickTable = sqliteTable('checklist_tick', recordColumns);

export const checklistTickType = defineRecordType({
  table: checklistTickTable,
  schema: createSelectSchema(checklistTickTable),
  label: 'Cash-out steps',
});
