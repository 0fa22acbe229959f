import { MAX_CHAT_MEMBERS, MAX_MESSAGE_CHARACTERS } from '@bulkhead/protocol/limits/messages';
import { expect, it } from 'vitest';
import { setUp } from './support/setUp.ts';

it('is read by every device in a group of 256, and has no room for one more', async () => {
  const names = Array.from({ length: MAX_CHAT_MEMBERS + 1 }, (_, index) => `member${index}`);
  const { world } = await setUp({ groups: { Everyone: names } });
  const [sender, oneTooMany, ...others] = world.devices;
  const chatId = await sender!.chats.createGroup(
    'Everyone',
    others.map(({ userId }) => userId),
  );
  await expect(sender!.chats.addMembers(chatId, [oneTooMany!.userId])).rejects.toMatchObject({
    code: 'too_large',
  });

  // Too much for one socket message, so it travels in parts.
  const text = '𝄞'.repeat(MAX_MESSAGE_CHARACTERS);
  await sender!.chats.send(chatId, { text });
  for (const member of others) await member.sees(chatId, text);
  await sender!.sees(chatId, ({ state }) => state === 'delivered');
}, 400_000);
