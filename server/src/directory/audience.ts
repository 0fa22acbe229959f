import type { OrganisationChange } from '../walls/change.ts';
import type { Person } from '../walls/organisation.ts';

const isListed = (person: Person | undefined): boolean => person?.status === 'active';

/**
 * Says whose contacts or broadcast targets a change may have altered. It errs towards yes, but
 * only within groups that the change touched, so nobody hears of activity behind a wall.
 */
export function directoryChangedFor(change: OrganisationChange): (userId: string) => boolean {
  const { before, after, people, groups } = change;
  const changedIds = new Set(people.map(({ id }) => id));
  const reshapedGroupIds = new Set([
    ...groups.map(({ id }) => id),
    ...change.separationsAdded.flat(),
    ...change.separationsRemoved.flat(),
  ]);
  const groupsOfChanged = new Set(
    people
      .filter((person) => isListed(person.before) || isListed(person.after))
      .flatMap((person) => [...person.after.groupIds, ...person.left]),
  );
  return (userId) => {
    if (changedIds.has(userId)) return true;
    const person = before.people.get(userId);
    for (const groupId of person?.groupIds ?? []) {
      if (reshapedGroupIds.has(groupId)) return true;
      const showsMembers =
        after.groups.get(groupId)?.kind === 'ordinary' ||
        person?.role === 'admin' ||
        person?.grantIds.has(groupId);
      if (showsMembers && groupsOfChanged.has(groupId)) return true;
    }
    return false;
  };
}
