import { findRangeError, RANGES } from './ranges';
import type { SearchParams } from './searchParams';

it.each<[SearchParams, string | undefined]>([
  [{ price_min: '100', price_max: '100' }, undefined],
  [{ price_min: '200', price_max: '100' }, 'The minimum is above the maximum'],
  [{ price_max: 'NaN' }, 'Enter a number'],
  [{ price_max: '100000000' }, 'Enter 99,999,999 or less'],
])('finds the range error of %j: %s', (params, expectedError) => {
  expect(findRangeError(params, RANGES.price)).toBe(expectedError);
});
