import { Platform } from 'react-native';

import { expoConnectivity } from './connectivity';
import { expoLinkOpener } from './linkOpener';
import { expoLocation } from './location';
import { NativeMap } from './NativeMap';
import { getBuildSettings } from '../../settings';
import type { DeviceServices } from '../DeviceServices';

// On Android, MapView crashes without a Google Maps key (react-native-maps#5611).
const canShowMap = Platform.OS !== 'android' || getBuildSettings().hasAndroidMapsKey === true;

export const expoServices: DeviceServices = {
  connectivity: expoConnectivity,
  linkOpener: expoLinkOpener,
  location: expoLocation,
  MapView: canShowMap ? NativeMap : null,
};
