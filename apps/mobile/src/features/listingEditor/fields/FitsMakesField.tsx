import { useState } from 'react';

import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { FieldFrame } from '../../../components/ui/FieldFrame';
import { FormField } from '../../../components/ui/form/FormField';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { type Catalog, listMakeOptions } from '../../../services/catalog';

const MAX_MAKE_COUNT = 30;
const MAX_MAKE_LENGTH = 60;

function toggleMake(makes: string[], make: string): string[] {
  if (makes.includes(make)) return makes.filter((other) => other !== make);
  return [...makes, make.slice(0, MAX_MAKE_LENGTH)].slice(0, MAX_MAKE_COUNT);
}

export function FitsMakesField({ catalog }: { catalog: Catalog }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <FormField<string[]> name="fits_makes">
      {({ value: makes, error, setValue }) => (
        <FieldFrame optional label="Fits these makes" error={error}>
          <ChipGroup>
            {makes.map((make) => (
              <Chip
                removable
                key={make}
                label={make}
                onPress={() => setValue(toggleMake(makes, make))}
              />
            ))}
            <Chip icon="add" label="Add a make" onPress={() => setIsOpen(true)} />
          </ChipGroup>
          <OptionSheet
            multiple
            visible={isOpen}
            title="Fits these makes"
            options={listMakeOptions(catalog)}
            selectedValues={makes}
            onSelect={(make) => setValue(toggleMake(makes, make))}
            onSelectCustom={(make) => {
              setValue(toggleMake(makes, make));
              closeSheet();
            }}
            onClose={closeSheet}
          />
        </FieldFrame>
      )}
    </FormField>
  );
}
