import { describeRange, RANGES } from './ranges';
import { BOX_FILTER_NAMES, omitParams, type SearchParams, updateParams } from './searchParams';
import { formatAxleConfiguration } from '../../components/listing/listingText';
import type { Option } from '../../components/ui/types';
import { formatKilometres } from '../../formatting/numbers';
import { type Catalog, findCategory, findSubcategory } from '../../services/catalog';

type ActiveFilter = {
  label: string;
  /** The search without this filter. */
  remainingParams: SearchParams;
};

type Formatter = (value: string, catalog: Catalog | undefined) => string | undefined;

const findLabel = (options: Option[] | undefined, value: string) =>
  options?.find((option) => option.value === value)?.label;

/** The list filters in chip order. A value without a label is shown as it is. */
const LIST_FORMATTERS = {
  category: (slug, catalog) => findCategory(catalog, slug)?.label,
  subcategory: (slug, catalog) => findSubcategory(catalog, slug)?.label,
  make: (name) => name,
  make_model: (value) => value.replace(':', ' '),
  model: (name) => name,
  fits_make: (name) => `Fits ${name}`,
  condition: (value, catalog) => findLabel(catalog?.conditions, value),
  axle_configuration: formatAxleConfiguration,
  transmission: (value, catalog) => findLabel(catalog?.transmissions, value),
  seller_type: (value, catalog) => findLabel(catalog?.seller_types, value),
  country: (value, catalog) => findLabel(catalog?.countries, value),
  region: (value) => value,
} satisfies Partial<Record<keyof SearchParams, Formatter>>;

export type ListFilterName = keyof typeof LIST_FORMATTERS;

export function formatFilterValue(
  name: ListFilterName,
  value: string,
  catalog: Catalog | undefined,
): string {
  const format: Formatter = LIST_FORMATTERS[name];
  return format(value, catalog) ?? value;
}

/** Values that share a label, such as the truck and the trailer "Tipper", share one chip. */
function listValueFilters(
  params: SearchParams,
  name: ListFilterName,
  catalog: Catalog | undefined,
): ActiveFilter[] {
  const values: string[] = params[name] ?? [];
  const format = (value: string) => formatFilterValue(name, value, catalog);
  return [...new Set(values.map(format))].map((label) => ({
    label,
    remainingParams: updateParams(params, {
      [name]: values.filter((value) => format(value) !== label),
    }),
  }));
}

/** One entry for each chip above the results. `placeLabel` names the centre of the radius. */
export function listActiveFilters(
  params: SearchParams,
  catalog: Catalog | undefined,
  placeLabel?: string,
): ActiveFilter[] {
  const { keywords, part_number, radius_km, south, dealer_id } = params;
  const describeFilter = (
    label: string | false | null | undefined,
    names: readonly (keyof SearchParams)[],
  ) => (label ? [{ label, remainingParams: omitParams(params, names) }] : []);
  const radius = radius_km !== undefined && formatKilometres(radius_km);

  return [
    ...Object.keys(LIST_FORMATTERS).flatMap((name) =>
      listValueFilters(params, name as ListFilterName, catalog),
    ),
    ...describeFilter(keywords && `“${keywords}”`, ['keywords']),
    ...describeFilter(part_number && `Part no. ${part_number}`, ['part_number']),
    ...describeFilter(radius && (placeLabel ? `${radius} of ${placeLabel}` : `Within ${radius}`), [
      'radius_km',
    ]),
    ...Object.values(RANGES).flatMap((range) =>
      describeFilter(describeRange(params, range), [range.minName, range.maxName]),
    ),
    ...describeFilter(south !== undefined && 'Map area', BOX_FILTER_NAMES),
    ...describeFilter(dealer_id && 'One dealer', ['dealer_id']),
  ];
}
