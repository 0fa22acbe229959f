/** Bounds what each device or address has under way, since a rate alone lets slow requests pile up. */
import type { Socket } from 'node:net';
import {
  MAX_HEAVY_REQUESTS_IN_PROGRESS,
  MAX_REQUESTS_IN_PROGRESS,
} from '@bulkhead/protocol/limits/accounts';
import type { FastifyReply } from 'fastify';
import { rateLimited } from '../database/allowances.ts';

const RETRY_AFTER_MS = 1000;

export class RequestsInProgress {
  readonly #counts = new Map<string, number>();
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
