import { packBorrowed } from '@bulkhead/protocol/framing';

/** Packs into Node's pool of buffers, since memory of its own would cost a frame twice as much. */
export const packFrame = (frame: object): Uint8Array => Buffer.from(packBorrowed(frame));
