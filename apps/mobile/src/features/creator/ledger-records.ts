import type { Orm, Transaction } from '@/db/database';
import { useLocalQuery } from '@/db/local-queries';
import { deleteRecord, saveRecord } from '@/db/records';
import { balanceChangeTable, earningEntryTable, type EarningEntry } from '@/db/schema/creator';
import { readSettings, useSettings } from '@/db/settings';
import { formatLocalDate } from '@/lib/dates';
import { createNameBasedId } from '@/lib/ids';

import { calculateBalance, calculateProgressPct, type Ledger } from './balance';

/** A fixed ID keeps the adjustment a single record, across phones too. */
const ADJUSTMENT_ID = 'adjustment';

export function createEntryId({ month, source }: Pick<EarningEntry, 'month' | 'source'>): string {
  return createNameBasedId('earning', month, source);
}

export async function readLedger(orm: Orm): Promise<Ledger> {
  return {
    entries: await orm.select().from(earningEntryTable),
    changes: await orm.select().from(balanceChangeTable),
  };
}

export function useLedger() {
  return useLocalQuery({
    key: ['ledger'],
    tables: [earningEntryTable, balanceChangeTable],
    read: readLedger,
  });
}

export function useCashOutProgressPct(): number | undefined {
  const ledger = useLedger().data;
  const { commissionPct, threshold } = useSettings();
  return ledger && calculateProgressPct(calculateBalance(ledger, commissionPct), threshold);
}

/** Saves `entry`. An edit that changed the month or source also deletes the entry at `previousId`. */
export async function saveEntry(
  transaction: Transaction,
  entry: EarningEntry,
  previousId?: string,
): Promise<void> {
  if (previousId !== undefined && previousId !== entry.id) {
    await deleteRecord(transaction, earningEntryTable, previousId);
  }
  await saveRecord(transaction, earningEntryTable, entry);
}

/** Stores the difference between `balance` and what the other records add up to. */
export async function setBalance(transaction: Transaction, balance: number): Promise<void> {
  const { entries, changes } = await readLedger(transaction.orm);
  const { commissionPct } = await readSettings(transaction.orm);
  const otherChanges = changes.filter(({ id }) => id !== ADJUSTMENT_ID);
  const amount = balance - calculateBalance({ entries, changes: otherChanges }, commissionPct);

  if (amount === 0) return deleteRecord(transaction, balanceChangeTable, ADJUSTMENT_ID);
  const date = formatLocalDate(transaction.now);
  return saveRecord(transaction, balanceChangeTable, {
    id: ADJUSTMENT_ID,
    kind: 'adjustment',
    amount,
    date,
  });
}
