import { StyleSheet, View, type ViewProps } from 'react-native';

import { BORDER_WIDTH, colors, radii, spacing } from '@/theme/tokens';

import { Touchable } from './touchable';

interface CardProps extends Omit<ViewProps, 'hitSlop'> {
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
  borderColor?: string;
  /** `row` lays the children out side by side, as in a list row. */
  layout?: 'column' | 'row';
}

export function Card({
  onPress,
  borderColor = colors.border,
  layout = 'column',
  style,
  ...viewProps
}: CardProps) {
  const cardStyle = [styles.card, layout === 'row' && styles.row, { borderColor }, style];

  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: 14,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
});
