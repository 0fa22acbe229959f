/**
 * Challenges for passkeys and device keys. Each carries its own expiry and MAC, so handing one to a
 * stranger stores nothing. One is recorded when it is used, which stops it being used again.
 */
import { randomBytes, timingSafeEqual } from 'node:crypto';
import { Refusal } from '@bulkhead/protocol/errors';
import { CHALLENGE_LIFETIME_MS } from '@bulkhead/protocol/limits/accounts';
import type { Write } from '../database/write.ts';
import type { Vault } from '../secrets.ts';
import type { CoreServices } from '../services.ts';

const EXPIRY_BYTES = 6;
const BODY_BYTES = 32;
const MAC_BYTES = 32;

export const challengeNotValid = (): Refusal =>
  new Refusal('challenge_not_valid', 'This attempt has expired. Start again.');

/** `scope` is the id of what the challenge is for: a workspace to sign in to, or a signed-in device. */
export function issueChallenge(
  { vault, clock }: Pick<CoreServices, 'vault' | 'clock'>,
  scope: string,
): Uint8Array<ArrayBuffer> {
  const body = randomBytes(BODY_BYTES);
  body.writeUIntBE(Math.floor(clock.now() + CHALLENGE_LIFETIME_MS), 0, EXPIRY_BYTES);
  return Uint8Array.from([...body, ...vault.mac(`challenge ${scope}`, body)]);
}

/** Refuses a challenge that is forged, expired or used. Returns the function that uses it up. */
export async function checkChallenge(
  { db, workspaceId, now }: Write,
  vault: Vault,
  scope: string,
  challenge: Uint8Array,
): Promise<() => Promise<unknown>> {
  if (challenge.length !== BODY_BYTES + MAC_BYTES) throw challengeNotValid();
  const body = Buffer.from(challenge.subarray(0, BODY_BYTES));
  const mac = vault.mac(`challenge ${scope}`, body);
  const expiresAt = body.readUIntBE(0, EXPIRY_BYTES);
  if (!timingSafeEqual(mac, challenge.subarray(BODY_BYTES)) || expiresAt <= now) {
    throw challengeNotValid();
  }
  const spent = { workspaceId, hash: mac.toString('base64url'), expiresAt };
  const earlierUse = await db
    .selectFrom('spentChallenges')
    .select('hash')
    .where((row) => row.and(spent))
    .executeTakeFirst();
  if (earlierUse) throw challengeNotValid();
  return () => db.insertInto('spentChallenges').values(spent).execute();
}
