import type { MeasurementType, MetricDetail } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { colors } from '@/theme/tokens';

import { MEASUREMENT_LABELS } from './metric-format';

const MEASUREMENT_COLORS: Record<MeasurementType, string> = {
  measured: colors.success,
  estimate: colors.warning,
  published: colors.info,
};

export function MethodCard({ detail }: { detail: MetricDetail }) {
  const { measurementType, method, source } = detail;

  return (
    <Card>
      <Row isWrapping>
        <Text role="heading" variant="subheading">
          How we get it
        </Text>
        <Chip
          label={MEASUREMENT_LABELS[measurementType]}
          color={MEASUREMENT_COLORS[measurementType]}
        />
      </Row>
      <Text>{method}</Text>
      {source !== null && <Text variant="caption">Source: {source}</Text>}
    </Card>
  );
}
