import type { DeviceServices } from '../src/services/device/DeviceServices';
import { expoServices } from '../src/services/device/expo/expoServices';

export const phoneServices: DeviceServices = { ...expoServices };
