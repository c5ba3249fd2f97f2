import { useFormikContext } from 'formik';
import { use } from 'react';

import { FieldRegistryContext } from '../../../components/ui/form/Form';
import { FormField } from '../../../components/ui/form/FormField';
import { Input } from '../../../components/ui/Input';
import { useIsScreenReaderEnabled } from '../../../components/ui/useIsScreenReaderEnabled';
import type { ListingFormValues } from '../form/values';

const YEAR_LENGTH = 4;

/** The last digit moves the focus to blank kilometres, because iOS's number pad has no Next key. */
export function YearField() {
  const { values } = useFormikContext<ListingFormValues>();
  const fieldRegistry = use(FieldRegistryContext);
  const canMoveFocus = !useIsScreenReaderEnabled() && values.odometer_km === '';

  return (
    <FormField<string> name="year">
      {({ value, error, setValue, markTouched, inputRef }) => (
        <Input
          ref={inputRef}
          label="Year"
          inputMode="numeric"
          maxLength={YEAR_LENGTH}
          value={value}
          error={error}
          onChangeText={(text) => {
            setValue(text);
            if (canMoveFocus && text.length === YEAR_LENGTH) fieldRegistry?.get('odometer_km')?.();
          }}
          onBlur={markTouched}
        />
      )}
    </FormField>
  );
}
