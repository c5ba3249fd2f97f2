import { createDealerProfile } from './accounts';
import { createCatalog } from './catalogFactory';
import { createListingCard } from './listingFactory';
import { createMedia } from './mediaFixtures';
import { createPage, mockApi } from './mockApi';
import { createEmptyDraft } from '../features/listingEditor/emptyDraft';
import type { Schema } from '../services/api/types';

type Listing = Schema<'OwnListingDetail'>;

const LISTING_URL = /^\/me\/listings\/[\w-]+$/;

/** A dealer's draft that is ready to publish. */
export function createOwnListing(overrides: Partial<Listing> = {}): Listing {
  const card = createListingCard({ status: 'draft', price: '100000.00', photo_count: 1 });
  return {
    ...createEmptyDraft(card.id, createDealerProfile()),
    ...card,
    media: [createMedia('photo-1')],
    ...overrides,
  };
}

/** Serves the catalog and `initialListings`, and applies each write without validating it. */
export function mockOwnListings(initialListings: Listing[]): void {
  const listings = new Map(initialListings.map((listing) => [listing.id, listing]));
  const getId = (url = '') => url.split('/')[3] ?? '';
  const write = (id: string, changes: Partial<Listing>): [number, Listing] => {
    const listing = { ...(listings.get(id) ?? createOwnListing({ media: [] })), ...changes, id };
    listings.set(id, listing);
    return [200, listing];
  };
  const filterByStatus = (status?: string) =>
    [...listings.values()].filter((listing) => !status || listing.status === status);

  mockApi.onGet('/catalog').reply(200, createCatalog());
  mockApi.onGet('/me/listings/counts').reply(() => {
    const statuses = ['draft', 'active', 'sold', 'removed'];
    const counts = statuses.map((status) => [status, filterByStatus(status).length]);
    return [200, { all: listings.size, ...Object.fromEntries(counts) }];
  });
  mockApi.onGet('/me/listings').reply(({ params }) => {
    const matches = filterByStatus(params.status).filter(({ title }) =>
      title.includes(params.q ?? ''),
    );
    return [200, createPage(matches)];
  });
  mockApi.onGet(LISTING_URL).reply(({ url }) => {
    const listing = listings.get(getId(url));
    return listing ? [200, listing] : [404];
  });
  mockApi.onPost('/me/listings').reply(({ data }) => write(JSON.parse(data).id, JSON.parse(data)));
  mockApi.onPatch(LISTING_URL).reply(({ url, data }) => write(getId(url), JSON.parse(data)));
  mockApi.onPost(/\/publish$/).reply(({ url }) => write(getId(url), { status: 'active' }));
  mockApi.onPost(/\/mark-sold$/).reply(({ url }) => write(getId(url), { status: 'sold' }));
  mockApi
    .onPost(/\/copy$/)
    .reply(({ url, data }) =>
      write(JSON.parse(data).id, { ...listings.get(getId(url)), status: 'draft' }),
    );
  mockApi.onDelete(LISTING_URL).reply(({ url }) => [listings.delete(getId(url)) ? 204 : 404]);
}

/** The bodies of the listing creations and edits that were sent, in order. */
export function getSentListingValues(): Record<string, unknown>[] {
  const creations = mockApi.history.post.filter(({ url }) => url === '/me/listings');
  const edits = mockApi.history.patch.filter(({ url = '' }) => LISTING_URL.test(url));
  return [...creations, ...edits].map(({ data }) => JSON.parse(data));
}
