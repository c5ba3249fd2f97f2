import { FacetChips } from './FacetChips';
import { listSelectedMakes, toggleMake, toggleModel } from './filterEdits';
import type { Facets, FilterProps } from './types';

/** The makes, and under them the models of each chosen make. */
export function MakeModelFilter({
  params,
  onChange,
  facets,
}: FilterProps & { facets: Facets | undefined }) {
  const selectedMakes = listSelectedMakes(params);
  return (
    <>
      <FacetChips
        title="Make"
        options={facets?.makes}
        selectedValues={selectedMakes}
        onToggle={(make) => onChange(toggleMake(params, make))}
      />
      {selectedMakes.map((make) => (
        <FacetChips
          key={make}
          title={`${make} model`}
          options={facets?.models.filter((model) => model.make === make)}
          selectedValues={params.make_model?.filter((value) => value.startsWith(`${make}:`))}
          formatValue={(value) => value.slice(make.length + 1)}
          onToggle={(makeModel) => onChange(toggleModel(params, makeModel))}
        />
      ))}
    </>
  );
}
