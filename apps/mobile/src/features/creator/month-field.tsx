import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { FieldFrame, type FieldProps } from '@/components/forms/field-frame';
import { PickerButton } from '@/components/forms/picker-button';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useToday } from '@/services/use-time';
import { colors, MIN_TOUCH_SIZE } from '@/theme/tokens';

import { formatMonth, getMonth, listMonths, type Month } from './months';

/** Roblox opened in this year. */
const FIRST_YEAR = 2006;

interface MonthDialogProps {
  value: Month;
  onChange: (month: Month) => void;
  onClose: () => void;
}

function MonthDialog({ value, onChange, onClose }: MonthDialogProps) {
  const currentMonth = getMonth(useToday());
  const [year, setYear] = useState(Number(formatMonth(value, 'yyyy')));

  return (
    <Dialog
      isVisible
      title="Pick a month"
      onDismiss={onClose}
      actions={[{ label: 'Cancel', tone: 'neutral', onPress: onClose }]}
    >
      <Row isSpaceBetween>
        <View style={styles.buttonSlot}>
          {year > FIRST_YEAR && (
            <IconButton
              icon={ChevronLeft}
              label="Previous year"
              variant="raised"
              onPress={() => setYear(year - 1)}
            />
          )}
        </View>
        <Text variant="heading">{year}</Text>
        <View style={styles.buttonSlot}>
          {`${year}-12` < currentMonth && (
            <IconButton
              icon={ChevronRight}
              label="Next year"
              variant="raised"
              onPress={() => setYear(year + 1)}
            />
          )}
        </View>
      </Row>
      <Row isWrapping>
        {listMonths(`${year}-12`, 12).map((month) => (
          <View key={month} style={styles.monthCell}>
            <Button
              label={formatMonth(month, 'MMM')}
              aria-label={formatMonth(month)}
              size="small"
              tone={month === value ? 'warning' : 'neutral'}
              isDisabled={month > currentMonth}
              onPress={() => {
                onChange(month);
                onClose();
              }}
            />
          </View>
        ))}
      </Row>
    </Dialog>
  );
}

/** The form value is a `Month`, up to the current one. */
export function MonthField<Input extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Input, Output>) {
  const { field } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <FieldFrame label={label}>
      <PickerButton
        label={label}
        valueLabel={formatMonth(field.value)}
        leading={<Icon icon={CalendarDays} color={colors.secondary} />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MonthDialog
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  monthCell: { flexBasis: '30%', flexGrow: 1 },
  buttonSlot: { minWidth: MIN_TOUCH_SIZE },
});
