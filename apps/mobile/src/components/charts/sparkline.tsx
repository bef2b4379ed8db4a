import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { formatCompact } from '@/lib/format';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { Text } from '../text';
import { createScales } from './scales';
import { describeSeries, isSample } from './series';
import { SeriesShape } from './series-shape';
import { useMeasuredWidth } from './use-measured-width';

interface SparklineProps {
  /** Evenly spaced values, oldest first. Null marks a missing sample. */
  values: readonly (number | null)[];
  color: string;
  /** Starts the summary for screen readers. Without it, the sparkline is decorative and blank when empty. */
  label?: string;
  formatValue?: (value: number) => string;
  /** A fixed width saves a layout pass in list rows. The default is the parent's width. */
  width?: number;
  height?: number;
}

export function Sparkline({
  values,
  color,
  label,
  formatValue = formatCompact,
  width: fixedWidth,
  height = 40,
}: SparklineProps) {
  const { width: measuredWidth, onLayout } = useMeasuredWidth();
  const width = fixedWidth ?? measuredWidth;
  const points = values.map((value, index) => ({ time: index, value }));
  const hasSamples = points.some(isSample);

  return (
    <View
      {...(label === undefined
        ? { 'aria-hidden': true }
        : {
            accessible: true,
            role: 'img',
            'aria-label': describeSeries(label, points, formatValue),
          })}
      onLayout={fixedWidth === undefined ? onLayout : undefined}
      style={[styles.frame, { width: fixedWidth, height }]}
    >
      {hasSamples && width > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <Svg width={width} height={height}>
            <SeriesShape
              points={points}
              scales={createScales(points, { width, height })}
              height={height}
              color={color}
            />
          </Svg>
        </View>
      )}
      {!hasSamples && label !== undefined && (
        <Text variant="small" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          Collecting data
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
});
