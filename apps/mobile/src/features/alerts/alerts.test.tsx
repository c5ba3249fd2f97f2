import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SavedSearch } from './queries';
import { navigationRef } from '../../navigation/navigationRef';
import { acceptSignIn, createProfile } from '../../testing/accounts';
import { createSavedSearch } from '../../testing/alertFactory';
import { createFakePushGateway } from '../../testing/fakePushGateway';
import { createClientError, createPage, getSentBodies, mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';

const LIST_URL = '/me/saved-searches';
const signedInAs = createProfile();
const filters = { make: ['Kenworth'], subcategory: ['prime_mover'] };

/** Serves the list, and applies each create, edit and deletion to it. */
function serveSavedSearches(searches: SavedSearch[]) {
  mockApi.onGet(LIST_URL).reply(() => [200, createPage(searches)]);
  mockApi.onPost(LIST_URL).reply(({ data }) => {
    searches = [createSavedSearch({ id: JSON.parse(data).id })];
    return [201, searches[0]];
  });
  mockApi.onPatch(`${LIST_URL}/search-1`).reply(({ data }) => {
    searches = [{ ...searches[0], ...JSON.parse(data) }];
    return [200, searches[0]];
  });
  mockApi.onDelete(`${LIST_URL}/search-1`).reply(() => {
    searches = [];
    return [204];
  });
}

async function setSwitch(name: string, isOn: boolean) {
  const control = await screen.findByRole('switch', { name });
  await act(async () => fireEvent(control, 'valueChange', isOn));
}

beforeEach(() => {
  const emptyResults = { ...createPage([]), interpretation: null, relaxations: [] };
  mockApi.onGet(/^\/(listings|parts)$/).reply(200, emptyResults);
  mockApi.onPut('/me/push-token').reply(204);
});

describe('Save search', () => {
  const resultsRoute = { name: 'Results', params: filters } as const;
  const findSaveButton = () => screen.findByRole('button', { name: 'Save search' });

  beforeEach(() => serveSavedSearches([]));

  it('saves a guest’s search after sign-in, under the suggested name', async () => {
    const { user, services } = await renderWithProviders(resultsRoute);
    acceptSignIn(services.signInBrowser);

    await user.press(await findSaveButton());

    expect(await screen.findByText('Search saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kenworth prime movers');
    expect(getSentBodies('post', LIST_URL)[0]).toMatchObject({ filters });
  });

  it('saves a parts search in the parts category', async () => {
    const { user } = await renderWithProviders(
      { name: 'PartsSearch', params: { q: 'turbo' } },
      { signedInAs },
    );

    await user.press(await findSaveButton());

    expect(getSentBodies('post', LIST_URL)[0]).toMatchObject({
      query: 'turbo',
      filters: { category: ['parts'] },
    });
  });

  it('asks for permission and sends the token', async () => {
    const { user } = await renderWithProviders(resultsRoute, { signedInAs });

    await user.press(await findSaveButton());

    await waitFor(() => expect(mockApi.history.put).toMatchObject([{ url: '/me/push-token' }]));
  });

  it('keeps the alert and links to Settings when permission is refused', async () => {
    const push = createFakePushGateway({ promptResult: 'denied' });
    const { user, services } = await renderWithProviders(resultsRoute, {
      signedInAs,
      services: { push },
    });

    await user.press(await findSaveButton());
    await user.press(await screen.findByRole('button', { name: 'Settings' }));

    expect(screen.getByRole('switch', { name: 'Instant push' })).toBeChecked();
    expect(services.linkOpener.openSettings).toHaveBeenCalled();
  });

  it('says when the search was already saved', async () => {
    mockApi.onPost(LIST_URL).reply(200, createSavedSearch());
    const { user } = await renderWithProviders(resultsRoute, { signedInAs });

    await user.press(await findSaveButton());

    expect(await screen.findByText('Already saved')).toBeOnTheScreen();
  });

  it('shows the server’s refusal at the limit', async () => {
    const detail = 'You can save up to 25 searches. Delete one first.';
    mockApi.onPost(LIST_URL).reply(400, createClientError('limit_reached', detail));
    const { user } = await renderWithProviders(resultsRoute, { signedInAs });

    await user.press(await findSaveButton());

    expect(await screen.findByText(detail)).toBeOnTheScreen();
  });
});

describe('Alerts', () => {
  const renderAlerts = () => renderWithProviders({ name: 'Alerts' }, { signedInAs });
  const findEditButton = () => screen.findByRole('button', { name: /^Rename or delete/ });

  it('lists the searches of every page', async () => {
    const secondSearch = createSavedSearch({ id: 'search-2', name: 'Volvo FH16' });
    mockApi
      .onGet(LIST_URL)
      .reply(({ params }) => [
        200,
        params.page === 1
          ? createPage([createSavedSearch()], { next: '?page=2' })
          : createPage([secondSearch]),
      ]);

    await renderAlerts();

    expect(await screen.findByText('2 saved searches')).toBeOnTheScreen();
  });

  it('opens a search’s results and resets its new matches', async () => {
    serveSavedSearches([createSavedSearch({ new_match_count: 3 })]);
    const { user } = await renderAlerts();

    await user.press(await screen.findByRole('button', { name: /3 new matches/ }));

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Results', params: filters });
    expect(mockApi.history.post).toMatchObject([{ url: `${LIST_URL}/search-1/mark-viewed` }]);
  });

  it('asks for permission when instant push is switched on', async () => {
    serveSavedSearches([createSavedSearch({ instant_push: false })]);
    const { services } = await renderAlerts();

    await setSwitch('Instant push', true);

    await waitFor(() => expect(services.push.register).toHaveBeenCalled());
  });

  it('shows a switch changed offline at once, and sends it on reconnecting', async () => {
    serveSavedSearches([createSavedSearch()]);
    const { services } = await renderAlerts();
    await findEditButton();
    await act(async () => services.connectivity.setOnline(false));

    await setSwitch('Weekly digest', false);
    expect(screen.getByRole('switch', { name: 'Weekly digest' })).not.toBeChecked();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
    await act(async () => services.connectivity.setOnline(true));

    await waitFor(() => expect(getSentBodies('patch')).toEqual([{ weekly_digest: false }]));
  });

  it('renames a search', async () => {
    serveSavedSearches([createSavedSearch()]);
    const { user } = await renderAlerts();

    await user.press(await findEditButton());
    await user.paste(screen.getByLabelText('Name'), 'Next truck');
    await user.press(screen.getByRole('button', { name: 'Done' }));

    expect(await screen.findByText('Next truck')).toBeOnTheScreen();
    await waitFor(() => expect(getSentBodies('patch')).toEqual([{ name: 'Next truck' }]));
  });

  it('deletes a search after confirmation', async () => {
    serveSavedSearches([createSavedSearch()]);
    const { user } = await renderAlerts();

    await user.press(await findEditButton());
    await user.press(screen.getByRole('button', { name: 'Delete search' }));
    await user.press(await screen.findByRole('button', { name: 'Delete' }));

    expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
    await waitFor(() => expect(mockApi.history.delete).toHaveLength(1));
  });
});

describe('a batched alert', () => {
  const route = { name: 'SavedSearch', params: { savedSearchId: 'search-1' } } as const;

  it('replaces its own route with the search’s results', async () => {
    mockApi.onGet(`${LIST_URL}/search-1`).reply(200, createSavedSearch());

    await renderWithProviders(route, { signedInAs });

    await waitFor(() =>
      expect(navigationRef.getRootState()?.routes).toMatchObject([
        { name: 'Main' },
        { name: 'Results', params: filters },
      ]),
    );
  });

  it('says when the search was deleted', async () => {
    mockApi.onGet(`${LIST_URL}/search-1`).reply(404);

    await renderWithProviders(route, { signedInAs });

    expect(await screen.findByText('This search was deleted')).toBeOnTheScreen();
  });
});
