/** Fills a test server through its own code, without HTTP, mail or passcodes in the way. */
import {
  appendToChain,
  type ChainState,
  createChain,
  type DeviceKeys,
  generateDeviceKeys,
  generatePrekey,
  type NewPrekey,
  verifyChain,
} from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { type DevicePlatform, inviteLink } from '@bulkhead/protocol/accountValues';
import { DEFAULT_POLICY, type Policy } from '@bulkhead/protocol/workspace';
import { withdrawInvite } from '../../src/accounts/invites.ts';
import type { Write } from '../../src/database/write.ts';
import {
  admitDevice,
  approve,
  type NewDevice,
  startIdentity,
} from '../../src/devices/enrolment.ts';
import { chainOf, devicesOf, revocationsIn } from '../../src/devices/queries.ts';
import { deleteHandoverFor } from '../../src/devices/removal.ts';
import { issueToken } from '../../src/devices/tokens.ts';
import { newId } from '../../src/secrets.ts';
import type { OrganisationChange } from '../../src/walls/change.ts';
import type { Edit } from '../../src/walls/edits.ts';
import { createWorkspace } from '../../src/workspaces/create.ts';
import { type Api, apiAt } from './api.ts';
import type { TestTarget } from './server.ts';

type Target = Pick<TestTarget, 'url' | 'services'>;

/** People are named by a short key: `alice` is Alice, at alice@example.com. */
export interface WorkspacePlan<Name extends string, GroupName extends string> {
  code?: string;
  name?: string;
  groups?: Partial<Record<GroupName, readonly Name[]>>;
  announcementGroups?: Partial<Record<GroupName, readonly Name[]>>;
  separations?: readonly (readonly [NoInfer<GroupName>, NoInfer<GroupName>])[];
  admins?: readonly Name[];
  /** Those in no group. */
  people?: readonly Name[];
  policy?: Partial<Policy>;
}

export interface SeededPerson {
  id: string;
  workspaceId: string;
  email: string;
  displayName: string;
  /** Unused until the person signs in. */
  invite: string;
  link: string;
}

export interface SeededWorkspace<Name extends string = string, GroupName extends string = string> {
  id: string;
  code: string;
  people: Record<Name, SeededPerson>;
  groupIds: Record<GroupName, string>;
  /** Changes the organisation as an admin would, but without an audit entry. */
  change(...edits: Edit[]): Promise<OrganisationChange>;
}

export interface SeededDevice extends Api {
  workspaceId: string;
  userId: string;
  deviceId: string;
  token: string;
  keys: DeviceKeys;
  /** The person's chain just after this device joined it. */
  chain: ChainState;
  /** Already uploaded, so the device counts as a recipient. */
  fallbackPrekey: NewPrekey;
}

const entriesOf = <Key extends string, Value>(record: Partial<Record<Key, Value>> = {}) =>
  Object.entries(record) as [Key, Value][];

/** Everyone starts as invited. */
export async function seedWorkspace<const Name extends string, const GroupName extends string>(
  target: Target,
  plan: WorkspacePlan<Name, GroupName>,
): Promise<SeededWorkspace<Name, GroupName>> {
  const id = newId();
  const code = plan.code ?? `firm-${Buffer.from(id).toString('hex').slice(0, 12)}`;
  const groups = [
    ...entriesOf(plan.groups).map(([name, members]) => ({
      name,
      members,
      kind: 'ordinary' as const,
    })),
    ...entriesOf(plan.announcementGroups).map(([name, members]) => {
      return { name, members, kind: 'announcement' as const };
    }),
  ];
  const groupIds = Object.fromEntries(groups.map(({ name }) => [name, newId()])) as Record<
    GroupName,
    string
  >;
  const names = [plan.admins ?? [], plan.people ?? [], ...groups.map(({ members }) => members)];
  const people = {} as Record<Name, SeededPerson>;
  const edits: Edit[] = [{ type: 'policy.set', policy: { ...DEFAULT_POLICY, ...plan.policy } }];
  for (const name of new Set(names.flat() as Name[])) {
    const displayName = name[0]!.toUpperCase() + name.slice(1);
    const person = { id: newId(), email: `${name.toLowerCase()}@example.com`, displayName };
    people[name] = { ...person, workspaceId: id, invite: '', link: '' };
    edits.push({
      type: 'person.add',
      ...person,
      role: plan.admins?.includes(name) ? 'admin' : 'member',
    });
  }
  for (const { name, kind, members } of groups) {
    const groupId = groupIds[name];
    edits.push({ type: 'group.create', id: groupId, name, kind });
    edits.push({ type: 'group.assign', groupId, userIds: members.map((each) => people[each].id) });
  }
  for (const [a, b] of plan.separations ?? []) {
    edits.push({ type: 'separation.add', groupIds: [groupIds[a], groupIds[b]] });
  }

  const invites = await target.services.database.write(id, (write) =>
    createWorkspace(target.services, write, { code, name: plan.name ?? 'Example LLP', edits }),
  );
  const codes = new Map(invites.map((invite) => [invite.userId, invite.code]));
  for (const person of Object.values<SeededPerson>(people)) {
    person.invite = codes.get(person.id)!;
    person.link = inviteLink(target.url, code, person.invite);
  }
  const change = (...more: Edit[]) =>
    target.services.database.write(id, (write) => target.services.walls.change(write, more));
  return { id, code, people, groupIds, change };
}

async function seedWith(
  target: Target,
  { workspaceId, userId }: { workspaceId: string; userId: string },
  platform: DevicePlatform,
  enrol: (write: Write, device: NewDevice) => Promise<ChainState>,
): Promise<SeededDevice> {
  const keys = await generateDeviceKeys(nodePrimitives);
  const deviceId = keys.id;
  const fallbackPrekey = await generatePrekey(nodePrimitives, keys, 'fallback');
  return target.services.database.write(workspaceId, async (write) => {
    const { id, bytes } = fallbackPrekey;
    await write.db
      .insertInto('fallbackPrekeys')
      .values({ workspaceId, deviceId, id, bytes })
      .execute();
    const chain = await enrol(write, { id: deviceId, name: 'Test device', platform, keys });
    const token = await issueToken(write, { userId, deviceId });
    const identity = { workspaceId, userId, deviceId, token, keys, chain, fallbackPrekey };
    return { ...identity, ...apiAt(target.url, token) };
  });
}

/** Signs a person in on a first device. For many people, `Promise.all` shares the commits. */
export function seedDevice(
  target: Target,
  { workspaceId, id: userId }: Pick<SeededPerson, 'id' | 'workspaceId'>,
  platform: DevicePlatform = 'node',
): Promise<SeededDevice> {
  return seedWith(target, { workspaceId, userId }, platform, async (write, device) => {
    const { entry, state } = await createChain(
      nodePrimitives,
      { workspaceId, userId },
      device.keys,
    );
    await withdrawInvite(write, userId);
    await startIdentity(target.services, write, { userId, device, genesis: entry });
    return state;
  });
}

/** Signs everyone in on one device each. */
export async function seedDevices<Name extends string>(
  target: Target,
  people: Record<Name, SeededPerson>,
): Promise<Record<Name, SeededDevice>> {
  const seeded = entriesOf(people).map(async ([name, person]) => [
    name,
    await seedDevice(target, person),
  ]);
  return Object.fromEntries(await Promise.all(seeded));
}

/** Adds a device that `approver` has approved. */
export function seedFurtherDevice(
  target: Target,
  approver: Pick<SeededDevice, 'workspaceId' | 'userId' | 'deviceId' | 'keys'>,
  platform: DevicePlatform = 'node',
): Promise<SeededDevice> {
  const { services } = target;
  const { workspaceId, userId } = approver;
  return seedWith(target, approver, platform, async (write, device) => {
    const person = (await services.walls.inWrite(write)).people.get(userId)!;
    await admitDevice(services, write, person, device);
    const revoked = revocationsIn(await devicesOf(write, userId));
    const before = await verifyChain(
      nodePrimitives,
      { workspaceId, userId },
      await chainOf(write, userId),
    );
    const addition = { kind: 'add', device: device.keys } as const;
    const { entry, state } = await appendToChain(
      nodePrimitives,
      before,
      approver.keys,
      addition,
      revoked,
    );
    const approval = { entry, handover: Uint8Array.of(0), cursor: write.counters.sequence };
    await approve(services, write, approver, device.id, approval);
    await deleteHandoverFor(write, device.id);
    return state;
  });
}
