// All in integers: in floating point, 90 × 0.7 floors to 62.
import type { BalanceChange, EarningEntry } from '@/db/schema/creator';
import { formatInteger } from '@/lib/format';

const MICRODOLLARS_PER_DOLLAR = 1_000_000;
const MICRODOLLARS_PER_CENT = 10_000;

export interface Ledger {
  entries: EarningEntry[];
  changes: BalanceChange[];
}

function multiplyAndFloor(value: number, numerator: number, denominator: number): number {
  return Number((BigInt(value) * BigInt(numerator)) / BigInt(denominator));
}

export function sumAmounts(records: readonly { amount: number }[]): number {
  return records.reduce((total, { amount }) => total + amount, 0);
}

/** Returns the creator's share of `entries`: the commission applies to their sum, then it is floored. */
export function calculateShare(entries: readonly EarningEntry[], commissionPct: number): number {
  const beforeFees = sumAmounts(entries.filter((entry) => !entry.isAfterFees));
  const afterFees = sumAmounts(entries) - beforeFees;
  return multiplyAndFloor(beforeFees, commissionPct, 100) + afterFees;
}

export function calculateBalance({ entries, changes }: Ledger, commissionPct: number): number {
  return calculateShare(entries, commissionPct) + sumAmounts(changes);
}

/** Floored, so that 100 means that `threshold` is reached. */
export function calculateProgressPct(balance: number, threshold: number): number {
  return Math.min(multiplyAndFloor(Math.max(balance, 0), 100, threshold), 100);
}

/** Adds two entries. If only one is after fees, the result is after fees. */
export function combineEntries(
  first: EarningEntry,
  second: EarningEntry,
  commissionPct: number,
): EarningEntry {
  if (first.isAfterFees === second.isAfterFees) {
    return { ...first, amount: first.amount + second.amount };
  }
  return { ...first, amount: calculateShare([first, second], commissionPct), isAfterFees: true };
}

/** Formats what `balance` is worth at `usdPerRobux`, floored to a cent: "$57" or "$52.50". */
export function formatDollarValue(balance: number, usdPerRobux: number): string {
  const microdollarsPerRobux = Math.round(usdPerRobux * MICRODOLLARS_PER_DOLLAR);
  const totalCents = multiplyAndFloor(
    Math.max(balance, 0),
    microdollarsPerRobux,
    MICRODOLLARS_PER_CENT,
  );
  const dollars = `$${formatInteger(Math.floor(totalCents / 100))}`;
  const cents = totalCents % 100;
  return cents === 0 ? dollars : `${dollars}.${String(cents).padStart(2, '0')}`;
}
