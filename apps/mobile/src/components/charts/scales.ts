import { scaleLinear, scaleTime } from 'd3-scale';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';

import { findExtremes, type ChartPoint } from './series';

/** Keeps a dot or a thick stroke at the edge of the data inside the drawing. */
const PLOT_INSET = 6;
const TIME_TICK_COUNT = 7;
/** The width of a character at the largest axis font size, including its share of the gap. */
const LABEL_CHARACTER_WIDTH = 9;
/** A label may extend this far into the card's padding. */
const MAX_LABEL_OVERFLOW = 16;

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

/** Returns calendar-aligned ticks whose labels neither overlap nor leave the card on the left. */
export function getTimeTicks(
  scale: Scales['x'],
  formatTime?: (time: number) => string,
): AxisTick[] {
  const [startTime = 0, endTime = 0] = scale.domain().map(Number);
  const pattern = chooseAxisPattern(endTime - startTime);
  const ticks = scale.ticks(TIME_TICK_COUNT).map((date) => ({
    position: scale(date),
    label: formatTime ? formatTime(date.getTime()) : format(date, pattern),
  }));
  return removeOverlappingTicks(removeRepeatedLabels(ticks));
}

/** Keeps the last of the evenly spaced `ticks`, and every nth before it, so that their labels fit. */
export function removeOverlappingTicks(ticks: readonly AxisTick[]): AxisTick[] {
  const [first, second] = ticks;
  const labelWidth = Math.max(0, ...ticks.map((tick) => tick.label.length)) * LABEL_CHARACTER_WIDTH;
  const stride = first && second ? Math.ceil(labelWidth / (second.position - first.position)) : 1;
  return ticks.filter(
    (tick, index) =>
      (ticks.length - 1 - index) % stride === 0 &&
      tick.position - labelWidth / 2 >= -MAX_LABEL_OVERFLOW,
  );
}

function chooseAxisPattern(durationMs: number): string {
  if (durationMs < 6 * millisecondsInHour) return 'h:mm';
  if (durationMs < 2 * millisecondsInDay) return 'h a';
  if (durationMs < 8 * millisecondsInDay) return 'EEE';
  if (durationMs < 150 * millisecondsInDay) return 'MMM d';
  return 'MMM ’yy';
}

function removeRepeatedLabels(ticks: AxisTick[]): AxisTick[] {
  return ticks.filter((tick, index) => tick.label !== ticks[index - 1]?.label);
}
