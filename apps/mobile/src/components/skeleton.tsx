import { createContext, use, useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '@/theme/tokens';

import { Card } from './card';
import { Column, Row } from './stack';

/** Most local reads finish within this delay, so the pulse does not compete with them. */
const PULSE_DELAY_MS = 400;

const OpacityContext = createContext<SharedValue<number> | null>(null);

/** Pulses the blocks inside it, and announces them as one loading indicator. Cards stay opaque, because they may overlap a header. */
export function Skeleton({ label = 'Loading', children }: { label?: string; children: ReactNode }) {
  const opacity = useSharedValue(1);

  useEffect(() => {
    const pulse = withRepeat(withTiming(0.55, { duration: 800 }), -1, true);
    opacity.set(withDelay(PULSE_DELAY_MS, pulse));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.group}>
      <OpacityContext value={opacity}>{children}</OpacityContext>
    </View>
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
  const opacity = use(OpacityContext);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity?.get() ?? 1 }));

  return (
    <Animated.View style={[styles.block, { width, height, borderRadius: radius }, pulseStyle]} />
  );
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
  block: { backgroundColor: colors.border },
  tile: { flex: 1, alignItems: 'center', gap: 7 },
});
