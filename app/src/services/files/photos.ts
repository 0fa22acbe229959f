import { utf8 } from '@bulkhead/crypto';
import { imageDimensionsFromData } from 'image-dimensions';
import moment from 'moment';

/** What every platform can draw. SVG is left out because it can carry scripts. */
const RASTER_TYPES: readonly string[] = ['jpeg', 'png', 'gif', 'webp'];

export interface Picture {
  mimeType: string;
  width: number;
  height: number;
}

/** Judged by the bytes, whatever the sender called it. */
export function pictureIn(bytes: Uint8Array): Picture | null {
  const found = imageDimensionsFromData(bytes);
  if (!found || !RASTER_TYPES.includes(found.type)) return null;
  return { mimeType: `image/${found.type}`, width: found.width, height: found.height };
}

/** By the time of sending, since a photo's own name may tell where or what it is. */
export const photoName = (mimeType: string): string =>
  `Photo ${moment().format('YYYY-MM-DD HH.mm.ss')}.${mimeType.replace('image/', '').replace('jpeg', 'jpg')}`;

/** EXIF's pointer to its GPS block, in either byte order, and XMP's name for a position. */
const LOCATION_MARKS = [
  Uint8Array.of(0x88, 0x25, 0, 4, 0, 0, 0, 1),
  Uint8Array.of(0x25, 0x88, 4, 0, 1, 0, 0, 0),
  utf8('GPSLatitude'),
];

function includes(bytes: Uint8Array, mark: Uint8Array): boolean {
  const first = mark[0] ?? 0;
  for (let at = bytes.indexOf(first); at >= 0; at = bytes.indexOf(first, at + 1)) {
    if (mark.every((byte, offset) => bytes[at + offset] === byte)) return true;
  }
  return false;
}

export const carriesLocation = (bytes: Uint8Array): boolean =>
  LOCATION_MARKS.some((mark) => includes(bytes, mark));
