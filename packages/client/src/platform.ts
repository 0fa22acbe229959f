/** What the engine needs from a phone, a browser or Node. Each supplies thin adapters. */
import type { Primitives } from '@bulkhead/crypto';
import type { Files } from './attachments/index.ts';
import type { CallMedia } from './calls/media/index.ts';

export interface KeyRange {
  /** Inclusive. */
  from: string;
  /** Exclusive. */
  to: string;
  limit?: number;
  /** Start at the highest key. */
  reverse?: boolean;
}

/** A null value deletes the key. */
export type StoreWrite = readonly [key: string, value: Uint8Array | null];

/** Keys are ASCII and sort by code unit. The engine seals values before they get here. */
export interface OrderedStore {
  get(keys: readonly string[]): Promise<(Uint8Array | undefined)[]>;
  range(range: KeyRange): Promise<[key: string, value: Uint8Array][]>;
  /** All or nothing, and on disk when it resolves. No key appears twice. */
  write(writes: readonly StoreWrite[]): Promise<void>;
  /** Leaves no trace of deleted values in a journal or free page, as far as the platform can. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}

/** The platform's keystore. */
export interface Secrets {
  get(name: string): Promise<Uint8Array | null>;
  set(name: string, value: Uint8Array): Promise<void>;
  delete(name: string): Promise<void>;
}

export interface SocketEvents {
  onOpen(): void;
  onMessage(bytes: Uint8Array): void;
  /** Once, for a failure to connect too. */
  onClose(): void;
}

export interface Socket {
  send(bytes: Uint8Array): void;
  close(): void;
}

export type OpenSocket = (url: string, events: SocketEvents) => Socket;

export interface Clock {
  /** Milliseconds since 1970. The user can set it to anything. */
  wall(): number;
  /** Milliseconds from any start. Nobody can set it, and it should count through sleep. */
  monotonic(): number;
  /** Returns a function that cancels the timer. */
  after(ms: number, callback: () => void): () => void;
}

export interface Network {
  /** A hint to reconnect or give up at once. Also fires `true` when the app comes forward. */
  onChange(listener: (online: boolean) => void): () => void;
}

/** A copy of the outgoing queue's ids, for code that runs while the store is locked. */
export interface QueueMirror {
  save(messageIds: readonly string[]): void;
}

export interface Platform {
  primitives: Primitives;
  store: OrderedStore;
  secrets: Secrets;
  openSocket: OpenSocket;
  clock: Clock;
  network: Network;
  queue: QueueMirror;
  media: CallMedia;
  files: Files;
  device: { name: string; platform: 'android' | 'ios' | 'web' | 'node' };
  /** For faults in background work. The error holds no text or keys. */
  reportFault(error: unknown): void;
}
