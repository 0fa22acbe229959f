import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFileEncryptor } from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import {
  dateFields,
  disconnectDocumentSystem,
  type DmsSettings,
  encodeExportOrder,
  EXPORT_HEADER,
  type ExportOrder,
  readDocumentSystem,
  saveDocumentSystem,
  testDocumentSystem,
} from '@bulkhead/protocol/documentSystem';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { isPublicAddress, lookUpPublic, namesInternalHost } from '../../src/documents/addresses.ts';
import { saveSystem } from '../../src/documents/settings.ts';
import { openOffice, useServer } from '../messaging/office.ts';
import { outcomeOf } from '../support/api.ts';
import { startTestServer } from '../support/server.ts';
import { startWebDav } from './stores.ts';
import { CLIENT, type Failure, startDocumentStandIn, TOKEN } from './standIn.ts';
import { beginSending } from './transfers.ts';

const server = useServer();
let dav: Awaited<ReturnType<typeof startWebDav>>;
let standIn: Awaited<ReturnType<typeof startDocumentStandIn>>;
beforeAll(async () => void (dav = await startWebDav()));
afterAll(() => dav.close());
beforeEach(async () => {
  standIn = await startDocumentStandIn();
  return standIn.close;
});

const onRclone = (folderTemplate: string) =>
  ({
    config: { authType: 'token', baseUrl: dav.url, username: dav.username, folderTemplate },
    secret: dav.password,
  }) as const;
const onStandIn = () =>
  ({
    config: { authType: 'token', baseUrl: standIn.url, username: '', folderTemplate: '' },
    secret: TOKEN,
  }) as const;

async function firm(settings?: DmsSettings, target = server()) {
  const office = await openOffice(target, {
    groups: { Team: ['admin', 'bob'] },
    admins: ['admin'],
    policy: { allowExport: true },
  });
  const { admin, bob } = office;
  if (settings) await admin.call(saveDocumentSystem, { body: settings });

  async function exportFile(
    content: Buffer,
    order: Partial<ExportOrder> = {},
    spoil?: (bytes: Buffer) => void,
  ) {
    const fileKey = randomBytes(32);
    const cipher = await createFileEncryptor(nodePrimitives, fileKey);
    const body = Buffer.concat([...(await cipher.update(content)), await cipher.finish()]);
    spoil?.(body);
    const whole = {
      fileKey,
      sizeBytes: content.length,
      name: 'Lease.pdf',
      chatName: 'Alder',
      ...order,
    };
    const headers = { 'content-length': body.length, [EXPORT_HEADER]: encodeExportOrder(whole) };
    const { sending, answer } = beginSending(`${target.url}/documents`, 'POST', bob, headers);
    sending.end(body);
    return answer;
  }
  const problemWith = async (body: DmsSettings) =>
    (await admin.call(testDocumentSystem, { body })).problem;
  const audited = async (action: string) =>
    (await office.rows('auditEntries')).filter((entry) => entry.action === action);
  return { ...office, exportFile, problemWith, audited };
}

describe('export to a real WebDAV server', () => {
  it("puts the decrypted bytes in the template's folder, audits it, and keeps no trace", async () => {
    const { exportFile, audited } = await firm(onRclone('First/{member}/{chat} {year}'));
    const content = Buffer.concat([Buffer.from('privileged-marker'), randomBytes(3_000_000)]);
    const path = `First/Bob/Alder ${dateFields(server().clock.now()).year}/Zażółć #1 100%.pdf`;
    expect(await exportFile(content, { name: 'Zażółć #1 100%.pdf' })).toEqual({ path });
    const files = await dav.files('First');
    expect(Object.keys(files)).toEqual([path]);
    expect(files[path]!.equals(content)).toBe(true);
    expect(await audited('document.export')).toHaveLength(1);

    const kept = readdirSync(server().place.dataDirectory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => readFileSync(join(parentPath, name)));
    const everything = Buffer.concat([...kept, Buffer.from(server().logs.join())]);
    for (const text of ['privileged-marker', 'Zażółć', 'Alder', dav.password]) {
      expect(everything.includes(text), text).toBe(false);
    }
  });

  it('never overwrites, even when exports race for one name', async () => {
    const { exportFile } = await firm(onRclone('Race'));
    const contents = ['', 'two', 'three', 'four', 'five'];
    await exportFile(Buffer.from(contents[0]!));
    const answers = await Promise.all(
      contents.slice(1).map((text) => exportFile(Buffer.from(text))),
    );
    const files = await dav.files('Race');
    expect(Object.keys(files)).toHaveLength(contents.length);
    expect(String(files['Race/Lease.pdf'])).toBe('');
    expect(answers.map(({ path }) => String(files[path!]))).toEqual(contents.slice(1));
    expect(files).toHaveProperty(['Race/Lease (2).pdf']);
  });

  it("keeps a file's and a chat's name inside the folder", async () => {
    const { exportFile } = await firm(onRclone('Names/{chat}'));
    await exportFile(Buffer.from('a'), { name: '../../outside.txt', chatName: '..' });
    await exportFile(Buffer.from('b'), { name: '%2e%2e%2fb\r\n.txt', chatName: '../{member}' });
    expect(Object.keys(await dav.files('Names')).toSorted()).toEqual([
      'Names/_{member}/%2e%2e%2fb.txt',
      'Names/file/_.._outside.txt',
    ]);
  });

  it('leaves nothing there when the file turns out to be damaged', async () => {
    const { exportFile, audited } = await firm(onRclone('Damaged'));
    const spoilEnd = (bytes: Buffer) => void (bytes[bytes.length - 1]! ^= 1);
    expect((await exportFile(randomBytes(2 ** 23 + 1), {}, spoilEnd)).code).toBe('file_damaged');
    expect((await exportFile(randomBytes(10), { fileKey: randomBytes(32) })).code).toBe(
      'file_damaged',
    );
    expect((await exportFile(randomBytes(10), { sizeBytes: 9 })).code).toBe('invalid_request');
    expect(Object.keys(await dav.files('Damaged'))).toEqual([]);
    expect(await audited('document.export')).toEqual([]);
  });

  it('tests a connection without saving it, and says what is wrong', async () => {
    const { admin, problemWith } = await firm();
    const settings = onRclone('Tested/{chat}');
    const at = (baseUrl: string) => ({ ...settings, config: { ...settings.config, baseUrl } });
    expect(await problemWith(settings)).toBeNull();
    expect(await dav.files('Tested')).toEqual({});
    expect(await problemWith({ ...settings, secret: 'wrong' })).toBe('credentials_refused');
    expect(await problemWith(at(`${dav.url}/missing`))).toBe('not_found');
    expect(await admin.call(readDocumentSystem)).toEqual({ config: null });
  });
});

describe('export to the stand-in', () => {
  it.each<[Failure, string]>([
    [{ method: 'PROPFIND', answer: 'hang up' }, 'unreachable'],
    [{ method: 'PUT', answer: 'hang up' }, 'unreachable'],
    [{ method: 'PUT', answer: 507 }, 'full'],
    [{ method: 'MOVE', answer: 500 }, 'failed'],
  ])('fails cleanly on %o, and works again afterwards', async (failure, problem) => {
    const { exportFile } = await firm(onStandIn());
    standIn.failWith(failure);
    expect(await exportFile(randomBytes(1000))).toEqual({
      code: 'export_failed',
      message: 'Export failed',
      details: { problem },
    });
    expect(standIn.files.size).toBe(0);
    standIn.failWith(null);
    expect(await exportFile(randomBytes(1000))).toEqual({ path: 'Lease.pdf' });
  });

  it('follows no redirect', async () => {
    const { exportFile } = await firm(onStandIn());
    standIn.failWith({ method: 'PROPFIND', answer: 307, location: `${standIn.url}/elsewhere` });
    expect((await exportFile(randomBytes(10))).details).toEqual({ problem: 'redirected' });
    expect(standIn.requests).toEqual(['PROPFIND /']);
  });

  it('signs in with OAuth client credentials', async () => {
    const config = {
      authType: 'oauth',
      baseUrl: standIn.url,
      folderTemplate: '',
      tokenUrl: `${standIn.url}/token`,
      clientId: CLIENT.id,
      scope: 'documents.write',
    } as const;
    const { exportFile, problemWith } = await firm({ config, secret: CLIENT.secret });
    await exportFile(Buffer.from('signed'));
    expect(String(standIn.files.get('/Lease.pdf'))).toBe('signed');
    expect(await problemWith({ config, secret: 'wrong' })).toBe('credentials_refused');
    expect(await problemWith({ config: { ...config, scope: 'other' } })).toBe(
      'credentials_refused',
    );
  });

  it('is refused by policy, and when nothing is connected, before anything is sent', async () => {
    const { admin, exportFile, setPolicy } = await firm(onStandIn());
    await setPolicy({ allowExport: false });
    expect((await exportFile(randomBytes(10))).code).toBe('export_blocked');
    await setPolicy({ allowExport: true });
    await admin.call(disconnectDocumentSystem);
    expect((await exportFile(randomBytes(10))).code).toBe('no_document_system');
    expect(standIn.requests).toEqual([]);
  });
});

describe("the document system's settings", () => {
  it('are for admins only, and members learn at once that it is connected', async () => {
    const { admin, bob, audited } = await firm();
    const body = onStandIn();
    expect(await outcomeOf(bob.call(saveDocumentSystem, { body }))).toBe('forbidden');
    await admin.call(saveDocumentSystem, { body });
    expect(await bob.socket.waitForLive('membership.changed')).toMatchObject([
      { membership: { documentSystemConnected: true } },
    ]);
    expect(await audited('dms.update')).toHaveLength(1);
  });

  it('never show the secret, nor send it to an address that it was not entered for', async () => {
    const { config } = onStandIn();
    const { admin, rows, problemWith } = await firm(onStandIn());
    const seen = [
      await admin.call(readDocumentSystem),
      await rows('documentSystems'),
      await rows('auditEntries'),
    ];
    expect(JSON.stringify(seen)).not.toContain(TOKEN);

    const moved = { config: { ...config, baseUrl: `${standIn.url}/mine` } };
    expect(await outcomeOf(problemWith(moved))).toBe('secret_required');
    expect(await outcomeOf(admin.call(saveDocumentSystem, { body: moved }))).toBe(
      'secret_required',
    );
    expect(standIn.requests).toEqual([]);
    await admin.call(saveDocumentSystem, {
      body: { config: { ...config, folderTemplate: '{year}' } },
    });
    expect(await problemWith({ config })).toBeNull();
  });
});

describe('a hosted server', () => {
  it('tells internal addresses from public ones, however they are spelled', () => {
    const internal = [
      '10.1.2.3',
      '172.16.0.1',
      '192.168.1.1',
      '169.254.1.1',
      '100.64.0.1',
      '0.0.0.0',
      '224.0.0.1',
    ];
    const internalV6 = [
      '::',
      '::1',
      'fe80::1',
      'fd00::1',
      'fec0::1',
      '::ffff:10.0.0.1',
      '64:ff9b::a00:1',
      '2002:a00:1::',
    ];
    expect([...internal, ...internalV6].filter(isPublicAddress)).toEqual([]);
    expect(['11.0.0.1', '172.32.0.1', '2a00:1::1'].every(isPublicAddress)).toBe(true);
    for (const host of [
      '127.1',
      '0x7f000001',
      '2130706433',
      '[::ffff:7f00:1]',
      'localhost.',
      'a.localhost',
    ]) {
      expect(namesInternalHost(new URL(`https://${host}/`)), host).toBe(true);
    }
    expect(namesInternalHost(new URL('https://documents.example.com/'))).toBe(false);
  });

  it.each([true, false])('refuses a name by what it resolves to (all: %s)', async (all) => {
    const error = await new Promise((resolve) => lookUpPublic('localhost', { all }, resolve));
    expect(error).toMatchObject({ problem: 'internal_address' });
  });

  it('makes no connection to one, even if it was saved before the server became hosted', async () => {
    const hosted = await startTestServer({ env: { DEPLOYMENT_MODE: 'hosted' } });
    onTestFinished(() => hosted.close());
    const { admin, workspace, exportFile, problemWith } = await firm(undefined, hosted);
    const body = onStandIn();
    expect(await outcomeOf(admin.call(saveDocumentSystem, { body }))).toBe('internal_address');
    expect(await problemWith(body)).toBe('internal_address');
    const { database, vault } = hosted.services;
    await database.write(workspace.id, (write) => saveSystem(write, vault, body));
    expect((await exportFile(randomBytes(10))).details).toEqual({ problem: 'internal_address' });
    expect(standIn.requests).toEqual([]);
  });
});
