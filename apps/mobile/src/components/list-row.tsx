import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme/tokens';

import { ArtToken } from './art-token';
import { Card } from './card';
import { Icon, type IconSource } from './icon';
import { Column } from './stack';
import { SwitchIndicator } from './switch-indicator';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

interface RowContentProps {
  title: string;
  description?: string;
  icon?: IconSource;
  color?: string;
  /** Replaces the token drawn from `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** With large text, the decorative icon is left out and `value` moves below the title, so that words stay whole. */
function RowContent({
  title,
  description,
  icon,
  color,
  leading,
  trailing,
  value,
}: RowContentProps & { value?: string }) {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <Text variant="caption" style={!isLargeText && styles.trailingValue}>
      {value}
    </Text>
  );

  return (
    <>
      {leading ?? (icon && !isLargeText && <ArtToken icon={icon} color={color} size={38} />)}
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
        {isLargeText && valueText}
      </Column>
      {!isLargeText && valueText}
      {trailing}
    </>
  );
}

/** A row that is not a control itself, so `trailing` may hold one. */
export function ListRow(props: RowContentProps) {
  return (
    <View style={styles.row}>
      <RowContent {...props} />
    </View>
  );
}

interface LinkRowProps extends Omit<RowContentProps, 'trailing'> {
  onPress: () => void;
  value?: string;
  isDisabled?: boolean;
}

export function LinkRow({ onPress, value, isDisabled, ...contentProps }: LinkRowProps) {
  const label = [contentProps.title, contentProps.description, value].filter(Boolean).join(', ');

  return (
    <Touchable aria-label={label} onPress={onPress} isDisabled={isDisabled} style={styles.row}>
      <RowContent
        {...contentProps}
        value={value}
        trailing={<Icon icon={ChevronRight} size={18} color={colors.textMuted} />}
      />
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, named by `title`. */
export function SwitchRow({ value, onChange, isDisabled, ...contentProps }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      aria-checked={value}
      accessibilityHint={contentProps.description}
      onPress={() => {
        onChange(!value);
      }}
      isDisabled={isDisabled}
      style={styles.row}
    >
      <RowContent {...contentProps} trailing={<SwitchIndicator isOn={value} />} />
    </Touchable>
  );
}

export function RowGroup({ children, borderColor }: { children: ReactNode; borderColor?: string }) {
  return (
    <Card borderColor={borderColor} style={styles.group}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 6 },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  trailingValue: { textAlign: 'right', maxWidth: '40%', marginRight: -spacing.xs },
});
