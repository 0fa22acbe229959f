/** Puts the table of routes on Fastify: rate, then access, then the body, then the handler. */
import { isRefusal, Refusal } from '@bulkhead/protocol/errors';
import { MAX_BODY_BYTES } from '@bulkhead/protocol/limits/accounts';
import { MINUTE_MS } from '@bulkhead/protocol/limits/units';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { authenticate, callerOf } from '../devices/tokens.ts';
import { requireNotHeld } from '../restore/hold.ts';
import type { Services } from '../services.ts';
import { networkOf } from '../socket/network.ts';
import { type Caller, requireAccess } from './access.ts';
import { RequestsInProgress } from './inProgress.ts';
import { nulRefusal } from './jsonBody.ts';
import type { Route } from './route.ts';
import { PROBE_PATHS } from './serviceRoutes.ts';

function countRequest(services: Services, kind: 'public' | 'device', key: string): void {
  const count = services.config.requestsPerMinute[kind];
  services.limiter.consumeLocally({ name: kind, count, perMs: MINUTE_MS }, key);
}

async function identify(services: Services, request: FastifyRequest): Promise<Caller> {
  try {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) throw new Refusal('unauthenticated', 'Sign in first');
    return await authenticate(services, token);
  } catch (error) {
    if (isRefusal(error, 'unauthenticated')) countRequest(services, 'public', networkOf(request));
    throw error;
  }
}

function isHeavy({ options }: Route, { headers }: FastifyRequest): boolean {
  const { heavy, bodyLimit = 0 } = options;
  const declaredBytes = Number(headers['content-length'] ?? Infinity);
  return heavy === true || Math.min(declaredBytes, bodyLimit) > MAX_BODY_BYTES;
}

async function admit(
  services: Services,
  inProgress: RequestsInProgress,
  route: Route,
  reply: FastifyReply,
): Promise<Caller | null> {
  const { endpoint, access, options } = route;
  const { request } = reply;
  // A flood must not make a load balancer think that the node is down.
  if (PROBE_PATHS.includes(endpoint.path)) return null;
  const caller = access === 'public' ? null : await identify(services, request);
  const key = caller?.deviceId ?? networkOf(request);
  countRequest(services, caller ? 'device' : 'public', key);
  if (caller && access !== 'public') requireAccess(caller, access);
  inProgress.enter(key, isHeavy(route, request), reply);
  if (caller && access === 'member') {
    await requireNotHeld({ db: services.database.read, workspaceId: caller.workspaceId });
  }
  if (request.url.includes('%00')) throw nulRefusal();
  if (options.rate) await services.limiter.consume(options.rate, key);
  return caller;
}

/** A body, even where none is expected, can be dripped for days and its sender cut off meanwhile. */
async function admitAgain(services: Services, route: Route, caller: Caller): Promise<Caller> {
  if (route.access === 'public' || route.endpoint.method === 'GET') return caller;
  const present = await callerOf(services, caller.tokenHash);
  requireAccess(present, route.access);
  return present;
}

function toFastifyRoute(
  services: Services,
  inProgress: RequestsInProgress,
  route: Route,
): RouteOptions {
  const { method, path, summary, params, query, body, response } = route.endpoint;
  const callers = new WeakMap<FastifyRequest, Caller | null>();
  return {
    method,
    url: path,
    bodyLimit: route.options.bodyLimit,
    schema: {
      summary,
      description: `Access: ${route.access}`,
      security: route.access === 'public' ? [] : [{ token: [] }],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { 200: response },
    },
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      callers.set(request, await admit(services, inProgress, route, reply));
    },
    async handler(request, reply) {
      const input = { params: request.params, query: request.query, body: request.body };
      const caller = callers.get(request) ?? null;
      async function serve(): Promise<unknown> {
        const present = caller && (await admitAgain(services, route, caller));
        const call = { ...input, caller: present, services, request, reply };
        return route.handler(call as Parameters<Route['handler']>[0]);
      }
      const { heavy, streamsBody, streamsReply } = route.options;
      if (!caller || heavy || streamsBody || streamsReply) return serve();
      return inProgress.inTurn(caller.deviceId, serve);
    },
  };
}

export async function registerRoutes(
  app: FastifyInstance,
  services: Services,
  routes: readonly Route[],
): Promise<void> {
  const inProgress = new RequestsInProgress();
  await app.register(async (streaming) => {
    streaming.removeAllContentTypeParsers();
    streaming.addContentTypeParser('application/octet-stream', (_request, _stream, done) =>
      done(null),
    );
    for (const route of routes) {
      if (route.options.streamsBody) streaming.route(toFastifyRoute(services, inProgress, route));
    }
  });
  for (const route of routes) {
    if (!route.options.streamsBody) app.route(toFastifyRoute(services, inProgress, route));
  }
}
