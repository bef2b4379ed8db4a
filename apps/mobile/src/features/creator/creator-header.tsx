import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { Header } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { ProgressBar } from '@/components/progress-bar';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useSettings } from '@/db/settings';
import { useOperatorConfig } from '@/features/config/use-operator-config';
import { formatInteger } from '@/lib/format';
import { colors, gradients } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { calculateProgressPct, formatDollarValue } from './balance';
import { BalanceDialog } from './balance-dialog';

function BalanceSummary({ balance }: { balance: number }) {
  const { threshold } = useSettings();
  const { devexRates } = useOperatorConfig().creator;
  const standardRate = devexRates.find((rate) => rate.isStandard && rate.endDate === null);
  const progressPct = calculateProgressPct(balance, threshold);

  return (
    <Column gap="sm">
      <Row isSpaceBetween isWrapping>
        <Row
          accessible
          role="group"
          aria-label={`Balance: ${formatInteger(balance)} Robux`}
          isWrapping
          style={styles.balance}
        >
          <Text
            variant="display"
            color={colors.white}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {formatInteger(balance)}
          </Text>
          <Text variant="bodyStrong" color={colors.white}>
            Robux
          </Text>
        </Row>
        {standardRate && (
          <Chip
            variant="glass"
            label={`About ${formatDollarValue(balance, standardRate.usdPerRobux)}`}
          />
        )}
      </Row>
      <ProgressBar
        label="Cash-out progress"
        progress={progressPct / 100}
        color={colors.warning}
        height={12}
        isOnGradient
      />
      <Row isSpaceBetween isWrapping>
        <Text variant="label" color={colors.white}>
          {progressPct}% of {formatInteger(threshold)}
        </Text>
        <Text variant="label" color={colors.white}>
          {balance >= threshold ? 'Reached!' : `${formatInteger(threshold - balance)} to go`}
        </Text>
      </Row>
    </Column>
  );
}

export function CreatorHeader({ balance }: { balance: number | undefined }) {
  const { commissionPct } = useSettings();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Header
      title="Creator Rewards"
      subtitle={`Your share: ${commissionPct}%`}
      gradient={gradients.green}
      hasBackButton
      actions={<IconButton icon={Pencil} label="Edit balance" onPress={() => setIsEditing(true)} />}
    >
      {balance !== undefined && <BalanceSummary balance={balance} />}
      {balance !== undefined && isEditing && (
        <BalanceDialog balance={balance} onClose={() => setIsEditing(false)} />
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  balance: { alignItems: 'baseline', flexShrink: 1 },
});
