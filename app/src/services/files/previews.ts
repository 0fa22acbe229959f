/** What the viewer may make of a file. Its declared type only says what to try: the bytes decide. */
import type { Attachment } from '@bulkhead/client';
import { MAX_INLINE_IMAGE_BYTES, MAX_VIEWED_TEXT_BYTES } from '@bulkhead/protocol/limits/files';
import { pictureIn, type Picture } from './photos';

export type Kind = 'image' | 'pdf' | 'text' | 'other';

export type Preview =
  | ({ kind: 'image'; bytes: Uint8Array } & Picture)
  | { kind: 'pdf'; bytes: Uint8Array }
  | { kind: 'text'; text: string; isCut: boolean }
  | { kind: 'other' };

export const NO_PREVIEW: Preview = { kind: 'other' };

const TEXT_TYPE = /^text\/|[/+](json|xml)$/;
const TEXT_NAME = /\.(txt|md|csv|tsv|log|json|xml|ya?ml|eml)$/i;
/** Readers accept a PDF's header anywhere in this much. */
const PDF_HEADER_BYTES = 1024;

export function kindOf({ mimeType, name }: Pick<Attachment, 'mimeType' | 'name'>): Kind {
  if (TEXT_TYPE.test(mimeType) || TEXT_NAME.test(name)) return 'text';
  if (mimeType === 'application/pdf' || /\.pdf$/i.test(name)) return 'pdf';
  return mimeType.startsWith('image/') ? 'image' : 'other';
}

/** Only what was sent as a photo has its size in the message. */
export const isInlinePhoto = (attachment: Attachment): boolean =>
  kindOf(attachment) === 'image' &&
  attachment.width !== undefined &&
  attachment.sizeBytes <= MAX_INLINE_IMAGE_BYTES;

function textPreview(bytes: Uint8Array): Preview {
  const encoding = bytes[0] === 0xff && bytes[1] === 0xfe ? 'utf-16le' : 'utf-8';
  const text = new TextDecoder(encoding).decode(bytes.subarray(0, MAX_VIEWED_TEXT_BYTES));
  if (text.includes('\0')) return NO_PREVIEW;
  return { kind: 'text', text, isCut: bytes.length > MAX_VIEWED_TEXT_BYTES };
}

/** Markup, SVG included, is shown as its source and never drawn. */
export function previewOf(kind: Kind, bytes: Uint8Array, mostPixels: number): Preview {
  if (kind === 'text') return textPreview(bytes);
  if (kind === 'pdf') {
    const header = String.fromCharCode(...bytes.subarray(0, PDF_HEADER_BYTES));
    return header.includes('%PDF-') ? { kind, bytes } : NO_PREVIEW;
  }
  const picture = pictureIn(bytes);
  if (!picture || picture.width * picture.height > mostPixels) return NO_PREVIEW;
  return { kind: 'image', bytes, ...picture };
}
