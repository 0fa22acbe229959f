/** What differs between SQLite and PostgreSQL. Everything above this is written once. */
import type { ClusterEvent } from '../cluster/events.ts';
import type { Engine } from './columns.ts';
import type { Queries } from './schema.ts';

export interface EventListener {
  /** A batch of events that another process announced. */
  onEvents(events: ClusterEvent[]): void;
  /** Events may have been missed. */
  onGap(): void;
}

export interface Storage {
  engine: Engine;
  reader: Queries;
  writer: Queries;
  /** Passes a batch of events to the other processes, when and if `db` commits. */
  announce(db: Queries, events: ClusterEvent[]): Promise<void>;
  listen(listener: EventListener): Promise<void>;
  /** Removes the copies of deleted rows that the write-ahead log holds, where that is possible. */
  checkpoint(): Promise<void>;
  /** Rewrites the database without its free space, where the engine does not do that itself. */
  vacuum(): Promise<void>;
  close(): Promise<void>;
}
