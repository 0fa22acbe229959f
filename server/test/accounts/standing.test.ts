import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as accounts from '@bulkhead/protocol/accounts';
import * as deviceApi from '@bulkhead/protocol/devices';
import { CONSOLE_LIFETIME_MS } from '@bulkhead/protocol/limits/accounts';
import { DEFAULT_POLICY } from '@bulkhead/protocol/workspace';
import { describe, expect, test } from 'vitest';
import { ROUTES } from '../../src/http/routeTable.ts';
import { RawSocket } from '../socket/rawSocket.ts';
import { type Api, outcomeOf } from '../support/api.ts';
import { Authenticator } from '../support/authenticator.ts';
import { seedDevice, seedDevices, seedFurtherDevice } from '../support/seed.ts';
import { prepareInviteSignIn, signInByEmail, signInWithInvite } from '../support/signIn.ts';
import { seedFirm, useServer } from './fixture.ts';

const server = useServer();

const standingOf = (device: Api) => outcomeOf(device.call(accounts.getMembership));

const rowsOf = (table: 'devices' | 'passkeys' | 'identities' | 'chainEntries', userId: string) =>
  server.services.database.read
    .selectFrom(table)
    .selectAll()
    .where('userId', '=', userId)
    .execute();

test('signing out ends the token, the socket and wake-ups of that device alone', async () => {
  const { code, people } = await seedFirm(server);
  const phone = await seedDevice(server, people.bob);
  const tablet = await seedFurtherDevice(server, phone);
  for (const device of [phone, tablet]) {
    await device.call(deviceApi.setPushToken, { body: { pushToken: device.deviceId } });
  }
  const socket = await RawSocket.connect(server.url, phone.token);

  await phone.call(accounts.signOut);
  await socket.closed;
  expect([await standingOf(phone), await standingOf(tablet)]).toEqual([
    'unauthenticated',
    'accepted',
  ]);
  const pushTokens = (await rowsOf('devices', people.bob.id)).flatMap((row) => row.pushToken ?? []);
  expect(pushTokens).toEqual([tablet.deviceId]);
  expect((await signInByEmail(server, code, people.bob.email, phone)).status).toBe('active');
});

test('suspension voids tokens for good, and the device signs in again once reinstated', async () => {
  const { code, people, change } = await seedFirm(server);
  const bob = await seedDevice(server, people.bob);
  await change({ type: 'person.update', id: bob.userId, status: 'suspended' });
  expect((await bob.fetch(accounts.getMembership)).status).toBe(403);
  expect(await standingOf(bob)).toBe('account_suspended');

  await change({ type: 'person.update', id: bob.userId, status: 'active' });
  expect(await standingOf(bob)).toBe('unauthenticated');
  expect((await signInByEmail(server, code, people.bob.email, bob)).status).toBe('active');
});

test('after erasure nothing names the person, and their device is still told to wipe itself', async () => {
  const { code, people, change } = await seedFirm(server);
  const authenticator = new Authenticator(server.url);
  const bob = await signInWithInvite(server, code, people.bob.invite, { authenticator });
  await bob.call(deviceApi.setPushToken, { body: { pushToken: 'wake-bob' } });
  await change({ type: 'person.erase', id: bob.userId });

  expect(await standingOf(bob)).toBe('account_removed');
  expect(await rowsOf('devices', bob.userId)).toMatchObject([{ name: '', pushToken: null }]);
  for (const table of ['passkeys', 'identities', 'chainEntries'] as const) {
    expect(await rowsOf(table, bob.userId)).toEqual([]);
  }
});

test('a member changes their own name, to one line of text', async () => {
  const bob = await seedDevice(server, (await seedFirm(server)).people.bob);
  const rename = (displayName: string) =>
    bob.call(accounts.updateProfile, { body: { displayName } });
  expect((await rename('  Zoë <b>Ōno</b> ')).displayName).toBe('Zoë <b>Ōno</b>');
  for (const name of [' ', 'Two\nlines', 'Bob\u202eecilA', 'x'.repeat(101)]) {
    expect(await outcomeOf(rename(name))).toBe('invalid_request');
  }
});

test('no token, invite or passcode is stored or logged, and no email address is logged', async () => {
  const { code, people } = await seedFirm(server);
  const attempt = await prepareInviteSignIn(server, code, people.bob.invite);
  const { passcode } = attempt.body.proof as { passcode: string };
  const { database } = server.services;
  const stored = async (table: 'invites' | 'passcodes' | 'tokens') =>
    JSON.stringify(await database.read.selectFrom(table).selectAll().execute());
  const before = (await stored('invites')) + (await stored('passcodes'));
  const { token } = await attempt.send();
  await fetch(`${server.url}/nowhere/bob@example.com?token=${token}`);

  const { dataDirectory } = server.place;
  const files = (await readdir(dataDirectory)).filter((name) => name.includes('sqlite'));
  const onDisk = await Promise.all(
    files.map((name) => readFile(join(dataDirectory, name), 'latin1')),
  );
  const logged = server.logs.join('');
  const kept = [before, await stored('tokens'), ...onDisk, logged].join('');
  const { invite } = people.bob;
  for (const secret of [token, invite, invite.replaceAll('-', ''), `"${passcode}"`]) {
    expect(kept.includes(secret)).toBe(false);
  }
  expect(logged).toContain('/sign-in');
  expect(logged).not.toContain('@');
});

describe('when browsers are kept to the Admin tab', () => {
  const browser = { platform: 'web' } as const;

  async function lockedFirm() {
    const firm = await seedFirm(server, { browsersAdminOnly: true });
    const { alice: admin, ...members } = firm.people;
    const authenticator = new Authenticator(server.url);
    const alice = await signInWithInvite(server, firm.code, admin.invite, { authenticator });
    const devices = await seedDevices(server, members);
    const console = await signInByEmail(server, firm.code, admin.email, {
      ...browser,
      authenticator,
    });
    return { ...firm, ...devices, alice, console };
  }

  test("an admin's browser needs no approval, joins no chain and can use no chat route", async () => {
    const { alice, console } = await lockedFirm();
    expect(console.status).toBe('console');
    expect((await alice.call(deviceApi.listDevices)).chain).toHaveLength(1);
    await expect(RawSocket.connect(server.url, console.token)).rejects.toMatchObject({
      code: 'browser_not_allowed',
    });
    for (const { endpoint, access } of ROUTES) {
      if (access !== 'admin' && access !== 'member' && access !== 'enrolling') continue;
      const isShut = (await (await console.fetch(endpoint)).text()).includes('browser_not_allowed');
      expect({ path: endpoint.path, isShut }).toEqual({
        path: endpoint.path,
        isShut: access !== 'admin',
      });
    }
  });

  test('a mailbox opens no admin browser, whether or not the admin has a passkey', async () => {
    const withPasskey = await lockedFirm();
    const without = await seedFirm(server, { browsersAdminOnly: true });
    await seedDevice(server, without.people.alice, 'ios');
    for (const { code, people } of [withPasskey, without]) {
      const attempt = signInByEmail(server, code, people.alice.email, browser);
      expect(await outcomeOf(attempt)).toBe('passkey_required');
    }
  });

  test('the policy cannot be turned on while it would lock every admin out', async () => {
    const { people, change } = await seedFirm(server);
    const laptop = await seedDevice(server, people.alice, 'web');
    const turnOn = () =>
      outcomeOf(
        change({ type: 'policy.set', policy: { ...DEFAULT_POLICY, browsersAdminOnly: true } }),
      );
    expect([await turnOn(), await standingOf(laptop)]).toEqual(['passkey_required', 'accepted']);
    await seedFurtherDevice(server, laptop, 'ios');
    expect(await turnOn()).toBe('accepted');
  });

  test("a member's browser is refused, and a browser does not use up an invite", async () => {
    const { code } = await lockedFirm();
    const member = signInByEmail(server, code, 'bob@example.com', browser);
    expect(await outcomeOf(member)).toBe('browser_not_allowed');

    const fresh = await seedFirm(server, { browsersAdminOnly: true });
    const join = (attempt = {}) =>
      signInWithInvite(server, fresh.code, fresh.people.alice.invite, attempt);
    expect(await outcomeOf(join(browser))).toBe('browser_not_allowed');
    expect(await outcomeOf(join())).toBe('accepted');
  });

  test("an admin's browser is signed out after a working day, on demotion, and with the policy", async () => {
    const lapsed = await lockedFirm();
    server.clock.advance(CONSOLE_LIFETIME_MS);
    const demoted = await lockedFirm();
    await demoted.change(
      { type: 'person.update', id: demoted.bob.userId, role: 'admin' },
      { type: 'person.update', id: demoted.alice.userId, role: 'member' },
    );
    const unlocked = await lockedFirm();
    await unlocked.change({ type: 'policy.set', policy: DEFAULT_POLICY });
    for (const { console } of [lapsed, demoted, unlocked]) {
      expect(await standingOf(console)).toBe('unauthenticated');
    }
  });

  test('turning the policy on revokes the browsers that were chat devices', async () => {
    const { people, change } = await seedFirm(server);
    await seedDevice(server, people.alice, 'ios');
    const phone = await seedDevice(server, people.bob, 'ios');
    const laptop = await seedFurtherDevice(server, phone, 'web');
    await change({ type: 'policy.set', policy: { ...DEFAULT_POLICY, browsersAdminOnly: true } });
    expect([await standingOf(phone), await standingOf(laptop)]).toEqual([
      'accepted',
      'device_revoked',
    ]);
  });
});
