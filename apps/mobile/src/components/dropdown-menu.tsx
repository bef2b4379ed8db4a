import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { applyAlpha, BORDER_WIDTH, colors, radii, spacing } from '@/theme/tokens';

import { Icon } from './icon';
import type { Option, SingleChoiceProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

/**
 * A text button that opens a menu at the right margin of the screen.
 * The library's own trigger and items have no role, so both are drawn here.
 */
export function DropdownMenu<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  const dropdownRef = useRef<IDropdownRef>(null);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  const selectOption = (option: Option<Value>) => {
    dropdownRef.current?.close();
    onChange(option.value);
  };

  return (
    <Dropdown
      ref={dropdownRef}
      // The library writes an `_index` property to each item.
      data={options.map((option) => ({ ...option }))}
      labelField="label"
      valueField="value"
      onChange={selectOption}
      autoScroll={false}
      activeColor={colors.transparent}
      backgroundColor={applyAlpha(colors.background, 0.5)}
      containerStyle={styles.menu}
      placeholder=""
      placeholderStyle={styles.hidden}
      selectedTextStyle={styles.hidden}
      flatListProps={{ role: 'radiogroup', accessibilityLabel: label }}
      renderRightIcon={() => null}
      renderLeftIcon={(isOpen) => (
        <Touchable
          aria-label={selectedLabel === undefined ? label : `${label}: ${selectedLabel}`}
          aria-expanded={isOpen}
          onPress={() => dropdownRef.current?.open()}
          style={styles.trigger}
        >
          <Text variant="label" color={colors.secondary}>
            {selectedLabel ?? label}
          </Text>
          <Icon icon={ChevronDown} size={18} color={colors.secondary} />
        </Touchable>
      )}
      renderItem={(option: Option<Value>) => (
        <Touchable
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => {
            selectOption(option);
          }}
          style={styles.item}
        >
          <Text
            variant="bodyStrong"
            color={option.value === value ? colors.warning : colors.text}
            style={styles.itemLabel}
          >
            {option.label}
          </Text>
          {option.value === value && <Icon icon={Check} size={18} color={colors.warning} />}
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  trigger: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  menu: {
    left: 0,
    width: 232,
    alignSelf: 'flex-end',
    marginRight: spacing.lg,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  itemLabel: { flex: 1 },
});
