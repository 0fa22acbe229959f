/** A device whose member was signed out by the server still holds messages, and so has duties. */
import { getMembership } from '@bulkhead/protocol/accounts';
import { isRefusal } from '@bulkhead/protocol/errors';
import { sweepFilesLocked } from '../attachments/index.ts';
import { Api } from '../connection/api.ts';
import { sweepLocked } from '../history/expiry.ts';
import { Lifetime } from '../lifetime.ts';
import type { Platform } from '../platform.ts';
import type { SavedSession } from './records.ts';

const ASK_INTERVAL_MS = 15 * 60_000;

/**
 * Expires messages on time, and asks with the voided token whether a suspension has become a
 * removal. Resolves, once what is already due has gone, with the function that stops it.
 */
export async function watchWhileSignedOut(
  platform: Platform,
  voided: SavedSession,
  wipe: (reason: 'account_removed' | 'device_revoked') => Promise<void>,
): Promise<() => void> {
  const lifetime = new Lifetime(platform);
  const api = new Api(() => ({ baseUrl: voided.serverBaseUrl, token: voided.token }));

  async function sweep(): Promise<void> {
    const untilNext = await sweepLocked(platform);
    await sweepFilesLocked(platform);
    if (untilNext === null) return;
    lifetime.after(Math.min(untilNext, ASK_INTERVAL_MS), () => lifetime.background(sweep()));
  }

  async function ask(): Promise<void> {
    lifetime.after(ASK_INTERVAL_MS, () => lifetime.background(ask()));
    const answer = await api.call(getMembership).catch((error: unknown) => error);
    if (lifetime.ended || !isRefusal(answer)) return;
    if (answer.code === 'account_removed' || answer.code === 'device_revoked')
      await wipe(answer.code);
  }

  await sweep();
  lifetime.background(ask());
  return () => lifetime.end();
}
