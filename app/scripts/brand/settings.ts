/** The native projects' text files that follow from the brand. Gradle reads the ids by itself. */
import { ANDROID_MAIN, IOS_APP } from '../paths.ts';
import type { Brand } from './brandFile.ts';

const NOTICE = 'Written by `npm run brand -w app` from brand/brand.json.';

export const IOS_ASSETS = `${IOS_APP}/Images.xcassets`;

const androidString = (text: string): string =>
  text
    .replace(/["'@?]/g, '\\$&')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;');

function androidValues({ name, color, linkDomain }: Brand): string {
  const statements = JSON.stringify([
    { include: `https://${linkDomain}/.well-known/assetlinks.json` },
  ]);
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- ${NOTICE} -->
<resources>
    <string name="app_name" formatted="false">${androidString(name)}</string>
    <string name="asset_statements" translatable="false">${androidString(statements)}</string>
    <color name="brand">${color}</color>
</resources>
`;
}

const xcodeSettings = (brand: Brand): string => `// ${NOTICE}
BRAND_NAME = ${brand.name}
BRAND_BUNDLE_ID = ${brand.iosBundleId}
BRAND_LINK_DOMAIN = ${brand.linkDomain}
MARKETING_VERSION = ${brand.version}
CURRENT_PROJECT_VERSION = ${brand.buildNumber}
`;

const asset = (contents: object): string =>
  `${JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;

function colorAsset(color: string): string {
  const [red, green, blue] = [1, 3, 5].map((start) => `0x${color.slice(start, start + 2)}`);
  const components = { red, green, blue, alpha: '1.000' };
  return asset({ colors: [{ idiom: 'universal', color: { 'color-space': 'srgb', components } }] });
}

/** Contents by path, relative to the app. */
export const brandSettings = (brand: Brand): Record<string, string> => ({
  [`${ANDROID_MAIN}/res/values/brand.xml`]: androidValues(brand),
  [`${IOS_APP}/Brand.xcconfig`]: xcodeSettings(brand),
  [`${IOS_ASSETS}/Brand.colorset/Contents.json`]: colorAsset(brand.color),
  [`${IOS_ASSETS}/AppIcon.appiconset/Contents.json`]: asset({
    images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  }),
  [`${IOS_ASSETS}/SplashLogo.imageset/Contents.json`]: asset({
    images: [{ filename: 'logo.png', idiom: 'universal', scale: '3x' }],
  }),
});
