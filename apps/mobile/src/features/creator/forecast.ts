import { calculateBalance, type Ledger } from './balance';
import { getMonth, listMonths, shiftMonth, type Month } from './months';

const PACE_MONTH_COUNT = 3;
export const MAX_FORECAST_YEARS = 10;

export type Forecast =
  | { status: 'reached' | 'no_pace' | 'distant' }
  | { status: 'on_track'; month: Month; monthlyPace: number };

interface ForecastInput {
  ledger: Ledger;
  commissionPct: number;
  threshold: number;
  currentMonth: Month;
}

/**
 * The pace is the creator's share minus spending, averaged over the last three months. The current
 * month counts once it has an entry, and months before the first entry never do.
 */
export function forecastCashOut({
  ledger,
  commissionPct,
  threshold,
  currentMonth,
}: ForecastInput): Forecast {
  const remaining = threshold - calculateBalance(ledger, commissionPct);
  if (remaining <= 0) return { status: 'reached' };

  const hasCurrentEntry = ledger.entries.some(({ month }) => month === currentMonth);
  const lastMonth = hasCurrentEntry ? currentMonth : shiftMonth(currentMonth, -1);
  const months = listMonths(lastMonth, PACE_MONTH_COUNT).filter((month) =>
    ledger.entries.some((entry) => entry.month <= month),
  );
  const recentLedger = {
    entries: ledger.entries.filter(({ month }) => months.includes(month)),
    changes: ledger.changes.filter(
      ({ kind, date }) => kind === 'spent' && months.includes(getMonth(date)),
    ),
  };
  const growth = calculateBalance(recentLedger, commissionPct);
  if (growth <= 0) return { status: 'no_pace' };

  const monthCount = Math.ceil((remaining * months.length) / growth);
  if (monthCount > MAX_FORECAST_YEARS * 12) return { status: 'distant' };
  return {
    status: 'on_track',
    month: shiftMonth(lastMonth, monthCount),
    monthlyPace: growth / months.length,
  };
}
