import { useEffect } from 'react';

import { fetchNearestLocality } from '../../components/location/localityQueries';
import { reportError } from '../../services/crashReports';
import { useDeviceServices } from '../../services/device/DeviceServices';
import type { Coordinates, LocationService } from '../../services/device/location';
import {
  getSearchOrigin,
  type SearchOrigin,
  setSearchOrigin,
  useSearchOrigin,
} from '../../store/searchOrigin';

const UNNAMED_PLACE_LABEL = 'your location';

/** About 100 m: enough for distances, and less revealing than the device's full precision. */
const roundDegrees = (degrees: number) => Number(degrees.toFixed(3));

/** Names a device position after its nearest town, when the server can. */
export async function createDeviceOrigin(position: Coordinates): Promise<SearchOrigin> {
  const coordinates = { lat: roundDegrees(position.lat), lng: roundDegrees(position.lng) };
  const locality = await fetchNearestLocality(coordinates).catch(() => null);
  return { ...coordinates, label: locality?.label ?? UNNAMED_PLACE_LABEL, source: 'device' };
}

async function refreshDeviceOrigin(location: LocationService): Promise<void> {
  if (!(await location.canLocateWithoutPrompt())) return;
  const result = await location.requestPosition();
  if (result.status !== 'granted') return;

  const origin = await createDeviceOrigin(result.coordinates);
  // An unnamed origin usually means no connection, and the stored results belong to the old one.
  const isNamed = origin.label !== UNNAMED_PLACE_LABEL;
  if (isNamed && getSearchOrigin()?.source === 'device') setSearchOrigin(origin);
}

/** Updates an origin that came from the device when the app starts. It never prompts. */
export function useDeviceOriginRefresh(): void {
  const { location } = useDeviceServices();
  const isDeviceOrigin = useSearchOrigin()?.source === 'device';

  useEffect(() => {
    if (isDeviceOrigin) refreshDeviceOrigin(location).catch(reportError);
  }, [isDeviceOrigin, location]);
}
