import type { Platform as EnginePlatform } from '@bulkhead/client/platform';
import { Platform } from 'react-native';
import { getManufacturerSync, getModel } from 'react-native-device-info';

/** The model, because the name that its owner gave a phone is more than the server needs. */
export const describeDevice = (): EnginePlatform['device'] =>
  Platform.OS === 'ios'
    ? { name: getModel(), platform: 'ios' }
    : { name: `${getManufacturerSync()} ${getModel()}`, platform: 'android' };
