import { DevSettings } from 'react-native';

import { emitScriptedPush, fakePush } from './fakePush';
import type { DeviceServices } from '../src/services/device/DeviceServices';
import { expoServices } from '../src/services/device/expo/expoServices';

DevSettings.addMenuItem('Send a scripted push', () => void emitScriptedPush());

export const phoneServices: DeviceServices = { ...expoServices, push: fakePush };
