import { useFormikContext } from 'formik';

import type { RequestFormValues } from './requestForm';
import { CategoryChoice } from '../../components/listing/CategoryChoice';
import { FieldCard } from '../../components/ui/form/FieldCard';
import { ChoiceField, NumberField, PickerField, TextField } from '../../components/ui/form/fields';
import { Row } from '../../components/ui/Stack';
import { getCurrencySymbol } from '../../formatting/prices';
import {
  type Catalog,
  COUNTRY_OPTIONS,
  findCategory,
  listMakeOptions,
  listModelOptions,
} from '../../services/catalog';

const NOTES_MAX_LENGTH = 1000;

function useRequestForm() {
  const { values, setValues, setFieldValue } = useFormikContext<RequestFormValues>();
  const clearFields = (...names: (keyof RequestFormValues)[]) =>
    names.forEach((name) => void setFieldValue(name, '', false));
  return { values, setValues, clearFields };
}

export function ProductFields({ catalog }: { catalog: Catalog }) {
  const { values, setValues, clearFields } = useRequestForm();
  const isPart = values.category === 'parts';
  const subcategories = findCategory(catalog, values.category)?.subcategories ?? [];

  return (
    <>
      <CategoryChoice
        catalog={catalog}
        value={values.category}
        subcategory={values.subcategory}
        onChange={(category) => void setValues({ ...values, category, subcategory: '', model: '' })}
      />
      <FieldCard title="What are you after?">
        <PickerField
          name="subcategory"
          label={isPart ? 'Part type' : 'Body type'}
          clearLabel="Any type"
          options={subcategories.map(({ slug, label }) => ({ value: slug, label }))}
        />
        <PickerField
          allowCustom
          name="make"
          label="Make"
          clearLabel="Any make"
          options={listMakeOptions(catalog, isPart ? undefined : values.category)}
          onValueChange={() => !isPart && clearFields('model')}
        />
        {isPart ? (
          <TextField
            optional
            name="model"
            label="Part"
            placeholder="Turbocharger"
            maxLength={100}
          />
        ) : (
          <PickerField
            allowCustom
            name="model"
            label="Model"
            clearLabel="Any model"
            options={listModelOptions(catalog, values.make, values.category)}
          />
        )}
        <Row gap="md">
          <NumberField
            fill
            name="year_from"
            label="Year from"
            placeholder="Any"
            grouped={false}
            maxLength={4}
          />
          <NumberField
            fill
            name="year_to"
            label="Year to"
            placeholder="Any"
            grouped={false}
            maxLength={4}
          />
        </Row>
      </FieldCard>
    </>
  );
}

export function BudgetAndRegionFields({ catalog }: { catalog: Catalog }) {
  const { values, clearFields } = useRequestForm();
  const regions = catalog.countries.find(({ value }) => value === values.country)?.regions ?? [];

  return (
    <FieldCard title="Budget and region">
      <NumberField
        name="max_price"
        label="Maximum price"
        placeholder="No limit"
        prefix={getCurrencySymbol(values.currency)}
      />
      <ChoiceField
        name="currency"
        label="Currency"
        options={catalog.currencies.map(({ value }) => ({ value, label: value }))}
      />
      <ChoiceField
        name="country"
        label="Country"
        options={COUNTRY_OPTIONS}
        onValueChange={() => clearFields('region')}
      />
      {regions.length > 0 ? (
        <PickerField
          name="region"
          label="State or region"
          clearLabel="Anywhere"
          options={regions}
        />
      ) : (
        <TextField optional name="region" label="Country or region" maxLength={60} />
      )}
    </FieldCard>
  );
}

export function NotesField() {
  return (
    <FieldCard optional title="Notes">
      <TextField
        multiline
        hideLabel
        name="notes"
        label="Notes"
        placeholder="The work it’s for, gearbox, kilometres, when you need it"
        hint="Dealers see these notes, but not your name, phone or email."
        maxLength={NOTES_MAX_LENGTH}
      />
    </FieldCard>
  );
}
