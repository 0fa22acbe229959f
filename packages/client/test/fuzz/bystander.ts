import { expect } from 'vitest';
import { type TestDevice, when } from '../support/device.ts';

/** Reads every view that a screen would, then shows that the device still talks, restarted too. */
export async function expectUnharmed(victim: TestDevice, friend: TestDevice): Promise<void> {
  const [toFriend, toVictim] = [await victim.directWith(friend), await friend.directWith(victim)];
  for (const round of ['running', 'restarted']) {
    await friend.say(toVictim, `Are you ${round}?`);
    await victim.sees(toFriend, `Are you ${round}?`);
    await victim.say(toFriend, `I am ${round}`);
    await friend.sees(toVictim, `I am ${round}`);
    for (const { id } of await when(victim.chats.list, ({ length }) => length)) {
      await when(victim.chats.detail(id), Boolean);
      await victim.messages(id);
      await victim.chats.markRead(id);
    }
    if (round === 'running') await victim.restart();
  }
  expect(victim.faults).toEqual([]);
}
