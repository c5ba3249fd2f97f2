import { DistanceFilter } from './DistanceFilter';
import { FilterGroup } from './FilterGroup';
import { ListFilter } from './ListFilter';
import { MakeModelFilter } from './MakeModelFilter';
import { RangeFilter } from './RangeFilter';
import { distinguishTrailerOptions } from './subcategoryOptions';
import type { Facets, FilterProps } from './types';
import { listAxleOptions } from '../../../components/listing/listingText';
import { Input } from '../../../components/ui/Input';
import { Divider } from '../../../components/ui/Section';
import { Stack } from '../../../components/ui/Stack';
import { type Catalog } from '../../../services/catalog';
import { RANGES } from '../ranges';
import { isPartsSearch, updateParams } from '../searchParams';

type FilterSectionsProps = FilterProps & { catalog: Catalog; facets: Facets | undefined };

export function FilterSections({ catalog, facets, ...filterProps }: FilterSectionsProps) {
  const { params, onChange } = filterProps;
  const isVehicleSearch = !isPartsSearch(params);
  const categoryOptions = catalog.categories
    .filter(({ slug }) => slug !== 'parts')
    .map(({ slug, label }) => ({ value: slug, label }));
  const axleOptions = listAxleOptions(catalog);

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
