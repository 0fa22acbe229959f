/** A route is plain data, so that the app can register the whole table and a test can walk it. */
import type { Endpoint, EndpointInput, EndpointOutput } from '@bulkhead/protocol/endpoint';
import type { Rate } from '@bulkhead/protocol/limits/units';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../services.ts';
import type { AccessRule, Caller } from './access.ts';

export type Call<E extends Endpoint, Rule extends AccessRule> = EndpointInput<E> & {
  caller: Rule extends 'public' ? null : Caller;
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
};

export interface RouteOptions {
  /** Replaces `MAX_BODY_BYTES`. */
  bodyLimit?: number;
  /** On top of the general rate: per device, or per address on a public route. */
  rate?: Rate;
  /** It takes much memory or time whatever its body, so a caller may have only a few under way. */
  heavy?: boolean;
  /** The body is `application/octet-stream`, left unread in `request.raw`. The handler bounds it. */
  streamsBody?: boolean;
  /** The reply lasts as long as its reader likes, so it must not hold up the device's other requests. */
  streamsReply?: boolean;
}

export interface Route {
  endpoint: Endpoint;
  access: AccessRule;
  options: RouteOptions;
  handler(call: Call<Endpoint, AccessRule>): unknown;
}

/** To answer with something other than JSON, a handler returns `reply.type(…).send(…)`. */
type Answer<E extends Endpoint> = EndpointOutput<E> | FastifyReply;

export function route<E extends Endpoint, Rule extends AccessRule>(
  endpoint: E,
  access: Rule,
  handler: (call: Call<E, Rule>) => Answer<E> | Promise<Answer<E>>,
  options: RouteOptions = {},
): Route {
  return { endpoint, access, options, handler: handler as Route['handler'] };
}
