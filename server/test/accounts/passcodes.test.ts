import { generateDeviceKeys } from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { getMembership, requestPasscode, signIn } from '@bulkhead/protocol/accounts';
import {
  CHALLENGE_LIFETIME_MS,
  MAX_PASSCODE_ATTEMPTS,
  PASSCODE_LIFETIME_MS,
  PASSCODE_MAIL_RATE,
} from '@bulkhead/protocol/limits/accounts';
import { describe, expect, test } from 'vitest';
import { apiAt, outcomeOf } from '../support/api.ts';
import { Authenticator } from '../support/authenticator.ts';
import { seedDevice } from '../support/seed.ts';
import { startSecondNode } from '../support/server.ts';
import { prepareEmailSignIn, prepareInviteSignIn, signInByEmail } from '../support/signIn.ts';
import { seedFirm, useServer, visible } from './fixture.ts';

const server = useServer();

const WRONG = { method: 'passcode', passcode: '00000000' } as const;

async function returningBob() {
  const firm = await seedFirm(server);
  const bob = await seedDevice(server, firm.people.bob);
  const prepare = (passcode?: string) =>
    prepareEmailSignIn(server, firm.code, 'bob@example.com', { keys: bob.keys, passcode });
  return { ...firm, bob, prepare };
}

const passcodeOf = ({ body }: { body: { proof: object } }) => (body.proof as typeof WRONG).passcode;

describe('a passcode', () => {
  test('signs a device in again without approval, and ends its earlier token', async () => {
    const { bob, prepare } = await returningBob();
    const again = await (await prepare()).send();
    expect(again).toMatchObject({ status: 'active', deviceId: bob.deviceId });
    expect(await outcomeOf(again.call(getMembership))).toBe('accepted');
    expect(await outcomeOf(bob.call(getMembership))).toBe('unauthenticated');
  });

  test('works once, and only until it expires or is replaced', async () => {
    const { prepare } = await returningBob();
    const tryAgain = async (passcode: string) => outcomeOf((await prepare(passcode)).send());
    const replaced = passcodeOf(await prepare());
    const used = await prepare();
    expect(await tryAgain(replaced)).toBe('passcode_not_valid');
    await used.send();
    expect(await tryAgain(passcodeOf(used))).toBe('passcode_not_valid');

    const expired = passcodeOf(await prepare());
    server.clock.advance(PASSCODE_LIFETIME_MS);
    expect(await tryAgain(expired)).toBe('passcode_not_valid');
  });

  test.each([
    [MAX_PASSCODE_ATTEMPTS - 1, 'accepted'],
    [MAX_PASSCODE_ATTEMPTS, 'passcode_not_valid'],
  ])('after %i wrong guesses at once, the right one is %s', async (guesses, outcome) => {
    const { code, people, prepare } = await returningBob();
    for (const attempt of [
      await prepare(),
      await prepareInviteSignIn(server, code, people.alice.invite),
    ]) {
      const wrong = Array.from({ length: guesses }, () =>
        outcomeOf(attempt.send({ proof: WRONG })),
      );
      expect(new Set(await Promise.all(wrong))).toEqual(new Set(['passcode_not_valid']));
      expect(await outcomeOf(attempt.send())).toBe(outcome);
    }
  });

  test('does not sign in the same address in another workspace', async () => {
    const passcode = passcodeOf(await (await returningBob()).prepare());
    const elsewhere = await (await returningBob()).prepare(passcode);
    expect(await outcomeOf(elsewhere.send())).toBe('passcode_not_valid');
  });

  test('is mailed a limited number of times, counted across nodes', async () => {
    const { code, people } = await seedFirm(server);
    const other = await startSecondNode(server);
    const body = { workspace: code, email: people.alice.email };
    const ask = (url: string) => outcomeOf(apiAt(url).call(requestPasscode, { body }));
    try {
      for (let sent = 0; sent < PASSCODE_MAIL_RATE.count; sent++) {
        expect(await ask(server.url)).toBe('accepted');
      }
      expect(await ask(other.url)).toBe('rate_limited');
      server.clock.advance(PASSCODE_MAIL_RATE.perMs);
      expect(await ask(other.url)).toBe('accepted');
    } finally {
      await other.close();
    }
  });
});

describe('a challenge', () => {
  test('must be signed by the device that is named', async () => {
    const attempt = await (await returningBob()).prepare();
    const { signingKey, agreementKey } = await generateDeviceKeys(nodePrimitives);
    const device = { ...attempt.body.device, keys: { signingKey, agreementKey } };
    expect(await outcomeOf(attempt.send({ device }))).toBe('challenge_not_valid');
  });

  test('cannot be used twice, late, or in another workspace', async () => {
    const { prepare } = await returningBob();
    const used = await prepare();
    await used.send();
    const { proof } = (await prepare()).body;
    expect(await outcomeOf(used.send({ proof }))).toBe('challenge_not_valid');

    const unused = await prepare();
    const { code: workspace } = await seedFirm(server);
    expect(await outcomeOf(unused.send({ workspace }))).toBe('challenge_not_valid');
    server.clock.advance(CHALLENGE_LIFETIME_MS);
    expect(await outcomeOf(unused.send())).toBe('challenge_not_valid');
  });
});

test('no reply tells whether an email address has an account', async () => {
  const { code, people, change } = await seedFirm(server);
  await seedDevice(server, people.alice);
  await seedDevice(server, people.bob);
  await change({ type: 'person.update', id: people.bob.id, status: 'suspended' });
  const api = apiAt(server.url);

  async function probe(email: string) {
    const replies = [];
    for (const attempt of [
      { passcode: WRONG.passcode },
      { authenticator: new Authenticator(server.url) },
    ]) {
      const { body } = await prepareEmailSignIn(server, code, email, attempt);
      replies.push(await visible(api.fetch(requestPasscode, { body: { workspace: code, email } })));
      replies.push(await visible(api.fetch(signIn, { body })));
    }
    const outcomes = [];
    for (let asked = 0; asked < PASSCODE_MAIL_RATE.count; asked++) {
      outcomes.push(
        await outcomeOf(api.call(requestPasscode, { body: { workspace: code, email } })),
      );
    }
    return { replies, outcomes };
  }

  const stranger = await probe('nobody@example.com');
  expect(stranger.replies.map(({ status }) => status)).toEqual([200, 400, 200, 400]);
  expect(stranger.outcomes).toContain('rate_limited');
  expect(await probe(people.alice.email)).toEqual(stranger);
  expect(await probe(people.bob.email)).toEqual(stranger);
  expect(server.mail.all.filter(({ to }) => to === 'nobody@example.com')).toEqual([]);

  await server.services.background.drained();
  server.mail.discardUnread();
  server.clock.advance(PASSCODE_MAIL_RATE.perMs);
  expect(await outcomeOf(signInByEmail(server, code, people.bob.email))).toBe('account_suspended');
});
