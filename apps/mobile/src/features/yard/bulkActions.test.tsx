import { act, screen, waitFor } from '@testing-library/react-native';

import { createDealerProfile } from '../../testing/accounts';
import { createPage, getSentBodies, mockApi } from '../../testing/mockApi';
import { createOwnListing, mockOwnListings } from '../../testing/ownListingFixtures';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { getUnsavedValues, storeUnsavedValues } from '../listingEditor/form/unsavedValues';

const stats = { view_count: 412, call_count: 0, enquiry_count: 6, watcher_count: 0 };
const active = createOwnListing({ title: '2019 Kenworth T909', status: 'active', stats });
const draft = createOwnListing({
  title: '2019 Hino FS',
  make: 'Hino',
  model: 'FS',
  stock_number: 'H7',
});

async function renderMyListings() {
  const { user, services } = await renderWithProviders(
    { name: 'MyListings' },
    { signedInAs: createDealerProfile() },
  );
  await screen.findByText(active.title);
  const press = async (name: string | RegExp, role = 'button') =>
    user.press((await screen.findAllByRole(role, { name })).at(-1)!);
  const selectAll = async () => {
    await press('Select listings');
    await press('Select all');
    await screen.findByText(/^\d+ selected$/);
  };
  return { user, services, press, selectAll };
}

beforeEach(() => mockOwnListings([active, draft]));

it('shows the totals of the last 30 days', async () => {
  mockApi.onGet('/me/listing-stats').reply(200, { ...stats, view_count: 8214 });

  await renderMyListings();

  expect(await screen.findByLabelText('Views: 8,214')).toBeOnTheScreen();
});

it('shows the stats of each listing', async () => {
  await renderMyListings();

  expect(screen.getByLabelText('Views: 412')).toBeOnTheScreen();
});

it('offers only the actions that the selected listing can take', async () => {
  const { user } = await renderMyListings();

  await user.longPress(screen.getByText(active.title));

  expect(screen.getByRole('button', { name: 'Mark sold' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

it('selects the listings of pages that have not been shown', async () => {
  mockApi
    .onGet('/me/listings')
    .reply(({ params }) => [
      200,
      params.page === 1
        ? createPage([active, draft], { next: '?page=2' })
        : createPage([createOwnListing({ model: 'K200' })]),
    ]);
  const { selectAll } = await renderMyListings();

  await selectAll();

  expect(await screen.findByText('3 selected')).toBeOnTheScreen();
});

it('counts and sends only the selected listings that the action applies to', async () => {
  mockApi.onPost('/me/listings/bulk').reply(200, { succeeded_count: 1, failures: [] });
  const { press, selectAll } = await renderMyListings();
  await selectAll();

  await press('Publish');
  await screen.findByText('Publish 1 listing?');
  await press('Publish');

  await screen.findByText('1 listing published');
  expect(getSentBodies('post', '/me/listings/bulk')).toEqual([
    { action: 'publish', listing_ids: [draft.id] },
  ]);
});

it('names the listings that could not be published', async () => {
  const failure = { listing_id: draft.id, title: draft.title, message: 'Add at least one photo' };
  mockApi.onPost('/me/listings/bulk').reply(200, { succeeded_count: 1, failures: [failure] });
  const { press, selectAll } = await renderMyListings();
  await selectAll();

  await press('Publish');
  await press('Publish');

  expect(await screen.findByText('Add at least one photo')).toBeOnTheScreen();
  expect(screen.getByText('1 listing published')).toBeOnTheScreen();
});

it('opens a listing that could not be published from the report', async () => {
  const failure = { listing_id: draft.id, title: draft.title, message: 'Add at least one photo' };
  mockApi.onPost('/me/listings/bulk').reply(200, { succeeded_count: 0, failures: [failure] });
  const { press, selectAll } = await renderMyListings();
  await selectAll();
  await press('Publish');
  await press('Publish');

  await press('2019 Hino FS, #H7');

  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
});

it('keeps the selection when the request fails', async () => {
  mockApi.onPost('/me/listings/bulk').networkError();
  const { press, selectAll } = await renderMyListings();
  await selectAll();

  await press('Delete');
  await press('Delete');

  expect(await screen.findByText(/We can’t reach Haulyard/)).toBeOnTheScreen();
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

describe('after a deletion', () => {
  async function deleteAll() {
    const { services, press, selectAll } = await renderMyListings();
    await selectAll();
    mockOwnListings([]);
    mockApi.onPost('/me/listings/bulk').reply(200, { succeeded_count: 2, failures: [] });
    await press('Delete');
    await press('Delete');
    await screen.findByText('2 listings deleted');
    return services;
  }

  it('drops the unsaved values of the listings', async () => {
    storeUnsavedValues(active.id, { price: '9' });

    await deleteAll();

    expect(getUnsavedValues(active.id)).toEqual({});
  });

  it('does not list the deleted draft offline', async () => {
    const { connectivity } = await deleteAll();

    act(() => connectivity.setOnline(false));

    expect(screen.queryByText(draft.title)).toBeNull();
  });
});

it('sends a reduction with the prices that the seller saw', async () => {
  mockApi.onPost('/me/listings/reprice').reply(200, { succeeded_count: 1, failures: [] });
  const { user, press } = await renderMyListings();
  await user.longPress(screen.getByText(active.title));

  await press('Reprice');
  await press('By amount', 'radio');
  await user.paste(screen.getByLabelText('Dollars on each price'), '2.5k');
  await press('Reduce prices');

  await waitFor(() =>
    expect(getSentBodies('post', '/me/listings/reprice')).toEqual([
      { listings: [{ id: active.id, price: active.price }], amount: '-2500.00' },
    ]),
  );
});
