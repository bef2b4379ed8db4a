import Bell from 'lucide-react-native/icons/bell';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { useSettings } from '@/db/settings';
import { usePushPermission, useRequestPushPermission } from '@/services/use-push-permission';
import { colors } from '@/theme/tokens';

/** Offers the daily reminder until the user has answered the system's permission prompt. */
export function ReminderPrompt() {
  const isEnabled = useSettings().missionReminderNotifications;
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  if (!isEnabled || permission !== 'undetermined') return null;

  return (
    <Banner
      icon={Bell}
      color={colors.secondary}
      title="Daily reminder"
      message="Keep your streak going"
      trailing={
        <Button label="Turn on" tone="secondary" size="small" onPress={requestPermission} />
      }
    />
  );
}
