import { join } from 'node:path';
import { NODE_MODULES } from '../paths.ts';
import { read, run, runReactNative, type Check } from './tools.ts';

const HERMESC = join(
  NODE_MODULES,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** What only a browser, Node or a test may load. */
const NOT_FOR_PHONES =
  /\/app\/src\/.*\.web\.tsx?$|\/(react-native-web|react-dom|@noble\/post-quantum|@signalapp)\//;

/** Builds the release bundle with Metro and compiles it to Hermes bytecode. */
export const checkBundle =
  (platform: 'android' | 'ios'): Check =>
  async (scratch) => {
    const bundle = join(scratch, 'main.jsbundle');
    const map = `${bundle}.map`;
    const options = {
      platform,
      dev: 'false',
      minify: 'false',
      'entry-file': 'index.js',
      'bundle-output': bundle,
      'sourcemap-output': map,
    };
    await runReactNative('cli.js', [
      'bundle',
      ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
    ]);
    await run(HERMESC, ['-emit-binary', '-w', '-out', join(scratch, 'main.hbc'), bundle]);
    const { sections } = JSON.parse(read(map)) as { sections: { map: { sources: string[] } }[] };
    const sources = sections.flatMap((section) => section.map.sources);
    return sources
      .filter((source) => NOT_FOR_PHONES.test(source))
      .map((source) => `The bundle holds ${source}`);
  };
