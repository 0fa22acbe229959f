import { getContact } from '@bulkhead/protocol/directory';
import { expect, onTestFinished, test } from 'vitest';
import { openOffice, sendDirect } from '../messaging/office.ts';
import { startCoturn } from '../relay/coturn.ts';
import { runCli } from '../support/cli.ts';
import { freePort } from '../support/ports.ts';
import { startTestServer } from '../support/server.ts';
import { startSmtpServer } from '../support/smtp.ts';
import { selfSignedTls } from '../support/tls.ts';

test('doctor passes a healthy server, and names each part that is not', async () => {
  const [tls, smtp, coturn] = await Promise.all([
    selfSignedTls(),
    startSmtpServer(),
    startCoturn(),
  ]);
  const PORT = String(await freePort());
  const address = { PORT, RELAY_PORT: PORT, PUBLIC_URL: `https://localhost:${PORT}` };
  const settings = { ...tls.env, ...smtp.env, ...address };
  const server = await startTestServer({ env: settings });
  onTestFinished(async () => {
    await Promise.all([server.close(), smtp.close(), coturn.close()]);
    tls.remove();
  });
  const env = { ...server.place.env, ...settings, NODE_EXTRA_CA_CERTS: tls.env.TLS_CERT_FILE };
  const turn = { TURN_URLS: coturn.urls.udp, TURN_SECRET: coturn.secret };

  const healthy = await runCli(env, 'doctor');
  expect(healthy.stdout).toMatch(/^ok +Database.*\nok +Mail.*\nok +Blob store.*\nok +Relay/);
  expect(healthy.stdout).toMatch(/^note +Certificate .*renew it$/m);
  expect(healthy.code).toBe(0);
  expect((await runCli({ ...env, ...turn }, 'doctor')).stdout).toMatch(/^ok +Relay/m);

  await server.stop();
  const nobody = `127.0.0.1:${PORT}`;
  const broken = await runCli(
    {
      ...env,
      ...turn,
      TURN_SECRET: 'another secret',
      PUBLIC_URL: `https://${nobody}`,
      DATABASE_URL: `postgres://bulkhead:hunter2@${nobody}/bulkhead`,
      SERVER_SECRET: 'x'.repeat(32),
      SMTP_URL: smtp.env.SMTP_URL.replace('p%40ss', 'hunter2'),
      S3_ENDPOINT: `http://${nobody}`,
      S3_BUCKET: 'files',
      S3_ACCESS_KEY_ID: 'bulkhead',
      S3_SECRET_ACCESS_KEY: 'hunter2',
    },
    'doctor',
  );
  expect(broken.stdout.match(/^FAIL/gm), broken.stdout).toHaveLength(6);
  expect(broken.stdout).toContain('TLS_CERT_FILE is not for 127.0.0.1');
  expect(broken.stdout + broken.stderr).not.toContain('hunter2');
  expect(broken.code).toBe(1);
});

test('metrics count traffic on a port of their own, and name nobody', async () => {
  const server = await startTestServer({ env: { METRICS_PORT: '0' } });
  onTestFinished(() => server.close());
  const { alice, bob, workspace } = await openOffice(server, {
    groups: { legal: ['alice', 'bob'] },
  });
  await sendDirect(alice, bob);
  await alice.call(getContact, { params: { userId: bob.userId } });
  await (await fetch(`${server.url}/${bob.userId}`)).arrayBuffer();

  const text = await (await fetch(`http://127.0.0.1:${server.running.metricsPort}/metrics`)).text();
  expect(text).toContain('bulkhead_connections 2\n');
  expect(text).toContain('bulkhead_database_up 1\n');
  expect(text).toContain('bulkhead_mail_total{kind="message"} 1\n');
  expect(text).toContain(`route="${getContact.path}",status="200"} 1\n`);
  for (const name of [workspace.id, workspace.code, bob.userId, alice.deviceId, 'alice']) {
    expect(text).not.toContain(name);
  }
  expect(await (await fetch(`${server.url}/metrics`)).text()).not.toContain('bulkhead_');
});
