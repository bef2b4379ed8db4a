import { StyleSheet, View } from 'react-native';

import type { Metric } from '@/api/generated/types.gen';
import { Sparkline } from '@/components/charts/sparkline';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TrendLabel } from '@/components/trend-label';
import { colors, spacing } from '@/theme/tokens';

import { getMetricAppearance } from './metric-appearance';
import { formatMetricValue } from './metric-format';
import { getSparkValues } from './metric-series';

export const SPARKLINE_HEIGHT = 40;

interface MetricValueProps {
  metric: Metric;
  isSpaceBetween?: boolean;
}

/** The value and its change, or "Collecting data". */
export function MetricValue({ metric, isSpaceBetween }: MetricValueProps) {
  return (
    <Row isWrapping isSpaceBetween={isSpaceBetween} style={styles.valueRow}>
      {metric.value === null ? (
        <Text variant="subheading" color={colors.textMuted}>
          Collecting data
        </Text>
      ) : (
        <>
          <Text variant="figure">{formatMetricValue(metric.value, metric.unit)}</Text>
          <TrendLabel changePct={metric.changePct} />
        </>
      )}
    </Row>
  );
}

/** A series without samples is an empty dashed frame, which cannot be mistaken for a flat line. */
export function MetricSparkline({ metric }: { metric: Metric }) {
  if (metric.spark.every((value) => value === null)) return <View style={styles.emptyFrame} />;

  return (
    <Sparkline
      label={metric.label}
      values={getSparkValues(metric)}
      color={getMetricAppearance(metric.key).color}
      formatValue={(value) => formatMetricValue(value, metric.unit)}
      height={SPARKLINE_HEIGHT}
    />
  );
}

const styles = StyleSheet.create({
  valueRow: { minHeight: 30, rowGap: 0, columnGap: 6 },
  emptyFrame: {
    height: SPARKLINE_HEIGHT,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: spacing.sm,
  },
});
