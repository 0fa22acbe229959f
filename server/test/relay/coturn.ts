/** Runs Debian's coturn on the repository's configuration, filled in as an operator would. */
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { probeRelayPort } from '../../src/relay/probe.ts';
import { freePort } from '../support/ports.ts';
import { runUntilReady } from '../support/program.ts';

export const COTURN_FOLDER = join(import.meta.dirname, '../../../deploy/coturn');

export async function startCoturn(address = '127.0.0.1', chosenPort?: number) {
  const folder = mkdtempSync(join(tmpdir(), 'bulkhead-coturn-'));
  const secret = randomBytes(32).toString('hex');
  const [port, tlsPort] = [chosenPort ?? (await freePort()), await freePort()];
  const certify = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=localhost
    -addext subjectAltName=DNS:localhost -keyout privkey.pem -out fullchain.pem`;
  execFileSync('openssl', certify.split(/\s+/), { cwd: folder, stdio: 'ignore' });

  const configuration = readFileSync(join(COTURN_FOLDER, 'turnserver.conf'), 'utf8')
    .replaceAll('203.0.113.10', address)
    .replaceAll('/etc/coturn', folder)
    .replace('REPLACE_WITH_A_RANDOM_SECRET', secret)
    .replace(/^listening-port=.*/m, `listening-port=${port}`)
    .replace(/^tls-listening-port=.*/m, `tls-listening-port=${tlsPort}`);
  writeFileSync(join(folder, 'turnserver.conf'), configuration);
  const options = ['-c', 'turnserver.conf', '--pidfile=pid', '--userdb=users', '--relay-threads=1'];
  if (address.startsWith('127.')) options.push('--allow-loopback-peers');

  const urls = {
    udp: `turn:${address}:${port}?transport=udp`,
    tcp: `turn:${address}:${port}?transport=tcp`,
    tls: `turns:localhost:${tlsPort}?transport=tcp`,
  };
  const close = await runUntilReady(
    folder,
    ['turnserver', ...options],
    async () => (await probeRelayPort(urls.tcp)).ok,
  );
  return { urls, secret, certificate: readFileSync(join(folder, 'fullchain.pem'), 'utf8'), close };
}

export type Coturn = Awaited<ReturnType<typeof startCoturn>>;
