/** A participant who knows the call's secret, and says anything that a signal can. */
import { callSignal, type CallSignal } from '@bulkhead/protocol/callSignals';
import { pack, unpack } from '@bulkhead/protocol/framing';
import { MAX_CALL_GUESTS, MAX_LINK_RESTARTS_PER_STAY } from '@bulkhead/protocol/limits/calls';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { describePeer } from '../../src/calls/media/description.ts';
import { linkSignal, parseMessage } from '../../src/calls/media/linkMessages.ts';
import { idOf, type ScriptedDevice } from '../calls/scriptedDevice.ts';
import { GROUP_CHAT, Simulation } from '../calls/simulation.ts';
import { absurd, damaged, runs, SEED } from './generators.ts';

const signalsOf = (device: ScriptedDevice): CallSignal[] =>
  device.requests.flatMap(({ event, ciphertext }) =>
    event === 'call.signal' ? unpack(callSignal, ciphertext as Uint8Array) : [],
  );

async function conference() {
  const simulation = new Simulation(['ann', 'bob', 'eve']);
  const [ann, bob, eve] = simulation.devices as [ScriptedDevice, ScriptedDevice, ScriptedDevice];
  await ann.calls.start([bob.me.userId, eve.me.userId], GROUP_CHAT);
  await simulation.time.advance(1000);
  const { callId } = ann.calls.current.get()!;
  for (const { calls } of [bob, eve]) await calls.accept(callId);
  await simulation.time.advance(1000);
  return { simulation, ann, bob, eve, callId };
}

test(`no signal disturbs the others, or makes a device open links without end (SEED=${SEED})`, async () => {
  const property = fc.asyncProperty(fc.integer(), async (seed) => {
    const { simulation, ann, bob, eve, callId } = await conference();
    const [mesh] = bob.media.meshes;
    let opened = 0;
    const connect = mesh!.connect.bind(mesh);
    mesh!.connect = (deviceId) => (opened++, connect(deviceId));

    const { challenge } = signalsOf(bob).find(({ type }) => type === 'knock') as {
      challenge: string;
    };
    const welcome = {
      ...signalsOf(ann).find(({ type }) => type === 'welcome'),
      challenge,
      identities: [{ userId: ann.me.userId, identityKey: new Uint8Array(32).fill(1) }],
    };
    const valid = [...signalsOf(eve), welcome, welcome, { type: 'repair' }];
    const strangers = Array.from({ length: MAX_CALL_GUESTS }, (_, index) =>
      idOf(`stranger${index}`),
    );
    const known = [...simulation.userIds, GROUP_CHAT, challenge, ...strangers];
    const plaintext = fc.oneof(
      { weight: 6, arbitrary: absurd(valid, known).map(pack) },
      { weight: 1, arbitrary: fc.constantFrom(...valid.map(pack)).chain(damaged) },
    );
    for (const ciphertext of await fc.sample(plaintext, { seed, numRuns: 300 })) {
      bob.hear({ event: 'call.signal', callId, ...eve.me, ciphertext });
    }
    await simulation.time.advance(3000);

    ann.media.speak('tone');
    expect(bob.media.played).toEqual([{ from: ann.me.deviceId, sound: 'tone' }]);
    expect(bob.calls.current.get()?.participants).toHaveLength(2);
    expect(opened).toBeLessThanOrEqual(MAX_LINK_RESTARTS_PER_STAY);
    expect(simulation.devices.flatMap(({ faults }) => faults)).toEqual([]);
    for (const { calls } of simulation.devices) calls.close();
  });
  await fc.assert(property, { ...runs(6), endOnFailure: true });
});

test(`no link signal adds a line to a session description (SEED=${SEED})`, async () => {
  const valid = {
    ufrag: 'abcd',
    password: 'a'.repeat(24),
    fingerprint: Array(32).fill('AB').join(':'),
    generation: 0,
    candidates: ['candidate:1 1 udp 100 203.0.113.1 50000 typ relay raddr 0.0.0.0 rport 0'],
    heard: false,
  };
  const linesFor = (peer: typeof valid) =>
    describePeer({ peer, setup: 'active', audio: 'pair', version: 1 }).split(/[\r\n]/).length;
  const text = JSON.stringify(valid);
  const insert = fc.constantFrom('\\r\\n', '\\n', ' ', '\\u0000', '\\u2028', '\\u0085', '1', 'é');
  const bodies = fc.oneof(
    absurd([valid]).map((signal) => JSON.stringify(signal)),
    fc
      .tuple(fc.nat(text.length), insert)
      .map(([at, extra]) => text.slice(0, at) + extra + text.slice(at)),
  );
  const property = fc.property(bodies, (body) => {
    const signal = parseMessage(linkSignal, body);
    if (!signal) return;
    expect(linesFor(signal)).toBe(linesFor(valid));
    for (const candidate of signal.candidates)
      expect(candidate).toMatch(/^[ -~]* typ relay( [ -~]*)?$/);
  });
  await fc.assert(property, runs(3000));
});
