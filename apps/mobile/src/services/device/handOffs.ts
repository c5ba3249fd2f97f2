import { Platform } from 'react-native';

import { useDeviceServices } from './DeviceServices';
import type { Coordinates } from './location';
import { useToast } from '../../components/ui/Toast';

function buildMapsUrl({ lat, lng }: Coordinates, label: string): string {
  // Parentheses end a geo: URI's label, and encodeURIComponent leaves them as they are.
  const encodedLabel = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lng}&q=${encodedLabel}`
    : `geo:${lat},${lng}?q=${lat},${lng}(${encodedLabel})`;
}

function buildMailUrl(address: string, subject: string): string {
  const encodedAddress = encodeURIComponent(address).replace('%40', '@');
  return `mailto:${encodedAddress}?subject=${encodeURIComponent(subject)}`;
}

/** Opens the dialler, mail, maps, browser or settings. Without such an app, it shows the details. */
export function useHandOffs() {
  const { linkOpener } = useDeviceServices();
  const showToast = useToast();
  const openUrl = async (url: string, failureMessage: string) => {
    if (!(await linkOpener.open(url))) showToast({ tone: 'error', message: failureMessage });
  };

  return {
    callPhone: (phone: string) =>
      openUrl(`tel:${phone}`, `This device can’t make calls. The number is ${phone}.`),
    composeEmail: (address: string, subject: string) =>
      openUrl(buildMailUrl(address, subject), `No email app is set up. The address is ${address}.`),
    openMaps: (coordinates: Coordinates, label: string) =>
      openUrl(buildMapsUrl(coordinates, label), `No maps app is installed. Head for ${label}.`),
    openWebsite: (url: string) => openUrl(url, `We couldn’t open ${url}.`),
    openSettings: () => void linkOpener.openSettings(),
  };
}
