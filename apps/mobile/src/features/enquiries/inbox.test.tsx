import { screen, waitFor } from '@testing-library/react-native';

import type { Schema } from '../../services/api/types';
import { createDealerProfile } from '../../testing/accounts';
import { createEnquiry } from '../../testing/enquiryFactory';
import { serveListingDetail } from '../../testing/listingDetailFactory';
import { createListingCard } from '../../testing/listingFactory';
import { createPage, mockApi } from '../../testing/mockApi';
import { publishChange } from '../../testing/mockSocket';
import { renderWithProviders } from '../../testing/renderWithProviders';

const signedInAs = createDealerProfile();

async function renderListingEnquiries(enquiry: Schema<'Enquiry'>) {
  const listingId = serveListingDetail().id;
  mockApi.onGet('/me/enquiries').reply(200, createPage([enquiry]));
  mockApi.onPost('/me/enquiries/mark-read').reply(204);
  const result = await renderWithProviders(
    { name: 'ListingEnquiries', params: { listingId } },
    { signedInAs },
  );
  await screen.findByText('2019 Kenworth T909');
  return result;
}

it('shows an enquiry as it arrives', async () => {
  const listing = createListingCard();
  const group = { id: listing.id, listing, enquiry_count: 1, unread_count: 1 };
  mockApi.onGet('/me/enquiries/by-listing').reply(200, createPage([]));
  await renderWithProviders({ name: 'Enquiries' }, { signedInAs });
  await screen.findByText('No enquiries yet');
  mockApi
    .onGet('/me/enquiries/by-listing')
    .reply(200, createPage([{ ...group, latest_enquiry: createEnquiry() }]));

  await publishChange('enquiries');

  expect(await screen.findByText('Pat Quinn: Still available?')).toBeOnTheScreen();
});

it('marks the opened enquiries read', async () => {
  await renderListingEnquiries(createEnquiry());

  await waitFor(() =>
    expect(mockApi.history.post.map(({ data }) => data)).toContain('{"ids":["enquiry-1"]}'),
  );
});

it.each([
  ['+61491570156', 'Call back', 'tel:+61491570156'],
  [
    'pat?bcc=x@example.com',
    'Reply by email',
    'mailto:pat%3Fbcc%3Dx@example.com?subject=Your%20enquiry%20about%20the%202019%20Kenworth%20T909',
  ],
])('replies to %s with "%s"', async (contact, buttonName, expectedUrl) => {
  const { user, services } = await renderListingEnquiries(createEnquiry({ contact }));

  await user.press(await screen.findByRole('button', { name: buttonName }));

  expect(services.linkOpener.open).toHaveBeenCalledWith(expectedUrl);
});
