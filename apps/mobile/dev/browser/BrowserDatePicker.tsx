import { useState } from 'react';

import { Button } from '../../src/components/ui/Button';
import { Sheet } from '../../src/components/ui/Sheet';
import { type DatePickerProps, toCalendarDate } from '../../src/services/device/datePicker';
import { sizes, spacing, typography } from '../../src/theme/theme';

export function BrowserDatePicker({ title, value, onSelect, onDismiss }: DatePickerProps) {
  const [date, setDate] = useState(() => value ?? toCalendarDate(new Date()));
  return (
    <Sheet
      visible
      title={title}
      onClose={onDismiss}
      footer={<Button label="Use this date" disabled={!date} onPress={() => onSelect(date)} />}
    >
      <input
        type="date"
        aria-label="Date"
        value={date}
        onChange={(event) => setDate(event.target.value)}
        style={{
          colorScheme: 'dark',
          height: sizes.control,
          paddingInline: spacing.lg,
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
        }}
      />
    </Sheet>
  );
}
