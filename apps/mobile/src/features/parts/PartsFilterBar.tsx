import { useState } from 'react';

import { CONDITION_LABELS } from '../../components/listing/listingText';
import { Chip, ChipScroller } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { SearchInput } from '../../components/ui/SearchInput';
import type { Option } from '../../components/ui/types';
import { findCategory, useCatalog } from '../../services/catalog';
import { toggleValue } from '../search/filters/filterEdits';
import type { FilterProps } from '../search/filters/types';
import { updateParams } from '../search/searchParams';

export function PartsFilterBar({ params, onChange }: FilterProps) {
  const catalog = useCatalog().data;
  const makeOptions = (catalog?.makes ?? [])
    .filter((make) => make.categories.some((category) => category !== 'parts'))
    .map(({ name }) => ({ value: name, label: name }));
  const typeOptions = (findCategory(catalog, 'parts')?.subcategories ?? []).map(
    ({ slug, label }) => ({ value: slug, label }),
  );

  return (
    <>
      <SearchInput
        label="Part name or keyword"
        value={params.q ?? ''}
        onChangeText={(q) => onChange(updateParams(params, { q }))}
      />
      <SearchInput
        label="Part number"
        autoCapitalize="characters"
        prefix={<Icon name="barcode-outline" color="secondary" />}
        value={params.part_number ?? ''}
        onChangeText={(partNumber) => onChange(updateParams(params, { part_number: partNumber }))}
      />
      <ChipScroller>
        <SheetFilterChip
          name="fits_make"
          title="Fits make"
          options={makeOptions}
          params={params}
          onChange={onChange}
        />
        <SheetFilterChip
          name="subcategory"
          title="Type"
          options={typeOptions}
          params={params}
          onChange={onChange}
        />
        {Object.entries(CONDITION_LABELS).map(([condition, label]) => (
          <Chip
            key={condition}
            role="checkbox"
            label={label}
            selected={params.condition?.some((value) => value === condition)}
            onPress={() => onChange(toggleValue(params, 'condition', condition))}
          />
        ))}
      </ChipScroller>
    </>
  );
}

type SheetFilterChipProps = FilterProps & {
  name: 'fits_make' | 'subcategory';
  title: string;
  options: Option[];
};

/** A chip that names its selection and opens a multiple choice. */
function SheetFilterChip({ name, title, options, params, onChange }: SheetFilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = params[name] ?? [];
  const selectedLabels = options
    .filter(({ value }) => selectedValues.includes(value))
    .map(({ label }) => label);

  return (
    <>
      <Chip
        trailingIcon="chevron-down"
        label={selectedLabels.length > 0 ? `${title}: ${selectedLabels.join(', ')}` : title}
        selected={selectedValues.length > 0}
        disabled={options.length === 0}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        multiple
        visible={isOpen}
        title={title}
        options={options}
        selectedValues={selectedValues}
        onSelect={(value) => onChange(toggleValue(params, name, value))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
