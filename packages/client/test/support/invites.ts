import { issueInvites } from '@bulkhead/server/accounts/invites';
import type { SeededPerson } from '@bulkhead/server/testing/seed';
import type { TestTarget } from '@bulkhead/server/testing/server';

/** The same person with a fresh invite, which starts a new identity when it is redeemed. */
export async function reinvited(server: TestTarget, person: SeededPerson): Promise<SeededPerson> {
  const [invite] = await server.services.database.write(person.workspaceId, (write) =>
    issueInvites(write, [person.id]),
  );
  return { ...person, invite: invite!.code };
}
