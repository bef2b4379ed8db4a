import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, colors, radii, spacing } from '@/theme/tokens';

import type { SingleChoiceProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function FilterChip({ label, isSelected, onPress }: FilterChipProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text
          variant="label"
          numberOfLines={1}
          color={isSelected ? colors.textOnAccent : colors.textMuted}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface FilterChipsProps<Value> extends SingleChoiceProps<Value> {
  /** Wraps onto more lines. Otherwise the row scrolls sideways, through the screen's margins. */
  isWrapping?: boolean;
  /** Extra `FilterChip` elements after the options. */
  children?: ReactNode;
}

export function FilterChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isWrapping = false,
  children,
}: FilterChipsProps<Value>) {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isWrapping ? styles.wrappingGroup : styles.scrollingGroup]}
    >
      {options.map((option) => (
        <FilterChip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => {
            onChange(option.value);
          }}
        />
      ))}
      {children}
    </View>
  );

  return isWrapping ? (
    group
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  scrollingGroup: { paddingHorizontal: spacing.lg },
  wrappingGroup: { flexWrap: 'wrap' },
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 15,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.warning, backgroundColor: colors.warning },
});
