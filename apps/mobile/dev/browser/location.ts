import type { LocationService } from '../../src/services/device/location';

const POSITION_TIMEOUT_MS = 12_000;

export const browserLocation: LocationService = {
  requestPosition: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'granted',
            coordinates: { lat: coords.latitude, lng: coords.longitude },
          }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: POSITION_TIMEOUT_MS },
      ),
    ),

  async canLocateWithoutPrompt() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted';
  },
};
