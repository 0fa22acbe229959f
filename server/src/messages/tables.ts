import type { RetentionSeconds } from '@bulkhead/protocol/retention';
import { sql } from 'kysely';
import { primaryKey, required, type SchemaTools } from '../database/columns.ts';

/**
 * What the server remembers of a message once its envelopes are gone. When it expires, the four
 * ids are cleared, and what is left can only recognise a late retry.
 */
export interface MessageRow {
  /** A hash of the sender's id and the message's. */
  key: string;
  workspaceId: string;
  senderId: string | null;
  senderDeviceId: string | null;
  chatId: string | null;
  audienceId: string | null;
  sentAt: number;
  order: number;
  retentionSeconds: RetentionSeconds;
  /** When the sweep next clears or removes it. */
  sweepAt: number | null;
}

/** The devices that a message went to. Messages to the same devices share one audience. */
export interface AudienceRow {
  workspaceId: string;
  audienceId: string;
  userId: string;
  /** Separated by spaces. Null while a broadcast has yet to serve this person. */
  deviceIds: string | null;
}

/** An envelope that did not simply arrive. */
export interface FaultRow {
  workspaceId: string;
  messageKey: string;
  deviceId: string;
  attempt: number;
  state: 'failed' | 'resent' | 'dropped';
  forgetAt: number;
}

export interface MessageTables {
  messages: MessageRow;
  audiences: AudienceRow;
  deliveryFaults: FaultRow;
}

export async function createMessageTables({ schema }: SchemaTools): Promise<void> {
  await schema
    .createTable('messages')
    .addColumn('key', 'text', primaryKey)
    .addColumn('workspaceId', 'text', required)
    .addColumn('senderId', 'text')
    .addColumn('senderDeviceId', 'text')
    .addColumn('chatId', 'text')
    .addColumn('audienceId', 'text')
    .addColumn('sentAt', 'bigint', required)
    .addColumn('order', 'bigint', required)
    .addColumn('retentionSeconds', 'integer')
    .addColumn('sweepAt', 'bigint')
    .execute();
  await schema
    .createIndex('messagesBySweepTime')
    .on('messages')
    .column('sweepAt')
    .where(sql.ref('sweepAt'), 'is not', null)
    .execute();
  await schema
    .createTable('audiences')
    .addColumn('workspaceId', 'text', required)
    .addColumn('audienceId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('deviceIds', 'text')
    .addPrimaryKeyConstraint('audiencesKey', ['audienceId', 'userId'])
    .execute();
  await schema
    .createIndex('audiencesUnserved')
    .on('audiences')
    .columns(['audienceId', 'userId'])
    .where(sql.ref('deviceIds'), 'is', null)
    .execute();
  await schema
    .createTable('deliveryFaults')
    .addColumn('workspaceId', 'text', required)
    .addColumn('messageKey', 'text', required)
    .addColumn('deviceId', 'text', required)
    .addColumn('attempt', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('forgetAt', 'bigint', required)
    .addPrimaryKeyConstraint('deliveryFaultsKey', ['messageKey', 'deviceId'])
    .execute();
}
