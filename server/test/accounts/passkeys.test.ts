import { addPasskey, startPasskeyCreation } from '@bulkhead/protocol/accounts';
import { expect, test } from 'vitest';
import { type Api, outcomeOf } from '../support/api.ts';
import { Authenticator } from '../support/authenticator.ts';
import { seedDevice } from '../support/seed.ts';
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
