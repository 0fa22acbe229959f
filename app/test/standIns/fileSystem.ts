/** react-native-fs over a real temporary folder, laid out like an iPhone's. */
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const appFolder = mkdtempSync(join(tmpdir(), 'bulkhead-phone-'));
afterAll(() => rmSync(appFolder, { recursive: true, force: true }));

function folder(name: string): string {
  mkdirSync(join(appFolder, name));
  return join(appFolder, name);
}

export const filesHolding = (bytes: Buffer | string) =>
  readdirSync(appFolder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name))
    .filter((path) => readFileSync(path).includes(bytes));

export const DocumentDirectoryPath = folder('Documents');
export const CachesDirectoryPath = folder('Caches');
export const TemporaryDirectoryPath = folder('tmp');

export const { appendFile, readdir, stat, writeFile } = fs;
export const mkdir = async (path: string) => void (await fs.mkdir(path, { recursive: true }));
export const unlink = (path: string) => fs.rm(path, { recursive: true });
export const exists = (path: string) => stat(path).then(Boolean, () => false);
export const readDir = async (path: string) =>
  (await readdir(path)).map((name) => ({ name, path: join(path, name) }));
export const read = async (path: string, length: number, position: number) =>
  (await fs.readFile(path)).toString('base64', position, position + length);

export const downloadFile = ({ fromUrl, toFile, headers }) => ({
  jobId: 1,
  promise: once(get(fromUrl, { headers }), 'response').then(async ([response]) => {
    await writeFile(toFile, response);
    return { statusCode: response.statusCode };
  }),
});
export const stopDownload = jest.fn();
