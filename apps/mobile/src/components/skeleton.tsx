import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '@/theme/tokens';

import { Card } from './card';
import { Column, Row } from './stack';

/** Pulses the skeleton parts inside it, and announces them as one loading indicator. */
export function Skeleton({ label = 'Loading', children }: { label?: string; children: ReactNode }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  radius = radii.sm,
}: SkeletonBlockProps) {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <Card key={index} layout="row">
      <SkeletonBlock width={50} height={50} />
      <Column isFlexible gap="sm">
        <SkeletonBlock width="75%" />
        <SkeletonBlock width="48%" />
      </Column>
      <SkeletonBlock width={42} height={22} />
    </Card>
  ));
}

export function SkeletonCard({ contentHeight = 120 }: { contentHeight?: number }) {
  return (
    <Card>
      <SkeletonBlock width="45%" height={16} />
      <SkeletonBlock height={contentHeight} />
    </Card>
  );
}

export function SkeletonStatTiles() {
  return (
    <Row>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} style={styles.tile}>
          <SkeletonBlock width="60%" height={18} />
          <SkeletonBlock width="80%" />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  block: { backgroundColor: colors.surfaceRaised },
  tile: { flex: 1, alignItems: 'center', gap: 7 },
});
