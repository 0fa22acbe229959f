/** One WebSocket, from opening to closing: batches frames out and matches replies to requests. */
import {
  answer,
  type RequestFields,
  type RequestResult,
  type SocketRequest,
} from '@bulkhead/protocol/frames';
import { joinFrames, pack, unpackFrames, type Frame } from '@bulkhead/protocol/framing';
import {
  MAX_FRAMES_PER_SOCKET_MESSAGE,
  MAX_SOCKET_MESSAGE_BYTES,
} from '@bulkhead/protocol/limits/messages';
import { Unreachable } from '../errors.ts';
import type { OpenSocket, Socket } from '../platform.ts';
import { refusalFrom } from './refusals.ts';

const ARRAY_HEADER_BYTES = 3;

export interface ChannelEvents {
  onOpen(): void;
  /** Anything but the answer to a request. */
  onFrame(frame: Frame): void;
  onClose(): void;
}

interface Waiting {
  settle(result: unknown): void;
  reject(error: Error): void;
}

export class Channel {
  /** Counts socket messages received. Any of them shows that the server is there. */
  received = 0;
  readonly #socket: Socket;
  readonly #events: ChannelEvents;
  readonly #waiting = new Map<number, Waiting>();
  #batch: Uint8Array[] = [];
  #batchBytes = ARRAY_HEADER_BYTES;
  #nextRef = 1;
  #closed = false;

  constructor(openSocket: OpenSocket, url: string, events: ChannelEvents) {
    this.#events = events;
    this.#socket = openSocket(url, {
      onOpen: () => this.#closed || events.onOpen(),
      onMessage: (bytes) => this.#receive(bytes),
      onClose: () => this.close(),
    });
  }

  /** `onReply` runs before any later frame is handled, which a promise's callback would not. */
  request<R extends SocketRequest>(
    request: R,
    fields: RequestFields<R>,
    onReply?: (result: RequestResult<R>) => void,
  ): Promise<RequestResult<R>> {
    return new Promise((resolve, reject) => {
      if (this.#closed) throw new Unreachable();
      const ref = this.#nextRef++;
      const settle = (reply: unknown): void => {
        const result = request.result.parse(reply ?? null) as RequestResult<R>;
        onReply?.(result);
        resolve(result);
      };
      this.#waiting.set(ref, { settle, reject });
      this.#enqueue(pack({ ...fields, event: request.event, ref }));
    });
  }

  close(): void {
    if (this.#closed) return;
    this.#closed = true;
    this.#socket.close();
    for (const waiting of this.#waiting.values()) waiting.reject(new Unreachable());
    this.#waiting.clear();
    this.#events.onClose();
  }

  #enqueue(frame: Uint8Array): void {
    const full =
      this.#batch.length === MAX_FRAMES_PER_SOCKET_MESSAGE ||
      this.#batchBytes + frame.length > MAX_SOCKET_MESSAGE_BYTES;
    if (full) this.#flush();
    if (this.#batch.push(frame) === 1) void Promise.resolve().then(() => this.#flush());
    this.#batchBytes += frame.length;
  }

  #flush(): void {
    if (this.#batch.length > 0 && !this.#closed) this.#socket.send(joinFrames(this.#batch));
    this.#batch = [];
    this.#batchBytes = ARRAY_HEADER_BYTES;
  }

  #receive(bytes: Uint8Array): void {
    this.received++;
    try {
      for (const frame of unpackFrames(bytes)) {
        if (this.#closed) return;
        if (frame.event === 'reply' || frame.event === 'refusal') this.#answer(frame);
        else this.#events.onFrame(frame);
      }
    } catch {
      // Going on could skip mail. A new connection starts again from the cursor.
      this.close();
    }
  }

  #answer(frame: Frame): void {
    const parsed = answer.parse(frame);
    if (parsed.ref === null) return this.close();
    const waiting = this.#waiting.get(parsed.ref);
    if (parsed.event === 'reply') waiting?.settle(parsed.result);
    else waiting?.reject(refusalFrom(parsed));
    this.#waiting.delete(parsed.ref);
  }
}
