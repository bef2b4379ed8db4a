import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { ProgressBar } from '@/components/progress-bar';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { colors } from '@/theme/tokens';

import {
  EARNINGS_INDEX_EXPLANATION,
  formatEarningsIndex,
  MAX_EARNINGS_INDEX,
} from './game-figures';

interface EarningsCardProps {
  earningsIndex: number;
  /** Null while the ranked set has not loaded. */
  outrankedPct: number | null;
}

export function EarningsCard({ earningsIndex, outrankedPct }: EarningsCardProps) {
  return (
    <Card>
      <Row>
        <Row isFlexible isWrapping>
          <Text role="heading" variant="subheading">
            Earnings index
          </Text>
          <Chip label="Estimate" color={colors.warning} />
        </Row>
        <Text variant="figure" color={colors.warning}>
          {formatEarningsIndex(earningsIndex)}
        </Text>
      </Row>
      <ProgressBar
        label="Earnings index"
        progress={earningsIndex / MAX_EARNINGS_INDEX}
        color={colors.warning}
      />
      <Column gap="xs">
        {outrankedPct !== null && <Text variant="label">Higher than {outrankedPct}% of games</Text>}
        <Text variant="caption">{EARNINGS_INDEX_EXPLANATION}</Text>
      </Column>
    </Card>
  );
}
