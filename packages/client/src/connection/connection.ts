/** Keeps one signed-in channel open: hello, heartbeats, and reconnection with backoff. */
import {
  hello,
  ping,
  type RequestFields,
  type RequestResult,
  type SocketRequest,
} from '@bulkhead/protocol/frames';
import type { Frame } from '@bulkhead/protocol/framing';
import { HEARTBEAT_INTERVAL_MS, HEARTBEAT_TIMEOUT_MS } from '@bulkhead/protocol/limits/messages';
import { WIRE_VERSION } from '@bulkhead/protocol/values';
import { Unreachable } from '../errors.ts';
import { Signal } from '../observable.ts';
import type { Platform } from '../platform.ts';
import type { ConnectionState } from '../views.ts';
import { socketUrlOf } from './address.ts';
import { backoffMs } from './backoff.ts';
import { Channel } from './channel.ts';
import { SESSION_END_CODES, sessionEndOf, type SessionEndCode } from './refusals.ts';

/** After a change of network the old socket usually hangs, and a call is waiting on a new one. */
const PROBE_TIMEOUT_MS = 1000;
/** A connection that lasted this long was healthy, so the next backoff starts afresh. */
const STABLE_AFTER_MS = 5000;

export type Welcome = RequestResult<typeof hello>;

export interface ConnectionOptions {
  platform: Pick<Platform, 'openSocket' | 'clock' | 'network'>;
  baseUrl: string;
  /** Asked on each attempt, because the cursor moves. */
  greeting(): Omit<RequestFields<typeof hello>, 'version'>;
  /** Runs before any frame of that connection. */
  onWelcome(welcome: Welcome): void;
  onFrame(frame: Frame): void;
  onServerTime?(serverTime: number): void;
  /** The connection has stopped for good. */
  onEnded(code: SessionEndCode): void;
}

export class Connection {
  /** `connecting` is the first attempt only. Later ones stay `offline` until they succeed. */
  readonly state = new Signal<ConnectionState>('connecting');
  readonly #options: ConnectionOptions;
  #channel: Channel | null = null;
  #failures = 0;
  #welcomedAt = Infinity;
  #cancelTimer: (() => void) | undefined;
  #unwatchNetwork: (() => void) | undefined;

  constructor(options: ConnectionOptions) {
    this.#options = options;
  }

  get online(): boolean {
    return this.state.get() === 'online';
  }

  start(): void {
    this.#unwatchNetwork = this.#options.platform.network.onChange((online) => {
      if (online) void this.probe();
      else this.#channel?.close();
    });
    this.#connect();
  }

  stop(): void {
    this.#unwatchNetwork?.();
    this.#unwatchNetwork = undefined;
    this.#cancelTimer?.();
    this.#channel?.close();
    this.state.set('offline');
  }

  request<R extends SocketRequest>(
    request: R,
    fields: RequestFields<R>,
  ): Promise<RequestResult<R>> {
    if (!this.#channel || !this.online) return Promise.reject(new Unreachable());
    return this.#channel.request(request, fields);
  }

  /** Checks that the server still answers, and reconnects at once if it does not. */
  async probe(): Promise<void> {
    const channel = this.#channel;
    if (channel && this.online) await this.#ping(channel, PROBE_TIMEOUT_MS);
    if (!this.online) this.restart();
  }

  /** Closes the present connection. The next one follows after the usual backoff. */
  drop(): void {
    this.#channel?.close();
  }

  /** Abandons the present connection or attempt for a new one, now. */
  restart(): void {
    if (!this.#unwatchNetwork) return;
    this.#channel?.close();
    this.#failures = 0;
    this.#connect();
  }

  #connect(): void {
    const { platform, baseUrl } = this.#options;
    const channel: Channel = new Channel(platform.openSocket, socketUrlOf(baseUrl), {
      onOpen: () => this.#greet(channel),
      onFrame: (frame) => this.#dispatch(frame),
      onClose: () => this.#closed(),
    });
    this.#channel = channel;
    this.#schedule(HEARTBEAT_TIMEOUT_MS, () => channel.close());
  }

  #greet(channel: Channel): void {
    const greeting = { ...this.#options.greeting(), version: WIRE_VERSION };
    const onWelcome = (welcome: Welcome): void => {
      this.#welcomedAt = this.#options.platform.clock.monotonic();
      this.#options.onServerTime?.(welcome.serverTime);
      this.#options.onWelcome(welcome);
      this.#beatLater(channel);
      this.state.set('online');
    };
    channel.request(hello, greeting, onWelcome).catch((error: unknown) => {
      const ended = sessionEndOf(error);
      if (ended) this.#end(ended);
      else channel.close();
    });
  }

  #dispatch(frame: Frame): void {
    if (frame.event !== 'session.ended') return this.#options.onFrame(frame);
    this.#end(SESSION_END_CODES.find((code) => code === frame.code) ?? 'unauthenticated');
  }

  #end(code: SessionEndCode): void {
    this.stop();
    this.#options.onEnded(code);
  }

  #beatLater(channel: Channel): void {
    this.#schedule(HEARTBEAT_INTERVAL_MS, () => {
      this.#beatLater(channel);
      void this.#ping(channel, HEARTBEAT_TIMEOUT_MS);
    });
  }

  async #ping(channel: Channel, timeoutMs: number): Promise<void> {
    const { received } = channel;
    const cancel = this.#options.platform.clock.after(timeoutMs, () => {
      if (channel.received === received) channel.close();
    });
    const reply = await channel.request(ping, {}).catch(() => null);
    cancel();
    if (reply) this.#options.onServerTime?.(reply.serverTime);
  }

  #closed(): void {
    const lastedMs = this.#options.platform.clock.monotonic() - this.#welcomedAt;
    if (lastedMs > STABLE_AFTER_MS) this.#failures = 0;
    this.#welcomedAt = Infinity;
    this.#channel = null;
    if (this.#unwatchNetwork) this.#schedule(backoffMs(this.#failures++), () => this.#connect());
    this.state.set('offline');
  }

  #schedule(ms: number, callback: () => void): void {
    this.#cancelTimer?.();
    this.#cancelTimer = this.#options.platform.clock.after(ms, callback);
  }
}
