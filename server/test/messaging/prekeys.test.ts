import { randomBytes } from 'node:crypto';
import {
  LOW_ONE_TIME_PREKEYS,
  MAX_ONE_TIME_PREKEYS,
  MAX_PREKEY_BYTES,
} from '@bulkhead/protocol/limits/messages';
import {
  ONE_TIME_PREKEYS_PER_CLAIMANT,
  PREKEY_CLAIM_WINDOW_MS,
} from '@bulkhead/protocol/limits/traffic';
import { claimPrekeys, uploadPrekeys } from '@bulkhead/protocol/people';
import { expect, test } from 'vitest';
import { newId } from '../../src/secrets.ts';
import { type Client, connect, openOffice, useServer } from './office.ts';

const server = useServer();
const office = () => openOffice(server(), { groups: { legal: ['alice', 'bob', 'carol'] } });
const prekeys = (length: number) =>
  Array.from({ length }, () => ({ id: newId(), bytes: randomBytes(MAX_PREKEY_BYTES) }));
const claim = async (by: Client, { deviceId }: Client) =>
  (await by.call(claimPrekeys, { body: { deviceIds: [deviceId] } })).prekeys[0]!.prekey.id;
const claimMany = (length: number, by: Client, of: Client) =>
  Promise.all(Array.from({ length }, () => claim(by, of)));

test('each one-time prekey is given out once, even if its upload is repeated, and then the fallback', async () => {
  const { alice, bob } = await office();
  const [fallback, ...oneTime] = prekeys(4);
  const upload = () => bob.call(uploadPrekeys, { body: { fallback, oneTime } });
  expect(await upload()).toEqual({ oneTimeCount: 3 });
  const ids = await claimMany(2, alice, bob);
  expect(await upload()).toEqual({ oneTimeCount: 1 });
  ids.push(...(await claimMany(3, alice, bob)));
  expect(ids.toSorted()).toEqual([...oneTime, fallback!, fallback!].map(({ id }) => id).toSorted());
});

test('a device learns its stock on connecting and when it runs low, and cannot exceed the full stock', async () => {
  const { alice, bob } = await office();
  await bob.call(uploadPrekeys, { body: { oneTime: prekeys(LOW_ONE_TIME_PREKEYS + 1) } });
  await connect(server(), bob);
  expect(bob.socket.greeting.oneTimePrekeys).toBe(LOW_ONE_TIME_PREKEYS + 1);
  await claimMany(2, alice, bob);
  expect(await bob.socket.waitForLive('prekeys.low')).toMatchObject([
    { oneTimePrekeys: LOW_ONE_TIME_PREKEYS - 1 },
  ]);
  const [fallback, ...oneTime] = prekeys(MAX_ONE_TIME_PREKEYS + 1);
  expect(await bob.call(uploadPrekeys, { body: { fallback, oneTime } })).toEqual({
    oneTimeCount: MAX_ONE_TIME_PREKEYS,
  });
});

test('one colleague cannot use up a device’s prekeys', async () => {
  const { alice, bob, carol } = await office();
  await bob.call(uploadPrekeys, { body: { oneTime: prekeys(MAX_ONE_TIME_PREKEYS) } });
  const ids = await claimMany(MAX_ONE_TIME_PREKEYS, alice, bob);
  expect(ids.filter((id) => id !== bob.fallbackPrekey.id)).toHaveLength(
    ONE_TIME_PREKEYS_PER_CLAIMANT,
  );
  expect(await claim(carol, bob)).not.toBe(bob.fallbackPrekey.id);
  await claim(alice, carol);
  await server().advance(PREKEY_CLAIM_WINDOW_MS);
  expect(await claim(alice, bob)).not.toBe(bob.fallbackPrekey.id);
});
