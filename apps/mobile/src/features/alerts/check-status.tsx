import BellOff from 'lucide-react-native/icons/bell-off';

import { LinkRow, RowGroup } from '@/components/list-row';
import { Text } from '@/components/text';
import { useSettings } from '@/db/settings';
import { formatAge } from '@/lib/dates';
import { useServices } from '@/services/services-context';
import { usePushPermission, useRequestPushPermission } from '@/services/use-push-permission';
import { useNow } from '@/services/use-time';
import { colors } from '@/theme/tokens';

import { useWatchedPrices } from './use-price-alerts';
import { useWatches } from './watches';

/** Returns "Last checked 4 min ago", or undefined while nothing is watched or checked. */
export function useLastCheckedLabel(): string | undefined {
  const now = useNow();
  const checkedAt = useWatchedPrices().data?.checkedAt;
  const watchCount = useWatches().data?.length ?? 0;
  if (checkedAt === undefined || watchCount === 0) return undefined;
  return `Last checked ${formatAge(checkedAt, now)}`;
}

/** A restored watchlist has never prompted for permission, so "undetermined" needs a notice too. */
export function PermissionNotice() {
  const { push } = useServices();
  const { alertNotifications } = useSettings();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  if (!alertNotifications || permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: 'Enable in system settings', onPress: () => void push.openSystemSettings() }
      : { label: 'Tap to turn them on', onPress: () => requestPermission() };
  return (
    <RowGroup>
      <LinkRow
        title="Notifications are off"
        description={`Alerts still show here. ${action.label}.`}
        icon={BellOff}
        color={colors.warning}
        onPress={action.onPress}
      />
    </RowGroup>
  );
}

export function DeliveryNote() {
  return (
    <Text variant="caption" align="center">
      Prices update about every 10 minutes. While the app is closed, your phone decides when to
      check, so alerts can arrive late.
    </Text>
  );
}
