/** Invites: single use, stored hashed, and spent only by a completed sign-in. */
import { randomInt } from 'node:crypto';
import { Refusal } from '@bulkhead/protocol/errors';
import { INVITE_LIFETIME_MS } from '@bulkhead/protocol/limits/accounts';
import { isOneOf } from '../database/bulk.ts';
import type { Queries } from '../database/schema.ts';
import type { Write } from '../database/write.ts';
import { requireGoodStanding } from '../devices/tokens.ts';
import { hashSecret } from '../secrets.ts';
import { inSlices } from '../walls/slices.ts';

/** Crockford's base 32, which survives being read aloud. Four groups of five hold 100 bits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUPS = 4;
const GROUP_LENGTH = 5;

export interface Invite {
  userId: string;
  code: string;
  expiresAt: number;
}

export interface Invitee {
  userId: string;
  displayName: string;
  email: string;
  replacesIdentity: boolean;
}

const randomGroup = (): string =>
  Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

const hashCode = (typed: string): string =>
  hashSecret(typed.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'));

/** Each replaces that person's earlier invite. Pass them to `deliverInvites` after the commit. */
export async function issueInvites(
  { db, workspaceId, now }: Write,
  userIds: readonly string[],
): Promise<Invite[]> {
  const expiresAt = now + INVITE_LIFETIME_MS;
  const invites: Invite[] = [];
  await inSlices([...new Set(userIds)], (ids) => {
    const slice = ids.map((userId) => {
      return { userId, code: Array.from({ length: GROUPS }, randomGroup).join('-'), expiresAt };
    });
    invites.push(...slice);
    return db
      .insertInto('invites')
      .values(
        slice.map(({ code, ...invite }) => ({ ...invite, workspaceId, hash: hashCode(code) })),
      )
      .onConflict((conflict) =>
        conflict
          .column('userId')
          .doUpdateSet((row) => ({ hash: row.ref('excluded.hash'), expiresAt, shownTo: null })),
      )
      .execute();
  });
  return invites;
}

export async function markShown(
  write: Write,
  invites: readonly Invite[],
  adminId: string,
): Promise<void> {
  const hashes = invites.map(({ code }) => hashCode(code));
  await write.db
    .updateTable('invites')
    .set({ shownTo: adminId })
    .where(isOneOf(write, 'hash', hashes))
    .execute();
}

/** Whoever holds a code can sign in as its person, and only an admin is trusted with that. */
export async function withdrawInvitesShownTo(
  { db, workspaceId }: Write,
  shownTo: string,
): Promise<void> {
  await db
    .deleteFrom('invites')
    .where((row) => row.and({ workspaceId, shownTo }))
    .execute();
}

/** Returns whether there was one. */
export async function withdrawInvite({ db, workspaceId }: Write, userId: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('invites')
    .where((row) => row.and({ workspaceId, userId }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function readInvite(
  { db, workspaceId, now }: { db: Queries; workspaceId: string; now: number },
  code: string,
): Promise<Invitee> {
  const row = await db
    .selectFrom('invites')
    .innerJoin('users', 'users.id', 'invites.userId')
    .leftJoin('identities', 'identities.userId', 'invites.userId')
    .select(['invites.userId', 'displayName', 'email', 'status', 'identityKey'])
    .where('invites.hash', '=', hashCode(code))
    .where('invites.workspaceId', '=', workspaceId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!row) throw new Refusal('invite_not_valid', 'Invite not valid');
  const { status, identityKey, ...person } = row;
  requireGoodStanding(status);
  return { ...person, replacesIdentity: identityKey !== null };
}
