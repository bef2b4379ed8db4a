// The picks that are saved on the phone.
import { and, desc, eq, lt } from 'drizzle-orm';

import { recordActivity } from '@/db/activity';
import type { Orm, Transaction } from '@/db/database';
import { useLocalQuery } from '@/db/local-queries';
import type { RecordInput } from '@/db/record-type';
import { deleteRecord, saveRecord } from '@/db/records';
import { coachAdviceTable, picksBodySchema, type PicksBody } from '@/db/schema/coach';
import { addLocalDays, type LocalDate } from '@/lib/dates';

const RETENTION_DAY_COUNT = 7;

export type GamePick = PicksBody['picks'][number];

export interface PicksAdvice extends Omit<RecordInput<typeof coachAdviceTable>, 'body'> {
  body: PicksBody;
}

const isPicks = eq(coachAdviceTable.kind, 'picks');

/** Returns the newest first. */
export async function readPicksAdvice(orm: Orm): Promise<PicksAdvice[]> {
  const rows = await orm
    .select()
    .from(coachAdviceTable)
    .where(isPicks)
    .orderBy(desc(coachAdviceTable.modifiedAt));
  return rows.map((row) => ({ ...row, body: picksBodySchema.parse(row.body) }));
}

export function findAdviceOfDate(history: readonly PicksAdvice[], date: LocalDate) {
  return history.find((advice) => advice.date === date);
}

/** Saves `advice`, and deletes picks that are over a week older. */
export async function savePicksAdvice(
  transaction: Transaction,
  { advice, isRegeneration }: { advice: PicksAdvice; isRegeneration: boolean },
): Promise<void> {
  await saveRecord(transaction, coachAdviceTable, advice);
  if (isRegeneration) {
    await recordActivity(transaction, { kind: 'picks_regenerated', subjectId: advice.id });
  }
  const oldestKeptDate = addLocalDays(advice.date, -RETENTION_DAY_COUNT);
  const expiredRows = await transaction.orm
    .select({ id: coachAdviceTable.id })
    .from(coachAdviceTable)
    .where(and(isPicks, lt(coachAdviceTable.date, oldestKeptDate)));
  for (const { id } of expiredRows) await deleteRecord(transaction, coachAdviceTable, id);
}

export function usePicksAdvice() {
  return useLocalQuery({
    key: ['picks-advice'],
    tables: [coachAdviceTable],
    read: readPicksAdvice,
  });
}
