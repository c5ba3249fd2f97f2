import { type Bounds, convertBoundsToRegion, MIN_FITTED_DELTA, wrapLng } from './regions';
import type { Schema } from '../../../services/api/types';
import type { MapRegion } from '../../../services/device/map';

export type Pin = Schema<'Pin'>;

/** About one pin's width, as a fraction of a phone's. */
const MIN_PIN_SPACING = 0.12;

/** False when the listings are so close that the deepest fitted zoom would still show one pin. */
export function canSplitPin({ bounds }: Pin): boolean {
  const { latDelta, lngDelta } = convertBoundsToRegion(bounds);
  return Math.max(latDelta, lngDelta) > MIN_FITTED_DELTA / 4;
}

function isOverlapping(first: Pin, second: Pin, viewport: MapRegion): boolean {
  const lngDistance = wrapLng(first.lng - second.lng);
  // A degree of latitude is drawn longer than a degree of longitude, by this factor.
  const latDistance = (first.lat - second.lat) / Math.cos((first.lat * Math.PI) / 180);
  return Math.hypot(lngDistance, latDistance) < viewport.lngDelta * MIN_PIN_SPACING;
}

function uniteBounds(first: Bounds, second: Bounds): Bounds {
  return {
    south: Math.min(first.south, second.south),
    north: Math.max(first.north, second.north),
    west: wrapLng(second.west - first.west) < 0 ? second.west : first.west,
    east: wrapLng(second.east - first.east) > 0 ? second.east : first.east,
  };
}

/** The server clusters on a grid, so two pins can meet at a cell's edge. The larger absorbs the smaller. */
export function mergeOverlappingPins(pins: Pin[], viewport: MapRegion): Pin[] {
  const mergedPins: Pin[] = [];
  for (const pin of [...pins].sort((first, second) => second.count - first.count)) {
    const index = mergedPins.findIndex((mergedPin) => isOverlapping(mergedPin, pin, viewport));
    const neighbour = mergedPins[index];
    if (!neighbour) {
      mergedPins.push(pin);
      continue;
    }
    mergedPins[index] = {
      ...neighbour,
      count: neighbour.count + pin.count,
      bounds: uniteBounds(neighbour.bounds, pin.bounds),
      is_one_position: false,
      listing: null,
    };
  }
  return mergedPins;
}
