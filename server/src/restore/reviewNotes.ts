/** Tells the operator what the returned notes have left for them to do. */
import { BACKUP_COMMIT_SLACK_MS } from '@bulkhead/protocol/limits/restore';
import type { Write } from '../database/write.ts';
import { groupNameKey, isActiveAdmin, type Organisation } from '../walls/organisation.ts';
import type { Note } from './notes.ts';

/** Null once the operator or an admin has made the same change. */
function outstanding({ people, groups }: Organisation, note: Note): string | null {
  if (note.type === 'side') return null;
  if (note.type !== 'edit') return `revoke ${note.type} of ${people.get(note.userId)?.email}`;
  const { edit } = note;
  if (edit.type === 'separation.add') {
    const [a, b] = groups.getAll(edit.groupIds);
    return a && b && !a.separatedFrom.has(b.id) ? `separate ${a.name} from ${b.name}` : null;
  }
  // Of the other edits, the rules can refuse only the loss of the last admin.
  if (edit.type !== 'person.update' || !isActiveAdmin(people.get(edit.id))) return null;
  const verb =
    edit.status === undefined ? 'demote' : edit.status === 'removed' ? 'remove' : 'suspend';
  return `${verb} ${people.get(edit.id)?.email}`;
}

/** Who had been put behind each wall, less those who left again. Oldest note first. */
function sidesIn(notes: readonly Note[]): Map<string, { name: string; userIds: Set<string> }> {
  const sides = new Map<string, { name: string; userIds: Set<string> }>();
  for (const note of notes) {
    if (note.type === 'side') {
      const userIds = sides.get(note.groupId)?.userIds ?? new Set();
      for (const id of note.userIds) userIds.add(id);
      sides.set(note.groupId, { name: note.name, userIds });
    } else if (note.type === 'edit' && note.edit.type === 'group.unassign') {
      for (const id of note.edit.userIds) sides.get(note.edit.groupId)?.userIds.delete(id);
    }
  }
  return sides;
}

/** A group that the backup lacked is made again under a new id, so it is found by its name. */
function missingWalls({ people, groups }: Organisation, notes: readonly Note[]): string[] {
  const byName = new Map(groups.values().map((group) => [groupNameKey(group.name), group]));
  return [...sidesIn(notes)].flatMap(([groupId, side]) => {
    const members = people.getAll(side.userIds).filter(({ status }) => status !== 'removed');
    if (members.length === 0) return [];
    const group = groups.get(groupId) ?? byName.get(groupNameKey(side.name));
    const name = group?.name ?? side.name;
    const isSeparated = (group?.separatedFrom.size ?? 0) > 0;
    const emails = members.filter(({ id }) => !group?.memberIds.has(id)).map(({ email }) => email);
    if (emails.length === 0) return isSeparated ? [] : `separate ${name}`;
    return `put ${emails.sort().join(', ')} into ${name}${isSeparated ? '' : ', and separate it'}`;
  });
}

/** What has become of the notes that admins' devices brought back. */
export async function reviewNotes(
  { db, workspaceId }: Write,
  organisation: Organisation,
  backedUpAt: number,
): Promise<string[]> {
  const returned = await db
    .selectFrom('returnedNotes')
    .select(['sequence', 'problem', 'note'])
    .where('workspaceId', '=', workspaceId)
    .where('sequence', '>=', backedUpAt - BACKUP_COMMIT_SLACK_MS)
    .orderBy('sequence')
    .execute();
  const latest = returned.at(-1);
  if (!latest) return ["No admin's device has brought a revocation made since the backup."];
  const kept = returned.flatMap(({ problem, note }) =>
    note === null ? [] : { problem, note: JSON.parse(note) as Note },
  );
  const refused = kept.flatMap(({ problem, note }) => {
    const task = problem === null ? null : outstanding(organisation, note);
    return task === null ? [] : `Refused (${problem}), and left to you: ${task}`;
  });
  const walls = missingWalls(
    organisation,
    kept.map(({ note }) => note),
  ).map((task) => `Behind a wall since the backup, and left to you: ${task}`);
  const until = new Date(latest.sequence).toISOString();
  return [`Admins' devices have brought the revocations up to ${until}.`, ...refused, ...walls];
}
