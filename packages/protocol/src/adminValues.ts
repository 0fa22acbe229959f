/** The values that the admin's endpoints share. */
import { z } from 'zod';
import { displayName } from './accountValues.ts';
import { groupKind, groupLabel } from './directory.ts';
import { MAX_GROUP_NAME_CHARACTERS } from './limits/admin.ts';
import { id, instant } from './values.ts';

export const groupName = displayName.max(MAX_GROUP_NAME_CHARACTERS);

export const personLabel = z.object({ id, displayName: z.string(), email: z.string() });
export type PersonLabel = z.output<typeof personLabel>;

export const groupWithKind = groupLabel.extend({ kind: groupKind });
export type GroupWithKind = z.output<typeof groupWithKind>;

export const groupPair = z.tuple([groupLabel, groupLabel]);

/** An invite that the server cannot email, for the admin to pass on. It is shown only once. */
export const shownInvite = z.object({
  email: z.string(),
  code: z.string(),
  link: z.string(),
  expiresAt: instant,
});
export type ShownInvite = z.output<typeof shownInvite>;

/** The `details` of `in_separated_groups`. */
export const separationConflict = z.object({
  total: z.int(),
  people: z.array(z.object({ id, displayName: z.string(), groups: groupPair })),
});
export type SeparationConflict = z.output<typeof separationConflict>;
