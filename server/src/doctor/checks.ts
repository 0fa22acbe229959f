/** Each check resolves with what it found, or rejects with what is wrong. */
import { randomBytes, X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { destination } from 'pino';
import { openBlobStore } from '../blobs/blobStore.ts';
import { systemClock } from '../clock.ts';
import { readCertificate } from '../config/certificate.ts';
import type { Config } from '../config/config.ts';
import { prepareDataDirectory } from '../config/dataDirectory.ts';
import { openDatabase, WHOLE_SERVER } from '../database/database.ts';
import { SCHEMA_VERSION } from '../database/migrations.ts';
import { createLog } from '../log.ts';
import { createMailer } from '../mail/mailer.ts';
import { startRelay } from '../relay/index.ts';
import { probeRelay, probeRelayPort, type RelayFinding } from '../relay/probe.ts';
import { newId } from '../secrets.ts';

const DAY_MS = 86_400_000;
const RENEW_WITHIN_DAYS = 14;
const ANSWER_TIMEOUT_MS = 10_000;

/** The server runs like this, but the operator should know. */
export class Warning extends Error {}

const quiet = { clock: systemClock, log: createLog('silent', destination(process.stderr.fd)) };

async function checkDatabase(config: Config): Promise<string> {
  prepareDataDirectory(config);
  const database = await openDatabase(config.database, quiet);
  try {
    const workspaces = await database.write(WHOLE_SERVER, ({ db }) =>
      db
        .selectFrom('workspaces')
        .leftJoin('restores', 'restores.workspaceId', 'workspaces.id')
        .select(['code', 'held'])
        .execute(),
    );
    const held = workspaces.flatMap(({ code, held }) => (held ? code : []));
    if (held.length > 0) throw new Warning(`waiting for "bulkhead release": ${held.join(', ')}`);
    return `${database.engine}, schema ${SCHEMA_VERSION}, workspaces: ${workspaces.length}`;
  } finally {
    await database.close();
  }
}

async function checkMail(config: Config): Promise<string> {
  const mailer = config.smtp && createMailer(config);
  if (!mailer) throw new Warning('SMTP_URL is not set, so no invite or passcode is emailed');
  await mailer.verify().finally(() => mailer.close());
  return 'the mail server accepts a connection and the login';
}

async function checkBlobStore(config: Config): Promise<string> {
  const blobs = openBlobStore(config);
  const id = `doctor-${newId()}`;
  const written = randomBytes(1024);
  await blobs.put(id, written.length, Readable.from([written]));
  try {
    const read = await blobs.get(id);
    if (!read || !written.equals(await buffer(read))) throw new Error('a file came back changed');
  } finally {
    await blobs.remove(id);
  }
  return `${config.s3 ? 'S3' : 'the data folder'} stores, returns and removes a file`;
}

async function relayFindings({ relay }: Config): Promise<RelayFinding[]> {
  if (relay.kind === 'embedded') {
    return [await probeRelayPort(`turn:${relay.publicHost}:${relay.port}?transport=udp`)];
  }
  const user = { workspaceId: newId(), callId: newId(), userId: newId() };
  return probeRelay((await startRelay(relay, quiet)).issue(user));
}

async function checkRelay(config: Config): Promise<string> {
  const findings = await relayFindings(config);
  const problems = findings.filter(({ ok }) => !ok).map(({ url, problem }) => `${url}: ${problem}`);
  if (problems.length > 0) throw new Error(problems.join('; '));
  return findings.map(({ url }) => url).join(', ');
}

async function checkCertificate({ tls, publicUrl, isLocal }: Config): Promise<string> {
  if (!tls) {
    if (isLocal) throw new Warning('none, so only this machine can use the server');
    return 'the proxy holds it';
  }
  const certificate = new X509Certificate(readCertificate(tls).cert);
  const host = new URL(publicUrl).hostname.replace(/^\[|\]$/g, '');
  if (!(isIP(host) ? certificate.checkIP(host) : certificate.checkHost(host))) {
    throw new Error(`TLS_CERT_FILE is not for ${host}, the host of PUBLIC_URL`);
  }
  const { validFromDate: from, validToDate: until } = certificate;
  const daysLeft = (until.getTime() - Date.now()) / DAY_MS;
  if (daysLeft <= 0) throw new Error(`it expired at ${until.toISOString()}`);
  if (from.getTime() > Date.now()) throw new Error(`it is not valid before ${from.toISOString()}`);
  const finding = `for ${host}, until ${until.toISOString()}`;
  if (daysLeft < RENEW_WITHIN_DAYS) throw new Warning(`${finding}: renew it`);
  return finding;
}

async function checkPublicAddress({ publicUrl, appDirectory }: Config): Promise<string> {
  const signal = AbortSignal.timeout(ANSWER_TIMEOUT_MS);
  const { ok, status } = await fetch(`${publicUrl}/readyz`, { signal, redirect: 'manual' });
  if (!ok) throw new Error(`${publicUrl}/readyz answers ${status}`);
  if (!existsSync(join(appDirectory, 'index.html'))) {
    throw new Warning(`${publicUrl} is ready, but ${appDirectory} holds no browser app`);
  }
  return `${publicUrl} is ready`;
}

export const CHECKS: Record<string, (config: Config) => Promise<string>> = {
  Database: checkDatabase,
  Mail: checkMail,
  'Blob store': checkBlobStore,
  Relay: checkRelay,
  Certificate: checkCertificate,
  Address: checkPublicAddress,
};
