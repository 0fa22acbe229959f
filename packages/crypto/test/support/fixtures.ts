import { expect } from 'vitest';
import { nodePrimitives } from '../../src/adapters/node.ts';
import { webPrimitives } from '../../src/adapters/webCrypto.ts';
import { createChain, CryptoError, generateDeviceKeys, randomId } from '../../src/index.ts';
import type { CryptoErrorCode } from '../../src/index.ts';

export const primitives = nodePrimitives;
export const ADAPTERS = [
  ['node:crypto', nodePrimitives],
  ['WebCrypto', webPrimitives],
] as const;

export const WORKSPACE = 'example-workspace';

export const hex = (text: string) => new Uint8Array(Buffer.from(text, 'hex'));
export const toHex = (bytes: Uint8Array | null) => bytes && Buffer.from(bytes).toString('hex');

export function flipped(bytes: Uint8Array, index: number, mask = 1) {
  const copy = bytes.slice();
  copy[(index + copy.length) % copy.length]! ^= mask;
  return copy;
}

export async function refuses(attempt: Promise<unknown>, code?: CryptoErrorCode) {
  const outcome = await attempt.then(
    () => 'accepted',
    (error: unknown) => error,
  );
  expect(outcome).toBeInstanceOf(CryptoError);
  if (code) expect((outcome as CryptoError).code).toBe(code);
}

/** Someone with one device and a new chain. */
export async function newPerson(userId = randomId(primitives)) {
  const owner = { workspaceId: WORKSPACE, userId };
  const device = { ...(await generateDeviceKeys(primitives)), userId };
  const { entry: genesis, state: chain } = await createChain(primitives, owner, device);
  return { userId, owner, device, genesis, chain, identityKey: chain.identityKey };
}

export type Person = Awaited<ReturnType<typeof newPerson>>;
