import { requireAllowedSize } from '@bulkhead/client/attachments/index';
import { concatBytes } from '@bulkhead/crypto';
import { PHOTO_JPEG_QUALITY, PHOTO_LONGEST_SIDE_PIXELS } from '@bulkhead/protocol/limits/files';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { pathOf, readPieces, removePath } from './phoneDisk';
import { carriesLocation, photoName, pictureIn } from './photos';
import { PhotoAccessDenied, UnreadablePhoto, type PickedFile, type Pickers } from './types';

async function describePhoto(path: string, asset: Asset): Promise<PickedFile> {
  requireAllowedSize(asset.fileSize ?? 0);
  const pieces: Uint8Array[] = [];
  for await (const piece of readPieces(path)) pieces.push(piece);
  const bytes = concatBytes(pieces);
  const picture = pictureIn(bytes);
  // Where Android's picker fails to compress a photo, it hands over the original without a word.
  if (!picture || carriesLocation(bytes)) throw new UnreadablePhoto();
  return {
    name: photoName(picture.mimeType),
    mimeType: picture.mimeType,
    sizeBytes: bytes.length,
    width: Math.round(asset.width ?? picture.width),
    height: Math.round(asset.height ?? picture.height),
    read: () => readPieces(path),
    release: () => removePath(path),
  };
}

/** A content provider may be a pipe that cannot be read in pieces, so it is copied first. */
async function* readDocument(uri: string): AsyncIterable<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Error('The picked file could not be copied.');
  const path = pathOf(copy.localUri);
  try {
    yield* readPieces(path);
  } finally {
    await removePath(path.slice(0, path.lastIndexOf('/')));
  }
}

export const pickers: Pickers = {
  async photo() {
    // A quality below 1 makes the picker encode afresh, which keeps the orientation and no other tag.
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      quality: PHOTO_JPEG_QUALITY,
      maxWidth: PHOTO_LONGEST_SIDE_PIXELS,
      maxHeight: PHOTO_LONGEST_SIDE_PIXELS,
    });
    if (didCancel) return null;
    if (errorCode === 'permission') throw new PhotoAccessDenied();
    const [asset] = assets ?? [];
    if (!asset?.uri) throw new UnreadablePhoto();
    const path = pathOf(asset.uri);
    return describePhoto(path, asset).catch(async (error: unknown) => {
      await removePath(path);
      throw error;
    });
  },

  async file() {
    try {
      const [{ uri, name, type, size }] = await pick({ mode: 'import' });
      return {
        name: name ?? '',
        mimeType: type ?? '',
        sizeBytes: size ?? 0,
        read: () => readDocument(uri),
        // iOS imports a copy into the app. Android lends the original, which must stay.
        release: () => (Platform.OS === 'ios' ? removePath(pathOf(uri)) : Promise.resolve()),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
