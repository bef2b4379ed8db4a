import unplugged from '@iconify-icons/game-icons/unplugged';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { colors } from '@/theme/tokens';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

/** Takes the place of content that failed to load. Use `RetryBanner` above cached content. */
export function ErrorState({
  title = 'Couldn’t load this',
  message = 'Check your connection and try again.',
  onRetry,
  isRetrying,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon={unplugged}
      color={colors.error}
      title={title}
      message={message}
      action={{ label: 'Retry', icon: RotateCw, onPress: onRetry, isBusy: isRetrying }}
    />
  );
}
