import { createHash, randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { signOut } from '@bulkhead/protocol/accounts';
import { downloadAttachment } from '@bulkhead/protocol/attachments';
import { deleteMessage } from '@bulkhead/protocol/frames';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { blobFolderOf } from '../../src/blobs/blobStore.ts';
import { newId } from '../../src/secrets.ts';
import { between, DAY_MS, MINUTE_MS, openOffice, setMembers } from '../messaging/office.ts';
import { outcomeOf } from '../support/api.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { startS3 } from './stores.ts';
import { attach, beginUpload, download, upload } from './transfers.ts';

const MIB = 2 ** 20;
const digestOf = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

let server: TestServer;
let s3: Awaited<ReturnType<typeof startS3>>;
beforeAll(async () => void (s3 = await startS3()));
afterAll(() => s3.close());

async function team(target = server) {
  const office = await openOffice(target, { groups: { Team: ['alice', 'bob', 'carol'] } });
  const { alice, bob } = office;
  async function sendFile(bytes = randomBytes(1000), retentionSeconds: 300 | null = null) {
    const id = (await upload(target.url, alice, bytes)).storageKey!;
    const name = await attach(alice, between(alice, bob), [bob], id, { retentionSeconds });
    return { id, name };
  }
  return { ...office, sendFile };
}

async function serverWith(env: Record<string, string>) {
  const started = await startTestServer({ env });
  onTestFinished(() => started.close());
  return started;
}

describe.each(['the disk', 'S3'])('blobs on %s', (store) => {
  beforeAll(async () => {
    server = await startTestServer({ env: store === 'S3' ? s3.env : {} });
    return () => server.close();
  });
  const blobs = async () =>
    store === 'S3' ? s3.keys() : readdirSync(blobFolderOf(server.services.config));

  it('gives the bytes to the sender and the recipient, also after a restart', async () => {
    const { alice, bob, sendFile } = await team();
    const bytes = randomBytes(9 * MIB);
    const { id } = await sendFile(bytes);
    await server.restart();
    for (const reader of [alice, bob]) {
      expect(digestOf((await download(reader, id)).body)).toBe(digestOf(bytes));
    }
  });

  it('answers for a deleted file as for an invented one, and removes its blob', async () => {
    const { alice, bob, sendFile, rows } = await team();
    const { id, name } = await sendFile();
    expect(await blobs()).toContain(id);
    await alice.socket.request(deleteMessage, name);
    for (const reader of [alice, bob]) {
      expect(await download(reader, id)).toEqual(await download(reader, newId()));
    }
    await expect.poll(() => rows('attachments')).toEqual([]);
    expect(await rows('attachmentReaders')).toEqual([]);
    expect(await blobs()).not.toContain(id);
  });

  it('stops serving at the moment of expiry, and sweeps the blob', async () => {
    const { bob, sendFile } = await team();
    const [timed, lasting] = [await sendFile(undefined, 300), await sendFile()];
    await server.advance(4 * MINUTE_MS);
    expect((await download(bob, timed.id)).status).toBe(200);
    server.clock.advance(MINUTE_MS);
    expect((await download(bob, timed.id)).status).toBe(403);
    await server.advance(0);
    expect(await blobs()).not.toContain(timed.id);
    expect(await blobs()).toContain(lasting.id);
  });

  it('sweeps an upload that no message named', async () => {
    const { alice, bob } = await team();
    const id = (await upload(server.url, alice)).storageKey!;
    expect((await download(alice, id)).status).toBe(403);
    await server.advance(DAY_MS);
    expect(await blobs()).not.toContain(id);
    expect(await outcomeOf(attach(alice, between(alice, bob), [bob], id))).toBe('attachment_gone');
  });

  it('keeps nothing of an upload that broke off', async () => {
    const { alice, rows } = await team();
    const before = await blobs();
    const { sending } = beginUpload(server.url, alice, 20 * MIB);
    await new Promise((resolve) => sending.write(randomBytes(10 * MIB), resolve));
    await expect.poll(() => rows('attachments')).toHaveLength(1);
    sending.destroy();
    await expect.poll(() => rows('attachments')).toEqual([]);
    expect(await blobs()).toEqual(before);
  });
});

describe('access to an attachment', () => {
  beforeAll(async () => {
    server = await startTestServer();
    return () => server.close();
  });

  it('looks the same for a real but forbidden id as for an invented one', async () => {
    const { carol, sendFile } = await team();
    const { alice: stranger } = await team();
    const { id } = await sendFile();
    for (const outsider of [carol, stranger]) {
      const answer = await download(outsider, id);
      expect(answer.status).toBe(403);
      expect(answer).toEqual(await download(outsider, newId()));
    }
  });

  it("cannot be gained by naming someone else's upload, or one that is in use", async () => {
    const { alice, bob, carol, sendFile } = await team();
    const unused = (await upload(server.url, alice)).storageKey!;
    const { id: used } = await sendFile();
    for (const [sender, id] of [
      [bob, unused],
      [bob, used],
      [alice, used],
    ] as const) {
      const sending = attach(sender, between(sender, carol), [carol], id);
      expect(await outcomeOf(sending)).toBe('attachment_gone');
      expect((await download(carol, id)).status).toBe(403);
    }
    expect(carol.socket.mailOf('message.send')).toEqual([]);
  });

  it('is not given to someone who joins the group later', async () => {
    const { alice, bob, carol } = await team();
    const roster = await setMembers(alice, [alice, bob]);
    const id = (await upload(server.url, alice)).storageKey!;
    await attach(alice, roster, [bob], id);
    await setMembers(alice, [alice, bob, carol], roster);
    expect((await download(bob, id)).status).toBe(200);
    expect((await download(carol, id)).status).toBe(403);
  });

  it('ends at a wall, in the middle of a download too, and does not return with reach', async () => {
    const { alice, bob, workspace, sendFile } = await team();
    const { id } = await sendFile(randomBytes(60 * MIB));
    const underWay = await bob.fetch(downloadAttachment, { params: { id } });
    const seat = { groupId: workspace.groupIds.Team, userIds: [bob.userId] };
    await workspace.change({ type: 'group.unassign', ...seat });
    await expect(underWay.arrayBuffer().then(({ byteLength }) => byteLength)).rejects.toThrow();
    expect((await download(bob, id)).status).toBe(403);
    await workspace.change({ type: 'group.assign', ...seat });
    expect((await download(bob, id)).status).toBe(403);
    expect((await download(alice, id)).status).toBe(200);
  });

  it('ends in the middle of a download when the device is signed out', async () => {
    const { bob, sendFile } = await team();
    const { id } = await sendFile(randomBytes(60 * MIB));
    const underWay = await bob.fetch(downloadAttachment, { params: { id } });
    await bob.call(signOut);
    await expect(underWay.arrayBuffer().then(({ byteLength }) => byteLength)).rejects.toThrow();
  });

  it('cannot be given with a title, which would outlast the timer', async () => {
    const { alice, bob } = await team();
    const roster = await setMembers(alice, [alice, bob]);
    const id = (await upload(server.url, alice)).storageKey!;
    expect(await outcomeOf(attach(alice, roster, [bob], id, { kind: 'title' }))).toBe(
      'invalid_request',
    );
    expect((await download(bob, id)).status).toBe(403);
  });

  it('stays with a sender who is left in no group', async () => {
    const { alice, workspace, sendFile } = await team();
    const { id } = await sendFile();
    await workspace.change({
      type: 'group.unassign',
      groupId: workspace.groupIds.Team,
      userIds: [alice.userId],
    });
    expect((await download(alice, id)).status).toBe(200);
  });

  it("outlasts the sender's suspension, but not their erasure", async () => {
    const { alice, bob, workspace, sendFile, rows } = await team();
    const { id } = await sendFile();
    await workspace.change({ type: 'person.update', id: alice.userId, status: 'suspended' });
    expect((await download(bob, id)).status).toBe(200);
    await workspace.change({ type: 'person.erase', id: alice.userId });
    expect(
      JSON.stringify([await rows('attachments'), await rows('attachmentReaders')]),
    ).not.toContain(alice.userId);
    await server.advance(MINUTE_MS);
    expect(readdirSync(blobFolderOf(server.services.config))).not.toContain(id);
  });

  it('goes with the direct chat of a recipient who is erased, and stays in a group', async () => {
    const { alice, bob, carol, workspace, sendFile, rows } = await team();
    const { id } = await sendFile();
    const keptIds: string[] = [];
    for (const [chat, recipients] of [
      [await setMembers(alice, [alice, bob, carol]), [bob, carol]],
      [between(alice, carol), [carol]],
    ] as const) {
      keptIds.push((await upload(server.url, alice)).storageKey!);
      await attach(alice, chat, [...recipients], keptIds.at(-1)!);
    }
    await workspace.change({ type: 'person.erase', id: bob.userId });
    await server.advance(MINUTE_MS);
    expect(JSON.stringify(await rows('attachments'))).not.toContain(bob.userId);
    expect(readdirSync(blobFolderOf(server.services.config))).not.toContain(id);
    for (const keptId of keptIds) expect((await download(carol, keptId)).status).toBe(200);
  });

  it('is forgotten after 30 days under metadata mode none, and not otherwise', async () => {
    const [discreet, ordinary] = [await team(), await team()];
    await discreet.sendFile();
    await discreet.setPolicy({ metadataMode: 'none' });
    await discreet.sendFile();
    await ordinary.sendFile();
    await server.advance(30 * DAY_MS);
    expect(await discreet.rows('attachments')).toEqual([]);
    expect(await discreet.rows('attachmentReaders')).toEqual([]);
    expect(await ordinary.rows('attachments')).toHaveLength(1);
  });
});

describe('limits on uploads', () => {
  it('refuses a file with no length', async () => {
    const target = await serverWith({});
    const { alice, rows } = await team(target);
    const endless = beginUpload(target.url, alice, 0);
    endless.sending.removeHeader('content-length');
    endless.sending.setHeader('transfer-encoding', 'chunked').write('start');
    expect((await endless.answer).code).toBe('invalid_request');
    expect(await rows('attachments')).toEqual([]);
  });

  it('holds each person to the quota, counting uploads under way, and frees it on deletion', async () => {
    const target = await serverWith({ ATTACHMENT_QUOTA_MB: '2' });
    const { alice, bob, sendFile } = await team(target);
    const { name } = await sendFile(randomBytes(MIB));
    const sideBySide = [1, 2, 3].map(() => upload(target.url, alice, randomBytes(MIB)));
    const codes = (await Promise.all(sideBySide)).map(({ code }) => code ?? 'accepted');
    expect(codes.toSorted()).toEqual(['accepted', 'quota_exceeded', 'quota_exceeded']);
    expect((await upload(target.url, bob)).storageKey).toBeDefined();
    await alice.socket.request(deleteMessage, name);
    expect((await upload(target.url, alice)).storageKey).toBeDefined();
  });

  it('acknowledges nothing that the blob store refused, and charges nothing for it', async () => {
    const target = await serverWith({
      ...s3.env,
      S3_SECRET_ACCESS_KEY: 'wrong',
      LOG_LEVEL: 'silent',
    });
    const { alice, rows } = await team(target);
    expect((await upload(target.url, alice, randomBytes(4 * MIB))).code).toMatch(
      /internal|unavailable/,
    );
    await expect
      .poll(() => rows('attachments'))
      .toMatchObject([{ state: 'dropped', uploaderId: null }]);
  });
});
