import { requireAllowedSize } from '@bulkhead/client/attachments/index';
import { PHOTO_JPEG_QUALITY, PHOTO_LONGEST_SIDE_PIXELS } from '@bulkhead/protocol/limits/files';
import { piecesOf } from './blobPieces.web';
import { photoName } from './photos';
import { UnreadablePhoto, type PickedFile, type Pickers } from './types';

const PHOTO_TYPE = 'image/jpeg';

function choose(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  input.hidden = true;
  // Safari forgets an input that is not in the page.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  }).finally(() => input.remove());
}

const describe = (blob: Blob, name: string): PickedFile => ({
  name,
  mimeType: blob.type,
  sizeBytes: blob.size,
  read: () => piecesOf(blob),
  release: () => Promise.resolve(),
});

/** The browser turns it upright as it decodes, and a canvas carries no tags. */
async function redraw(original: File): Promise<PickedFile> {
  const bitmap = await createImageBitmap(original).catch(() => {
    throw new UnreadablePhoto();
  });
  const scale = Math.min(1, PHOTO_LONGEST_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new UnreadablePhoto();
  // JPEG has no transparency, which would otherwise turn black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: PHOTO_TYPE, quality: PHOTO_JPEG_QUALITY });
  return { ...describe(blob, photoName(PHOTO_TYPE)), width, height };
}

export const pickers: Pickers = {
  async photo() {
    const original = await choose('image/*');
    if (!original) return null;
    requireAllowedSize(original.size);
    return redraw(original);
  },
  async file() {
    const file = await choose('');
    return file ? describe(file, file.name) : null;
  },
};
