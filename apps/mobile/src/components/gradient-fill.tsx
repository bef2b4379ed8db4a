import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import type { Gradient } from '@/theme/tokens';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** Fills its parent with a diagonal gradient. A rounded parent needs `overflow: 'hidden'`. */
export function GradientFill({ gradient }: { gradient: Gradient }) {
  return (
    <LinearGradient
      colors={gradient}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={StyleSheet.absoluteFill}
    />
  );
}
