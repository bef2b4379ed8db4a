import { useWindowDimensions } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

/** Returns true when the system font scale is too large for side-by-side layouts. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
