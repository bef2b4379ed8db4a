import calendar from '@iconify-icons/game-icons/calendar';

import { ListRow, RowGroup } from '@/components/list-row';
import { useSettings } from '@/db/settings';
import { formatInteger } from '@/lib/format';
import { useToday } from '@/services/use-time';
import { colors } from '@/theme/tokens';

import type { Ledger } from './balance';
import { forecastCashOut, MAX_FORECAST_YEARS, type Forecast } from './forecast';
import { formatMonth, getMonth } from './months';

function describeForecast(forecast: Forecast): { title: string; description: string } {
  switch (forecast.status) {
    case 'reached':
      return {
        title: 'You reached your threshold',
        description: 'After a payout, record it below and the bar starts again',
      };
    case 'on_track':
      return {
        title: `On track for ${formatMonth(forecast.month)}`,
        description: `At your recent pace of about ${formatInteger(forecast.monthlyPace)} a month`,
      };
    case 'distant':
      return {
        title: 'A long way to go',
        description: `Over ${MAX_FORECAST_YEARS} years at your recent pace`,
      };
    case 'no_pace':
      return {
        title: 'No forecast yet',
        description: 'It needs earnings above your spending in the last three months',
      };
  }
}

export function ForecastCard({ ledger }: { ledger: Ledger }) {
  const { commissionPct, threshold } = useSettings();
  const forecast = forecastCashOut({
    ledger,
    commissionPct,
    threshold,
    currentMonth: getMonth(useToday()),
  });

  return (
    <RowGroup borderColor={forecast.status === 'reached' ? colors.success : undefined}>
      <ListRow icon={calendar} color={colors.warning} {...describeForecast(forecast)} />
    </RowGroup>
  );
}
