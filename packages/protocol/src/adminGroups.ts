/** Closed groups and separations as the admin reads them. They change through adminChanges.ts. */
import { z } from 'zod';
import { groupName, groupPair, groupWithKind, personLabel } from './adminValues.ts';
import { groupKind, groupLabel } from './directory.ts';
import { endpoint } from './endpoint.ts';
import { pageOf, searchFields } from './paging.ts';
import { REACH_VERDICTS } from './reach.ts';
import { id, instant } from './values.ts';
import { memberStatus } from './workspace.ts';

export const closedGroup = groupWithKind.extend({
  memberCount: z.int(),
  separatedFrom: z.array(groupLabel),
});
export type ClosedGroup = z.output<typeof closedGroup>;

export const searchGroups = endpoint({
  method: 'POST',
  path: '/admin/groups/search',
  summary: 'List or search closed groups, by name',
  body: z.object({
    ...searchFields,
    kind: groupKind.optional(),
    separatedOnly: z.boolean().optional(),
  }),
  response: pageOf(closedGroup),
});

/** Its members come from `searchMembers`. */
export const getGroup = endpoint({
  method: 'GET',
  path: '/admin/groups/:groupId',
  summary: 'Read a closed group, with its separations and broadcasters',
  params: z.object({ groupId: id }),
  response: closedGroup.extend({ broadcasters: z.array(personLabel) }),
});

export const createGroup = endpoint({
  method: 'POST',
  path: '/admin/groups',
  summary: 'Create an empty closed group. Its kind never changes',
  body: z.object({ name: groupName, kind: groupKind }),
  response: closedGroup,
});

export const overlapPicture = z.object({
  groups: z.array(groupWithKind.extend({ memberCount: z.int() })),
  /** Groups that would belong in the picture and did not fit. */
  groupsLeftOut: z.int(),
  /** `people` names the first few of `total`. */
  overlaps: z.array(
    z.object({ groupIds: z.tuple([id, id]), total: z.int(), people: z.array(personLabel) }),
  ),
  separations: z.array(z.tuple([id, id])),
});
export type OverlapPicture = z.output<typeof overlapPicture>;

export const getOverlaps = endpoint({
  method: 'GET',
  path: '/admin/overlaps',
  summary: 'Which groups overlap, and through whom: around one group, or the ordinary groups',
  query: z.object({ groupId: id.optional() }),
  response: overlapPicture,
});

const verdict = z.enum(REACH_VERDICTS);
const side = personLabel.extend({
  /** Null if they had not been invited by then. */
  status: memberStatus.nullable(),
  groups: z.array(groupWithKind),
  mayBroadcastToOther: z.boolean(),
});

export const reachReport = z.object({
  at: instant,
  verdict,
  first: side,
  second: side,
  /** Only the ordinary ones give reach. */
  sharedGroups: z.array(groupWithKind),
  /** Each as a group of the first person and a group of the second. */
  separations: z.array(groupPair),
  /** Every period in the pair's history, oldest first. The last has no end. */
  history: z.array(z.object({ since: instant, until: instant.nullable(), verdict })),
});
export type ReachReport = z.output<typeof reachReport>;

export const getReachReport = endpoint({
  method: 'GET',
  path: '/admin/reach',
  summary: 'Say whether two people reach each other, and why, now or at a past instant',
  query: z.object({
    firstId: id,
    secondId: id,
    at: z.coerce.number().int().nonnegative().optional(),
  }),
  response: reachReport,
});
