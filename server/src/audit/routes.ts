import { exportAudit, searchAudit, verifyAudit } from '@bulkhead/protocol/adminAudit';
import { Refusal } from '@bulkhead/protocol/errors';
import { HEAVY_ADMIN_RATE, MAX_AUDIT_EXPORT_ROWS } from '@bulkhead/protocol/limits/admin';
import { asAdmin } from '../admin/adminWrite.ts';
import { route, type Route } from '../http/route.ts';
import { auditCsvLines } from './csv.ts';
import { auditPage } from './read.ts';
import { verifyChain } from './verify.ts';

export const auditRoutes: Route[] = [
  route(searchAudit, 'admin', ({ services, caller, body }) =>
    auditPage(services.database.read, caller.workspaceId, body),
  ),
  route(
    exportAudit,
    'admin',
    async ({ services, caller, body }) => {
      const lines: string[] = [];
      for await (const line of auditCsvLines(services.database.read, caller.workspaceId, body)) {
        if (lines.push(line) - 1 > MAX_AUDIT_EXPORT_ROWS) {
          throw new Refusal('too_large', 'Too many entries for one file. Choose a shorter period');
        }
      }
      await asAdmin(services, caller, ({ audit }) =>
        audit({ action: 'audit.export', detail: { rows: lines.length - 1 } }),
      );
      const day = new Date(services.clock.now()).toISOString().slice(0, 10);
      return { fileName: `audit-${day}.csv`, csv: lines.join('') };
    },
    { rate: HEAVY_ADMIN_RATE, heavy: true },
  ),
  route(
    verifyAudit,
    'admin',
    ({ services, caller }) => verifyChain(services.database.read, caller.workspaceId),
    { rate: HEAVY_ADMIN_RATE, heavy: true },
  ),
];
