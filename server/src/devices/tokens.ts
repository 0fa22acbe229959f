/** Session tokens: one per device, stored hashed. */
import { randomBytes } from 'node:crypto';
import { Refusal } from '@bulkhead/protocol/errors';
import type { MemberStatus } from '@bulkhead/protocol/workspace';
import type { Queries } from '../database/schema.ts';
import type { Write } from '../database/write.ts';
import type { Caller } from '../http/access.ts';
import { hashSecret } from '../secrets.ts';
import type { CoreServices } from '../services.ts';

const TOKEN_BYTES = 32;

type TokenServices = Pick<CoreServices, 'database' | 'clock'>;

export const authenticate = (services: TokenServices, token: string): Promise<Caller> =>
  callerOf(services, hashSecret(token));

/** Checks a token as it stands now, and throws the refusal that tells its device what to do. */
export const callerOf = ({ database, clock }: TokenServices, tokenHash: string): Promise<Caller> =>
  readCaller(database.read, clock.now(), tokenHash);

/** For a write that must not happen if the caller was cut off while the request was on its way. */
export const confirmCaller = (write: Write, caller: Caller): Promise<Caller> =>
  readCaller(write.db, write.now, caller.tokenHash);

/** Runs `job` in a write of the caller's workspace, once the caller is confirmed. */
export const asCaller = <Result>(
  { database }: Pick<CoreServices, 'database'>,
  caller: Caller,
  job: (write: Write) => Promise<Result>,
): Promise<Result> =>
  database.write(caller.workspaceId, async (write) => {
    await confirmCaller(write, caller);
    return job(write);
  });

async function readCaller(db: Queries, now: number, tokenHash: string): Promise<Caller> {
  const row = await db
    .selectFrom('tokens')
    .innerJoin('devices', 'devices.id', 'tokens.deviceId')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .select(['tokens.workspaceId', 'tokens.userId', 'tokens.deviceId', 'tokens.voided'])
    .select(['devices.platform', 'devices.expiresAt', 'devices.status as deviceStatus'])
    .select(['users.role', 'users.status'])
    .where('tokens.hash', '=', tokenHash)
    .executeTakeFirst();
  if (!row) throw signInAgain();
  const { status, deviceStatus, voided, expiresAt, ...caller } = row;
  if (deviceStatus === 'revoked') throw refusalForRevoked(status);
  requireGoodStanding(status);
  if (voided || (expiresAt !== null && expiresAt <= now)) throw signInAgain();
  return { ...caller, deviceStatus, tokenHash };
}

const signInAgain = (): Refusal => new Refusal('unauthenticated', 'Sign in again');
const accountRemoved = (): Refusal => new Refusal('account_removed', 'This account was removed');

export const refusalForRevoked = (status: MemberStatus): Refusal =>
  status === 'removed'
    ? accountRemoved()
    : new Refusal('device_revoked', 'This device was revoked');

export function requireGoodStanding(status: MemberStatus): void {
  if (status === 'removed') throw accountRemoved();
  if (status === 'suspended') throw new Refusal('account_suspended', 'This account is suspended');
}

/** Replaces the token that the device had. */
export async function issueToken(
  { db, workspaceId }: Write,
  { userId, deviceId }: { userId: string; deviceId: string },
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const fresh = { hash: hashSecret(token), voided: 0 } as const;
  await db
    .insertInto('tokens')
    .values({ deviceId, workspaceId, userId, ...fresh })
    .onConflict((conflict) => conflict.column('deviceId').doUpdateSet(fresh))
    .execute();
  return token;
}

/** Voids a person's tokens, or one device's, and stops their wake-ups. Keys and mail are kept. */
export async function voidTokens(
  { db, workspaceId }: Write,
  { userId, deviceId }: { userId: string; deviceId?: string },
): Promise<void> {
  const owner = { workspaceId, userId };
  await db
    .updateTable('tokens')
    .set({ voided: 1 })
    .where((row) => row.and({ ...owner, deviceId }))
    .execute();
  await db
    .updateTable('devices')
    .set({ pushToken: null })
    .where((row) => row.and({ ...owner, id: deviceId }))
    .execute();
}
