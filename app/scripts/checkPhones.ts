/** Checks all that can be checked of the phone builds without an SDK. Arguments choose checks by name. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readBrand } from './brand/brandFile.ts';
import { brandSettings } from './brand/settings.ts';
import { checkAndroid } from './checks/android.ts';
import { checkAutolinking } from './checks/autolinking.ts';
import { checkBundle } from './checks/bundles.ts';
import { checkIos } from './checks/ios.ts';
import { checkSyntax } from './checks/syntax.ts';
import { read, type Check } from './checks/tools.ts';
import { checkTurboModules } from './checks/turboModules.ts';

const checkBrand: Check = async () =>
  Object.entries(brandSettings(await readBrand()))
    .filter(([path, contents]) => read(path) !== contents)
    .map(([path]) => `${path} is out of date. Run: npm run brand -w app`);

const CHECKS: Record<string, Check> = {
  brand: checkBrand,
  android: checkAndroid,
  ios: checkIos,
  syntax: checkSyntax,
  autolinking: checkAutolinking,
  codegen: checkTurboModules,
  'android-bundle': checkBundle('android'),
  'ios-bundle': checkBundle('ios'),
};

async function faultsOf(name: string): Promise<string[]> {
  const check = CHECKS[name];
  if (!check) return [`No such check. Choose from: ${Object.keys(CHECKS).join(', ')}`];
  const scratch = await mkdtemp(join(tmpdir(), 'bulkhead-phones-'));
  try {
    return await check(scratch);
  } catch (error) {
    return [String(error)];
  } finally {
    await rm(scratch, { recursive: true });
  }
}

const chosen = process.argv.slice(2);
for (const name of chosen.length > 0 ? chosen : Object.keys(CHECKS)) {
  const faults = await faultsOf(name);
  console.log([`${faults.length > 0 ? 'FAIL' : 'ok  '} ${name}`, ...faults].join('\n     '));
  if (faults.length > 0) process.exitCode = 1;
}
