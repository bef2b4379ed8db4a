import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BORDER_WIDTH, colors, radii, spacing } from '@/theme/tokens';

import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';

interface PickerButtonProps {
  label: string;
  valueLabel: string;
  leading?: ReactNode;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. Its accessible name is "<label>: <valueLabel>". */
export function PickerButton({ label, valueLabel, leading, onPress }: PickerButtonProps) {
  return (
    <Touchable aria-label={`${label}: ${valueLabel}`} onPress={onPress} style={styles.button}>
      {leading}
      <Text variant="bodyStrong" style={styles.value}>
        {valueLabel}
      </Text>
      <Icon icon={ChevronDown} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  value: { flex: 1 },
});
