/**
 * The app lock. While it is on, the store's key rests only under the passcode and, if the member
 * chooses, in an entry that biometrics open. Once unlocked it stays in memory until the process
 * ends, so that messages and calls still arrive behind the lock screen.
 */
import {
  DEFAULT_LOCK_TIMEOUT_SECONDS,
  FIRST_UNLOCK_WAIT_MS,
  MAX_UNLOCK_ATTEMPTS,
  UNLOCK_ATTEMPTS_WITHOUT_WAIT,
  type LockTimeout,
} from '@bulkhead/protocol/limits/lock';
import { StoreFailure } from '../errors.ts';
import { Signal, type Observable } from '../observable.ts';
import type { Platform, Secrets } from '../platform.ts';
import { STORE_KEY_SECRET } from '../store/openStore.ts';
import {
  loadLockRecord,
  saveLockRecord,
  unwrapKey,
  wrapKey,
  type LockRecord,
} from './lockRecord.ts';

const BIOMETRIC_SECRET = 'storeKeyUnderBiometrics';

export interface LockSettings {
  timeoutSeconds: LockTimeout;
  biometrics: boolean;
}

export type LockState = { status: 'off' } | ({ status: 'locked' | 'unlocked' } & LockSettings);

export class PasscodeRefused extends Error {
  readonly attemptsLeft: number;
  /** Above zero when the passcode was not even tried, because the last wrong one was too recent. */
  readonly waitMs: number;

  constructor(attemptsLeft: number, waitMs: number) {
    super(waitMs > 0 ? 'Too soon after a wrong passcode' : 'Wrong passcode');
    this.name = 'PasscodeRefused';
    this.attemptsLeft = attemptsLeft;
    this.waitMs = waitMs;
  }
}

export interface LockOptions extends Pick<Platform, 'primitives' | 'secrets' | 'clock'> {
  /** Entries that only a fingerprint or a face can read. */
  biometricSecrets: Secrets;
  inForeground: Observable<boolean>;
}

export class AppLock {
  readonly #options: LockOptions;
  readonly #state = new Signal<LockState>({ status: 'off' });
  readonly state: Observable<LockState> = this.#state;
  #record: LockRecord | null = null;
  #storeKey: Uint8Array | null = null;
  #locked = true;
  /** Starts again with the process, so neither a restart nor a change of clock shortens a wait. */
  #lastFailureAt: number;
  #eraseDevice = (): Promise<void> => Promise.resolve();
  #lockIfDue: (() => void) | null = null;
  #lastTurn: Promise<unknown> = Promise.resolve();

  constructor(options: LockOptions) {
    this.#options = options;
    this.#lastFailureAt = options.clock.monotonic();
    options.inForeground.subscribe(() => this.#followForeground());
  }

  /** The keystore as the engine must see it. */
  readonly secrets: Secrets = {
    get: async (name) => {
      if (name !== STORE_KEY_SECRET || !this.#record) return this.#options.secrets.get(name);
      if (!this.#storeKey) throw new StoreFailure('The store is locked.');
      return this.#storeKey;
    },
    set: async (name, value) => {
      if (name === STORE_KEY_SECRET) await this.#removeRecord();
      await this.#options.secrets.set(name, value);
    },
    delete: async (name) => {
      if (name === STORE_KEY_SECRET) await this.#removeRecord();
      await this.#options.secrets.delete(name);
    },
  };

  /** `eraseDevice` removes the account. It runs once the key's last copy at rest is destroyed. */
  async load(eraseDevice: () => Promise<void>): Promise<void> {
    const { secrets } = this.#options;
    this.#eraseDevice = eraseDevice;
    this.#record = await loadLockRecord(secrets);
    if (!this.#record) return;
    // Each finishes a step that the end of the process may have cut short.
    await secrets.delete(STORE_KEY_SECRET);
    if (this.#record.failures >= MAX_UNLOCK_ATTEMPTS) await this.erase();
    this.#publish();
  }

  enable(passcode: string): Promise<void> {
    return this.#inTurn(async () => {
      const { primitives, secrets } = this.#options;
      const storeKey = await secrets.get(STORE_KEY_SECRET);
      if (!storeKey) throw new StoreFailure('There is no key to lock.');
      const wrapped = await wrapKey(primitives, storeKey, passcode);
      this.#storeKey = storeKey;
      this.#locked = false;
      await this.#save({
        ...wrapped,
        timeoutSeconds: DEFAULT_LOCK_TIMEOUT_SECONDS,
        biometrics: false,
        failures: 0,
      });
      await secrets.delete(STORE_KEY_SECRET);
    });
  }

  disable(passcode: string): Promise<void> {
    return this.#inTurn(async () => {
      await this.#options.secrets.set(STORE_KEY_SECRET, await this.#prove(passcode));
      await this.#removeRecord();
    });
  }

  changePasscode(current: string, next: string): Promise<void> {
    return this.#inTurn(async () => {
      const storeKey = await this.#prove(current);
      await this.#update(await wrapKey(this.#options.primitives, storeKey, next));
    });
  }

  setTimeoutSeconds(timeoutSeconds: LockTimeout): Promise<void> {
    return this.#inTurn(() => this.#update({ timeoutSeconds }));
  }

  /** Takes the passcode, or whoever found the app open could add a way in of their own. */
  enableBiometrics(passcode: string): Promise<void> {
    return this.#inTurn(async () => {
      await this.#options.biometricSecrets.set(BIOMETRIC_SECRET, await this.#prove(passcode));
      await this.#update({ biometrics: true });
    });
  }

  disableBiometrics(): Promise<void> {
    return this.#inTurn(async () => {
      await this.#options.biometricSecrets.delete(BIOMETRIC_SECRET);
      await this.#update({ biometrics: false });
    });
  }

  unlock(passcode: string): Promise<void> {
    return this.#inTurn(async () => this.#open(await this.#prove(passcode)));
  }

  /** Rejects if the member cancels. */
  async unlockWithBiometrics(): Promise<void> {
    const storeKey = await this.#options.biometricSecrets.get(BIOMETRIC_SECRET);
    await this.#inTurn(async () => {
      // The system voids the entry when a fingerprint or face is added.
      await this.#update(storeKey ? { failures: 0 } : { biometrics: false });
      if (storeKey) this.#open(storeKey);
    });
  }

  lockNow(): void {
    this.#locked = true;
    this.#publish();
  }

  /** The only way past a forgotten passcode. */
  async erase(): Promise<void> {
    const { secrets, biometricSecrets } = this.#options;
    this.lockNow();
    await biometricSecrets.delete(BIOMETRIC_SECRET);
    await saveLockRecord(secrets, null);
    await this.#eraseDevice();
    await this.#removeRecord();
  }

  #open(storeKey: Uint8Array): void {
    this.#storeKey = storeKey;
    this.#locked = false;
    this.#publish();
    this.#followForeground();
  }

  async #prove(passcode: string): Promise<Uint8Array> {
    const { primitives, clock } = this.#options;
    const record = this.#currentRecord();
    const waits = record.failures - UNLOCK_ATTEMPTS_WITHOUT_WAIT;
    const waitMs = this.#lastFailureAt + FIRST_UNLOCK_WAIT_MS * 2 ** waits - clock.monotonic();
    const attemptsLeft = MAX_UNLOCK_ATTEMPTS - record.failures;
    if (waits >= 0 && waitMs > 0) throw new PasscodeRefused(attemptsLeft, waitMs);

    // Counted before the answer is given, so that killing the app does not take an attempt back.
    const unwrapping = unwrapKey(primitives, record, passcode);
    unwrapping.catch(() => undefined);
    await this.#update({ failures: record.failures + 1 });
    const storeKey = await unwrapping;
    if (storeKey) {
      await this.#update({ failures: 0 });
      return storeKey;
    }
    this.#lastFailureAt = clock.monotonic();
    if (attemptsLeft === 1) await this.erase();
    throw new PasscodeRefused(attemptsLeft - 1, 0);
  }

  #followForeground(): void {
    const { clock, inForeground } = this.#options;
    this.#lockIfDue?.();
    if (inForeground.get() || !this.#record) return;

    // Timers stop while an app is suspended, so the time away is measured again on its return.
    const timeoutMs = this.#record.timeoutSeconds * 1000;
    const left = { wall: clock.wall(), monotonic: clock.monotonic() };
    const cancel = clock.after(timeoutMs, () => this.lockNow());
    this.#lockIfDue = () => {
      this.#lockIfDue = null;
      cancel();
      const awayMs = Math.max(
        Math.abs(clock.wall() - left.wall),
        clock.monotonic() - left.monotonic,
      );
      if (awayMs >= timeoutMs) this.lockNow();
    };
  }

  #currentRecord(): LockRecord {
    if (!this.#record) throw new StoreFailure('The app lock is off.');
    return this.#record;
  }

  #update(changes: Partial<LockRecord>): Promise<void> {
    return this.#save({ ...this.#currentRecord(), ...changes });
  }

  async #removeRecord(): Promise<void> {
    if (!this.#record) return;
    await this.#options.biometricSecrets.delete(BIOMETRIC_SECRET);
    await this.#save(null);
    this.#storeKey = null;
  }

  async #save(record: LockRecord | null): Promise<void> {
    await saveLockRecord(this.#options.secrets, record);
    this.#record = record;
    this.#publish();
  }

  #publish(): void {
    if (!this.#record) return this.#state.set({ status: 'off' });
    const { timeoutSeconds, biometrics } = this.#record;
    const status = this.#locked ? 'locked' : 'unlocked';
    const state: LockState = { status, timeoutSeconds, biometrics };
    if (JSON.stringify(state) !== JSON.stringify(this.#state.get())) this.#state.set(state);
  }

  #inTurn(work: () => Promise<void>): Promise<void> {
    const turn = this.#lastTurn.then(work);
    this.#lastTurn = turn.catch(() => undefined);
    return turn;
  }
}
