import { FILE_PIECE_BYTES } from '@bulkhead/protocol/limits/files';

export async function* piecesOf(blob: Blob): AsyncIterable<Uint8Array> {
  for (let start = 0; start < blob.size; start += FILE_PIECE_BYTES) {
    yield new Uint8Array(await blob.slice(start, start + FILE_PIECE_BYTES).arrayBuffer());
  }
}
