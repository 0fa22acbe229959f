/** Once for each restore, hands the server what this device knows and the backup did not. */
import { isRefusal } from '@bulkhead/protocol/errors';
import { setRetention } from '@bulkhead/protocol/frames';
import { BACKUP_COMMIT_SLACK_MS } from '@bulkhead/protocol/limits/restore';
import { getRecovery } from '@bulkhead/protocol/restore';
import { chats, isManager, rosters, type ChatRow } from '../chats/chatRow.ts';
import { backoffMs } from '../connection/backoff.ts';
import { isPassing } from '../connection/refusals.ts';
import type { Context } from '../context.ts';
import { UntrustedKeys } from '../errors.ts';
import { messages, parsePlace } from '../history/rows.ts';
import { Signal, type Observable } from '../observable.ts';
import { enqueueTitle } from '../outbox/jobs.ts';
import { replenishPrekeys } from '../sessions/prekeys.ts';
import { table } from '../store/table.ts';
import type { Directory } from '../trust/directory.ts';
import { Turns } from '../turns.ts';
import { owedMessages, reviewHistory, sendAgain } from './owedMessages.ts';
import { offerOwnChain } from './ownChain.ts';
import { keepRevocationNotes } from './revocationNotes.ts';
import { offerRosters } from './rosterLog.ts';

/** The epoch in which the server has all that this device could give it. */
const settledEpoch = table<number>('settledEpoch', { kept: true, cached: true });

/** What the server turns down for good is lost, and must not hold up the rest. */
const unlessRefused = (work: Promise<unknown>): Promise<unknown> =>
  work.catch((error: unknown) => {
    if (isPassing(error) || !(isRefusal(error) || error instanceof UntrustedKeys)) throw error;
  });

export class Recovery {
  /** Caught up, with nothing left to hand back before new messages may go. */
  readonly ready = new Signal(false);
  readonly #context: Context;
  readonly #directory: Directory;
  readonly #caughtUp: Observable<boolean>;
  readonly #turns = new Turns();
  #epoch = 0;
  #failures = 0;
  #cancelRetry: (() => void) | undefined;

  constructor(context: Context, directory: Directory, caughtUp: Observable<boolean>) {
    this.#context = context;
    this.#directory = directory;
    this.#caughtUp = caughtUp;
    context.lifetime.own(
      caughtUp.subscribe(() => (caughtUp.get() ? this.#run() : this.ready.set(false))),
    );
    keepRevocationNotes(context);
  }

  begin({ epoch }: { epoch: number }): void {
    this.#epoch = epoch;
  }

  #run(): void {
    const { lifetime } = this.#context;
    const turn = this.#turns.take(async () => {
      this.#cancelRetry?.();
      if (lifetime.ended || !this.#caughtUp.get()) return;
      const epoch = this.#epoch;
      let isDone = false;
      try {
        await this.#settle(epoch);
        isDone = await this.#sendOwed();
        this.ready.set(this.#caughtUp.get() && epoch === this.#epoch);
      } catch (error) {
        lifetime.report(error);
      }
      if (isDone) this.#failures = 0;
      else this.#cancelRetry = lifetime.after(backoffMs(this.#failures++), () => this.#run());
    });
    lifetime.background(turn);
  }

  async #settle(epoch: number): Promise<void> {
    const { store } = this.#context;
    const settled = await store.get(settledEpoch, 'epoch');
    if (settled === epoch) return;
    if (settled !== undefined) await this.#handBack();
    await store.transact((transaction) => transaction.put(settledEpoch, 'epoch', epoch));
  }

  async #handBack(): Promise<void> {
    const context = this.#context;
    const { api, store, me } = context;
    // One-time prekeys are restocked on connecting, as they always are.
    await replenishPrekeys(context, me.device, { onServer: Infinity, rotate: true });
    const { backedUpAt } = await api.call(getRecovery);
    if (backedUpAt === null) return;
    await unlessRefused(offerOwnChain(context, me));
    await this.#directory.refresh([me.userId]);
    for (const [, chat] of await store.range(chats)) {
      await this.#handBackChat(chat, backedUpAt - BACKUP_COMMIT_SLACK_MS);
    }
  }

  async #handBackChat(chat: ChatRow, since: number): Promise<void> {
    const context = this.#context;
    const { store, connection, me } = context;
    const { id: chatId, retention: retentionSeconds } = chat;
    await unlessRefused(offerRosters(context, chat, since));
    // A place in a chat's order is its time in microseconds.
    if (chat.settingsOrder >= since * 1000) {
      await unlessRefused(connection.request(setRetention, { chatId, retentionSeconds }));
    }
    await reviewHistory(context, chatId);
    if (!chat.title || !isManager(await store.get(rosters, chatId), me.userId)) return;
    await store.transact((transaction) => enqueueTitle(context, transaction, chatId));
  }

  /** Resolves with false if some wait for a group's roster, which another member has to bring. */
  async #sendOwed(): Promise<boolean> {
    const context = this.#context;
    const { store } = context;
    const waitingChats = new Set<string>();
    for (const [place] of await store.range(owedMessages)) {
      const { chatId } = parsePlace(place);
      if (waitingChats.has(chatId)) continue;
      const row = await store.get(messages, place);
      const sending = row ? sendAgain(context, this.#directory, row) : Promise.resolve();
      await unlessRefused(
        sending.catch((error: unknown) => {
          if (!isRefusal(error, 'stale_roster')) throw error;
          waitingChats.add(chatId);
        }),
      );
      if (waitingChats.has(chatId)) continue;
      await store.transact((transaction) => transaction.delete(owedMessages, place));
    }
    return waitingChats.size === 0;
  }
}
