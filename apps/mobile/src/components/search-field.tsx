import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { fontFamilies } from '@/theme/fonts';
import { applyAlpha, BORDER_WIDTH, colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';

import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'maxLength' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A search box for a gradient header. */
export function SearchField({
  label,
  value,
  onChangeText,
  placeholder,
  ...inputProps
}: SearchFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon icon={Search} color={colors.white} />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder ?? label}
        placeholderTextColor={applyAlpha(colors.white, 0.85)}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => {
          setIsFocused(true);
        }}
        onBlur={() => {
          setIsFocused(false);
        }}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        selectionColor={colors.warning}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          onPress={() => {
            onChangeText('');
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.transparent,
    borderRadius: radii.md,
    backgroundColor: colors.glassDark,
  },
  focusedField: { borderColor: applyAlpha(colors.white, 0.7) },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: fontFamilies.medium,
    fontSize: 15,
    color: colors.white,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
