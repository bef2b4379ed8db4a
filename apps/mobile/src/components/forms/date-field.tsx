import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates';

import { colors } from '@/theme/tokens';

import { Icon } from '../icon';
import { FieldFrame, type FieldProps } from './field-frame';
import { PickerButton } from './picker-button';

registerTranslation('en', en);

interface DateFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  /** The last date that can be chosen, as `yyyy-MM-dd`. */
  maxDate?: string;
}

/** The form value is a local date, as `yyyy-MM-dd`. */
export function DateField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  maxDate,
}: DateFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedDate = parseISO(field.value);

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueLabel={format(selectedDate, 'EEE, MMM d, yyyy')}
        leading={<Icon icon={CalendarDays} color={colors.secondary} />}
        onPress={() => {
          setIsPickerOpen(true);
        }}
      />
      {isPickerOpen && (
        <DatePickerModal
          visible
          locale="en"
          mode="single"
          label={label}
          saveLabel="Done"
          inputEnabled={false}
          startWeekOnMonday
          date={selectedDate}
          validRange={{ endDate: maxDate === undefined ? undefined : parseISO(maxDate) }}
          onDismiss={() => {
            setIsPickerOpen(false);
          }}
          onConfirm={({ date }) => {
            setIsPickerOpen(false);
            field.onChange(format(date ?? selectedDate, 'yyyy-MM-dd'));
          }}
        />
      )}
    </FieldFrame>
  );
}
