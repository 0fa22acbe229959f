import {
  acknowledge,
  markRead,
  ping,
  sendControl,
  sendMessage,
  sendPart,
} from '@bulkhead/protocol/frames';
import { ENVELOPE_LIFETIME_MS } from '@bulkhead/protocol/limits/messages';
import { requireSeat } from '../chats/chat.ts';
import { MailFeed } from '../mailbox/feed.ts';
import { ownersOf } from '../mailbox/owners.ts';
import { post, postEnvelopes } from '../mailbox/post.ts';
import { type FrameHandler, frameHandler, writeAs } from '../socket/handler.ts';
import { forbidden, mayExchangeKeys, requireSharedSeat } from '../walls/gate.ts';
import { deletionHandler } from './deletion.ts';
import { resendHandler } from './resend.ts';

const PIPELINED = { pipelined: true };

const pingHandler = frameHandler(
  ping,
  'connection',
  ({ session, services }) => {
    // A wake-up from another node is only a hint, and this bounds the delay when one is lost.
    session.feed?.refresh();
    return { serverTime: services.clock.now() };
  },
  PIPELINED,
);

const partHandler = frameHandler(
  sendPart,
  'own',
  ({ fields, session }) => {
    session.stage(fields.messageId, fields.envelopes);
    return null;
  },
  PIPELINED,
);

const sendHandler = frameHandler(
  sendMessage,
  'chat',
  ({ fields, caller, session, services }) => {
    const { header, attachmentIds } = fields;
    const envelopes = session.withStaged(header.messageId, fields.envelopes);
    return services.messaging.traffic.send({ caller, header, envelopes, attachmentIds });
  },
  PIPELINED,
);

const acknowledgeHandler = frameHandler(
  acknowledge,
  'own',
  async (call) => {
    const {
      caller,
      session: { feed },
      fields: { cursor, failed },
    } = call;
    if (!(feed instanceof MailFeed)) throw forbidden();
    const through = Math.min(cursor, feed.sentThrough);
    feed.acknowledge(cursor);
    const after = feed.settledThrough;
    await call.services.messaging.traffic.acknowledge({ caller, after, cursor, failed });
    feed.settledThrough = Math.max(feed.settledThrough, through);
    return null;
  },
  PIPELINED,
);

const controlHandler = frameHandler(sendControl, 'reach', (call) =>
  writeAs(call, async (write, organisation) => {
    const { userId: senderId, deviceId: senderDeviceId } = call.caller;
    const addressed = new Map(call.fields.envelopes);
    const owners = await ownersOf(write, addressed.keys());
    const envelopes = [...addressed].filter(([deviceId]) => {
      const owner = owners.get(deviceId);
      return owner?.status === 'active' && mayExchangeKeys(organisation, senderId, owner.userId);
    });
    await call.services.messaging.quota.require(write, senderId, envelopes);
    const item = { event: 'control.send', senderId, senderDeviceId } as const;
    postEnvelopes(write, envelopes, item, write.now + ENVELOPE_LIFETIME_MS);
    return null;
  }),
);

const readHandler = frameHandler(markRead, 'chat', (call) =>
  writeAs(call, async (write, organisation) => {
    const { chatId, senderId, messageIds } = call.fields;
    const { userId } = call.caller;
    const { routing, quota } = call.services.messaging;
    const chat = await requireSeat({ write, organisation, routing }, userId, chatId);
    requireSharedSeat(organisation, userId, senderId);
    if (organisation.policy.metadataMode !== 'standard' || !chat.memberIds.has(senderId))
      return null;
    const deviceIds = await routing.mailboxesOf(write, [senderId]);
    const bytes = messageIds.reduce((sum, id) => sum + id.length, 0);
    await quota.requireBytes(write, userId, deviceIds, bytes);
    post(write, deviceIds, {
      event: 'message.ack',
      chatId,
      userIds: [userId],
      state: 'read',
      messageIds,
    });
    return null;
  }),
);

export const messageHandlers: FrameHandler[] = [
  pingHandler,
  partHandler,
  sendHandler,
  acknowledgeHandler,
  controlHandler,
  readHandler,
  resendHandler,
  deletionHandler,
];
