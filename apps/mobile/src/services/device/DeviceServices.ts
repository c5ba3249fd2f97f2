import { type ComponentType, createContext, use } from 'react';

import type { Connectivity } from './connectivity';
import type { DatePickerProps } from './datePicker';
import type { Documents } from './documents';
import type { FileStorage } from './fileStorage';
import type { FileUploader } from './fileUploader';
import type { LinkOpener } from './linkOpener';
import type { LocationService } from './location';
import type { MapProps } from './map';
import type { MediaPicker } from './mediaPicker';
import type { PushGateway } from './push';
import type { SecureStorage } from './secureStorage';
import type { SignInBrowser } from './signInBrowser';

/** What the app needs from the device. Each entry point passes its own set to `<App>`. */
export type DeviceServices = {
  connectivity: Connectivity;
  DatePicker: ComponentType<DatePickerProps>;
  documents: Documents;
  fileStorage: FileStorage;
  fileUploader: FileUploader;
  linkOpener: LinkOpener;
  location: LocationService;
  mediaPicker: MediaPicker;
  /** Null where no map can be shown: an Android build without a Google Maps key. */
  MapView: ComponentType<MapProps> | null;
  push: PushGateway;
  secureStorage: SecureStorage;
  signInBrowser: SignInBrowser;
};

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) throw new Error('useDeviceServices requires a DeviceServicesContext provider');
  return services;
}
