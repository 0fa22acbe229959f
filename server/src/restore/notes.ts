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
import { known } from '../walls/gate.ts';
import type { Organisation } from '../walls/organisation.ts';
import { inSlices } from '../walls/slices.ts';

export interface DevicesNote {
  type: 'devices';
  userId: string;
  /** Sent along so that a revoked device cannot sign another ending for the backup's chain. */
  chain: string[];
  revoked: ReportedRevocation[];
}

/** Names what is left and not what went, so that one note serves however many are deleted. */
export interface PasskeysNote {
  type: 'passkeys';
  userId: string;
  /** Of the passkeys that were added before this time, only `keptIds` remain. */
  before: number;
  keptIds: string[];
}

/** People who came to stand behind a separation. A group also gives reach, so it is only reported. */
export interface SideNote {
  type: 'side';
  groupId: string;
  name: string;
  userIds: string[];
}

export type Note = DevicesNote | PasskeysNote | SideNote | { type: 'edit'; edit: Edit };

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
    userId: 'userId' in note ? note.userId : null,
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

/** Call it after the deletion. */
export async function noteDeletedPasskeys(write: Write, userId: string): Promise<void> {
  const { db, workspaceId, now: before } = write;
  const kept = await db
    .selectFrom('passkeys')
    .select('id')
    .where((row) => row.and({ workspaceId, userId }))
    .execute();
  const keptIds = kept.map(({ id }) => id);
  await store(write, [[userId, { type: 'passkeys', userId, before, keptIds }]]);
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

interface Seat {
  groupId: string;
  userId: string;
}

function* byGroup(seats: Seat[]): Generator<{ groupId: string; userIds: string[] }> {
  for (const [groupId, rest] of Map.groupBy(seats, (seat) => seat.groupId)) {
    while (rest.length > 0) {
      yield { groupId, userIds: rest.splice(0, MAX_PEOPLE_PER_NOTE).map(({ userId }) => userId) };
    }
  }
}

function departuresOf(people: readonly PersonChange[]): Edit[] {
  const seats = people
    .filter(({ after }) => after.status !== 'removed')
    .flatMap(({ id: userId, left }) => left.map((groupId) => ({ groupId, userId })));
  return Array.from(byGroup(seats), (each) => ({ type: 'group.unassign', ...each }));
}

/** Those who joined a separated group, and everyone in a group that has its first separation. */
function sidesOf({ before, after, people, separationsAdded }: OrganisationChange): SideNote[] {
  const isSeparatedIn = ({ groups }: Organisation, id: string): boolean =>
    (groups.get(id)?.separatedFrom.size ?? 0) > 0;
  const newcomers = people.flatMap(({ id: userId, joined }) =>
    joined
      .filter((id) => isSeparatedIn(before, id) && isSeparatedIn(after, id))
      .map((groupId) => ({ groupId, userId })),
  );
  const enclosed = after.groups
    .getAll(new Set(separationsAdded.flat()))
    .filter(({ id }) => !isSeparatedIn(before, id))
    .flatMap(({ id: groupId, memberIds }) => [...memberIds].map((userId) => ({ groupId, userId })));
  return Array.from(byGroup([...newcomers, ...enclosed]), (each) => ({
    type: 'side',
    name: known(after.groups.get(each.groupId)).name,
    ...each,
  }));
}

/** In an order in which each edit is lawful alone. */
export function noteLosses(write: Write, change: OrganisationChange): Promise<void> {
  const { people, separationsAdded } = change;
  const edits = [
    ...people.flatMap(lossesOf),
    ...departuresOf(people),
    ...separationsAdded.map((groupIds): Edit => ({ type: 'separation.add', groupIds })),
  ];
  const notes = [...edits.map((edit): Note => ({ type: 'edit', edit })), ...sidesOf(change)];
  return store(
    write,
    notes.map((note) => [newId(), note]),
  );
}

/** Those that hold an erased person's public keys. The note of their removal does their job. */
export async function eraseNotesOn({ db, workspaceId }: Write, userId: string): Promise<void> {
  await db
    .deleteFrom('revocationNotes')
    .where((row) => row.and({ workspaceId, userId }))
    .execute();
}
