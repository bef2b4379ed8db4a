import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { BORDER_WIDTH, colors, radii } from '@/theme/tokens';

import { FieldFrame, type FieldProps } from './field-frame';

type InputProps = Pick<
  TextInputProps,
  | 'placeholder'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'inputMode'
  | 'enterKeyHint'
  | 'maxLength'
  | 'multiline'
  | 'onSubmitEditing'
  | 'textContentType'
>;

export interface TextFieldProps<Input extends FieldValues, Output>
  extends FieldProps<Input, Output>, InputProps {
  /** A unit shown at the end of the field, such as "min". */
  suffix?: string;
}

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  suffix,
  ...inputProps
}: TextFieldProps<Input, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <TextInput
        {...inputProps}
        ref={ref}
        mode="outlined"
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={error !== undefined}
        activeOutlineColor={colors.secondary}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance="dark"
        right={suffix !== undefined && <TextInput.Affix text={suffix} />}
        outlineStyle={styles.outline}
        style={styles.input}
      />
    </FieldFrame>
  );
}

/** The form value is the typed text; the form's schema parses it. */
export function WholeNumberField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
) {
  return <TextField inputMode="numeric" autoCorrect={false} {...props} />;
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.background },
  outline: { borderWidth: BORDER_WIDTH, borderRadius: radii.md },
});
