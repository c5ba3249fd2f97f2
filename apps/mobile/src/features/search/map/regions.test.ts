import {
  convertBoundsToRegion,
  convertRegionToBounds,
  getSearchRegion,
  hasMovedFrom,
} from './regions';

const REGION = { lat: -32, lng: 148, latDelta: 4, lngDelta: 4 };

it('converts a region across the 180th meridian to bounds and back', () => {
  const region = { lat: -43, lng: 179, latDelta: 4, lngDelta: 10 };

  const bounds = convertRegionToBounds(region);

  expect(bounds).toEqual({ south: -45, west: 174, north: -41, east: -176 });
  expect(convertBoundsToRegion(bounds)).toEqual(region);
});

it('keeps the bounds of a fully zoomed-out map within the valid coordinates', () => {
  expect(convertRegionToBounds({ lat: -30, lng: 135, latDelta: 260, lngDelta: 400 })).toEqual({
    south: -90,
    west: -180,
    north: 90,
    east: 180,
  });
});

it('opens on the home country when matches span continents', () => {
  const region = getSearchRegion({}, { south: -43, west: 115, north: 41, east: -87 });

  expect(region).toMatchObject({ lat: -30, lng: 135 });
});

it.each([
  ['a taller viewport of the same width', { latDelta: 7 }, false],
  ['a pan', { lng: 150 }, true],
  ['a zoom', { latDelta: 2, lngDelta: 2 }, true],
])('decides whether %s is a move', (_name, changes, expected) => {
  expect(hasMovedFrom(REGION, { ...REGION, ...changes })).toBe(expected);
});
