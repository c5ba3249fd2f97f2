import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import type { PushEvent } from '../../services/device/push';
import { createProfile } from '../../testing/accounts';
import { createNotification } from '../../testing/alertFactory';
import { createFakePushGateway } from '../../testing/fakePushGateway';
import { createPage, getSentBodies, mockApi } from '../../testing/mockApi';
import { publishChange } from '../../testing/mockSocket';
import { renderWithProviders } from '../../testing/renderWithProviders';

const signedInAs = createProfile();
const LISTING_ROUTE = { name: 'ListingDetail', params: { listingId: 'listing-1' } };

const notification = createNotification();

function createPushEvent(type: PushEvent['type'], targetType = 'listing'): PushEvent {
  const data = {
    notification_id: 'notification-1',
    target_type: targetType,
    target_id: 'listing-1',
  };
  return { type, title: notification.title, body: notification.body, data };
}

function setUnreadCount(count: number) {
  mockApi.onGet('/me/notifications/unread-count').reply(200, { unread_count: count });
}

beforeEach(() => {
  setUnreadCount(1);
  mockApi.onGet('/me/notifications').reply(200, createPage([notification]));
  mockApi.onPost('/me/notifications/mark-read').reply(204);
  mockApi.onPut('/me/push-token').reply(204);
});

describe('the notification list', () => {
  it('updates the bell when the server announces a notification', async () => {
    await renderWithProviders({ name: 'Home' }, { signedInAs });
    await screen.findByRole('button', { name: 'Notifications, 1 unread' });

    setUnreadCount(2);
    await publishChange('notifications');

    expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible();
  });

  it('opens a notification’s target and marks it as read', async () => {
    const { user } = await renderWithProviders({ name: 'Notifications' }, { signedInAs });

    await user.press(await screen.findByRole('button', { name: /^Unread. New match/ }));

    expect(navigationRef.getCurrentRoute()).toMatchObject(LISTING_ROUTE);
    expect(getSentBodies('post')).toEqual([{ ids: ['notification-1'] }]);
  });

  it('marks all as read', async () => {
    const { user } = await renderWithProviders({ name: 'Notifications' }, { signedInAs });

    await user.press(await screen.findByRole('button', { name: 'Mark all read' }));

    expect(getSentBodies('post')).toEqual([{}]);
  });
});

describe('a push', () => {
  it('shows a toast in the foreground, which opens the listing', async () => {
    const { user, services } = await renderWithProviders({ name: 'Home' }, { signedInAs });

    await act(async () => services.push.emit(createPushEvent('received')));
    expect(screen.getByText(notification.title)).toBeVisible();
    await user.press(screen.getByRole('button', { name: 'View' }));

    expect(navigationRef.getCurrentRoute()).toMatchObject(LISTING_ROUTE);
  });

  it('opens the listing when tapped in the background', async () => {
    const { services } = await renderWithProviders({ name: 'Home' }, { signedInAs });

    await act(async () => services.push.emit(createPushEvent('tapped')));

    expect(navigationRef.getCurrentRoute()).toMatchObject(LISTING_ROUTE);
  });

  it.each([
    ['listing-2', ['listing-2', 'listing-1']],
    ['listing-1', ['listing-1']],
  ])('tapped while %s is open leaves %j in the stack', async (listingId, expectedIds) => {
    const route = { name: 'ListingDetail', params: { listingId } } as const;
    const { services } = await renderWithProviders(route, { signedInAs });

    await act(async () => services.push.emit(createPushEvent('tapped')));

    expect(navigationRef.getRootState()?.routes.slice(1)).toMatchObject(
      expectedIds.map((id) => ({ params: { listingId: id } })),
    );
  });

  it('opens the listing above Home when its tap launched the app', async () => {
    const push = createFakePushGateway({ launchEvent: createPushEvent('tapped') });

    await renderWithProviders({ name: 'Home' }, { signedInAs, services: { push } });

    await waitFor(() =>
      expect(navigationRef.getRootState()?.routes).toMatchObject([{ name: 'Main' }, LISTING_ROUTE]),
    );
  });

  it('opens the notification list for a target that this version does not know', async () => {
    const { services } = await renderWithProviders({ name: 'Home' }, { signedInAs });

    await act(async () => services.push.emit(createPushEvent('tapped', 'auction')));

    expect(navigationRef.getCurrentRoute()?.name).toBe('Notifications');
  });

  it('is ignored when its payload is not the server’s', async () => {
    const { services } = await renderWithProviders({ name: 'Home' }, { signedInAs });

    await act(async () => services.push.emit({ ...createPushEvent('tapped'), data: null }));

    expect(navigationRef.getCurrentRoute()?.name).toBe('Home');
  });
});

describe('the push token', () => {
  it('is sent at launch when permission was already given', async () => {
    const push = createFakePushGateway({ permission: 'granted' });

    await renderWithProviders({ name: 'Home' }, { signedInAs, services: { push } });

    await waitFor(() => expect(getSentBodies('put')).toMatchObject([{ token: 'device-token' }]));
  });

  it('is not asked for at launch', async () => {
    const { services } = await renderWithProviders({ name: 'Home' }, { signedInAs });
    await screen.findByRole('button', { name: 'Notifications, 1 unread' });

    expect(services.push.register).not.toHaveBeenCalled();
  });
});
