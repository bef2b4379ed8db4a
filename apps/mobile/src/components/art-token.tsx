import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyAlpha, BORDER_WIDTH, colors, getTintColor, radii } from '@/theme/tokens';

import { Icon, type IconSource } from './icon';

const ICON_SIZE_RATIO = 0.58;

interface ArtTokenProps {
  icon: IconSource;
  color?: string;
  size?: number;
  variant?: 'tinted' | 'solid' | 'ring';
}

/** An icon in a circle, for use on a dark surface. */
export function ArtToken({
  icon,
  color = colors.secondary,
  size = 44,
  variant = 'tinted',
}: ArtTokenProps) {
  const { iconColor, ...circleStyle } = {
    tinted: { backgroundColor: getTintColor(color), iconColor: color },
    solid: { backgroundColor: color, iconColor: colors.textOnAccent },
    ring: {
      backgroundColor: colors.surfaceRaised,
      borderColor: color,
      borderWidth: 3,
      iconColor: colors.textMuted,
    },
  }[variant];

  return (
    <View style={[styles.circle, circleStyle, { width: size, height: size }]}>
      <Icon icon={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={iconColor} />
    </View>
  );
}

interface GlassTokenProps {
  size?: number;
  icon?: IconSource;
  /** Content that the circle crops, such as a thumbnail of the same `size`. */
  children?: ReactNode;
}

/** A translucent circle with a bright rim, for use on a gradient. */
export function GlassToken({ size = 84, icon, children }: GlassTokenProps) {
  return (
    <View style={[styles.circle, styles.glass, { width: size, height: size }]}>
      {icon && <Icon icon={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={colors.white} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  glass: {
    overflow: 'hidden',
    backgroundColor: colors.glassLight,
    borderWidth: BORDER_WIDTH,
    borderColor: applyAlpha(colors.white, 0.55),
    boxShadow: '0 6px 14px rgba(0, 0, 0, 0.28)',
  },
});
