/** Sends one device its mail, in order, and no further ahead than the window. */
import { MAIL_WINDOW_BYTES, MAIL_WINDOW_ITEMS } from '@bulkhead/protocol/limits/traffic';
import { sql } from 'kysely';
import type { Services } from '../services.ts';
import type { Session } from '../socket/session.ts';
import { openParcels, parcelsFor } from './parcels.ts';
import type { MailRow } from './tables.ts';

const ROWS_PER_READ = 250;

export interface FeedContext extends Pick<Services, 'database' | 'clock' | 'log'> {
  /** Changes whenever this node finds that another process has posted in the workspace. */
  generationOf(workspaceId: string): number;
  dropExpired(session: Session): Promise<void>;
}

export abstract class Feed {
  protected readonly session: Session;
  protected readonly context: FeedContext;
  protected isReading = false;
  #readAgain = false;

  constructor(session: Session, context: FeedContext) {
    this.session = session;
    this.context = context;
  }

  /** Mail that this node has just committed. */
  abstract offer(row: MailRow, generation: number): void;

  /** Resolves to whether there may be more to read now. */
  protected abstract read(): Promise<boolean>;

  /** Looks in the mailbox. */
  refresh(): void {
    this.#readAgain = true;
    if (!this.isReading) void this.#readAll();
  }

  protected openParcels(): Promise<void> {
    return this.context.database.write(this.session.caller.workspaceId, openParcels);
  }

  async #readAll(): Promise<void> {
    this.isReading = true;
    try {
      while (this.#readAgain && this.session.link.isOpen) {
        this.#readAgain = false;
        if (await this.read()) this.#readAgain = true;
      }
    } catch (err) {
      this.context.log.error({ err }, 'A mailbox could not be read');
      this.session.link.close('goingAway');
    }
    this.isReading = false;
  }
}

const BEHIND = -1;

/**
 * A device that has all its mail is sent more straight from the write that stored it. That is safe
 * only while no other process has posted since its last read, or a later item could overtake.
 */
export class MailFeed extends Feed {
  /** Mail up to here has been acknowledged and removed. */
  settledThrough = 0;
  #sentThrough = 0;
  #currentIn = BEHIND;
  #hasDrained = false;
  /** A sequence number and a size for each item in the window. */
  #unacknowledged: number[] = [];
  #unacknowledgedBytes = 0;

  get sentThrough(): number {
    return this.#sentThrough;
  }

  /** Whether it would send a new item at once. */
  isListening(generation: number): boolean {
    return !this.isReading && this.#currentIn === generation && this.#hasRoom;
  }

  offer(row: MailRow, generation: number): void {
    if (row.seq <= this.#sentThrough) return;
    if (this.isListening(generation)) return this.#send(row);
    this.#currentIn = BEHIND;
    if (this.#hasRoom || this.isReading) this.refresh();
  }

  acknowledge(cursor: number): void {
    const window = this.#unacknowledged;
    let end = 0;
    for (; (window[end] ?? Infinity) <= cursor; end += 2) {
      this.#unacknowledgedBytes -= window[end + 1] ?? 0;
    }
    this.#unacknowledged = window.slice(end);
    if (this.#currentIn === BEHIND && end > 0) this.refresh();
  }

  protected async read(): Promise<boolean> {
    const generation = this.context.generationOf(this.session.caller.workspaceId);
    this.#currentIn = BEHIND;
    if (!this.#hasRoom) return false;
    const rows = await this.#nextRows();
    const now = this.context.clock.now();
    for (const { seq, dropAt, frame } of rows) {
      if (!this.#hasRoom) return false;
      if (frame === null) {
        await this.openParcels();
        return true;
      }
      if (dropAt !== null && dropAt <= now) {
        // Skipping it would let the next acknowledgement report it as delivered.
        await this.context.dropExpired(this.session);
        return true;
      }
      this.#send({ seq, frame });
    }
    if (rows.length === ROWS_PER_READ) return true;
    this.#currentIn = generation;
    if (!this.#hasDrained) this.session.link.send({ event: 'mail.drained' });
    this.#hasDrained = true;
    return false;
  }

  /** A row with no frame stands for a parcel. One statement sees both tables at one moment. */
  #nextRows(): Promise<(Pick<MailRow, 'seq' | 'dropAt'> & { frame: Uint8Array | null })[]> {
    const { read } = this.context.database;
    const { caller } = this.session;
    const rows = read
      .selectFrom('mail')
      .select(['seq', 'dropAt', 'frame'])
      .where('deviceId', '=', caller.deviceId)
      .where('seq', '>', this.#sentThrough)
      .orderBy('seq')
      .limit(ROWS_PER_READ);
    return parcelsFor(read, caller, this.#sentThrough)
      .select(sql<Uint8Array | null>`null`.as('frame'))
      .unionAll(read.selectFrom(rows.as('next')).selectAll())
      .orderBy('seq')
      .limit(ROWS_PER_READ)
      .execute();
  }

  get #hasRoom(): boolean {
    return (
      this.#unacknowledged.length < 2 * MAIL_WINDOW_ITEMS &&
      this.#unacknowledgedBytes < MAIL_WINDOW_BYTES
    );
  }

  #send({ seq, frame }: Pick<MailRow, 'seq' | 'frame'>): void {
    this.#sentThrough = seq;
    this.#unacknowledged.push(seq, frame.length);
    this.#unacknowledgedBytes += frame.length;
    this.session.link.sendPacked(frame);
  }
}

/** Says only that someone else's message waits. */
export class WakeFeed extends Feed {
  #wokenThrough = 0;

  offer({ kind }: MailRow): void {
    if (kind === 'message') this.refresh();
  }

  protected async read(): Promise<boolean> {
    const { read } = this.context.database;
    const { caller } = this.session;
    const { userId, deviceId } = caller;
    if (await parcelsFor(read, caller, this.#wokenThrough).executeTakeFirst())
      await this.openParcels();
    const latest = await read
      .selectFrom('mail')
      .select('seq')
      .where('deviceId', '=', deviceId)
      .where('seq', '>', this.#wokenThrough)
      .where('kind', '=', 'message')
      .where('senderId', '!=', userId)
      .where('dropAt', '>', this.context.clock.now())
      .orderBy('seq', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (latest) {
      this.#wokenThrough = latest.seq;
      this.session.link.send({ event: 'wake', reason: 'message' });
    }
    return false;
  }
}
