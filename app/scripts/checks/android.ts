import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ANDROID_MAIN, APP } from '../paths.ts';
import { filesMatching, read, unmet, type Check } from './tools.ts';

type Attributes = Record<string, string | undefined>;
type Application = Attributes & Record<'activity' | 'service' | 'receiver', Attributes[]>;

interface Manifest {
  'uses-permission': Attributes[];
  application: Application;
}

/** What WebRTC, the call audio, notify-kit and the background connection need and do not declare. */
const PERMISSIONS = [
  'INTERNET',
  'RECORD_AUDIO',
  'MODIFY_AUDIO_SETTINGS',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH_CONNECT',
  'WAKE_LOCK',
  'POST_NOTIFICATIONS',
  'USE_FULL_SCREEN_INTENT',
  'FOREGROUND_SERVICE',
  'RECEIVE_BOOT_COMPLETED',
];

/** The first target level at which an app needs permission to reach an on-premises server's network. */
const LOCAL_NETWORK_GUARDED_FROM = 37;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => ['activity', 'service', 'receiver'].includes(name),
});

function missingResources(): string[] {
  const values = filesMatching(`${ANDROID_MAIN}/res/values/*.xml`).map(read).join();
  const sources = filesMatching(`${ANDROID_MAIN}/**/*.{xml,kt}`).map(read).join();
  return [...sources.matchAll(/(?:[">]@|(?<!android\.)\bR\.)(\w+)[/.](\w+)/g)]
    .filter(
      ([, type, name]) =>
        !values.includes(`<${type} name="${name}"`) &&
        filesMatching(`${ANDROID_MAIN}/res/${type}*/${name}.*`).length === 0,
    )
    .map(([, type, name]) => `No ${type} resource is called ${name}`);
}

export const checkAndroid: Check = () => {
  const { manifest } = parser.parse(read(`${ANDROID_MAIN}/AndroidManifest.xml`)) as {
    manifest: Manifest;
  };
  const { activity, service, receiver, ...application } = manifest.application;
  const granted = manifest['uses-permission']
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name);
  const servicePermissions = service.flatMap(({ foregroundServiceType: type }) =>
    type ? [`FOREGROUND_SERVICE_${type.replace(/[A-Z]/g, '_$&').toUpperCase()}`] : [],
  );
  const ownClasses = [application, ...activity, ...service, ...receiver].flatMap(({ name }) =>
    name?.startsWith('.') ? [name] : [],
  );
  const gradle = read('android/app/build.gradle');
  const targetLevel = Number(/targetSdkVersion = (\d+)/.exec(read('android/build.gradle'))?.[1]);
  const hoistedPaths = [...gradle.matchAll(/"\$nodeModules\/([^"%]+)/g)].map(
    ([, path]) => `../node_modules/${path}`,
  );

  return [
    ...filesMatching('android/app/src/**/*.xml')
      .filter((file) => XMLValidator.validate(read(file)) !== true)
      .map((file) => `${file} is not well formed`),
    ...[...PERMISSIONS, ...servicePermissions]
      .filter((name) => !granted.includes(`android.permission.${name}`))
      .map((name) => `The manifest lacks ${name}`),
    ...[
      ...hoistedPaths,
      ...ownClasses.map(
        (name) => `${ANDROID_MAIN}/java/com/bulkhead${name.replaceAll('.', '/')}.kt`,
      ),
    ]
      .filter((path) => !existsSync(join(APP, path)))
      .map((path) => `${path} is missing`),
    ...missingResources(),
    ...unmet({
      'no backups':
        application.allowBackup === 'false' && application.dataExtractionRules !== undefined,
      'no cleartext traffic in a release':
        application.networkSecurityConfig === '@xml/network_security_config' &&
        !read(`${ANDROID_MAIN}/res/xml/network_security_config.xml`).includes('Permitted="true"'),
      'a release reaches a server on the local network':
        targetLevel < LOCAL_NETWORK_GUARDED_FROM ||
        granted.includes('android.permission.ACCESS_LOCAL_NETWORK'),
      'no debug key in a release': !gradle.includes('signingConfigs.debug'),
      'no exported service or receiver': [...service, ...receiver].every(
        ({ exported }) => exported !== 'true',
      ),
      'only a call shows over the lock screen': activity.every(
        ({ showWhenLocked }) => showWhenLocked === undefined,
      ),
    }),
  ];
};
