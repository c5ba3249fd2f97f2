import { BrowserMap } from './BrowserMap';
import { browserConnectivity } from './connectivity';
import { browserLinkOpener } from './linkOpener';
import { browserLocation } from './location';
import type { DeviceServices } from '../../src/services/device/DeviceServices';

export const browserServices: DeviceServices = {
  connectivity: browserConnectivity,
  linkOpener: browserLinkOpener,
  location: browserLocation,
  MapView: BrowserMap,
};
