import { HOUR_MS, KIB, MIB, type Rate, SECOND_MS } from './units.ts';

/** Before encryption. Counted in binary, so that nothing a file manager calls 100 MB is refused. */
export const MAX_FILE_BYTES = 100 * MIB;
/** In UTF-8. File systems stop at 255, and a copy's number has to fit too. */
export const MAX_FILE_NAME_BYTES = 200;
/** A file's name, its type and its chat's name as they travel, before any is made safe. */
export const MAX_FILE_LABEL_CHARACTERS = 255;
export const MAX_FILES_PER_MESSAGE = 1;
/** What a device holds in memory at a time while it encrypts or decrypts a file. */
export const FILE_PIECE_BYTES = 256 * KIB;
/** A transfer that moves no byte for this long has failed. */
export const STALLED_TRANSFER_MS = 90 * SECOND_MS;

export const PHOTO_LONGEST_SIDE_PIXELS = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;
/** A picture within both limits is fetched and drawn in the thread without being asked for. */
export const MAX_INLINE_IMAGE_BYTES = 8 * MIB;
export const MAX_INLINE_IMAGE_PIXELS = 16_000_000;
/** The viewer draws nothing larger, because a small file can unpack to gigabytes. */
export const MAX_VIEWED_IMAGE_PIXELS = 64_000_000;
export const MAX_VIEWED_TEXT_BYTES = 256 * KIB;

/** What one person may have on the server, unless `ATTACHMENT_QUOTA_MB` says otherwise. */
export const ATTACHMENT_QUOTA_MB = 10_240;
/** Each file counts as at least this much, which bounds the number of them too. */
export const SMALLEST_CHARGE_BYTES = 64 * KIB;
/** An upload that no message has named by then is deleted. */
export const UNATTACHED_LIFETIME_MS = 24 * HOUR_MS;
/** A download in progress is checked against walls and deletions after each such stretch. */
export const DOWNLOAD_RECHECK_BYTES = 2 * MIB;
export const BLOB_STORE_TIMEOUT_MS = 60 * SECOND_MS;

/** Per device. */
export const UPLOAD_RATE: Rate = { name: 'upload', count: 1000, perMs: HOUR_MS };
export const EXPORT_RATE: Rate = { name: 'export', count: 300, perMs: HOUR_MS };
export const CONNECTION_TEST_RATE: Rate = {
  name: 'document system test',
  count: 60,
  perMs: HOUR_MS,
};

export const DOCUMENT_SYSTEM_TIMEOUT_MS = 20 * SECOND_MS;
export const MAX_DOCUMENT_SYSTEM_REPLY_BYTES = 64 * KIB;
export const MAX_ADDRESS_CHARACTERS = 2000;
export const MAX_CREDENTIAL_CHARACTERS = 4000;
export const MAX_FOLDER_TEMPLATE_CHARACTERS = 200;
export const MAX_FOLDER_DEPTH = 8;
/** Numbered names that an export tries before it takes a random one. */
export const MAX_NUMBERED_COPIES = 20;
