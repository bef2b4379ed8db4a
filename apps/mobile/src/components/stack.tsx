import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of a parent row, and lets long text wrap or truncate. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible = false, style, ...viewProps }: ColumnProps) {
  return (
    <View
      {...viewProps}
      style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]}
    />
  );
}

interface RowProps extends ColumnProps {
  isSpaceBetween?: boolean;
  isWrapping?: boolean;
}

export function Row({
  gap = 'sm',
  isSpaceBetween = false,
  isWrapping = false,
  style,
  ...columnProps
}: RowProps) {
  return (
    <Column
      {...columnProps}
      gap={gap}
      style={[
        styles.row,
        isSpaceBetween && styles.spaceBetween,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spaceBetween: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
