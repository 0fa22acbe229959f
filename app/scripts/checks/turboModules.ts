/** Runs codegen for every library, then holds the app's own native classes to what it generated. */
import { basename, join } from 'node:path';
import { ANDROID_MAIN } from '../paths.ts';
import { filesMatching, read, runReactNative, unmet, type Check } from './tools.ts';

interface Package {
  codegenConfig: { ios: { modulesProvider: Record<string, string> } };
}

const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map((match) => match[1] ?? '');

const sourceWith = (pattern: string, text: string): string | undefined =>
  filesMatching(pattern)
    .map(read)
    .find((source) => source.includes(text));

const withoutSpaces = (text: string): string => text.replace(/\s/g, '');

function checkKotlin(scratch: string, spec: string, source: string): string[] {
  const generated = filesMatching(join(scratch, `android/app/build/generated/**/${spec}.java`))
    .map(read)
    .join();
  const methods = captures(generated, /public abstract .* (\w+)\(.*\);/g);
  const registry = read(`${ANDROID_MAIN}/java/com/bulkhead/BulkheadPackage.kt`);
  return unmet({
    [`codegen writes ${spec}.java`]: methods.length > 0,
    [`BulkheadPackage lists ${spec}`]: registry.includes(`${spec}.NAME to`),
    ...Object.fromEntries(
      methods.map((method) => [
        `Kotlin overrides ${spec}.${method}`,
        source.includes(`override fun ${method}(`),
      ]),
    ),
    [`${spec} has every event that Kotlin emits`]: captures(source, /\b(emit\w+\()/g).every(
      (call) => generated.includes(`void ${call}`),
    ),
  });
}

function checkObjectiveC(scratch: string, spec: string, name: string, source: string): string[] {
  const header = read(
    join(scratch, 'build/generated/ios/ReactCodegen/BulkheadSpecs/BulkheadSpecs.h'),
  );
  const [protocol = ''] = captures(header, new RegExp(`@protocol ${spec} ([^@]*)@end`, 'g'));
  const methods = captures(protocol, /(- \([^;]*);/g);
  const provider = (JSON.parse(read('package.json')) as Package).codegenConfig.ios.modulesProvider[
    name
  ];
  return unmet({
    [`codegen declares ${spec}`]: methods.length > 0,
    [`package.json names the class of ${name}`]: source.includes(`@implementation ${provider}`),
    ...Object.fromEntries(
      methods.map((method) => [
        `${provider} has ${method}`,
        withoutSpaces(source).includes(withoutSpaces(method)),
      ]),
    ),
  });
}

export const checkTurboModules: Check = async (scratch) => {
  for (const platform of ['android', 'ios']) {
    await runReactNative('scripts/generate-codegen-artifacts.js', [
      '-p',
      '.',
      '-t',
      platform,
      '-o',
      scratch,
    ]);
  }
  return filesMatching('src/native/Native*.ts').flatMap((file) => {
    const spec = `${basename(file, '.ts')}Spec`;
    const declaration = read(file);
    const [name = ''] = captures(declaration, /<Spec>\('(\w+)'\)/g);
    const kotlin = sourceWith(`${ANDROID_MAIN}/**/*.kt`, `: ${spec}(`);
    const objectiveC = sourceWith('ios/Modules/*.mm', `<${spec}>`);
    // Importing a module that `getEnforcing` cannot find crashes the app.
    const needed = declaration.includes('getEnforcing') ? 2 : 1;
    return [
      ...unmet({
        [`${name} exists on ${needed} of the platforms`]:
          [kotlin, objectiveC].filter(Boolean).length >= needed,
      }),
      ...(kotlin ? checkKotlin(scratch, spec, kotlin) : []),
      ...(objectiveC ? checkObjectiveC(scratch, spec, name, objectiveC) : []),
    ];
  });
};
