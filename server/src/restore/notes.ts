/**
 * A note of everything that is taken away from someone. Admins' devices collect the notes, sealed,
 * and bring them back after a restore. None grants anything, so a stale one can do no more than
 * take away again.
 */
import { hash } from 'node:crypto';
import type { ReportedRevocation } from '@bulkhead/crypto';
import { MAX_PEOPLE_PER_NOTE } from '@bulkhead/protocol/limits/restore';
import { toBase64Url } from '@bulkhead/protocol/values';
import type { Write } from '../database/write.ts';
import { chainOf, devicesOf, revocationsIn } from '../devices/queries.ts';
import { newId } from '../secrets.ts';
import { idsMissingFrom, type OrganisationChange, type PersonChange } from '../walls/change.ts';
import type { Edit } from '../walls/edits.ts';
import { inSlices } from '../walls/slices.ts';

export interface DevicesNote {
  type: 'devices';
  userId: string;
  /** Sent along so that a revoked device cannot sign another ending for the backup's chain. */
  chain: string[];
  revoked: ReportedRevocation[];
}

export type Note =
  | DevicesNote
  | { type: 'passkeys'; userId: string; credentialIds: string[] }
  | { type: 'edit'; edit: Edit };

/** A note replaces an earlier one with the same id. */
async function store({ db, workspaceId, now }: Write, notes: [id: string, Note][]): Promise<void> {
  if (notes.length === 0) return;
  const last = await db
    .selectFrom('revocationNotes')
    .select('sequence')
    .where('workspaceId', '=', workspaceId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  const first = Math.max(now, (last?.sequence ?? 0) + 1);
  const rows = notes.map(([id, note], index) => ({
    workspaceId,
    id,
    sequence: first + index,
    userId: note.type === 'edit' ? null : note.userId,
    note: JSON.stringify(note),
  }));
  await inSlices(rows, (slice) =>
    db
      .insertInto('revocationNotes')
      .values(slice)
      .onConflict((conflict) =>
        conflict.columns(['workspaceId', 'id']).doUpdateSet((row) => ({
          sequence: row.ref('excluded.sequence'),
          note: row.ref('excluded.note'),
        })),
      )
      .execute(),
  );
}

/** Call it after the revocation. One note covers all the devices of the present identity. */
export async function noteRevokedDevices(write: Write, userId: string): Promise<void> {
  const entries = await chainOf(write, userId);
  const [genesis] = entries;
  if (!genesis) return;
  const revoked = revocationsIn(await devicesOf(write, userId)).filter(
    ({ chainLength }) => chainLength > 0,
  );
  const note = { type: 'devices', userId, chain: entries.map(toBase64Url), revoked } as const;
  await store(write, [[hash('sha256', genesis, 'base64url').slice(0, 22), note]]);
}

export async function noteDeletedPasskeys(
  write: Write,
  userId: string,
  credentialIds: string[],
): Promise<void> {
  if (credentialIds.length === 0) return;
  await store(write, [[newId(), { type: 'passkeys', userId, credentialIds }]]);
}

function lossesOf({ id, before, after }: PersonChange): Edit[] {
  if (!before || before.status === 'removed') return [];
  const type = 'person.update';
  if (after.status === 'removed') return [{ type, id, status: 'removed' }];
  const edits = idsMissingFrom(before.grantIds, after.grantIds).map((groupId): Edit => ({
    type: 'grant.remove',
    groupId,
    userId: id,
  }));
  if (before.role === 'admin' && after.role !== 'admin') edits.push({ type, id, role: after.role });
  if (before.status !== 'suspended' && after.status === 'suspended') {
    edits.push({ type, id, status: 'suspended' });
  }
  return edits;
}

function departuresOf(people: readonly PersonChange[]): Edit[] {
  const departures = people
    .filter(({ after }) => after.status !== 'removed')
    .flatMap(({ id, left }) => left.map((groupId) => ({ groupId, id })));
  const edits: Edit[] = [];
  for (const [groupId, leavers] of Map.groupBy(departures, ({ groupId }) => groupId)) {
    while (leavers.length > 0) {
      const userIds = leavers.splice(0, MAX_PEOPLE_PER_NOTE).map(({ id }) => id);
      edits.push({ type: 'group.unassign', groupId, userIds });
    }
  }
  return edits;
}

/** In an order in which each edit is lawful alone. */
export function noteLosses(
  write: Write,
  { people, separationsAdded }: OrganisationChange,
): Promise<void> {
  const edits = [
    ...people.flatMap(lossesOf),
    ...departuresOf(people),
    ...separationsAdded.map((groupIds): Edit => ({ type: 'separation.add', groupIds })),
  ];
  return store(
    write,
    edits.map((edit) => [newId(), { type: 'edit', edit }]),
  );
}

/** Those that hold an erased person's public keys. The note of their removal does their job. */
export async function eraseNotesOn({ db, workspaceId }: Write, userId: string): Promise<void> {
  await db
    .deleteFrom('revocationNotes')
    .where((row) => row.and({ workspaceId, userId }))
    .execute();
}
