import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { type Config, ConfigError } from './config.ts';

export function readCertificate(files: NonNullable<Config['tls']>): { cert: Buffer; key: Buffer } {
  const pair = { cert: readFileSync(files.certFile), key: readFileSync(files.keyFile) };
  try {
    createSecureContext(pair);
  } catch (error) {
    const reason = (error as Error).message;
    throw new ConfigError([
      `TLS_CERT_FILE and TLS_KEY_FILE are not a PEM certificate and its key: ${reason}`,
    ]);
  }
  return pair;
}
