/** The audit log of admin actions. It holds no message content and no traffic. */
import { z } from 'zod';
import { groupLabel } from './directory.ts';
import { endpoint } from './endpoint.ts';
import { pageFields, pageOf } from './paging.ts';
import { id, instant } from './values.ts';

export const AUDIT_ACTIONS = [
  'workspace.create',
  'workspace.restore',
  'member.invite',
  'member.rename',
  'member.role',
  'member.suspend',
  'member.reinstate',
  'member.remove',
  'member.erase',
  'invite.resend',
  'invite.withdraw',
  'device.revoke',
  'group.create',
  'group.rename',
  'group.delete',
  'group.assign',
  'group.unassign',
  'separation.add',
  'separation.remove',
  'grant.add',
  'grant.remove',
  'roster.import',
  'policy.update',
  'branding.update',
  'dms.update',
  'document.export',
  'message.delete',
  'audit.export',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** As they were named at the time. Both are null once the person has been erased. */
export const auditPerson = z.object({
  id,
  displayName: z.string().nullable(),
  email: z.string().nullable(),
});
export type AuditPerson = z.output<typeof auditPerson>;

/** Never anything that identifies a person, because it cannot be erased. */
export const auditDetail = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.boolean(), z.null()]),
);
export type AuditDetail = z.output<typeof auditDetail>;

export const auditEntry = z.object({
  sequence: z.int(),
  at: instant,
  action: z.enum(AUDIT_ACTIONS),
  /** Null for the operator's command line. */
  actor: auditPerson.nullable(),
  /** The first few of `peopleTotal`. The export has them all. */
  people: z.array(auditPerson),
  peopleTotal: z.int(),
  groups: z.array(groupLabel),
  detail: auditDetail,
  hash: z.string(),
});
export type AuditEntry = z.output<typeof auditEntry>;

export const auditFilter = z.object({
  actions: z.array(z.enum(AUDIT_ACTIONS)).min(1).max(AUDIT_ACTIONS.length).optional(),
  actorId: id.optional(),
  /** The person whom the action concerned. */
  userId: id.optional(),
  groupId: id.optional(),
  from: instant.optional(),
  /** Exclusive. */
  until: instant.optional(),
});
export type AuditFilter = z.output<typeof auditFilter>;

export const searchAudit = endpoint({
  method: 'POST',
  path: '/admin/audit/search',
  summary: 'Read the audit log, newest first',
  body: auditFilter.extend(pageFields),
  response: pageOf(auditEntry),
});

export const exportAudit = endpoint({
  method: 'POST',
  path: '/admin/audit/export',
  summary: 'Export the audit log as CSV, oldest first. `too_large` asks for a narrower filter',
  body: auditFilter,
  response: z.object({ fileName: z.string(), csv: z.string() }),
});

export const auditVerdict = z.object({
  /** Those that passed, from the first on. */
  entries: z.int(),
  /** The hash of the last of them. Kept elsewhere, it later proves that nothing was rewritten. */
  head: z.string().nullable(),
  fault: z.object({ sequence: z.int(), message: z.string() }).nullable(),
});
export type AuditVerdict = z.output<typeof auditVerdict>;

export const verifyAudit = endpoint({
  method: 'GET',
  path: '/admin/audit/verify',
  summary: 'Check every link of the audit log',
  response: auditVerdict,
});
