import { canSplitPin, mergeOverlappingPins, type Pin } from './pins';

const VIEWPORT = { lat: -40, lng: 175, latDelta: 60, lngDelta: 40 };

function createPin(lng: number, count: number): Pin {
  const bounds = { south: -40, west: lng, north: -40, east: lng };
  return { lat: -40, lng, count, bounds, is_one_position: true, listing: null };
}

it('merges overlapping pins at the position of the larger', () => {
  expect(mergeOverlappingPins([createPin(174, 2), createPin(175, 30)], VIEWPORT)).toMatchObject([
    { lng: 175, count: 32, bounds: { west: 174, east: 175 } },
  ]);
});

it('merges across the 180th meridian', () => {
  expect(mergeOverlappingPins([createPin(179, 5), createPin(-179, 1)], VIEWPORT)).toMatchObject([
    { count: 6, bounds: { west: 179, east: -179 } },
  ]);
});

it('leaves distant pins apart', () => {
  expect(mergeOverlappingPins([createPin(160, 2), createPin(175, 30)], VIEWPORT)).toHaveLength(2);
});

it('does not try to split two yards in one street', () => {
  const bounds = { south: -40, west: 175, north: -40, east: 175.001 };

  expect(canSplitPin({ ...createPin(175, 2), bounds, is_one_position: false })).toBe(false);
});
