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
    <Row gap="xs" isWrapping isSpaceBetween={isSpaceBetween} style={styles.valueRow}>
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

/** Until two samples make a line, a dashed frame marks where it will appear. */
export function MetricSparkline({ metric }: { metric: Metric }) {
  const sampleCount = metric.spark.filter((value) => value !== null).length;

  return (
    <View style={styles.sparkline}>
      {sampleCount < 2 && <View style={[StyleSheet.absoluteFill, styles.dashedFrame]} />}
      {sampleCount > 0 && (
        <Sparkline
          label={metric.label}
          values={getSparkValues(metric)}
          color={getMetricAppearance(metric.key).color}
          formatValue={(value) => formatMetricValue(value, metric.unit)}
          height={SPARKLINE_HEIGHT}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  valueRow: { minHeight: 30, alignContent: 'center' },
  sparkline: { height: SPARKLINE_HEIGHT },
  dashedFrame: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: spacing.sm,
  },
});
