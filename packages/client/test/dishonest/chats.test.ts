import { removeFromRoster, type Roster, signRoster } from '@bulkhead/crypto';
import { nodePrimitives as primitives } from '@bulkhead/crypto/adapters/node';
import { encodeRosterEntry } from '@bulkhead/crypto/roster/entry';
import type { Frame } from '@bulkhead/protocol/framing';
import type { MessageHeader } from '@bulkhead/protocol/mail';
import { describe, expect, it } from 'vitest';
import { rosters } from '../../src/chats/chatRow.ts';
import { type TestDevice, when } from '../support/device.ts';
import { setUpDishonestly } from '../support/dishonestServer.ts';
import { isNotice, storeHolds } from '../support/inspect.ts';
import { chainOf, entriesOf, forge, keysOf, recordRecipients } from './steps.ts';

describe('a server that tampers with a group', () => {
  async function group() {
    const setting = await setUpDishonestly();
    const { alice, bob, carol, mallory } = setting;
    const chatId = await alice.chats.createGroup('Matter 7', [bob.userId, carol.userId]);
    await when(bob.chats.detail(chatId), (chat) => chat?.title);
    const roster = (await bob.store().get(rosters, chatId))!;
    const { identityKey } = await chainOf(mallory);
    const intruder = { userId: mallory.userId, identityKey, manager: false, since: 1 };
    const tell = (entry: Uint8Array, authorChain: Uint8Array[], order = Date.now() * 1000) =>
      forge(bob, {
        event: 'chat.roster',
        chatId,
        order,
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

  it('cannot slip a reader in by removing me and having a stranger add me back', async () => {
    const { alice, bob, mallory, chatId, roster, intruder, tell } = await group();
    await alice.say(chatId, 'earlier');
    await bob.sees(chatId, 'earlier');
    const without = await removeFromRoster(primitives, roster, [bob.userId], 'wall', () => true);
    const usurper = { ...intruder, manager: true, since: 0 };
    const staged = { ...without, members: [...without.members, usurper] };
    const back = await signRoster(
      primitives,
      staged,
      [...roster.members, usurper],
      await keysOf(mallory),
    );
    const recipients = recordRecipients(bob);
    tell(without.bytes, [], 1);
    tell(back.bytes, await entriesOf(mallory), 1);

    await when(bob.chats.detail(chatId), (chat) => chat?.readOnly === 'rejoined');
    expect((await bob.messages(chatId)).at(-1)!.content).toMatchObject({
      notice: { type: 'added', people: [{ name: 'Mallory' }, { name: 'Bob' }] },
    });
    expect(await bob.say(chatId, 'secret')).toMatchObject({ failure: 'untrusted_keys' });
    expect(recipients).not.toContain(mallory.deviceId);
    await bob.chats.acceptRejoin(chatId);
    await when(bob.chats.detail(chatId), (chat) => chat?.readOnly === null);
  });

  it('cannot shut me out for good by withholding an entry', async () => {
    const { alice, bob, carol, chatId } = await group();
    const withheld = new Promise((resolve) => {
      bob.wire.inbound = (frame) => (frame.event === 'chat.roster' ? (resolve(null), []) : [frame]);
    });
    await alice.chats.makeManager(chatId, carol.userId);
    await withheld;
    bob.wire.inbound = null;
    await alice.chats.removeMember(chatId, bob.userId);
    await when(bob.chats.detail(chatId), (chat) => chat?.readOnly === 'roster_refused');

    await alice.chats.addMembers(chatId, [bob.userId]);
    await alice.say(chatId, 'welcome back');
    await bob.sees(chatId, 'welcome back');
    expect(await bob.say(chatId, 'thanks')).toMatchObject({ failure: null });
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
