import { FacetChips } from './FacetChips';
import { toggleValue } from './filterEdits';
import type { FilterProps } from './types';
import type { Option } from '../../../components/ui/types';
import { useCatalog } from '../../../services/catalog';
import { formatFilterValue, type ListFilterName } from '../activeFilters';

type ListFilterProps = FilterProps & {
  name: ListFilterName;
  title: string;
  options: Option[] | undefined;
  maxChipCount?: number;
};

/** FacetChips bound to one list parameter of the search. */
export function ListFilter({ name, params, onChange, ...chipProps }: ListFilterProps) {
  const catalog = useCatalog().data;
  return (
    <FacetChips
      selectedValues={params[name]}
      formatValue={(value) => formatFilterValue(name, value, catalog)}
      onToggle={(value) => onChange(toggleValue(params, name, value))}
      {...chipProps}
    />
  );
}
