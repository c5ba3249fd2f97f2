import { getHomeCurrency } from '../../formatting/locale';
import type { Schema } from '../../services/api/types';
import type { Coordinates } from '../../services/device/location';

export type SearchFilters = Schema<'SearchFilters'>;
export type SearchPage = Schema<'SearchPage'>;
export type Sort = Schema<'ListingSort'>;

/**
 * A search as a route holds it. `lat` and `lng` are present only when the search names its own
 * place; otherwise distances are measured from the user's origin.
 */
export type SearchParams = SearchFilters & {
  /** Free text, which the server reads as filters. */
  q?: string;
  sort?: Sort;
  /** The name of `lat` and `lng`. */
  place?: string;
};

export type SearchRequest = Omit<SearchParams, 'place'>;

export const BOX_FILTER_NAMES = ['south', 'west', 'north', 'east'] as const;
export const PLACE_PARAM_NAMES = ['lat', 'lng', 'place'] as const;

function isBlank(value: unknown): boolean {
  return value == null || value === '' || (Array.isArray(value) && value.length === 0);
}

/** Applies `changes`. A blank value removes its parameter, so that equal searches have equal keys. */
export function updateParams(params: SearchParams, changes: SearchParams): SearchParams {
  return Object.fromEntries(
    Object.entries({ ...params, ...changes }).filter(([, value]) => !isBlank(value)),
  );
}

export function omitParams(
  params: SearchParams,
  names: readonly (keyof SearchParams)[],
): SearchParams {
  return updateParams(params, Object.fromEntries(names.map((name) => [name, undefined])));
}

export function isPartsSearch(params: SearchParams): boolean {
  return params.category?.includes('parts') ?? false;
}

type LabelledPosition = Coordinates & { label?: string };

/** The point that this search measures from: its own place, or else the user's origin. */
export function getSearchPosition(
  params: SearchParams,
  origin: LabelledPosition | null,
): LabelledPosition | null {
  const { lat, lng, place } = params;
  if (lat === undefined || lng === undefined) return origin;
  const isOrigin = lat === origin?.lat && lng === origin.lng;
  return { lat, lng, label: place ?? (isOrigin ? origin.label : undefined) };
}

/** The API parameters of a search. Without a position, those that need one are dropped. */
export function createSearchRequest(
  params: SearchParams,
  origin: Coordinates | null,
): SearchRequest {
  const position = getSearchPosition(params, origin);
  return updateParams(params, {
    place: undefined,
    price_currency: params.price_currency ?? getHomeCurrency(),
    lat: position?.lat,
    lng: position?.lng,
    radius_km: position ? params.radius_km : undefined,
    sort: position || params.sort !== 'distance' ? params.sort : undefined,
  });
}

/**
 * Replaces the filters of `params` with ones that the server derived from its request.
 * The server echoes the user's origin, which must not become the search's own place.
 */
export function adoptFilters(params: SearchParams, filters: SearchFilters): SearchParams {
  const { sort, lat, lng, place } = params;
  return updateParams(filters, { sort, lat, lng, place });
}

/** The same search with `q` expanded into the filters that the server read from it. */
export function resolveParams(params: SearchParams, page: SearchPage | undefined): SearchParams {
  if (!page?.interpretation) return params;
  const { filters, place_label, sort } = page.interpretation;
  const namedPlace = place_label && { lat: filters.lat, lng: filters.lng, place: place_label };
  return adoptFilters({ ...params, ...namedPlace, sort }, filters);
}
