import { useState } from 'react';

import { Card } from '@/components/card';
import { FilterChips } from '@/components/filter-chips';
import { Text } from '@/components/text';

interface ChoiceSectionProps<Value extends string> {
  title: string;
  values: readonly Value[];
  initialValue: Value;
  onChange: (value: Value) => void;
}

export function ChoiceSection<Value extends string>({
  title,
  values,
  initialValue,
  onChange,
}: ChoiceSectionProps<Value>) {
  const [selectedValue, setSelectedValue] = useState(initialValue);

  return (
    <Card>
      <Text variant="subheading">{title}</Text>
      <FilterChips
        isWrapping
        label={title}
        options={values.map((value) => ({ value, label: value }))}
        value={selectedValue}
        onChange={(value) => {
          setSelectedValue(value);
          onChange(value);
        }}
      />
    </Card>
  );
}
