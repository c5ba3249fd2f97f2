import { useFormikContext } from 'formik';

import { useMakeOptions } from './useMakeOptions';
import { FormField } from '../../../components/ui/form/FormField';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { PickerButton } from '../../../components/ui/PickerButton';
import type { Option } from '../../../components/ui/types';
import { type Catalog, findCategory, listModelOptions } from '../../../services/catalog';
import type { ListingFormValues } from '../form/values';

export type PickerName = 'subcategory' | 'make' | 'model';
/** `maxCustomLength` is set when typed text that the catalog lacks is accepted. */
type PickerDefinition = {
  name: PickerName;
  label: string;
  options: Option[];
  maxCustomLength?: number;
};

function listPickers(
  { category, make }: ListingFormValues,
  catalog: Catalog,
  makeOptions: Option[],
): PickerDefinition[] {
  const isPart = category === 'parts';
  const subcategories = findCategory(catalog, category)?.subcategories ?? [];
  const pickers: PickerDefinition[] = [
    {
      name: 'subcategory',
      label: isPart ? 'Part type' : 'Body type',
      options: subcategories.map(({ slug, label }) => ({ value: slug, label })),
    },
    {
      name: 'make',
      label: 'Make',
      options: makeOptions,
      maxCustomLength: 60,
    },
  ];
  if (isPart) return pickers;
  const options = listModelOptions(catalog, make, category);
  return [...pickers, { name: 'model', label: 'Model', options, maxCustomLength: 100 }];
}

type IdentityPickersProps = {
  catalog: Catalog;
  openName: PickerName | undefined;
  setOpenName: (name: PickerName | undefined) => void;
};

/** Body type, make and model. Each choice opens the next empty picker, which saves a tap each. */
export function IdentityPickers({ catalog, openName, setOpenName }: IdentityPickersProps) {
  const { values, setValues } = useFormikContext<ListingFormValues>();
  const makeOptions = useMakeOptions(catalog, values.category, openName === 'make');
  const pickers = listPickers(values, catalog, makeOptions);
  const openPicker = pickers.find(({ name }) => name === openName);

  function selectValue(picker: PickerDefinition, value: string) {
    const nextValues = { ...values, [picker.name]: value.slice(0, picker.maxCustomLength) };
    const hasModelOfOldMake = listModelOptions(catalog, values.make).some(
      (option) => option.value === values.model,
    );
    if (nextValues.make !== values.make && hasModelOfOldMake) nextValues.model = '';
    void setValues(nextValues);
    const laterPickers = pickers.slice(pickers.indexOf(picker) + 1);
    setOpenName(laterPickers.find(({ name }) => nextValues[name] === '')?.name);
  }

  return (
    <>
      {pickers.map(({ name, label, options }) => (
        <FormField<string> key={name} name={name}>
          {({ value, error }) => (
            <PickerButton
              label={label}
              valueText={options.find((option) => option.value === value)?.label ?? value}
              error={error}
              onPress={() => setOpenName(name)}
            />
          )}
        </FormField>
      ))}
      {openPicker && (
        <OptionSheet
          visible
          title={openPicker.label}
          options={openPicker.options}
          selectedValues={[values[openPicker.name]]}
          onSelect={(value) => selectValue(openPicker, value)}
          onSelectCustom={
            openPicker.maxCustomLength ? (text) => selectValue(openPicker, text) : undefined
          }
          onClose={() => setOpenName(undefined)}
        />
      )}
    </>
  );
}
