import { Refusal } from '@bulkhead/protocol/errors';
import { nextBroadcastPage, sendBroadcastPage } from '@bulkhead/protocol/frames';
import { BROADCAST_PAGE_PEOPLE } from '@bulkhead/protocol/limits/messages';
import type { MessageHeader } from '@bulkhead/protocol/mail';
import { staleRefusal } from '../chats/chat.ts';
import { isOneOf } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import { postEnvelopes } from '../mailbox/post.ts';
import { requireExactDevices } from '../messages/envelopes.ts';
import {
  dropTimeOf,
  isLive,
  type LiveMessage,
  loadMessage,
  messageKey,
} from '../messages/ledger.ts';
import { type FrameHandler, frameHandler, writeAs } from '../socket/handler.ts';
import { forbidden } from '../walls/gate.ts';
import type { Organisation } from '../walls/organisation.ts';
import { type Broadcast, markServed, openBroadcast, requireBroadcast } from './broadcast.ts';
import { isInAudience } from './targets.ts';

/** The next people still to be served, or those of `amongIds` who are. */
async function unserved(
  write: Write,
  { message }: Broadcast,
  amongIds?: readonly string[],
): Promise<string[]> {
  const rows = await write.db
    .selectFrom('audiences')
    .select('userId')
    .where('audienceId', '=', message.audienceId)
    .where('deviceIds', 'is', null)
    .$if(amongIds !== undefined, (query) => query.where(isOneOf(write, 'userId', amongIds ?? [])))
    .orderBy('userId')
    .limit(BROADCAST_PAGE_PEOPLE)
    .execute();
  return rows.map(({ userId }) => userId);
}

/** Passes over those of `userIds` who have left the audience, and returns the rest. */
async function stillOwed(
  write: Write,
  organisation: Organisation,
  broadcast: Broadcast,
  userIds: string[],
): Promise<string[]> {
  const { message, groupIds } = broadcast;
  const isOwed = (id: string): boolean =>
    isInAudience(organisation, message.senderId, id, groupIds);
  await markServed(
    write,
    broadcast,
    new Map(userIds.filter((id) => !isOwed(id)).map((id) => [id, []])),
  );
  return userIds.filter(isOwed);
}

async function nextPage(
  write: Write,
  organisation: Organisation,
  broadcast: Broadcast,
): Promise<string[]> {
  const sender = await unserved(write, broadcast, [broadcast.message.senderId]);
  for (;;) {
    const candidates = await unserved(write, broadcast);
    const page = [
      ...new Set([...sender, ...(await stillOwed(write, organisation, broadcast, candidates))]),
    ];
    if (page.length > 0 || candidates.length === 0) return page.slice(0, BROADCAST_PAGE_PEOPLE);
  }
}

function requireFittingHeader(header: MessageHeader, message: LiveMessage): void {
  if (header.chatId !== message.chatId) throw forbidden();
  if (header.kind !== 'message' || header.attempt !== 0 || header.rosterHash !== null) {
    throw new Refusal('invalid_request', 'The header does not fit a broadcast.');
  }
  if (header.retentionSeconds !== message.retentionSeconds)
    throw staleRefusal('stale_retention', message);
}

const nextPageHandler = frameHandler(nextBroadcastPage, 'broadcaster', (call) =>
  writeAs(call, async (write, organisation) => {
    const { caller, fields } = call;
    const key = messageKey(caller.userId, fields.messageId);
    const groupIds = [...new Set(fields.groupIds)];
    const message =
      (await loadMessage(write, key)) ??
      (await openBroadcast(write, organisation, caller, { key, groupIds }));
    const { sentAt, order, retentionSeconds } = message;
    const stamp = { sentAt, order, retentionSeconds };
    if (!isLive(message, write.now)) return { ...stamp, total: 0, done: 0, userIds: [] };
    const broadcast = await requireBroadcast(write, organisation, caller, message);
    const userIds = await nextPage(write, organisation, broadcast);
    return { ...stamp, total: broadcast.total, done: broadcast.done, userIds };
  }),
);

const sendPageHandler = frameHandler(sendBroadcastPage, 'broadcaster', (call) => {
  const { caller, fields, session, services } = call;
  const { header } = fields;
  const { userId: senderId, deviceId: senderDeviceId } = caller;
  const offered = session.withStaged(header.messageId, fields.envelopes);
  return writeAs(call, async (write, organisation) => {
    const message = await loadMessage(write, messageKey(senderId, header.messageId));
    if (!message) throw forbidden();
    if (!isLive(message, write.now)) return null;
    const broadcast = await requireBroadcast(write, organisation, caller, message);
    requireFittingHeader(header, message);

    const waitingIds = await unserved(write, broadcast, fields.userIds);
    const userIds = await stillOwed(write, organisation, broadcast, waitingIds);
    const people = await services.messaging.routing.devicesOf(write, userIds);
    const served = new Map([...people].map(([userId, { reachable }]) => [userId, reachable]));
    const owners = new Map(
      [...served].flatMap(([userId, ids]) => ids.map((id) => [id, userId] as const)),
    );
    const envelopes = offered.filter(([deviceId]) => owners.has(deviceId));
    await requireExactDevices(write, envelopes, {
      owners,
      senderDeviceId,
      memberIds: new Set(userIds),
    });

    await markServed(write, broadcast, served);
    const { sentAt, order } = message;
    postEnvelopes(
      write,
      envelopes,
      { event: 'message.send', header, senderId, senderDeviceId, sentAt, order },
      dropTimeOf(message, header.kind),
    );
    return null;
  });
});

export const broadcastHandlers: FrameHandler[] = [nextPageHandler, sendPageHandler];
