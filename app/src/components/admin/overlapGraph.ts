/** Turns the server's overlap picture into links between rows, and finds the groups that span a wall. */
import type { OverlapPicture } from '@bulkhead/protocol/adminGroups';
import type { PersonLabel } from '@bulkhead/protocol/adminValues';

export type GraphGroup = OverlapPicture['groups'][number] & { row: number };

export interface GroupLink {
  key: string;
  first: GraphGroup;
  second: GraphGroup;
}

export interface Overlap extends GroupLink {
  total: number;
  people: PersonLabel[];
}

export interface Wall extends GroupLink {
  /** Ordinary groups with people from both sides. Their other members may reach both. */
  spannedBy: GraphGroup[];
}

export interface OverlapGraph {
  groups: GraphGroup[];
  overlaps: Overlap[];
  walls: Wall[];
}

export const touches = ({ first, second }: GroupLink, groupId: string | null): boolean =>
  groupId === null || first.id === groupId || second.id === groupId;

export function graphOf(picture: OverlapPicture): OverlapGraph {
  const groups = picture.groups.map((group, row) => ({ ...group, row }));
  const linkOf = (ids: string[]): GroupLink[] => {
    const [first, second] = groups.filter(({ id }) => ids.includes(id));
    return first && second ? [{ key: first.id + second.id, first, second }] : [];
  };
  const overlaps = picture.overlaps.flatMap(({ groupIds, ...shared }) =>
    linkOf(groupIds).map((link) => ({ ...link, ...shared })),
  );
  const overlap = (a: GraphGroup, b: GraphGroup): boolean =>
    a !== b && overlaps.some((link) => touches(link, a.id) && touches(link, b.id));
  const walls = picture.separations.flatMap(linkOf).map((link) => ({
    ...link,
    spannedBy: groups.filter(
      (group) =>
        group.kind === 'ordinary' && overlap(group, link.first) && overlap(group, link.second),
    ),
  }));
  return { groups, overlaps, walls };
}
