import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChips } from './FilterChips';
import {
  type FloatingAction,
  FLOATING_ACTIONS_CLEARANCE,
  FloatingActions,
} from './FloatingActions';
import { ResultsMap } from './map/ResultsMap';
import { NoResults } from './NoResults';
import { getCurrentPage, useSearchResults } from './queries';
import { ResultsList } from './ResultsList';
import { SearchButton } from './SearchButton';
import {
  adoptFilters,
  createSearchRequest,
  resolveParams,
  type SearchParams,
} from './searchParams';
import { SortButton } from './SortButton';
import { ListingCard, ListingCardSkeleton } from '../../components/listing/ListingCard';
import { Screen } from '../../components/ui/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { useDeviceServices } from '../../services/device/DeviceServices';
import { useSearchOrigin } from '../../store/searchOrigin';
import { SaveSearchControl } from '../alerts/SaveSearchControl';
import { WatchButton } from '../watchlist/WatchButton';

/** The route's params are the whole search, so it survives leaving the screen and has a link. */
export function ResultsScreen({ navigation, route }: StackScreenProps<'Results'>) {
  const { MapView } = useDeviceServices();
  const origin = useSearchOrigin();
  const [isMapShown, setIsMapShown] = useState(false);

  const routeParams = route.params ?? {};
  const request = createSearchRequest(routeParams, origin);
  const query = useSearchResults('/listings', request);
  const page = getCurrentPage(query);
  const params = resolveParams(routeParams, page);
  const resolvedRequest = createSearchRequest(params, origin);
  const setParams = (nextParams: SearchParams) => navigation.replaceParams(nextParams);

  const viewToggle: FloatingAction = {
    icon: isMapShown ? 'list-outline' : 'map-outline',
    label: isMapShown ? 'List' : 'Map',
    onPress: () => setIsMapShown(!isMapShown),
  };
  // Shown while loading too, so that Save search does not move when the results arrive.
  const canToggleView = MapView && (isMapShown || query.data?.pages[0]?.count !== 0);

  return (
    <Screen
      scroll={false}
      titleContent={
        <SearchButton
          compact
          text={routeParams.q ?? params.keywords}
          placeholder="Make, model, type or town"
        />
      }
      toolbar={<FilterChips params={params} onChange={setParams} />}
    >
      {/* The list stays mounted under the map, which keeps its scroll position. */}
      <View aria-hidden={isMapShown} style={styles.list}>
        <ResultsList
          endpoint="/listings"
          request={request}
          query={query}
          renderItem={(listing) => (
            <ListingCard listing={listing} action={<WatchButton listing={listing} />} />
          )}
          sortButton={
            <SortButton
              sort={resolvedRequest.sort}
              hasPosition={resolvedRequest.lat !== undefined}
              onChange={(sort) => setParams({ ...routeParams, sort })}
            />
          }
          skeleton={<ListingCardSkeleton />}
          empty={
            <NoResults
              params={params}
              relaxations={page?.relaxations ?? []}
              onRelax={(filters) => setParams(adoptFilters(params, filters))}
              onClear={() => setParams({})}
            />
          }
          bottomClearance={FLOATING_ACTIONS_CLEARANCE}
        />
      </View>
      {isMapShown && MapView && (
        <ResultsMap
          MapView={MapView}
          params={params}
          onChange={setParams}
          onClose={() => setIsMapShown(false)}
        />
      )}
      <SaveSearchControl search={resolvedRequest}>
        {(saveAction) => (
          <FloatingActions actions={canToggleView ? [viewToggle, saveAction] : [saveAction]} />
        )}
      </SaveSearchControl>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
