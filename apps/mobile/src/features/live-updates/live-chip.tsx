import Radio from 'lucide-react-native/icons/radio';

import { Chip } from '@/components/chip';
import { colors } from '@/theme/tokens';

import { useIsLiveConnected } from './use-live-updates';

/** Goes on a gradient. Draws nothing while live updates are disconnected. */
export function LiveChip() {
  const isConnected = useIsLiveConnected();
  if (!isConnected) return null;

  return <Chip label="Live" icon={Radio} color={colors.success} variant="glass" />;
}
