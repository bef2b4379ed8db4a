import { scaleLinear, scaleTime } from 'd3-scale';
import { format } from 'date-fns/format';

import { findExtremes, type ChartPoint } from './series';

/** Keeps a dot or a thick stroke at the edge of the data inside the drawing. */
const PLOT_INSET = 6;
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

export interface PlotSize {
  width: number;
  height: number;
}

/** d3 maps a domain of zero length to the middle of the range, which centres a dot or a flat line. */
export function createScales(points: readonly ChartPoint[], { width, height }: PlotSize) {
  const extremes = findExtremes(points);
  return {
    x: scaleTime(
      [points[0]?.time ?? 0, points.at(-1)?.time ?? 0],
      [PLOT_INSET, width - PLOT_INSET],
    ),
    y: scaleLinear(
      [extremes?.lowest.value ?? 0, extremes?.highest.value ?? 0],
      [height - PLOT_INSET, PLOT_INSET],
    ),
  };
}

export type Scales = ReturnType<typeof createScales>;

export interface AxisTick {
  position: number;
  label: string;
}

/** Returns round values inside the domain, or the domain's ends when it holds fewer than two. */
export function getValueTicks(
  scale: Scales['y'],
  formatValue: (value: number) => string,
): AxisTick[] {
  const isIntegerDomain = scale.domain().every(Number.isInteger);
  const roundValues = scale.ticks(3).filter((value) => !isIntegerDomain || Number.isInteger(value));
  const values = roundValues.length >= 2 ? roundValues : scale.domain();
  return removeRepeatedLabels(
    values.map((value) => ({ position: scale(value), label: formatValue(value) })),
  );
}

/** Returns at most `maxTickCount` calendar-aligned ticks. */
export function getTimeTicks(
  scale: Scales['x'],
  maxTickCount: number,
  formatTime?: (time: number) => string,
): AxisTick[] {
  const [startTime = 0, endTime = 0] = scale.domain().map(Number);
  const pattern = chooseAxisPattern(endTime - startTime);
  const ticks = removeRepeatedLabels(
    scale.ticks(maxTickCount).map((date) => ({
      position: scale(date),
      label: formatTime ? formatTime(date.getTime()) : format(date, pattern),
    })),
  );
  const stride = Math.ceil(ticks.length / maxTickCount);
  return ticks.filter((_, index) => index % stride === 0);
}

function chooseAxisPattern(durationMs: number): string {
  if (durationMs < 6 * HOUR_MS) return 'h:mm';
  if (durationMs < 2 * DAY_MS) return 'h a';
  if (durationMs < 8 * DAY_MS) return 'EEE';
  if (durationMs < 150 * DAY_MS) return 'MMM d';
  return 'MMM ’yy';
}

function removeRepeatedLabels(ticks: AxisTick[]): AxisTick[] {
  return ticks.filter((tick, index) => tick.label !== ticks[index - 1]?.label);
}
