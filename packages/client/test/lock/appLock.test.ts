import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import {
  FIRST_UNLOCK_WAIT_MS,
  MAX_APP_PASSCODE_CHARACTERS,
  MAX_UNLOCK_ATTEMPTS,
  MIN_APP_PASSCODE_CHARACTERS,
  UNLOCK_ATTEMPTS_WITHOUT_WAIT,
} from '@bulkhead/protocol/limits/lock';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { AppLock } from '../../src/lock/appLock.ts';
import { Signal } from '../../src/observable.ts';
import { STORE_KEY_SECRET } from '../../src/store/openStore.ts';

const PASSCODE = 'correct horse';
const DAY_MS = 86_400_000;
const storeKey = nodePrimitives.randomBytes(32);

// scrypt has its own tests, and would make each of the many attempts here slow.
const primitives = {
  ...nodePrimitives,
  derivePasscodeKey: (passcode, salt) => nodePrimitives.hmac('sha256', salt, Buffer.from(passcode)),
};

function keystore() {
  const entries = new Map<string, Uint8Array>();
  return {
    entries,
    get: async (name) => entries.get(name) ?? null,
    set: async (name, value) => void entries.set(name, value),
    delete: async (name) => void entries.delete(name),
  };
}

async function deviceWithLock() {
  const device = {
    primitives,
    secrets: keystore(),
    biometricSecrets: keystore(),
    inForeground: new Signal(true),
    /** Time that passed while the app was suspended and its timers stood still. */
    sleptMs: 0,
    clock: {
      wall: () => Date.now(),
      monotonic: () => performance.now() + device.sleptMs,
      after(ms, callback) {
        const timer = setTimeout(callback, ms);
        return () => clearTimeout(timer);
      },
    },
    erase: vi.fn(async () => undefined),
    async launch(changes = {}) {
      const lock = new AppLock({ ...device, ...changes });
      await lock.load(device.erase);
      return lock;
    },
  };
  await device.secrets.set(STORE_KEY_SECRET, storeKey);
  const lock = await device.launch();
  await lock.enable(PASSCODE);
  return { device, lock };
}

const statusOf = (lock: AppLock) => lock.state.get().status;
const keyOf = async (lock: AppLock) => Uint8Array.from((await lock.secrets.get(STORE_KEY_SECRET))!);
const guess = (lock: AppLock, passcode = 'wrong') => lock.unlock(passcode).catch((error) => error);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('after a cold start only the passcode gives the store’s key', async () => {
  const { device } = await deviceWithLock();
  expect(Buffer.concat([...device.secrets.entries.values()]).includes(Buffer.from(storeKey))).toBe(
    false,
  );

  const lock = await device.launch();
  expect(statusOf(lock)).toBe('locked');
  await expect(keyOf(lock)).rejects.toThrow('locked');
  expect(await guess(lock)).toMatchObject({ attemptsLeft: MAX_UNLOCK_ATTEMPTS - 1 });
  await lock.unlock(PASSCODE);
  expect(await keyOf(lock)).toEqual(storeKey);
});

test('a changed passcode replaces the old one, and turning the lock off takes it', async () => {
  const { device, lock } = await deviceWithLock();
  await expect(lock.changePasscode('wrong', 'another one')).rejects.toThrow('Wrong passcode');
  await lock.changePasscode(PASSCODE, 'another one');
  await expect(lock.disable(PASSCODE)).rejects.toThrow('Wrong passcode');
  await lock.disable('another one');

  const relaunched = await device.launch();
  expect(statusOf(relaunched)).toBe('off');
  expect(await keyOf(relaunched)).toEqual(storeKey);
});

test('a passcode outside the allowed lengths is refused, and the old one stays', async () => {
  const { device, lock } = await deviceWithLock();
  const refused = { code: 'invalid_request' };
  const shortest = 'a'.repeat(MIN_APP_PASSCODE_CHARACTERS);
  const longest = 'b'.repeat(MAX_APP_PASSCODE_CHARACTERS);
  await expect(lock.changePasscode(PASSCODE, shortest.slice(1))).rejects.toMatchObject(refused);
  await expect(lock.changePasscode(PASSCODE, `${longest}b`)).rejects.toMatchObject(refused);
  await lock.changePasscode(PASSCODE, shortest);
  await lock.changePasscode(shortest, longest);

  await lock.disable(longest);
  await expect(lock.enable(shortest.slice(1))).rejects.toMatchObject(refused);
  expect(statusOf(await device.launch())).toBe('off');
});

test('an attempt that cannot be counted gets no answer, right or wrong', async () => {
  const { device } = await deviceWithLock();
  const full = new Error('The keystore is full');
  const lock = await device.launch({
    secrets: { ...device.secrets, set: () => Promise.reject(full) },
  });
  expect([await guess(lock), await guess(lock, PASSCODE)]).toEqual([full, full]);
  expect(statusOf(lock)).toBe('locked');
});

test('wrong passcodes bring a wait that neither a restart nor the clock shortens', async () => {
  const { device, lock } = await deviceWithLock();
  for (let attempt = 0; attempt < UNLOCK_ATTEMPTS_WITHOUT_WAIT; attempt++) await guess(lock);

  const relaunched = await device.launch();
  vi.setSystemTime(Date.now() + DAY_MS);
  expect(await guess(relaunched, PASSCODE)).toMatchObject({ waitMs: FIRST_UNLOCK_WAIT_MS });
  vi.advanceTimersByTime(FIRST_UNLOCK_WAIT_MS);
  await relaunched.unlock(PASSCODE);
  expect(await guess(relaunched)).toMatchObject({ attemptsLeft: MAX_UNLOCK_ATTEMPTS - 1 });
});

test('guesses made at once are each counted', async () => {
  const { lock } = await deviceWithLock();
  const refusals = await Promise.all(Array.from({ length: 20 }, () => guess(lock)));
  expect(refusals.filter(({ waitMs }) => waitMs === 0)).toHaveLength(UNLOCK_ATTEMPTS_WITHOUT_WAIT);
});

test('an attempt counts even if the app dies while checking it', async () => {
  const { device } = await deviceWithLock();
  const dying = { ...primitives, derivePasscodeKey: () => Promise.reject(new Error('killed')) };
  await guess(await device.launch({ primitives: dying }));
  expect(await guess(await device.launch())).toMatchObject({
    attemptsLeft: MAX_UNLOCK_ATTEMPTS - 2,
  });
});

test('the last wrong passcode destroys every copy of the key', async () => {
  const { device, lock } = await deviceWithLock();
  await lock.enableBiometrics(PASSCODE);
  for (let attempt = 0; attempt < MAX_UNLOCK_ATTEMPTS; attempt++) {
    expect(device.erase).not.toHaveBeenCalled();
    vi.advanceTimersByTime(DAY_MS);
    await guess(lock);
  }
  expect(device.erase).toHaveBeenCalledOnce();
  expect(device.secrets.entries.size + device.biometricSecrets.entries.size).toBe(0);
  expect(await lock.secrets.get(STORE_KEY_SECRET)).toBeNull();
});

test('biometrics unlock until the system voids their entry, and the passcode still does', async () => {
  const { device, lock } = await deviceWithLock();
  await expect(lock.enableBiometrics('wrong')).rejects.toThrow('Wrong passcode');
  await lock.enableBiometrics(PASSCODE);
  const relaunched = await device.launch();
  await relaunched.unlockWithBiometrics();
  expect(await keyOf(relaunched)).toEqual(storeKey);

  device.biometricSecrets.entries.clear();
  relaunched.lockNow();
  await relaunched.unlockWithBiometrics();
  expect(relaunched.state.get()).toMatchObject({ status: 'locked', biometrics: false });
  await relaunched.unlock(PASSCODE);
  expect(statusOf(relaunched)).toBe('unlocked');
});

test('it locks after the time-out out of sight, and not after a shorter absence', async () => {
  const { device, lock } = await deviceWithLock();
  device.inForeground.set(false);
  vi.advanceTimersByTime(59_000);
  device.inForeground.set(true);
  vi.advanceTimersByTime(DAY_MS);
  expect(statusOf(lock)).toBe('unlocked');

  device.inForeground.set(false);
  vi.advanceTimersByTime(60_000);
  expect(statusOf(lock)).toBe('locked');
});

test.each([
  ['the phone slept and no timer ran', (device) => (device.sleptMs += 60_000)],
  ['the clock was wound back', () => vi.setSystemTime(Date.now() - DAY_MS)],
])('it is locked on return when %s', async (_, whileAway) => {
  const { device, lock } = await deviceWithLock();
  device.inForeground.set(false);
  whileAway(device);
  device.inForeground.set(true);
  expect(statusOf(lock)).toBe('locked');
});

test('a bare key left by an interrupted set-up is removed at the next launch', async () => {
  const { device } = await deviceWithLock();
  await device.secrets.set(STORE_KEY_SECRET, storeKey);
  await device.launch();
  expect(await device.secrets.get(STORE_KEY_SECRET)).toBeNull();
});

test('when the engine wipes the device, the lock goes with the key', async () => {
  const { device, lock } = await deviceWithLock();
  await lock.enableBiometrics(PASSCODE);
  await lock.secrets.delete(STORE_KEY_SECRET);
  expect(statusOf(lock)).toBe('off');
  expect(device.secrets.entries.size + device.biometricSecrets.entries.size).toBe(0);
});
