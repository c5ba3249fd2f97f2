import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { DistanceFilter } from './DistanceFilter';
import { FilterGroup } from './FilterGroup';
import { ListFilter } from './ListFilter';
import { MakeModelFilter } from './MakeModelFilter';
import { RangeFilter } from './RangeFilter';
import { distinguishTrailerOptions } from './subcategoryOptions';
import type { Facets, FilterProps } from './types';
import { formatAxleConfiguration } from '../../../components/listing/listingText';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Input } from '../../../components/ui/Input';
import { QueryFallback } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { Divider } from '../../../components/ui/Section';
import { Stack } from '../../../components/ui/Stack';
import { TextButton } from '../../../components/ui/TextButton';
import { formatCount } from '../../../formatting/numbers';
import type { StackScreenProps } from '../../../navigation/routes';
import { type Catalog, useCatalog } from '../../../services/catalog';
import { useSearchOrigin } from '../../../store/searchOrigin';
import { useFacets } from '../queries';
import { findRangeError, RANGES } from '../ranges';
import {
  createSearchRequest,
  isPartsSearch,
  type SearchParams,
  updateParams,
} from '../searchParams';

const DEBOUNCE_MS = 200;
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
  const [countedDraft] = useDebounce(draft, DEBOUNCE_MS);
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
          action={{ label: 'Try again', onPress: () => void facetsQuery.refetch() }}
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

type FilterSectionsProps = FilterProps & { catalog: Catalog; facets: Facets | undefined };

function FilterSections({ catalog, facets, ...filterProps }: FilterSectionsProps) {
  const { params, onChange } = filterProps;
  const isVehicleSearch = !isPartsSearch(params);
  const categoryOptions = catalog.categories
    .filter(({ slug }) => slug !== 'parts')
    .map(({ slug, label }) => ({ value: slug, label }));
  const axleOptions = catalog.axle_configurations.map(({ value }) => ({
    value,
    label: formatAxleConfiguration(value),
  }));

  return (
    <>
      {isVehicleSearch && (
        <ListFilter name="category" title="Category" options={categoryOptions} {...filterProps} />
      )}
      <ListFilter
        name="subcategory"
        title={isVehicleSearch ? 'Body type' : 'Type'}
        options={facets && distinguishTrailerOptions(facets.subcategories, catalog)}
        {...filterProps}
      />
      <MakeModelFilter facets={facets} {...filterProps} />
      <Divider />
      <DistanceFilter {...filterProps} />
      <Divider />
      <RangeFilter range={RANGES.price} title="Price, inc GST" {...filterProps} />
      {isVehicleSearch && <RangeFilter range={RANGES.year} {...filterProps} />}
      <ListFilter
        name="condition"
        title="Condition"
        options={facets?.conditions.length ? facets.conditions : catalog.conditions}
        {...filterProps}
      />
      <Stack gap="none">
        {isVehicleSearch && (
          <FilterGroup
            title="Kilometres"
            params={params}
            names={['odometer_km_min', 'odometer_km_max']}
          >
            <RangeFilter range={RANGES.odometer} title="Odometer" {...filterProps} />
          </FilterGroup>
        )}
        <FilterGroup title="Country and region" params={params} names={['country', 'region']}>
          <ListFilter name="country" title="Country" options={catalog.countries} {...filterProps} />
          <ListFilter
            name="region"
            title="State or region"
            options={facets?.regions}
            {...filterProps}
          />
        </FilterGroup>
        {isVehicleSearch && (
          <>
            <FilterGroup
              title="Axles and transmission"
              params={params}
              names={['axle_configuration', 'transmission']}
            >
              <ListFilter
                name="axle_configuration"
                title="Axles"
                options={axleOptions}
                maxChipCount={axleOptions.length}
                {...filterProps}
              />
              <ListFilter
                name="transmission"
                title="Transmission"
                options={catalog.transmissions}
                {...filterProps}
              />
            </FilterGroup>
            <FilterGroup
              title="GVM and power"
              params={params}
              names={['gvm_kg_min', 'gvm_kg_max', 'power_hp_min', 'power_hp_max']}
            >
              <RangeFilter range={RANGES.gvm} {...filterProps} />
              <RangeFilter range={RANGES.power} {...filterProps} />
            </FilterGroup>
          </>
        )}
        <FilterGroup title="Seller" params={params} names={['seller_type']}>
          <ListFilter
            name="seller_type"
            title="Seller type"
            options={catalog.seller_types}
            {...filterProps}
          />
        </FilterGroup>
        <FilterGroup title="Keywords" params={params} names={['keywords']}>
          <Input
            label="Words in the title or description"
            placeholder="Sleeper, bullbar, rebuilt"
            autoCapitalize="none"
            maxLength={catalog.limits.max_query_length}
            value={params.keywords ?? ''}
            onChangeText={(keywords) => onChange(updateParams(params, { keywords }))}
          />
        </FilterGroup>
      </Stack>
    </>
  );
}
