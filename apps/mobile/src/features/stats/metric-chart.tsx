import { format } from 'date-fns/format';
import { useState } from 'react';

import type { MetricDetail } from '@/api/generated/types.gen';
import { ChartCard } from '@/components/charts/chart-card';
import type { Option } from '@/components/option';

import { getMetricAppearance } from './metric-appearance';
import { formatAxisValue, formatReadoutValue, formatStepTime } from './metric-format';
import { getChartSeries, type ChartRange } from './metric-series';

const RECENT_RANGES: Option<ChartRange>[] = [
  { value: 'week', label: '7D' },
  { value: 'month', label: '30D' },
];
const PUBLISHED_RANGES: Option<ChartRange>[] = [...RECENT_RANGES, { value: 'all', label: 'All' }];

export function MetricChart({ detail }: { detail: MetricDetail }) {
  const isPublished = detail.measurementType === 'published';
  const [range, setRange] = useState<ChartRange>(isPublished ? 'all' : 'week');
  const { points, step } = getChartSeries(detail, range);

  return (
    <ChartCard
      label={detail.label}
      points={points}
      color={getMetricAppearance(detail.key).color}
      range={{
        options: isPublished ? PUBLISHED_RANGES : RECENT_RANGES,
        value: range,
        onChange: setRange,
      }}
      formatValue={(value) => formatReadoutValue(value, detail.unit)}
      formatAxisValue={(value) => formatAxisValue(value, detail.unit)}
      formatTime={(time) => formatStepTime(time, step)}
      formatAxisTime={step === 'quarter' ? (time) => format(time, 'QQQ ’yy') : undefined}
    />
  );
}
