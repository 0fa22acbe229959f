import type { ReportedRevocation } from '@bulkhead/crypto';
import type { Queries } from '../database/schema.ts';
import type { DeviceRow } from './tables.ts';

/** A write is one, and so is `{db: database.read, workspaceId}`. */
export interface Scope {
  db: Queries;
  workspaceId: string;
}

/** Oldest first, revoked ones included. */
export const devicesOf = ({ db, workspaceId }: Scope, userId: string): Promise<DeviceRow[]> =>
  db
    .selectFrom('devices')
    .selectAll()
    .where((row) => row.and({ workspaceId, userId }))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

export async function chainOf({ db, workspaceId }: Scope, userId: string): Promise<Uint8Array[]> {
  const rows = await db
    .selectFrom('chainEntries')
    .select('entry')
    .where((row) => row.and({ workspaceId, userId }))
    .orderBy('position')
    .execute();
  // A Buffer's `slice` shares its memory, and the chain's code expects a copy.
  return rows.map(({ entry }) => Uint8Array.from(entry));
}

export async function identityKeyOf(
  { db, workspaceId }: Scope,
  userId: string,
): Promise<Uint8Array | null> {
  const identity = await db
    .selectFrom('identities')
    .select('identityKey')
    .where((row) => row.and({ workspaceId, userId }))
    .executeTakeFirst();
  return identity?.identityKey ?? null;
}

export const revocationsIn = (devices: readonly DeviceRow[]): ReportedRevocation[] =>
  devices.flatMap(({ id: deviceId, revokedAtChainLength: chainLength }) =>
    chainLength === null ? [] : { deviceId, chainLength },
  );

/** Waiting devices and admin-only browsers are in no chain, and are forgotten, not revoked. */
export const isUnchained = ({ status }: Pick<DeviceRow, 'status'>): boolean =>
  status === 'pending' || status === 'console';

export const hasExpired = ({ expiresAt }: Pick<DeviceRow, 'expiresAt'>, now: number): boolean =>
  expiresAt !== null && expiresAt <= now;
