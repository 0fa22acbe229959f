/** Hands out the notes of `notes.ts` under the server's seal, and acts on those that come back. */
import { isRefusal, Refusal } from '@bulkhead/protocol/errors';
import {
  RESTORED_ITEMS_PER_FRAME,
  REVOCATION_NOTE_LIFETIME_MS,
} from '@bulkhead/protocol/limits/restore';
import type { RevocationNote } from '@bulkhead/protocol/restore';
import { removePasskeysAgain } from '../accounts/passkeyList.ts';
import { type AdminWrite, asAdmin } from '../admin/adminWrite.ts';
import type { Write } from '../database/write.ts';
import type { Vault } from '../secrets.ts';
import type { CoreServices } from '../services.ts';
import type { Edit } from '../walls/edits.ts';
import type { Organisation } from '../walls/organisation.ts';
import { revokeAgain } from './chain.ts';
import type { Note } from './notes.ts';
import type { RevocationNoteRow } from './tables.ts';

const PURPOSE = 'revocation note';

type Returned = Pick<RevocationNoteRow, 'id' | 'sequence' | 'note'>;

export async function sealedNotes(
  { database, vault, clock }: CoreServices,
  workspaceId: string,
  after: number,
): Promise<RevocationNote[]> {
  const rows = await database.read
    .selectFrom('revocationNotes')
    .select(['id', 'sequence', 'note'])
    .where('workspaceId', '=', workspaceId)
    .where('sequence', '>', Math.max(after, clock.now() - REVOCATION_NOTE_LIFETIME_MS))
    .orderBy('sequence')
    .limit(RESTORED_ITEMS_PER_FRAME)
    .execute();
  return rows.map((row) => ({
    id: row.id,
    sequence: row.sequence,
    sealed: vault.seal(PURPOSE, workspaceId, JSON.stringify(row)),
  }));
}

function unseal(vault: Vault, workspaceId: string, sealed: string): Returned {
  try {
    return JSON.parse(vault.open(PURPOSE, workspaceId, sealed)) as Returned;
  } catch {
    throw new Refusal('invalid_request', 'This server did not write that note.');
  }
}

/** The part of an edit that is about people and groups that the backup has. */
function stillDue(organisation: Organisation, edit: Edit): Edit | null {
  const { people, groups } = organisation;
  const isPresent = (id: string): boolean => (people.get(id)?.status ?? 'removed') !== 'removed';
  const due =
    edit.type === 'group.unassign' ? { ...edit, userIds: edit.userIds.filter(isPresent) } : edit;
  const groupIds = 'groupIds' in due ? due.groupIds : 'groupId' in due ? [due.groupId] : [];
  const userIds = 'userId' in due ? [due.userId] : due.type === 'person.update' ? [due.id] : [];
  if (!groupIds.every((id) => groups.get(id)) || !userIds.every(isPresent)) return null;
  // Someone who was only invited has no access to suspend, and no invite outlives a restore.
  const isSuspension = due.type === 'person.update' && due.status === 'suspended';
  if (isSuspension && people.get(due.id)?.status !== 'active') return null;
  return due;
}

async function act(services: CoreServices, admin: AdminWrite, note: Note): Promise<void> {
  const { write, organisation, change, audit } = admin;
  if (note.type === 'side') return;
  if (note.type === 'passkeys') return removePasskeysAgain(services, write, note);
  if (note.type === 'edit') {
    const edit = stillDue(organisation, note.edit);
    if (edit) await change([edit]);
    return;
  }
  for (const { id: deviceId, platform } of await revokeAgain(services, write, note)) {
    await audit({
      action: 'device.revoke',
      userIds: [note.userId],
      detail: { deviceId, platform },
    });
  }
}

/** The backup may hold it, or another device brought it and an admin has since undone it. */
async function hasCounted(
  { db, workspaceId }: Write,
  { id, sequence }: Returned,
): Promise<boolean> {
  const key = { workspaceId, id, sequence };
  const found = await db
    .selectFrom('revocationNotes')
    .select('id')
    .where((row) => row.and(key))
    .unionAll(
      db
        .selectFrom('returnedNotes')
        .select('id')
        .where((row) => row.and(key))
        .where('problem', 'is', null),
    )
    .executeTakeFirst();
  return found !== undefined;
}

async function record(
  { db, workspaceId }: Write,
  { id, sequence, note }: Returned,
  problem: string | null,
): Promise<void> {
  const isSpent = problem === null && (JSON.parse(note) as Note).type === 'devices';
  const outcome = { problem, note: isSpent ? null : note };
  await db
    .insertInto('returnedNotes')
    .values({ workspaceId, id, sequence, ...outcome })
    .onConflict((conflict) =>
      conflict.columns(['workspaceId', 'sequence', 'id']).doUpdateSet(outcome),
    )
    .execute();
}

/** Each in a write of its own, so that one which the rules refuse is left to the operator. */
export async function replayNotes(
  services: CoreServices,
  workspaceId: string,
  sealed: readonly string[],
): Promise<void> {
  for (const returned of sealed.map((each) => unseal(services.vault, workspaceId, each))) {
    try {
      await asAdmin(services, { workspaceId, userId: null }, async (admin) => {
        if (await hasCounted(admin.write, returned)) return;
        await act(services, admin, JSON.parse(returned.note) as Note);
        await record(admin.write, returned, null);
      });
    } catch (error) {
      if (!isRefusal(error) || error.code === 'unavailable') throw error;
      await services.database.write(workspaceId, (write) => record(write, returned, error.code));
    }
  }
}
