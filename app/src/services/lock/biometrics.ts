import Biometrics from 'react-native-biometrics';
import { ACCESS_CONTROL, ACCESSIBLE, STORAGE_TYPE } from 'react-native-keychain';
import { t } from '../../translations';
import { keychainSecrets } from '../platform/secrets';

export const biometricsAvailable = async (): Promise<boolean> =>
  (await new Biometrics().isSensorAvailable()).available;

/** The keystore itself asks for the fingerprint or face, so no check in the app can be skipped. */
export const biometricSecrets = keychainSecrets({
  accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM,
  authenticationPrompt: { title: t('device.lock.unlock'), cancel: t('common.cancel') },
});
