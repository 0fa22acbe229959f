import {
  addPasskey,
  getMembership,
  listPasskeys,
  removePasskey,
  startPasskeyCreation,
} from '@bulkhead/protocol/accounts';
import { expect, test } from 'vitest';
import { revokeOrForgetDevice } from '../../src/devices/removal.ts';
import { type Api, outcomeOf } from '../support/api.ts';
import { Authenticator } from '../support/authenticator.ts';
import { seedDevice, seedFurtherDevice } from '../support/seed.ts';
import { prepareEmailSignIn, signInByEmail, signInWithInvite } from '../support/signIn.ts';
import { seedFirm, useServer } from './fixture.ts';

const server = useServer({
  env: {
    ANDROID_PACKAGE: 'com.example.chat',
    ANDROID_CERT_FINGERPRINTS: Array(32).fill('ff').join(':'),
    IOS_APP_ID: 'ABCDE12345.com.example.chat',
    PASSKEY_ORIGINS: 'https://provider.example.com',
  },
});

async function joinWith(authenticator: Authenticator) {
  const firm = await seedFirm(server);
  const bob = await signInWithInvite(server, firm.code, firm.people.bob.invite, { authenticator });
  return { ...firm, bob };
}

async function add(device: Api, authenticator = new Authenticator(server.url)) {
  const { challenge, passkeyOptions } = await device.call(startPasskeyCreation);
  const registration = authenticator.create(passkeyOptions);
  return outcomeOf(device.call(addPasskey, { body: { challenge, registration } }));
}

test.each([
  ["the server's own page", () => server.url],
  ['a local profile', () => 'http://bob.bulkhead.localhost:8080'],
  ['a listed page', () => 'https://provider.example.com'],
  ['the iOS app', () => 'https://localhost'],
  ['the Android app', () => `android:apk-key-hash:${'_'.repeat(42)}8`],
])('a passkey made in %s redeems an invite and signs in again', async (_where, origin) => {
  const authenticator = new Authenticator(origin());
  const { code, bob } = await joinWith(authenticator);
  const again = await signInByEmail(server, code, 'bob@example.com', {
    authenticator,
    keys: bob.keys,
  });
  expect(again.status).toBe('active');
});

test.each<[string, Partial<Authenticator>]>([
  ['from another site', { origin: 'https://phishing.example.com' }],
  ['from a look-alike of a local profile', { origin: 'http://notbulkhead.localhost' }],
  ['that did not verify its user', { verifiesUser: false }],
])('a passkey %s neither registers nor signs in', async (_what, fault) => {
  const authenticator = new Authenticator(server.url);
  const { code, people } = await joinWith(authenticator);
  Object.assign(authenticator, fault);
  const byEmail = signInByEmail(server, code, people.bob.email, { authenticator });
  expect(await outcomeOf(byEmail)).toBe('passkey_not_valid');
  expect(await outcomeOf(joinWith(authenticator))).toBe('passkey_not_valid');
});

test('an attestation with certificates is refused', async () => {
  const authenticator = new Authenticator(server.url);
  authenticator.attestation = {
    format: 'packed',
    statement: new Map([['x5c', [Uint8Array.of(1)]]]),
  };
  expect(await outcomeOf(joinWith(authenticator))).toBe('passkey_not_valid');
});

test("one person's passkey does not sign in another", async () => {
  const authenticator = new Authenticator(server.url);
  const { code, people } = await joinWith(authenticator);
  await seedDevice(server, people.alice);
  const asAlice = signInByEmail(server, code, people.alice.email, { authenticator });
  expect(await outcomeOf(asAlice)).toBe('passkey_not_valid');
});

test('an assertion cannot be replayed under a new challenge', async () => {
  const authenticator = new Authenticator(server.url);
  const { code } = await joinWith(authenticator);
  const prepare = () => prepareEmailSignIn(server, code, 'bob@example.com', { authenticator });
  const { proof } = (await prepare()).body;
  expect(await outcomeOf((await prepare()).send({ proof }))).toBe('passkey_not_valid');
});

test('a member adds passkeys later', async () => {
  const { code, people } = await seedFirm(server);
  const bob = await seedDevice(server, people.bob);
  const authenticator = new Authenticator(server.url);
  expect(await add(bob, authenticator)).toBe('accepted');
  expect(await add(bob, authenticator)).toBe('passkey_not_valid');
  expect((await signInByEmail(server, code, people.bob.email, { authenticator })).status).toBe(
    'pending',
  );
});

const remove = (device: Api, passkeyId: string) =>
  outcomeOf(device.call(removePasskey, { params: { passkeyId } }));

test('a passkey that a stolen phone added is flagged, and its removal closes the browser it opened', async () => {
  const { id, code, people } = await seedFirm(server, { browsersAdminOnly: true });
  const phone = await seedDevice(server, people.alice, 'ios');
  const stolen = await seedFurtherDevice(server, phone, 'ios');
  const thief = new Authenticator(server.url);
  await add(stolen, thief);
  const { services } = server;
  await services.database.write(id, (write) => revokeOrForgetDevice(services, write, stolen));
  const signIn = () =>
    signInByEmail(server, code, people.alice.email, { platform: 'web', authenticator: thief });
  const browser = await signIn();
  await add(phone);

  const { passkeys } = await phone.call(listPasskeys);
  expect(passkeys).toMatchObject([{ deviceName: null }, { deviceName: expect.any(String) }]);
  await remove(await seedDevice(server, people.bob), passkeys[0]!.id);
  expect(await outcomeOf(browser.call(getMembership))).toBe('accepted');

  await remove(phone, passkeys[0]!.id);
  expect((await phone.call(listPasskeys)).passkeys).toEqual([passkeys[1]]);
  expect(await outcomeOf(browser.call(getMembership))).toBe('unauthenticated');
  expect(await outcomeOf(signIn())).toBe('passkey_not_valid');
  const notes = await services.database.read
    .selectFrom('revocationNotes')
    .select('note')
    .where('workspaceId', '=', id)
    .execute();
  expect(notes.map(({ note }) => JSON.parse(note).type)).toContain('passkeys');
});

test('the last passkey goes only while a passcode would do instead', async () => {
  const { id, code, people } = await seedFirm(server, { browsersAdminOnly: true });
  const authenticator = new Authenticator(server.url);
  const phone = await signInWithInvite(server, code, people.alice.invite, { authenticator });
  const browser = await signInByEmail(server, code, people.alice.email, {
    platform: 'web',
    authenticator,
  });
  const removeOnly = async (device: Api) =>
    remove(device, (await device.call(listPasskeys)).passkeys[0]!.id);
  const { services } = server;
  await services.database.write(id, (write) =>
    revokeOrForgetDevice(services, write, { ...phone, userId: people.alice.id }),
  );
  expect(await removeOnly(browser)).toBe('last_passkey');

  const { bob } = await joinWith(new Authenticator(server.url));
  const { mailer } = services;
  services.mailer = null;
  const withoutMail = await removeOnly(bob).finally(() => (services.mailer = mailer));
  expect([withoutMail, await removeOnly(bob)]).toEqual(['last_passkey', 'accepted']);
});
