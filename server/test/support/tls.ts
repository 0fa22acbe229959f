import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getCACertificates, setDefaultCACertificates } from 'node:tls';
import { promisify } from 'node:util';

/** A certificate for localhost, which this process then trusts. */
export async function selfSignedTls() {
  const directory = mkdtempSync(join(tmpdir(), 'bulkhead-tls-'));
  const env = {
    TLS_CERT_FILE: join(directory, 'cert.pem'),
    TLS_KEY_FILE: join(directory, 'key.pem'),
  };
  await promisify(execFile)('openssl', [
    ...'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2'.split(' '),
    ...['-subj', '/CN=localhost', '-addext', 'subjectAltName=DNS:localhost'],
    ...['-out', env.TLS_CERT_FILE, '-keyout', env.TLS_KEY_FILE],
  ]);
  setDefaultCACertificates([...getCACertificates(), await readFile(env.TLS_CERT_FILE, 'utf8')]);
  return { env, remove: () => rmSync(directory, { recursive: true }) };
}
