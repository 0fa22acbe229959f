import { appendToChain, createChain, generateDeviceKeys } from '@bulkhead/crypto';
import { nodePrimitives as primitives } from '@bulkhead/crypto/adapters/node';
import { describe, expect, it } from 'vitest';
import { setUpDishonestly } from '../support/dishonestServer.ts';
import { chainOf, entriesOf, keysOf, lookUp, recordRecipients } from './steps.ts';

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
