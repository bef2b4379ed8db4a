import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. Values outside that range are clamped. */
  progress: number;
  label: string;
  color?: string;
  height?: number;
  isOnGradient?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  color = colors.warning,
  height = 10,
  isOnGradient = false,
  style,
}: ProgressBarProps) {
  const ratio = Math.min(Math.max(progress, 0), 1);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(ratio * 100)}
      style={[styles.track, isOnGradient && styles.gradientTrack, { height }, style]}
    >
      {ratio > 0 && (
        <View style={[styles.fill, { flex: ratio, minWidth: height, backgroundColor: color }]} />
      )}
      <View style={{ flex: 1 - ratio }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.border },
  gradientTrack: { backgroundColor: colors.glassDark },
  fill: { borderRadius: radii.pill },
});
