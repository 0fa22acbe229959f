/**
 * The hot path. The sends and acknowledgements that arrive together become one job, which costs a
 * fixed handful of statements however many they are.
 */
import { Refusal } from '@bulkhead/protocol/errors';
import type { Write } from '../database/write.ts';
import { type Acknowledgement, acknowledgeMail } from '../mailbox/acknowledgements.ts';
import type { Delivery } from '../mailbox/delivery.ts';
import { WIDE_FAN_OUT } from '../mailbox/rows.ts';
import type { Services } from '../services.ts';
import { acceptSends, type Send, type SendContext, type Stamp } from './send.ts';

/** Envelopes and acknowledgements per job. Bounds how long other work waits behind one. */
const MAX_JOB_WEIGHT = 8000;
const BURST_GAP_MS = 250;

interface Load {
  sends: Send[];
  acknowledgements: Acknowledgement[];
  weight: number;
  outcomes: Promise<(Stamp | Refusal)[]>;
}

type Parts = Pick<Services, 'database' | 'walls'> &
  Pick<SendContext, 'routing' | 'quota' | 'hooks'> & { delivery: Delivery };

export class Traffic {
  readonly #parts: Parts;
  /** Per workspace, the load whose job has not started. */
  readonly #open = new Map<string, Load>();
  readonly #lastWideSendAt = new Map<string, number>();

  constructor(parts: Parts) {
    this.#parts = parts;
  }

  async send(send: Send): Promise<Stamp> {
    const load = this.#loadWithRoom(send.caller.workspaceId, 1 + send.envelopes.length);
    const index = load.sends.push(send) - 1;
    if (!this.#isInWideBurst(send)) this.#parts.database.hurry(send.caller.workspaceId);
    const outcome = (await load.outcomes)[index];
    if (outcome === undefined || outcome instanceof Refusal) throw outcome;
    return outcome;
  }

  /** It waits a moment for a send to commit with, and meanwhile gathers a group's receipts. */
  acknowledge(acknowledgement: Acknowledgement): Promise<unknown> {
    const load = this.#loadWithRoom(acknowledgement.caller.workspaceId, 1);
    load.acknowledgements.push(acknowledgement);
    return load.outcomes;
  }

  /**
   * A send to a large group costs a socket write and an acknowledgement for each device. One that
   * follows another closely therefore lingers, so that several share them.
   */
  #isInWideBurst({ caller: { workspaceId }, envelopes }: Send): boolean {
    if (envelopes.length < WIDE_FAN_OUT) return false;
    const previous = this.#lastWideSendAt.get(workspaceId) ?? -Infinity;
    const now = performance.now();
    this.#lastWideSendAt.set(workspaceId, now);
    return now - previous < BURST_GAP_MS;
  }

  #loadWithRoom(workspaceId: string, weight: number): Load {
    const open = this.#open.get(workspaceId);
    const load = open && open.weight < MAX_JOB_WEIGHT ? open : this.#startLoad(workspaceId);
    load.weight += weight;
    return load;
  }

  #startLoad(workspaceId: string): Load {
    const close = (): void => {
      if (this.#open.get(workspaceId) === load) this.#open.delete(workspaceId);
    };
    const outcomes = this.#parts.database.writeSoon(workspaceId, (write) => {
      close();
      return this.#run(write, load);
    });
    // The batch may fail before the job starts.
    outcomes.catch(close);
    const load: Load = { sends: [], acknowledgements: [], weight: 0, outcomes };
    this.#open.set(workspaceId, load);
    return load;
  }

  async #run(write: Write, { sends, acknowledgements }: Load): Promise<(Stamp | Refusal)[]> {
    const { walls, routing, quota, hooks, delivery } = this.#parts;
    const isListening = delivery.listenersFor(write);
    await acknowledgeMail(write, routing, acknowledgements);
    const organisation = await walls.inWrite(write);
    return acceptSends({ write, organisation, routing, quota, hooks, isListening }, sends);
  }
}
