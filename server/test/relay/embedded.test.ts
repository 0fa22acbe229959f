import {
  MAX_ALLOCATIONS_PER_PERSON,
  MAX_RELAY_STRANGERS,
  MAX_RELAYED_BYTES_PER_SECOND,
  RELAY_ACCESS_LIFETIME_MS,
  RELAY_IDLE_MS,
} from '@bulkhead/protocol/limits/media';
import type { RelayAccess } from '@bulkhead/protocol/relay';
import * as fc from 'fast-check';
import { wire } from 'turn-server';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { systemClock, type Clock } from '../../src/clock.ts';
import { startRelay, type Relay } from '../../src/relay/index.ts';
import { probeRelay, probeRelayPort } from '../../src/relay/probe.ts';
import { Switchboard } from '../../src/relay/switchboard.ts';
import { connectTurnClient, type TurnClient } from '../../src/relay/turnClient.ts';
import { startBystander } from './bystander.ts';

let now: number;
let sweep: () => void;
let relay: Relay;
let clients: TurnClient[];

beforeEach(async () => {
  now = Date.now();
  clients = [];
  const clock: Clock = {
    now: () => now,
    after(_ms, callback) {
      sweep = callback;
      return () => undefined;
    },
  };
  const settings = { kind: 'embedded', publicHost: 'bulkhead.localhost', port: 0 } as const;
  relay = await startRelay(settings, { clock, log: console });
});

afterEach(async () => {
  for (const client of clients) await client.close();
  await relay.close();
});

const access = (userId: string, callId = 'call') =>
  relay.issue({ workspaceId: 'workspace', callId, userId });

async function join(login: RelayAccess) {
  const client = await connectTurnClient(login.urls[0]!, login, AbortSignal.timeout(60_000));
  clients.push(client);
  const address = await client.allocate();
  await client.permit(address);
  const received: string[] = [];
  client.onData((_peer, payload) => received.push(Buffer.from(payload).toString()));
  return {
    client,
    address,
    received,
    /** Resolves once the relay has dealt with the packet, as it keeps each sender's order. */
    async say(to: typeof address, text: string) {
      client.send(to, Buffer.from(text));
      await client.permit(address);
    },
  };
}

test('the probe passes a packet through the relay and gives its addresses back', async () => {
  const login = access('ada');
  expect(login.urls).toEqual([expect.stringMatching(/^turn:127\.0\.0\.1:\d+\?transport=udp$/)]);
  expect(await probeRelay(login, 30_000)).toEqual([
    { url: login.urls[0], ok: true, problem: null },
  ]);
  expect(await probeRelayPort(login.urls[0]!, 30_000)).toMatchObject({ ok: true });
  expect(relay.allocations()).toBe(0);
});

test('the probe says so when nothing answers', async () => {
  const silent = await startBystander('127.0.0.1');
  onTestFinished(silent.close);
  const url = `turn:127.0.0.1:${silent.address.port}?transport=udp`;
  expect(await probeRelayPort(url, 200)).toEqual({ url, ok: false, problem: 'no answer' });
});

test('credentials name neither the person nor the call', () => {
  expect(access('ada', 'board-meeting').username).toMatch(/^\d+:[\da-f]{20}-[\da-f]{20}$/);
});

test('a wrong password, or an extended expiry, gets no address', async () => {
  const login = access('ada');
  await expect(join({ ...login, credential: 'guess' })).rejects.toThrow('401');
  await expect(join({ ...login, username: `9${login.username}` })).rejects.toThrow('401');
  expect(relay.allocations()).toBe(0);
});

test('expired credentials get no new address, but a long call keeps the one it has', async () => {
  const login = access('ada');
  const [ada, ben] = [await join(login), await join(access('ben'))];
  now += RELAY_ACCESS_LIFETIME_MS;
  await expect(join(login)).rejects.toThrow('401');
  await ada.say(ben.address, 'still here');
  await expect.poll(() => ben.received).toEqual(['still here']);
});

test('nothing is forwarded to a real port, or into another call', async () => {
  const bystander = await startBystander('127.0.0.1');
  onTestFinished(bystander.close);
  const [ada, ben] = [await join(access('ada')), await join(access('ben'))];
  const outsider = await join(access('cleo', 'another call'));

  await expect(ada.client.permit(bystander.address)).rejects.toThrow('403');
  await ada.say(bystander.address, 'to a real port');
  await outsider.say(ben.address, 'from another call');
  await ada.say(ben.address, 'from this call');

  await expect.poll(() => ben.received).toEqual(['from this call']);
  expect(bystander.received).toEqual([]);
});

test('an allocation carries only so many bytes a second', async () => {
  const [ada, ben] = [await join(access('ada')), await join(access('ben'))];
  const allowed = MAX_RELAYED_BYTES_PER_SECOND / 1000;
  for (let sent = 0; sent < allowed + 5; sent++) await ada.say(ben.address, 'x'.repeat(1000));
  now += 1000;
  await ada.say(ben.address, 'next second');
  await expect.poll(() => ben.received.at(-1)).toBe('next second');
  expect(ben.received).toHaveLength(allowed + 1);
});

test('one person cannot take every address, and gets one again after giving one back', async () => {
  for (let taken = 0; taken < MAX_ALLOCATIONS_PER_PERSON; taken++) await join(access('ada'));
  await expect(join(access('ada'))).rejects.toThrow('508');
  await join(access('ben'));
  await clients.shift()!.close();
  await join(access('ada'));
});

test('an address left behind is freed, and one in use is kept', async () => {
  const [ada] = [await join(access('ada')), await join(access('ben'))];
  now += RELAY_IDLE_MS;
  await ada.say(ada.address, 'alive');
  sweep();
  expect(relay.allocations()).toBe(1);
});

test('noise and unanswered challenges get no address and throw nothing', async () => {
  const switchboard = new Switchboard('secret', systemClock, () => undefined);
  const request = () =>
    wire.encode_message({ method: 3, cls: wire.CLASS.REQUEST, attributes: [] }).buf;
  await fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200 }), fc.boolean(), (noise, framed) => {
      const packet = Buffer.concat(framed ? [request(), noise] : [noise]);
      if (framed) packet.writeUInt16BE(noise.length, 2);
      switchboard.receive(packet, { ip: '127.0.0.1', port: 1 });
    }),
    { numRuns: 2000 },
  );
  for (let port = 2; port < 2 * MAX_RELAY_STRANGERS; port++) {
    switchboard.receive(request(), { ip: '127.0.0.1', port });
  }
  expect(switchboard.allocations).toBe(0);
  expect(switchboard.strangers).toBe(MAX_RELAY_STRANGERS);
});

test.each(Object.entries(wire.CLASS))(
  'an unsigned Allocate of class %s gets no address',
  (_, cls) => {
    const switchboard = new Switchboard('secret', systemClock, () => undefined);
    const attributes = [
      { type: wire.ATTR.REQUESTED_TRANSPORT, value: 17 },
      { type: wire.ATTR.USERNAME, value: access('ada').username },
    ];
    switchboard.receive(wire.encode_message({ method: 3, cls, attributes }).buf, {
      ip: '127.0.0.1',
      port: 1,
    });
    expect(switchboard.allocations).toBe(0);
  },
);
