/**
 * The rules of docs/closed-groups.md, restated as slowly and plainly as possible. It imports
 * nothing from the product, and keeps groups as lists of people where the server does the reverse.
 */
export interface ModelPerson {
  id: string;
  status: 'invited' | 'active' | 'suspended' | 'removed';
  admin: boolean;
}

export interface ModelGroup {
  id: string;
  announcement: boolean;
  members: string[];
  broadcasters: string[];
}

export interface Firm {
  people: ModelPerson[];
  groups: ModelGroup[];
  separations: string[][];
}

export const personIn = (firm: Firm, id: string) => firm.people.find((person) => person.id === id);
export const groupIn = (firm: Firm, id: string) => firm.groups.find((group) => group.id === id);
export const isActive = (firm: Firm, id: string) => personIn(firm, id)?.status === 'active';

export const hasSeat = (firm: Firm, id: string) =>
  isActive(firm, id) || personIn(firm, id)?.status === 'suspended';

export function wallBetween(firm: Firm, a: string, b: string): boolean {
  return firm.separations.some((pair) => {
    const [left, right] = pair.map((id) => groupIn(firm, id)!.members);
    return (left.includes(a) && right.includes(b)) || (left.includes(b) && right.includes(a));
  });
}

export function canSit(firm: Firm, a: string, b: string): boolean {
  if (!hasSeat(firm, a) || !hasSeat(firm, b)) return false;
  const colleagues = firm.groups.some(
    ({ announcement, members }) => !announcement && members.includes(a) && members.includes(b),
  );
  return a === b || (colleagues && !wallBetween(firm, a, b));
}

export const canReach = (firm: Firm, a: string, b: string) =>
  isActive(firm, a) && isActive(firm, b) && canSit(firm, a, b);

export const allCanSit = (firm: Firm, ids: string[]) =>
  ids.every((a) => ids.every((b) => canSit(firm, a, b)));

export function holdsRight(firm: Firm, sender: string, groupId: string): boolean {
  const group = groupIn(firm, groupId);
  if (!group?.members.includes(sender)) return false;
  return personIn(firm, sender)!.admin || group.broadcasters.includes(sender);
}

/** Leaves suspension aside, which stops new messages and spares those that already wait. */
export function inAudience(firm: Firm, sender: string, id: string, groupIds: string[]): boolean {
  if (!hasSeat(firm, sender) || !hasSeat(firm, id) || wallBetween(firm, sender, id)) return false;
  return groupIds.some(
    (groupId) => holdsRight(firm, sender, groupId) && groupIn(firm, groupId)!.members.includes(id),
  );
}

export function canBroadcast(firm: Firm, sender: string, id: string): boolean {
  const everyGroup = firm.groups.map((group) => group.id);
  return isActive(firm, sender) && isActive(firm, id) && inAudience(firm, sender, id, everyGroup);
}

export function pairsLost(before: Firm, after: Firm): string[][] {
  const ids = before.people.map(({ id }) => id);
  return ids
    .flatMap((a) => ids.map((b) => [a, b]))
    .filter(([a, b]) => a < b && canReach(before, a, b) && !canReach(after, a, b));
}

export const wasMoved = (before: Firm, after: Firm, id: string) =>
  after.groups.some(
    (group) => group.members.includes(id) !== groupIn(before, group.id)!.members.includes(id),
  );

const without = (list: string[], ids: string[]) => list.filter((id) => !ids.includes(id));

function takeOut(group: ModelGroup, ids: string[]): void {
  group.members = without(group.members, ids);
  group.broadcasters = without(group.broadcasters, ids);
}

/** Returns false for a change that makes no sense where it stands. */
function perform(firm: Firm, { type, userId, userIds, groupId, groupIds, role }): boolean {
  const person = personIn(firm, userId)!;
  const group = groupIn(firm, groupId)!;
  if ((userId && !person) || (groupId && !group)) return false;
  switch (type) {
    case 'member.suspend':
    case 'member.reinstate':
      if (!hasSeat(firm, userId)) return false;
      person.status = type === 'member.suspend' ? 'suspended' : 'active';
      return true;
    case 'member.remove':
      person.status = 'removed';
      for (const each of firm.groups) takeOut(each, [userId]);
      return true;
    case 'member.role':
      person.admin = role === 'admin';
      return person.status !== 'removed';
    case 'group.assign':
      group.members = [...without(group.members, userIds), ...userIds];
      return userIds.every((id) => personIn(firm, id)!.status !== 'removed');
    case 'group.unassign':
      takeOut(group, userIds);
      return true;
    case 'group.delete':
      firm.groups = firm.groups.filter((each) => each !== group);
      firm.separations = firm.separations.filter((pair) => !pair.includes(groupId));
      return true;
    case 'grant.add':
      group.broadcasters.push(userId);
      return group.members.includes(userId);
    case 'grant.remove':
      group.broadcasters = without(group.broadcasters, [userId]);
      return true;
    default:
      firm.separations = firm.separations.filter((pair) => without(pair, groupIds).length > 0);
      if (type === 'separation.add') firm.separations.push(groupIds);
      return groupIds[0] !== groupIds[1] && groupIds.every((id) => groupIn(firm, id));
  }
}

/** The firm after an admin's changes, or null if they must be refused. */
export function changed(firm: Firm, changes): Firm | null {
  const next = structuredClone(firm);
  const lawful =
    changes.every((change) => perform(next, change)) &&
    next.people.some(({ id, admin }) => admin && isActive(next, id)) &&
    next.people.every(({ id }) => !wallBetween(next, id, id));
  return lawful ? next : null;
}
