import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { useUnsavedValuesStore } from './features/listingEditor/form/unsavedValues';
import { createFakeConnectivity, createFakeServices } from './testing/fakeServices';
import { mockApi } from './testing/mockApi';
import { renderWithProviders } from './testing/renderWithProviders';
import storedData from './testing/storedDataVersion1.json';

/** Starts the app on a device that holds what release 1.0 stored. */
async function renderAfterUpdate(
  route: Parameters<typeof renderWithProviders>[0],
  { isOnline = false } = {},
) {
  const services = { ...createFakeServices(), connectivity: createFakeConnectivity(isOnline) };
  for (const [key, value] of Object.entries(storedData.secureStorage)) {
    await services.secureStorage.setItem(key, JSON.stringify(value));
  }
  for (const [key, value] of Object.entries(storedData.asyncStorage)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  for (const name of storedData.fileNames)
    await services.fileStorage.save(name, 'file:///photo.jpg');
  await useUnsavedValuesStore.persist.rehydrate();
  return renderWithProviders(route, { services });
}

const editorRoute = { name: 'ListingEditor', params: { listingId: 'draft-1' } } as const;

it('opens the watch list and a watched listing', async () => {
  const { user } = await renderAfterUpdate({ name: 'WatchList' });

  await user.press(await screen.findByText('2019 Kenworth T909'));

  expect(await screen.findByText('Rebuilt engine')).toBeOnTheScreen();
});

it('opens a draft with its queued and unsaved values', async () => {
  await renderAfterUpdate(editorRoute);

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Queued description');
  expect(screen.getByLabelText('Year')).toHaveDisplayValue('20');
});

it('shows a draft’s queued photo', async () => {
  const { user } = await renderAfterUpdate(editorRoute);

  await user.press(await screen.findByRole('tab', { name: 'Photos' }));

  expect(await screen.findByText('Waiting for signal')).toBeOnTheScreen();
});

it('sends the queued edit', async () => {
  await renderAfterUpdate({ name: 'Privacy' }, { isOnline: true });

  await waitFor(() =>
    expect(mockApi.history.patch).toMatchObject([
      { url: '/me/listings/draft-1', data: '{"description":"Queued description"}' },
    ]),
  );
});

it('sends the waiting finance application', async () => {
  await renderAfterUpdate({ name: 'Privacy' }, { isOnline: true });

  await waitFor(() =>
    expect(mockApi.history.post.map(({ url }) => url)).toContain('/finance-applications'),
  );
});
