import { RING_GRACE_MS, RING_TIMEOUT_MS } from '@bulkhead/protocol/limits/calls';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import type { ScriptedDevice } from './scriptedDevice.ts';
import { FAIR, GROUP_CHAT, hears, Simulation } from './simulation.ts';

const DEVICES = ['ann', 'ann', 'bob', 'bob', 'cat', 'dan'];
const RUNS = Number(process.env.CALL_PROPERTY_RUNS ?? 120);
/** Longer than every time-out laid end to end. */
const SETTLE_MS = 150_000;

const device = fc.nat(DEVICES.length - 1);
const person = fc.nat(new Set(DEVICES).size - 1);
const action = fc.record({
  kind: fc.constantFrom(
    ...(['call', 'call', 'conference', 'cross', 'add', 'add', 'join'] as const),
    ...(['accept', 'accept', 'accept', 'accept', 'hangUp', 'toggleNetwork', 'restart'] as const),
  ),
  device,
  person,
  pauseMs: fc.constantFrom(0, 5, 30, 200, 200, 2500, 2500, 20_000, 65_000),
});
const delay = fc.constantFrom(1, 10, 10, 10, 40, 40, 300, 4000);
const fate = fc.oneof(
  { weight: 12, arbitrary: fc.tuple(delay) },
  { weight: 1, arbitrary: fc.constant([]) },
  { weight: 1, arbitrary: fc.tuple(delay, delay) },
);
const scenario = fc.record({
  actions: fc.array(action, { minLength: 4, maxLength: 24, size: 'max' }),
  fates: fc.array(fate, { minLength: 31, maxLength: 97 }),
});

type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never;

const isInCall = ({ calls }: ScriptedDevice) =>
  (calls.current.get()?.status ?? 'incoming') !== 'incoming';

/** Prefers a device for which the action makes sense, so that few actions are wasted. */
function pick(devices: ScriptedDevice[], index: number, fits: (one: ScriptedDevice) => boolean) {
  const fitting = devices.filter(fits);
  return fitting[index % fitting.length] ?? devices[index]!;
}

/** Returns the devices whose owner asked to talk. */
function act({ devices, userIds }: Simulation, { kind, device, person }: Action) {
  const actor = devices[device]!;
  const others = userIds.filter((userId) => userId !== actor.me.userId);
  const peerId = others[person % others.length]!;
  switch (kind) {
    case 'call':
      void actor.calls.start([peerId]);
      return [actor];
    case 'conference':
      void actor.calls.start(others, GROUP_CHAT);
      return [actor];
    case 'cross': {
      const peer = devices.find(({ me }) => me.userId === peerId)!;
      void actor.calls.start([peerId]);
      void peer.calls.start([actor.me.userId]);
      return [actor, peer];
    }
    case 'accept': {
      const rung = pick(devices, device, ({ calls }) => calls.current.get()?.status === 'incoming');
      void rung.calls.accept(rung.calls.current.get()?.callId ?? '');
      return [rung];
    }
    case 'join': {
      const late = pick(devices, device, ({ calls }) => calls.ongoing.get().length > 0);
      void late.calls.accept(late.calls.ongoing.get()[0]?.callId ?? '');
      return [late];
    }
    case 'add':
      pick(devices, device, isInCall)
        .calls.add([userIds[person]!])
        .catch(() => undefined);
      return [];
    case 'hangUp':
      pick(devices, device, ({ calls }) => calls.current.get() !== null).calls.hangUp();
      return [];
    case 'toggleNetwork':
      actor.connection.set(actor.connection.get() === 'online' ? 'offline' : 'online');
      return [];
    case 'restart':
      actor.restart();
      return [];
  }
}

/** Checks, as time passes, what must hold at every moment. */
class Watch {
  readonly #simulation: Simulation;
  readonly #ringingSince = new Map<ScriptedDevice, { callId: string; since: number }>();
  readonly #consenting = new Set<ScriptedDevice>();

  constructor(simulation: Simulation) {
    this.#simulation = simulation;
  }

  async perform(step: Action) {
    for (const asker of act(this.#simulation, step)) this.#consenting.add(asker);
    // Someone may be rung again within one pause, which starts their minute afresh.
    if (step.kind === 'add' || step.kind === 'restart') this.#ringingSince.clear();
    await this.wait(step.pauseMs);
  }

  async wait(ms: number) {
    const { time, devices } = this.#simulation;
    let left = ms;
    do {
      await time.advance(Math.min(left, 5000));
      devices.forEach((one) => this.#check(one));
    } while ((left -= 5000) > 0);
  }

  #check(one: ScriptedDevice) {
    const call = one.calls.current.get();
    const { now } = this.#simulation.time;
    if (!isInCall(one)) this.#consenting.delete(one);
    expect(one.faults).toEqual([]);
    if (one.media.microphoneOpen) expect(this.#consenting.has(one), 'asked to talk').toBe(true);
    if (call?.status !== 'incoming') return void this.#ringingSince.delete(one);
    const ring = this.#ringingSince.get(one);
    if (ring?.callId !== call.callId) this.#ringingSince.set(one, { ...call, since: now });
    else expect(now - ring.since).toBeLessThanOrEqual(RING_TIMEOUT_MS + 3 * RING_GRACE_MS);
  }
}

async function reconnectAll({ devices, time }: Simulation) {
  for (const { connection } of devices) connection.set('offline');
  for (const { connection } of devices) connection.set('online');
  await time.advance(1000);
}

test('with lost, late, duplicated and crossed events, nobody rings forever, no microphone stays open and histories agree', async () => {
  const seen = new Set<string>();
  await fc.assert(
    fc.asyncProperty(scenario, async ({ actions, fates }) => {
      const simulation = new Simulation(DEVICES);
      const { devices, history } = simulation;
      const watch = new Watch(simulation);
      await watch.wait(100);
      let messages = 0;
      simulation.weather = () => fates[messages++ % fates.length]!;
      for (const step of actions) await watch.perform(step);

      simulation.weather = FAIR;
      for (const { connection } of devices) connection.set('online');
      await watch.wait(SETTLE_MS);
      const talking = devices.filter(({ calls }) => calls.current.get() !== null);
      for (const listener of talking) {
        expect(listener.calls.current.get()).toMatchObject({ status: 'connected', verified: true });
        for (const speaker of devices.filter((other) => other !== listener)) {
          const together =
            speaker.calls.current.get()?.callId === listener.calls.current.get()!.callId;
          expect(hears(listener, speaker)).toBe(together);
        }
      }
      if (talking.length > 2) seen.add('several talking');

      for (const { calls } of talking) calls.hangUp();
      await watch.wait(1000);
      expect(simulation.liveCalls).toEqual([]);
      await reconnectAll(simulation);
      for (const { calls, media, me } of devices) {
        expect(calls.current.get()).toBeNull();
        expect(calls.ongoing.get()).toEqual([]);
        expect(media.phase).toEqual({ kind: 'idle' });
        expect(media.meshes.size).toBe(0);
        const records = calls.history.get()!.map(({ seen, ...record }) => [record.callId, record]);
        expect(new Map(records)).toEqual(history.get(me.userId));
      }
      const records = [...history.values()].flatMap((byCall) => [...byCall.values()]);
      for (const { callId, outcome, mode, durationMs } of records) {
        seen.add(outcome);
        if (outcome !== 'completed') continue;
        const talkers = records.filter(
          (other) => other.callId === callId && other.outcome === outcome,
        );
        expect(talkers.length).toBeGreaterThan(1);
        if (mode === 'one_to_one')
          expect(talkers.map((one) => one.durationMs)).toEqual([durationMs, durationMs]);
      }
    }),
    { numRuns: RUNS, seed: Number(process.env.CALL_PROPERTY_SEED ?? 4) },
  );
  expect([...seen].sort()).toEqual([
    'busy',
    'cancelled',
    'completed',
    'declined',
    'missed',
    'several talking',
    'unanswered',
  ]);
}, 600_000);
