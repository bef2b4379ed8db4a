import crown from '@iconify-icons/game-icons/crown';
import { router } from 'expo-router';

import { LinkRow } from '@/components/list-row';
import { colors } from '@/theme/tokens';

import { useHasPlus, useOffersQuery } from './plus-queries';

/** Hidden while the store has nothing to sell, unless the user already subscribes. */
export function PlusRow() {
  const hasPlus = useHasPlus();
  const { data: offers, isError } = useOffersQuery();

  if (!hasPlus && !isError && !offers?.length) return null;
  return (
    <LinkRow
      title="Lobbylark Plus"
      description="No ads"
      icon={crown}
      color={colors.warning}
      value={hasPlus ? 'Active' : undefined}
      onPress={() => router.push('/plus')}
    />
  );
}
