import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { AppLock } from '../../src/lock/appLock.ts';
import { Signal } from '../../src/observable.ts';
import type { TestDevice } from '../support/device.ts';

const keystoreOver = (entries: Map<string, Uint8Array>) => ({
  get: async (name: string) => entries.get(name) ?? null,
  set: async (name: string, value: Uint8Array) => void entries.set(name, value),
  delete: async (name: string) => void entries.delete(name),
});

/** The app lock over a stopped device's keystore. */
export async function appLockOf({ secrets, clock }: TestDevice): Promise<AppLock> {
  const lock = new AppLock({
    primitives: nodePrimitives,
    clock,
    secrets: keystoreOver(secrets),
    biometricSecrets: keystoreOver(new Map()),
    inForeground: new Signal(true),
  });
  await lock.load(() => Promise.reject(new Error('The lock erased the device')));
  return lock;
}
