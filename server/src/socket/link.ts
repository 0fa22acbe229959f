/** The sending half of one WebSocket. Frames queued in one turn of the event loop leave together. */
import { type Frame, framesHeader } from '@bulkhead/protocol/framing';
import {
  MAX_FRAMES_PER_SOCKET_MESSAGE,
  MAX_SOCKET_MESSAGE_BYTES,
} from '@bulkhead/protocol/limits/messages';
import { MAX_UNREAD_BYTES } from '@bulkhead/protocol/limits/traffic';
import type { WebSocket } from 'ws';
import { packFrame } from './packFrame.ts';

/** Leaves room for the array's own header. */
const MESSAGE_ROOM = MAX_SOCKET_MESSAGE_BYTES - 8;

export const CLOSE_CODES = { normal: 1000, goingAway: 1001, refused: 1008 } as const;

const unflushed: Link[] = [];

function flushAll(): void {
  for (const link of unflushed.splice(0)) link.flush();
}

export class Link {
  readonly #socket: WebSocket;
  #frames: Uint8Array[] = [];
  #bytes = 0;

  constructor(socket: WebSocket) {
    this.#socket = socket;
  }

  get isOpen(): boolean {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  send(frame: Frame): void {
    this.sendPacked(packFrame(frame));
  }

  sendPacked(frame: Uint8Array): void {
    const full =
      this.#frames.length === MAX_FRAMES_PER_SOCKET_MESSAGE ||
      this.#bytes + frame.length > MESSAGE_ROOM;
    if (full) this.flush();
    this.#bytes += frame.length;
    if (this.#frames.push(frame) === 1 && unflushed.push(this) === 1) setImmediate(flushAll);
  }

  flush(): void {
    const frames = this.#frames;
    if (frames.length === 0) return;
    this.#frames = [];
    this.#bytes = 0;
    if (this.#socket.bufferedAmount > MAX_UNREAD_BYTES) this.#socket.terminate();
    else if (this.isOpen)
      this.#socket.send(Buffer.concat([framesHeader(frames.length), ...frames]));
  }

  close(reason: keyof typeof CLOSE_CODES): void {
    this.flush();
    // A paused socket would never read the other side's half of the closing handshake.
    this.#socket.resume();
    this.#socket.close(CLOSE_CODES[reason]);
  }
}
