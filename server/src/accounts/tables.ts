import type { MemberStatus, Role } from '@bulkhead/protocol/workspace';
import { primaryKey, required, type SchemaTools } from '../database/columns.ts';

/** Written only by `walls.change`, which keeps the organisation in memory in step. */
export interface UserRow {
  id: string;
  workspaceId: string;
  email: string;
  displayName: string;
  role: Role;
  status: MemberStatus;
  createdAt: number;
}

export interface PasskeyRow {
  /** Ours. The authenticator's can be too long for a path. */
  id: string;
  /** The device that added it. */
  deviceId: string;
  workspaceId: string;
  credentialId: string;
  userId: string;
  publicKey: Uint8Array;
  counter: number;
  createdAt: number;
}

/** A person has at most one invite and one passcode: a new one replaces the last. */
interface SecretRow {
  userId: string;
  workspaceId: string;
  hash: string;
  expiresAt: number;
}

export interface AccountTables {
  users: UserRow;
  /** `shownTo` is the admin who saw its code, because it could not be emailed. */
  invites: SecretRow & { shownTo: string | null };
  passcodes: SecretRow & { failures: number };
  passkeys: PasskeyRow;
  /** A challenge is stored only once it has been used, and only until it would have expired. */
  spentChallenges: { hash: string; workspaceId: string; expiresAt: number };
}

export async function createAccountTables({ schema, bytes }: SchemaTools): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('workspaceId', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('displayName', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('usersEmail', ['workspaceId', 'email'])
    .execute();
  await schema
    .createTable('invites')
    .addColumn('userId', 'text', primaryKey)
    .addColumn('workspaceId', 'text', required)
    .addColumn('hash', 'text', (column) => column.notNull().unique())
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('shownTo', 'text')
    .execute();
  await schema
    .createTable('passcodes')
    .addColumn('userId', 'text', primaryKey)
    .addColumn('workspaceId', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('failures', 'integer', required)
    .execute();
  await schema
    .createTable('passkeys')
    .addColumn('id', 'text', required)
    .addColumn('deviceId', 'text', required)
    .addColumn('workspaceId', 'text', required)
    .addColumn('credentialId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('publicKey', bytes, required)
    .addColumn('counter', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('passkeysKey', ['workspaceId', 'credentialId'])
    .execute();
  await schema.createIndex('passkeysByUser').on('passkeys').column('userId').execute();
  await schema
    .createTable('spentChallenges')
    .addColumn('hash', 'text', primaryKey)
    .addColumn('workspaceId', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
