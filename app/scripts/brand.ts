/** Applies brand/brand.json to both native projects. Nothing is written if any of it is wrong. */
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { BRAND_FOLDER, readBrand } from './brand/brandFile.ts';
import { brandImages } from './brand/images.ts';
import { brandSettings } from './brand/settings.ts';
import { APP } from './paths.ts';

try {
  const brand = await readBrand();
  const images = await brandImages(resolve(BRAND_FOLDER, brand.logo), brand.color);
  for (const [path, contents] of Object.entries({ ...brandSettings(brand), ...images })) {
    await mkdir(dirname(join(APP, path)), { recursive: true });
    await writeFile(join(APP, path), contents);
  }
  console.log(`The phone builds are now ${brand.name} ${brand.version}.`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
