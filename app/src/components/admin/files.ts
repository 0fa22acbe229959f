/** The small files that an admin picks and saves. */
import { utf8 } from '@bulkhead/crypto';
import { useEffect, useState } from 'react';
import { outlets } from '../../services/files/outlets';
import { pickers } from '../../services/files/pickers';
import type { Lease } from '../../services/files/types';
import { Problem } from '../../utils/errors';
import { bytesOf } from '../files/wholeFile';

export interface WholeFile {
  name: string;
  bytes: Uint8Array;
}

/** Null when the admin backs out. A file that is too large is refused before it is read. */
export async function pickWholeFile(maxBytes: number, tooLarge: string): Promise<WholeFile | null> {
  const file = await pickers.file();
  if (!file) return null;
  try {
    if (file.sizeBytes > maxBytes) throw new Problem(tooLarge);
    return { name: file.name, bytes: await bytesOf(file) };
  } finally {
    await file.release();
  }
}

/** Keeps a lease until the next one replaces it or the screen closes. */
export function useLease(): [Lease | null, (lease: Lease | null) => void] {
  const [lease, hold] = useState<Lease | null>(null);
  useEffect(() => () => lease?.release(), [lease]);
  return [lease, hold];
}

export function useSaveText(mimeType: string): (name: string, text: string) => Promise<void> {
  const [, hold] = useLease();
  return async (name, text) => hold(await outlets.share(utf8(text), name, mimeType));
}
