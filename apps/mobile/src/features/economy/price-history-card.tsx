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
import { formatPrice, PRICE_TYPE_LABELS } from '@/features/items/item-text';
import { colors } from '@/theme/tokens';

import {
  buildDailyPoints,
  buildDailyVolumeBars,
  buildRecentPoints,
  buildWeeklyVolumeBars,
  formatDay,
} from './price-series';

const RECENT_DAY_COUNT = 1;
const MONTH_DAY_COUNT = 30;
const RANGE_OPTIONS = [
  { value: RECENT_DAY_COUNT, label: '1D' },
  { value: 7, label: '7D' },
  { value: MONTH_DAY_COUNT, label: '30D' },
  { value: 365, label: '1Y' },
];
/** More daily bars than this would be too thin to tap. */
const MAX_DAILY_BAR_COUNT = 60;

const NO_SALES_CONTENT = { title: 'No sales', message: 'Nobody bought it in this period.' };
const OFF_SALE_CONTENT = { title: 'Off sale', message: 'It had no price in this period.' };

export function PriceHistoryCard({ item }: { item: ItemDetail }) {
  // One daily point is no line yet, but the samples of a new item's first hours are.
  const [dayCount, setDayCount] = useState(
    item.priceHistory.length > 1 ? MONTH_DAY_COUNT : RECENT_DAY_COUNT,
  );
  const isRecent = dayCount === RECENT_DAY_COUNT;
  const showsSales = !isRecent && item.priceHistorySource === 'sales';
  const days = item.priceHistory.slice(-dayCount);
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
        label={showsSales ? 'Average sale' : sampleLabel}
        points={isRecent ? buildRecentPoints(item) : buildDailyPoints(days)}
        color={colors.warning}
        formatValue={formatPrice}
        formatTime={isRecent ? undefined : formatDay}
        formatAxisTime={isRecent ? undefined : formatDay}
        emptyContent={showsSales ? NO_SALES_CONTENT : OFF_SALE_CONTENT}
        trailing={showsSales && item.changePct !== null && <SaleTrend changePct={item.changePct} />}
      />
      {showsSales && days.some((day) => day.saleCount) && <VolumeChart days={days} />}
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
