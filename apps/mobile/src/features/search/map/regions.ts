import { getHomeCountry } from '../../../formatting/locale';
import type { Schema } from '../../../services/api/types';
import type { Coordinates } from '../../../services/device/location';
import type { MapRegion } from '../../../services/device/map';
import type { SearchRequest } from '../searchParams';

export type Bounds = Schema<'Bounds'>;

const KM_PER_DEGREE = 111.2;
/** Leaves room for the pins at the edges. */
const PADDING_FACTOR = 1.4;
export const MIN_FITTED_DELTA = 0.02;
/** Matches spread wider than this include other continents, where a fitted map shows only ocean. */
const MAX_FITTED_LNG_DELTA = 75;
/** The share of a region's size by which the map must move or zoom to count as moved. */
const MOVEMENT_TOLERANCE = 0.1;

const COUNTRY_REGIONS: Record<'AU' | 'NZ', MapRegion> = {
  AU: { lat: -30, lng: 135, latDelta: 36, lngDelta: 48 },
  NZ: { lat: -41.5, lng: 173, latDelta: 15, lngDelta: 14 },
};

export const wrapLng = (lng: number) => ((((lng + 180) % 360) + 360) % 360) - 180;
const roundDegrees = (degrees: number) => Number(degrees.toFixed(5));

/** `west` is greater than `east` when the region crosses the 180th meridian. */
export function convertRegionToBounds({ lat, lng, latDelta, lngDelta }: MapRegion): Bounds {
  const isWholeWorld = lngDelta >= 360;
  return {
    south: roundDegrees(Math.max(-90, lat - latDelta / 2)),
    north: roundDegrees(Math.min(90, lat + latDelta / 2)),
    west: isWholeWorld ? -180 : roundDegrees(wrapLng(lng - lngDelta / 2)),
    east: isWholeWorld ? 180 : roundDegrees(wrapLng(lng + lngDelta / 2)),
  };
}

export function convertBoundsToRegion({ south, west, north, east }: Bounds): MapRegion {
  const lngDelta = east - west + (west > east ? 360 : 0);
  return {
    lat: (south + north) / 2,
    lng: wrapLng(west + lngDelta / 2),
    latDelta: north - south,
    lngDelta,
  };
}

export function fitBounds(bounds: Bounds, minDelta = MIN_FITTED_DELTA): MapRegion {
  const region = convertBoundsToRegion(bounds);
  return {
    ...region,
    latDelta: Math.max(region.latDelta * PADDING_FACTOR, minDelta),
    lngDelta: Math.max(region.lngDelta * PADDING_FACTOR, minDelta),
  };
}

function fitCircle({ lat, lng }: Coordinates, radiusKm: number): MapRegion {
  const latDelta = (2.2 * radiusKm) / KM_PER_DEGREE;
  return { lat, lng, latDelta, lngDelta: latDelta / Math.cos((lat * Math.PI) / 180) };
}

/** Where the map opens: the search's box, else its radius, else around its matches. */
export function getSearchRegion(
  request: SearchRequest,
  matchBounds: Bounds | null | undefined,
): MapRegion {
  const { south, west, north, east, lat, lng, radius_km } = request;
  if (south !== undefined && west !== undefined && north !== undefined && east !== undefined) {
    return convertBoundsToRegion({ south, west, north, east });
  }
  if (lat !== undefined && lng !== undefined && radius_km !== undefined) {
    return fitCircle({ lat, lng }, radius_km);
  }
  const isLocal =
    matchBounds && convertBoundsToRegion(matchBounds).lngDelta <= MAX_FITTED_LNG_DELTA;
  return isLocal ? fitBounds(matchBounds, 1) : COUNTRY_REGIONS[getHomeCountry()];
}

/** A map fits `region` along one axis and shows more along the other, which is not a move. */
export function hasMovedFrom(region: MapRegion, viewport: MapRegion): boolean {
  const zoomRatio = Math.min(
    viewport.latDelta / region.latDelta,
    viewport.lngDelta / region.lngDelta,
  );
  return (
    Math.abs(zoomRatio - 1) > 2 * MOVEMENT_TOLERANCE ||
    Math.abs(viewport.lat - region.lat) > viewport.latDelta * MOVEMENT_TOLERANCE ||
    Math.abs(wrapLng(viewport.lng - region.lng)) > viewport.lngDelta * MOVEMENT_TOLERANCE
  );
}
