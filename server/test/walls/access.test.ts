/** Walks the server's own tables of routes and socket events as people who should get nothing. */
import { subscribe } from 'node:diagnostics_channel';
import { inviteToCall } from '@bulkhead/protocol/calls';
import { requestDeletion } from '@bulkhead/protocol/deletionRequests';
import { groupChatId, groupChatIdOf } from '@bulkhead/protocol/chatId';
import { sendMessage } from '@bulkhead/protocol/frames';
import { z } from 'zod';
import { beforeAll, describe, expect, test } from 'vitest';
import { issueToken } from '../../src/devices/tokens.ts';
import { ROUTES } from '../../src/http/routeTable.ts';
import { newId } from '../../src/secrets.ts';
import { FRAME_HANDLERS } from '../../src/socket/frameTable.ts';
import { FRAME_ACCESS_RULES } from '../../src/socket/handler.ts';
import {
  between,
  connect,
  envelopesFor,
  headerFor,
  refusalOf,
  rosterOf,
  setMembers,
} from '../messaging/office.ts';
import { RawSocket } from '../socket/rawSocket.ts';
import { apiAt, outcomeOf } from '../support/api.ts';
import type { SeededDevice } from '../support/seed.ts';
import { firmsOnOneServer, type Firm } from './firm.ts';
import { sampleInput } from './sampleInput.ts';
import { uploadFile } from './upload.ts';

const SIGNED_IN_RULES = ['anyDevice', 'enrolling', 'account', 'member', 'admin'];
/** Opening anything else to the world takes an edit here. */
const MAY_BE_PUBLIC =
  /^\/(healthz|readyz|server|openapi\.json|trials|\.well-known\/.+|sign-in(\/.+)?|workspace\/:code(\/logo.*)?)$/;

const nameOf = ({ endpoint }) => `${endpoint.method} ${endpoint.path}`;
const guarded = ROUTES.filter(({ access }) => access !== 'public').map(
  (route) => [nameOf(route), route] as const,
);
const events = FRAME_HANDLERS.map((handler) => [handler.request.event, handler] as const);

const registered = new Set<string>();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    // Fastify answers HEAD with a GET route's own hooks, and OPTIONS is the CORS preflight.
    if (method !== 'HEAD' && method !== 'OPTIONS') registered.add(`${method} ${url}`);
  }),
);

const newFirm = firmsOnOneServer();
let firm: Firm;
let rival: Firm;
let victim: Awaited<ReturnType<typeof connect<SeededDevice>>>;
let secrets: Record<string, string>;

/** Ana and Cleo have a group chat, a message, a file, a call and a deletion request, all behind the wall. */
beforeAll(async () => {
  [firm, rival] = [await newFirm(), await newFirm()];
  const { ana, cleo, ben, server, groups } = firm;
  await firm.apply({ type: 'member.suspend', userId: ben.userId });
  victim = await connect(server, ana);
  const chat = await setMembers(victim, [ana, cleo]);
  const id = await uploadFile(server.url, ana.token);
  const header = headerFor(chat);
  await victim.socket.request(sendMessage, {
    header,
    envelopes: envelopesFor([cleo]),
    attachmentIds: [id],
  });
  const { messageId } = header;
  const callId = newId();
  await victim.socket.request(inviteToCall, { callId, chatId: null, userIds: [cleo.userId] });
  const { id: requestId } = await ana.call(requestDeletion);
  const { userId, deviceId } = ana;
  secrets = {
    id,
    userId,
    deviceId,
    groupId: groups.Tax,
    chatId: chat.chatId,
    messageId,
    callId,
    requestId,
  };
});

const invented = (): typeof secrets => ({
  ...Object.fromEntries(Object.keys(secrets).map((name) => [name, newId()])),
  chatId: groupChatIdOf(newId()),
});

/** Every field that names something is pointed at these ids. */
function aimedAt(ids: typeof secrets): Record<string, unknown> {
  const { userId, deviceId, groupId } = ids;
  const envelope = [deviceId, Buffer.alloc(64)];
  return {
    ...ids,
    ...Object.fromEntries(
      ['senderId', 'firstId', 'secondId', 'actorId'].map((name) => [name, userId]),
    ),
    userIds: [userId],
    chosenIds: [userId],
    deviceIds: [deviceId],
    groupIds: [groupId],
    envelope,
    envelopes: [envelope],
    // A route that calls out is given the test's own server.
    baseUrl: firm.server.url,
  };
}

function inputFor({ params, query, body }, ids: typeof secrets) {
  const parts = Object.entries({ params, query, body }).filter(([, schema]) => schema);
  return sampleInput(z.object(Object.fromEntries(parts)), aimedAt(ids));
}

/** A fresh one each time, because one of the routes signs out. */
const tokenOf = (device: SeededDevice) =>
  firm.server.services.database.write(device.workspaceId, (write) => issueToken(write, device));

async function answerTo(token: string | undefined, { endpoint }, ids = secrets) {
  const response = await apiAt(firm.server.url, token).fetch(endpoint, inputFor(endpoint, ids));
  return { status: response.status, body: await response.json() };
}

/** What the strangers must not be able to alter. */
async function victimState() {
  const { database, walls } = firm.server.services;
  const { id: workspaceId } = firm.workspace;
  const deviceIds = [firm.ana.deviceId, firm.cleo.deviceId];
  const { people, groups, policy } = await walls.current(workspaceId);
  await victim.socket.settle();
  return {
    people: people.getAll([firm.ana.userId, firm.cleo.userId]),
    groups: groups.values(),
    policy,
    mail: await database.read
      .selectFrom('mail')
      .select(['deviceId', 'seq'])
      .where('deviceId', 'in', deviceIds)
      .orderBy('seq')
      .execute(),
    frames: victim.socket.frames.filter(({ event }) => event !== 'reply').length,
  };
}

test('every route and socket event declares a rule, and nothing is served outside the table', () => {
  expect([...registered].sort()).toEqual(ROUTES.map(nameOf).sort());
  const misdeclared = ROUTES.filter(({ access, endpoint: { path } }) => {
    if (path.startsWith('/admin')) return access !== 'admin';
    return access === 'public' ? !MAY_BE_PUBLIC.test(path) : !SIGNED_IN_RULES.includes(access);
  });
  expect(misdeclared.map(nameOf)).toEqual([]);
  expect(events.filter(([, { access }]) => !FRAME_ACCESS_RULES.includes(access))).toEqual([]);
});

test.each(guarded)(
  '%s refuses the signed out, the suspended and, if for admins, members',
  async (_, route) => {
    expect((await answerTo(undefined, route)).body.code).toBe('unauthenticated');
    expect((await answerTo(await tokenOf(firm.ben), route)).body.code).toBe('account_suspended');
    if (route.access === 'admin')
      expect((await answerTo(firm.cleo.token, route)).body.code).toBe('forbidden');
  },
);

test.each(events)(
  '%s gets nowhere without a hello, which a suspended member is refused',
  async (event, { request }) => {
    const frame = { ...(sampleInput(request.fields, aimedAt(secrets)) as object), event };
    const socket = await RawSocket.open(firm.server.url);
    expect(await outcomeOf(socket.sendFrame(frame))).toBe('unauthenticated');
    expect(await outcomeOf(RawSocket.connect(firm.server.url, await tokenOf(firm.ben)))).toBe(
      'account_suspended',
    );
    await socket.close();
  },
);

describe.each([
  ['an outsider', () => firm.otto],
  ["another workspace's admin", () => rival.officer],
])('%s cannot tell real ids from invented ones, or touch what they name:', (_, stranger) => {
  const namesSomething = (input: unknown) =>
    Object.values(secrets).some((id) => JSON.stringify(input).includes(id));

  test.each(guarded)('%s', async (_, route) => {
    const before = await victimState();
    const real = await answerTo(await tokenOf(stranger()), route);
    expect(real.status).toBeLessThan(500);
    for (const id of Object.values(secrets)) expect(JSON.stringify(real.body)).not.toContain(id);
    if (namesSomething(inputFor(route.endpoint, secrets))) {
      expect(real.body.code).not.toBe('invalid_request');
      expect(real).toEqual(await answerTo(await tokenOf(stranger()), route, invented()));
    }
    expect(await victimState()).toEqual(before);
  });

  test.each(events)('%s', async (event, { request, access }) => {
    const before = await victimState();
    const device = stranger();
    const socket = await RawSocket.connect(firm.server.url, await tokenOf(device));
    async function answer(ids: typeof secrets, isDirect: boolean) {
      const chatId = isDirect ? between(device, { ...device, userId: ids.userId }) : ids.chatId;
      const { bytes: entry } = await rosterOf(
        device,
        [device, { ...firm.ana, userId: ids.userId }],
        { workspaceId: device.workspaceId, chatId: ids.chatId },
      );
      const fields = sampleInput(request.fields, { ...aimedAt(ids), chatId, entry }) as object;
      const reply = socket.sendFrame({ ...fields, event });
      const refusal = await refusalOf(reply);
      return {
        ...refusal,
        result:
          access === 'connection' || event === 'call.history'
            ? null
            : await reply.catch(() => null),
      };
    }
    const takesDirect = request.fields.shape.chatId !== groupChatId;
    for (const isDirect of [false, takesDirect]) {
      const real = await answer(secrets, isDirect);
      expect(real.code).not.toMatch(/invalid_request|internal/);
      expect(real).toEqual(await answer(invented(), isDirect));
    }
    await socket.close();
    expect(await victimState()).toEqual(before);
  });
});
