/** Compares what each device holds after a round with what the simulation knows that it did. */
import assert from 'node:assert/strict';
import { deadlines, type MessageRow, messages } from '@bulkhead/client/history/rows';
import { jobs } from '@bulkhead/client/outbox/jobs';
import { sortable } from '@bulkhead/client/store/table';
import type { FaultyDevice } from './faultyDevice.ts';

export interface Written {
  /** Also the message's text. Rises in the order of writing. */
  number: number;
  chatId: string;
  from: FaultyDevice;
  /** Unknown if the device died while it was queueing the message. */
  key?: string;
  /** The devices in the chat when it was written. */
  audience: FaultyDevice[];
  /** People who were already behind a wall from the sender, which stays up to the round's end. */
  walledOff: string[];
}

export interface Round {
  written: Map<number, Written>;
  /** Ids of the messages whose send the server acknowledged. */
  accepted: Set<string>;
  /** People around whom a wall went up. What was on its way to or from them may be dropped. */
  moved: Set<string>;
  /** A revoked device is wiped, and can no longer repair what it sent. */
  revoked: Set<FaultyDevice>;
  /** The server's time when the round began, in the unit of a message's `order`. */
  firstOrder: number;
}

async function rowsSince(holder: FaultyDevice, chatId: string, order: number) {
  const store = holder.device.store();
  const rows: MessageRow[] = [];
  let before: string | undefined;
  for (;;) {
    const page = await store.range(messages, {
      prefix: `${chatId}/`,
      before,
      limit: 50,
      reverse: true,
    });
    const fresh = page.filter(([place]) => place > `${chatId}/${sortable(order)}`);
    rows.push(...fresh.map(([, row]) => row));
    if (fresh.length < 50) return rows.reverse();
    before = page.at(-1)![0];
  }
}

/** Returns how many deliveries it checked. */
export async function judgeDevice(round: Round, holder: FaultyDevice): Promise<number> {
  const mayBeLost = (senderId: string) =>
    round.moved.has(senderId) || round.moved.has(holder.userId);
  const held = new Set<number>();
  const unreadable = new Set<string>();
  for (const { id: chatId } of holder.device.chats.list.get()) {
    const latest = new Map<FaultyDevice, number>();
    for (const { content, key, senderId } of await rowsSince(holder, chatId, round.firstOrder)) {
      if (content.type === 'notice' && content.notice.type === 'refused') {
        assert.fail(`${holder.deviceId} refused an honest ${content.notice.what} in ${chatId}`);
      }
      if (content.type === 'undecryptable') {
        const senderGone = [...round.revoked].some(({ deviceId }) => deviceId === content.deviceId);
        assert.ok(senderGone || mayBeLost(senderId!), `${key} was left undecryptable`);
        unreadable.add(key);
      }
      if (content.type !== 'text') continue;
      const written = round.written.get(Number(content.text));
      assert.equal(written?.chatId, chatId, `${content.text} is in the wrong chat or round`);
      assert.ok(!held.has(written.number), `${content.text} arrived twice`);
      assert.ok(!written.walledOff.includes(holder.userId), `${content.text} crossed a wall`);
      assert.ok(
        written.number > (latest.get(written.from) ?? -1),
        `${content.text} is out of order`,
      );
      held.add(written.number);
      latest.set(written.from, written.number);
    }
  }

  const failed = new Set((await holder.device.store().range(jobs)).map(([id]) => id));
  for (const { number, key, from, audience, walledOff } of round.written.values()) {
    if (!key || !audience.includes(holder)) continue;
    const accepted = round.accepted.has(key.split('.')[1]!);
    if (holder === from) {
      assert.ok(
        accepted ? held.has(number) : failed.has(key),
        `${number} vanished from its sender`,
      );
      const mayFail =
        walledOff.length > 0 || audience.some(({ userId }) => round.moved.has(userId));
      assert.ok(accepted || mayFail, `${number} was refused with no wall in its way`);
    } else if (accepted && !mayBeLost(from.userId) && !walledOff.includes(holder.userId)) {
      assert.ok(held.has(number) || unreadable.has(key), `${number} was acknowledged and lost`);
    }
  }
  for (const key of failed) await holder.device.chats.discard(key);
  return held.size;
}

/** Whether any message in a timed chat is left, long after the last was written. */
export async function holdsExpired(holder: FaultyDevice, timedChatIds: Set<string>) {
  const store = holder.device.store();
  if ((await store.range(deadlines, { limit: 1 })).length > 0) return true;
  for (const { id } of holder.device.chats.list.get()) {
    if (!timedChatIds.has(id)) continue;
    const rows = await store.range(messages, { prefix: `${id}/`, limit: 20, reverse: true });
    if (rows.some(([, { content }]) => content.type === 'text')) return true;
  }
  return false;
}
