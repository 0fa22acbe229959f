/** What takes minutes, on virtual time. */
import * as limits from '@bulkhead/protocol/limits/calls';
import { expect, test } from 'vitest';
import { GROUP_CHAT, hears, Simulation } from './simulation.ts';

async function conferenceOf(...names: string[]) {
  const simulation = new Simulation(names);
  const { devices, time, userIds } = simulation;
  await devices[0].calls.start(userIds.slice(1), GROUP_CHAT);
  await time.advance(500);
  for (const { calls } of devices.slice(1)) await calls.accept(calls.current.get().callId);
  await time.advance(500);
  return simulation;
}

test('a call that loses its link says so, and comes back with its timer running', async () => {
  const { devices, time } = await conferenceOf('ann', 'bob');
  const [ann, bob] = devices;
  const { talkingSince } = ann.calls.current.get();
  bob.media.setOnline(false);
  await time.advance(limits.RECONNECT_TIMEOUT_MS - 1000);
  expect(ann.calls.current.get()).toMatchObject({ status: 'reconnecting', verified: false });
  bob.media.setOnline(true);
  await time.advance(60_000);
  expect(ann.calls.current.get()).toMatchObject({ status: 'connected', talkingSince });
  expect(hears(ann, bob)).toBe(true);
});

test('a failed link is shown by name, its person gives up, and the rest carry on', async () => {
  const { devices, time } = await conferenceOf('ann', 'bob', 'cat');
  const [ann, bob, cat] = devices;
  cat.media.setOnline(false);
  cat.connection.set('offline');
  await time.advance(limits.LINK_FAILED_AFTER_MS + 1000);
  expect(ann.calls.current.get().participants).toMatchObject([
    { userId: bob.me.userId, status: 'connected' },
    { userId: cat.me.userId, status: 'failed' },
  ]);
  await time.advance(limits.SEAT_LEASE_MS);
  expect(cat.calls.ended.get()).toMatchObject({ reason: 'connection_lost' });
  expect(cat.media.microphoneOpen).toBe(false);
  expect(ann.calls.current.get()).toMatchObject({ verified: true, participants: [{}] });
  expect(hears(ann, bob)).toBe(true);
});

test('audio carries on for as long as the links do, without the server', async () => {
  const { devices, time } = await conferenceOf('ann', 'bob');
  for (const { connection } of devices) connection.set('offline');
  await time.advance(30_000);
  expect(hears(devices[0], devices[1])).toBe(true);
  for (const { connection } of devices) connection.set('online');
  await time.advance(3_600_000);
  expect(hears(devices[0], devices[1])).toBe(true);
});

test('an app that restarts while it rings can still answer', async () => {
  const { devices, time } = new Simulation(['ann', 'bob']);
  const [ann, bob] = devices;
  await ann.calls.start([bob.me.userId]);
  await time.advance(500);
  bob.restart();
  await time.advance(500);
  await bob.calls.accept(bob.calls.current.get().callId);
  await time.advance(500);
  expect(hears(ann, bob)).toBe(true);
});

test('a decline made offline reaches the caller once the device is back', async () => {
  const { devices, time } = new Simulation(['ann', 'bob']);
  const [ann, bob] = devices;
  await ann.calls.start([bob.me.userId]);
  await time.advance(500);
  bob.connection.set('offline');
  bob.calls.hangUp();
  await time.advance(5000);
  bob.connection.set('online');
  await time.advance(500);
  expect(bob.calls.current.get()).toBeNull();
  expect(ann.calls.ended.get()).toMatchObject({ reason: 'declined' });
});

test('dialling a conference that rings here joins it on new links', async () => {
  const simulation = new Simulation(['ann', 'bob']);
  const [ann, bob] = simulation.devices;
  await ann.calls.start([bob.me.userId], GROUP_CHAT);
  await simulation.time.advance(500);
  const ringingStay = simulation.liveCalls[0].seats[1].stay;
  await bob.calls.start([ann.me.userId], GROUP_CHAT);
  await simulation.time.advance(500);
  expect(simulation.liveCalls[0].seats[1].stay).not.toBe(ringingStay);
  expect(hears(ann, bob)).toBe(true);
});
