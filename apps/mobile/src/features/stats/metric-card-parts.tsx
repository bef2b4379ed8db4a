import { StyleSheet, View } from 'react-native';

import type { Metric } from '@/api/generated/types.gen';
import { Sparkline } from '@/components/charts/sparkline';
import { Text } from '@/components/text';
import { TrendLabel } from '@/components/trend-label';
import { canDrawLine } from '@/lib/samples';
import { colors, spacing } from '@/theme/tokens';

import { getMetricAppearance } from './metric-appearance';
import { formatMetricValue } from './metric-format';
import { getSparkValues } from './metric-series';

export const SPARKLINE_HEIGHT = 40;

interface MetricValueProps {
  metric: Metric;
  /** Where the change goes: next to the value, at the far end of its line, or below it. */
  layout: 'adjacent' | 'spread' | 'stacked';
}

/** The value and its change, or "Collecting data". Its height depends only on `layout`. */
export function MetricValue({ metric, layout }: MetricValueProps) {
  return (
    <View style={[layout !== 'stacked' && styles.singleLine, styles[layout]]}>
      {metric.value === null ? (
        <Text variant="subheading" color={colors.textMuted}>
          Collecting data
        </Text>
      ) : (
        <>
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
            {formatMetricValue(metric.value, metric.unit)}
          </Text>
          <TrendLabel changePct={metric.changePct} />
        </>
      )}
    </View>
  );
}

interface MetricSparklineProps {
  metric: Metric;
  height?: number;
}

/** Until two samples make a line, a dashed frame marks where it will appear. */
export function MetricSparkline({ metric, height = SPARKLINE_HEIGHT }: MetricSparklineProps) {
  return (
    <View style={{ height }}>
      {!canDrawLine(metric.spark) && <View style={[StyleSheet.absoluteFill, styles.dashedFrame]} />}
      {metric.spark.some((value) => value !== null) && (
        <Sparkline
          label={metric.label}
          values={getSparkValues(metric)}
          color={getMetricAppearance(metric.key).color}
          formatValue={(value) => formatMetricValue(value, metric.unit)}
          height={height}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  singleLine: { minHeight: 30, flexDirection: 'row', alignItems: 'center' },
  adjacent: { gap: spacing.sm },
  spread: { justifyContent: 'space-between' },
  stacked: { minHeight: 48 },
  value: { flexShrink: 1 },
  dashedFrame: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: spacing.sm,
  },
});
