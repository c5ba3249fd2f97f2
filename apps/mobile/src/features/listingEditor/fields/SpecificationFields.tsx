import { useMemo } from 'react';

import { FieldPair } from './FieldPair';
import { NumberTextField } from './NumberTextField';
import { RegistrationExpiryField } from './RegistrationExpiryField';
import { SpecsField } from './SpecsField';
import { listAxleOptions } from '../../../components/listing/listingText';
import { SelectField, TextField } from '../../../components/ui/form/fields';
import type { Catalog, Category } from '../../../services/catalog';
import { type FieldName, isFieldApplicable } from '../form/values';

export const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

type SpecificationFieldsProps = { catalog: Catalog; category: Category };

export function SpecificationFields({ catalog, category }: SpecificationFieldsProps) {
  const isShown = (name: FieldName) => isFieldApplicable(name, category);
  // The dropdown sets its state whenever it gets a new array, which would be on every keystroke.
  const axleOptions = useMemo(() => listAxleOptions(catalog), [catalog]);

  return (
    <>
      {isShown('transmission') && (
        <SelectField
          name="transmission"
          label="Transmission"
          clearLabel="Not stated"
          options={catalog.transmissions}
        />
      )}
      {isShown('axle_configuration') && (
        <FieldPair>
          <SelectField
            name="axle_configuration"
            label="Drive"
            clearLabel="Not stated"
            options={axleOptions}
          />
          <NumberTextField name="power_hp" label="Power" unit="hp" />
        </FieldPair>
      )}
      {isShown('gvm_kg') && (
        <FieldPair>
          <NumberTextField name="gvm_kg" label="GVM" unit="kg" />
          <NumberTextField name="gcm_kg" label="GCM" unit="kg" />
        </FieldPair>
      )}
      {isShown('atm_kg') && <NumberTextField name="atm_kg" label="ATM" unit="kg" />}
      {isShown('hours') && <NumberTextField name="hours" label="Hours" unit="hrs" />}
      {isShown('vin') && (
        <TextField name="vin" label="VIN or chassis number" maxLength={30} {...CODE_INPUT_PROPS} />
      )}
      {isShown('registration_expires_on') && <RegistrationExpiryField />}
      <TextField name="stock_number" label="Stock number" maxLength={40} {...CODE_INPUT_PROPS} />
      <SpecsField catalog={catalog} category={category} />
    </>
  );
}
