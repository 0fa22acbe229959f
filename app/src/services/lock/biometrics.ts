/** The keystore itself asks for the fingerprint or face, so no check in the app can be skipped. */
import type { Secrets } from '@bulkhead/client/platform';
import { seal, unseal, utf8 } from '@bulkhead/crypto';
import { Platform } from 'react-native';
import Biometrics from 'react-native-biometrics';
import { ACCESS_CONTROL, ACCESSIBLE } from 'react-native-keychain';
import { t } from '../../translations';
import { primitives } from '../platform/primitives';
import { keychainSecrets, secrets } from '../platform/secrets';

const sensor = new Biometrics({ allowDeviceCredentials: false });

export const biometricsAvailable = async (): Promise<boolean> =>
  (await sensor.isSensorAvailable()).available;

const onIos = keychainSecrets({
  accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  authenticationPrompt: { title: t('device.lock.unlock'), cancel: t('common.cancel') },
});

/** An RSA PKCS #1 signature is the same each time, and only the keystore can make it. */
async function keyFromSignature(name: string): Promise<Uint8Array> {
  const { signature } = await sensor.createSignature({
    payload: name,
    promptMessage: t('device.lock.unlock'),
    cancelButtonText: t('common.cancel'),
  });
  if (!signature) throw new Error('The biometric prompt was cancelled');
  return primitives.sha256(utf8(signature));
}

/**
 * On Android a keychain entry also opens for five seconds after the phone's own PIN, and outlives
 * a newly enrolled finger. The signing key of react-native-biometrics does neither.
 */
const onAndroid: Secrets = {
  async get(name) {
    const sealed = await secrets.get(name);
    try {
      return sealed && (await unseal(primitives, await keyFromSignature(name), sealed, utf8(name)));
    } catch (error) {
      if (/invalidated/i.test(String(error))) return null;
      throw error;
    }
  },
  async set(name, value) {
    await sensor.createKeys();
    await secrets.set(
      name,
      await seal(primitives, await keyFromSignature(name), value, utf8(name)),
    );
  },
  async delete(name) {
    await secrets.delete(name);
    await sensor.deleteKeys();
  },
};

export const biometricSecrets = Platform.OS === 'android' ? onAndroid : onIos;
