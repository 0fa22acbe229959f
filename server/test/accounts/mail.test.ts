import { inspectInvite, lookUpWorkspace, requestPasscode } from '@bulkhead/protocol/accounts';
import { inviteMember } from '@bulkhead/protocol/adminMembers';
import { MAX_INVITES_AWAITED } from '@bulkhead/protocol/limits/accounts';
import { expect, onTestFinished, test } from 'vitest';
import { deliverInvites } from '../../src/accounts/inviteMail.ts';
import { issueInvites } from '../../src/accounts/invites.ts';
import type { Environment } from '../../src/config/config.ts';
import { requiresTls } from '../../src/mail/mailer.ts';
import { setBranding } from '../../src/workspaces/branding.ts';
import { type Api, apiAt, outcomeOf } from '../support/api.ts';
import { Authenticator } from '../support/authenticator.ts';
import { seedDevice, seedWorkspace } from '../support/seed.ts';
import { startTestServer } from '../support/server.ts';
import { signInByEmail, signInWithInvite } from '../support/signIn.ts';
import { startSmtpServer } from '../support/smtp.ts';
import { selfSignedTls } from '../support/tls.ts';
import { seedFirm } from './fixture.ts';

async function firmWith(env: Environment) {
  const server = await startTestServer({ env, mail: 'configured' });
  onTestFinished(server.close);
  const firm = await seedFirm(server);
  return { server, ...firm, alice: await seedDevice(server, firm.people.alice) };
}

async function firmWithSmtp() {
  const smtp = await startSmtpServer();
  onTestFinished(smtp.close);
  const firm = await firmWith(smtp.env);
  return { ...firm, smtp, door: { url: firm.server.url, mail: smtp.mail } };
}

const invite = (admin: Api, email: string) =>
  admin.call(inviteMember, { body: { email, role: 'member', groupIds: [] } });

test('letter case and spaces in an email address make no second account', async () => {
  const { alice, code, smtp, door } = await firmWithSmtp();
  const { member, invite: shown } = await invite(alice, ' Jane.Doe@Example.COM');
  expect(shown).toBeNull();

  const jane = await signInWithInvite(door, code, await smtp.mail.invite('jane.doe@example.com'));
  for (const email of ['jane.doe@example.com', 'JANE.DOE@EXAMPLE.COM ']) {
    expect((await signInByEmail(door, code, email, jane)).userId).toBe(member.id);
  }
  expect(await outcomeOf(invite(alice, 'JANE.DOE@EXAMPLE.COM'))).toBe('already_a_member');
});

test("mail carries the workspace's brand and no other, and its name stays text", async () => {
  const { server, id, alice, smtp } = await firmWithSmtp();
  const name = 'Müller & <b>Söhne</b>, "LLP"';
  const logo = { contentType: 'image/png', image: Buffer.from('a logo') };
  await server.services.database.write(id, (write) =>
    setBranding(write, { name, primaryColor: '#123456', logo }),
  );
  await invite(alice, 'jane@example.com');

  const [mail] = smtp.received;
  expect(mail!.from!.value).toEqual([{ name, address: 'chat@example.com' }]);
  expect(mail!.subject).toBe(`Your invite to ${name}`);
  expect(mail!.html).toContain('#123456');
  expect(mail!.html).toContain('Müller &amp; &lt;b&gt;Söhne');
  expect(mail!.html).not.toMatch(/<b>|bulkhead/i);
  expect(mail!.attachments).toMatchObject([{ cid: 'logo', content: logo.image }]);
});

test('an invite that the mail server refuses is shown to the admin, and the log names nobody', async () => {
  const { server, code, alice, smtp } = await firmWithSmtp();
  smtp.unknownRecipients.add('jane@example.com');
  const { invite: shown } = await invite(alice, 'jane@example.com');

  const body = { workspace: code, invite: shown!.code };
  expect(await outcomeOf(apiAt(server.url).call(inspectInvite, { body }))).toBe('accepted');
  expect(await outcomeOf(apiAt(server.url).call(requestPasscode, { body }))).toBe('unavailable');
  expect(server.logs.join('')).toContain('could not be mailed');
  expect(server.logs.join('')).not.toContain('jane');
});

test.each([
  ['smtp://mail.example.com', true],
  ['smtp://mail.example.com?requireTLS=false', false],
  ['smtp://localhost', false],
])('mail to %s requires TLS: %s', (url, isRequired) => {
  expect(requiresTls(url)).toBe(isRequired);
});

test('nothing is sent to a mail server that lacks the TLS that is required', async () => {
  const smtp = await startSmtpServer();
  onTestFinished(smtp.close);
  const { alice } = await firmWith({
    ...smtp.env,
    SMTP_URL: `${smtp.env.SMTP_URL}?requireTLS=true`,
  });
  expect((await invite(alice, 'jane@example.com')).invite).not.toBeNull();
  expect(smtp.received).toEqual([]);
});

test('a large batch of invites is all mailed before the server stops', async () => {
  const { server, smtp } = await firmWithSmtp();
  const names = Array.from({ length: MAX_INVITES_AWAITED + 10 }, (_, index) => `person${index}`);
  const { id, people } = await seedWorkspace(server, { people: names });
  const userIds = Object.values(people).map((person) => person.id);
  const invites = await server.services.database.write(id, (write) => issueInvites(write, userIds));
  smtp.unknownRecipients.add('person0@example.com');

  const delivered = await deliverInvites(server.services, id, invites);
  expect(delivered.filter(({ emailed }) => !emailed)).toMatchObject([{ userId: userIds[0] }]);
  await server.stop();
  expect(smtp.received).toHaveLength(names.length - 1);
});

test('without SMTP a public server shows the invite to the admin and requires a passkey', async () => {
  const publicUrl = 'https://chat.example.com';
  const tls = await selfSignedTls();
  onTestFinished(tls.remove);
  const { server, code, alice } = await firmWith({ PUBLIC_URL: publicUrl, ...tls.env });
  const api = apiAt(server.url);
  expect(await api.call(lookUpWorkspace, { params: { code } })).toMatchObject({
    methods: ['passkey'],
  });

  const { invite: shown } = await invite(alice, 'jane@example.com');
  expect(shown!.link).toBe(`${publicUrl}/join#workspace=${code}&invite=${shown!.code}`);
  expect(await outcomeOf(signInWithInvite(server, code, shown!.code))).toBe('passcode_unavailable');
  const authenticator = new Authenticator(publicUrl);
  expect((await signInWithInvite(server, code, shown!.code, { authenticator })).status).toBe(
    'active',
  );
});
