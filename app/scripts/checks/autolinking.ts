import { join } from 'node:path';
import { NODE_MODULES } from '../paths.ts';
import { filesMatching, read, runReactNative, type Check } from './tools.ts';

interface Manifest {
  dependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
}

interface Linking {
  dependencies: Record<string, { platforms: { android: object | null; ios: object | null } }>;
}

/** Left out on purpose, in react-native.config.js. */
const ANDROID_ONLY = ['react-native-incall-manager'];

const manifestOf = (folder: string): Manifest =>
  JSON.parse(read(join(folder, 'package.json'))) as Manifest;

const isNative = (name: string): boolean =>
  name !== 'react-native' && filesMatching(join(NODE_MODULES, name, '*.podspec')).length > 0;

/** Autolinking sees only the app's own dependencies, so one that a library brings is missed. */
export const checkAutolinking: Check = async () => {
  const linked = (JSON.parse(await runReactNative('cli.js', ['config'])) as Linking).dependencies;
  const direct = Object.keys(manifestOf('.').dependencies ?? {});
  const brought = direct.flatMap((name) => {
    const { dependencies, peerDependencies } = manifestOf(join(NODE_MODULES, name));
    return Object.keys({ ...dependencies, ...peerDependencies });
  });
  return [...new Set([...direct, ...brought])].filter(isNative).flatMap((name) => {
    const platforms = ANDROID_ONLY.includes(name)
      ? (['android'] as const)
      : (['android', 'ios'] as const);
    return platforms
      .filter((platform) => !linked[name]?.platforms[platform])
      .map((platform) => `${name} is not linked on ${platform}`);
  });
};
