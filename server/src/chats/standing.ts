import type { FrozenReason } from '@bulkhead/protocol/mail';
import { nextPlace, post } from '../mailbox/post.ts';
import { type Chat, type ChatContext, unheardIn, updateChat } from './chat.ts';

/** Freezes or thaws a chat and tells its members, unless it already stands so. */
export async function setStanding(
  context: ChatContext,
  chat: Pick<Chat, 'id' | 'frozen' | 'memberIds'>,
  frozen: FrozenReason | null,
): Promise<void> {
  if (chat.frozen === frozen) return;
  const { write, routing } = context;
  await updateChat(context, chat.id, { frozen });
  const deviceIds = await routing.mailboxesOf(
    write,
    chat.memberIds.difference(await unheardIn(write, chat.id)),
  );
  post(write, deviceIds, {
    event: 'chat.standing',
    chatId: chat.id,
    order: nextPlace(write),
    frozen,
  });
}
