/** A socket client with no engine behind it: it sends what it is told and keeps what it gets. */
import { once } from 'node:events';
import { type ErrorCode, Refusal } from '@bulkhead/protocol/errors';
import {
  acknowledge,
  hello,
  type LiveEvent,
  ping,
  type RequestFields,
  type RequestResult,
  SOCKET_PATH,
  type SocketRequest,
} from '@bulkhead/protocol/frames';
import { type Frame, pack, unpackFrames } from '@bulkhead/protocol/framing';
import { type Mail, type MailItem, mailItem } from '@bulkhead/protocol/mail';
import { WIRE_VERSION } from '@bulkhead/protocol/values';
import { WebSocket } from 'ws';

type Live<Event extends LiveEvent['event']> = Extract<LiveEvent, { event: Event }>;

export class RawSocket {
  readonly socket: WebSocket;
  /** Everything that the server sent, answers included. */
  readonly frames: Frame[] = [];
  readonly mail: MailItem[] = [];
  /** Resolves to the close code. */
  readonly closed: Promise<number>;
  greeting!: RequestResult<typeof hello>;
  readonly #pending = new Map<number, PromiseWithResolvers<unknown>>();
  readonly #watchers = new Set<() => void>();
  #lastRef = 0;

  private constructor(socket: WebSocket) {
    this.socket = socket;
    socket.on('error', () => undefined);
    socket.on('message', (bytes: Buffer) => {
      for (const frame of unpackFrames(bytes)) this.#receive(frame);
      for (const watcher of this.#watchers) watcher();
    });
    this.closed = new Promise((resolve) => socket.on('close', resolve));
    socket.on('close', () => {
      for (const { reject } of this.#pending.values()) reject(new Error('The socket closed'));
      for (const watcher of this.#watchers) watcher();
    });
  }

  /** Connects without saying hello. `origin` is the server's HTTP address. */
  static async open(origin: string, headers: Record<string, string> = {}): Promise<RawSocket> {
    const raw = new RawSocket(
      new WebSocket(origin.replace(/^http/, 'ws') + SOCKET_PATH, { headers }),
    );
    await once(raw.socket, 'open');
    return raw;
  }

  static async connect(
    origin: string,
    token: string,
    fields: Partial<RequestFields<typeof hello>> = {},
  ): Promise<RawSocket> {
    const raw = await RawSocket.open(origin);
    const defaults = {
      version: WIRE_VERSION,
      token,
      mode: 'full',
      epoch: null,
      cursor: 0,
    } as const;
    raw.greeting = await raw.request(hello, { ...defaults, ...fields });
    return raw;
  }

  /** Rejects with the server's `Refusal`. */
  async request<R extends SocketRequest>(
    request: R,
    fields: RequestFields<R>,
  ): Promise<RequestResult<R>> {
    const result = await this.sendFrame({ ...fields, event: request.event });
    return request.result.parse(result) as RequestResult<R>;
  }

  sendFrame(frame: Record<string, unknown>): Promise<unknown> {
    if (this.socket.readyState !== WebSocket.OPEN)
      return Promise.reject(new Error('The socket closed'));
    const ref = ++this.#lastRef;
    const answer = Promise.withResolvers<unknown>();
    this.#pending.set(ref, answer);
    this.socket.send(pack([{ ...frame, ref }]));
    return answer.promise;
  }

  mailOf<Event extends MailItem['event']>(event: Event): Mail<Event>[] {
    return this.mail.filter((item): item is Mail<Event> => item.event === event);
  }

  liveOf<Event extends LiveEvent['event']>(event: Event): Live<Event>[] {
    return this.frames.filter((frame) => frame.event === event) as Live<Event>[];
  }

  /** Waits until there are at least `count` of them, and returns them all. */
  async waitForMail<Event extends MailItem['event']>(
    event: Event,
    count = 1,
  ): Promise<Mail<Event>[]> {
    await this.until(() => this.mailOf(event).length >= count);
    return this.mailOf(event);
  }

  async waitForLive<Event extends LiveEvent['event']>(
    event: Event,
    count = 1,
  ): Promise<Live<Event>[]> {
    await this.until(() => this.liveOf(event).length >= count);
    return this.liveOf(event);
  }

  /** Checks `condition` whenever something arrives. */
  until(condition: () => boolean): Promise<void> {
    return new Promise((resolve, reject) => {
      const watcher = (): void => {
        if (condition()) resolve();
        else if (this.socket.readyState === WebSocket.CLOSED)
          reject(new Error('The socket closed'));
        else return;
        this.#watchers.delete(watcher);
      };
      this.#watchers.add(watcher);
      watcher();
    });
  }

  /** Acknowledges all mail received so far. */
  async acknowledgeAll(failed: number[] = []): Promise<void> {
    await this.request(acknowledge, { cursor: this.mail.at(-1)?.seq ?? 0, failed });
  }

  /** Waits for the first mailbox read, then for a round trip: whatever this node had sent is here. */
  async settle(): Promise<void> {
    await this.waitForLive('mail.drained');
    await this.request(ping, {});
  }

  async close(): Promise<void> {
    this.socket.terminate();
    await this.closed;
  }

  #receive(frame: Frame): void {
    this.frames.push(frame);
    if ('seq' in frame) this.mail.push(mailItem.parse(frame));
    if (frame.event !== 'reply' && frame.event !== 'refusal') return;
    const answer = this.#pending.get(frame.ref as number);
    this.#pending.delete(frame.ref as number);
    if (frame.event === 'reply') return answer?.resolve(frame.result);
    const details = frame.details as Record<string, unknown> | undefined;
    answer?.reject(new Refusal(frame.code as ErrorCode, frame.message as string, details));
  }
}
