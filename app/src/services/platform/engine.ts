/** The one engine of this process. It lives outside React, because Android runs it with no screen. */
import { openEngine, type Engine, type Observable, type Platform } from '@bulkhead/client';
import { watchWhileLocked } from '@bulkhead/client/lock/lockedWatch';
import { Signal } from '@bulkhead/client/observable';
import { guardCapture } from '../capture/guardCapture';
import { appLock, locked, ringingWhileLocked } from '../lock/appLock';
import { announceMessages } from '../push/announceMessages';
import { backgroundConnection } from '../push/backgroundConnection';
import { tray } from '../push/tray';
import { createPlatform } from './createPlatform';
import { follow } from './observables';
import { keepStorage } from './persistence';
import { ownProfile } from './profileOwner';
import { deleteAllSecrets } from './secrets';
import { settings } from './settings';

const running = new Signal<Engine | null>(null);
let owning: Promise<void> | undefined;
let starting: Promise<void> | undefined;
let stopServices: (() => void)[] = [];

/** Null until the store is unlocked, and again for a moment after the device is erased. */
export const runningEngine: Observable<Engine | null> = running;

/** Safe to call again, which after a failure is a fresh try. */
export const startEngine = (): Promise<void> =>
  (starting ??= start().catch((error: unknown) => {
    starting = undefined;
    throw error;
  }));

async function start(): Promise<void> {
  await (owning ??= ownProfile());
  const platform = await createPlatform();
  try {
    await appLock.load(eraseDevice);
    if (locked.get()) await waitForUnlock(platform);
    const engine = await openEngine(platform);
    const account = engine.account.state;
    stopServices = [
      guardCapture(account),
      announceMessages(engine, platform),
      follow([account], () => account.get().status === 'active' && keepStorage()),
    ];
    running.set(engine);
  } catch (error) {
    await platform.store.close();
    throw error;
  }
}

async function waitForUnlock(platform: Platform): Promise<void> {
  const stopWatching = await watchWhileLocked(platform, {
    tray,
    ringing: ringingWhileLocked,
    onWake: () => backgroundConnection?.stayAwake(),
    onRevoked: () => appLock.erase(),
  });
  await new Promise<void>((resolve) => follow([locked], () => locked.get() || resolve()));
  await stopWatching();
}

/** Without its key the store is noise, which the next engine clears away as it opens. */
async function eraseDevice(): Promise<void> {
  const engine = running.get();
  if (engine) {
    await engine.account.signOut();
    for (const stop of stopServices) stop();
    await engine.close();
  }
  await deleteAllSecrets();
  settings.clearAll();
  if (engine) {
    starting = undefined;
    running.set(null);
  }
}
