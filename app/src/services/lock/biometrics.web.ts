/** A browser has no keystore entry that a fingerprint guards. */
import type { Secrets } from '@bulkhead/client/platform';

export const biometricsAvailable = (): Promise<boolean> => Promise.resolve(false);

export const biometricSecrets: Secrets = {
  get: () => Promise.resolve(null),
  set: () => Promise.reject(new Error('A browser cannot unlock with biometrics')),
  delete: () => Promise.resolve(),
};
