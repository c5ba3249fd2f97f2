import { NumberTextField } from './NumberTextField';
import { RegistrationExpiryField } from './RegistrationExpiryField';
import { SpecsField } from './SpecsField';
import { listAxleOptions } from '../../../components/listing/listingText';
import { SelectField, TextField } from '../../../components/ui/form/fields';
import { Row } from '../../../components/ui/Stack';
import type { Catalog, Category } from '../../../services/catalog';
import { type FieldName, isFieldApplicable } from '../form/values';

export const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

type SpecificationFieldsProps = { catalog: Catalog; category: Category };

export function SpecificationFields({ catalog, category }: SpecificationFieldsProps) {
  const isShown = (name: FieldName) => isFieldApplicable(name, category);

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
        <Row gap="md">
          <SelectField
            fill
            name="axle_configuration"
            label="Drive"
            clearLabel="Not stated"
            options={listAxleOptions(catalog)}
          />
          <NumberTextField fill name="power_hp" label="Power" unit="hp" />
        </Row>
      )}
      {isShown('gvm_kg') && (
        <Row gap="md">
          <NumberTextField fill name="gvm_kg" label="GVM" unit="kg" />
          <NumberTextField fill name="gcm_kg" label="GCM" unit="kg" />
        </Row>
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
