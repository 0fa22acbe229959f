/** The receiving half of one WebSocket: checks each request, runs them in order and answers. */
import { isRefusal, Refusal } from '@bulkhead/protocol/errors';
import { hello, type SocketRequest, type RequestFields } from '@bulkhead/protocol/frames';
import { type Frame, unpackRequests } from '@bulkhead/protocol/framing';
import {
  MAX_RUNNING_BYTES,
  MAX_UNANSWERED_BYTES,
  MAX_UNANSWERED_REQUESTS,
} from '@bulkhead/protocol/limits/traffic';
import type { LimitFunction } from 'p-limit';
import type { WebSocket } from 'ws';
import { rateLimited } from '../database/allowances.ts';
import { explainFailure } from '../database/failures.ts';
import type { Services } from '../services.ts';
import { FrameBudget } from './frameBudget.ts';
import type { FrameHandler } from './handler.ts';
import { greet } from './hello.ts';
import { Link } from './link.ts';
import type { Lobby } from './lobby.ts';
import type { Session } from './session.ts';

export interface SocketContext {
  services: Services;
  handlers: ReadonlyMap<string, FrameHandler>;
  inTurn: LimitFunction;
  lobby: Lobby;
}

interface Request {
  frame: Frame;
  ref: number;
  /** Its share of the socket message that it keeps in memory. */
  bytes: number;
}

function fieldsOf<R extends SocketRequest>(request: R, frame: Frame): RequestFields<R> {
  const parsed = request.fields.safeParse(frame);
  if (parsed.success) return parsed.data as RequestFields<R>;
  const field = parsed.error.issues[0]?.path.join('.');
  throw new Refusal('invalid_request', `The field "${field}" of ${request.event} is not valid.`);
}

export class Connection {
  readonly link: Link;
  session: Session | undefined;
  /** Whether it has begun to say `hello`. */
  hasSpoken = false;
  /** By `performance.now`: a dead peer is a fact about the network, not about the clock. */
  heardAt = performance.now();
  readonly #socket: WebSocket;
  readonly #context: SocketContext;
  readonly #budget = new FrameBudget();
  readonly #waiting: Request[] = [];
  #running = 0;
  #runningBytes = 0;
  #runsAlone = false;
  #unansweredBytes = 0;

  constructor(socket: WebSocket, context: SocketContext) {
    this.#socket = socket;
    this.#context = context;
    this.link = new Link(socket);
  }

  receive(bytes: Buffer): void {
    if (!this.link.isOpen) return;
    if (this.session) this.heardAt = performance.now();
    let frames: Frame[];
    let values: number;
    try {
      ({ frames, values } = unpackRequests(bytes));
      if (!frames.every(({ ref }) => Number.isSafeInteger(ref))) {
        throw new Refusal('invalid_request', 'Every request needs a whole number as its ref.');
      }
    } catch (error) {
      this.#refuse(null, error);
      return this.link.close('refused');
    }
    const now = this.#context.services.clock.now();
    const retryAfterMs = this.#budget.spend(now, frames.length, bytes.length, values);
    if (retryAfterMs > 0) {
      const refusal = rateLimited(retryAfterMs);
      for (const { ref } of frames) this.#refuse(ref as number, refusal);
      if (this.#budget.isIgnored) this.link.close('refused');
      return;
    }
    const share = Math.ceil(bytes.length / frames.length);
    for (const frame of frames) {
      this.#waiting.push({ frame, ref: frame.ref as number, bytes: share });
      this.#unansweredBytes += share;
    }
    this.#advance();
  }

  #advance(): void {
    while (!this.#runsAlone && this.link.isOpen) {
      const request = this.#waiting[0];
      if (!request) break;
      const handler = this.#context.handlers.get(request.frame.event);
      const pipelined = this.session !== undefined && handler?.pipelined === true;
      if (pipelined ? this.#runningBytes > MAX_RUNNING_BYTES : this.#running > 0) {
        // What it waits for may be lingering.
        if (this.session) this.#context.services.database.hurry(this.session.caller.workspaceId);
        break;
      }
      this.#waiting.shift();
      this.#running++;
      this.#runningBytes += request.bytes;
      this.#runsAlone = !pipelined;
      void this.#run(request, handler).then(() => {
        this.#running--;
        this.#runningBytes -= request.bytes;
        this.#runsAlone = false;
        this.#unansweredBytes -= request.bytes;
        this.#advance();
      });
    }
    const backedUp =
      this.#waiting.length + this.#running > MAX_UNANSWERED_REQUESTS ||
      this.#unansweredBytes > MAX_UNANSWERED_BYTES;
    if (backedUp === this.#socket.isPaused) return;
    if (backedUp) this.#socket.pause();
    else this.#socket.resume();
  }

  async #run({ frame, ref }: Request, handler: FrameHandler | undefined): Promise<void> {
    const { session } = this;
    try {
      if (!session) return await this.#greet(frame, ref);
      if (!handler) throw new Refusal('invalid_request', 'No such request.');
      if (session.mode === 'wake' && handler.access !== 'connection')
        throw new Refusal('forbidden');
      const fields = fieldsOf(handler.request, frame);
      const { services } = this.#context;
      const result = await handler.handle({ fields, caller: session.caller, session, services });
      this.link.send({ event: 'reply', ref, result });
    } catch (error) {
      this.#refuse(ref, error);
      if (!session) this.link.close('refused');
    }
  }

  async #greet(frame: Frame, ref: number): Promise<void> {
    if (frame.event !== hello.event) throw new Refusal('unauthenticated', 'Say hello first.');
    const fields = fieldsOf(hello, frame);
    const { services, inTurn, lobby } = this.#context;
    const { link } = this;
    this.hasSpoken = true;
    const onAdmitted = (session: Session): void => {
      this.session = session;
      lobby.leave(this.#socket);
    };
    await inTurn(async () => {
      if (!link.isOpen) return;
      await greet(services, { link, ref, fields, onAdmitted });
    });
  }

  #refuse(ref: number | null, error: unknown): void {
    const failure = explainFailure(error);
    if (!isRefusal(failure)) this.#context.services.log.error({ err: error }, 'A request failed');
    const { code, message, details } = isRefusal(failure) ? failure : new Refusal('internal');
    this.link.send({ event: 'refusal', ref, code, message, details });
  }
}
