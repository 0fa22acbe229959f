/** What a member's device knows about its workspace and its own account. */
import { z } from 'zod';
import { retentionSeconds } from './retention.ts';
import { id } from './values.ts';

export const DEFAULT_PRIMARY_COLOR = '#CC3E70';

export const workspace = z.object({
  id,
  code: z.string(),
  name: z.string(),
  logoUrl: z.string().nullable(),
  primaryColor: z.string().regex(/^#[\da-f]{6}$/i),
  serverBaseUrl: z.url(),
  deploymentMode: z.enum(['hosted', 'on_premises']),
});
export type Workspace = z.output<typeof workspace>;

export const policy = z.object({
  screenshotBlock: z.boolean(),
  maxRetentionSeconds: retentionSeconds,
  forcedRetentionSeconds: retentionSeconds,
  allowOnDemandDelete: z.boolean(),
  metadataMode: z.enum(['standard', 'minimal', 'none']),
  notificationPreview: z.boolean(),
  allowExport: z.boolean(),
  /** Browsers cannot block capture, so a workspace may keep them to the Admin tab. */
  browsersAdminOnly: z.boolean(),
});
export type Policy = z.output<typeof policy>;

export const DEFAULT_POLICY: Policy = {
  screenshotBlock: true,
  maxRetentionSeconds: null,
  forcedRetentionSeconds: null,
  allowOnDemandDelete: false,
  metadataMode: 'standard',
  notificationPreview: false,
  allowExport: false,
  browsersAdminOnly: false,
};

export const role = z.enum(['member', 'admin']);
export type Role = z.output<typeof role>;

export const memberStatus = z.enum(['invited', 'active', 'suspended', 'removed']);
export type MemberStatus = z.output<typeof memberStatus>;

export const profile = z.object({
  id,
  displayName: z.string(),
  email: z.string(),
  role,
  canBroadcast: z.boolean(),
});
export type Profile = z.output<typeof profile>;

/** Sent at sign-in, on connecting, and whenever any part of it changes. */
export const membership = z.object({
  workspace,
  policy,
  me: profile,
  documentSystemConnected: z.boolean(),
});
export type Membership = z.output<typeof membership>;
