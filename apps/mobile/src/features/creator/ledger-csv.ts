import { unparse } from 'papaparse';

import type { Ledger } from './balance';
import { CHANGE_LABELS, SOURCE_LABELS } from './labels';
import { isEarningEntry, listLedgerRows, type LedgerRow } from './ledger-rows';
import { getMonth } from './months';

const HEADER = ['Month', 'Date', 'Type', 'Source', 'Robux', 'Your share (%)'];
/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

function getCells(row: LedgerRow, commissionPct: number): (string | number)[] {
  if (!isEarningEntry(row)) {
    return [getMonth(row.date), row.date, CHANGE_LABELS[row.kind], '', row.amount, 100];
  }
  const sharePct = row.isAfterFees ? 100 : commissionPct;
  return [row.month, '', 'Earned', SOURCE_LABELS[row.source], row.amount, sharePct];
}

/** Oldest first. Every number is an integer, so no locale misreads a decimal separator. */
export function formatLedgerCsv(ledger: Ledger, commissionPct: number): string {
  const data = listLedgerRows(ledger)
    .reverse()
    .map((row) => getCells(row, commissionPct));
  return BYTE_ORDER_MARK + unparse({ fields: HEADER, data }, { escapeFormulae: true });
}
