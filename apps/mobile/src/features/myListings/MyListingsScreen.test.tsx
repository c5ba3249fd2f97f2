import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createDealerProfile } from '../../testing/accounts';
import { createFakeConnectivity } from '../../testing/fakeServices';
import { killApp } from '../../testing/killApp';
import { createPickedFiles } from '../../testing/mediaFixtures';
import { mockApi } from '../../testing/mockApi';
import {
  createOwnListing,
  getSentListingValues,
  mockOwnListings,
} from '../../testing/ownListingFixtures';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { addUploads } from '../media/queue/uploadStore';

const ACTIVE_TITLE = '2019 Kenworth T909';
const DRAFT_TITLE = '2019 Volvo FH16';
const draft = createOwnListing({
  title: DRAFT_TITLE,
  make: 'Volvo',
  model: 'FH16',
  description: 'Tidy',
});

async function renderMyListings({ isOnline = true } = {}) {
  const { user, services, queryClient } = await renderWithProviders(
    { name: 'MyListings' },
    {
      signedInAs: createDealerProfile(),
      services: { connectivity: createFakeConnectivity(isOnline) },
    },
  );
  await screen.findByText(DRAFT_TITLE);
  const press = async (name: string | RegExp, role = 'button') =>
    user.press(await screen.findByRole(role, { name }));
  const setOnline = (nextIsOnline: boolean) =>
    act(() => services.connectivity.setOnline(nextIsOnline));
  return { user, queryClient, press, setOnline };
}

beforeEach(() =>
  mockOwnListings([
    createOwnListing({ status: 'active', ecommerce_enabled: true, deposit_amount: '5000.00' }),
    draft,
  ]),
);

it('filters by a status tab that shows its count', async () => {
  const { press } = await renderMyListings();

  await press('Draft, 1', 'radio');

  await waitFor(() => expect(screen.queryByText(ACTIVE_TITLE)).toBeNull());
  expect(screen.getByText(DRAFT_TITLE)).toBeOnTheScreen();
});

it.each([true, false])('searches the stock when isOnline is %s', async (isOnline) => {
  const { user, setOnline } = await renderMyListings();
  setOnline(isOnline);

  await user.paste(screen.getByLabelText('Stock number, make or model'), 'Kenworth');

  await waitFor(() => expect(screen.queryByText(DRAFT_TITLE)).toBeNull());
  expect(screen.getByText(ACTIVE_TITLE)).toBeOnTheScreen();
});

it('shows a price changed offline as waiting to sync', async () => {
  const { user, press, setOnline } = await renderMyListings();
  setOnline(false);

  await press(`Actions for ${ACTIVE_TITLE}`);
  await press('Change price');
  await user.paste(await screen.findByLabelText('Asking price'), '90k');
  await press('Save price');

  expect(await screen.findByText('$90,000')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

it('shows an upload as waiting for signal when offline', async () => {
  const { setOnline } = await renderMyListings();
  setOnline(false);

  await act(async () =>
    addUploads({ listingId: draft.id, type: 'photo', order: 1 }, createPickedFiles(1)),
  );

  expect(screen.getByText('Waiting for signal')).toBeOnTheScreen();
});

it('says that a draft needs a photo', async () => {
  mockOwnListings([{ ...draft, photo_count: 0 }]);

  await renderMyListings();

  expect(screen.getByText('Needs a photo')).toBeOnTheScreen();
});

it('checks the deposit again when the price changes', async () => {
  const { user, press } = await renderMyListings();

  await press(`Actions for ${ACTIVE_TITLE}`);
  await press('Change price');
  await user.paste(await screen.findByLabelText('Asking price'), '9000');
  await press('Save price');

  expect(await screen.findByText(/between 1% and 50%/)).toBeOnTheScreen();
  expect(getSentListingValues()).toEqual([]);
});

it('opens a duplicate in the editor', async () => {
  const { press } = await renderMyListings();

  await press(`Actions for ${ACTIVE_TITLE}`);
  await press(/^Duplicate/);

  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
});

it('deletes a draft after confirmation', async () => {
  const { press } = await renderMyListings();

  await press(`Actions for ${DRAFT_TITLE}`);
  await press('Delete');
  await press('Delete draft');

  await waitFor(() => expect(mockApi.history.delete).toHaveLength(1));
  expect(screen.queryByText(DRAFT_TITLE)).toBeNull();
});

it('lists a draft that was started offline', async () => {
  const { user, press, setOnline } = await renderMyListings();
  setOnline(false);

  await press('New listing');
  await user.paste(await screen.findByLabelText('Year'), '1984');
  await press('Close');

  expect(await screen.findByText('1984')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Draft, 2' })).toBeOnTheScreen();
});

it('does not list offline a draft that was deleted elsewhere before the app resumed', async () => {
  const { queryClient, setOnline } = await renderMyListings();
  mockOwnListings([]);
  await act(async () => {
    queryClient.setQueriesData({ queryKey: ['ownListings'] }, (data) => data, {
      updatedAt: Date.now() - 60_000,
    });
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await screen.findByText('List your first truck');

  setOnline(false);

  expect(screen.queryByText(DRAFT_TITLE)).toBeNull();
});

it('opens a draft that was never opened before, offline and after a restart', async () => {
  await renderMyListings();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('haulyard.query-cache')).toContain('spec_suggestions'),
  );
  killApp();

  const { user } = await renderMyListings({ isOnline: false });
  await user.press(screen.getByText(DRAFT_TITLE));

  expect(await screen.findByDisplayValue('Tidy')).toBeOnTheScreen();
});
