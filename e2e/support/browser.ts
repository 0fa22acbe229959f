import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The tests talk to loopback only, and so should the browser itself. */
const NO_BACKGROUND_TRAFFIC = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--no-pings',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE *.localhost, EXCLUDE 127.0.0.1',
];

/** Only the last `--disable-features` counts, so ours repeats what matters of Playwright's. */
const DISABLED_BY_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** Each profile's window loads them as hidden pages, at a quarter of the cost of signing in. */
export const NO_ADDRESS_BAR_POPUPS = `--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,${DISABLED_BY_PLAYWRIGHT.join()}`;

export function chromiumPath(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => PROGRAM_NAMES.map((name) => join(folder, name)));
  const path = process.env.CHROMIUM_PATH || candidates.find((candidate) => existsSync(candidate));
  if (!path) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return path;
}

export const launchOptions = (moreArguments: readonly string[] = []): LaunchOptions => ({
  executablePath: chromiumPath(),
  args: [...NO_BACKGROUND_TRAFFIC, ...moreArguments],
});
