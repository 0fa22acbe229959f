/**
 * What the first release puts inside and around a ciphertext. Mail waits through an upgrade and
 * colleagues upgrade at different times, so a change must still accept all of this.
 */
import { expect, test } from 'vitest';
import { inviteLink } from '../src/accountValues.ts';
import { callSignal } from '../src/callSignals.ts';
import { broadcastChatIdOf, directChatIdOf, groupChatIdOf } from '../src/chatId.ts';
import { pack, unpack } from '../src/framing.ts';
import { handoverContents } from '../src/handover.ts';
import {
  associatedData,
  controlPayload,
  messageAssociatedData,
  messagePayload,
} from '../src/payloads.ts';

const [workspaceId, userId, deviceId, someId] = [...'WUDX'].map((letter) => letter.repeat(22));
const origin = { workspaceId, userId, deviceId };
const chatId = `g.${someId}`;
const key = new Uint8Array(32).fill(0x6b);
const at = 1_800_000_000_000;
const title = { text: 'Matter 7', setAt: at };

const latin1 = (bytes: Uint8Array) => Buffer.from(bytes).toString('latin1');
const ORIGIN = `\xb6${workspaceId}\xb6${userId}\xb6${deviceId}`;
const HASH = `\xc4\x20${'k'.repeat(32)}`;

test('associated data keeps its bytes', () => {
  expect(latin1(associatedData(origin, 'control'))).toBe(`\x95\x01\xa7control${ORIGIN}`);
  expect(latin1(associatedData(origin, 'handover'))).toBe(`\x95\x01\xa8handover${ORIGIN}`);
  expect(latin1(associatedData(origin, 'call', someId))).toBe(
    `\x96\x01\xa4call${ORIGIN}\xb6${someId}`,
  );
});

test.each([
  [null, '\xc0'],
  [300, '\xcd\x01\x2c'],
  [2_592_000, '\xce\x00\x27\x8d\x00'],
] as const)(
  "a message's associated data keeps its bytes under a timer of %s",
  (retentionSeconds, timer) => {
    const header = {
      chatId,
      messageId: someId,
      attempt: 2,
      kind: 'message',
      senderHead: key,
      retentionSeconds,
    } as const;
    const start = `\x9b\x01\xa7message${ORIGIN}\xb8${chatId}\xb6${someId}\xa7message`;
    expect(latin1(messageAssociatedData(origin, { ...header, rosterHash: key }))).toBe(
      start + HASH + HASH + timer,
    );
    expect(latin1(messageAssociatedData(origin, { ...header, rosterHash: null }))).toBe(
      `${start}\xc0${HASH}${timer}`,
    );
  },
);

test('chats and invites keep their addresses', () => {
  // By their decoded bytes these two ids would sort the other way.
  const [dash, capital] = ['-'.repeat(22), 'A'.repeat(22)];
  expect(directChatIdOf(capital, dash)).toBe(`d.${dash}.${capital}`);
  expect(groupChatIdOf(someId)).toBe(chatId);
  expect(broadcastChatIdOf(userId)).toBe(`b.${userId}`);
  expect(inviteLink('https://example.com', 'firm', 'code')).toBe(
    'https://example.com/join#workspace=firm&invite=code',
  );
});

const file = {
  storageKey: someId,
  fileKey: key,
  name: 'Plan.png',
  mimeType: 'image/png',
  sizeBytes: 9,
  sha256: key,
};
const chain = {
  identityKey: key,
  hashes: [key],
  devices: [{ id: deviceId, signingKey: key, agreementKey: key, addedAt: 0, revokedAt: null }],
};
const person = {
  userId,
  name: 'Ann',
  chain,
  formerChains: [chain],
  revoked: [{ deviceId, at, chainLength: 1 }],
  deviceIds: [deviceId],
  verifiedKey: key,
  keyChanged: false,
  devicesRefused: false,
};
const chat = {
  chatId,
  roster: key,
  title,
  peerName: null,
  retentionSeconds: 3600,
  frozen: 'conflict',
  awaitingReturn: [userId],
  rosterRefused: false,
  unvouched: false,
  activeAt: at,
  settingsOrder: 0,
  lastOrder: at * 1000,
  readOrder: 0,
};

test.each([
  ['a text', messagePayload, { type: 'text', text: 'Hello' }],
  [
    'a reply',
    messagePayload,
    { type: 'text', text: 'Yes', replyTo: { senderId: userId, messageId: someId }, title },
  ],
  ['a file', messagePayload, { type: 'text', text: '', attachment: file }],
  [
    'a photo',
    messagePayload,
    { type: 'text', text: '', attachment: { ...file, width: 4, height: 3 } },
  ],
  ['a title', messagePayload, { type: 'title', title }],
  ['a capture', messagePayload, { type: 'capture' }],
  ['an empty message', controlPayload, { type: 'empty' }],
  ["a channel reader's capture", controlPayload, { type: 'capture' }],
  ['a read mark', controlPayload, { type: 'read', chatId, order: at * 1000 }],
  ['a trust mark', controlPayload, { type: 'trust', userId, identityKey: key, verified: true }],
  ['a knock', callSignal, { type: 'knock', challenge: someId, stay: 1 }],
  [
    'a welcome',
    callSignal,
    {
      type: 'welcome',
      challenge: someId,
      secret: someId,
      chatId,
      guestIds: [userId],
      identities: [{ userId, identityKey: key }],
      linked: true,
    },
  ],
  [
    'a link signal',
    callSignal,
    { type: 'link', secret: someId, fromStay: 1, toStay: 2, body: '{}' },
  ],
  ['a repair', callSignal, { type: 'repair' }],
  ['a handover', handoverContents, { people: [person], chats: [chat] }],
])('%s is read whole, with or without a field from a later release', (_name, schema, value) => {
  expect(unpack(schema, pack(value))).toMatchObject(value);
  expect(unpack(schema, pack({ ...value, later: true }))).toMatchObject(value);
});
