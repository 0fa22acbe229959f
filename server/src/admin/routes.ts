import { importRoster } from '@bulkhead/protocol/adminImport';
import { HEAVY_ADMIN_RATE, MAX_IMPORT_BYTES } from '@bulkhead/protocol/limits/admin';
import { auditRoutes } from '../audit/routes.ts';
import { route, type Route } from '../http/route.ts';
import { importMembers } from '../import/importMembers.ts';
import { changeRoutes } from './changeRoutes.ts';
import { deletionRoutes } from './deletionRoutes.ts';
import { groupRoutes } from './groupRoutes.ts';
import { memberRoutes } from './memberRoutes.ts';
import { settingsRoutes } from './settingsRoutes.ts';

export const adminRoutes: Route[] = [
  ...memberRoutes,
  ...groupRoutes,
  ...changeRoutes,
  ...settingsRoutes,
  ...deletionRoutes,
  ...auditRoutes,
  route(
    importRoster,
    'admin',
    ({ services, caller, body }) => importMembers(services, caller, body),
    { bodyLimit: 2 * MAX_IMPORT_BYTES, rate: HEAVY_ADMIN_RATE, heavy: true },
  ),
];
