import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { APP } from '../paths.ts';

const brandFile = z.strictObject({
  // `$` and `/` would be read as syntax in an Xcode configuration file.
  name: z.string().regex(/^[^\p{Cc}$/\\;]{1,30}$/u, 'Use 1 to 30 characters, without $ / \\ or ;'),
  androidApplicationId: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'Use an id such as com.example.chat'),
  iosBundleId: z.string().regex(/^[a-z\d-]+(\.[a-z\d-]+)+$/i, 'Use an id such as com.example.chat'),
  version: z.string().regex(/^\d+\.\d+\.\d+$/, 'Use a version such as 1.0.0'),
  buildNumber: z.int().positive(),
  color: z.string().regex(/^#[\da-f]{6}$/i, 'Use a colour such as #CC3E70'),
  logo: z.string(),
  lookupAddress: z.url({ protocol: /^https$/, error: 'Use an https:// address' }),
  linkDomain: z.hostname(),
});

export type Brand = z.output<typeof brandFile>;

export const BRAND_FOLDER = join(APP, 'brand');

export async function readBrand(folder: string = BRAND_FOLDER): Promise<Brand> {
  const file = join(folder, 'brand.json');
  const parsed = brandFile.safeParse(JSON.parse(await readFile(file, 'utf8')));
  if (!parsed.success) throw new Error(`${file}\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}
