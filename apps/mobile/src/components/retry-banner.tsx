import CloudOff from 'lucide-react-native/icons/cloud-off';

import { colors } from '@/theme/tokens';

import { Banner } from './banner';
import { Button } from './button';

interface RetryBannerProps {
  title?: string;
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function RetryBanner({
  title = 'Couldn’t refresh',
  message = 'Showing what’s saved',
  onRetry,
  isRetrying,
}: RetryBannerProps) {
  return (
    <Banner
      isAlert
      icon={CloudOff}
      color={colors.error}
      title={title}
      message={message}
      trailing={
        <Button label="Retry" tone="neutral" size="small" onPress={onRetry} isBusy={isRetrying} />
      }
    />
  );
}
