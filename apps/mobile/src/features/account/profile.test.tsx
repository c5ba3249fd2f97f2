import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getIsSignedIn } from '../../store/session';
import { createDealerProfile, createProfile } from '../../testing/accounts';
import { createFakeConnectivity, createFakeServices } from '../../testing/fakeServices';
import { createValidationError, getSentBodies, mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

describe('your details', () => {
  async function savePhone(phone: string) {
    const { user } = await renderWithProviders(
      { name: 'EditProfile' },
      { signedInAs: createProfile({ phone: '' }) },
    );
    await user.type(await screen.findByLabelText(/^Phone/), phone);
    await user.press(await findButton('Save'));
  }

  it('groups a phone number as it is typed, and saves it', async () => {
    mockApi.onPatch('/me').reply(200, createProfile());

    await savePhone('0491570006');

    await waitFor(() =>
      expect(getSentBodies('patch')).toEqual([{ name: 'Alex Nguyen', phone: '0491 570 006' }]),
    );
  });

  it('shows the server’s refusal under the field', async () => {
    mockApi.onPatch('/me').reply(400, createValidationError({ phone: 'Add the area code.' }));

    await savePhone('123');

    expect(await screen.findByText('Add the area code.')).toBeOnTheScreen();
  });

  it('queues the change when the server is unreachable', async () => {
    mockApi.onPatch('/me').networkError();

    await savePhone('0491570006');

    await waitFor(() => expect(mockApi.history.patch.length).toBeGreaterThan(1));
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

it('sends the device’s time zone when it differs from the profile’s', async () => {
  const profile = createProfile({ time_zone: 'Pacific/Auckland' });

  await renderWithProviders({ name: 'Profile' }, { signedInAs: profile });

  await waitFor(() => expect(getSentBodies('patch')).toEqual([{ time_zone: 'Australia/Sydney' }]));
});

it('sends notification switches changed offline as one request on reconnect', async () => {
  mockApi.onPatch('/me').reply(200, createProfile());
  const connectivity = createFakeConnectivity();
  await renderWithProviders(
    { name: 'NotificationSettings' },
    { signedInAs: createProfile(), services: { connectivity } },
  );
  await screen.findByText('Price drops');
  await act(async () => connectivity.setOnline(false));
  for (const name of ['Price drops', 'Dealer responses']) {
    await act(async () => fireEvent(screen.getByLabelText(name), 'valueChange', false));
  }

  await act(async () => connectivity.setOnline(true));

  await waitFor(() =>
    expect(getSentBodies('patch')).toEqual([
      { notify_price_drops: false, notify_dealer_responses: false },
    ]),
  );
});

describe('dealer profile', () => {
  it('names what is missing, and sends nothing', async () => {
    const { user } = await renderWithProviders(
      { name: 'DealerProfile' },
      { signedInAs: createProfile() },
    );

    await user.press(await findButton('Create dealer profile'));

    expect(await screen.findByText('Enter your business name')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one category')).toBeOnTheScreen();
    expect(screen.getByText('Add the suburb or town of your yard')).toBeOnTheScreen();
    expect(mockApi.history.put).toEqual([]);
  });

  it('saves the device’s position with its nearest locality', async () => {
    const services = createFakeServices();
    const coordinates = { lat: -37.7612, lng: 175.2433 };
    services.location.requestPosition.mockResolvedValue({ status: 'granted', coordinates });
    const locality = { name: 'Hamilton', region: 'Waikato', postcode: '3200', country: 'NZ' };
    mockApi.onGet('/localities').reply(200, { results: [{ ...locality, lat: -37.8, lng: 175.3 }] });
    mockApi.onPut('/me/dealer').reply(200, createDealerProfile().dealer);
    const { user } = await renderWithProviders(
      { name: 'DealerProfile' },
      { signedInAs: createDealerProfile(), services },
    );
    await user.press(await findButton('Use current location'));
    await screen.findByText('Hamilton, Waikato 3200');

    await user.press(await findButton('Save'));

    await waitFor(() =>
      expect(getSentBodies('put')).toMatchObject([
        { country: 'NZ', locality: 'Hamilton', ...coordinates },
      ]),
    );
  });

  it('links to Settings when the location permission is refused', async () => {
    const { user, services } = await renderWithProviders(
      { name: 'DealerProfile' },
      { signedInAs: createDealerProfile() },
    );

    await user.press(await findButton('Use current location'));
    await user.press(await findButton('Settings'));

    expect(services.linkOpener.openSettings).toHaveBeenCalled();
  });

  it('warns a verified dealer which changes remove the badge', async () => {
    const signedInAs = createDealerProfile({ is_verified: true });

    await renderWithProviders({ name: 'DealerProfile' }, { signedInAs });

    expect(await screen.findByText(/removes your Verified badge/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function confirmDeletion() {
    const { user } = await renderWithProviders(
      { name: 'DeleteAccount' },
      { signedInAs: createProfile() },
    );
    await user.press(await findButton('Delete my account'));
    await user.press(await findButton('Delete for good'));
  }

  it('signs out once the server has deleted the account', async () => {
    mockApi.onDelete('/me').reply(204);

    await confirmDeletion();

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(getIsSignedIn()).toBe(false);
  });

  it('stays signed in and says why when the server is unreachable', async () => {
    mockApi.onDelete('/me').networkError();

    await confirmDeletion();

    expect(await screen.findByText(/We can’t reach Haulyard/)).toBeOnTheScreen();
    expect(getIsSignedIn()).toBe(true);
  });
});
