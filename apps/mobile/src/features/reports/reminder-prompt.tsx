import BellRing from 'lucide-react-native/icons/bell-ring';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { useSettings } from '@/db/settings';
import { usePushPermission, useRequestPushPermission } from '@/services/use-push-permission';
import { colors } from '@/theme/tokens';

/** Offers the Monday notification to a user whom the system has not asked yet. */
export function ReminderPrompt() {
  const { weeklyReportNotifications } = useSettings();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();

  if (!weeklyReportNotifications || permission !== 'undetermined') return null;
  return (
    <Banner
      icon={BellRing}
      color={colors.secondary}
      title="Get it every Monday"
      message="We’ll tell you when it’s ready."
      trailing={
        <Button
          label="Notify me"
          tone="secondary"
          size="small"
          onPress={() => requestPermission()}
        />
      }
    />
  );
}
