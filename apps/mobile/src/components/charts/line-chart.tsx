import { format } from 'date-fns/format';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCompact, formatInteger } from '@/lib/format';

import { ArtToken } from '../art-token';
import { Column, Row } from '../stack';
import { Text } from '../text';
import { TIME_AXIS_HEIGHT, VALUE_AXIS_WIDTH } from './chart-axes';
import { ChartReadout } from './chart-readout';
import { LineCursor, LinePlot, MarkerLegend } from './line-plot';
import { createScales } from './scales';
import { ScrubArea } from './scrub-area';
import {
  describeSeries,
  findNearestPoint,
  insertGaps,
  isSample,
  type ChartPoint,
  type Sample,
} from './series';
import { useMeasuredWidth } from './use-measured-width';

const PLOT_HEIGHT = 132;
const COLLECTING_CONTENT = {
  title: 'Collecting data',
  message: 'Check back soon to see this chart.',
};

function formatDateTime(time: number): string {
  return format(time, 'MMM d, h:mm a');
}

export interface LineChartProps {
  /** What the values are, such as "Players". */
  label: string;
  points: readonly ChartPoint[];
  color: string;
  /** Points further apart than this are not joined, for a series that omits its missing samples. */
  maxIntervalMs?: number;
  formatValue?: (value: number) => string;
  formatTime?: (time: number) => string;
  formatAxisValue?: (value: number) => string;
  formatAxisTime?: (time: number) => string;
  /** Events to mark on the time axis, and their legend. */
  markers?: { label: string; times: readonly number[] };
  /** Replaces the "Collecting data" text of a series without samples. */
  emptyContent?: { title: string; message: string };
  /** Content beside the readout. */
  trailing?: ReactNode;
}

export function LineChart({
  points: sourcePoints,
  maxIntervalMs = Infinity,
  emptyContent = COLLECTING_CONTENT,
  ...chartProps
}: LineChartProps) {
  const points = insertGaps(sourcePoints, maxIntervalMs);
  const latestSample = points.filter(isSample).at(-1);

  if (latestSample) {
    return <ScrubbableChart {...chartProps} points={points} latestSample={latestSample} />;
  }
  return (
    <Column gap="sm">
      <Row isSpaceBetween isWrapping>
        <Text variant="subheading">{chartProps.label}</Text>
        {chartProps.trailing}
      </Row>
      <Column gap="xs" style={styles.placeholder}>
        <ArtToken icon={ChartSpline} color={chartProps.color} />
        <Text variant="bodyStrong">{emptyContent.title}</Text>
        <Text variant="caption" align="center">
          {emptyContent.message}
        </Text>
      </Column>
    </Column>
  );
}

/** Owns the selection, so that scrubbing re-renders nothing outside the chart. */
function ScrubbableChart({
  label,
  points,
  latestSample,
  color,
  formatValue = formatInteger,
  formatTime = formatDateTime,
  formatAxisValue = formatCompact,
  formatAxisTime,
  markers,
  trailing,
}: LineChartProps & { latestSample: Sample }) {
  const { width, onLayout } = useMeasuredWidth();
  const [selectedTime, setSelectedTime] = useState<number>();
  const size = { width: width - VALUE_AXIS_WIDTH, height: PLOT_HEIGHT };
  const scales = createScales(points, size);
  const markerTimes = filterTimesInRange(markers?.times ?? [], points);
  const selectedPoint = points.find((point) => point.time === selectedTime) ?? latestSample;

  return (
    <Column gap="sm">
      <ChartReadout
        value={selectedPoint.value === null ? 'No data' : formatValue(selectedPoint.value)}
        caption={`${label} · ${formatTime(selectedPoint.time)}`}
        trailing={trailing}
      />
      <ScrubArea
        summary={describeSeries(label, points, formatValue)}
        onLayout={onLayout}
        onScrub={(x) => {
          setSelectedTime(findNearestPoint(points, scales.x.invert(x).getTime())?.time);
        }}
        style={styles.plot}
      >
        {width > 0 && (
          <>
            <LinePlot
              points={points}
              scales={scales}
              size={size}
              color={color}
              markerTimes={markerTimes}
              formatAxisValue={formatAxisValue}
              formatAxisTime={formatAxisTime}
            />
            <LineCursor point={selectedPoint} scales={scales} size={size} color={color} />
          </>
        )}
      </ScrubArea>
      {markers && markerTimes.length > 0 && <MarkerLegend label={markers.label} />}
    </Column>
  );
}

function filterTimesInRange(times: readonly number[], points: readonly ChartPoint[]): number[] {
  return times.filter(
    (time) => time >= (points[0]?.time ?? 0) && time <= (points.at(-1)?.time ?? 0),
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + TIME_AXIS_HEIGHT },
  placeholder: {
    minHeight: PLOT_HEIGHT + TIME_AXIS_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
