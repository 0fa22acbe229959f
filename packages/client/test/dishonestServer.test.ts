import {
  appendToChain,
  createChain,
  generateDeviceKeys,
  generatePrekey,
  type Roster,
  signRoster,
} from '@bulkhead/crypto';
import { nodePrimitives as primitives } from '@bulkhead/crypto/adapters/node';
import { encodeChainEntry } from '@bulkhead/crypto/devices/chainEntry';
import { encodeRosterEntry } from '@bulkhead/crypto/roster/entry';
import { appendSignature } from '@bulkhead/crypto/signatures';
import type { Frame } from '@bulkhead/protocol/framing';
import type { MessageHeader } from '@bulkhead/protocol/mail';
import { claimPrekeys } from '@bulkhead/protocol/people';
import { toBase64Url } from '@bulkhead/protocol/values';
import { describe, expect, it } from 'vitest';
import { accountRecord, selfOf } from '../src/account/records.ts';
import { rosters } from '../src/chats/chatRow.ts';
import { ownChainEntries } from '../src/trust/directory.ts';
import { people } from '../src/trust/personRow.ts';
import { type TestDevice, when } from './support/device.ts';
import { setUpDishonestly } from './support/dishonestServer.ts';
import { isNotice, storeHolds } from './support/inspect.ts';

const keysOf = async (device: TestDevice) =>
  selfOf((await device.store().get(accountRecord, 'account'))!.keyring!).device;
const chainOf = async (device: TestDevice) =>
  (await device.store().get(people, device.userId))!.chain!;
const entriesOf = async (device: TestDevice) =>
  (await device.store().get(ownChainEntries, 'entries'))!;

/** Beyond anything that the real server sends during a test. */
let forgedSeq = 8e15;
const forge = (device: TestDevice, frame: Frame) =>
  device.wire.inject({ ...frame, seq: ++forgedSeq, at: Date.now() });

/** Makes the device look the person up again, as the server can at any time. */
const lookUp = (device: TestDevice, userId: string) => device.engine.people.safetyNumber(userId);

const warnedAbout = (device: TestDevice, userId: string) =>
  when(device.engine.people.view(userId), ({ devicesRefused }) => devicesRefused);

function recordRecipients(device: TestDevice): string[] {
  const deviceIds: string[] = [];
  device.wire.outbound = (frame) => {
    deviceIds.push(...((frame.envelopes ?? []) as [string][]).map(([deviceId]) => deviceId));
    return [frame];
  };
  return deviceIds;
}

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

describe('a server that tampers with a group', () => {
  async function group() {
    const setting = await setUpDishonestly();
    const { alice, bob, carol, mallory } = setting;
    const chatId = await alice.chats.createGroup('Matter 7', [bob.userId, carol.userId]);
    await when(bob.chats.detail(chatId), (chat) => chat?.title);
    const roster = (await bob.store().get(rosters, chatId))!;
    const { identityKey } = await chainOf(mallory);
    const intruder = { userId: mallory.userId, identityKey, manager: false, since: 1 };
    const tell = (entry: Uint8Array, authorChain: Uint8Array[]) =>
      forge(bob, {
        event: 'chat.roster',
        chatId,
        order: Date.now() * 1000,
        entry,
        authorChain,
        retentionSeconds: null,
      });
    const names = async () =>
      (await when(bob.chats.detail(chatId), (chat) => chat))!.members.map(({ name }) => name);
    return { ...setting, chatId, roster, intruder, tell, names };
  }

  const successor = (roster: Roster) => ({
    ...roster,
    index: roster.index + 1,
    previousHash: roster.hash,
  });

  it('cannot add a member in an entry of its own', async () => {
    const { bob, chatId, roster, intruder, tell, names } = await group();
    const members = [...roster.members.slice(0, 2), intruder];
    tell(
      encodeRosterEntry({
        ...successor(roster),
        author: { kind: 'server', reason: 'left' },
        members,
      }),
      [],
    );
    await bob.sees(chatId, isNotice('refused'));
    expect(await names()).toEqual(['Alice', 'Bob', 'Carol']);
    expect(await bob.say(chatId, 'anything')).toMatchObject({ failure: 'untrusted_keys' });
  });

  it('cannot add a member with the help of someone who is no manager', async () => {
    const { bob, carol, chatId, roster, intruder, tell, names } = await group();
    const forged = await signRoster(
      primitives,
      roster,
      [...roster.members, intruder],
      await keysOf(carol),
    );
    tell(forged.bytes, await entriesOf(carol));
    await bob.sees(chatId, isNotice('refused'));
    expect(await names()).toEqual(['Alice', 'Bob', 'Carol']);
  });

  it('cannot roll the roster back, or fork it', async () => {
    const { alice, bob, carol, chatId, roster, intruder, tell, names } = await group();
    await alice.chats.removeMember(chatId, carol.userId);
    await bob.sees(chatId, isNotice('removed'));
    const fork = await signRoster(
      primitives,
      roster,
      [...roster.members, intruder],
      await keysOf(alice),
    );
    tell(roster.bytes, await entriesOf(alice));
    tell(fork.bytes, await entriesOf(alice));
    await bob.sees(chatId, isNotice('refused'));
    expect(await names()).toEqual(['Alice', 'Bob']);
  });
});

describe('a server that tampers with a message', () => {
  type Change = (
    frame: Frame,
    ids: { group: string; rosterHash: Uint8Array; carol: TestDevice },
  ) => Frame;
  const withHeader = (frame: Frame, change: Partial<MessageHeader>): Frame => ({
    ...frame,
    header: { ...(frame.header as MessageHeader), ...change },
  });

  it.each<[string, Change]>([
    [
      'moves it to another chat',
      (frame, { group, rosterHash }) => withHeader(frame, { chatId: group, rosterHash }),
    ],
    ['takes its timer off', (frame) => withHeader(frame, { retentionSeconds: null })],
    ['gives it another id', (frame) => withHeader(frame, { messageId: 'A'.repeat(22) })],
    [
      'gives it another sender',
      (frame, { carol }) => ({ ...frame, senderId: carol.userId, senderDeviceId: carol.deviceId }),
    ],
  ])('gets no text shown when it %s', async (_, change) => {
    const { alice, bob, carol } = await setUpDishonestly();
    const group = await alice.chats.createGroup('Matter 7', [bob.userId, carol.userId]);
    await when(bob.chats.detail(group), (chat) => chat?.title);
    const direct = await alice.directWith(bob);
    await alice.chats.setRetention(direct, 300);
    await bob.sees(direct, isNotice('retention'));
    const { hash: rosterHash } = (await bob.store().get(rosters, group))!;
    bob.wire.inbound = (frame) => [
      frame.event === 'message.send' ? change(frame, { group, rosterHash, carol }) : frame,
    ];

    await alice.say(direct, 'just between us');
    const warnings = async () =>
      [...(await bob.messages(direct)), ...(await bob.messages(group))].filter(
        (message) => message.content.type === 'undecryptable' || isNotice('refused')(message),
      );
    await expect.poll(warnings).not.toEqual([]);
    expect(await storeHolds(bob, 'just between us')).toBe(false);
  });

  it('shows a replayed message once, and never after its deletion', async () => {
    const { alice, bob } = await setUpDishonestly();
    const chatId = await alice.directWith(bob);
    const seen: Frame[] = [];
    bob.wire.inbound = (frame) => (frame.event === 'message.send' && seen.push(frame), [frame]);
    await alice.say(chatId, 'once');
    const { key } = await alice.say(chatId, 'deleted');
    await bob.sees(chatId, 'deleted');
    await alice.chats.deleteForEveryone(key);
    await bob.sees(chatId, ({ content }) => content.type === 'deleted');

    for (const frame of seen) forge(bob, frame);
    forge(bob, { event: 'chat.standing', chatId, order: Date.now() * 1000, frozen: 'no_reach' });
    await when(bob.chats.list, ([chat]) => chat?.readOnly);
    expect(await bob.texts(chatId)).toEqual(['once']);
  });

  it('gets no history for a new device by asking for a repair', async () => {
    const { world, alice, bob } = await setUpDishonestly();
    const chatId = await alice.directWith(bob);
    const { key } = await alice.say(chatId, 'before the tablet');
    const tablet = await world.link(bob);
    await alice.say(chatId, 'after the tablet');
    await tablet.sees(chatId, 'after the tablet');
    await bob.sees(chatId, 'after the tablet');
    const resentTo: string[] = [];
    alice.wire.outbound = (frame) => {
      if (frame.event === 'message.resend') resentTo.push((frame.envelope as [string])[0]);
      return [frame];
    };

    const request = {
      event: 'message.undecryptable',
      chatId,
      messageId: key.split('.')[1],
      attempt: 0,
    };
    for (const { userId, deviceId } of [tablet, bob])
      forge(alice, { ...request, userId, deviceId });
    await expect.poll(() => resentTo).toEqual([bob.deviceId]);
  });
});
