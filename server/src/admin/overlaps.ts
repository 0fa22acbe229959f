/** The data behind the picture of which groups overlap, and through whom. */
import type { OverlapPicture } from '@bulkhead/protocol/adminGroups';
import { MAX_OVERLAP_GROUPS, MAX_PEOPLE_NAMED_PER_OVERLAP } from '@bulkhead/protocol/limits/admin';
import { byName } from '../directory/listing.ts';
import type { Group, Organisation } from '../walls/organisation.ts';
import { firstPeople, groupWithKind } from './views.ts';

/** Separated groups first, since they are what the picture is consulted for, then the largest. */
const ordinaryGroups = (organisation: Organisation): Group[] =>
  organisation.groups
    .values()
    .filter(({ kind, separatedFrom }) => kind === 'ordinary' || separatedFrom.size > 0)
    .sort(
      (a, b) =>
        Math.sign(b.separatedFrom.size) - Math.sign(a.separatedFrom.size) ||
        b.memberIds.size - a.memberIds.size ||
        byName(a, b),
    );

/** The group, those separated from it, and then those that share most of its members. */
function groupsAround(organisation: Organisation, focus: Group): Group[] {
  const shared = new Map<string, number>();
  for (const person of organisation.people.getAll(focus.memberIds)) {
    for (const id of person.groupIds) shared.set(id, (shared.get(id) ?? 0) + 1);
  }
  shared.delete(focus.id);
  const overlapping = organisation.groups
    .getAll(shared.keys())
    .sort((a, b) => (shared.get(b.id) ?? 0) - (shared.get(a.id) ?? 0) || byName(a, b));
  return [focus, ...organisation.groups.getAll(focus.separatedFrom).sort(byName), ...overlapping];
}

export function overlapPicture(organisation: Organisation, focus?: Group): OverlapPicture {
  const candidates = focus ? groupsAround(organisation, focus) : ordinaryGroups(organisation);
  const groups = candidates.slice(0, MAX_OVERLAP_GROUPS);
  const picture: OverlapPicture = {
    groups: groups.map((group) => ({ ...groupWithKind(group), memberCount: group.memberIds.size })),
    groupsLeftOut: candidates.length - groups.length,
    overlaps: [],
    separations: [],
  };
  for (const [index, a] of groups.entries()) {
    for (const b of groups.slice(index + 1)) {
      if (a.separatedFrom.has(b.id)) picture.separations.push([a.id, b.id]);
      const inBoth = a.memberIds.intersection(b.memberIds);
      if (inBoth.size === 0) continue;
      const people = firstPeople(organisation, inBoth, MAX_PEOPLE_NAMED_PER_OVERLAP);
      picture.overlaps.push({ groupIds: [a.id, b.id], total: inBoth.size, people });
    }
  }
  return picture;
}
