import { Refusal } from '@bulkhead/protocol/errors';
import { auditChange } from '../audit/events.ts';
import { appendAudit, type AuditEvent } from '../audit/log.ts';
import type { Write } from '../database/write.ts';
import { confirmCaller } from '../devices/tokens.ts';
import type { Caller } from '../http/access.ts';
import type { CoreServices } from '../services.ts';
import type { OrganisationChange } from '../walls/change.ts';
import type { Edit } from '../walls/edits.ts';
import { requireAdmin } from '../walls/gate.ts';
import type { Organisation } from '../walls/organisation.ts';

/** A signed-in admin, or the operator at the command line. */
export type Actor = Caller | { workspaceId: string; userId: null };

export interface AdminWrite {
  write: Write;
  /** As it stood when the write began. */
  organisation: Organisation;
  /** Applies the edits and logs what they changed. */
  change(edits: readonly Edit[]): Promise<OrganisationChange>;
  /** Logs an action that is not a change to the organisation. */
  audit(event: Omit<AuditEvent, 'actorId'>): Promise<void>;
}

/** Runs an admin's action in one write, provided that they are still an admin when it begins. */
export function asAdmin<Result>(
  { database, walls }: Pick<CoreServices, 'database' | 'walls'>,
  actor: Actor,
  job: (admin: AdminWrite) => Promise<Result>,
): Promise<Result> {
  return database.write(actor.workspaceId, async (write) => {
    const organisation = await walls.inWrite(write);
    if (actor.userId !== null) {
      await confirmCaller(write, actor);
      requireAdmin(organisation, actor.userId);
    }
    return job({
      write,
      organisation,
      async change(edits) {
        const change = await walls.change(write, edits);
        await auditChange(write, actor.userId, change);
        return change;
      },
      audit: async (event) =>
        appendAudit(write, await walls.inWrite(write), { ...event, actorId: actor.userId }),
    });
  });
}

export function requireVersion(organisation: Organisation, expected: number | undefined): void {
  if (expected !== undefined && expected !== organisation.version) {
    throw new Refusal('stale_preview', 'Members or groups have changed since the preview');
  }
}
