import { format } from 'date-fns/format';

import type { MeasurementType, Metric, MetricUnit, Step } from '@/api/generated/types.gen';
import { formatChange, formatCompact, formatInteger } from '@/lib/format';

export const MEASUREMENT_LABELS: Record<MeasurementType, string> = {
  measured: 'Measured',
  estimate: 'Estimate',
  published: 'Published',
};

export const COMPARISON_LABELS: Record<Step, string> = {
  hour: 'vs 24 hours ago',
  day: 'vs day before',
  month: 'vs last month',
  quarter: 'vs quarter before',
};

const STEP_TIME_PATTERNS: Record<Step, string> = {
  hour: 'MMM d, h a',
  day: 'MMM d',
  month: 'MMM yyyy',
  quarter: 'QQQ yyyy',
};

/** Says what a value counts, where the metric's label and the value itself do not. */
const UNIT_CAPTIONS: Partial<Record<MetricUnit, string>> = {
  robux: 'Robux a day',
  copies: 'copies a day',
  hours: 'last 24 h',
  index: 'price index',
  usd_per_robux: 'per earned Robux',
};

/** Formats a value in few characters. */
export function formatMetricValue(value: number, unit: MetricUnit): string {
  switch (unit) {
    case 'percent':
      return `${value.toFixed(1)}%`;
    case 'minutes':
      return `${formatInteger(value)} min`;
    case 'index':
      return value.toFixed(1);
    case 'usd':
      return `$${formatCompact(value)}`;
    case 'usd_per_robux':
      return `$${value.toFixed(4)}`;
    default:
      return formatCompact(value);
  }
}

/** Formats a value for a chart's axis, whose ticks can be close together and have little room. */
export function formatAxisValue(value: number, unit: MetricUnit): string {
  switch (unit) {
    case 'percent':
      return `${Number(value.toFixed(2))}%`;
    case 'minutes':
    case 'index':
    case 'usd_per_robux':
      return String(Number(value.toFixed(4)));
    default:
      return formatMetricValue(value, unit);
  }
}

/** Formats the value under the finger, with more digits than a card has room for. */
export function formatReadoutValue(value: number, unit: MetricUnit): string {
  switch (unit) {
    case 'minutes':
      return `${value.toFixed(1)} min`;
    case 'players':
    case 'visits':
    case 'copies':
    case 'items':
      return formatInteger(value);
    default:
      return formatMetricValue(value, unit);
  }
}

/** Formats a related figure, which has no caption to name its unit. */
export function formatFigureValue(value: number, unit: MetricUnit): string {
  return unit === 'robux' ? `${formatInteger(value)} Robux` : formatMetricValue(value, unit);
}

/** Days, months and quarters begin at UTC midnight, and keep that date in every time zone. */
export function parseStepTime(startedAt: string, step: Step): number {
  const time = new Date(startedAt);
  if (step === 'hour') return time.getTime();
  return new Date(time.getUTCFullYear(), time.getUTCMonth(), time.getUTCDate()).getTime();
}

export function formatStepTime(time: number, step: Step): string {
  return format(time, STEP_TIME_PATTERNS[step]);
}

/** Names the day, month or quarter of the value. An hourly value is simply the latest. */
export function formatPeriod({ sparkStep, periodStartedAt }: Metric): string | undefined {
  if (sparkStep === 'hour' || periodStartedAt === null) return undefined;
  return formatStepTime(parseStepTime(periodStartedAt, sparkStep), sparkStep);
}

export function getUnitCaption({ unit }: Metric): string | undefined {
  return UNIT_CAPTIONS[unit];
}

/** Returns text such as "Estimate · Robux a day" or "Published · Q2 2026". */
export function formatFootnote(metric: Metric): string {
  const caption = getUnitCaption(metric) ?? formatPeriod(metric);
  return [MEASUREMENT_LABELS[metric.measurementType], caption].filter(Boolean).join(' · ');
}

/** Describes a card for screen readers. */
export function describeMetric(metric: Metric): string {
  const { label, value, unit, changePct, sparkStep } = metric;
  const change =
    changePct === null
      ? 'no trend yet'
      : `${formatChange(changePct)} ${COMPARISON_LABELS[sparkStep]}`;
  const figures =
    value === null ? 'collecting data' : `${formatMetricValue(value, unit)}, ${change}`;
  return `${label}: ${figures}. ${formatFootnote(metric)}`;
}
