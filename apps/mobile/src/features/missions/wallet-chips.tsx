import flame from '@iconify-icons/game-icons/flame';
import twoCoins from '@iconify-icons/game-icons/two-coins';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { Row } from '@/components/stack';
import { Touchable } from '@/components/touchable';
import { formatCompact, formatCount, formatInteger } from '@/lib/format';
import { colors } from '@/theme/tokens';

import { useWallet } from './mission-queries';

export function CoinChip({ coins }: { coins: number }) {
  return (
    <Chip
      variant="glass"
      icon={twoCoins}
      color={colors.warning}
      label={formatInteger(coins)}
      aria-label={formatCount(coins, 'coin')}
    />
  );
}

/** The streak and the coins, for another screen's header. A press opens Missions. */
export function WalletChips() {
  const wallet = useWallet();
  if (!wallet) return null;
  const { streak, coins } = wallet;

  return (
    <Touchable
      aria-label={`${streak}-day streak, ${formatCount(coins, 'coin')}`}
      onPress={() => router.navigate('/missions')}
      style={styles.target}
    >
      <Row gap="xs">
        <Chip variant="glass" icon={flame} color={colors.primary} label={String(streak)} />
        <Chip variant="glass" icon={twoCoins} color={colors.warning} label={formatCompact(coins)} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
});
