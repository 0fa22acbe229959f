import type { DeviceStatus } from '@bulkhead/protocol/devices';
import type { DevicePlatform } from '@bulkhead/protocol/accountValues';
import { type Flag, primaryKey, required, type SchemaTools } from '../database/columns.ts';

export interface DeviceRow {
  id: string;
  workspaceId: string;
  userId: string;
  /** Only `active` devices get mail. They stay active while signed out or suspended. */
  status: DeviceStatus | 'revoked';
  name: string;
  platform: DevicePlatform;
  signingKey: Uint8Array;
  agreementKey: Uint8Array;
  pushToken: string | null;
  createdAt: number;
  /** Null unless the metadata mode is standard. */
  lastSeenAt: number | null;
  /** When a pending device or an admin-only browser is forgotten. */
  expiresAt: number | null;
  revokedAt: number | null;
  /** Entries up to here may bear the revoked device's signature. 0 once the identity is replaced. */
  revokedAtChainLength: number | null;
}

export interface DeviceTables {
  devices: DeviceRow;
  /** The present identity of each person who has signed in. */
  identities: { userId: string; workspaceId: string; identityKey: Uint8Array; createdAt: number };
  /** The chain of that identity, from position 0. */
  chainEntries: { workspaceId: string; userId: string; position: number; entry: Uint8Array };
  /** One per device. A voided token is kept so that its device can be told why it is refused. */
  tokens: { deviceId: string; workspaceId: string; userId: string; hash: string; voided: Flag };
  handovers: { deviceId: string; workspaceId: string; fromDeviceId: string; handover: Uint8Array };
}

export async function createDeviceTables({ schema, bytes }: SchemaTools): Promise<void> {
  await schema
    .createTable('devices')
    .addColumn('id', 'text', primaryKey)
    .addColumn('workspaceId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('platform', 'text', required)
    .addColumn('signingKey', bytes, required)
    .addColumn('agreementKey', bytes, required)
    .addColumn('pushToken', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('lastSeenAt', 'bigint')
    .addColumn('expiresAt', 'bigint')
    .addColumn('revokedAt', 'bigint')
    .addColumn('revokedAtChainLength', 'integer')
    .execute();
  await schema
    .createIndex('devicesByUser')
    .on('devices')
    .columns(['workspaceId', 'userId'])
    .execute();
  await schema
    .createTable('identities')
    .addColumn('userId', 'text', primaryKey)
    .addColumn('workspaceId', 'text', required)
    .addColumn('identityKey', bytes, required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('chainEntries')
    .addColumn('workspaceId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('entry', bytes, required)
    .addPrimaryKeyConstraint('chainEntriesKey', ['workspaceId', 'userId', 'position'])
    .execute();
  await schema
    .createTable('tokens')
    .addColumn('deviceId', 'text', primaryKey)
    .addColumn('workspaceId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('hash', 'text', (column) => column.notNull().unique())
    .addColumn('voided', 'smallint', required)
    .execute();
  await schema
    .createIndex('tokensByUser')
    .on('tokens')
    .columns(['workspaceId', 'userId'])
    .execute();
  await schema
    .createTable('handovers')
    .addColumn('deviceId', 'text', primaryKey)
    .addColumn('workspaceId', 'text', required)
    .addColumn('fromDeviceId', 'text', required)
    .addColumn('handover', bytes, required)
    .execute();
}
