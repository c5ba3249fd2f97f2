import { createSearchRequest, resolveParams, type SearchPage } from './searchParams';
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
