import { type SearchParams, updateParams } from './searchParams';
import { INVALID_NUMBER_MESSAGE } from '../../components/ui/NumberInput';
import { getHomeCurrency } from '../../formatting/locale';
import { formatNumber } from '../../formatting/numbers';
import { formatPrice } from '../../formatting/prices';

/** The API's limit for every bound except the year, which is chosen from a list. */
const MAX_BOUND = 99_999_999;

type BoundName = Extract<keyof SearchParams, `${string}_min` | `${string}_max`>;
export type Range = { label: string; minName: BoundName; maxName: BoundName; unit?: string };

export const RANGES = {
  year: { label: 'Year', minName: 'year_min', maxName: 'year_max' },
  price: { label: 'Price', minName: 'price_min', maxName: 'price_max' },
  odometer: {
    label: 'Kilometres',
    minName: 'odometer_km_min',
    maxName: 'odometer_km_max',
    unit: 'km',
  },
  gvm: { label: 'GVM', minName: 'gvm_kg_min', maxName: 'gvm_kg_max', unit: 'kg' },
  power: { label: 'Power', minName: 'power_hp_min', maxName: 'power_hp_max', unit: 'hp' },
} satisfies Record<string, Range>;

export function getBound(params: SearchParams, name: BoundName): number | null {
  return params[name] === undefined ? null : Number(params[name]);
}

export function setBound(
  params: SearchParams,
  name: BoundName,
  bound: number | null,
): SearchParams {
  // The API takes money as a decimal string.
  const isPrice = name.startsWith('price_');
  return updateParams(params, { [name]: isPrice ? bound?.toString() : bound });
}

export function getPriceCurrency(params: SearchParams): string {
  return params.price_currency ?? getHomeCurrency();
}

/** "2015–2020", "Up to $150,000" or "From 400 hp". Null when neither bound is set. */
export function describeRange(params: SearchParams, range: Range): string | null {
  const [min, max] = [getBound(params, range.minName), getBound(params, range.maxName)];
  const formatBound = (bound: number) => {
    if (range === RANGES.price) return formatPrice(bound, getPriceCurrency(params));
    return range === RANGES.year ? String(bound) : formatNumber(bound);
  };
  const suffix = range.unit ? ` ${range.unit}` : '';

  if (min !== null && max !== null) {
    return `${min === max ? formatBound(min) : `${formatBound(min)}–${formatBound(max)}`}${suffix}`;
  }
  if (min !== null) return `From ${formatBound(min)}${suffix}`;
  return max === null ? null : `Up to ${formatBound(max)}${suffix}`;
}

export function findRangeError(params: SearchParams, range: Range): string | undefined {
  const [min, max] = [getBound(params, range.minName), getBound(params, range.maxName)];
  const bounds = [min, max].filter((bound) => bound !== null);
  if (bounds.some(Number.isNaN)) return INVALID_NUMBER_MESSAGE;
  if (!bounds.every(Number.isInteger)) return 'Enter a whole number';
  if (bounds.some((bound) => bound > MAX_BOUND)) return `Enter ${formatNumber(MAX_BOUND)} or less`;
  if (min !== null && max !== null && min > max) return 'The minimum is above the maximum';
  return undefined;
}
