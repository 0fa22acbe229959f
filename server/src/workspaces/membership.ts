import type { Membership, Profile } from '@bulkhead/protocol/workspace';
import { hasDocumentSystem } from '../documents/settings.ts';
import type { CoreServices } from '../services.ts';
import { known } from '../walls/gate.ts';
import type { Organisation } from '../walls/organisation.ts';
import { describeWorkspace, workspaceById } from './workspaces.ts';

type MembershipServices = Pick<CoreServices, 'config' | 'database'>;

export function profileOf(organisation: Organisation, userId: string): Profile {
  const { id, displayName, email, role, grantIds } = known(organisation.people.get(userId));
  return { id, displayName, email, role, canBroadcast: grantIds.size > 0 };
}

/** The part of a membership that is the same for everyone in the workspace. */
export async function sharedMembership(
  { config, database }: MembershipServices,
  { workspaceId, policy }: Organisation,
): Promise<Omit<Membership, 'me'>> {
  const workspace = describeWorkspace(config, await workspaceById(database.read, workspaceId));
  const documentSystemConnected = await hasDocumentSystem(database.read, workspaceId);
  return { workspace, policy, documentSystemConnected };
}

export async function membershipOf(
  services: MembershipServices,
  organisation: Organisation,
  userId: string,
): Promise<Membership> {
  const shared = await sharedMembership(services, organisation);
  return { ...shared, me: profileOf(organisation, userId) };
}
