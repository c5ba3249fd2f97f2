import { listActiveFilters } from './activeFilters';
import { findRangeError, RANGES } from './ranges';
import {
  createSearchRequest,
  resolveParams,
  type SearchPage,
  type SearchParams,
} from './searchParams';
import { createCatalog } from '../../testing/catalogFactory';
import { createSearchPage } from '../../testing/searchFactory';

const SYDNEY = { lat: -33.87, lng: 151.21 };
const DUBBO = { lat: -32.24, lng: 148.6 };

describe('createSearchRequest', () => {
  it("measures from the user's origin", () => {
    expect(createSearchRequest({ radius_km: 100 }, SYDNEY)).toMatchObject({
      ...SYDNEY,
      radius_km: 100,
    });
  });

  it("prefers the search's own place to the origin", () => {
    expect(createSearchRequest({ ...DUBBO, place: 'Dubbo' }, SYDNEY)).toEqual({
      ...DUBBO,
      price_currency: 'AUD',
    });
  });

  it('drops the radius and the distance sort without a position', () => {
    expect(createSearchRequest({ radius_km: 100, sort: 'distance' }, null)).toEqual({
      price_currency: 'AUD',
    });
  });
});

describe('resolveParams', () => {
  const createInterpretedPage = (
    interpretation: Partial<NonNullable<SearchPage['interpretation']>>,
  ) =>
    createSearchPage([], {
      interpretation: {
        filters: {},
        corrected_query: null,
        place_label: null,
        sort: 'newest',
        ...interpretation,
      },
    });

  it('adopts the place that the text named', () => {
    const page = createInterpretedPage({
      filters: { ...DUBBO, radius_km: 250 },
      place_label: 'Dubbo, NSW',
      sort: 'distance',
    });

    expect(resolveParams({ q: 'near dubbo' }, page)).toEqual({
      ...DUBBO,
      radius_km: 250,
      place: 'Dubbo, NSW',
      sort: 'distance',
    });
  });

  it('does not adopt the origin that the server echoes', () => {
    const page = createInterpretedPage({ filters: { ...SYDNEY, make: ['Hino'] } });

    expect(resolveParams({ q: 'hino' }, page)).toEqual({ make: ['Hino'], sort: 'newest' });
  });
});

describe('listActiveFilters', () => {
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
});

it.each<[SearchParams, string | undefined]>([
  [{ price_min: '100', price_max: '100' }, undefined],
  [{ price_min: '200', price_max: '100' }, 'The minimum is above the maximum'],
  [{ price_max: 'NaN' }, 'Enter a number'],
  [{ price_max: '100000000' }, 'Enter 99,999,999 or less'],
])('finds the range error of %j: %s', (params, expectedError) => {
  expect(findRangeError(params, RANGES.price)).toBe(expectedError);
});
