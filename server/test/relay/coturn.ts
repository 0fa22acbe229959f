/** Runs Debian's coturn on the repository's configuration, filled in as an operator would. */
import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { probeRelayPort } from '../../src/relay/probe.ts';

export const COTURN_FOLDER = join(import.meta.dirname, '../../../deploy/coturn');

async function freePort(address: string): Promise<number> {
  const server = createServer().listen(0, address);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function startCoturn(address = '127.0.0.1') {
  const folder = mkdtempSync(join(tmpdir(), 'bulkhead-coturn-'));
  const secret = randomBytes(32).toString('hex');
  const [port, tlsPort] = [await freePort(address), await freePort(address)];
  const certify = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=localhost
    -addext subjectAltName=DNS:localhost -keyout privkey.pem -out fullchain.pem`;
  execFileSync('openssl', certify.split(/\s+/), { cwd: folder, stdio: 'ignore' });

  const configuration = readFileSync(join(COTURN_FOLDER, 'turnserver.conf'), 'utf8')
    .replaceAll('203.0.113.10', address)
    .replaceAll('/etc/coturn', folder)
    .replace('REPLACE_WITH_A_RANDOM_SECRET', secret)
    .replace('listening-port=3478', `listening-port=${port}`)
    .replace('listening-port=443', `listening-port=${tlsPort}`);
  writeFileSync(join(folder, 'turnserver.conf'), configuration);
  const options = ['-c', 'turnserver.conf', '--pidfile=pid', '--userdb=users', '--relay-threads=1'];
  if (address.startsWith('127.')) options.push('--allow-loopback-peers');
  const coturn = spawn('turnserver', options, { cwd: folder, stdio: 'ignore' });
  await once(coturn, 'spawn');

  const urls = {
    udp: `turn:${address}:${port}?transport=udp`,
    tcp: `turn:${address}:${port}?transport=tcp`,
    tls: `turns:localhost:${tlsPort}?transport=tcp`,
  };
  while (!(await probeRelayPort(urls.tcp)).ok) {
    if (coturn.exitCode !== null) throw new Error(`coturn exited with ${coturn.exitCode}`);
    await pause(50);
  }
  return {
    urls,
    secret,
    certificate: readFileSync(join(folder, 'fullchain.pem'), 'utf8'),
    async close() {
      coturn.kill('SIGKILL');
      await once(coturn, 'exit');
      rmSync(folder, { recursive: true });
    },
  };
}

export type Coturn = Awaited<ReturnType<typeof startCoturn>>;
