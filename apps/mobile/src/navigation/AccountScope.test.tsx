import { act, screen } from '@testing-library/react-native';

import { openDrawerScreen } from './navigationRef';
import { acceptSignIn, createDealerProfile, createProfile } from '../testing/accounts';
import { createEnquiry } from '../testing/enquiryFactory';
import { createListingCard } from '../testing/listingFactory';
import { createPage, mockApi } from '../testing/mockApi';
import { renderWithProviders } from '../testing/renderWithProviders';

const GROUPS_URL = '/me/enquiries/by-listing';
const ENQUIRY_TEXT = 'Pat Quinn: Still available?';

it('shows the next account nothing from a screen that stayed mounted', async () => {
  const listing = createListingCard();
  const group = { id: listing.id, listing, enquiry_count: 1, unread_count: 1 };
  mockApi.onGet(GROUPS_URL).reply(200, createPage([{ ...group, latest_enquiry: createEnquiry() }]));
  const { user, services } = await renderWithProviders(
    { name: 'Enquiries' },
    { signedInAs: createDealerProfile() },
  );
  const press = async (name: string) => user.press(await screen.findByRole('button', { name }));
  await screen.findByText(ENQUIRY_TEXT);
  await act(async () => openDrawerScreen('Profile'));
  await press('Sign out');
  await press('Yes, sign out');
  mockApi.onGet(GROUPS_URL).reply(() => new Promise(() => {}));
  acceptSignIn(services.signInBrowser, createProfile({ id: 'user-2' }));
  await press('Sign in or register');
  await screen.findByRole('button', { name: 'Sign out' });

  await act(async () => openDrawerScreen('Enquiries'));

  expect(screen.queryByText(ENQUIRY_TEXT)).toBeNull();
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});
