/**
 * Follows docs/cryptography.md with other libraries and none of our encoders, so a change to a
 * format fails here even when both of our own ends still agree.
 */
import { createDecipheriv } from 'node:crypto';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256, sha512 } from '@noble/hashes/sha2.js';
import { ml_kem1024 as kem } from '@noble/post-quantum/ml-kem.js';
import { expect, test } from 'vitest';
import * as bulkhead from '../src/index.ts';
import { newPerson, primitives, WORKSPACE } from './support/fixtures.ts';
import { CONTEXT, strangers } from './support/party.ts';

const join = (...parts: (Uint8Array | number[])[]) =>
  Uint8Array.from(parts.flatMap((part) => [...part]));
const text = (value: string) => join([value.length], Buffer.from(value));
const label = (purpose: string) => text(`Bulkhead v1 ${purpose}`);
const keys = (device: bulkhead.DevicePublicKeys) => join(device.signingKey, device.agreementKey);
const signed = (purpose: string, body: Uint8Array, signer: bulkhead.DeviceKeys) =>
  join(body, ed25519.sign(join(label(purpose), body), signer.signingSecret));

test('device ids, chains and rosters are laid out as documented', async () => {
  const { device, userId, genesis, chain, identityKey } = await newPerson();
  const idBytes = sha256(join(label('device id'), keys(device))).subarray(0, 16);
  expect(device.id).toBe(Buffer.from(idBytes).toString('base64url'));
  expect(genesis.subarray(0, -64)).toEqual(
    join([1, 0], text(WORKSPACE), text(userId), identityKey, keys(device)),
  );

  const tablet = await bulkhead.generateDeviceKeys(primitives);
  const add = join([1, 1], [0, 0, 0, 1], sha256(genesis), text(device.id), keys(tablet));
  const added = signed('device chain', add, device);
  const revoke = join([1, 2], [0, 0, 0, 2], sha256(added), text(tablet.id), text(device.id));
  const entries = [added, signed('device chain', revoke, tablet)];
  const state = await bulkhead.extendChain(primitives, chain, entries);
  expect(bulkhead.liveDevices(state)).toMatchObject([{ id: tablet.id }]);

  const chat = { workspaceId: WORKSPACE, chatId: 'g.example' };
  const start = join([1], text(WORKSPACE), text(chat.chatId));
  const author = join([1], text(userId), text(device.id));
  const members = join([0, 1], text(userId), identityKey, [1], [0, 0, 0, 0]);
  const seats = [{ userId, identityKey, manager: true }];
  const roster = await bulkhead.signRoster(primitives, chat, seats, device);
  expect(roster.bytes).toEqual(
    signed('roster', join(start, new Uint8Array(4 + 32), author, members), device),
  );
  const next = await bulkhead.removeFromRoster(primitives, roster, [userId], 'wall', () => true);
  expect(next.bytes).toEqual(join(start, [0, 0, 0, 1], sha256(roster.bytes), [0, 1], [0, 0]));
});

test('a second client publishes a prekey and reads what is sent to it', async () => {
  const [ann, ben] = await strangers();
  const [curve, lattice] = [x25519.keygen(), kem.keygen()];
  const prekeyId = bulkhead.randomId(primitives);
  const prekeyKeys = join(curve.publicKey, lattice.publicKey);
  await ann.start(signed('prekey', join([1, 0], text(prekeyId), prekeyKeys), ben.device));
  const messages = await ann.sendMany(2);

  const first = messages[0]!;
  const [ratchetKey, baseKey] = [first.subarray(9, 41), first.subarray(85, 117)];
  const kemCiphertext = first.subarray(117, 117 + 1568);
  const handshake = join(text(prekeyId), baseKey, kemCiphertext);
  const parties = [ann, ben].map(({ device }) => join(text(device.userId), keys(device)));
  const transcript = join(label('handshake'), ...parties, prekeyKeys, handshake);
  const secret = join(
    new Uint8Array(32).fill(0xff),
    x25519.getSharedSecret(curve.secretKey, ann.device.agreementKey),
    x25519.getSharedSecret(ben.device.agreementSecret, baseKey),
    x25519.getSharedSecret(curve.secretKey, baseKey),
    kem.decapsulate(kemCiphertext, lattice.secretKey),
  );
  const info = join(label('PQXDH X25519 SHA-256 ML-KEM-1024'), sha256(transcript));
  const rootKey = hkdf(sha256, secret, new Uint8Array(32), info, 32);
  const shared = x25519.getSharedSecret(curve.secretKey, ratchetKey);
  let chainKey = hkdf(sha256, shared, rootKey, label('ratchet'), 64).subarray(32);

  for (const [counter, message] of messages.entries()) {
    const step = hmac(sha512, chainKey, Uint8Array.of(1));
    chainKey = step.subarray(0, 32);
    const nonce = message.subarray(49, 61);
    const counts = [0, 0, 0, counter, 0, 0, 0, 0];
    const header = join([1], baseKey.subarray(0, 8), ratchetKey, counts, nonce, [1], handshake);
    const gcm = createDecipheriv('aes-256-gcm', step.subarray(32), nonce);
    gcm.setAAD(join(header, CONTEXT)).setAuthTag(message.subarray(-16));
    expect(join(gcm.update(message.subarray(header.length, -16)), gcm.final())).toEqual(
      join(Buffer.from(String(counter)), [0x80], new Uint8Array(254)),
    );
    expect(bulkhead.keyReferenceOf(message)).toEqual(
      join(message.subarray(9, 17), message.subarray(41, 45)),
    );
  }
});
