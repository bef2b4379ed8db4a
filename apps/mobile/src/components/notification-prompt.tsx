import BellRing from 'lucide-react-native/icons/bell-ring';

import { usePushPermission, useRequestPushPermission } from '@/services/use-push-permission';
import { colors } from '@/theme/tokens';

import { Banner } from './banner';
import { Button } from './button';

interface NotificationPromptProps {
  /** The user's setting for the offered notification. */
  isEnabled: boolean;
  title: string;
  message: string;
}

/** Offers a notification until the user has answered the system's permission prompt. */
export function NotificationPrompt({ isEnabled, title, message }: NotificationPromptProps) {
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();

  if (!isEnabled || permission !== 'undetermined') return null;
  return (
    <Banner
      icon={BellRing}
      color={colors.secondary}
      title={title}
      message={message}
      trailing={
        <Button label="Turn on" tone="secondary" size="small" onPress={() => requestPermission()} />
      }
    />
  );
}
