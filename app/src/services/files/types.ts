import type { FileSource } from '@bulkhead/client/attachments/index';

export interface PickedFile extends FileSource {
  /** Removes whatever copy the picker made. */
  release(): Promise<void>;
}

/** Both resolve with null when the member backs out. */
export interface Pickers {
  /** Scaled down, compressed, upright and without its location. */
  photo(): Promise<PickedFile | null>;
  /** Untouched. It needs no access to the photo library. */
  file(): Promise<PickedFile | null>;
}

export class PhotoAccessDenied extends Error {}
export class UnreadablePhoto extends Error {}

/** Something readable that lasts until it is released. */
export interface Lease {
  uri: string;
  release(): void;
}

export interface Outlets {
  /** An address for `Image`, held in memory. */
  imageOf(bytes: Uint8Array, mimeType: string): Lease;
  /** The share sheet, or a download in a browser. The other app may read until the release. */
  share(bytes: Uint8Array, name: string, mimeType: string): Promise<Lease>;
}

export interface PdfViewProps {
  bytes: Uint8Array;
  /** It is damaged, or needs a password. */
  onUnreadable: () => void;
}
