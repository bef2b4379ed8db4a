import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, getTintColor, radii, spacing } from '@/theme/tokens';

import { Icon, type IconSource } from './icon';
import { Text } from './text';

interface ChipProps extends Pick<ViewProps, 'aria-label' | 'style'> {
  label: string;
  icon?: IconSource;
  /** Colours the whole of a `tinted` chip, and only the icon of a `glass` one. */
  color?: string;
  /** `tinted` is for dark surfaces; `glass` is for gradients. */
  variant?: 'tinted' | 'glass';
}

export function Chip({
  label,
  icon,
  color,
  variant = 'tinted',
  'aria-label': ariaLabel,
  style,
}: ChipProps) {
  const isGlass = variant === 'glass';
  const accentColor = color ?? (isGlass ? colors.white : colors.secondary);
  const variantStyle = isGlass ? styles.glass : { backgroundColor: getTintColor(accentColor) };

  return (
    <View
      {...(ariaLabel !== undefined && { accessible: true, role: 'img', 'aria-label': ariaLabel })}
      style={[styles.chip, variantStyle, style]}
    >
      {icon && <Icon icon={icon} size={isGlass ? 15 : 13} color={accentColor} />}
      <Text
        variant={isGlass ? 'label' : 'smallStrong'}
        color={isGlass ? colors.white : accentColor}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.md,
  },
  glass: { paddingHorizontal: spacing.md, paddingVertical: 6, backgroundColor: colors.glassDark },
  label: { flexShrink: 1 },
});
