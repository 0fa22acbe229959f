import { concatBytes } from '@bulkhead/crypto';
import type { PickedFile } from '../../services/files/types';

/** Only for a file that is known to be small. */
export async function bytesOf(file: PickedFile): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  for await (const piece of file.read()) pieces.push(piece);
  return concatBytes(pieces);
}
