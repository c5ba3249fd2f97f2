import { createNotification, createSavedSearch } from './alertFactory';
import { createEnquiry } from './enquiryFactory';
import { createPublicDealer, serveListingDetail } from './listingDetailFactory';
import { createMedia } from './mediaFixtures';
import { createPage, mockApi } from './mockApi';
import { createOrder } from './orderFactory';
import { createOwnListing, mockOwnListings } from './ownListingFixtures';
import { createSearchPage } from './searchFactory';
import { createStockImport } from './stockImportFactory';
import { createDealerResponse, createWantToBuyRequest } from './wantToBuyFactory';
import { createWatchItem } from '../features/watchlist/watchItems';

/** Serves one of everything that a screen can show, with ids such as `listing-1` and `order-1`. */
export function serveEveryScreen(): void {
  const listing = serveListingDetail({
    id: 'listing-1',
    ecommerce_enabled: true,
    deposit_amount: '5000.00',
    media: [createMedia('photo-1'), createMedia('video-1', { type: 'video' })],
  });
  mockOwnListings([createOwnListing({ id: 'listing-1' })]);
  const request = createWantToBuyRequest();
  const trucks = { value: 'trucks', label: 'Trucks', count: 1 };
  const tippers = { value: 'tipper', label: 'Tipper', count: 1 };
  const created_at = '2027-01-10T00:00:00Z';

  const bodiesByUrl = {
    '/dealers/dealer-1': { dealer: createPublicDealer(), stock: [trucks], stock_count: 1 },
    '/listings': createSearchPage(),
    '/listings/facets': {
      count: 1,
      subcategories: [tippers],
      makes: [],
      models: [],
      conditions: [],
      regions: [],
    },
    '/me/blocked-sellers': createPage([{ id: 'block-1', seller_name: 'Casey Doyle', created_at }]),
    '/me/enquiries': createPage([createEnquiry({ read: true })]),
    '/me/enquiries/by-listing': createPage([
      {
        id: listing.id,
        listing,
        latest_enquiry: createEnquiry(),
        enquiry_count: 1,
        unread_count: 0,
      },
    ]),
    '/me/notifications': createPage([createNotification()]),
    '/me/saved-searches': createPage([createSavedSearch()]),
    '/me/saved-searches/search-1': createSavedSearch(),
    '/me/stock-import-keys': createPage([
      { id: 'key-1', name: 'Office PC', prefix: 'hyk_abc123', last_used_at: null },
    ]),
    '/me/stock-imports': createPage([createStockImport()]),
    '/me/stock-imports/import-1': createStockImport(),
    '/me/stock-imports/import-1/rows': createPage([
      {
        position: 0,
        sheet: '',
        row: 2,
        identifier: '',
        title: listing.title,
        note: '',
        changes: [],
        cell_errors: [],
      },
    ]),
    '/me/want-to-buy': createPage([request]),
    '/me/want-to-buy/request-1': {
      ...request,
      response_count: 1,
      responses: [createDealerResponse()],
    },
    '/me/watchlist': createPage([createWatchItem(listing)]),
    '/orders': createPage([createOrder({ status: 'paid' })]),
    '/orders/order-1': createOrder({ status: 'paid' }),
    '/parts': createSearchPage(),
    '/want-to-buy': createPage([request]),
    '/want-to-buy/request-1': request,
    '/want-to-buy/request-1/listings': createPage([listing]),
  };
  Object.entries(bodiesByUrl).forEach(([url, body]) => mockApi.onGet(url).reply(200, body));
  mockApi
    .onGet('/browse')
    .reply(({ params }) => [
      200,
      params.category
        ? { count: 1, level: 'subcategory', children: [tippers] }
        : { count: 1, level: 'category', children: [trucks] },
    ]);
}
