/** Keeps this device's stock of prekeys on the server, and their secrets here. */
import {
  generatePrekey,
  type DeviceKeys,
  type NewPrekey,
  type PrekeySecret,
} from '@bulkhead/crypto';
import {
  ENVELOPE_LIFETIME_MS,
  LOW_ONE_TIME_PREKEYS,
  MAX_ONE_TIME_PREKEYS,
} from '@bulkhead/protocol/limits/messages';
import { DAY_MS } from '@bulkhead/protocol/limits/units';
import { uploadPrekeys } from '@bulkhead/protocol/people';
import type { Core } from '../context.ts';
import { table } from '../store/table.ts';
import type { Transaction } from '../store/transaction.ts';

const FALLBACK_LIFETIME_MS = 7 * DAY_MS;
/** A prekey that was handed out and never used is kept until this many newer ones exist. */
const UNUSED_SECRETS_KEPT = 1000;

interface HeldPrekey extends PrekeySecret {
  createdAt: number;
  /** When a newer fallback took its place on the server. */
  retiredAt?: number;
}

export const prekeySecrets = table<HeldPrekey>('prekeys', { kept: true });
const fallbackUploads = table<number>('fallbackUpload', { kept: true });

async function retireOldSecrets(
  transaction: Transaction,
  fallbackId: string,
  now: number,
): Promise<void> {
  const held = (await transaction.range(prekeySecrets)).map(([, secret]) => secret);
  for (const secret of held.filter(({ kind, id }) => kind === 'fallback' && id !== fallbackId)) {
    const retiredAt = secret.retiredAt ?? now;
    if (now - retiredAt > ENVELOPE_LIFETIME_MS) transaction.delete(prekeySecrets, secret.id);
    else transaction.put(prekeySecrets, secret.id, { ...secret, retiredAt });
  }
  const surplus = held
    .filter(({ kind }) => kind === 'one_time')
    .sort((a, b) => b.createdAt - a.createdAt)
    .slice(UNUSED_SECRETS_KEPT);
  for (const { id } of surplus) transaction.delete(prekeySecrets, id);
}

/** Resolves with whether the fallback was rotated, which happens weekly. */
export async function replenishPrekeys(
  { primitives, store, api, time }: Core,
  device: DeviceKeys,
  { onServer, rotate = false }: { onServer: number; rotate?: boolean },
): Promise<boolean> {
  const now = time.now();
  const uploadedAt = await store.get(fallbackUploads, 'at');
  const due = rotate || uploadedAt === undefined || now - uploadedAt > FALLBACK_LIFETIME_MS;
  const wanted = onServer < LOW_ONE_TIME_PREKEYS ? MAX_ONE_TIME_PREKEYS - onServer : 0;
  if (!due && wanted === 0) return false;

  const fallback = due ? await generatePrekey(primitives, device, 'fallback') : undefined;
  const oneTime = await Promise.all(
    Array.from({ length: wanted }, () => generatePrekey(primitives, device, 'one_time')),
  );
  await store.transact((transaction) => {
    for (const { id, secret } of fallback ? [fallback, ...oneTime] : oneTime) {
      transaction.put(prekeySecrets, id, { ...secret, createdAt: now });
    }
  });
  const publicHalf = ({ id, bytes }: NewPrekey): { id: string; bytes: Uint8Array } => ({
    id,
    bytes,
  });
  await api.call(uploadPrekeys, {
    body: { fallback: fallback && publicHalf(fallback), oneTime: oneTime.map(publicHalf) },
  });
  if (!fallback) return false;
  await store.transact(async (transaction) => {
    transaction.put(fallbackUploads, 'at', now);
    await retireOldSecrets(transaction, fallback.id, now);
  });
  return true;
}

export const hasUploadedPrekeys = async ({ store }: Core): Promise<boolean> =>
  (await store.get(fallbackUploads, 'at')) !== undefined;
