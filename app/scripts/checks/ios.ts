import { XMLValidator } from 'fast-xml-parser';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import plist from 'plist';
import { APP, IOS_APP } from '../paths.ts';
import { filesMatching, read, unmet, type Check } from './tools.ts';

interface Info extends Record<string, unknown> {
  NSAppTransportSecurity?: { NSAllowsArbitraryLoads?: boolean };
  UIBackgroundModes?: string[];
}

/** iOS ends an app that asks without one, and the App Store refuses one that links the API. */
const USAGES = [
  'Microphone',
  'Camera',
  'FaceID',
  'PhotoLibrary',
  'PhotoLibraryAdd',
  'LocalNetwork',
];

export const checkIos: Check = () => {
  const [infoText, entitlements] = [
    read(`${IOS_APP}/Info.plist`),
    read(`${IOS_APP}/Bulkhead.entitlements`),
  ];
  const info = plist.parse(infoText) as Info;
  const project = read('ios/Bulkhead.xcodeproj/project.pbxproj');
  const projectFiles = [...project.matchAll(/path = (Bulkhead\/[^;]+);/g)].map(
    ([, path]) => `ios/${path}`,
  );
  const brandSettings = read(`${IOS_APP}/Brand.xcconfig`);

  return [
    ...filesMatching(`${IOS_APP}/*.{plist,entitlements,xcprivacy,storyboard}`)
      .filter((file) => XMLValidator.validate(read(file)) !== true)
      .map((file) => `${file} is not well formed`),
    ...USAGES.map((usage) => `NS${usage}UsageDescription`)
      .filter((key) => !info[key])
      .map((key) => `Info.plist lacks ${key}`),
    ...projectFiles
      .filter((path) => !existsSync(join(APP, path)))
      .map((path) => `${path} is missing`),
    ...filesMatching(`${IOS_APP}/*.swift`)
      .filter((path) => !projectFiles.includes(path))
      .map((path) => `${path} is not in the Xcode project`),
    ...[...(infoText + entitlements + project).matchAll(/BRAND_\w+/g)]
      .filter(([name]) => !brandSettings.includes(`${name} = `))
      .map(([name]) => `${name} is not set`),
    ...unmet({
      'no cleartext traffic': info.NSAppTransportSecurity?.NSAllowsArbitraryLoads === false,
      'a call goes on in the background': info.UIBackgroundModes?.includes('audio') === true,
      'the Files app sees no app data': !info.UIFileSharingEnabled,
      'invite links and passkeys have a domain':
        entitlements.includes('applinks:') && entitlements.includes('webcredentials:'),
      'the microphone permission is compiled in': /setup_permissions\(.*'Microphone'/.test(
        read('ios/Podfile'),
      ),
    }),
  ];
};
