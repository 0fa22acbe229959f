import { appendToChain, createChain, generateDeviceKeys, signRoster } from '@bulkhead/crypto';
import { nodePrimitives as primitives } from '@bulkhead/crypto/adapters/node';
import { signIn } from '@bulkhead/protocol/accounts';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { rosters } from '../../src/chats/chatRow.ts';
import { mailboxState } from '../../src/inbox/inbox.ts';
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
