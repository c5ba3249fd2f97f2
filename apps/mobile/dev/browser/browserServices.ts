import { BrowserMap } from './BrowserMap';
import { browserConnectivity } from './connectivity';
import { browserDocuments } from './documents';
import { browserFileStorage } from './fileStorage';
import { browserFileUploader } from './fileUploader';
import { browserLinkOpener } from './linkOpener';
import { browserLocation } from './location';
import { browserMediaPicker } from './mediaPicker';
import { browserSecureStorage } from './secureStorage';
import { browserSignInBrowser } from './signInBrowser';
import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { emitScriptedPush, fakePush } from '../fakePush';
import { BrowserDatePicker } from './BrowserDatePicker';

// Makes emitScriptedPush() callable from the browser's console.
Object.assign(globalThis, { emitScriptedPush });

export const browserServices: DeviceServices = {
  connectivity: browserConnectivity,
  DatePicker: BrowserDatePicker,
  documents: browserDocuments,
  fileStorage: browserFileStorage,
  fileUploader: browserFileUploader,
  linkOpener: browserLinkOpener,
  location: browserLocation,
  mediaPicker: browserMediaPicker,
  MapView: BrowserMap,
  push: fakePush,
  secureStorage: browserSecureStorage,
  signInBrowser: browserSignInBrowser,
};
