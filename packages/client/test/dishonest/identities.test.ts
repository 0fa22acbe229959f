import { appendToChain, createChain, generateDeviceKeys, signRoster } from '@bulkhead/crypto';
import { nodePrimitives as primitives } from '@bulkhead/crypto/adapters/node';
import { signIn } from '@bulkhead/protocol/accounts';
import { getHandover } from '@bulkhead/protocol/devices';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { packHandover } from '../../src/account/handover.ts';
import { accountRecord, selfOf } from '../../src/account/records.ts';
import { openNodeStore } from '../../src/adapters/nodeStore.ts';
import { rosters } from '../../src/chats/chatRow.ts';
import { mailboxState } from '../../src/inbox/inbox.ts';
import { Store } from '../../src/store/store.ts';
import { people, STRANGER } from '../../src/trust/personRow.ts';
import { when } from '../support/device.ts';
import { setUpDishonestly } from '../support/dishonestServer.ts';
import { chainOf, entriesOf, forge, keysOf, lookUp, recordRecipients } from './steps.ts';

describe('a server that holds a stolen device', () => {
  it('cannot fork a chain by swapping its identity away and back', async () => {
    const { world, workspace, alice, bob, lieAbout } = await setUpDishonestly();
    const [stolen, genesis, state] = [await keysOf(bob), await entriesOf(bob), await chainOf(bob)];
    const phone = await world.link(bob);
    const { userId } = phone;
    await phone.engine.devices.remove(
      (await phone.engine.devices.list()).find(({ id }) => id === stolen.id)!,
    );
    const { identityKey } = await lookUp(alice, userId);
    await alice.engine.people.setVerified(userId, identityKey, true);

    const spy = await generateDeviceKeys(primitives);
    const decoy = await generateDeviceKeys(primitives);
    const other = await createChain(primitives, { workspaceId: workspace.id, userId }, decoy);
    lieAbout(userId, () => ({ chain: [other.entry], deviceIds: [decoy.id] }));
    await lookUp(alice, userId);
    const fork = await appendToChain(primitives, state, stolen, { kind: 'add', device: spy });
    lieAbout(userId, () => ({ chain: [...genesis, fork.entry], deviceIds: [spy.id] }));

    expect((await lookUp(alice, userId)).identityKey).toEqual(other.state.identityKey);
  });

  it('cannot let it sign by placing its revocation beyond the end of the chain', async () => {
    const { world, alice, bob, lieAbout } = await setUpDishonestly();
    const stolen = await keysOf(await world.link(bob));
    const [entries, state] = [await entriesOf(bob), await chainOf(bob)];
    const revoked = [{ deviceId: stolen.id, at: 1, chainLength: 999 }];
    lieAbout(bob.userId, () => ({ revoked }));
    await lookUp(alice, bob.userId);
    const spy = await generateDeviceKeys(primitives);
    const { entry } = await appendToChain(primitives, state, stolen, { kind: 'add', device: spy });
    const deviceIds = [bob.deviceId, spy.id];
    lieAbout(bob.userId, () => ({ chain: [...entries, entry], revoked, deviceIds }));

    await lookUp(alice, bob.userId);
    const recipients = recordRecipients(alice);
    await alice.say(await alice.directWith(bob), 'not for the spy');
    expect(recipients).toContain(bob.deviceId);
    expect(recipients).not.toContain(spy.id);
  });

  it.each(['revoked', 'replaced'])(
    'cannot change a group through a device that it adds after being %s',
    async (fate) => {
      const { world, workspace, alice, bob, mallory, lieAbout } = await setUpDishonestly();
      const { userId } = bob;
      const stolen = await keysOf(await world.link(bob));
      const [entries, state] = [await entriesOf(bob), await chainOf(bob)];
      const chatId = await bob.chats.createGroup('Matter 7', [alice.userId]);
      await when(alice.chats.detail(chatId), (chat) => chat?.title);
      const spy = await generateDeviceKeys(primitives);
      const other = await createChain(primitives, { workspaceId: workspace.id, userId }, stolen);
      const revoked = [{ deviceId: stolen.id, at: Date.now() + 1000, chainLength: 999 }];
      lieAbout(userId, () => ({ revoked, chain: fate === 'replaced' ? [other.entry] : entries }));
      await lookUp(alice, userId);
      for (const text of fate === 'replaced' ? ['one check', 'another'] : []) {
        await alice.restart();
        await alice.say(await alice.directWith(mallory), text);
      }

      const added = await appendToChain(primitives, state, stolen, { kind: 'add', device: spy });
      const roster = (await alice.store().get(rosters, chatId))!;
      const members = [...roster.members, { ...(await chainOf(mallory)), manager: false }];
      const { bytes: entry } = await signRoster(primitives, roster, members, { ...spy, userId });
      const authorChain = [...entries, added.entry];
      const item = { chatId, order: 1, entry, authorChain, retentionSeconds: null };
      forge(alice, { event: 'chat.roster', ...item });
      await when(alice.chats.detail(chatId), (chat) => chat?.readOnly === 'roster_refused');
    },
  );

  it('cannot have it write the handover for a device that another approved', async () => {
    const { world, alice, bob, lies } = await setUpDishonestly();
    const thief = await world.link(bob);
    const me = selfOf((await thief.store().get(accountRecord, 'account'))!.keyring!);
    await thief.stop();
    await bob.engine.devices.remove(
      (await bob.engine.devices.list()).find(({ id }) => id === me.deviceId)!,
    );
    const store = new Store(openNodeStore(':memory:'), primitives, primitives.randomBytes(32));
    const owner = { workspaceId: me.workspaceId, userId: alice.userId };
    const { state: chain } = await createChain(primitives, owner, me.device);
    const falsePin = { ...STRANGER, chain, verifiedKey: chain.identityKey };
    await store.transact((transaction) => transaction.put(people, alice.userId, falsePin));
    const tablet = await world.knock(bob);
    const { device } = selfOf((await tablet.store().get(accountRecord, 'account'))!.keyring!);
    const { handover } = await packHandover({ primitives, store, api: bob.engine.api, me }, device);
    const forged = z.encode(getHandover.response, { fromDeviceId: me.deviceId, handover });
    lies.set(getHandover.path, () => forged);

    await bob.engine.devices.approve(
      (await bob.engine.devices.list()).find(({ linkCode }) => linkCode)!,
    );
    await tablet.restart();
    expect(tablet.engine.account.state.get()).toMatchObject({ reason: 'approval_refused' });
  });
});

describe('a server that has an accomplice', () => {
  it("cannot pass the accomplice's devices off as mine when I sign in again", async () => {
    const { world, alice, mallory, lies } = await setUpDishonestly();
    const { email } = alice.active.me;
    await alice.engine.account.signOut();
    lies.set(signIn.path, (reply) => {
      const honest = signIn.response.parse(reply);
      const me = { ...honest.membership.me, id: mallory.userId };
      return z.encode(signIn.response, { ...honest, membership: { ...honest.membership, me } });
    });
    await world.signIn(alice, { email }, email);
    expect(alice.engine.account.state.get().status).toBe('signed_out');
  });

  it("cannot answer my new group with the accomplice's roster", async () => {
    const { workspace, alice, bob, mallory } = await setUpDishonestly();
    const created = Promise.withResolvers<string>();
    alice.wire.inbound = (frame) =>
      frame.event === 'chat.roster' ? (created.resolve(frame.chatId as string), []) : [frame];
    void alice.chats.createGroup('Matter 7', [bob.userId]).catch(() => undefined);
    const chatId = await created.promise;
    const chains = await Promise.all([mallory, alice, bob].map(chainOf));
    const members = chains.map((chain) => ({ ...chain, manager: true }));
    const chat = { workspaceId: workspace.id, chatId };
    const { bytes: entry } = await signRoster(primitives, chat, members, await keysOf(mallory));
    const authorChain = await entriesOf(mallory);
    forge(alice, {
      event: 'chat.roster',
      chatId,
      order: 1,
      entry,
      authorChain,
      retentionSeconds: null,
    });

    await expect
      .poll(() => alice.store().get(mailboxState, 'state'))
      .toMatchObject({ cursor: expect.toSatisfy((cursor) => cursor > 8e15) });
    expect(await alice.store().get(rosters, chatId)).toBeUndefined();
  });
});
