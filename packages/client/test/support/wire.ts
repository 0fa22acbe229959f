import { setTimeout } from 'node:timers/promises';
import { type Frame, pack, unpackFrames } from '@bulkhead/protocol/framing';
import { openWebSocket } from '../../src/adapters/webSocket.ts';
import { Emitter } from '../../src/observable.ts';
import type { Network, OpenSocket, SocketEvents } from '../../src/platform.ts';

/** Returns the frames that go on in this one's place. */
export type Tap = (frame: Frame) => Frame[];

/** A device's real WebSocket, which a test can cut, watch and tamper with. */
export class Wire implements Network {
  inbound: Tap | null = null;
  outbound: Tap | null = null;
  /** Asked for each socket message, in either direction. Order is kept, as on TCP. */
  delayMs: (() => number) | null = null;
  #online = true;
  #live: SocketEvents | null = null;
  readonly #changes = new Emitter<boolean>();

  readonly onChange = this.#changes.subscribe;

  readonly openSocket: OpenSocket = (url, events) => {
    if (!this.#online) {
      setImmediate(events.onClose);
      return { send() {}, close() {} };
    }
    const receive = this.#delayed(events.onMessage);
    const socket = openWebSocket(url, {
      ...events,
      onMessage: (bytes) => through(this.inbound, bytes, receive),
    });
    const send = this.#delayed(socket.send);
    this.#live = events;
    return { close: socket.close, send: (bytes) => through(this.outbound, bytes, send) };
  };

  setOnline(online: boolean): void {
    this.#online = online;
    this.#changes.emit(online);
  }

  /** Ends the connection as a failing network would. The device reconnects by itself. */
  cut(): void {
    this.#live?.onClose();
  }

  /** Delivers frames as if the server had sent them. */
  inject(...frames: Frame[]): void {
    this.#live!.onMessage(pack(frames));
  }

  #delayed(next: (bytes: Uint8Array) => void): (bytes: Uint8Array) => void {
    let last: Promise<void> | null = null;
    return (bytes) => {
      const ms = this.delayMs?.() ?? 0;
      if (ms === 0 && !last) return next(bytes);
      const turn = Promise.all([last, ms && setTimeout(ms)]).then(() => {
        if (last === turn) last = null;
        next(bytes);
      });
      last = turn;
    };
  }
}

function through(tap: Tap | null, bytes: Uint8Array, next: (bytes: Uint8Array) => void): void {
  if (!tap) return next(bytes);
  const frames = unpackFrames(bytes).flatMap(tap);
  if (frames.length > 0) next(pack(frames));
}
