/** Fetches people's names and device chains, and pins what checks out. */
import { liveDevices, type ChainDevice, type ChainStep } from '@bulkhead/crypto';
import { broadcastChatIdOf, directChatIdOf } from '@bulkhead/protocol/chatId';
import { MAX_CHAT_MEMBERS } from '@bulkhead/protocol/limits/messages';
import { lookUpPeople, type PersonKeys } from '@bulkhead/protocol/people';
import { chats, updateChat } from '../chats/chatRow.ts';
import { chunksOf, unique } from '../collections.ts';
import type { Context } from '../context.ts';
import { UntrustedKeys } from '../errors.ts';
import { addLocalNotice } from '../history/notices.ts';
import { table } from '../store/table.ts';
import type { Transaction } from '../store/transaction.ts';
import { areSendsHeld, people, receivingDevices, STRANGER, type PersonRow } from './personRow.ts';
import { Turns } from '../turns.ts';
import { checksSoFar } from './mailChecks.ts';
import { pinned } from './pinning.ts';

/** This device's own chain as it was signed, to upload again after the server is restored. */
export const ownChainEntries = table<Uint8Array[]>('ownChain', { kept: true });

export class Directory {
  readonly #context: Context;
  /** Looked up since the server last said that the directory changed. */
  readonly #fresh = new Set<string>();
  readonly #lookups = new Turns();

  constructor(context: Context) {
    this.#context = context;
  }

  /** One lookup at a time, or an answer that was overtaken would look like a rollback. */
  refresh(userIds: Iterable<string>): Promise<void> {
    const wanted = unique(userIds);
    if (wanted.length === 0) return Promise.resolve();
    return this.#lookups.take(async () => {
      for (const batch of chunksOf(wanted, MAX_CHAT_MEMBERS)) await this.#lookUp(batch);
    });
  }

  /** Pins an entry that this device signed, so that the server cannot pretend never to have had it. */
  pinOwnEntry({ entry, state }: ChainStep): Promise<void> {
    const { store, me, membership, lifetime } = this.#context;
    return this.#lookups.take(() =>
      store.transact(async (transaction) => {
        const known = (await transaction.get(people, me.userId)) ?? STRANGER;
        const entries = (await transaction.get(ownChainEntries, 'entries')) ?? [];
        if (lifetime.ended || entries.length >= state.hashes.length) return;
        await this.#pin(transaction, known, {
          userId: me.userId,
          displayName: membership.get().me.displayName,
          chain: [...entries, entry],
          revoked: [],
          deviceIds: liveDevices(state, known.revoked).map(({ id }) => id),
        });
      }),
    );
  }

  /** Brings names on screen up to date, in the background. */
  freshen(userIds: readonly string[]): void {
    if (!this.#context.connection.online) return;
    const stale = userIds.filter((userId) => !this.#fresh.has(userId));
    for (const userId of stale) this.#fresh.add(userId);
    this.#context.lifetime.background(this.refresh(stale));
  }

  markStale(): void {
    this.#fresh.clear();
  }

  /** The pins, after a lookup of those who have none. */
  async load(userIds: readonly string[]): Promise<PersonRow[]> {
    const { store } = this.#context;
    const known = await store.getMany(people, userIds);
    const unpinned = userIds.filter((_, index) => !known[index]?.chain);
    await this.refresh(unpinned);
    const rows = unpinned.length > 0 ? await store.getMany(people, userIds) : known;
    return rows.map((row) => row ?? STRANGER);
  }

  /** Where a send to these people goes: all their receiving devices but this one. */
  async devicesOf(
    userIds: readonly string[],
    admits: (person: PersonRow, index: number) => boolean = () => true,
  ): Promise<ChainDevice[]> {
    const rows = await this.load(userIds);
    return rows.flatMap((person, index) => {
      if (!admits(person, index)) return [];
      if (person.chain && areSendsHeld(person))
        throw new UntrustedKeys(person.chain.userId, 'held');
      return receivingDevices(person).filter(({ id }) => id !== this.#context.me.deviceId);
    });
  }

  async #lookUp(userIds: string[]): Promise<void> {
    const { api, store, lifetime } = this.#context;
    const reply = await api.call(lookUpPeople, { body: { userIds } });
    const offers = new Map(reply.people.map((offer) => [offer.userId, offer]));
    await store.transact(async (transaction) => {
      if (lifetime.ended) return;
      const rows = await transaction.getMany(people, userIds);
      for (const [index, userId] of userIds.entries()) {
        const known = rows[index] ?? STRANGER;
        const offer = offers.get(userId);
        if (offer) await this.#pin(transaction, known, offer);
        else transaction.put(people, userId, { ...known, deviceIds: [] });
        this.#fresh.add(userId);
      }
    });
  }

  async #pin(transaction: Transaction, known: PersonRow, offer: PersonKeys): Promise<void> {
    const context = this.#context;
    const { primitives, me, time } = context;
    const { userId } = offer;
    const { person, identityChanged } = await pinned(primitives, me, known, offer, {
      now: time.now(),
      pinnedAtCheck: await checksSoFar(transaction),
    });
    transaction.put(people, userId, person);
    if (
      userId === me.userId &&
      offer.chain.length === person.chain?.hashes.length &&
      !person.devicesRefused
    ) {
      transaction.put(ownChainEntries, 'entries', offer.chain);
    }

    if (person.name !== known.name) {
      for (const chatId of [directChatIdOf(me.userId, userId), broadcastChatIdOf(userId)]) {
        await updateChat(transaction, chatId, () => ({ peerName: person.name }));
      }
    }
    if (!identityChanged) return;
    for (const [chatId, chat] of await transaction.range(chats)) {
      const concerned = chat.memberIds.includes(userId) || chat.awaitingReturn.includes(userId);
      if (!concerned || chat.left) continue;
      await addLocalNotice(context, transaction, chatId, { type: 'key_changed', people: [userId] });
    }
  }
}
