/**
 * Takes mail in batches. A batch's messages, session changes and cursor are committed together and
 * only then acknowledged, so a crash at any point neither loses nor repeats anything.
 */
import type { ChainDevice } from '@bulkhead/crypto';
import { acknowledge } from '@bulkhead/protocol/frames';
import type { Frame } from '@bulkhead/protocol/framing';
import { LAZY_ACK_MS, LAZY_RECEIPTS } from '@bulkhead/protocol/limits/traffic';
import { mailItem, type MailItem } from '@bulkhead/protocol/mail';
import type { Welcome } from '../connection/connection.ts';
import type { Context } from '../context.ts';
import { StoreFailure } from '../errors.ts';
import { Signal } from '../observable.ts';
import { enqueue } from '../outbox/jobs.ts';
import { table } from '../store/table.ts';
import type { Transaction } from '../store/transaction.ts';
import type { Directory } from '../trust/directory.ts';
import { checksSoFar, countCheck } from '../trust/mailChecks.ts';
import { applyMail, readAheadFor } from './applyMail.ts';
import type { Batch } from './openEnvelope.ts';
import { peopleToLookUp } from './peopleToLookUp.ts';

/** Large enough to share one fsync widely, small enough that a tap never waits long for its turn. */
const BATCH_ITEMS = 250;

/** A connection that has stayed up this long has brought whatever was waiting. */
const CHECK_INTERVAL_MS = 120_000;

const isReceipt = ({ event }: Frame): boolean => event === 'message.ack';

export interface MailboxState {
  epoch: number | null;
  cursor: number;
  mailTime: number;
  /** Envelopes that failed to decrypt, until the server has taken note of them. */
  failed: number[];
}

export const mailboxState = table<MailboxState>('mailbox', { kept: true, cached: true });
export const EMPTY_MAILBOX: MailboxState = { epoch: null, cursor: 0, mailTime: 0, failed: [] };

/** The mail of one connection. */
interface Stream {
  welcome: Welcome;
  frames: Frame[];
}

export class Inbox {
  /** Online, with everything read that was waiting. Sends go out only then, on fresh rosters. */
  readonly caughtUp = new Signal(false);
  readonly #context: Context;
  readonly #directory: Directory;
  #state: MailboxState;
  #stream: Stream | null = null;
  #running = false;
  #cancelLazyAck: (() => void) | undefined;

  constructor(context: Context, directory: Directory, state: MailboxState) {
    this.#context = context;
    this.#directory = directory;
    this.#state = state;
  }

  /** A greeting acknowledges all before its cursor as delivered, so it stops short of a failure. */
  greeting(): { epoch: number | null; cursor: number } {
    const { epoch, cursor, failed } = this.#state;
    return { epoch, cursor: Math.min(cursor, ...failed.map((seq) => seq - 1)) };
  }

  begin(welcome: Welcome): void {
    this.#stream = { welcome, frames: [] };
  }

  end(): void {
    this.#stream = null;
    this.caughtUp.set(false);
  }

  /** Mail, or `mail.drained`. */
  receive(frame: Frame): void {
    this.#stream?.frames.push(frame);
    if (!this.#running) this.#context.lifetime.background(this.#work());
  }

  async #work(): Promise<void> {
    this.#running = true;
    // Lets the rest of the socket message join the first batch.
    await Promise.resolve();
    while (this.#stream && this.#stream.frames.length > 0) {
      const stream = this.#stream;
      try {
        await this.#take(stream, stream.frames.splice(0, BATCH_ITEMS));
      } catch (error) {
        this.#context.lifetime.report(error);
        // Nothing of the batch was acknowledged, so the next connection brings it again.
        if (stream === this.#stream) this.#context.connection.drop();
      }
    }
    this.#running = false;
  }

  async #take(stream: Stream, frames: Frame[]): Promise<void> {
    const { store, time, connection, lifetime } = this.#context;
    // By a clock that was set forward, timed messages would be thrown away as they arrive.
    if (time.hasLeapt()) {
      await connection.probe();
      if (stream !== this.#stream) return;
    }
    const { epoch, serverTime } = stream.welcome;
    const before =
      this.#state.epoch === epoch ? this.#state : { ...this.#state, epoch, cursor: 0, failed: [] };
    const drained = frames.some(({ event }) => event === 'mail.drained');
    let { cursor } = before;
    const items: MailItem[] = [];
    for (const frame of frames) {
      if (!Number.isSafeInteger(frame.seq) || Number(frame.seq) <= cursor) continue;
      cursor = Number(frame.seq);
      // An item of an unknown or malformed kind is acknowledged and passed over.
      const item = mailItem.safeParse(frame).data;
      if (item) items.push(item);
    }

    await this.#directory.refresh(await peopleToLookUp(store, items));
    const latest = items[items.length - 1]?.at ?? 0;
    if (latest > time.now()) time.set(latest);
    this.#state = await store.transact(async (transaction) => {
      if (lifetime.ended) return before;
      const batch: Batch = {
        mailTime: before.mailTime,
        checks: await checksSoFar(transaction),
        failed: [],
        replyDue: [],
        broken: [],
      };
      await readAheadFor(this.#context, transaction, items);
      for (const item of items) await this.#apply(transaction, item, batch);
      await queueReplies(transaction, batch.replyDue, false);
      await queueReplies(transaction, batch.broken, true);
      if (drained) await countCheck(transaction);
      const mailTime = drained ? Math.max(batch.mailTime, serverTime) : batch.mailTime;
      const state = { epoch, cursor, mailTime, failed: [...before.failed, ...batch.failed] };
      transaction.put(mailboxState, 'state', state);
      return state;
    });

    if (stream !== this.#stream) return;
    const onlyReceipts = frames.length < LAZY_RECEIPTS && frames.every(isReceipt);
    if (this.#state.failed.length > 0) await this.#reportFailures();
    else if (onlyReceipts) this.#cancelLazyAck ??= lifetime.after(LAZY_ACK_MS, this.#acknowledge);
    else if (frames.length > Number(drained)) this.#acknowledge();
    if (!drained || stream !== this.#stream) return;
    this.caughtUp.set(true);
    this.#checkLater(stream);
  }

  #checkLater(stream: Stream): void {
    const { store, lifetime } = this.#context;
    lifetime.after(CHECK_INTERVAL_MS, () => {
      if (stream !== this.#stream) return;
      this.#checkLater(stream);
      lifetime.background(store.transact(countCheck));
    });
  }

  async #apply(transaction: Transaction, item: MailItem, batch: Batch): Promise<void> {
    batch.mailTime = Math.max(batch.mailTime, item.at);
    try {
      await transaction.nested((inner) => applyMail(this.#context, inner, item, batch));
    } catch (error) {
      // One item that cannot be handled must not block all the mail behind it.
      if (error instanceof StoreFailure) throw error;
      this.#context.lifetime.report(error);
    }
  }

  readonly #acknowledge = (): void => {
    const { connection, lifetime } = this.#context;
    this.#cancelLazyAck?.();
    this.#cancelLazyAck = undefined;
    const { epoch, cursor, failed } = this.#state;
    if (epoch !== this.#stream?.welcome.epoch) return;
    lifetime.background(connection.request(acknowledge, { cursor, failed }));
  };

  /** Failures are forgotten only once the server has them, or the sender would never repair. */
  async #reportFailures(): Promise<void> {
    const { connection, store } = this.#context;
    const { cursor, failed } = this.#state;
    await connection.request(acknowledge, { cursor, failed });
    const state = { ...this.#state, failed: [] };
    await store.transact((transaction) => transaction.put(mailboxState, 'state', state));
    this.#state = state;
  }
}

async function queueReplies(
  transaction: Transaction,
  devices: readonly ChainDevice[],
  fresh: boolean,
): Promise<void> {
  if (devices.length === 0) return;
  const to = devices.map(({ userId, id }) => ({ userId, deviceId: id }));
  await enqueue(transaction, { type: 'control', to, payload: { type: 'empty' }, fresh });
}
