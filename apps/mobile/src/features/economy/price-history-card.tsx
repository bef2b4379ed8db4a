import { useState } from 'react';

import type { DailyPrice, ItemDetail } from '@/api/generated/types.gen';
import { BarChart } from '@/components/charts/bar-chart';
import { ChartCard } from '@/components/charts/chart-card';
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
    <ChartCard
      label={showsSales ? 'Average sale' : sampleLabel}
      points={isRecent ? buildRecentPoints(item) : buildDailyPoints(days)}
      color={colors.warning}
      formatValue={formatPrice}
      formatTime={isRecent ? undefined : formatDay}
      formatAxisTime={isRecent ? undefined : formatDay}
      emptyContent={showsSales ? NO_SALES_CONTENT : OFF_SALE_CONTENT}
      range={{ options: RANGE_OPTIONS, value: dayCount, onChange: setDayCount }}
    >
      {showsSales && days.some((day) => day.saleCount) && <VolumeChart days={days} />}
    </ChartCard>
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
