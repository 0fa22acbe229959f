/** Bounds what each device or address has under way, since a rate alone lets slow requests pile up. */
import type { Socket } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  MAX_HEAVY_REQUESTS_IN_PROGRESS,
  MAX_REQUESTS_IN_PROGRESS,
  MAX_REQUESTS_SERVED_AT_ONCE,
} from '@bulkhead/protocol/limits/accounts';
import type { FastifyReply } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';
import { rateLimited } from '../database/allowances.ts';

const RETRY_AFTER_MS = 1000;

export class RequestsInProgress {
  readonly #counts = new Map<string, number>();
  readonly #queues = new Map<string, { limit: LimitFunction; length: number }>();
  readonly #releases = new WeakMap<Socket, Set<() => void>>();

  /** Refuses with `rate_limited`, or counts the request until its reply has left. */
  enter(caller: string, isHeavy: boolean, { request, raw: response }: FastifyReply): void {
    const key = isHeavy ? `heavy ${caller}` : caller;
    const most = isHeavy ? MAX_HEAVY_REQUESTS_IN_PROGRESS : MAX_REQUESTS_IN_PROGRESS;
    if ((this.#counts.get(key) ?? 0) >= most) throw rateLimited(RETRY_AFTER_MS);
    if (request.socket.destroyed) return;
    const releases = this.#releasesOf(request.socket);
    const release = (): void => {
      if (releases.delete(release)) this.#add(key, -1);
    };
    this.#add(key, 1);
    releases.add(release);
    response.once('close', release);
  }

  /** Runs `serve` when it is this request's turn among the device's. */
  async inTurn(deviceId: string, serve: () => unknown): Promise<unknown> {
    const queue = this.#queues.get(deviceId) ?? {
      limit: pLimit(MAX_REQUESTS_SERVED_AT_ONCE),
      length: 0,
    };
    this.#queues.set(deviceId, queue);
    queue.length += 1;
    try {
      // On SQLite a handler never yields, so without this a whole volley would run in one turn.
      return await queue.limit(() => nextTurn().then(serve));
    } finally {
      if ((queue.length -= 1) === 0) this.#queues.delete(deviceId);
    }
  }

  /** A pipelined reply that never got its turn does not hear that its connection has closed. */
  #releasesOf(socket: Socket): Set<() => void> {
    const known = this.#releases.get(socket);
    if (known) return known;
    const releases = new Set<() => void>();
    this.#releases.set(socket, releases);
    socket.once('close', () => releases.forEach((release) => release()));
    return releases;
  }

  #add(key: string, step: number): void {
    const count = (this.#counts.get(key) ?? 0) + step;
    if (count > 0) this.#counts.set(key, count);
    else this.#counts.delete(key);
  }
}
