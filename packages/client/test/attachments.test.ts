import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { createFileEncryptor } from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { MAX_FILE_BYTES, STALLED_TRANSFER_MS } from '@bulkhead/protocol/limits/files';
import { blobFolderOf } from '@bulkhead/server/blobs/blobStore';
import { outcomeOf } from '@bulkhead/server/testing/api';
import { describe, expect, it, vi } from 'vitest';
import { openNodeStore } from '../src/adapters/nodeStore.ts';
import { type FileSource, sweepFilesLocked, TransferCancelled } from '../src/attachments/index.ts';
import { sweepLocked } from '../src/index.ts';
import { type TestDevice, when } from './support/device.ts';
import { setUp } from './support/setUp.ts';

const MINUTE = 60_000;
const MARKER = 'privileged-and-confidential';

const sourceOf = (bytes: Buffer, fields: Partial<FileSource> = {}): FileSource => ({
  name: 'Exhibit.pdf',
  mimeType: 'application/pdf',
  sizeBytes: bytes.length,
  read: () => Readable.from([bytes]),
  ...fields,
});

const filesOf = ({ folder }: TestDevice) => readdirSync(join(folder, 'files'));

const holds = (folder: string, text: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true }).some(
    (entry) => entry.isFile() && readFileSync(join(entry.parentPath, entry.name)).includes(text),
  );

async function pair(env = {}) {
  const everyone = await setUp({ groups: { Team: ['alice', 'bob'] } }, { env });
  const { alice, bob, server } = everyone;
  const chatId = await alice.directWith(bob);
  const queue = async (bytes: Buffer) =>
    alice.chats.send(chatId, {
      text: '',
      attachment: await alice.engine.attachments.import(sourceOf(bytes)),
    });
  const settled = (key: string) =>
    alice.sees(chatId, (each) => each.key === key && each.state !== 'sending');
  async function arrived(key: string) {
    const { content } = await bob.sees(chatId, (each) => each.key === key);
    await settled(key);
    if (content.type !== 'text' || !content.attachment) throw new Error('It has no file');
    return { key, ...content.attachment };
  }
  /** The server takes no more of an upload until the result is called. */
  function holdUploads() {
    const { promise, resolve } = Promise.withResolvers();
    const { blobs } = server.services;
    const put = blobs.put;
    const spy = vi
      .spyOn(blobs, 'put')
      .mockImplementation((...args) => promise.then(() => put(...args)));
    return {
      reached: () => expect.poll(() => spy.mock.calls).not.toHaveLength(0),
      release: () => resolve(null),
    };
  }
  const blobFolder = blobFolderOf(server.services.config);
  const deliver = async (bytes: Buffer) => arrived(await queue(bytes));
  return { ...everyone, chatId, blobFolder, queue, settled, arrived, deliver, holdUploads };
}

describe('a file', () => {
  it("arrives byte for byte at any size, on the sender's other device too", async () => {
    const { world, alice, bob, chatId, deliver } = await pair();
    const tablet = await world.link(alice);
    for (const size of [0, 16 * 1024, 3_000_001]) {
      const bytes = randomBytes(size);
      const { key, name, sizeBytes } = await deliver(bytes);
      expect([name, sizeBytes]).toEqual(['Exhibit.pdf', size]);
      await tablet.sees(chatId, (each) => each.key === key);
      for (const device of [alice, tablet, bob]) {
        expect(bytes.equals(await device.engine.attachments.read(key))).toBe(true);
      }
    }
  });

  it('is downloaded once, with progress, and then opens without the server', async () => {
    const { server, bob, deliver } = await pair();
    const { key, localId } = await deliver(randomBytes(2_000_000));
    const { attachments } = bob.engine;
    const seen: (number | undefined)[] = [];
    attachments.progress.subscribe(() => seen.push(attachments.progress.get().get(localId)));
    await Promise.all([attachments.read(key), attachments.read(key)]);
    expect([seen[0], ...seen.slice(-2)]).toEqual([0, 100, undefined]);
    expect(seen.filter((percent) => percent === 0)).toHaveLength(1);
    await server.stop();
    await bob.restart();
    expect(await bob.engine.attachments.read(key)).toHaveLength(2_000_000);
  });

  it('is never readable on any disk, and at expiry is gone from all of them', async () => {
    const { world, server, alice, bob, chatId, blobFolder, deliver } = await pair();
    await alice.chats.setRetention(chatId, 300);
    const { key } = await deliver(Buffer.from(MARKER));
    await bob.engine.attachments.read(key);
    for (const folder of [alice.folder, bob.folder, server.place.dataDirectory]) {
      expect([holds(folder, MARKER), holds(folder, 'Exhibit')]).toEqual([false, false]);
    }
    const copies = () => [filesOf(alice), filesOf(bob), readdirSync(blobFolder)].flat();
    expect(copies()).toHaveLength(3);
    await world.advance(5 * MINUTE);
    await expect.poll(copies).toEqual([]);
    expect(await outcomeOf(bob.engine.attachments.read(key))).toBe('not_found');
  });

  it('goes with a deletion that a device slept through, and with signing out', async () => {
    const { alice, bob, deliver } = await pair();
    const [deleted, kept] = [await deliver(randomBytes(10)), await deliver(randomBytes(10))];
    for (const { key } of [deleted, kept]) await bob.engine.attachments.read(key);
    await bob.stop();
    await alice.chats.deleteForEveryone(deleted.key);
    await bob.start();
    await expect.poll(() => filesOf(bob)).toEqual([kept.localId]);
    await bob.engine.account.signOut();
    expect(filesOf(bob)).toEqual([]);
  });

  it('expires while the app is locked', async () => {
    const { world, alice, chatId, deliver } = await pair();
    await alice.chats.setRetention(chatId, 300);
    await deliver(randomBytes(10));
    await alice.stop();
    await world.advance(6 * MINUTE);
    const locked = { ...alice.platform, store: openNodeStore(join(alice.folder, 'store.db')) };
    await sweepLocked(locked);
    await sweepFilesLocked(locked);
    await locked.store.close();
    expect(filesOf(alice)).toEqual([]);
  });

  it('that a fellow recipient swapped under the same key is refused, and fetched afresh', async () => {
    const { bob, blobFolder, deliver } = await pair();
    const { key, storageKey, fileKey } = await deliver(Buffer.from('pay 100'));
    const blob = join(blobFolder, storageKey!);
    const original = readFileSync(blob);
    const cipher = await createFileEncryptor(nodePrimitives, fileKey!);
    const forged = Buffer.concat([
      ...(await cipher.update(Buffer.from('pay 900'))),
      await cipher.finish(),
    ]);
    for (const bytes of [forged, randomBytes(original.length)]) {
      writeFileSync(blob, bytes);
      expect(await outcomeOf(bob.engine.attachments.read(key))).toBe('file_damaged');
    }
    writeFileSync(blob, original);
    expect(String(Buffer.from(await bob.engine.attachments.read(key)))).toBe('pay 100');
  });

  it('over 100 MB is refused unread, or as soon as it proves larger than it said', async () => {
    const { alice } = await pair();
    const { attachments } = alice.engine;
    const read = vi.fn(() => Readable.from(Array(101).fill(Buffer.alloc(2 ** 20))));
    const claiming = (sizeBytes: number) =>
      outcomeOf(attachments.import(sourceOf(Buffer.of(), { sizeBytes, read })));
    expect(await claiming(MAX_FILE_BYTES + 1)).toBe('file_too_large');
    expect(read).not.toHaveBeenCalled();
    expect(await claiming(1)).toBe('file_too_large');
    expect(filesOf(alice)).toEqual([]);
  });

  it('does not leave for the document system when policy blocks export', async () => {
    const { bob, deliver } = await pair();
    const { key } = await deliver(randomBytes(10));
    expect(await outcomeOf(bob.engine.attachments.saveToDocumentSystem(key, 'Alice'))).toBe(
      'export_blocked',
    );
    expect(filesOf(bob)).toEqual([]);
  });
});

describe('a transfer', () => {
  it('queued offline survives a restart, which removes a file that was picked but not sent', async () => {
    const { alice, bob, queue, arrived } = await pair();
    alice.wire.setOnline(false);
    await when(alice.engine.connection, (state) => state !== 'online');
    const key = await queue(Buffer.from('queued'));
    await alice.engine.attachments.import(sourceOf(randomBytes(10)));
    expect(filesOf(alice)).toHaveLength(2);
    await alice.restart();
    await expect.poll(() => filesOf(alice)).toHaveLength(1);
    alice.wire.setOnline(true);
    await arrived(key);
    expect(await bob.engine.attachments.read(key)).toHaveLength(6);
  });

  it('that stalls fails its message, and a retry delivers it', async () => {
    const { alice, queue, settled, arrived, holdUploads } = await pair();
    const held = holdUploads();
    const key = await queue(randomBytes(1000));
    await held.reached();
    await expect
      .poll(async () => {
        alice.clock.advance(STALLED_TRANSFER_MS);
        return (await alice.chats.message(key))?.state;
      })
      .toBe('failed');
    expect((await settled(key)).failure).toBe('upload_failed');
    held.release();
    await alice.chats.retry(key);
    await arrived(key);
  });

  it('over the quota fails with that reason', async () => {
    const { queue, settled } = await pair({ ATTACHMENT_QUOTA_MB: '1' });
    expect((await settled(await queue(randomBytes(20_000_000)))).failure).toBe('quota_exceeded');
  });

  it('is cancelled by discarding its message, and the chat moves on', async () => {
    const { alice, bob, chatId, blobFolder, queue, holdUploads } = await pair();
    const held = holdUploads();
    const key = await queue(randomBytes(30_000_000));
    await held.reached();
    await alice.chats.discard(key);
    await alice.say(chatId, 'never mind');
    held.release();
    await bob.sees(chatId, 'never mind');
    expect(await bob.texts(chatId)).toEqual(['never mind']);
    await expect.poll(() => [...filesOf(alice), ...readdirSync(blobFolder)]).toEqual([]);
    expect(alice.engine.attachments.progress.get().size).toBe(0);
  });

  it('is made again on retry if the server swept it before the message left', async () => {
    const { server, alice, bob, queue, settled, arrived } = await pair();
    const { promise: uploaded, resolve } = Promise.withResolvers();
    alice.wire.outbound = (frame) =>
      frame.event === 'message.send' ? (resolve(frame), []) : [frame];
    const key = await queue(Buffer.from('late'));
    await uploaded;
    await server.advance(25 * 60 * MINUTE);
    alice.wire.outbound = null;
    alice.wire.cut();
    expect((await settled(key)).failure).toBe('attachment_gone');
    await alice.chats.retry(key);
    await arrived(key);
    expect(await bob.engine.attachments.read(key)).toHaveLength(4);
  });

  it('from the server can be cancelled, leaves no part behind, and can start again', async () => {
    const { bob, deliver } = await pair();
    const attachment = await deliver(randomBytes(5_000_000));
    const { attachments } = bob.engine;
    const stop = attachments.progress.subscribe(() => {
      if (attachments.progress.get().get(attachment.localId)) attachments.cancel(attachment);
    });
    await expect(attachments.read(attachment.key)).rejects.toBeInstanceOf(TransferCancelled);
    stop();
    expect(filesOf(bob)).toEqual([]);
    expect(await attachments.read(attachment.key)).toHaveLength(5_000_000);
  });
});
