import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { OutboxRequest } from './entries';
import { enqueueRequest, getOutboxEntries, useOutboxResponseHandler } from './outbox';
import { OutboxRefusals } from './OutboxRefusals';
import { createProfile } from '../../testing/accounts';
import { createFakeConnectivity } from '../../testing/fakeServices';
import { killApp } from '../../testing/killApp';
import { createValidationError, mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { CACHE_KEYS } from '../storage';

const handleResponse = jest.fn();

function OutboxConsumer() {
  useOutboxResponseHandler(handleResponse);
  return <OutboxRefusals />;
}

function renderOutbox({ isOnline = true } = {}) {
  return renderWithProviders(<OutboxConsumer />, {
    signedInAs: createProfile(),
    services: { connectivity: createFakeConnectivity(isOnline) },
  });
}

function enqueuePut(url: string, overrides: Partial<OutboxRequest> = {}) {
  const request = { resourceKey: url, method: 'put', url, description: `Edit ${url}` } as const;
  return act(() => enqueueRequest({ ...request, ...overrides }));
}

const getSentUrls = () => mockApi.history.put.map(({ url }) => url);
const waitUntilEmpty = () => waitFor(() => expect(getOutboxEntries()).toEqual([]));

afterEach(() => jest.useRealTimers());

it('replays offline edits in order on reconnect', async () => {
  mockApi.onPut().reply(204);
  const { services } = await renderOutbox({ isOnline: false });
  for (const url of ['/first', '/second', '/third']) await enqueuePut(url);
  expect(getSentUrls()).toEqual([]);

  await act(async () => services.connectivity.setOnline(true));

  await waitUntilEmpty();
  expect(getSentUrls()).toEqual(['/first', '/second', '/third']);
});

it('sends again a request that was in flight when the app was killed', async () => {
  mockApi.onPut().replyOnce(() => new Promise(() => {}));
  mockApi.onPut().replyOnce(204);
  await renderOutbox();
  await enqueuePut('/first');
  await waitFor(() => expect(getSentUrls()).toEqual(['/first']));
  killApp();

  await renderOutbox();

  await waitUntilEmpty();
  expect(getSentUrls()).toEqual(['/first', '/first']);
});

it('passes the response to its handlers', async () => {
  mockApi.onPut().reply(200, { id: 1 });
  await renderOutbox();

  await enqueuePut('/first');

  await waitUntilEmpty();
  expect(handleResponse.mock.calls).toMatchObject([[{ url: '/first' }, { id: 1 }]]);
});

it.each([
  ['a network error', () => mockApi.onPut().networkErrorOnce()],
  ['a 503', () => mockApi.onPut().replyOnce(503)],
  ['a 429', () => mockApi.onPut().replyOnce(429)],
])('retries after %s, once the backoff has passed', async (_name, failOnce) => {
  failOnce();
  mockApi.onPut().replyOnce(204);
  await renderOutbox();
  jest.useFakeTimers();

  await enqueuePut('/first');
  await act(() => jest.advanceTimersByTimeAsync(400));
  expect(getSentUrls()).toHaveLength(1);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(getOutboxEntries()).toEqual([]);
});

it('sends another resource’s edit while one keeps getting a server fault', async () => {
  mockApi.onPut('/first').reply(500).onPut('/second').reply(204);
  await renderOutbox();

  await enqueuePut('/first');
  await enqueuePut('/second');

  await waitFor(() => expect(getOutboxEntries()).toMatchObject([{ url: '/first' }]));
});

it('treats a 404 to a delete as done', async () => {
  await renderOutbox();

  await enqueuePut('/first', { method: 'delete' });

  await waitUntilEmpty();
  expect(mockApi.history.delete).toHaveLength(1);
});

describe('on a full device', () => {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const storeItem = setItem.getMockImplementation()!;
  afterEach(() => setItem.mockImplementation(storeItem));

  it('evicts cached listings to store an edit', async () => {
    const cacheKey = `${CACHE_KEYS.watchedListings}listing-1`;
    await AsyncStorage.setItem(cacheKey, '{}');
    await renderOutbox({ isOnline: false });
    setItem.mockImplementation(async (key, value) => {
      if (await AsyncStorage.getItem(cacheKey)) throw new Error('SQLITE_FULL');
      await storeItem(key, value);
    });

    await enqueuePut('/first');
    killApp();
    await renderOutbox({ isOnline: false });

    expect(getOutboxEntries()).toMatchObject([{ url: '/first' }]);
  });

  it('sends an edit although no write succeeds', async () => {
    mockApi.onPut().reply(204);
    const { services } = await renderOutbox({ isOnline: false });
    await enqueuePut('/first');
    setItem.mockImplementation(async (key, value) => {
      if (key === 'haulyard.outbox') throw new Error('SQLITE_FULL');
      await storeItem(key, value);
    });

    await act(async () => services.connectivity.setOnline(true));

    await waitUntilEmpty();
    expect(getSentUrls()).toEqual(['/first']);
  });
});

describe('a refusal', () => {
  async function renderRefusal() {
    mockApi.onPut('/first').replyOnce(400, createValidationError({ year: 'Enter a year' }));
    mockApi.onPut().reply(204);
    const rendered = await renderOutbox();
    await enqueuePut('/first');
    await screen.findByText('Enter a year');
    return rendered;
  }

  it('is shown, and does not block an unrelated edit', async () => {
    await renderRefusal();

    await enqueuePut('/second');

    await waitFor(() => expect(getSentUrls()).toEqual(['/first', '/second']));
    expect(screen.getByText('Enter a year')).toBeOnTheScreen();
  });

  it('is still shown after a restart', async () => {
    await renderRefusal();
    killApp();

    await renderOutbox();

    expect(screen.getByText('Enter a year')).toBeOnTheScreen();
  });

  it('can be sent again', async () => {
    const { user } = await renderRefusal();

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    await waitUntilEmpty();
    expect(getSentUrls()).toEqual(['/first', '/first']);
  });

  it('can be discarded', async () => {
    const { user } = await renderRefusal();

    await user.press(screen.getByRole('button', { name: 'Discard' }));
    await user.press(screen.getByRole('button', { name: 'Discard change' }));

    expect(getOutboxEntries()).toEqual([]);
  });
});
