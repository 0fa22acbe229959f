/** What a member does to a group. Each change takes effect here when its entry comes back as mail. */
import { randomId, signRoster, type Roster, type RosterMember } from '@bulkhead/crypto';
import { groupChatIdOf } from '@bulkhead/protocol/chatId';
import { isRefusal, Refusal } from '@bulkhead/protocol/errors';
import { changeRoster, leaveChat } from '@bulkhead/protocol/frames';
import { MAX_CHAT_MEMBERS, MAX_TITLE_CHARACTERS } from '@bulkhead/protocol/limits/messages';
import { chatTitle } from '@bulkhead/protocol/payloads';
import { unique } from '../collections.ts';
import type { Context } from '../context.ts';
import { UntrustedKeys } from '../errors.ts';
import { adoptTitle, localPosition } from '../history/notices.ts';
import { enqueueTitle } from '../outbox/jobs.ts';
import type { Directory } from '../trust/directory.ts';
import { areSendsHeld } from '../trust/personRow.ts';
import { until } from '../waiting.ts';
import { chats, ensureChat, isManager, rosters } from './chatRow.ts';

/** Another manager's change may get in first. Mine is then signed again on top of it. */
const SIGNING_ATTEMPTS = 4;

function checkedTitle(typed: string): string {
  const title = chatTitle.safeParse(typed).data;
  if (title !== undefined) return title;
  throw new Refusal('invalid_request', `A name has 1 to ${MAX_TITLE_CHARACTERS} characters.`);
}

export class Groups {
  readonly #context: Context;
  readonly #directory: Directory;

  constructor(context: Context, directory: Directory) {
    this.#context = context;
    this.#directory = directory;
  }

  async create(typedTitle: string, memberIds: readonly string[]): Promise<string> {
    const { primitives, store, time, me } = this.#context;
    const title = { text: checkedTitle(typedTitle), setAt: time.now() };
    const seats = await this.#seatsFor([me.userId, ...memberIds]);
    const chatId = groupChatIdOf(randomId(primitives));
    // Saved first, so that the group has its name even if the reply is lost.
    await store.transact(async (transaction) => {
      transaction.put(chats, chatId, {
        ...(await ensureChat(transaction, chatId, me.userId)),
        title,
      });
    });
    try {
      const members = seats.map((seat) => ({ ...seat, manager: seat.userId === me.userId }));
      await this.#submit(chatId, undefined, members);
    } catch (error) {
      if (isRefusal(error))
        await store.transact((transaction) => transaction.delete(chats, chatId));
      throw error;
    }
    return chatId;
  }

  async add(chatId: string, userIds: readonly string[]): Promise<void> {
    const seats = await this.#seatsFor(userIds);
    await this.#change(chatId, (members) => [
      ...members,
      ...seats.filter((seat) => !members.some(({ userId }) => userId === seat.userId)),
    ]);
  }

  remove(chatId: string, userId: string): Promise<void> {
    return this.#change(chatId, (members) => members.filter((each) => each.userId !== userId));
  }

  makeManager(chatId: string, userId: string): Promise<void> {
    return this.#change(chatId, (members) =>
      members.map((each) => (each.userId === userId ? { ...each, manager: true } : each)),
    );
  }

  async leave(chatId: string): Promise<void> {
    await this.#context.connection.request(leaveChat, { chatId });
    const { userId: myId } = this.#context.me;
    await this.#untilRoster(chatId, ({ members }) =>
      members.every(({ userId }) => userId !== myId),
    );
  }

  async rename(chatId: string, typedTitle: string): Promise<void> {
    const context = this.#context;
    const text = checkedTitle(typedTitle);
    await context.store.transact(async (transaction) => {
      const chat = await transaction.get(chats, chatId);
      const { userId } = context.me;
      if (!isManager(await transaction.get(rosters, chatId), userId))
        throw new Refusal('forbidden');
      if (chat?.frozen) throw new Refusal('chat_frozen');
      const setAt = Math.max(context.time.now(), (chat?.title?.setAt ?? 0) + 1);
      const position = await localPosition(context, transaction, chatId);
      await adoptTitle(context, transaction, position, userId, { text, setAt });
      await enqueueTitle(context, transaction, chatId);
    });
  }

  async #seatsFor(wanted: readonly string[]): Promise<RosterMember[]> {
    const userIds = unique(wanted);
    checkSize(userIds);
    await this.#directory.refresh(userIds);
    return (await this.#directory.load(userIds)).map((person) => {
      if (!person.chain) throw new Refusal('forbidden');
      const { userId, identityKey } = person.chain;
      if (areSendsHeld(person)) throw new UntrustedKeys(userId, 'held');
      return { userId, identityKey, manager: false };
    });
  }

  async #change(chatId: string, edit: (members: RosterMember[]) => RosterMember[]): Promise<void> {
    for (let attempt = 1; ; attempt++) {
      const previous = await this.#context.store.get(rosters, chatId);
      if (!previous) throw new Refusal('forbidden');
      try {
        return await this.#submit(chatId, previous, edit(previous.members));
      } catch (error) {
        if (!isRefusal(error, 'stale_roster') || attempt === SIGNING_ATTEMPTS) throw error;
        await this.#untilRoster(chatId, ({ index }) => index > previous.index);
      }
    }
  }

  async #submit(
    chatId: string,
    previous: Roster | undefined,
    members: RosterMember[],
  ): Promise<void> {
    const { primitives, connection, me } = this.#context;
    checkSize(members);
    const after = previous ?? { workspaceId: me.workspaceId, chatId };
    const next = await signRoster(primitives, after, members, me.device);
    await connection.request(changeRoster, { chatId, entry: next.bytes });
    await this.#untilRoster(chatId, ({ index }) => index >= next.index);
  }

  #untilRoster(chatId: string, isMet: (roster: Roster) => boolean): Promise<void> {
    const { store, lifetime } = this.#context;
    return until(lifetime, { subscribe: (check) => store.onChange(rosters, check) }, async () => {
      const roster = await store.get(rosters, chatId);
      return roster !== undefined && isMet(roster);
    });
  }
}

function checkSize(members: readonly unknown[]): void {
  if (members.length <= MAX_CHAT_MEMBERS) return;
  throw new Refusal('too_large', `A group has at most ${MAX_CHAT_MEMBERS} members.`);
}
