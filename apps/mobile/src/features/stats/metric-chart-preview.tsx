import type { Metric } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import { Text } from '@/components/text';

import { MetricSparkline } from './metric-card-parts';

/** Draws the card's sparkline, for a metric whose detail is not cached and cannot load. */
export function MetricChartPreview({ metric }: { metric: Metric }) {
  return (
    <Card>
      <Text role="heading" variant="subheading">
        Recent trend
      </Text>
      <MetricSparkline metric={metric} height={88} />
      <Text variant="caption">The full chart needs to load once. Then it works offline too.</Text>
    </Card>
  );
}
