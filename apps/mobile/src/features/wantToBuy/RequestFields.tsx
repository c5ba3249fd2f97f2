import { useFormikContext } from 'formik';

import type { RequestFormValues } from './requestForm';
import { Card } from '../../components/ui/Card';
import { ChoiceField, NumberField, PickerField, TextField } from '../../components/ui/form/fields';
import { Section } from '../../components/ui/Section';
import { Row } from '../../components/ui/Stack';
import { getCurrencySymbol } from '../../formatting/prices';
import {
  type Catalog,
  findCategory,
  listMakeOptions,
  listModelOptions,
} from '../../services/catalog';

const NOTES_MAX_LENGTH = 1000;

function useRequestForm() {
  const { values, setFieldValue } = useFormikContext<RequestFormValues>();
  const clearFields = (...names: (keyof RequestFormValues)[]) =>
    names.forEach((name) => void setFieldValue(name, '', false));
  return { values, clearFields };
}

export function ProductFields({ catalog }: { catalog: Catalog }) {
  const { values, clearFields } = useRequestForm();
  const isPart = values.category === 'parts';
  const subcategories = findCategory(catalog, values.category)?.subcategories ?? [];

  return (
    <Card>
      <Section title="What are you after?">
        <ChoiceField
          name="category"
          label="Category"
          options={catalog.categories.map(({ slug, label }) => ({ value: slug, label }))}
          onValueChange={() => clearFields('subcategory', 'model')}
        />
        <PickerField
          name="subcategory"
          label="Type"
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
      </Section>
    </Card>
  );
}

export function BudgetAndRegionFields({ catalog }: { catalog: Catalog }) {
  const { values, clearFields } = useRequestForm();
  const regions = catalog.countries.find(({ value }) => value === values.country)?.regions ?? [];

  return (
    <Card>
      <Section title="Budget and region">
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
          options={catalog.countries}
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
      </Section>
    </Card>
  );
}

export function NotesField() {
  return (
    <Card>
      <TextField
        multiline
        optional
        name="notes"
        label="Notes"
        placeholder="The work it’s for, gearbox, kilometres, when you need it"
        hint="Dealers see these notes, but not your name, phone or email."
        maxLength={NOTES_MAX_LENGTH}
      />
    </Card>
  );
}
