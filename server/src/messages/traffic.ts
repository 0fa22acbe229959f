/**
 * The hot path. The sends and acknowledgements that arrive together become one job, which costs a
 * fixed handful of statements however many they are.
 */
import { Refusal } from '@bulkhead/protocol/errors';
import type { Write } from '../database/write.ts';
import { type Acknowledgement, acknowledgeMail } from '../mailbox/acknowledgements.ts';
import type { Services } from '../services.ts';
import { acceptSends, type Send, type SendContext, type Stamp } from './send.ts';

/** Envelopes and acknowledgements per job. Bounds how long other work waits behind one. */
const MAX_JOB_WEIGHT = 8000;

interface Load {
  sends: Send[];
  acknowledgements: Acknowledgement[];
  weight: number;
  outcomes: Promise<(Stamp | Refusal)[]>;
}

type Parts = Pick<Services, 'database' | 'walls'> &
  Pick<SendContext, 'routing' | 'quota' | 'hooks'>;

export class Traffic {
  readonly #parts: Parts;
  /** Per workspace, the load whose job has not started. */
  readonly #open = new Map<string, Load>();

  constructor(parts: Parts) {
    this.#parts = parts;
  }

  async send(send: Send): Promise<Stamp> {
    const load = this.#loadWithRoom(send.caller.workspaceId, 1 + send.envelopes.length);
    const index = load.sends.push(send) - 1;
    const outcome = (await load.outcomes)[index];
    if (outcome === undefined || outcome instanceof Refusal) throw outcome;
    return outcome;
  }

  acknowledge(acknowledgement: Acknowledgement): Promise<unknown> {
    const load = this.#loadWithRoom(acknowledgement.caller.workspaceId, 1);
    load.acknowledgements.push(acknowledgement);
    return load.outcomes;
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
    const outcomes = this.#parts.database.write(workspaceId, (write) => {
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
    const { walls, routing, quota, hooks } = this.#parts;
    await acknowledgeMail(write, routing, acknowledgements);
    const organisation = await walls.inWrite(write);
    return acceptSends({ write, organisation, routing, quota, hooks }, sends);
  }
}
