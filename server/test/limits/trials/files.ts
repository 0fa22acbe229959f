import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { encryptedFileSize } from '@bulkhead/crypto';
import {
  readDocumentSystem,
  saveDocumentSystem,
  testDocumentSystem,
} from '@bulkhead/protocol/documentSystem';
import { type ErrorCode, Refusal } from '@bulkhead/protocol/errors';
import { sendMessage } from '@bulkhead/protocol/frames';
import { MIB } from '@bulkhead/protocol/limits/units';
import { newId } from '../../../src/secrets.ts';
import { inSlices } from '../../../src/walls/slices.ts';
import { startDocumentStandIn, TOKEN } from '../../files/standIn.ts';
import { type Answer, beginSending, beginUpload, upload } from '../../files/transfers.ts';
import { between, envelopesFor, headerFor } from '../../messaging/office.ts';
import type { Arena } from '../arena.ts';
import { DECLARED } from '../declared.ts';
import { counted, rated, sized, text, times, type Trials } from '../trial.ts';

async function refusing(answer: Promise<Answer>): Promise<void> {
  const { code, details } = await answer;
  if (code) throw new Refusal(code as ErrorCode, code, details);
}

const settings = (fields = {}) => ({
  config: {
    authType: 'token' as const,
    baseUrl: 'https://documents.example.com',
    folderTemplate: '',
    username: '',
    ...fields,
  },
  secret: TOKEN,
});

/** Saving makes no connection. */
const save = ({ alice }: Arena, fields: object) =>
  alice.call(saveDocumentSystem, { body: settings(fields) });

async function standInFor({ afterwards }: Arena) {
  const standIn = await startDocumentStandIn();
  afterwards(standIn.close);
  return standIn;
}

/** A document system that misbehaves. Returns its address. */
async function serve({ afterwards }: Arena, answer: RequestListener): Promise<string> {
  const server = createServer(answer);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterwards(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Gives Alice files of these sizes, as far as her quota can tell. */
async function hold({ server, alice }: Arena, sizes: number[]) {
  const { workspaceId, userId: uploaderId } = alice;
  const { database } = server.services;
  const rows = sizes.map((sizeBytes) => {
    return { id: newId(), workspaceId, uploaderId, state: 'attached' as const, sizeBytes };
  });
  await database.write(workspaceId, ({ db }) =>
    inSlices(rows, (slice) => db.insertInto('attachments').values(slice).execute()),
  );
}

export const fileTrials: Trials = {
  MAX_FILE_BYTES: sized(
    'file_too_large',
    ({ server, alice }, size) => {
      const { sending, answer } = beginUpload(server.url, alice, encryptedFileSize(size));
      // A refusal has to come before any of the file does.
      if (size > DECLARED.MAX_FILE_BYTES) sending.flushHeaders();
      else sending.end(Buffer.alloc(encryptedFileSize(size)));
      return refusing(answer);
    },
    { far: 1000 },
  ),
  MAX_FILES_PER_MESSAGE: sized('invalid_request', async ({ server, alice, bob }, count) => {
    const uploads = await Promise.all(times(count, () => upload(server.url, alice)));
    return alice.socket.request(sendMessage, {
      header: headerFor(between(alice, bob)),
      envelopes: envelopesFor([bob]),
      attachmentIds: uploads.map(({ storageKey }) => storageKey!),
    });
  }),
  ATTACHMENT_QUOTA_MB: counted('quota_exceeded', async (arena, megabytes) => {
    await hold(
      arena,
      times(Math.ceil(megabytes / 100), (at) => Math.min(100, megabytes - 100 * at) * MIB),
    );
    return (more) => refusing(upload(arena.server.url, arena.alice, Buffer.alloc(more * MIB)));
  }),
  SMALLEST_CHARGE_BYTES: {
    refusal: 'quota_exceeded',
    isSlow: true,
    run: (arena, charge) =>
      counted('quota_exceeded', async (_, count) => {
        await hold(
          arena,
          times(count, () => 100),
        );
        return () => refusing(upload(arena.server.url, arena.alice));
      }).run(arena, (DECLARED.ATTACHMENT_QUOTA_MB * MIB) / charge),
  },
  UPLOAD_RATE: rated((actor, _, { server }) => refusing(upload(server.url, actor))),
  EXPORT_RATE: rated(
    (actor, _, { server }) => {
      const { sending, answer } = beginSending(`${server.url}/documents`, 'POST', actor, {});
      sending.end();
      return refusing(answer);
    },
    { within: 'invalid_request' },
  ),
  CONNECTION_TEST_RATE: rated(async (actor, _, arena) =>
    actor.call(testDocumentSystem, { body: settings({ baseUrl: (await standInFor(arena)).url }) }),
  ),
  MAX_ADDRESS_CHARACTERS: sized('invalid_request', (arena, length) =>
    save(arena, { baseUrl: 'https://documents.example.com/'.padEnd(length, 'x') }),
  ),
  MAX_CREDENTIAL_CHARACTERS: sized('invalid_request', (arena, length) =>
    save(arena, { username: text(length) }),
  ),
  MAX_FOLDER_TEMPLATE_CHARACTERS: sized('invalid_request', (arena, length) =>
    save(arena, { folderTemplate: 'Deals/'.padEnd(length, 'x') }),
  ),
  MAX_FOLDER_DEPTH: sized('invalid_request', (arena, depth) =>
    save(arena, { folderTemplate: 'x/'.repeat(depth) }),
  ),
  MAX_NUMBERED_COPIES: {
    async run(arena, limit) {
      const { url: baseUrl, files, requests } = await standInFor(arena);
      const taken = times(10 * limit, (at) => `/Connection test${at ? ` (${at + 1})` : ''}.txt`);
      for (const name of taken) files.set(name, Buffer.of());
      const { problem } = await arena.alice.call(testDocumentSystem, {
        body: settings({ baseUrl }),
      });
      assert.deepEqual([problem, [...files.keys()]], [null, taken]);
      assert.equal(requests.filter((line) => line.startsWith('MOVE')).length, limit + 1);
    },
  },
  /** A connection test lasts for as long as the document system keeps it waiting. */
  MAX_REQUESTS_SERVED_AT_ONCE: {
    async run(arena, limit) {
      const { alice, bob } = arena;
      const held: ServerResponse[] = [];
      const full = Promise.withResolvers();
      const baseUrl = await serve(arena, (_, response) => {
        if (held.push(response) === limit) full.resolve(null);
        if (held.length > limit) response.writeHead(401).end();
      });
      const body = settings({ baseUrl });
      const tests = times(5 * limit, () => alice.call(testDocumentSystem, { body }));
      await full.promise;
      for (let round = 0; round < 10; round++) await bob.call(readDocumentSystem);
      assert.equal(held.length, limit);
      for (const response of held) response.writeHead(401).end();
      for (const { problem } of await Promise.all(tests))
        assert.equal(problem, 'credentials_refused');
    },
  },
  MAX_DOCUMENT_SYSTEM_REPLY_BYTES: {
    async run(arena, limit) {
      const baseUrl = await serve(arena, (request, response) => {
        const more = () => void response.write(Buffer.alloc(limit));
        request.resume().on('end', () => response.on('drain', more).write(Buffer.alloc(2 * limit)));
      });
      const { problem } = await arena.alice.call(testDocumentSystem, {
        body: settings({ baseUrl }),
      });
      assert.equal(problem, null);
    },
  },
};
