import type { BalanceChange, EarningEntry } from '@/db/schema/creator';

import type { Ledger } from './balance';

export type LedgerRow = EarningEntry | BalanceChange;

export function isEarningEntry(row: LedgerRow): row is EarningEntry {
  return 'source' in row;
}

/** A month sorts before its dates, so earnings precede that month's spending. */
function getSortKey(row: LedgerRow): string {
  return isEarningEntry(row) ? `${row.month} ${row.source}` : `${row.date} ${row.id}`;
}

/** Lists entries and changes together, newest first. */
export function listLedgerRows({ entries, changes }: Ledger): LedgerRow[] {
  return [...entries, ...changes].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? 1 : -1,
  );
}
