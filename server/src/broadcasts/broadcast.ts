/** A broadcast in progress. Its audience is fixed when it opens, and is served a page at a time. */
import { broadcastChatIdOf } from '@bulkhead/protocol/chatId';
import { BROADCAST_ALLOWANCE } from '@bulkhead/protocol/limits/traffic';
import { mayBroadcastTo } from '@bulkhead/protocol/reach';
import { effectiveRetention, expiryOf } from '@bulkhead/protocol/retention';
import { spendAllowance } from '../database/allowances.ts';
import type { Write } from '../database/write.ts';
import type { Caller } from '../http/access.ts';
import { nextPlace } from '../mailbox/post.ts';
import { saveAudience } from '../messages/audiences.ts';
import { insertMessages, type LiveMessage } from '../messages/ledger.ts';
import { forbidden, requireBroadcastRight } from '../walls/gate.ts';
import type { Organisation } from '../walls/organisation.ts';
import { isInAudience } from './targets.ts';

export interface Broadcast {
  message: LiveMessage;
  groupIds: string[];
  total: number;
  done: number;
}

export async function openBroadcast(
  write: Write,
  organisation: Organisation,
  { userId: senderId, deviceId: senderDeviceId }: Caller,
  { key, groupIds }: { key: string; groupIds: string[] },
): Promise<LiveMessage> {
  requireBroadcastRight(organisation, senderId, groupIds);
  await spendAllowance(write, `broadcast ${senderId}`, BROADCAST_ALLOWANCE);
  const { db, workspaceId, now: sentAt } = write;
  const memberIds = new Set(
    organisation.groups.getAll(groupIds).flatMap((group) => [...group.memberIds]),
  );
  const userIds = [...memberIds].filter((id) => isInAudience(organisation, senderId, id, groupIds));
  const retentionSeconds = effectiveRetention(null, organisation.policy);
  const message: LiveMessage = {
    key,
    workspaceId,
    senderId,
    senderDeviceId,
    chatId: broadcastChatIdOf(senderId),
    audienceId: key,
    sentAt,
    order: nextPlace(write),
    retentionSeconds,
    sweepAt: expiryOf(sentAt, retentionSeconds),
  };
  await insertMessages(write, [message]);
  await saveAudience(
    write,
    userIds.map((userId) => ({ workspaceId, audienceId: key, userId, deviceIds: null })),
  );
  await db
    .insertInto('broadcasts')
    .values({ key, workspaceId, groupIds: groupIds.join(' '), total: userIds.length - 1, done: 0 })
    .execute();
  return message;
}

/** Refuses once the sender has lost the right to every one of its groups. */
export async function requireBroadcast(
  write: Write,
  organisation: Organisation,
  caller: Caller,
  message: LiveMessage,
): Promise<Broadcast> {
  const row = await write.db
    .selectFrom('broadcasts')
    .selectAll()
    .where('key', '=', message.key)
    .executeTakeFirst();
  if (!row || message.senderDeviceId !== caller.deviceId) throw forbidden();
  const groupIds = row.groupIds.split(' ');
  const hasRight = groupIds.some((groupId) => mayBroadcastTo(organisation, caller.userId, groupId));
  if (!hasRight && row.done < row.total) throw forbidden();
  return { message, groupIds, total: row.total, done: row.done };
}

/** Records the devices that each person was sent. Someone who was passed over has none. */
export async function markServed(
  write: Write,
  broadcast: Broadcast,
  served: ReadonlyMap<string, readonly string[]>,
): Promise<void> {
  if (served.size === 0) return;
  const { key, workspaceId, audienceId, senderId } = broadcast.message;
  const rows = [...served].map(([userId, deviceIds]) => ({
    workspaceId,
    audienceId,
    userId,
    deviceIds: deviceIds.join(' '),
  }));
  await saveAudience(write, rows);
  broadcast.done += served.size - (served.has(senderId) ? 1 : 0);
  await write.db
    .updateTable('broadcasts')
    .set({ done: broadcast.done })
    .where('key', '=', key)
    .execute();
}
