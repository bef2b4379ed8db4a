import { useController, type FieldValues } from 'react-hook-form';

import { FilterChips } from '../filter-chips';
import type { Option } from '../option';
import { FieldFrame, type FieldProps } from './field-frame';

interface ChoiceFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  options: readonly Option<string | number>[];
}

export function ChoiceField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <FilterChips<string | number>
        isWrapping
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
