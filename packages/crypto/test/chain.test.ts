import { MAX_CHAIN_ENTRIES } from '@bulkhead/protocol/limits/accounts';
import { MAX_DEVICES_PER_PERSON } from '@bulkhead/protocol/limits/messages';
import { id } from '@bulkhead/protocol/values';
import { expect, test } from 'vitest';
import { encodeChainEntry } from '../src/devices/chainEntry.ts';
import * as bulkhead from '../src/index.ts';
import { chainHead, devicesAtHead, extendChain, liveDevices, verifyChain } from '../src/index.ts';
import type { ChainState, DeviceKeys, ReportedRevocation } from '../src/index.ts';
import { appendSignature } from '../src/signatures.ts';
import { flipped, newPerson, primitives, refuses } from './support/fixtures.ts';

const newDevice = () => bulkhead.generateDeviceKeys(primitives);
const ids = (devices: { id: string }[] | null) => devices?.map((device) => device.id);

async function add(state: ChainState, signer: DeviceKeys, revoked: ReportedRevocation[] = []) {
  const device = await newDevice();
  const change = { kind: 'add', device } as const;
  return { device, ...(await bulkhead.appendToChain(primitives, state, signer, change, revoked)) };
}

const revoke = (state: ChainState, signer: DeviceKeys, deviceId: string) =>
  bulkhead.appendToChain(primitives, state, signer, { kind: 'revoke', deviceId });

/** An addition that claims to be from `signerId`, made without the builder's checks. */
async function forgedAddition(state: ChainState, signerId: string, actual: DeviceKeys) {
  const { length: index, hash: previousHash } = chainHead(state);
  const device = await newDevice();
  const body = encodeChainEntry({ kind: 'add', device, index, previousHash, signerId });
  return appendSignature(primitives, actual.signingSecret, 'device chain', body);
}

test('a chain tells which devices it held at each of its heads', async () => {
  const ann = await newPerson();
  const tablet = await add(ann.chain, ann.device);
  const revoked = await revoke(tablet.state, tablet.device, ann.device.id);
  const state = await verifyChain(primitives, ann.owner, [
    ann.genesis,
    tablet.entry,
    revoked.entry,
  ]);
  expect(state).toEqual(revoked.state);
  expect(state.hashes.map((hash) => ids(devicesAtHead(state, hash)))).toEqual([
    [ann.device.id],
    [ann.device.id, tablet.device.id],
    [tablet.device.id],
  ]);
  expect(devicesAtHead(state, new Uint8Array(32))).toBeNull();
  expect(ids(liveDevices(ann.chain))).toEqual([id.parse(ann.device.id)]);
});

test('a chain is bound to its workspace and its person', async () => {
  const { owner, genesis } = await newPerson();
  for (const other of [{ userId: 'another' }, { workspaceId: 'another' }]) {
    await refuses(verifyChain(primitives, { ...owner, ...other }, [genesis]), 'wrong_context');
  }
  await refuses(verifyChain(primitives, owner, [flipped(genesis, -70)]), 'bad_signature');
});

test('a rollback, a fork, a gap and a changed identity are told apart', async () => {
  const ann = await newPerson();
  const [pinned, rival] = [await add(ann.chain, ann.device), await add(ann.chain, ann.device)];
  const afterRival = await add(rival.state, ann.device);
  const impostor = await newPerson(ann.userId);
  const served = (...entries: Uint8Array[]) =>
    verifyChain(primitives, ann.owner, entries, { pinned: pinned.state });
  expect(await served(ann.genesis, pinned.entry)).toEqual(pinned.state);
  await refuses(served(ann.genesis), 'rollback');
  await refuses(served(), 'rollback');
  await refuses(served(ann.genesis, rival.entry, afterRival.entry), 'fork');
  await refuses(served(impostor.genesis), 'identity_changed');

  await refuses(extendChain(primitives, pinned.state, [pinned.entry]), 'rollback');
  await refuses(extendChain(primitives, pinned.state, [rival.entry]), 'fork');
  await refuses(extendChain(primitives, pinned.state, [afterRival.entry]), 'fork');
  await refuses(extendChain(primitives, ann.chain, [afterRival.entry]), 'gap');
  await refuses(extendChain(primitives, ann.chain, [impostor.genesis]), 'identity_changed');
});

test('the server cannot inject a device', async () => {
  const { chain, device } = await newPerson();
  const server = await newDevice();
  const claiming = async (signerId: string) =>
    extendChain(primitives, chain, [await forgedAddition(chain, signerId, server)]);
  await refuses(claiming(server.id), 'unknown_signer');
  await refuses(claiming(device.id), 'bad_signature');
});

test('a revoked device signs nothing more and cannot come back', async () => {
  const ann = await newPerson();
  const tablet = await add(ann.chain, ann.device);
  const { state } = await revoke(tablet.state, tablet.device, tablet.device.id);
  await refuses(add(state, tablet.device), 'revoked_signer');
  await refuses(revoke(state, ann.device, tablet.device.id), 'not_allowed');
  const again = { kind: 'add', device: tablet.device } as const;
  await refuses(bulkhead.appendToChain(primitives, state, ann.device, again), 'not_allowed');
});

test("an admin's revocation voids what the device signs afterwards, and nothing earlier", async () => {
  const ann = await newPerson();
  const before = await add(ann.chain, ann.device);
  const after = await add(before.state, ann.device);
  const revoked = [{ deviceId: ann.device.id, chainLength: 2 }];
  const state = await verifyChain(primitives, ann.owner, [ann.genesis, before.entry], { revoked });
  expect(ids(liveDevices(state, revoked))).toEqual([before.device.id]);
  await refuses(extendChain(primitives, state, [after.entry], revoked), 'revoked_signer');
});

test('a sixth device is refused, unless it replaces one that an admin revoked', async () => {
  const ann = await newPerson();
  let state = ann.chain;
  for (let i = 1; i < MAX_DEVICES_PER_PERSON; i++) ({ state } = await add(state, ann.device));
  await refuses(add(state, ann.device), 'too_many_devices');
  const revoked = [{ deviceId: state.devices[2]!.id, chainLength: state.hashes.length }];
  ({ state } = await add(state, ann.device, revoked));
  expect(liveDevices(state, revoked)).toHaveLength(MAX_DEVICES_PER_PERSON);
});

test('a chain too long for another device still has room to revoke the last', async () => {
  const ann = await newPerson();
  let state = ann.chain;
  while (state.hashes.length < MAX_CHAIN_ENTRIES - 1) {
    const added = await add(state, ann.device);
    ({ state } = await revoke(added.state, ann.device, added.device.id));
  }
  await refuses(add(state, ann.device), 'too_many_devices');
  ({ state } = await revoke(state, ann.device, ann.device.id));
  expect(state.hashes).toHaveLength(MAX_CHAIN_ENTRIES);
});

test('a sign-in proof holds only for its challenge and both of its keys', async () => {
  const [device, other] = [await newDevice(), await newDevice()];
  const challenge = primitives.randomBytes(32);
  const proof = await bulkhead.signChallenge(primitives, device, challenge);
  const holds = (keys: DeviceKeys, asked: Uint8Array) =>
    bulkhead.verifyChallenge(primitives, bulkhead.publicKeysOf(keys), asked, proof);
  expect(await holds(device, challenge)).toBe(true);
  expect(await holds(device, flipped(challenge, 0))).toBe(false);
  expect(await holds({ ...device, agreementKey: other.agreementKey }, challenge)).toBe(false);
  expect(await holds(other, challenge)).toBe(false);
});
