import { Platform } from 'react-native';

import { expoConnectivity } from './connectivity';
import { expoDocuments } from './documents';
import { expoFileStorage } from './fileStorage';
import { expoFileUploader } from './fileUploader';
import { expoLinkOpener } from './linkOpener';
import { expoLocation } from './location';
import { expoMediaPicker } from './mediaPicker';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMap } from './NativeMap';
import { getBuildSettings } from '../../settings';
import type { DeviceServices } from '../DeviceServices';
import { expoPush } from './push';
import { expoSecureStorage } from './secureStorage';
import { expoSignInBrowser } from './signInBrowser';

// On Android, MapView crashes without a Google Maps key (react-native-maps#5611).
const canShowMap = Platform.OS !== 'android' || getBuildSettings().hasAndroidMapsKey === true;

export const expoServices: DeviceServices = {
  connectivity: expoConnectivity,
  DatePicker: NativeDatePicker,
  documents: expoDocuments,
  fileStorage: expoFileStorage,
  fileUploader: expoFileUploader,
  linkOpener: expoLinkOpener,
  location: expoLocation,
  mediaPicker: expoMediaPicker,
  MapView: canShowMap ? NativeMap : null,
  push: expoPush,
  secureStorage: expoSecureStorage,
  signInBrowser: expoSignInBrowser,
};
