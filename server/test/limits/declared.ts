/** Every constant in packages/protocol/src/limits, found by looking, so that none can be left out. */
import { globSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../../..');

const files = globSync(join(ROOT, 'packages/protocol/src/limits/*.ts'), {
  exclude: ['**/units.ts'],
});
const modules = await Promise.all(files.map((file) => import(file)));

export const DECLARED = Object.assign({}, ...modules);

/** They set a pace or a shape. Nothing can go past them. */
const TUNING = [
  'DOWNLOAD_RECHECK_BYTES',
  'FILE_PIECE_BYTES',
  'LAZY_RECEIPTS',
  'LINK_QUICK_REGATHERS',
  'LOW_ONE_TIME_PREKEYS',
  'ONE_WAY_RUN_MESSAGES',
  'PASSCODE_DIGITS',
  'PHOTO_JPEG_QUALITY',
  'PHOTO_LONGEST_SIDE_PIXELS',
];

/** Those of size, count and rate. */
export const LIMIT_NAMES = Object.keys(DECLARED)
  .filter((name) => !/_(MS|SECONDS)$/.test(name) && !TUNING.includes(name))
  .sort();

/** A rate or an allowance, in one shape. */
export const windowOf = (rule): { count: number; perMs: number } => ({
  count: rule.count ?? rule.limit,
  perMs: rule.perMs ?? rule.windowMs,
});
