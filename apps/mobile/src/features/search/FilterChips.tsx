import { useNavigation } from '@react-navigation/native';

import { listActiveFilters } from './activeFilters';
import { getSearchPosition, type SearchParams } from './searchParams';
import { Chip, ChipScroller } from '../../components/ui/Chip';
import { useCatalog } from '../../services/catalog';
import { useSearchOrigin } from '../../store/searchOrigin';
import { useOriginPrompt } from '../location/useOriginPrompt';

type FilterChipsProps = { params: SearchParams; onChange: (params: SearchParams) => void };

/** The Filters button, and a removable chip for each filter in force. */
export function FilterChips({ params, onChange }: FilterChipsProps) {
  const navigation = useNavigation();
  const position = getSearchPosition(params, useSearchOrigin());
  const filters = listActiveFilters(params, useCatalog().data, position?.label);
  const originPrompt = useOriginPrompt(() => onChange({ ...params, sort: 'distance' }));

  return (
    <>
      <ChipScroller>
        <Chip
          icon="options-outline"
          label={filters.length > 0 ? `Filters · ${filters.length}` : 'Filters'}
          selected={filters.length > 0}
          onPress={() => navigation.navigate('Filters', params)}
        />
        {filters.map(({ label, remainingParams }) => (
          <Chip removable key={label} label={label} onPress={() => onChange(remainingParams)} />
        ))}
        {!position && (
          <Chip
            icon="navigate-outline"
            label="Near you"
            disabled={originPrompt.isLocating}
            onPress={originPrompt.locateDevice}
          />
        )}
      </ChipScroller>
      {originPrompt.sheet}
    </>
  );
}
