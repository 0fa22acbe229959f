/**
 * V8 lets 64 MB of dead buffers pile up before it looks at them, and a streamed file is nothing but
 * dead buffers. A young-generation collection every few megabytes keeps a Node process flat.
 */
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

const COLLECT_EVERY_BYTES = 4 * 1024 * 1024;

// The function appears only in contexts that are made after the flag is set.
setFlagsFromString('--expose-gc');
const collect = runInNewContext('gc') as (options: { type: 'minor' }) => void;

let uncollected = 0;

export function countGarbage(bytes: number): void {
  if ((uncollected += bytes) < COLLECT_EVERY_BYTES) return;
  uncollected = 0;
  collect({ type: 'minor' });
}

export async function* collectingGarbage(
  pieces: AsyncIterable<Uint8Array>,
): AsyncIterable<Uint8Array> {
  for await (const piece of pieces) {
    yield piece;
    countGarbage(piece.length);
  }
}
