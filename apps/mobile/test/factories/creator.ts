import type { BalanceChange, EarningEntry } from '@/db/schema/creator';
import { createEntryId } from '@/features/creator/ledger-records';

export function buildEntry(overrides: Partial<EarningEntry> = {}): EarningEntry {
  const entry = {
    month: '2027-01',
    source: 'sales',
    amount: 1000,
    isAfterFees: false,
    ...overrides,
  } as const;
  return { id: createEntryId(entry), ...entry };
}

export function buildChange(overrides: Partial<BalanceChange> = {}): BalanceChange {
  return { id: 'change-1', kind: 'spent', amount: -100, date: '2027-01-05', ...overrides };
}
