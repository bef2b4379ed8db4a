import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/theme/tokens';

import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: string;
  icon?: IconSource;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function TextButton({
  label,
  onPress,
  color = colors.secondary,
  icon,
  isDisabled,
  'aria-label': ariaLabel,
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={ariaLabel ?? label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={styles.button}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
