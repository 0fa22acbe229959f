/** Every table in the database. Each feature declares and creates its own in its `tables.ts`. */
import type { Kysely } from 'kysely';
import { type AccountTables, createAccountTables } from '../accounts/tables.ts';
import { type AdminTables, createAdminTables } from '../admin/tables.ts';
import { type AttachmentTables, createAttachmentTables } from '../attachments/tables.ts';
import { type AuditTables, createAuditTables } from '../audit/tables.ts';
import { type BroadcastTables, createBroadcastTables } from '../broadcasts/tables.ts';
import { type CallTables, createCallTables } from '../calls/tables.ts';
import { type ChatTables, createChatTables } from '../chats/tables.ts';
import { type DeviceTables, createDeviceTables } from '../devices/tables.ts';
import { type DocumentTables, createDocumentTables } from '../documents/tables.ts';
import { type KeyTables, createKeyTables } from '../keys/tables.ts';
import { type MailboxTables, createMailboxTables } from '../mailbox/tables.ts';
import { type MessageTables, createMessageTables } from '../messages/tables.ts';
import { type PresenceTables, createPresenceTables } from '../presence/tables.ts';
import { type RestoreTables, createRestoreTables } from '../restore/tables.ts';
import { type WallTables, createWallTables } from '../walls/tables.ts';
import { type WorkspaceTables, createWorkspaceTables } from '../workspaces/tables.ts';
import type { SchemaTools } from './columns.ts';
import { type CoreTables, createCoreTables } from './tables.ts';

export type Tables = CoreTables &
  WorkspaceTables &
  AccountTables &
  DeviceTables &
  WallTables &
  AdminTables &
  AttachmentTables &
  AuditTables &
  BroadcastTables &
  CallTables &
  ChatTables &
  DocumentTables &
  KeyTables &
  MailboxTables &
  MessageTables &
  PresenceTables &
  RestoreTables;

/** A handle to query with: `database.read`, or `write.db` inside a write. */
export type Queries = Kysely<Tables>;

/** Schema version 1. A table comes after those that it references. */
export const FIRST_SCHEMA: readonly ((tools: SchemaTools) => Promise<void>)[] = [
  createCoreTables,
  createWorkspaceTables,
  createAccountTables,
  createDeviceTables,
  createWallTables,
  createAdminTables,
  createAttachmentTables,
  createAuditTables,
  createBroadcastTables,
  createCallTables,
  createChatTables,
  createDocumentTables,
  createKeyTables,
  createMailboxTables,
  createMessageTables,
  createPresenceTables,
  createRestoreTables,
];
