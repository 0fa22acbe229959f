import type { ImportReport } from '@bulkhead/protocol/adminImport';
import { issueInvites } from '../accounts/invites.ts';
import { asAdmin, requireVersion, type Actor } from '../admin/adminWrite.ts';
import { sendOrShow } from '../admin/invitations.ts';
import { previewOf } from '../admin/preview.ts';
import { auditChange } from '../audit/events.ts';
import type { CoreServices } from '../services.ts';
import { changesNothing } from '../walls/change.ts';
import { planImport } from './plan.ts';
import { readRoster } from './roster.ts';

export async function importMembers(
  services: CoreServices,
  actor: Actor,
  {
    file,
    dryRun,
    expectedVersion,
  }: { file: Uint8Array; dryRun: boolean; expectedVersion?: number },
): Promise<ImportReport> {
  // Read and planned before the write, which holds up the workspace's messages.
  const organisation = await services.walls.current(actor.workspaceId);
  const groupNames = organisation.groups.values().map(({ name }) => name);
  const roster = await readRoster(file, groupNames);
  const plan = await planImport(organisation, roster);
  if (dryRun) {
    if (plan.report.errors.length > 0) return plan.report;
    return { ...plan.report, preview: await previewOf(services, plan.change) };
  }

  const { report, issued } = await asAdmin(services, actor, async (admin) => {
    requireVersion(admin.organisation, expectedVersion);
    const { report, change } =
      admin.organisation === organisation ? plan : await planImport(admin.organisation, roster);
    if (report.errors.length > 0) return { report, issued: [] };
    if (!changesNothing(change)) {
      const { invited, updated, unchanged } = report;
      await admin.audit({ action: 'roster.import', detail: { invited, updated, unchanged } });
      await auditChange(admin.write, actor.userId, await services.walls.apply(admin.write, change));
    }
    const newIds = change.people.filter(({ before }) => !before).map(({ id }) => id);
    return {
      report: { ...report, applied: true },
      issued: await issueInvites(admin.write, newIds),
    };
  });
  return { ...report, invites: await sendOrShow(services, actor, issued) };
}
