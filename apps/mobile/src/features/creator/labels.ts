import type { BalanceChange, EarningEntry } from '@/db/schema/creator';

export const SOURCE_LABELS: Record<EarningEntry['source'], string> = {
  engagement: 'Engagement',
  sales: 'Sales',
  other: 'Other',
};

export const CHANGE_LABELS: Record<BalanceChange['kind'], string> = {
  adjustment: 'Balance edit',
  spent: 'Spent',
  cashed_out: 'Cashed out',
};
