import calendar from '@iconify-icons/game-icons/calendar';
import chart from '@iconify-icons/game-icons/chart';
import flame from '@iconify-icons/game-icons/flame';
import trophyCup from '@iconify-icons/game-icons/trophy-cup';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { LinkRow, RowGroup, SwitchRow } from '@/components/list-row';
import type { Settings } from '@/db/schema/settings';
import { useSaveSettings } from '@/db/settings';
import { useServices } from '@/services/services-context';
import { usePushPermission, useRequestPushPermission } from '@/services/use-push-permission';
import { colors } from '@/theme/tokens';

const SWITCHES = [
  {
    key: 'alertNotifications',
    title: 'Price alerts',
    description: 'When an item you watch spikes',
    icon: chart,
    color: colors.success,
  },
  {
    key: 'weeklyReportNotifications',
    title: 'Weekly report',
    description: 'Mondays at 9:00 AM',
    icon: calendar,
    color: colors.info,
  },
  {
    key: 'achievementNotifications',
    title: 'Achievements',
    description: 'When you unlock one',
    icon: trophyCup,
    color: colors.warning,
  },
  {
    key: 'missionReminderNotifications',
    title: 'Mission reminder',
    description: 'If you haven’t checked in yet',
    icon: flame,
    color: colors.primary,
  },
] as const;

export function NotificationSettings({ settings }: { settings: Settings }) {
  const { push } = useServices();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const saveSettings = useSaveSettings();
  const isDenied = permission === 'denied';

  function changeSwitch(key: (typeof SWITCHES)[number]['key'], isEnabled: boolean): void {
    saveSettings.mutate({ [key]: isEnabled });
    if (isEnabled) requestPermission();
  }

  return (
    <RowGroup>
      {permission === 'undetermined' && (
        <LinkRow
          title="Allow notifications"
          description="Your phone shows none until you say yes"
          icon={BellRing}
          color={colors.highlight}
          onPress={() => requestPermission()}
        />
      )}
      {isDenied && (
        <LinkRow
          title="Open system settings"
          description="Notifications are off. Alerts still show in the app"
          icon={BellOff}
          color={colors.error}
          onPress={() => void push.openSystemSettings()}
        />
      )}
      {SWITCHES.map(({ key, description, ...rowProps }) => (
        <SwitchRow
          key={key}
          {...rowProps}
          description={isDenied ? 'Enable in system settings' : description}
          value={settings[key] && !isDenied}
          onChange={(isEnabled) =>
            isDenied ? void push.openSystemSettings() : changeSwitch(key, isEnabled)
          }
        />
      ))}
    </RowGroup>
  );
}
