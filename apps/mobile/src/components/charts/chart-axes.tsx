import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { Text } from '../text';
import type { AxisTick, PlotSize } from './scales';

export const VALUE_AXIS_WIDTH = 48;
export const TIME_AXIS_HEIGHT = 24;
const X_LABEL_WIDTH = 64;
const Y_LABEL_HEIGHT = 20;

interface ChartAxesProps {
  xTicks: readonly AxisTick[];
  yTicks: readonly AxisTick[];
  size: PlotSize;
}

/** Grid lines, value labels to the right of the plot, and time or category labels below it. */
export function ChartAxes({ xTicks, yTicks, size }: ChartAxesProps) {
  return (
    <View style={StyleSheet.absoluteFill}>
      {yTicks.map(({ position, label }) => (
        <View key={label} style={[styles.gridRow, { top: position - Y_LABEL_HEIGHT / 2 }]}>
          <View style={[styles.gridLine, { width: size.width }]} />
          <Text
            variant="small"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.yLabel}
          >
            {label}
          </Text>
        </View>
      ))}
      {xTicks.map(({ position, label }) => (
        <Text
          key={position}
          variant="small"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={[styles.xLabel, { top: size.height + 6, left: position - X_LABEL_WIDTH / 2 }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative offset lets a long label use the card's padding.
  gridRow: {
    position: 'absolute',
    right: -10,
    left: 0,
    height: Y_LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  gridLine: { height: 1, backgroundColor: colors.border },
  yLabel: { flex: 1, marginLeft: 6 },
  xLabel: { position: 'absolute', width: X_LABEL_WIDTH },
});
