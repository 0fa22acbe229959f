import { execFile } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { APP, NODE_MODULES } from '../paths.ts';

/** Resolves with what is wrong, one line for each fault. `scratch` is an empty folder. */
export type Check = (scratch: string) => string[] | Promise<string[]>;

export const read = (path: string): string => readFileSync(resolve(APP, path), 'utf8');

export const filesMatching = (pattern: string): string[] =>
  globSync(pattern, { cwd: APP, exclude: ['**/build', 'ios/Pods'] });

/** The statements that are false. */
export const unmet = (expectations: Record<string, boolean>): string[] =>
  Object.keys(expectations)
    .filter((statement) => !expectations[statement])
    .map((statement) => `Expected: ${statement}`);

export async function run(program: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, { cwd: APP, maxBuffer: 2 ** 26 });
  return stdout;
}

export const runReactNative = (script: string, args: string[]): Promise<string> =>
  run(process.execPath, [join(NODE_MODULES, 'react-native', script), ...args]);
