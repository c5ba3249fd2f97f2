import { screen } from '@testing-library/react-native';

import { createDealerProfile } from './accounts';
import { createOwnListing, mockOwnListings } from './ownListingFixtures';
import { renderWithProviders } from './renderWithProviders';
import type { Schema } from '../services/api/types';

export async function renderEditor(
  listingId: string,
  signedInAs = createDealerProfile(),
  isNew = false,
) {
  const { user, services } = await renderWithProviders(
    { name: 'ListingEditor', params: { listingId, isNew } },
    { signedInAs },
  );
  await screen.findByRole('button', { name: 'Close' });
  return {
    services,
    openStep: async (name: string) => user.press(await screen.findByRole('tab', { name })),
    press: async (name: string | RegExp, role = 'button') =>
      user.press(await screen.findByRole(role, { name })),
    fill: async (label: string, text: string) =>
      user.paste(await screen.findByLabelText(label), text),
  };
}

export async function openListing(
  overrides: Partial<Schema<'OwnListingDetail'>> = {},
  profile = createDealerProfile(),
) {
  const listing = createOwnListing(overrides);
  mockOwnListings([listing]);
  return { listing, ...(await renderEditor(listing.id, profile)) };
}

export function openNewListing(profile = createDealerProfile()) {
  mockOwnListings([]);
  return renderEditor('new-id', profile, true);
}
