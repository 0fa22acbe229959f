/** Policy and branding. Both are read from the membership, and apply live. */
import { z } from 'zod';
import { displayName } from './accountValues.ts';
import { endpoint } from './endpoint.ts';
import { MAX_LOGO_BYTES } from './limits/admin.ts';
import { jsonBytes } from './values.ts';
import { policy, workspace } from './workspace.ts';

export const updatePolicy = endpoint({
  method: 'PATCH',
  path: '/admin/policy',
  summary: 'Change fields of the policy. A tighter metadata mode erases what it no longer allows',
  body: policy.partial().strict(),
  response: policy,
});

export const updateBranding = endpoint({
  method: 'PATCH',
  path: '/admin/branding',
  summary: "Change the workspace's name, colour or logo",
  body: z.strictObject({
    name: displayName.optional(),
    primaryColor: workspace.shape.primaryColor.optional(),
    /** A PNG or JPEG. Null removes the logo. */
    logo: jsonBytes(1, MAX_LOGO_BYTES).nullable().optional(),
  }),
  response: workspace,
});
