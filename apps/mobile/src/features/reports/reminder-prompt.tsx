import { NotificationPrompt } from '@/components/notification-prompt';
import { useSettings } from '@/db/settings';

export function ReminderPrompt() {
  return (
    <NotificationPrompt
      isEnabled={useSettings().weeklyReportNotifications}
      title="Weekly reminder"
      message="Know when your report is ready"
    />
  );
}
