import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { DailyPrice, ItemDetail } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import { BarChart } from '@/components/charts/bar-chart';
import { LineChart } from '@/components/charts/line-chart';
import { Segments } from '@/components/segments';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { TrendLabel } from '@/components/trend-label';
import { formatRobux, PRICE_TYPE_LABELS } from '@/features/items/item-text';
import { colors } from '@/theme/tokens';

import {
  buildDailyPoints,
  buildDailyVolumeBars,
  buildRecentPoints,
  buildWeeklyVolumeBars,
  formatDay,
  formatDayWithYear,
  getInitialDayCount,
  MONTH_DAY_COUNT,
  RECENT_DAY_COUNT,
  YEAR_DAY_COUNT,
} from './price-series';

const RANGE_OPTIONS = [
  { value: RECENT_DAY_COUNT, label: '1D' },
  { value: 7, label: '7D' },
  { value: MONTH_DAY_COUNT, label: '30D' },
  { value: YEAR_DAY_COUNT, label: '1Y' },
];
/** More daily bars than this would be too thin to tap. */
const MAX_DAILY_BAR_COUNT = 60;

const NO_SALES_CONTENT = { title: 'No sales', message: 'Nobody bought it in this period.' };
const OFF_SALE_CONTENT = { title: 'Off sale', message: 'It had no price in this period.' };

export function PriceHistoryCard({ item }: { item: ItemDetail }) {
  const [dayCount, setDayCount] = useState(getInitialDayCount(item));
  const isRecent = dayCount === RECENT_DAY_COUNT;
  const isSaleHistory = !isRecent && item.priceHistorySource === 'sales';
  const days = item.priceHistory.slice(-dayCount);
  const formatDate = dayCount === YEAR_DAY_COUNT ? formatDayWithYear : formatDay;
  const sampleLabel = item.priceType ? PRICE_TYPE_LABELS[item.priceType] : 'Price';

  return (
    <Card>
      <Segments
        label="Time range"
        variant="card"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <LineChart
        label={isSaleHistory ? 'Average sale' : sampleLabel}
        points={isRecent ? buildRecentPoints(item) : buildDailyPoints(days)}
        color={colors.warning}
        formatValue={formatRobux}
        formatTime={isRecent ? undefined : formatDate}
        formatAxisTime={isRecent ? undefined : formatDay}
        emptyContent={isSaleHistory ? NO_SALES_CONTENT : OFF_SALE_CONTENT}
        trailing={
          isSaleHistory && item.changePct !== null && <SaleTrend changePct={item.changePct} />
        }
      />
      {isSaleHistory && days.some((day) => day.saleCount) && <VolumeChart days={days} />}
    </Card>
  );
}

function SaleTrend({ changePct }: { changePct: number }) {
  return (
    <Column gap="xs" style={styles.trend}>
      <TrendLabel changePct={changePct} />
      <Text variant="small">Last 3 days</Text>
    </Column>
  );
}

function VolumeChart({ days }: { days: readonly DailyPrice[] }) {
  const isWeekly = days.length > MAX_DAILY_BAR_COUNT;

  return (
    <BarChart
      label={isWeekly ? 'Sold per week' : 'Sold per day'}
      bars={isWeekly ? buildWeeklyVolumeBars(days) : buildDailyVolumeBars(days)}
      color={colors.secondary}
      height={56}
    />
  );
}

const styles = StyleSheet.create({
  trend: { alignItems: 'flex-end' },
});
