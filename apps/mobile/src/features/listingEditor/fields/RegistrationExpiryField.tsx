import { useState } from 'react';

import { FormField } from '../../../components/ui/form/FormField';
import { PickerButton } from '../../../components/ui/PickerButton';
import { TextButton } from '../../../components/ui/TextButton';
import { formatDate } from '../../../formatting/dates';
import { parseCalendarDate } from '../../../services/device/datePicker';
import { useDeviceServices } from '../../../services/device/DeviceServices';

const LABEL = 'Registration expires';

export function RegistrationExpiryField() {
  const { DatePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FormField<string | null> name="registration_expires_on">
      {({ value, error, setValue }) => (
        <>
          <PickerButton
            label={LABEL}
            icon="calendar-outline"
            placeholder="Choose a date"
            valueText={value && formatDate(parseCalendarDate(value))}
            error={error}
            onPress={() => setIsOpen(true)}
          />
          {value && <TextButton label="Clear the date" onPress={() => setValue(null)} />}
          {isOpen && (
            <DatePicker
              title={LABEL}
              value={value}
              onSelect={(date) => {
                setIsOpen(false);
                setValue(date);
              }}
              onDismiss={() => setIsOpen(false)}
            />
          )}
        </>
      )}
    </FormField>
  );
}
