/**
 * Everything that can move a wall. A list of changes is previewed, then applied as one: only its
 * end state must be lawful, so it can move someone from one side of a separation to the other.
 */
import { z } from 'zod';
import { groupName, personLabel } from './adminValues.ts';
import { groupLabel } from './directory.ts';
import { endpoint } from './endpoint.ts';
import { MAX_CHANGES_PER_REQUEST, MAX_PEOPLE_PER_REQUEST } from './limits/admin.ts';
import { id } from './values.ts';
import { role } from './workspace.ts';

export const adminChange = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['member.suspend', 'member.reinstate', 'member.remove']), userId: id }),
  z.object({ type: z.literal('member.role'), userId: id, role }),
  z.object({ type: z.literal('group.rename'), groupId: id, name: groupName }),
  z.object({ type: z.literal('group.delete'), groupId: id }),
  z.object({
    type: z.enum(['group.assign', 'group.unassign']),
    groupId: id,
    userIds: z.array(id).min(1).max(MAX_PEOPLE_PER_REQUEST),
  }),
  z.object({ type: z.enum(['grant.add', 'grant.remove']), groupId: id, userId: id }),
  z.object({ type: z.enum(['separation.add', 'separation.remove']), groupIds: z.tuple([id, id]) }),
]);
export type AdminChange = z.output<typeof adminChange>;

const changes = z
  .array(adminChange)
  .min(1)
  .max(MAX_CHANGES_PER_REQUEST)
  .refine(
    (list) =>
      list.reduce((sum, change) => sum + ('userIds' in change ? change.userIds.length : 0), 0) <=
      MAX_PEOPLE_PER_REQUEST,
    `One request can name at most ${MAX_PEOPLE_PER_REQUEST} people`,
  );

/** Who loses, or gains, whom. The lists name the first few, and the totals count everyone. */
export const reachShift = z.object({
  pairs: z.int(),
  peopleTotal: z.int(),
  people: z.array(personLabel.extend({ othersTotal: z.int(), others: z.array(personLabel) })),
  /** False for a change too large to count in full: `pairs` and `peopleTotal` are then minimums. */
  exact: z.boolean(),
});
export type ReachShift = z.output<typeof reachShift>;

export const changePreview = z.object({
  /** Pass it back as `expectedVersion`. */
  version: z.int(),
  lost: reachShift,
  gained: reachShift,
  broadcastRightsLost: z.object({
    total: z.int(),
    rights: z.array(z.object({ person: personLabel, group: groupLabel })),
  }),
  directChats: z.int(),
  groupChats: z.int(),
  /** Undelivered copies of messages that would be dropped. */
  envelopes: z.int(),
  calls: z.int(),
});
export type ChangePreview = z.output<typeof changePreview>;

export const previewChanges = endpoint({
  method: 'POST',
  path: '/admin/changes/preview',
  summary: 'Say what these changes would cut and open. It refuses whatever applying them would',
  body: z.object({ changes }),
  response: changePreview,
});

export const applyChanges = endpoint({
  method: 'POST',
  path: '/admin/changes',
  summary: 'Apply all of these changes or none. Once it answers, nothing crosses a new wall',
  body: z.object({ changes, expectedVersion: z.int().optional() }),
  response: z.object({ version: z.int() }),
});
