import {
  appendToChain,
  createChain,
  decodeChainEntry,
  type DevicePublicKeys,
  generateDeviceKeys,
  generatePrekey,
} from '@bulkhead/crypto';
import { nodePrimitives as primitives } from '@bulkhead/crypto/adapters/node';
import { encodeChainEntry } from '@bulkhead/crypto/devices/chainEntry';
import { appendSignature } from '@bulkhead/crypto/signatures';
import { getDeviceStatus } from '@bulkhead/protocol/devices';
import type { Frame } from '@bulkhead/protocol/framing';
import { claimPrekeys } from '@bulkhead/protocol/people';
import { toBase64Url } from '@bulkhead/protocol/values';
import { seedWorkspace } from '@bulkhead/server/testing/seed';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { setUpDishonestly } from '../support/dishonestServer.ts';
import { isNotice, storeHolds } from '../support/inspect.ts';
import {
  chainOf,
  entriesOf,
  forge,
  keysOf,
  lookUp,
  recordRecipients,
  warnedAbout,
} from './steps.ts';

describe('a server that tampers with devices', () => {
  it('cannot add one that the person did not sign', async () => {
    const { alice, bob, lieAbout } = await setUpDishonestly();
    const chatId = await alice.directWith(bob);
    await alice.say(chatId, 'first');
    const spy = await generateDeviceKeys(primitives);
    const position = {
      index: 1,
      previousHash: (await chainOf(bob)).hashes[0]!,
      signerId: bob.deviceId,
    };
    const body = encodeChainEntry({ kind: 'add', device: spy, ...position });
    const entry = await appendSignature(primitives, spy.signingSecret, 'device chain', body);
    lieAbout(bob.userId, ({ chain, deviceIds }) => ({
      chain: [...chain, entry],
      deviceIds: [...deviceIds, spy.id],
    }));

    const recipients = recordRecipients(alice);
    await lookUp(alice, bob.userId);
    await warnedAbout(alice, bob.userId);
    await alice.say(chatId, 'second');
    expect(new Set(recipients)).toEqual(new Set([bob.deviceId]));
  });

  it('cannot roll a chain back to before a revocation', async () => {
    const { world, alice, bob, lieAbout } = await setUpDishonestly();
    const { deviceId: stolenId } = await world.link(bob);
    const before = await entriesOf(bob);
    await bob.engine.devices.remove(
      (await bob.engine.devices.list()).find(({ id }) => id === stolenId)!,
    );
    await lookUp(alice, bob.userId);
    lieAbout(bob.userId, () => ({
      chain: before,
      revoked: [],
      deviceIds: [bob.deviceId, stolenId],
    }));

    const recipients = recordRecipients(alice);
    await lookUp(alice, bob.userId);
    await warnedAbout(alice, bob.userId);
    await alice.say(await alice.directWith(bob), 'not for the thief');
    expect(recipients).not.toContain(stolenId);
  });

  it('cannot fork a chain, even with a stolen device that signs the fork', async () => {
    const { world, alice, bob, lieAbout } = await setUpDishonestly();
    const thief = await world.link(bob);
    const [stolen, before, state] = [await keysOf(thief), await entriesOf(bob), await chainOf(bob)];
    await bob.engine.devices.remove(
      (await bob.engine.devices.list()).find(({ id }) => id === stolen.id)!,
    );
    await lookUp(alice, bob.userId);
    const spy = await generateDeviceKeys(primitives);
    const { entry } = await appendToChain(primitives, state, stolen, { kind: 'add', device: spy });
    lieAbout(bob.userId, () => ({
      chain: [...before, entry],
      revoked: [],
      deviceIds: [spy.id, bob.deviceId],
    }));

    const recipients = recordRecipients(alice);
    await lookUp(alice, bob.userId);
    await warnedAbout(alice, bob.userId);
    await alice.say(await alice.directWith(bob), 'not for the spy');
    expect(recipients).not.toContain(spy.id);
  });

  it('cannot swap an identity key without a warning, nor get a group message that way', async () => {
    const { workspace, alice, bob, carol, lieAbout } = await setUpDishonestly();
    const direct = await alice.directWith(bob);
    await alice.say(direct, 'first');
    const group = await alice.chats.createGroup('Matter 7', [bob.userId, carol.userId]);
    const { identityKey } = await lookUp(alice, bob.userId);
    await alice.engine.people.setVerified(bob.userId, identityKey, true);
    const spy = await generateDeviceKeys(primitives);
    const { entry } = await createChain(
      primitives,
      { workspaceId: workspace.id, userId: bob.userId },
      spy,
    );
    lieAbout(bob.userId, () => ({ chain: [entry], deviceIds: [spy.id] }));

    const recipients = recordRecipients(alice);
    await lookUp(alice, bob.userId);
    for (const chatId of [direct, group]) await alice.sees(chatId, isNotice('key_changed'));
    await alice.chats.send(direct, { text: 'held' });
    expect(await alice.say(group, 'for the group')).toMatchObject({ failure: 'untrusted_keys' });
    expect((await alice.sees(direct, 'held')).state).toBe('sending');
    expect(recipients).not.toContain(spy.id);
  });

  it('cannot swap a prekey', async () => {
    const { alice, bob, lies } = await setUpDishonestly();
    const prekey = await generatePrekey(
      primitives,
      await generateDeviceKeys(primitives),
      'fallback',
    );
    lies.set(claimPrekeys.path, () => ({
      prekeys: [
        { deviceId: bob.deviceId, prekey: { id: prekey.id, bytes: toBase64Url(prekey.bytes) } },
      ],
    }));
    const sizes: number[] = [];
    alice.wire.outbound = (frame) => {
      sizes.push(
        ...((frame.envelopes ?? []) as [string, Uint8Array][]).map(([, bytes]) => bytes.length),
      );
      return [frame];
    };
    await alice.say(await alice.directWith(bob), 'secret');
    await warnedAbout(alice, bob.userId);
    expect(new Set(sizes)).toEqual(new Set([1]));
  });
});

describe('a server that tampers with linking and revocation', () => {
  it('cannot put a first device under an identity key of its own', async () => {
    const { world, lies } = await setUpDishonestly();
    const workspace = await seedWorkspace(world.server, { people: ['dave'] });
    const { id: userId, invite, email } = workspace.people.dave;
    lies.set(getDeviceStatus.path, async (reply) => {
      const honest = getDeviceStatus.response.parse(reply);
      const { device } = decodeChainEntry(honest.chain[0]!) as { device: DevicePublicKeys };
      const { entry, state } = await createChain(
        primitives,
        { workspaceId: workspace.id, userId },
        device,
      );
      return z.encode(getDeviceStatus.response, {
        ...honest,
        identityKey: state.identityKey,
        chain: [entry],
      });
    });
    const dave = await world.newDevice(workspace);
    await world.signIn(dave, { invite }, email);
    expect(dave.engine.account.state.get().status).toBe('signed_out');
  });

  it('cannot finish linking a device whose member has not compared the codes', async () => {
    const { world, workspace, bob } = await setUpDishonestly();
    const { email } = workspace.people.bob;
    const tablet = await world.newDevice(workspace);
    await world.signIn(tablet, { email }, email);
    await bob.engine.devices.approve(
      (await bob.engine.devices.list()).find(({ linkCode }) => linkCode)!,
    );
    await tablet.restart();
    expect(tablet.engine.account.state.get()).toMatchObject({
      status: 'awaiting_approval',
      confirmed: false,
    });
    await tablet.engine.account.confirmLink();
    expect(tablet.engine.account.state.get().status).toBe('active');
  });

  it('cannot make the device that signed a revocation forget it', async () => {
    const { world, alice, bob, lieAbout } = await setUpDishonestly();
    const { deviceId: stolenId } = await world.link(bob);
    const before = await entriesOf(bob);
    lieAbout(bob.userId, () => ({
      chain: before,
      revoked: [],
      deviceIds: [bob.deviceId, stolenId],
    }));
    await bob.engine.devices.remove(
      (await bob.engine.devices.list()).find(({ id }) => id === stolenId)!,
    );
    const recipients = recordRecipients(bob);
    await bob.say(await bob.directWith(alice), 'not for the thief');
    expect(new Set(recipients)).toEqual(new Set([alice.deviceId]));
  });

  it('cannot keep a revoked device speaking by stopping the clock on its mail', async () => {
    const { world, alice, bob } = await setUpDishonestly();
    const thief = await world.link(bob);
    const { deviceId: stolenId } = thief;
    const chatId = await alice.directWith(bob);
    await alice.say(chatId, 'first');
    const held: Frame[] = [];
    alice.wire.inbound = (frame) => {
      if (frame.event === 'message.send') return (held.push(frame), []);
      if (frame.event !== 'reply') return [{ ...frame, at: 1 }];
      const tellsTime = 'serverTime' in Object(frame.result);
      return [tellsTime ? { ...frame, result: { ...frame.result!, serverTime: frozenAt } } : frame];
    };
    const frozenAt = Date.now();
    await thief.say(await thief.directWith(alice), 'from the thief');
    await bob.engine.devices.remove(
      (await bob.engine.devices.list()).find(({ id }) => id === stolenId)!,
    );
    await lookUp(alice, bob.userId);
    for (const text of ['second', 'third']) {
      await alice.restart();
      await alice.say(chatId, text);
    }

    forge(alice, { ...held[0]!, at: 1, sentAt: frozenAt });
    await alice.sees(chatId, isNotice('refused'));
    expect(await storeHolds(alice, 'from the thief')).toBe(false);
  });
});
