import assert from 'node:assert/strict';
import { applyChanges, previewChanges, type AdminChange } from '@bulkhead/protocol/adminChanges';
import { createGroup, getReachReport } from '@bulkhead/protocol/adminGroups';
import { inviteMember } from '@bulkhead/protocol/adminMembers';
import { latestRoster } from '../../../src/chats/rosters.ts';
import { newId } from '../../../src/secrets.ts';
import { outcomeOf } from '../../support/api.ts';
import * as oracle from './oracle.ts';
import type { Letter, Phone, World } from './world.ts';

const anAdmin = (world: World): Phone =>
  world.random.pick(
    world.activePhones().filter(({ userId }) => oracle.personIn(world.firm, userId)!.admin),
  );

/** Two people with something between them that a change could cut. */
interface Aim extends Letter {
  userId: string;
}

/** The ends of a message that waits, or two members of a chat. */
function someAim({ random, phones, chats }: World): Aim | undefined {
  const waiting = phones.flatMap(({ userId, due }) =>
    [...due.values()].map((letter) => ({ ...letter, userId })),
  );
  const seated = chats.map(({ members }) => {
    const [senderId, userId = senderId] = random.some(members, 2).map((member) => member.userId);
    return { senderId, userId };
  });
  return random.pick(
    (random.chance(0.5) ? waiting : seated).filter((aim) => aim.senderId !== aim.userId),
  );
}

/** One that may come between the two, which blind dice do only rarely. */
function aimedChange({ firm, random }: World, aim: Aim): AdminChange | undefined {
  const { senderId, groupIds } = aim;
  const [one, other] = random.some([senderId, aim.userId], 2);
  const groupsWith = (id: string) =>
    firm.groups.filter(({ members }) => members.includes(id)).map((group) => group.id);
  const [ours, theirs] = [groupsWith(one), groupsWith(other)];
  const sharedId = random.pick(groupIds ?? ours.filter((id) => theirs.includes(id)));
  const ownId = random.pick(ours.filter((id) => !theirs.includes(id)));
  const theirId = random.pick(theirs.filter((id) => !ours.includes(id)));
  const barredId = random.pick(
    firm.separations
      .flatMap(([a, b]) => [theirs.includes(a) && b, theirs.includes(b) && a])
      .filter(Boolean),
  );
  const changes = [
    sharedId && { type: 'group.unassign', groupId: sharedId, userIds: [one] },
    ownId && theirId && { type: 'separation.add', groupIds: [ownId, theirId] },
    barredId && { type: 'group.assign', groupId: barredId, userIds: [one] },
    groupIds && { type: 'grant.remove', groupId: sharedId, userId: senderId },
    groupIds && { type: 'member.role', userId: senderId, role: 'member' },
  ];
  return random.pick(changes.filter(Boolean) as AdminChange[]);
}

function randomChange({ firm, random }: World): AdminChange {
  const group = random.pick(firm.groups);
  const groupId = group?.id ?? newId();
  const everyone = firm.people.map(({ id }) => id);
  const userId = random.pick(everyone);
  const insider = random.pick(group?.members ?? []) ?? userId;
  const apart = firm.groups.filter(
    ({ members }) => !members.some((id) => group.members.includes(id)),
  );
  const otherId =
    random.pick(apart.length > 0 && random.chance(0.8) ? apart : firm.groups)?.id ?? groupId;
  const suspended = firm.people.filter(({ status }) => status === 'suspended');
  const weighted: [number, AdminChange][] = [
    [10, { type: 'group.assign', groupId, userIds: random.some(everyone, 1 + random.below(2)) }],
    [8, { type: 'group.unassign', groupId, userIds: [insider] }],
    [6, { type: 'separation.add', groupIds: [groupId, otherId] }],
    [
      2,
      {
        type: 'separation.remove',
        groupIds: (random.pick(firm.separations) ?? [groupId, otherId]) as [string, string],
      },
    ],
    [3, { type: 'grant.add', groupId, userId: insider }],
    [
      1,
      { type: 'grant.remove', groupId, userId: random.pick(group?.broadcasters ?? []) ?? userId },
    ],
    [2, { type: 'member.suspend', userId }],
    [3, { type: 'member.reinstate', userId: random.pick(suspended)?.id ?? userId }],
    [2, { type: 'member.role', userId, role: random.pick(['admin', 'member'] as const) }],
    [1, random.chance(0.5) ? { type: 'member.remove', userId } : { type: 'group.delete', groupId }],
  ];
  return random.pick(weighted.flatMap(([weight, change]) => Array(weight).fill(change)));
}

/** The rules leave some choice when several people move at once, so this judges the server's. */
async function followRosters(world: World, before: oracle.Firm): Promise<void> {
  const { firm, workspaceId, server } = world;
  for (const [index, old] of world.chats.entries()) {
    const row = await server.services.database.read
      .selectFrom('chats')
      .selectAll()
      .where((chat) => chat.and({ workspaceId, id: old.chatId }))
      .executeTakeFirstOrThrow();
    world.chats[index] = await latestRoster(row);
    const [were, are] = [old, world.chats[index]].map(({ members }) =>
      members.map(({ userId }) => userId),
    );
    for (const id of were) {
      const loses = (other: string) =>
        oracle.canSit(before, id, other) && !oracle.canSit(firm, id, other);
      const mustLeave = (others: string[]) =>
        !oracle.hasSeat(firm, id) || (oracle.wasMoved(before, firm, id) && others.some(loses));
      if (are.includes(id)) assert(!mustLeave(are), 'Someone moved behind a wall kept their seat');
      else {
        assert(mustLeave(were), 'Someone lost a seat without cause');
        world.note('unseated');
      }
    }
  }
}

async function checkPreview(world: World, admin: Phone, changes: AdminChange[], next: oracle.Firm) {
  const { lost, gained } = await admin.call(previewChanges, { body: { changes } });
  const shifts = [
    [lost, oracle.pairsLost(world.firm, next)],
    [gained, oracle.pairsLost(next, world.firm)],
  ] as const;
  for (const [shift, pairs] of shifts) {
    assert.equal(shift.pairs, pairs.length, 'The preview miscounts pairs');
    assert.deepEqual(
      shift.people.flatMap(({ id, othersTotal }) => Array(othersTotal).fill(id)).sort(),
      pairs.flat().sort(),
    );
  }
}

/** `alongside` is started at the same moment as the change, and is told how that should end. */
export async function changeSomething(
  world: World,
  alongside?: (next: oracle.Firm) => Promise<void>,
  aim = world.random.chance(0.25) ? someAim(world) : undefined,
): Promise<void> {
  const { random, firm: before } = world;
  const caller = random.chance(0.95) ? anAdmin(world) : random.pick(world.activePhones());
  const aimed = aim && aimedChange(world, aim);
  const changes = aimed
    ? [aimed]
    : Array.from({ length: random.pick([1, 1, 1, 2, 3]) }, () => randomChange(world));
  const next = oracle.personIn(before, caller.userId)!.admin
    ? oracle.changed(before, changes)
    : null;
  if (next && random.chance(0.3)) await checkPreview(world, caller, changes, next);
  const [outcome] = await Promise.all([
    outcomeOf(caller.call(applyChanges, { body: { changes } })),
    alongside?.(next ?? before),
  ]);
  assert.notEqual(outcome, 'internal');
  assert.equal(outcome === 'accepted', next !== null, `${JSON.stringify(changes)}: ${outcome}`);
  world.note(`change ${outcome}`);
  if (!next) return;
  await world.adopt(next);
  await followRosters(world, before);
}

/** Invites someone, signs in someone who was invited, or creates a group. */
export async function grow(world: World): Promise<void> {
  const { random } = world;
  const admin = anAdmin(world);
  const firm = (world.firm = structuredClone(world.firm));
  const invited = firm.people.find(({ status }) => status === 'invited');
  if (invited) return world.signIn(invited.id);
  if (random.chance(0.5)) {
    const kind = random.pick(['ordinary', 'ordinary', 'announcement'] as const);
    const { id } = await admin.call(createGroup, {
      body: { name: `Matter ${world.past.length}`, kind },
    });
    firm.groups.push({ id, announcement: kind === 'announcement', members: [], broadcasters: [] });
    return;
  }
  const groups = random.some(firm.groups, 1);
  const body = {
    email: `new${world.past.length}@example.com`,
    role: 'member' as const,
    groupIds: groups.map(({ id }) => id),
  };
  const { member } = await admin.call(inviteMember, { body });
  firm.people.push({ id: member.id, status: 'invited', admin: false });
  for (const group of groups) group.members.push(member.id);
}

export async function askAboutThePast(world: World): Promise<void> {
  const { at, firm } = world.random.pick(world.past);
  const [firstId, secondId] = world.random.some(world.firm.people, 2).map(({ id }) => id);
  const report = await anAdmin(world).call(getReachReport, { query: { firstId, secondId, at } });
  assert.deepEqual(
    [report.verdict === 'reach', report.separations.length > 0, report.first.mayBroadcastToOther],
    [oracle.canReach, oracle.wallBetween, oracle.canBroadcast].map((rule) =>
      rule(firm, firstId, secondId),
    ),
  );
  world.note(`past ${report.verdict}`);
}
