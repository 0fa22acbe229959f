import type { Attachment } from '@bulkhead/client';
import {
  MAX_INLINE_IMAGE_BYTES,
  MAX_INLINE_IMAGE_PIXELS,
  MAX_VIEWED_IMAGE_PIXELS,
  MAX_VIEWED_TEXT_BYTES,
} from '@bulkhead/protocol/limits/files';
import { isInlinePhoto, previewOf } from '../src/services/files/previews';

/** A PNG's signature and header chunk, which is all that it takes to claim a size. */
function pngOf(pixels: number): Uint8Array {
  const image = Buffer.from('89504e470d0a1a0a0000000d4948445200000000000000010806000000', 'hex');
  image.writeUInt32BE(pixels, 16);
  return new Uint8Array(image);
}

test.each([MAX_INLINE_IMAGE_PIXELS, MAX_VIEWED_IMAGE_PIXELS])(
  'a picture is drawn up to %i pixels',
  (limit) => {
    const kinds = [limit, limit + 1, 30 * limit].map(
      (size) => previewOf('image', pngOf(size), limit).kind,
    );
    expect(kinds).toEqual(['image', 'other', 'other']);
  },
);

test('a larger photo waits to be asked for', () => {
  const photo = (sizeBytes: number) =>
    ({ mimeType: 'image/png', name: 'Site.png', width: 9, sizeBytes }) as Attachment;
  expect(isInlinePhoto(photo(MAX_INLINE_IMAGE_BYTES))).toBe(true);
  expect(isInlinePhoto(photo(MAX_INLINE_IMAGE_BYTES + 1))).toBe(false);
});

test.each([0, 1, 50_000_000])('text %i bytes past the limit shows its start', (more) => {
  const preview = previewOf('text', new Uint8Array(MAX_VIEWED_TEXT_BYTES + more).fill(65), 0);
  expect(preview).toEqual({
    kind: 'text',
    text: 'A'.repeat(MAX_VIEWED_TEXT_BYTES),
    isCut: more > 0,
  });
});
