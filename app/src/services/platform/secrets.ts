import type { Secrets } from '@bulkhead/client/platform';
import { fromBase64Url, toBase64Url } from '@bulkhead/protocol/values';
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  type SetOptions,
} from 'react-native-keychain';

/** One keychain entry for each name, guarded as `options` says. */
export const keychainSecrets = (options: SetOptions): Secrets => ({
  async get(service) {
    const entry = await getGenericPassword({ ...options, service });
    return entry ? fromBase64Url(entry.password) : null;
  },
  async set(service, value) {
    const saved = await setGenericPassword(service, toBase64Url(value), { ...options, service });
    if (!saved) throw new Error('The keychain refused a secret');
  },
  async delete(service) {
    await resetGenericPassword({ service });
  },
});

/** Readable while the phone is locked, so that messages arrive. It never moves to another phone. */
export const secrets = keychainSecrets({
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
});

export async function deleteAllSecrets(): Promise<void> {
  const services = await getAllGenericPasswordServices({ skipUIAuth: true });
  for (const service of services) await secrets.delete(service);
}
