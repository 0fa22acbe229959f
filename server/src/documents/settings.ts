/** A workspace's document system as it is stored. Its secret is sealed and never leaves in a reply. */
import { keepsSecret, type DmsConfig, type DmsSettings } from '@bulkhead/protocol/documentSystem';
import { Refusal } from '@bulkhead/protocol/errors';
import type { Queries } from '../database/schema.ts';
import type { Write } from '../database/write.ts';
import type { Vault } from '../secrets.ts';

const PURPOSE = 'document system';

export type Credentials = Required<DmsSettings>;

export interface SavedSystem {
  config: DmsConfig;
  openWith(vault: Vault): Credentials;
}

export async function loadSystem(db: Queries, workspaceId: string): Promise<SavedSystem | null> {
  const row = await db
    .selectFrom('documentSystems')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirst();
  if (!row) return null;
  const config = JSON.parse(row.config) as DmsConfig;
  return {
    config,
    openWith: (vault) => ({ config, secret: vault.open(PURPOSE, workspaceId, row.sealedSecret) }),
  };
}

export const hasDocumentSystem = async (db: Queries, workspaceId: string): Promise<boolean> =>
  (await loadSystem(db, workspaceId)) !== null;

/** The settings with their own secret, or else with the saved one. */
export function withSecret(
  vault: Vault,
  { config, secret }: DmsSettings,
  saved: SavedSystem | null,
): Credentials {
  if (secret !== undefined) return { config, secret };
  if (saved && keepsSecret(saved.config, config)) return { ...saved.openWith(vault), config };
  throw new Refusal('secret_required', 'Enter the secret for this address.');
}

export async function saveSystem(
  { db, workspaceId }: Write,
  vault: Vault,
  { config, secret }: Credentials,
): Promise<void> {
  const sealedSecret = vault.seal(PURPOSE, workspaceId, secret);
  const fields = { config: JSON.stringify(config), sealedSecret };
  await db
    .insertInto('documentSystems')
    .values({ workspaceId, ...fields })
    .onConflict((conflict) => conflict.column('workspaceId').doUpdateSet(fields))
    .execute();
}

export async function eraseSystem({ db, workspaceId }: Write): Promise<void> {
  await db.deleteFrom('documentSystems').where('workspaceId', '=', workspaceId).execute();
}
