import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { colors } from '@/theme/tokens';

const PARTICLE_COUNT = 24;
const DURATION_MS = 1100;
const FALL_DISTANCE = 70;
const PARTICLE_COLORS = [
  colors.warning,
  colors.primary,
  colors.success,
  colors.info,
  colors.highlight,
];

/** A burst of confetti from the centre of its parent. It plays on mount; change its `key` to replay it. */
export function Celebration() {
  const progress = useSharedValue(0);

  useEffect(() => {
    // With reduced motion, withTiming jumps to the end, where every particle is transparent.
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const distance = 80 + (index % 3) * 34;
  const motionStyle = useAnimatedStyle(() => {
    const ratio = progress.get();
    return {
      opacity: interpolate(ratio, [0, 0.8, 1], [1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance * ratio },
        { translateY: Math.sin(angle) * distance * ratio + FALL_DISTANCE * ratio ** 3 },
        { rotate: `${String(angle + ratio * 6)}rad` },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        styles.particle,
        { backgroundColor: PARTICLE_COLORS[index % PARTICLE_COLORS.length] },
        motionStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 8, height: 13, borderRadius: 3 },
});
