import { formatDistance, parseNumber } from './numbers';

describe('parseNumber', () => {
  it.each([
    ['$185,000', 185_000],
    ['185 000', 185_000],
    ['450k', 450_000],
    ['1.1K', 1100],
    ['NZ$1.25m', 1_250_000],
    [' 99.50 ', 99.5],
    ['12.', 12],
    ['0', 0],
  ])('parses %j as %d', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  it('returns null for blank text', () => {
    expect(parseNumber('  ')).toBeNull();
  });

  it.each(['POA', '-5', '1.2.3', '1,5', '$', 'k', '1e5'])('returns NaN for %j', (text) => {
    expect(parseNumber(text)).toBeNaN();
  });
});

it.each([
  [0.4, 'Under 1 km'],
  [12.4, '12 km'],
  [1234.6, '1,235 km'],
])('formats a distance of %d km as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
