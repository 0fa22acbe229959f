import {
  deleteMessage,
  nextBroadcastPage,
  resendMessage,
  setRetention,
} from '@bulkhead/protocol/frames';
import * as limits from '@bulkhead/protocol/limits/traffic';
import { expect, test } from 'vitest';
import { newId } from '../../src/secrets.ts';
import {
  between,
  type Client,
  envelopesFor,
  openOffice,
  refusalOf,
  sendDirect,
  useServer,
} from './office.ts';

const server = useServer();
const office = () =>
  openOffice(server(), { admins: ['alice', 'bob'], groups: { legal: ['alice', 'bob'] } });

type Act = (actor: Client, other: Client, groupId: string) => Promise<unknown>;

const broadcast: Act = (actor, _, groupId) =>
  actor.socket.request(nextBroadcastPage, { messageId: newId(), groupIds: [groupId] });

const changeChat: Act = (actor, other) =>
  actor.socket.request(setRetention, { chatId: between(actor, other), retentionSeconds: 86_400 });

const deleteOne: Act = (actor, other) =>
  actor.socket.request(deleteMessage, {
    chatId: between(actor, other),
    senderId: actor.userId,
    messageId: newId(),
  });

const repair: Act = async (actor, other) => {
  const { header } = await sendDirect(actor, other);
  const isIt = (item) => item.header.messageId === header.messageId;
  await other.socket.until(() => other.socket.mailOf('message.send').some(isIt));
  await other.socket.acknowledgeAll([other.socket.mailOf('message.send').find(isIt)!.seq]);
  const [envelope] = envelopesFor([other]);
  return actor.socket.request(resendMessage, { header: { ...header, attempt: 1 }, envelope });
};

test.each([
  ['broadcasts', broadcast, limits.BROADCAST_ALLOWANCE],
  ['chat changes', changeChat, limits.CHAT_CHANGE_ALLOWANCE],
  ['deletions', deleteOne, limits.DELETION_ALLOWANCE],
  ['repairs', repair, limits.REPAIR_ALLOWANCE],
])('%s stop at their limit, for that person and until the window ends', async (_, act, rule) => {
  const { alice, bob, workspace } = await office();
  const groupId = workspace.groupIds.legal;
  await act(alice, bob, groupId);
  // All but the last, without the thousands of round trips.
  await server().services.database.write(workspace.id, ({ db }) =>
    db
      .updateTable('allowances')
      .set({ used: rule.limit - 1 })
      .where('workspaceId', '=', workspace.id)
      .execute(),
  );
  await act(alice, bob, groupId);
  expect(await refusalOf(act(alice, bob, groupId))).toMatchObject({
    code: 'rate_limited',
    details: { retryAfterMs: expect.any(Number) },
  });
  await act(bob, alice, groupId);
  await server().advance(rule.windowMs);
  await act(alice, bob, groupId);
});
