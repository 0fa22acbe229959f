import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import library from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

/** Babel is the slow part of the build, so it sees only files that can hold a worklet, once each. */
const MAY_HOLD_WORKLET =
  /['"]worklet['"]|\buse(Animated[A-Z]\w+|DerivedValue|[A-Z]\w+Gesture)\(|\bGesture\.[A-Z]/;
const CACHE = join(import.meta.dirname, '../../.cache/worklets', library.version);

async function compile(code: string, filename: string): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    envName: 'production',
    parserOpts: { plugins: /\.tsx?$/.test(filename) ? ['jsx', 'typescript'] : ['jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? code;
}

async function compileOnce(code: string, filename: string): Promise<string> {
  const cached = join(CACHE, hash('sha256', filename + code));
  if (!existsSync(cached)) {
    // Renamed into place, so that a build running beside this one never reads half a file.
    const partial = `${cached}.${process.pid}`;
    await mkdir(CACHE, { recursive: true });
    await writeFile(partial, await compile(code, filename));
    await rename(partial, cached);
  }
  return readFile(cached, 'utf8');
}

/** Without this pass, Reanimated's animations silently do nothing. */
export const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.(js|tsx?)$/, code: MAY_HOLD_WORKLET },
    handler: async (code, filename) => ({ code: await compileOnce(code, filename), map: null }),
  },
});
