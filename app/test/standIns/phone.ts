/** The state of the pretend phone behind the stand-ins, for a test to arrange and inspect. */
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let folder: string | undefined;

export const phone = {
  keychain: new Map<string, { username: string; password: string; accessControl?: string }>(),
  /** What the next biometric prompt ends in. */
  biometricPrompt: 'matches' as 'matches' | 'cancelled' | 'enrolmentChanged',
  managedConfig: {} as Record<string, string>,
  tray: new Map<string, { title: string; body?: string; android: { timeoutAfter?: number } }>(),
  capture: { block: false, hideInSwitcher: false },
  screenshotListeners: new Set<() => void>(),
  backgroundService: false,

  folder: () => (folder ??= mkdtempSync(join(tmpdir(), 'bulkhead-phone-'))),

  /** Every byte of the app's files. */
  disk: () =>
    Buffer.concat(
      readdirSync(phone.folder(), { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => readFileSync(join(entry.parentPath, entry.name))),
    ),

  /** As on iOS, the keychain stays. */
  uninstall() {
    if (folder) rmSync(folder, { recursive: true });
    folder = undefined;
  },
};
