import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Metric } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import { SkeletonBlock } from '@/components/skeleton';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useIsLargeText } from '@/components/use-is-large-text';
import { spacing } from '@/theme/tokens';

import { MetricSparkline, MetricValue, SPARKLINE_HEIGHT } from './metric-card-parts';
import { describeMetric, formatFootnote } from './metric-format';
import { openMetric } from './open-metric';

const SKELETON_CARD_COUNT = 4;
/** On a narrower screen, at a font scale of 1, a card's value and change do not fit one line. */
const MIN_SINGLE_LINE_SCREEN_WIDTH = 390;

export function MetricGrid({ metrics }: { metrics: Metric[] }) {
  return (
    <View style={styles.grid}>
      {metrics.map((metric) => (
        <GridCell key={metric.key}>
          <MetricCard metric={metric} />
        </GridCell>
      ))}
    </View>
  );
}

export function MetricGridSkeleton() {
  return (
    <View style={styles.grid}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <GridCell key={index}>
          <Card>
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="50%" height={20} />
            <SkeletonBlock height={SPARKLINE_HEIGHT} />
          </Card>
        </GridCell>
      ))}
    </View>
  );
}

function GridCell({ children }: { children: ReactNode }) {
  const isLargeText = useIsLargeText();
  return <View style={isLargeText ? styles.fullWidthCell : styles.halfWidthCell}>{children}</View>;
}

function MetricCard({ metric }: { metric: Metric }) {
  const { width, fontScale } = useWindowDimensions();
  const isFullWidth = useIsLargeText();
  const isSingleLine = isFullWidth || width / fontScale >= MIN_SINGLE_LINE_SCREEN_WIDTH;

  return (
    <Card
      aria-label={describeMetric(metric)}
      onPress={() => {
        openMetric(metric.key);
      }}
      style={styles.card}
    >
      <Column>
        <Text variant="caption">{metric.label}</Text>
        <MetricValue metric={metric} layout={isSingleLine ? 'spread' : 'stacked'} />
      </Column>
      <MetricSparkline metric={metric} />
      <Text variant="small">{formatFootnote(metric)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // Two cells fit a row, and an odd last cell fills its row.
  halfWidthCell: { flexGrow: 1, flexBasis: '40%' },
  fullWidthCell: { width: '100%' },
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
});
