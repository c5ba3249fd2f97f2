import { Pressable, View } from 'react-native';

import { createFakeMediaServices } from './fakeMediaServices';
import { createFakePushGateway } from './fakePushGateway';
import type { DatePickerProps } from '../services/device/datePicker';
import type { DeviceServices } from '../services/device/DeviceServices';
import type { Documents } from '../services/device/documents';
import type { LinkOpener } from '../services/device/linkOpener';
import type { LocationService } from '../services/device/location';
import type { MapProps } from '../services/device/map';
import type { SecureStorage } from '../services/device/secureStorage';
import type { SignInBrowser } from '../services/device/signInBrowser';

export function createFakeConnectivity(isInitiallyOnline = true) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** Renders each marker as a button. `fireEvent(map, 'regionChange', region)` moves the map. */
function FakeMap({ markers, ...props }: MapProps) {
  return (
    <View testID="map" {...props}>
      {markers.map(({ key, label, content, onPress }) => (
        <Pressable key={key} role="button" aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

/** `fireEvent(picker, 'select', '2027-03-01')` reaches the `onSelect` prop. */
function FakeDatePicker(_props: DatePickerProps) {
  return <View testID="date-picker" />;
}

/** A device that is online and has refused location access. */
export function createFakeServices() {
  return {
    ...createFakeMediaServices(),
    connectivity: createFakeConnectivity(),
    DatePicker: FakeDatePicker,
    documents: jest.mocked<Documents>({
      pick: jest.fn().mockResolvedValue(null),
      share: jest.fn().mockResolvedValue(undefined),
    }),
    linkOpener: jest.mocked<LinkOpener>({
      open: jest.fn().mockResolvedValue(true),
      openSettings: jest.fn().mockResolvedValue(undefined),
    }),
    location: jest.mocked<LocationService>({
      requestPosition: jest.fn().mockResolvedValue({ status: 'denied' }),
      canLocateWithoutPrompt: jest.fn().mockResolvedValue(false),
    }),
    MapView: FakeMap as DeviceServices['MapView'],
    push: createFakePushGateway(),
    secureStorage: createFakeSecureStorage(),
    signInBrowser: jest.mocked<SignInBrowser>({
      redirectUri: 'app.haulyard://sign-in',
      open: jest.fn().mockResolvedValue(null),
      subscribe: jest.fn(() => () => {}),
    }),
  } satisfies DeviceServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
