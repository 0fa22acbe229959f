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
  #online = true;
  #live: SocketEvents | null = null;
  readonly #changes = new Emitter<boolean>();

  readonly onChange = this.#changes.subscribe;

  readonly openSocket: OpenSocket = (url, events) => {
    if (!this.#online) {
      setImmediate(events.onClose);
      return { send() {}, close() {} };
    }
    const socket = openWebSocket(url, {
      ...events,
      onMessage: (bytes) => through(this.inbound, bytes, events.onMessage),
    });
    this.#live = events;
    return { close: socket.close, send: (bytes) => through(this.outbound, bytes, socket.send) };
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
}

function through(tap: Tap | null, bytes: Uint8Array, next: (bytes: Uint8Array) => void): void {
  if (!tap) return next(bytes);
  const frames = unpackFrames(bytes).flatMap(tap);
  if (frames.length > 0) next(pack(frames));
}
