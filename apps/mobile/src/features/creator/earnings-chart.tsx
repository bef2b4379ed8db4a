import { Card } from '@/components/card';
import { BarChart } from '@/components/charts/bar-chart';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TrendLabel } from '@/components/trend-label';
import type { EarningEntry } from '@/db/schema/creator';
import { useSettings } from '@/db/settings';
import { useToday } from '@/services/use-time';
import { colors } from '@/theme/tokens';

import { calculateShare } from './balance';
import { formatMonth, getMonth, listMonths } from './months';

const CHART_MONTH_COUNT = 12;

export function EarningsChart({ entries }: { entries: EarningEntry[] }) {
  const { commissionPct } = useSettings();
  const bars = listMonths(getMonth(useToday()), CHART_MONTH_COUNT).map((month) => {
    const monthEntries = entries.filter((entry) => entry.month === month);
    return {
      label: formatMonth(month),
      axisLabel: formatMonth(month, 'MMMMM'),
      value: monthEntries.length > 0 ? calculateShare(monthEntries, commissionPct) : null,
    };
  });
  const latestIndex = bars.map(({ value }) => value !== null).lastIndexOf(true);
  const latestBar = bars[latestIndex];
  const previousValue = bars[latestIndex - 1]?.value;

  return (
    <Card>
      <Row isSpaceBetween isWrapping>
        <Text role="heading" variant="subheading">
          Last 12 months
        </Text>
        {latestBar?.value != null && previousValue != null && previousValue > 0 && (
          <TrendLabel changePct={(latestBar.value / previousValue - 1) * 100} />
        )}
      </Row>
      <BarChart
        label="Your share"
        bars={bars}
        color={colors.success}
        initialLabel={latestBar?.label}
      />
    </Card>
  );
}
