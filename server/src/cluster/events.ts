import { pack, unpackTrusted } from '@bulkhead/protocol/framing';

export type ClusterEvent = [topic: string, payload: unknown];

export const encodeEvents = (events: ClusterEvent[]): Uint8Array => pack(events);

export const decodeEvents = (bytes: Uint8Array): ClusterEvent[] =>
  unpackTrusted(bytes) as ClusterEvent[];
