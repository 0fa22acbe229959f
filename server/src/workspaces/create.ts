import { DEFAULT_PRIMARY_COLOR } from '@bulkhead/protocol/workspace';
import { type Invite, issueInvites } from '../accounts/invites.ts';
import { nameFromEmail } from '../admin/invitations.ts';
import { auditChange } from '../audit/events.ts';
import { appendAudit } from '../audit/log.ts';
import type { Write } from '../database/write.ts';
import { newId } from '../secrets.ts';
import type { CoreServices } from '../services.ts';
import type { Edit } from '../walls/edits.ts';
import { codeTaken, findPointer } from './pointers.ts';

export interface NewWorkspace {
  code: string;
  name: string;
  /** Its first people, who are all invited, and any groups and policy. */
  edits: readonly Edit[];
}

export const firstAdmin = (email: string, name = nameFromEmail(email)): Edit => ({
  type: 'person.add',
  id: newId(),
  email,
  displayName: name,
  role: 'admin',
});

/** Run it in a write of a new id, which becomes the workspace's. */
export async function createWorkspace(
  { walls }: Pick<CoreServices, 'walls'>,
  write: Write,
  { code, name, edits }: NewWorkspace,
): Promise<Invite[]> {
  const { db, workspaceId: id, now: createdAt } = write;
  const inserted = await db
    .insertInto('workspaces')
    .values({ id, code, name, primaryColor: DEFAULT_PRIMARY_COLOR, epoch: 0, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted || (await findPointer(db, code))) throw codeTaken(code);

  const change = await walls.change(write, edits);
  await appendAudit(write, change.after, { actorId: null, action: 'workspace.create' });
  await auditChange(write, null, change);
  return issueInvites(
    write,
    edits.flatMap((edit) => (edit.type === 'person.add' ? edit.id : [])),
  );
}
