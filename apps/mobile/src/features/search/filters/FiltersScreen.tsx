import { useState } from 'react';

import { FilterSections } from './FilterSections';
import type { Facets } from './types';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { createRetryAction, QueryFallback } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { TextButton } from '../../../components/ui/TextButton';
import { useDebouncedInput } from '../../../components/ui/useDebouncedInput';
import { formatCount } from '../../../formatting/numbers';
import type { StackScreenProps } from '../../../navigation/routes';
import { useCatalog } from '../../../services/catalog';
import { useSearchOrigin } from '../../../store/searchOrigin';
import { useFacets } from '../queries';
import { findRangeError, RANGES } from '../ranges';
import {
  createSearchRequest,
  isPartsSearch,
  type SearchParams,
  updateParams,
} from '../searchParams';

const NO_FACETS: Facets = {
  count: 0,
  subcategories: [],
  makes: [],
  models: [],
  conditions: [],
  regions: [],
};

const findInvalidRange = (params: SearchParams) =>
  Object.values(RANGES).find((range) => findRangeError(params, range));

/** Edits a draft of the search with live counts, and hands it back to Results. */
export function FiltersScreen({ navigation, route }: StackScreenProps<'Filters'>) {
  const catalogQuery = useCatalog();
  const origin = useSearchOrigin();
  const [draft, setDraft] = useState<SearchParams>(route.params ?? {});
  const countedDraft = useDebouncedInput(draft);
  const facetsQuery = useFacets(createSearchRequest(countedDraft, origin), {
    enabled: !findInvalidRange(countedDraft),
  });

  const invalidRange = findInvalidRange(draft);
  const areCountsUnavailable = facetsQuery.isPaused || facetsQuery.isError;
  const facets = facetsQuery.data ?? (areCountsUnavailable ? NO_FACETS : undefined);

  const getButtonLabel = () => {
    if (invalidRange) return `Check the ${invalidRange.label.toLowerCase()} range`;
    if (!facets || areCountsUnavailable) return 'Show listings';
    return `Show ${formatCount(facets.count, 'listing')}`;
  };
  const reset = () =>
    setDraft(
      updateParams({}, { sort: draft.sort, category: isPartsSearch(draft) ? ['parts'] : [] }),
    );

  return (
    <Screen
      leading="close"
      title="Filters"
      actions={<TextButton label="Reset" onPress={reset} />}
      footer={
        <Button
          label={getButtonLabel()}
          disabled={Boolean(invalidRange)}
          onPress={() => navigation.popTo('Results', draft)}
        />
      }
    >
      {areCountsUnavailable && catalogQuery.data && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="We can’t count listings right now."
          action={createRetryAction(facetsQuery)}
        />
      )}
      {catalogQuery.data ? (
        <FilterSections
          params={draft}
          onChange={setDraft}
          catalog={catalogQuery.data}
          facets={facets}
        />
      ) : (
        <QueryFallback query={catalogQuery} />
      )}
    </Screen>
  );
}
