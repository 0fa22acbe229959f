/** Finding a workspace, and describing it to a device. */
import { Refusal } from '@bulkhead/protocol/errors';
import type { Workspace } from '@bulkhead/protocol/workspace';
import type { Config } from '../config/config.ts';
import type { Queries } from '../database/schema.ts';
import type { WorkspaceRow } from './tables.ts';

export const workspaceById = (db: Queries, id: string): Promise<WorkspaceRow> =>
  db.selectFrom('workspaces').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export const findWorkspace = (db: Queries, code: string): Promise<WorkspaceRow | undefined> =>
  db.selectFrom('workspaces').selectAll().where('code', '=', code).executeTakeFirst();

export async function workspaceByCode(db: Queries, code: string): Promise<WorkspaceRow> {
  const workspace = await findWorkspace(db, code);
  if (!workspace) throw new Refusal('not_found', `No workspace has the code "${code}"`);
  return workspace;
}

export function describeWorkspace(
  { publicUrl, deploymentMode }: Config,
  { id, code, name, primaryColor, logoHash }: WorkspaceRow,
): Workspace {
  const logoUrl = logoHash && `${publicUrl}/workspace/${code}/logo/${logoHash}`;
  return { id, code, name, primaryColor, logoUrl, serverBaseUrl: publicUrl, deploymentMode };
}
