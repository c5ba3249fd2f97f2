import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { PartsFilterBar } from './PartsFilterBar';
import { ListingRowSkeleton } from '../../components/listing/ListingRow';
import { CONDITION_LABELS, describeLocation } from '../../components/listing/listingText';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useDebouncedInput } from '../../components/ui/useDebouncedInput';
import { createMatchKey, joinDetails } from '../../formatting/text';
import { useSearchOrigin } from '../../store/searchOrigin';
import { SaveSearchControl } from '../alerts/SaveSearchControl';
import { FLOATING_ACTIONS_CLEARANCE, FloatingActions } from '../search/FloatingActions';
import { NoResults } from '../search/NoResults';
import { getCurrentPage, useSearchResults } from '../search/queries';
import { ResultRow } from '../search/ResultRow';
import { ResultsList } from '../search/ResultsList';
import {
  adoptFilters,
  createSearchRequest,
  type SearchFilters,
  type SearchPage,
  type SearchParams,
  updateParams,
} from '../search/searchParams';
import { SortButton } from '../search/SortButton';

/** Ignores text that is only spaces or separators, which a part number often starts with. */
function omitEmptyText(params: SearchParams): SearchParams {
  const { q = '', part_number = '' } = params;
  return updateParams(params, {
    q: q.trim(),
    part_number: createMatchKey(part_number) && part_number.trim(),
  });
}

/** Serves the drawer's Parts item and the pushed PartsSearch route. */
export function PartsScreen({ route }: { route: { params?: { q?: string } } }) {
  const navigation = useNavigation();
  const origin = useSearchOrigin();
  const [params, setParams] = useState<SearchParams>({ q: route.params?.q });
  const debouncedParams = useDebouncedInput(params);
  const request = createSearchRequest(omitEmptyText(debouncedParams), origin);
  const query = useSearchResults('/parts', request);

  // Only Results has a chip for every filter that the server may have read from the text.
  const openWiderSearch = (filters: SearchFilters) =>
    navigation.navigate('Results', adoptFilters(params, { ...filters, category: ['parts'] }));

  return (
    <Screen
      scroll={false}
      title="Parts"
      toolbar={<PartsFilterBar params={params} onChange={setParams} />}
    >
      <ResultsList
        endpoint="/parts"
        request={request}
        query={query}
        renderItem={(part) => <PartRow part={part} />}
        sortButton={
          <SortButton
            sort={params.sort}
            hasPosition={origin !== null}
            onChange={(sort) => setParams({ ...params, sort })}
          />
        }
        skeleton={<ListingRowSkeleton />}
        empty={
          <NoResults
            params={{ category: ['parts'] }}
            relaxations={getCurrentPage(query)?.relaxations ?? []}
            onRelax={openWiderSearch}
            onClear={() => setParams({})}
          />
        }
        bottomClearance={FLOATING_ACTIONS_CLEARANCE}
      />
      <SaveSearchControl search={{ ...request, category: ['parts'] }}>
        {(saveAction) => <FloatingActions actions={[saveAction]} />}
      </SaveSearchControl>
    </Screen>
  );
}

function PartRow({ part }: { part: SearchPage['results'][number] }) {
  return (
    <ResultRow listing={part}>
      <Stack gap="none">
        <Text variant="caption" numberOfLines={1}>
          {joinDetails([CONDITION_LABELS[part.condition], part.part_number])}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {describeLocation(part)}
        </Text>
      </Stack>
    </ResultRow>
  );
}
