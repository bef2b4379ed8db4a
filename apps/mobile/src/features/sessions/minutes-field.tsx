import { useController, type FieldValues } from 'react-hook-form';

import { FilterChips } from '@/components/filter-chips';
import type { FieldProps } from '@/components/forms/field-frame';
import { WholeNumberField } from '@/components/forms/text-field';
import { Column } from '@/components/stack';
import { formatMinutes } from '@/lib/format';

const QUICK_CHOICES = [15, 30, 60, 120].map((minutes) => ({
  value: String(minutes),
  label: formatMinutes(minutes),
}));

export function MinutesField<Input extends FieldValues, Output>({
  control,
  name,
}: Pick<FieldProps<Input, Output>, 'control' | 'name'>) {
  const { field } = useController({ control, name });

  return (
    <Column gap="xs">
      <WholeNumberField
        control={control}
        name={name}
        label="Minutes"
        placeholder="How long did you play?"
      />
      <FilterChips<string>
        isWrapping
        label="Quick choices"
        options={QUICK_CHOICES}
        value={field.value}
        onChange={field.onChange}
      />
    </Column>
  );
}
