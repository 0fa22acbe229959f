/** This device's call history. The server's copy, where policy keeps one, only fills its gaps. */
import { eraseCallHistory, readCallHistory, type CallRecord } from '@bulkhead/protocol/calls';
import { CALL_HISTORY_LENGTH } from '@bulkhead/protocol/limits/calls';
import type { CallHost } from '../callHost.ts';
import { Signal } from '../observable.ts';
import { table } from '../store/store.ts';
import type { Transaction } from '../store/transaction.ts';
import { Turns } from '../turns.ts';
import type { HistoryEntry } from './views.ts';

const ENTRIES = table<HistoryEntry>('calls');
const FETCHED_UNTIL = table<number>('callsFetched');
const ONLY_ROW = 'until';

const newestFirst = (entries: Iterable<HistoryEntry>): HistoryEntry[] =>
  [...entries].sort((a, b) => b.startedAt - a.startedAt);

export class CallHistory {
  /** Newest first. Null until it has been read. */
  readonly entries = new Signal<readonly HistoryEntry[] | null>(null);
  readonly #host: CallHost;
  readonly #turns = new Turns();

  constructor(host: CallHost) {
    this.#host = host;
  }

  load(): Promise<void> {
    return this.#change(() => []);
  }

  async save(records: readonly CallRecord[], { silently } = { silently: false }): Promise<void> {
    const added: HistoryEntry[] = [];
    await this.#change((entries) =>
      records.flatMap((record) => {
        const earlier = entries.get(record.callId);
        if (earlier && earlier.version > record.version) return [];
        // A caller chooses the id, and a server that keeps no history cannot tell that it is old.
        if (earlier && earlier.startedAt !== record.startedAt) return [];
        const seen = silently || record.outcome !== 'missed' || (earlier?.seen ?? false);
        const entry = { ...record, seen };
        if (!earlier && !silently) added.push(entry);
        return [entry];
      }),
    );
    for (const { chatId, callId, seen } of added) {
      if (chatId === null || this.#host.chatMemberIds(chatId) === null) continue;
      await this.#host.addCallNotice(chatId, callId, { unread: !seen });
    }
  }

  async fetch(): Promise<void> {
    const { store } = this.#host;
    const since = await store.get(FETCHED_UNTIL, ONLY_ROW);
    const { records, until } = await this.#host.request(readCallHistory, { since: since ?? 0 });
    // Calls from before this device existed are not news to its owner.
    await this.save(records, { silently: since === undefined });
    await store.transact((transaction) => transaction.put(FETCHED_UNTIL, ONLY_ROW, until));
  }

  markSeen(): Promise<void> {
    return this.#change((entries) =>
      [...entries.values()].filter(({ seen }) => !seen).map((entry) => ({ ...entry, seen: true })),
    );
  }

  /** The server's copy goes first, so that a failure leaves the list as it was. */
  async erase(): Promise<void> {
    await this.#host.request(eraseCallHistory, {});
    await this.#transact(async (transaction) => {
      for (const [callId] of await transaction.range(ENTRIES)) transaction.delete(ENTRIES, callId);
      transaction.afterCommit(() => this.entries.set([]));
    });
    await this.#host.store.scrub();
  }

  /** One commit at a time, since each change starts from the entries in memory. */
  #transact(work: (transaction: Transaction) => Promise<void>): Promise<void> {
    return this.#turns.take(() => this.#host.store.transact(work));
  }

  #change(edit: (entries: ReadonlyMap<string, HistoryEntry>) => HistoryEntry[]): Promise<void> {
    return this.#transact(async (transaction) => {
      const loaded = this.entries.get();
      const entries = new Map(
        loaded?.map((entry) => [entry.callId, entry]) ?? (await transaction.range(ENTRIES)),
      );
      const edited = edit(entries);
      if (loaded && edited.length === 0) return;
      for (const entry of edited) {
        entries.set(entry.callId, entry);
        transaction.put(ENTRIES, entry.callId, entry);
      }
      const kept = newestFirst(entries.values());
      for (const { callId } of kept.splice(CALL_HISTORY_LENGTH))
        transaction.delete(ENTRIES, callId);
      transaction.afterCommit(() => this.entries.set(kept));
    });
  }
}
