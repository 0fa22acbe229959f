import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { reportFault } from '../platform/faults';
import { settings } from '../platform/settings';

const BLUETOOTH_ASKED = 'calls.bluetoothAsked';

/**
 * Without it Android hides Bluetooth headsets, but the call works either way. Once only, since even
 * a request that is refused for good opens a system screen, which would delay answering each call.
 */
async function askForBluetoothOnce(): Promise<void> {
  if (settings.getBoolean(BLUETOOTH_ASKED)) return;
  await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
  settings.set(BLUETOOTH_ASKED, true);
}

export async function requestMicrophone(): Promise<boolean> {
  const android = Platform.OS === 'android';
  const answer = await request(
    android ? PERMISSIONS.ANDROID.RECORD_AUDIO : PERMISSIONS.IOS.MICROPHONE,
  );
  if (answer !== RESULTS.GRANTED) return false;
  // Asking fails while there is no activity, as when a call is accepted from its notification.
  if (android) await askForBluetoothOnce().catch(reportFault);
  return true;
}

/** Null where an app cannot open its own settings. */
export const openMicrophoneSettings: (() => Promise<void>) | null = () =>
  openSettings('application');
