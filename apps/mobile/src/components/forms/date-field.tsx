import { format } from 'date-fns/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { formatLocalDate, parseLocalDate, type LocalDate } from '@/lib/dates';
import { colors } from '@/theme/tokens';

import { Dialog } from '../dialog';
import { Icon } from '../icon';
import { FieldFrame, type FieldProps } from './field-frame';
import { PickerButton } from './picker-button';

registerTranslation('en', en);

interface DateFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  /** The last date that can be chosen. */
  maxDate?: LocalDate;
}

/** The form value is a `LocalDate`. */
export function DateField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  maxDate,
}: DateFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedDate = parseLocalDate(field.value);
  const closePicker = () => setIsPickerOpen(false);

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
      <Dialog
        isVisible={isPickerOpen}
        title="Pick a day"
        onDismiss={closePicker}
        actions={[{ label: 'Cancel', tone: 'neutral', onPress: closePicker }]}
      >
        <View style={styles.calendar}>
          <Calendar
            locale="en"
            mode="single"
            startWeekOnMonday
            date={selectedDate}
            validRange={{ endDate: maxDate === undefined ? undefined : parseLocalDate(maxDate) }}
            onChange={({ date }) => {
              closePicker();
              field.onChange(formatLocalDate(date ?? selectedDate));
            }}
          />
        </View>
      </Dialog>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Seven days need the dialog's padding too. The height fits a month of six weeks.
  calendar: { height: 420, marginHorizontal: -14, marginVertical: -16 },
});
