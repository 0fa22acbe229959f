import { decode, encode } from '@msgpack/msgpack';

export type ClusterEvent = [topic: string, payload: unknown];

export const encodeEvents = (events: ClusterEvent[]): Uint8Array =>
  encode(events, { ignoreUndefined: true });

export const decodeEvents = (bytes: Uint8Array): ClusterEvent[] => decode(bytes) as ClusterEvent[];
