import { expect, onTestFinished, test } from 'vitest';
import { readCertificate } from '../../src/config/certificate.ts';
import { readConfig } from '../../src/config/config.ts';
import { createLog } from '../../src/log.ts';
import { createVault } from '../../src/secrets.ts';
import { selfSignedTls } from '../support/tls.ts';

test('with no settings the server is local, on premises and on SQLite', () => {
  expect(readConfig({ SMTP_URL: '', PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'http://localhost:8080',
    isLocal: true,
    deploymentMode: 'on_premises',
    database: { file: expect.stringMatching(/bulkhead\.sqlite$/) },
    smtp: null,
    relay: { kind: 'embedded', port: 8080 },
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ PORT: '70000' }, 'PORT must be a whole number'],
  [{ HOST: '0.0.0.0' }, 'HOST is not a loopback address, and plain HTTP is refused'],
  [{ PUBLIC_URL: 'chat.example.com' }, 'PUBLIC_URL must be an address'],
  [{ PUBLIC_URL: 'http://chat.example.com' }, 'PUBLIC_URL must start with https://'],
  [{ PUBLIC_URL: 'https://example.com/chat' }, 'PUBLIC_URL must have no path'],
  [{ PUBLIC_URL: 'https://chat.example.com' }, 'set TLS_CERT_FILE and TLS_KEY_FILE'],
  [{ HOST: '0.0.0.0', TRUSTED_PROXIES: '10.0.0.1' }, 'PUBLIC_URL must be the https:// address'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list addresses'],
  [{ TLS_CERT_FILE: '/no/such/file' }, 'TLS_CERT_FILE names a file that cannot be read'],
  [{ DATABASE_URL: 'mysql://localhost/chat' }, 'DATABASE_URL must be an address'],
  [{ DATABASE_URL: 'postgres://localhost/chat' }, 'SERVER_SECRET is needed'],
  [{ SERVER_SECRET: 'short' }, 'SERVER_SECRET must have at least 32'],
  [{ SMTP_URL: 'smtp://localhost' }, 'MAIL_FROM is needed because SMTP_URL is set'],
  [{ S3_BUCKET: 'blobs' }, 'S3_ENDPOINT is needed'],
  [{ TURN_URLS: 'turn:relay.example.com' }, 'TURN_SECRET is needed'],
  [{ DEPLOYMENT_MODE: 'cloud' }, 'DEPLOYMENT_MODE must be one of on_premises, hosted'],
])('%j is refused with the name of the setting', (environment, message) => {
  expect(() => readConfig(environment)).toThrow(message);
});

test('every wrong setting is named at once, and no password is repeated', () => {
  const read = () => readConfig({ PORT: '-1', SMTP_URL: 'imap://user:hunter2@localhost' });
  expect(read).toThrow(/PORT .+\n.*SMTP_URL/);
  expect(read).not.toThrow(/hunter2/);
});

test("a key that is not the certificate's is refused with the names of the settings", async () => {
  const [one, other] = [await selfSignedTls(), await selfSignedTls()];
  for (const { remove } of [one, other]) onTestFinished(remove);
  const files = { certFile: one.env.TLS_CERT_FILE, keyFile: other.env.TLS_KEY_FILE };
  expect(() => readCertificate(files)).toThrow('TLS_CERT_FILE and TLS_KEY_FILE');
});

test('a sealed value opens only under the same secret, purpose and context', () => {
  const vault = createVault('one secret');
  const sealed = vault.seal('token', 'row 1', 'hünter2');
  expect(vault.open('token', 'row 1', sealed)).toBe('hünter2');
  expect(() => vault.open('token', 'row 2', sealed)).toThrow();
  expect(() => vault.open('other', 'row 1', sealed)).toThrow();
  expect(() => createVault('another').open('token', 'row 1', sealed)).toThrow();
});

test('a logged error keeps its place in the code and loses what it quotes', () => {
  const lines: string[] = [];
  const log = createLog('info', { write: (line) => lines.push(line) });
  const err = Object.assign(new Error('No mailbox for <jane@example.com>'), {
    detail: 'offer 4.2m',
  });
  log.error({ err });
  log.error({ err }, err.message);
  log.error(err);
  log.error({ err: new SyntaxError('"offer 4.2m" is not valid JSON') }, 'Parsing failed');
  expect(lines.join('')).not.toMatch(/jane|offer/);
  expect(lines.filter((line) => line.includes('config.test.ts'))).toHaveLength(4);
});
