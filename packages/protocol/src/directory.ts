/**
 * The people whom a member may see. Every answer holds only those in reach, and goes stale when
 * a `directory.changed` frame arrives. Searches are POSTs, to keep names out of URLs.
 */
import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import { MAX_CHAT_MEMBERS } from './limits/messages.ts';
import { pageOf, searchFields } from './paging.ts';
import { GROUP_KINDS } from './reach.ts';
import { id } from './values.ts';

export const groupKind = z.enum(GROUP_KINDS);
export const groupLabel = z.object({ id, name: z.string() });
export type GroupLabel = z.output<typeof groupLabel>;

export const contact = z.object({
  id,
  displayName: z.string(),
  email: z.string(),
  /** The ordinary groups that we share, never their others. */
  groups: z.array(groupLabel),
});
export type Contact = z.output<typeof contact>;

export const listContactGroups = endpoint({
  method: 'GET',
  path: '/directory/groups',
  summary: 'List my ordinary groups, with how many people I reach in each',
  response: z.object({ groups: z.array(groupLabel.extend({ contactCount: z.int() })) }),
});

export const searchContacts = endpoint({
  method: 'POST',
  path: '/directory/search',
  summary: 'List or search the people I reach, by name',
  body: z.object({
    ...searchFields,
    groupId: id.optional(),
    /**
     * For the picker: those chosen so far, with the chat's or call's present members. The answer
     * leaves them out, and holds only people who may sit with every one of them.
     */
    chosenIds: z.array(id).max(MAX_CHAT_MEMBERS).optional(),
  }),
  response: pageOf(contact),
});

export const getContact = endpoint({
  method: 'GET',
  path: '/directory/people/:userId',
  summary: 'Get the profile of someone I reach',
  params: z.object({ userId: id }),
  response: contact,
});

export const broadcastTarget = groupLabel.extend({ kind: groupKind, recipientCount: z.int() });
export type BroadcastTarget = z.output<typeof broadcastTarget>;

export const listBroadcastTargets = endpoint({
  method: 'GET',
  path: '/directory/broadcast-targets',
  summary: 'List the groups that I may broadcast to',
  response: z.object({ groups: z.array(broadcastTarget) }),
});
