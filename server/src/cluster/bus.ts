/**
 * Events for every process that shares the database, this one included. They are hints: the
 * database is the truth, and after a gap each subscriber looks there again.
 */
import type { Logger } from 'pino';
import type { Storage } from '../database/storage.ts';
import type { ClusterEvent } from './events.ts';

export type Scope = 'everywhere' | 'this process' | 'other processes';

/** Names a kind of event and fixes its payload, which is anything that MessagePack carries. */
export interface Topic<Payload> {
  readonly name: string;
  readonly scope: Scope;
  /** Never set. It only carries the type. */
  readonly payload?: Payload;
}

export const topic = <Payload>(name: string, scope: Scope = 'everywhere'): Topic<Payload> => ({
  name,
  scope,
});

/** The bus, which publishes at once, or a write, which publishes if and when it commits. */
export interface Publisher {
  publish<Payload>(topic: Topic<Payload>, payload: Payload): void;
}

type Subscriber = (payload: never) => void | Promise<void>;

export class Bus implements Publisher {
  readonly #storage: Storage;
  readonly #log: Logger;
  readonly #subscribers = new Map<string, Subscriber[]>();
  readonly #gapHooks: (() => void | Promise<void>)[] = [];
  #unannounced: ClusterEvent[] = [];
  #announcing: Promise<void> = Promise.resolve();

  constructor(storage: Storage, log: Logger) {
    this.#storage = storage;
    this.#log = log;
  }

  /** The serving process calls this once. Until then it hears only its own events. */
  listen(): Promise<void> {
    return this.#storage.listen({
      onEvents: (events) => this.deliver(events),
      onGap: () => this.#gapHooks.forEach((hook) => void this.#guarded(hook)),
    });
  }

  subscribe<Payload>(
    { name }: Topic<Payload>,
    subscriber: (payload: Payload) => void | Promise<void>,
  ): void {
    this.#subscribers.set(name, [...(this.#subscribers.get(name) ?? []), subscriber]);
  }

  /** Runs after this node has been cut off from the others, so it may have missed events. */
  onGap(hook: () => void | Promise<void>): void {
    this.#gapHooks.push(hook);
  }

  publish<Payload>({ name, scope }: Topic<Payload>, payload: Payload): void {
    // One announcement at a time keeps this node's events in order.
    if (scope !== 'this process' && this.#unannounced.push([name, payload]) === 1) {
      this.#announcing = this.#announcing.then(() => this.#guarded(() => this.#announce()));
    }
    if (scope !== 'other processes') this.deliver([[name, payload]]);
  }

  /** Hands events to this process's subscribers only. */
  deliver(events: readonly ClusterEvent[]): void {
    for (const [name, payload] of events) {
      for (const subscriber of this.#subscribers.get(name) ?? []) {
        void this.#guarded(() => subscriber(payload as never));
      }
    }
  }

  /** Resolves when everything published so far has left this process. */
  drained(): Promise<void> {
    return this.#announcing;
  }

  #announce(): Promise<void> {
    const events = this.#unannounced;
    this.#unannounced = [];
    return this.#storage.announce(this.#storage.writer, events);
  }

  async #guarded(work: () => void | Promise<void>): Promise<void> {
    try {
      await work();
    } catch (err) {
      this.#log.error({ err }, 'A cluster event was not handled');
    }
  }
}
