import * as Location from 'expo-location';

import { ensurePermission } from './permissions';
import type { LocationService } from '../location';

/** `getCurrentPositionAsync` has no timeout and can wait indefinitely indoors. */
export const POSITION_TIMEOUT_MS = 12_000;
const MAX_POSITION_AGE_MS = 2 * 60_000;

async function readPosition(): Promise<Location.LocationObject | null> {
  const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  if (recentPosition) return recentPosition;

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const expoLocation: LocationService = {
  async requestPosition() {
    const isGranted = await ensurePermission(
      Location.getForegroundPermissionsAsync,
      Location.requestForegroundPermissionsAsync,
    );
    if (!isGranted) return { status: 'denied' };

    // expo-location rejects when location services are switched off.
    const position = await readPosition().catch(() => null);
    if (!position) return { status: 'unavailable' };
    const { latitude, longitude } = position.coords;
    return { status: 'granted', coordinates: { lat: latitude, lng: longitude } };
  },

  async canLocateWithoutPrompt() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted) return false;
    // Without its network provider, Android shows a settings dialog before it reads the position.
    const { locationServicesEnabled, networkAvailable } = await Location.getProviderStatusAsync();
    return locationServicesEnabled && networkAvailable !== false;
  },
};
