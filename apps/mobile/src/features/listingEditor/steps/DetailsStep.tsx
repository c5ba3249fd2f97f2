import { useFormikContext } from 'formik';
import { useState } from 'react';

import { CategoryChoice } from '../../../components/listing/CategoryChoice';
import { FieldCard } from '../../../components/ui/form/FieldCard';
import { ChoiceField, TextField } from '../../../components/ui/form/fields';
import type { Catalog, Category } from '../../../services/catalog';
import { FieldPair } from '../fields/FieldPair';
import { FitsMakesField } from '../fields/FitsMakesField';
import { IdentityPickers, type PickerName } from '../fields/IdentityPickers';
import { NumberTextField } from '../fields/NumberTextField';
import { CODE_INPUT_PROPS, SpecificationFields } from '../fields/SpecificationFields';
import { VariantField } from '../fields/VariantField';
import { YearField } from '../fields/YearField';
import type { ListingFormValues } from '../form/values';

export function DetailsStep({ catalog }: { catalog: Catalog }) {
  const { values, setValues } = useFormikContext<ListingFormValues>();
  const { category } = values;
  const isPart = category === 'parts';
  const [openPickerName, setOpenPickerName] = useState<PickerName | undefined>();

  function selectCategory(nextCategory: Category) {
    void setValues({ ...values, category: nextCategory, subcategory: '' });
    setOpenPickerName('subcategory');
  }

  return (
    <>
      <CategoryChoice
        catalog={catalog}
        value={category}
        subcategory={values.subcategory}
        onChange={selectCategory}
      />
      <FieldCard title="What are you selling?">
        <IdentityPickers
          catalog={catalog}
          openName={openPickerName}
          setOpenName={setOpenPickerName}
        />
        {isPart ? <PartFields catalog={catalog} /> : <VehicleFields catalog={catalog} />}
        <ChoiceField name="condition" label="Condition" options={catalog.conditions} />
      </FieldCard>
      <FieldCard optional title="Description">
        <TextField
          multiline
          hideLabel
          name="description"
          label="Description"
          placeholder={
            isPart
              ? 'What it came off, its condition, and whether you can freight it.'
              : 'The work it has done, its service history, and anything that needs attention.'
          }
          maxLength={5000}
        />
      </FieldCard>
      <FieldCard optional title="Specifications">
        <SpecificationFields catalog={catalog} category={category} />
      </FieldCard>
    </>
  );
}

function VehicleFields({ catalog }: { catalog: Catalog }) {
  return (
    <>
      <FieldPair>
        <YearField />
        <NumberTextField offersThousands name="odometer_km" label="Kilometres" />
      </FieldPair>
      <VariantField catalog={catalog} />
    </>
  );
}

function PartFields({ catalog }: { catalog: Catalog }) {
  return (
    <>
      <TextField
        name="model"
        label="Part name"
        placeholder="Such as turbocharger"
        maxLength={100}
      />
      <TextField
        optional
        name="part_number"
        label="Part number"
        maxLength={60}
        {...CODE_INPUT_PROPS}
      />
      <FitsMakesField catalog={catalog} />
    </>
  );
}
