import type { ImportReport } from '@bulkhead/protocol/adminImport';
import { issueInvites } from '../accounts/invites.ts';
import { asAdmin, requireVersion, type Actor } from '../admin/adminWrite.ts';
import { sendOrShow } from '../admin/invitations.ts';
import { previewOf } from '../admin/preview.ts';
import type { CoreServices } from '../services.ts';
import { changesNothing } from '../walls/change.ts';
import { planImport } from './plan.ts';

export async function importMembers(
  services: CoreServices,
  actor: Actor,
  {
    file,
    dryRun,
    expectedVersion,
  }: { file: Uint8Array; dryRun: boolean; expectedVersion?: number },
): Promise<ImportReport> {
  if (dryRun) {
    const { report, change } = planImport(await services.walls.current(actor.workspaceId), file);
    if (report.errors.length > 0) return report;
    return { ...report, preview: await previewOf(services, change) };
  }

  const { report, issued } = await asAdmin(services, actor, async (admin) => {
    requireVersion(admin.organisation, expectedVersion);
    const { report, edits, change } = planImport(admin.organisation, file);
    if (report.errors.length > 0) return { report, issued: [] };
    if (!changesNothing(change)) {
      const { invited, updated, unchanged } = report;
      await admin.audit({ action: 'roster.import', detail: { invited, updated, unchanged } });
      await admin.change(edits);
    }
    const newIds = change.people.filter(({ before }) => !before).map(({ id }) => id);
    return {
      report: { ...report, applied: true },
      issued: await issueInvites(admin.write, newIds),
    };
  });
  return { ...report, invites: await sendOrShow(services, actor.workspaceId, issued) };
}
