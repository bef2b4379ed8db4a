import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, edgeColors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';

import { playSelectionHaptic } from './haptics';
import { Icon, type IconSource } from './icon';
import { Text } from './text';

const EDGE_HEIGHT = 4;
const PRESS_TIMING = { duration: 70 };

const TONES = {
  primary: { face: colors.primary, edge: edgeColors.primary, text: colors.textOnAccent },
  secondary: { face: colors.secondary, edge: edgeColors.secondary, text: colors.textOnAccent },
  success: { face: colors.success, edge: edgeColors.success, text: colors.textOnAccent },
  warning: { face: colors.warning, edge: edgeColors.warning, text: colors.textOnAccent },
  danger: { face: colors.error, edge: edgeColors.error, text: colors.textOnAccent },
  neutral: { face: colors.surfaceRaised, edge: edgeColors.neutral, text: colors.text },
  light: { face: colors.white, edge: edgeColors.light, text: colors.textOnAccent },
};
const DISABLED_TONE = { face: colors.border, edge: colors.transparent, text: colors.textMuted };

export type ButtonTone = keyof typeof TONES;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  tone?: ButtonTone;
  size?: 'regular' | 'small';
  icon?: IconSource;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when several buttons share one label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A pill with a hard bottom edge, onto which it sinks while pressed. */
export function Button({
  label,
  onPress,
  tone = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  'aria-label': ariaLabel,
  style,
}: ButtonProps) {
  const offsetY = useSharedValue(0);
  const sinkStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const palette = isDisabled ? DISABLED_TONE : TONES[tone];
  const iconSize = size === 'small' ? 16 : 19;

  return (
    <Pressable
      role="button"
      aria-label={ariaLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPressIn={() => {
        offsetY.set(withTiming(EDGE_HEIGHT, PRESS_TIMING));
      }}
      onPressOut={() => {
        offsetY.set(withTiming(0, PRESS_TIMING));
      }}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.target, style]}
    >
      <View style={styles.frame}>
        <View style={[styles.edge, { backgroundColor: palette.edge }]} />
        <Animated.View
          style={[styles.face, styles[size], { backgroundColor: palette.face }, sinkStyle]}
        >
          {isBusy && <ActivityIndicator aria-hidden size={iconSize} color={palette.text} />}
          {!isBusy && icon && <Icon icon={icon} size={iconSize} color={palette.text} />}
          <Text
            variant="subheading"
            color={palette.text}
            align="center"
            style={[styles.label, size === 'small' && styles.smallLabel]}
          >
            {label}
          </Text>
        </Animated.View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  frame: { paddingBottom: EDGE_HEIGHT },
  edge: {
    position: 'absolute',
    top: EDGE_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.xl,
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.xl,
  },
  regular: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 18 },
  small: { minHeight: 36, minWidth: 60, paddingHorizontal: 14 },
  // Baloo 2 sits high in its line box.
  label: { flexShrink: 1, paddingTop: 2 },
  smallLabel: { fontSize: 15, lineHeight: 20 },
});
