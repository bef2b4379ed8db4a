import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';

import { IconButton } from '@/components/icon-button';

import { useUnreadAlertCount } from './alert-records';

/** The bell of a header, with the number of unread alerts. */
export function AlertsButton() {
  const unreadCount = useUnreadAlertCount();

  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
      badgeCount={unreadCount}
      onPress={() => router.push('/alerts')}
    />
  );
}
