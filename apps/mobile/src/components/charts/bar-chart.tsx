import { scaleLinear } from 'd3-scale';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCompact, formatInteger } from '@/lib/format';
import { colors, spacing } from '@/theme/tokens';

import { Column } from '../stack';
import { ChartAxes, TIME_AXIS_HEIGHT, VALUE_AXIS_WIDTH } from './chart-axes';
import { ChartReadout } from './chart-readout';
import { getValueTicks, removeOverlappingTicks } from './scales';
import { ScrubArea } from './scrub-area';
import { describeSeries } from './series';
import { useMeasuredWidth } from './use-measured-width';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 32;
/** The summary lists each bar up to this count, and only the range above it. */
const MAX_LISTED_BAR_COUNT = 12;

export interface Bar {
  /** The full name, for the readout. It is unique within a chart. */
  label: string;
  axisLabel: string;
  /** Not negative. Null marks a missing sample. */
  value: number | null;
}

interface BarChartProps {
  label: string;
  bars: readonly Bar[];
  color: string;
  height?: number;
  /** The `label` of the bar highlighted before a tap. The default is the last bar. */
  initialLabel?: string;
  formatValue?: (value: number) => string;
  formatAxisValue?: (value: number) => string;
  /** Content beside the readout. */
  trailing?: ReactNode;
}

export function BarChart({
  label,
  bars,
  color,
  height = 116,
  initialLabel,
  formatValue = formatInteger,
  formatAxisValue = formatCompact,
  trailing,
}: BarChartProps) {
  const { width, onLayout } = useMeasuredWidth();
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const selectedBar =
    bars.find((bar) => bar.label === (selectedLabel ?? initialLabel)) ?? bars.at(-1);
  const size = { width: width - VALUE_AXIS_WIDTH, height };
  const bandWidth = size.width / bars.length;
  const scale = scaleLinear(
    [0, Math.max(1, ...bars.map((bar) => bar.value ?? 0))],
    [height, spacing.sm],
  );

  if (!selectedBar) {
    return <ChartReadout value="Collecting data" caption={label} trailing={trailing} />;
  }
  return (
    <Column gap="sm">
      <ChartReadout
        value={formatBarValue(selectedBar, formatValue)}
        caption={`${label} · ${selectedBar.label}`}
        trailing={trailing}
      />
      <ScrubArea
        summary={describeBars(label, bars, formatValue)}
        onLayout={onLayout}
        onScrub={(x) => {
          const index = Math.min(Math.max(Math.floor(x / bandWidth), 0), bars.length - 1);
          setSelectedLabel(bars[index]?.label);
        }}
        style={{ height: height + TIME_AXIS_HEIGHT }}
      >
        {width > 0 && (
          <ChartAxes
            size={size}
            xTicks={getBarTicks(bars, bandWidth)}
            yTicks={getValueTicks(scale, formatAxisValue)}
          />
        )}
        <View style={[styles.bands, { height }]}>
          {bars.map((bar) => (
            <View key={bar.label} style={styles.band}>
              {bar.value !== null && (
                <View
                  style={[
                    styles.bar,
                    { height: Math.max(MIN_BAR_HEIGHT, height - scale(bar.value)) },
                  ]}
                >
                  <View
                    style={[
                      styles.fill,
                      bar !== selectedBar && styles.dimmedFill,
                      { backgroundColor: color },
                    ]}
                  />
                </View>
              )}
            </View>
          ))}
        </View>
      </ScrubArea>
    </Column>
  );
}

function formatBarValue({ value }: Bar, formatValue: (value: number) => string): string {
  return value === null ? 'No data' : formatValue(value);
}

function describeBars(
  label: string,
  bars: readonly Bar[],
  formatValue: (value: number) => string,
): string {
  if (bars.length > MAX_LISTED_BAR_COUNT) {
    return describeSeries(
      label,
      bars.map(({ value }, index) => ({ time: index, value })),
      formatValue,
    );
  }
  return `${label}: ${bars.map((bar) => `${bar.label} ${formatBarValue(bar, formatValue)}`).join(', ')}`;
}

function getBarTicks(bars: readonly Bar[], bandWidth: number) {
  return removeOverlappingTicks(
    bars.map((bar, index) => ({ position: (index + 0.5) * bandWidth, label: bar.axisLabel })),
  );
}

const styles = StyleSheet.create({
  bands: { flexDirection: 'row', alignItems: 'flex-end', marginRight: VALUE_AXIS_WIDTH },
  band: { flex: 1, alignItems: 'center' },
  bar: {
    width: '74%',
    maxWidth: MAX_BAR_WIDTH,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
    borderBottomLeftRadius: 2,
    borderBottomRightRadius: 2,
    overflow: 'hidden',
    // Hides the grid lines behind a dimmed fill.
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  dimmedFill: { opacity: 0.45 },
});
