/** Limits that only a device can enforce, because the server never sees what they bound. */
import { MAX_FILE_LABEL_CHARACTERS } from '@bulkhead/protocol/limits/files';
import {
  MAX_LINK_CANDIDATES,
  MAX_LINK_GENERATION,
  MAX_LINK_SIGNAL_LENGTH,
} from '@bulkhead/protocol/limits/media';
import { MAX_TITLE_CHARACTERS } from '@bulkhead/protocol/limits/messages';
import { attachmentPointer } from '@bulkhead/protocol/payloads';
import { expect, test } from 'vitest';
import { linkSignal, parseMessage } from '../src/calls/media/linkMessages.ts';
import { when } from './support/device.ts';
import { setUp } from './support/setUp.ts';

const signal = (fields = {}) =>
  JSON.stringify({
    ufrag: 'name',
    password: 'password',
    fingerprint: Array(32).fill('AB').join(':'),
    generation: 0,
    candidates: [],
    heard: false,
    ...fields,
  });
const readsSignal = (text: string) => parseMessage(linkSignal, text) !== null;
const CANDIDATE = 'candidate:1 1 udp 1 203.0.113.1 1024 typ relay';

const readsPointer = (fields: object) =>
  attachmentPointer.safeParse({
    storageKey: 'A'.repeat(22),
    fileKey: new Uint8Array(32),
    sha256: new Uint8Array(32),
    name: 'Lease.pdf',
    mimeType: '',
    sizeBytes: 1,
    ...fields,
  }).success;

test.each<[string, number, (size: number) => boolean]>([
  ['a link signal', MAX_LINK_SIGNAL_LENGTH, (size) => readsSignal(signal().padEnd(size))],
  ['its restarts', MAX_LINK_GENERATION, (generation) => readsSignal(signal({ generation }))],
  [
    'its candidates',
    MAX_LINK_CANDIDATES,
    (size) => readsSignal(signal({ candidates: Array(size).fill(CANDIDATE) })),
  ],
  ['a file’s name', MAX_FILE_LABEL_CHARACTERS, (size) => readsPointer({ name: 'x'.repeat(size) })],
  ['its type', MAX_FILE_LABEL_CHARACTERS, (size) => readsPointer({ mimeType: 'x'.repeat(size) })],
])('from a colleague, %s is read up to %i and no further', (_, limit, reads) => {
  expect([limit, limit + 1, 1000 * limit].map(reads)).toEqual([true, false, false]);
});

test('a group’s name arrives at its longest, and a longer one creates no group', async () => {
  const { alice, bob } = await setUp({ groups: { Team: ['alice', 'bob'] } });
  const create = (length: number) => alice.chats.createGroup('🔒'.repeat(length), [bob.userId]);
  for (const length of [MAX_TITLE_CHARACTERS + 1, 10_000 * MAX_TITLE_CHARACTERS]) {
    await expect(create(length)).rejects.toMatchObject({ code: 'invalid_request' });
  }
  await create(MAX_TITLE_CHARACTERS);
  await when(bob.chats.list, ([chat]) => chat?.title === '🔒'.repeat(MAX_TITLE_CHARACTERS));
  expect(alice.chats.list.get()).toHaveLength(1);
});
