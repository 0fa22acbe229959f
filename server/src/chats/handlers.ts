import { Refusal } from '@bulkhead/protocol/errors';
import {
  changeRoster,
  leaveChat,
  setRetention,
  type SocketRequest,
} from '@bulkhead/protocol/frames';
import { CHAT_CHANGE_ALLOWANCE } from '@bulkhead/protocol/limits/traffic';
import { isRetentionAllowed } from '@bulkhead/protocol/retention';
import { spendAllowance } from '../database/allowances.ts';
import { nextPlace, post } from '../mailbox/post.ts';
import { type FrameCall, type FrameHandler, frameHandler, writeAs } from '../socket/handler.ts';
import {
  type ChangeContext,
  createChat,
  requireOpenChat,
  requireSeat,
  updateChat,
} from './chat.ts';
import { acceptRoster } from './rosterChange.ts';
import { thawIfResolved, unseat } from './rosters.ts';

/** These are limited because what they post waits for ever. */
function changingChat(
  call: FrameCall<SocketRequest>,
  change: (context: ChangeContext) => Promise<void>,
): Promise<null> {
  return writeAs(call, async (write, organisation) => {
    await spendAllowance(write, `chat ${call.caller.userId}`, CHAT_CHANGE_ALLOWANCE);
    const { routing, quota } = call.services.messaging;
    await change({ write, organisation, routing, quota, callerId: call.caller.userId });
    return null;
  });
}

export const chatHandlers: FrameHandler[] = [
  frameHandler(changeRoster, 'chat', (call) =>
    changingChat(call, (context) => acceptRoster(context, call.caller, call.fields)),
  ),

  frameHandler(leaveChat, 'chat', (call) =>
    changingChat(call, async (context) => {
      const { userId } = call.caller;
      const chat = await requireSeat(context, userId, call.fields.chatId);
      await thawIfResolved(context, await unseat(context, chat, [userId], 'left'));
    }),
  ),

  frameHandler(setRetention, 'chat', (call) =>
    changingChat(call, async (context) => {
      const { write, organisation, routing, quota, callerId: changedBy } = context;
      const { chatId, retentionSeconds } = call.fields;
      const chat = await requireOpenChat(context, changedBy, chatId);
      if (!isRetentionAllowed(retentionSeconds, organisation.policy)) {
        throw new Refusal('retention_not_allowed', 'The policy does not allow this timer.');
      }
      if (chat.retentionSeconds === retentionSeconds) return;
      const deviceIds = await routing.mailboxesOf(write, chat.memberIds);
      await quota.requireBytes(write, changedBy, deviceIds, 0);
      if (!chat.isStored) await createChat(write, routing, chat);
      await updateChat(context, chatId, { retentionSeconds });
      const order = nextPlace(write);
      post(
        write,
        deviceIds,
        {
          event: 'chat.retention',
          chatId,
          order,
          retentionSeconds,
          changedBy,
        },
        changedBy,
      );
    }),
  ),
];
