import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

export async function requestMicrophone(): Promise<boolean> {
  const android = Platform.OS === 'android';
  const answer = await request(
    android ? PERMISSIONS.ANDROID.RECORD_AUDIO : PERMISSIONS.IOS.MICROPHONE,
  );
  if (answer !== RESULTS.GRANTED) return false;
  // Without it Android hides Bluetooth headsets, but the call works either way.
  if (android) await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
  return true;
}

/** Null where an app cannot open its own settings. */
export const openMicrophoneSettings: (() => Promise<void>) | null = () =>
  openSettings('application');
