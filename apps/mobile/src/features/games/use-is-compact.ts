import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/components/use-is-large-text';

const MIN_REGULAR_WIDTH = 360;

/** Returns true on a narrow screen or with large text, where a line holds fewer words. */
export function useIsCompact(): boolean {
  const { width } = useWindowDimensions();
  return useIsLargeText() || width < MIN_REGULAR_WIDTH;
}
