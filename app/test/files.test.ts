import { randomBytes } from 'node:crypto';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { files } from '../src/services/files/files';
import { outlets } from '../src/services/files/outlets';
import { pickers } from '../src/services/files/pickers';
import { PhotoAccessDenied, UnreadablePhoto } from '../src/services/files/types';
import { CachesDirectoryPath, filesHolding, TemporaryDirectoryPath } from './standIns/fileSystem';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
const { launchImageLibrary } = jest.requireMock('react-native-image-picker');

const MARKER = Buffer.from('privileged-and-confidential');
const UUID = '0b5c8f1e-2d47-4a39-9c60-7e1f3a5b8d24';
/** A JPEG's start and frame header, 30 wide and 20 high. */
const JPEG = Buffer.from('ffd8ffe000040000ffc00011080014001e03012200021101031101', 'hex');
const GPS_POINTER = Buffer.from('8825000400000001', 'hex');

function leave(path: string, bytes: Buffer): string {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
  return pathToFileURL(path).href;
}

test("the phone's folder gives back what was written", async () => {
  const pieces = [randomBytes(5), randomBytes(600_000), randomBytes(16_400)];
  await files.write('one', Readable.from(pieces));
  expect((await buffer(files.read('one'))).equals(Buffer.concat(pieces))).toBe(true);
  await files.remove('one');
  await files.remove('one');
  expect(await files.list()).toEqual([]);
});

test('a shared file stays in its folder, and goes when it is released', async () => {
  const lease = await outlets.share(MARKER, '../../../Exhibit #4.pdf', 'application/pdf');
  expect(filesHolding(MARKER)).toEqual([fileURLToPath(lease.uri)]);
  expect(lease.uri).toMatch(/\/leased-files\/[\w-]+\/[^/]+$/);
  lease.release();
  while (readdirSync(join(CachesDirectoryPath, 'leased-files')).length > 0) {
    await new Promise(setImmediate);
  }
});

test('no readable copy outlives an app that was killed in the middle of a preview', async () => {
  await outlets.share(MARKER, 'Exhibit.pdf', 'application/pdf');
  leave(join(CachesDirectoryPath, UUID, 'picked'), MARKER);
  leave(join(CachesDirectoryPath, `rn_image_picker_lib_temp_${UUID}.jpg`), MARKER);
  leave(join(TemporaryDirectoryPath, `${UUID.toUpperCase()}.jpg`), MARKER);
  leave(join(TemporaryDirectoryPath, 'com.example.chat-Inbox', 'Exhibit.pdf'), MARKER);
  leave(join(CachesDirectoryPath, 'http-cache', 'journal'), Buffer.from('not ours'));
  await files.clearTemporary();
  expect(filesHolding(MARKER)).toEqual([]);
  expect(filesHolding(Buffer.from('not ours'))).toHaveLength(1);
});

test('a photo that the picker left its location in is refused and removed', async () => {
  const offer = (bytes: Buffer) => {
    const uri = leave(join(TemporaryDirectoryPath, `${UUID}.jpg`), bytes);
    launchImageLibrary.mockResolvedValueOnce({ assets: [{ uri }] });
    return pickers.photo();
  };
  expect(await offer(JPEG)).toMatchObject({ mimeType: 'image/jpeg', width: 30, height: 20 });
  await expect(offer(Buffer.concat([JPEG, GPS_POINTER]))).rejects.toBeInstanceOf(UnreadablePhoto);
  expect(filesHolding(JPEG)).toEqual([]);

  launchImageLibrary.mockResolvedValueOnce({ errorCode: 'permission' });
  await expect(pickers.photo()).rejects.toBeInstanceOf(PhotoAccessDenied);
});
