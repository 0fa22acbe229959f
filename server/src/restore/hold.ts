/** After a restore, traffic waits for the operator. Then devices have a while to fill the gap. */
import { Refusal } from '@bulkhead/protocol/errors';
import { RECOVERY_ALLOWANCE, RECOVERY_WINDOW_MS } from '@bulkhead/protocol/limits/restore';
import { spendAllowance } from '../database/allowances.ts';
import type { Write } from '../database/write.ts';
import type { Scope } from '../devices/queries.ts';
import { forbidden } from '../walls/gate.ts';
import type { RestoreRow } from './tables.ts';

export const restoreOf = ({ db, workspaceId }: Scope): Promise<RestoreRow | undefined> =>
  db.selectFrom('restores').selectAll().where('workspaceId', '=', workspaceId).executeTakeFirst();

export const isHeld = async (scope: Scope): Promise<boolean> =>
  (await restoreOf(scope))?.held === 1;

export async function requireNotHeld(scope: Scope): Promise<void> {
  if (!(await isHeld(scope))) return;
  throw new Refusal('unavailable', 'The server was restored, and waits for its operator.');
}

export async function openRecoveryOf(scope: Scope, now: number): Promise<RestoreRow | undefined> {
  const restore = await restoreOf(scope);
  const isOpen = restore && (restore.held === 1 || now < restore.restoredAt + RECOVERY_WINDOW_MS);
  return isOpen ? restore : undefined;
}

export async function requireRecovery(write: Write, deviceId: string): Promise<RestoreRow> {
  const restore = await openRecoveryOf(write, write.now);
  if (!restore) throw forbidden();
  await spendAllowance(write, `recovery ${deviceId}`, RECOVERY_ALLOWANCE);
  return restore;
}
