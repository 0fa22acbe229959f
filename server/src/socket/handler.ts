/** A frame handler is plain data, so that the socket can dispatch from a table and a test walk it. */
import type { RequestFields, RequestResult, SocketRequest } from '@bulkhead/protocol/frames';
import type { Write } from '../database/write.ts';
import { asCaller } from '../devices/tokens.ts';
import type { Caller } from '../http/access.ts';
import type { Services } from '../services.ts';
import type { Organisation } from '../walls/organisation.ts';
import type { Session } from './session.ts';

/**
 * Every request comes from an approved device of an active member. This says what else it needs,
 * which the handler checks inside its write, where no wall can move.
 */
export const FRAME_ACCESS_RULES = [
  /** Nothing. These alone are open to a `wake` connection. */
  'connection',
  /** It names nobody and touches only what is this device's own. */
  'own',
  /** Reach to each person named. */
  'reach',
  /** A seat in the chat named, or having sent the message named. */
  'chat',
  /** A broadcaster's right to each group named. */
  'broadcaster',
  /** A place in the call named. */
  'call',
] as const;
export type FrameAccess = (typeof FRAME_ACCESS_RULES)[number];

export interface FrameCall<Request extends SocketRequest> {
  fields: RequestFields<Request>;
  caller: Caller;
  session: Session;
  services: Services;
}

export interface FrameHandler {
  request: SocketRequest;
  access: FrameAccess;
  /**
   * It takes its place in the order at once, so it may start while other such requests of its
   * connection are unanswered. Any other handler runs alone on its connection.
   */
  pipelined: boolean;
  handle(call: FrameCall<SocketRequest>): unknown;
}

export function frameHandler<Request extends SocketRequest>(
  request: Request,
  access: FrameAccess,
  handle: (call: FrameCall<Request>) => RequestResult<Request> | Promise<RequestResult<Request>>,
  { pipelined = false } = {},
): FrameHandler {
  return { request, access, pipelined, handle: handle as FrameHandler['handle'] };
}

/** A write that is refused if the caller was cut off while the request was on its way. */
export function writeAs<Result>(
  { caller, services }: { caller: Caller; services: Pick<Services, 'database' | 'walls'> },
  job: (write: Write, organisation: Organisation) => Promise<Result>,
): Promise<Result> {
  return asCaller(services, caller, async (write) =>
    job(write, await services.walls.inWrite(write)),
  );
}
