import { concatBytes } from '@bulkhead/crypto';
import { FILE_PIECE_BYTES } from '@bulkhead/protocol/limits/files';

/** Joins small pieces, because on a phone and in a browser each write is a trip out of JavaScript. */
export async function* inBatches(pieces: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
  const batch: Uint8Array[] = [];
  let length = 0;
  for await (const piece of pieces) {
    if (length + piece.length > FILE_PIECE_BYTES) {
      yield concatBytes(batch.splice(0));
      length = 0;
    }
    batch.push(piece);
    length += piece.length;
  }
  yield concatBytes(batch);
}
