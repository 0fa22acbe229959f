import { createChain, generateDeviceKeys } from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { getMembership, inspectInvite } from '@bulkhead/protocol/accounts';
import { listDevices } from '@bulkhead/protocol/devices';
import { INVITE_LIFETIME_MS } from '@bulkhead/protocol/limits/accounts';
import { describe, expect, test } from 'vitest';
import { issueInvites } from '../../src/accounts/invites.ts';
import { apiAt, outcomeOf } from '../support/api.ts';
import { Authenticator } from '../support/authenticator.ts';
import { seedDevice } from '../support/seed.ts';
import { prepareInviteSignIn, signInByEmail, signInWithInvite } from '../support/signIn.ts';
import { seedFirm, useServer, visible } from './fixture.ts';

const server = useServer();

const inspect = (workspace: string, invite: string) =>
  apiAt(server.url).call(inspectInvite, { body: { workspace, invite } });

async function inviteAgain({ workspaceId, id }: { workspaceId: string; id: string }) {
  const { database } = server.services;
  return (await database.write(workspaceId, (write) => issueInvites(write, [id])))[0]!.code;
}

describe('a first sign-in', () => {
  test('an invite and a passcode make an active member with one device', async () => {
    const { code, id, people } = await seedFirm(server);
    const alice = await signInWithInvite(server, code, people.alice.invite);

    expect(alice.status).toBe('active');
    expect(await alice.call(getMembership)).toMatchObject({
      workspace: { id, code, name: 'Example LLP', serverBaseUrl: server.url },
      me: { id: people.alice.id, email: 'alice@example.com', role: 'admin' },
    });
    const { devices, chain } = await alice.call(listDevices);
    expect(devices).toMatchObject([{ id: alice.keys.id, status: 'active' }]);
    expect(chain).toHaveLength(1);
    const organisation = await server.services.walls.current(id);
    expect(organisation.people.get(people.alice.id)?.status).toBe('active');
  });

  test('a mail scanner that opens the link uses nothing up, and the link then works once', async () => {
    const { code, people } = await seedFirm(server);
    for (const method of ['HEAD', 'GET', 'GET']) {
      const page = await fetch(people.bob.link, { method, headers: { accept: 'text/html' } });
      expect(page.headers.has('set-cookie')).toBe(false);
      expect(await inspect(code, people.bob.invite)).not.toHaveProperty('token');
    }
    await signInWithInvite(server, code, people.bob.invite);
    await expect(inspect(code, people.bob.invite)).rejects.toMatchObject({
      code: 'invite_not_valid',
      message: 'Invite not valid',
    });
  });

  test('of two devices that redeem one invite at once, one gets in', async () => {
    const { code, people } = await seedFirm(server);
    const prepare = () =>
      prepareInviteSignIn(server, code, people.bob.invite, {
        authenticator: new Authenticator(server.url),
      });
    const attempts = [await prepare(), await prepare()];
    const outcomes = await Promise.all(attempts.map((attempt) => outcomeOf(attempt.send())));
    expect(outcomes.sort()).toEqual(['accepted', 'invite_not_valid']);
  });

  test('a code typed in lower case, with spaces and look-alike letters, is accepted', async () => {
    const { code, people } = await seedFirm(server);
    const typed = people.bob.invite
      .toLowerCase()
      .replace(/-/g, ' ')
      .replace(/0/g, 'o')
      .replace(/1/g, 'l');
    expect((await inspect(` ${code.toUpperCase()}`, typed)).userId).toBe(people.bob.id);
  });

  test("replaced, expired, invented and other workspaces' invites get the same reply", async () => {
    const { code, people } = await seedFirm(server);
    const ask = (invite: string) =>
      visible(apiAt(server.url).fetch(inspectInvite, { body: { workspace: code, invite } }));
    const invented = await ask('00000-00000-00000-00000');
    expect(invented.status).toBe(400);

    await inviteAgain(people.bob);
    expect(await ask(people.bob.invite)).toEqual(invented);
    expect(await ask((await seedFirm(server)).people.bob.invite)).toEqual(invented);
    await server.advance(INVITE_LIFETIME_MS);
    expect(await ask(people.alice.invite)).toEqual(invented);
  });

  test('a suspended person cannot use their invite', async () => {
    const { code, people, change } = await seedFirm(server);
    const attempt = await prepareInviteSignIn(server, code, people.bob.invite);
    await change({ type: 'person.update', id: people.bob.id, status: 'suspended' });
    expect(await outcomeOf(attempt.send())).toBe('account_suspended');
  });

  test('a genesis entry for another person or device is refused, and nothing is used up', async () => {
    const { code, id: workspaceId, people } = await seedFirm(server);
    const attempt = await prepareInviteSignIn(server, code, people.bob.invite);
    const genesisFor = async (userId: string, keys = attempt.body.device.keys) =>
      (await createChain(nodePrimitives, { workspaceId, userId }, keys)).entry;
    const damaged = attempt.body.genesis.map(
      (byte, index, all) => byte ^ Number(index === all.length - 9),
    );

    for (const genesis of [
      await genesisFor(people.alice.id),
      await genesisFor(people.bob.id, await generateDeviceKeys(nodePrimitives)),
      damaged,
      Uint8Array.of(1, 2, 3),
    ]) {
      expect(await outcomeOf(attempt.send({ genesis }))).toBe('invalid_chain_entry');
    }
    expect(await outcomeOf(attempt.send())).toBe('accepted');
  });

  test("another account's device keys are refused", async () => {
    const { code, people } = await seedFirm(server);
    const { keys } = await seedDevice(server, people.alice);
    const attempt = signInWithInvite(server, code, people.bob.invite, { keys });
    expect(await outcomeOf(attempt)).toBe('device_keys_used');
  });
});

describe('a fresh invite for an active member', () => {
  test('changes nothing until it is redeemed, then ends the old devices and passkeys', async () => {
    const { code, people } = await seedFirm(server);
    const authenticator = new Authenticator(server.url);
    const lost = await signInWithInvite(server, code, people.bob.invite, { authenticator });
    const { chain: oldChain } = await lost.call(listDevices);
    const invite = await inviteAgain(people.bob);
    expect((await inspect(code, invite)).replacesIdentity).toBe(true);
    expect(await outcomeOf(lost.call(getMembership))).toBe('accepted');

    const fresh = await signInWithInvite(server, code, invite);
    const { devices, chain, revoked } = await fresh.call(listDevices);
    expect(devices.map(({ id }) => id)).toEqual([fresh.deviceId]);
    expect(chain).toHaveLength(1);
    expect(chain).not.toEqual(oldChain);
    expect(revoked).toEqual([{ deviceId: lost.deviceId, chainLength: 0 }]);
    expect(await outcomeOf(lost.call(getMembership))).toBe('device_revoked');
    const withOldPasskey = signInByEmail(server, code, people.bob.email, { authenticator });
    expect(await outcomeOf(withOldPasskey)).toBe('passkey_not_valid');
  });
});

test('someone who was removed gets back in only with a new invite, as a new identity', async () => {
  const { code, people, change } = await seedFirm(server);
  const old = await seedDevice(server, people.bob);
  const unused = await inviteAgain(people.bob);
  await change({ type: 'person.update', id: old.userId, status: 'removed' });
  await change({ type: 'person.update', id: old.userId, status: 'invited' });
  expect(await outcomeOf(inspect(code, unused))).toBe('invite_not_valid');

  const fresh = await signInWithInvite(server, code, await inviteAgain(people.bob));
  expect((await fresh.call(listDevices)).devices).toMatchObject([{ id: fresh.deviceId }]);
  expect(await outcomeOf(old.call(getMembership))).toBe('device_revoked');
});
