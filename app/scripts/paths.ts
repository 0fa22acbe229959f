import { join } from 'node:path';

export const APP = join(import.meta.dirname, '..');
export const NODE_MODULES = join(APP, '../node_modules');

/** Both are relative to `APP`. */
export const ANDROID_MAIN = 'android/app/src/main';
export const IOS_APP = 'ios/Bulkhead';
