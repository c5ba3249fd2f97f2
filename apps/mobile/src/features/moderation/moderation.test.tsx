import { screen } from '@testing-library/react-native';

import { createProfile } from '../../testing/accounts';
import { serveListingDetail } from '../../testing/listingDetailFactory';
import { createPage, mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';

const signedInAs = createProfile();

it('reports a listing with the chosen reason', async () => {
  mockApi.onPost('/listings/listing-1/reports').reply(201, {});
  const { user } = await renderWithProviders({
    name: 'ReportListing',
    params: { listingId: 'listing-1' },
  });

  await user.press(screen.getByRole('radio', { name: 'Already sold' }));
  await user.press(screen.getByRole('button', { name: 'Send report' }));

  expect(await screen.findByText(/We’ll look into this listing/)).toBeOnTheScreen();
  expect(JSON.parse(mockApi.history.post[0]?.data)).toMatchObject({ reason: 'already_sold' });
});

it('blocks a seller after confirmation', async () => {
  const listingId = serveListingDetail().id;
  mockApi.onPost('/me/blocked-sellers', { seller_id: 'seller-1' }).reply(201, {});
  const { user } = await renderWithProviders(
    { name: 'ListingDetail', params: { listingId } },
    { signedInAs },
  );

  await user.press(await screen.findByRole('button', { name: 'Block this seller' }));
  await user.press(await screen.findByRole('button', { name: 'Block' }));

  expect(await screen.findByText('Seller blocked')).toBeOnTheScreen();
});

it('unblocks a seller', async () => {
  const block = { id: 'block-1', seller_name: 'Casey Doyle', created_at: '2026-12-01T00:00:00Z' };
  mockApi.onGet('/me/blocked-sellers').replyOnce(200, createPage([block]));
  mockApi.onGet('/me/blocked-sellers').reply(200, createPage([]));
  mockApi.onDelete('/me/blocked-sellers/block-1').reply(204);
  const { user } = await renderWithProviders({ name: 'BlockedSellers' }, { signedInAs });

  await user.press(await screen.findByRole('button', { name: 'Unblock Casey Doyle' }));

  expect(await screen.findByText('No blocked sellers')).toBeOnTheScreen();
});
