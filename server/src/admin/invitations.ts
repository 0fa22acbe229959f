import type { ShownInvite } from '@bulkhead/protocol/adminValues';
import { MAX_NAME_CHARACTERS } from '@bulkhead/protocol/limits/accounts';
import { deliverInvites } from '../accounts/inviteMail.ts';
import { type Invite, markShown } from '../accounts/invites.ts';
import type { CoreServices } from '../services.ts';
import { known } from '../walls/gate.ts';
import { type Actor, asAdmin } from './adminWrite.ts';

/** Stands in until the person chooses a name. */
export const nameFromEmail = (email: string): string =>
  email.slice(0, Math.min(email.indexOf('@'), MAX_NAME_CHARACTERS));

/** Emails the invites, and returns those that the admin must pass on instead. */
export async function sendOrShow(
  services: CoreServices,
  actor: Actor,
  invites: Invite[],
): Promise<ShownInvite[]> {
  const { workspaceId, userId: adminId } = actor;
  const deliveries = await deliverInvites(services, workspaceId, invites);
  const unsent = deliveries.filter(({ emailed }) => !emailed);
  if (adminId !== null && unsent.length > 0) {
    await asAdmin(services, actor, ({ write }) => markShown(write, unsent, adminId));
  }
  const { people } = await services.walls.current(workspaceId);
  return unsent.map(({ userId, code, link, expiresAt }) => {
    return { email: known(people.get(userId)).email, code, link, expiresAt };
  });
}
