import twoCoins from '@iconify-icons/game-icons/two-coins';

import { EmptyState } from '@/components/empty-state';
import { colors } from '@/theme/tokens';

export function NoEarningsState() {
  return (
    <EmptyState
      icon={twoCoins}
      color={colors.success}
      title="Add your first earnings"
      message="Type in what your games and items earned each month, and watch the bar fill up."
    />
  );
}
