import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { expoConnectivity } from './connectivity';
import { expoLinkOpener } from './linkOpener';
import { expoLocation, POSITION_TIMEOUT_MS } from './location';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getProviderStatusAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

describe('location', () => {
  const getCurrentPosition = jest.mocked(Location.getCurrentPositionAsync);
  const setPermission = (granted: boolean) => {
    const permission = { granted } as Location.LocationPermissionResponse;
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission);
  };

  afterEach(() => jest.useRealTimers());

  it('returns the coordinates when permitted', async () => {
    setPermission(true);
    getCurrentPosition.mockResolvedValue({
      coords: { latitude: -32.2, longitude: 148.6 },
    } as Location.LocationObject);

    expect(await expoLocation.requestPosition()).toEqual({
      status: 'granted',
      coordinates: { lat: -32.2, lng: 148.6 },
    });
  });

  it('is denied when the permission is refused', async () => {
    setPermission(false);

    expect(await expoLocation.requestPosition()).toEqual({ status: 'denied' });
  });

  it('is unavailable when location services are off', async () => {
    setPermission(true);
    getCurrentPosition.mockRejectedValue(new Error('Location services are disabled'));

    expect(await expoLocation.requestPosition()).toEqual({ status: 'unavailable' });
  });

  it.each([true, false])(
    'can locate without a prompt only with Android’s network provider (%s)',
    async (networkAvailable) => {
      setPermission(true);
      jest.mocked(Location.getProviderStatusAsync).mockResolvedValue({
        locationServicesEnabled: true,
        backgroundModeEnabled: false,
        networkAvailable,
      });

      expect(await expoLocation.canLocateWithoutPrompt()).toBe(networkAvailable);
    },
  );

  it('is unavailable when no fix arrives before the timeout', async () => {
    jest.useFakeTimers();
    setPermission(true);
    getCurrentPosition.mockReturnValue(new Promise(() => {}));

    const resultPromise = expoLocation.requestPosition();
    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

    expect(await resultPromise).toEqual({ status: 'unavailable' });
  });
});

describe('connectivity', () => {
  const initialState = Promise.resolve({ isConnected: false });
  beforeEach(() => jest.mocked(getNetworkStateAsync).mockReturnValue(initialState));

  it('reports the initial state', async () => {
    const listener = jest.fn();

    expoConnectivity.subscribe(listener);
    await initialState;

    expect(listener.mock.calls).toEqual([[false]]);
  });

  it('reads the state again when the app returns to the foreground', async () => {
    const listener = jest.fn();
    expoConnectivity.subscribe(listener);
    const resumedState = Promise.resolve({ isConnected: true });
    jest.mocked(getNetworkStateAsync).mockReturnValue(resumedState);

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
    await resumedState;

    expect(listener).toHaveBeenLastCalledWith(true);
  });

  it('ignores an initial state that arrives after a change', async () => {
    const listener = jest.fn();

    expoConnectivity.subscribe(listener);
    jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: true });
    await initialState;

    expect(listener.mock.calls).toEqual([[true]]);
  });
});

it('resolves to false for a link that no app handles', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No activity found'));

  expect(await expoLinkOpener.open('tel:+61491570006')).toBe(false);
});
