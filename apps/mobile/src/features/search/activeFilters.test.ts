import { listActiveFilters } from './activeFilters';
import type { SearchParams } from './searchParams';
import { createCatalog } from '../../testing/catalogFactory';

it.each<[SearchParams, string]>([
  [{ make_model: ['Kenworth:T909'] }, 'Kenworth T909'],
  [{ year_min: 2018, year_max: 2018 }, '2018'],
  [{ year_min: 2015, year_max: 2020 }, '2015–2020'],
  [{ price_max: '150000.00', price_currency: 'NZD' }, 'Up to NZ$150,000'],
  [{ odometer_km_min: 0 }, 'From 0 km'],
  [{ radius_km: 250 }, 'Within 250 km'],
  [{ keywords: 'sleeper cab' }, '“sleeper cab”'],
  [{ subcategory: ['tipper', 'tipper_trailer'] }, 'Tipper'],
])('labels %j as one chip, %s', (params, expectedLabel) => {
  expect(listActiveFilters(params, createCatalog()).map(({ label }) => label)).toEqual([
    expectedLabel,
  ]);
});

it('removes one value of a list and keeps the rest', () => {
  const [hino] = listActiveFilters({ make: ['Hino', 'Isuzu'], sort: 'year' }, createCatalog());

  expect(hino?.remainingParams).toEqual({ make: ['Isuzu'], sort: 'year' });
});
