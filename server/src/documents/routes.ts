import {
  disconnectDocumentSystem,
  readDocumentSystem,
  saveDocumentSystem,
  sharedFoldersOf,
  testDocumentSystem,
  type ConnectionProblem,
  type DmsConfig,
} from '@bulkhead/protocol/documentSystem';
import { Refusal } from '@bulkhead/protocol/errors';
import { CONNECTION_TEST_RATE } from '@bulkhead/protocol/limits/files';
import { asAdmin } from '../admin/adminWrite.ts';
import type { Config } from '../config/config.ts';
import { route, type Route } from '../http/route.ts';
import { namesInternalHost } from './addresses.ts';
import { exportRoute } from './exportRoute.ts';
import { ConnectionFailure } from './problems.ts';
import { eraseSystem, loadSystem, saveSystem, withSecret, type Credentials } from './settings.ts';
import { createTransport, inMemory } from './transport.ts';
import { WebDav } from './webDav.ts';

/** An early answer for the admin. The check that counts is made on each connection. */
function requireExternal({ deploymentMode }: Config, dms: DmsConfig): void {
  const urls = [dms.baseUrl, ...(dms.authType === 'oauth' ? [dms.tokenUrl] : [])];
  if (deploymentMode === 'hosted' && urls.some((url) => namesInternalHost(new URL(url)))) {
    throw new Refusal('internal_address', 'A hosted server reaches only public addresses.');
  }
}

/** Does what an export does, in the deepest folder that every export shares. */
async function findProblem(
  config: Config,
  credentials: Credentials,
): Promise<ConnectionProblem | null> {
  try {
    const dav = await WebDav.connect(createTransport(config), credentials);
    const folders = sharedFoldersOf(credentials.config.folderTemplate);
    await dav.makeFolders(folders);
    const body = inMemory('This file tested the connection and can be deleted.\n');
    await dav.remove(await dav.add(folders, 'Connection test.txt', body));
    return null;
  } catch (error) {
    if (error instanceof ConnectionFailure) return error.problem;
    throw error;
  }
}

export const documentRoutes: Route[] = [
  exportRoute,

  route(readDocumentSystem, 'admin', async ({ services, caller }) => ({
    config: (await loadSystem(services.database.read, caller.workspaceId))?.config ?? null,
  })),

  route(saveDocumentSystem, 'admin', ({ services, caller, body }) =>
    asAdmin(services, caller, async ({ write, change, audit }) => {
      const { vault } = services;
      const { config } = body;
      requireExternal(services.config, config);
      const saved = await loadSystem(write.db, write.workspaceId);
      await saveSystem(write, vault, withSecret(vault, body, saved));
      await change([{ type: 'settings.touch' }]);
      const { baseUrl, authType, folderTemplate } = config;
      const secret = body.secret === undefined ? 'kept' : 'replaced';
      await audit({ action: 'dms.update', detail: { baseUrl, authType, folderTemplate, secret } });
      return { config };
    }),
  ),

  route(disconnectDocumentSystem, 'admin', ({ services, caller }) =>
    asAdmin(services, caller, async ({ write, change, audit }) => {
      if (await loadSystem(write.db, write.workspaceId)) {
        await eraseSystem(write);
        await change([{ type: 'settings.touch' }]);
        await audit({ action: 'dms.update', detail: { connected: false } });
      }
      return { config: null };
    }),
  ),

  route(
    testDocumentSystem,
    'admin',
    async ({ services: { config, database, vault }, caller, body }) => {
      const saved = await loadSystem(database.read, caller.workspaceId);
      return { problem: await findProblem(config, withSecret(vault, body, saved)) };
    },
    { rate: CONNECTION_TEST_RATE },
  ),
];
