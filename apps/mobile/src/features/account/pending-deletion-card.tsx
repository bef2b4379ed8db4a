import trashCan from '@iconify-icons/game-icons/trash-can';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { EmptyState } from '@/components/empty-state';
import { colors } from '@/theme/tokens';

import { usePendingDeletion } from './deletion-queries';

export function PendingDeletionCard() {
  const { isFetching, refetch } = usePendingDeletion();

  return (
    <EmptyState
      icon={trashCan}
      color={colors.warning}
      title="Still deleting your account"
      message="This phone is clear. Your account and backup go as soon as we can reach Lobbylark. After that you can sign in again."
      action={{
        label: 'Try now',
        icon: RotateCw,
        isBusy: isFetching,
        onPress: () => void refetch(),
      }}
    />
  );
}
