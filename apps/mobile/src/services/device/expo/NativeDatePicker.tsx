import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { colors } from '../../../theme/theme';
import { type DatePickerProps, parseCalendarDate, toCalendarDate } from '../datePicker';

function getInitialDate(value: string | null): Date {
  return value ? parseCalendarDate(value) : new Date();
}

/** The system dialog. The library's component would reopen it, and reset it, on each render. */
function AndroidDatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(value),
      onValueChange: (_event, date) => onSelect(toCalendarDate(date)),
      onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker({ title, value, onSelect, onDismiss }: DatePickerProps) {
  const [date, setDate] = useState(() => getInitialDate(value));
  return (
    <Sheet
      visible
      title={title}
      onClose={onDismiss}
      footer={<Button label="Use this date" onPress={() => onSelect(toCalendarDate(date))} />}
    >
      <DateTimePicker
        testID="date-picker"
        mode="date"
        display="inline"
        themeVariant="dark"
        accentColor={colors.accent}
        value={date}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
