import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import * as bulkhead from '../src/index.ts';
import { concatBytes, equalBytes, isCryptoError } from '../src/index.ts';
import { flipped, newPerson, primitives, refuses, WORKSPACE } from './support/fixtures.ts';
import { acquainted, strangers } from './support/party.ts';

/** Noise, and a valid encoding with a byte changed, its end cut off or something spliced in. */
const garbageLike = (valid: Uint8Array) => {
  const at = fc.nat(valid.length - 1);
  const noise = fc.uint8Array({ maxLength: 200, size: 'max' });
  return fc
    .oneof(
      noise,
      fc.tuple(at, fc.integer({ min: 1, max: 255 })).map(([i, mask]) => flipped(valid, i, mask)),
      fc.tuple(at, noise).map(([i, tail]) => concatBytes([valid.subarray(0, i), tail])),
      fc
        .tuple(fc.nat(valid.length), noise)
        .map(([i, extra]) => concatBytes([valid.subarray(0, i), extra, valid.subarray(i)])),
    )
    .filter((bytes) => !equalBytes(bytes, valid));
};

const ann = await newPerson();
const chat = { workspaceId: WORKSPACE, chatId: 'g.example' };
const addition = await bulkhead.appendToChain(primitives, ann.chain, ann.device, {
  kind: 'add',
  device: await bulkhead.generateDeviceKeys(primitives),
});
const members = [ann, await newPerson()].map((person) => ({ ...person, manager: true }));
const roster = await bulkhead.signRoster(primitives, chat, members, ann.device);
const removal = await bulkhead.removeFromRoster(
  primitives,
  roster,
  [ann.userId],
  'left',
  () => true,
);
const prekey = await bulkhead.generatePrekey(primitives, ann.device, 'one_time');
const key = primitives.randomBytes(32);
const [caller, callee] = await strangers();
const [sender, reader] = await acquainted();

type Decoder = [name: string, valid: Uint8Array, decode: (bytes: Uint8Array) => Promise<unknown>];

test.each<Decoder>([
  ['genesis', ann.genesis, (bytes) => bulkhead.verifyChain(primitives, ann.owner, [bytes])],
  ['chain entry', addition.entry, (bytes) => bulkhead.extendChain(primitives, ann.chain, [bytes])],
  [
    'signed roster',
    roster.bytes,
    async (bytes) => {
      const entry = await bulkhead.readRoster(primitives, bytes);
      return bulkhead.judgeFirstRoster(primitives, chat, entry, ann, ann.chain);
    },
  ],
  ['prekey', prekey.bytes, (bytes) => bulkhead.verifyPrekey(primitives, ann.device, bytes)],
  ['first message', await caller.send(), (bytes) => callee.receive(bytes)],
  ['later message', await sender.send(), (bytes) => reader.receive(bytes)],
  [
    'sealed value',
    await bulkhead.seal(primitives, key, key, key),
    (bytes) => bulkhead.unseal(primitives, key, bytes, key),
  ],
])('garbage in place of a %s gets a coded refusal', async (_name, valid, decode) => {
  await fc.assert(
    fc.asyncProperty(garbageLike(valid), (bytes) => refuses(decode(bytes))),
    { numRuns: 400 },
  );
  await decode(valid);
});

// These carry no signature or tag, so an altered one may be as good as the original.
test.each<Decoder>([
  [
    "server's roster",
    removal.bytes,
    async (bytes) =>
      bulkhead.judgeNextRoster(primitives, roster, await bulkhead.readRoster(primitives, bytes)),
  ],
  [
    'session record',
    sender.record!,
    (bytes) => bulkhead.encrypt(primitives, bytes, bulkhead.pad(key), key),
  ],
  [
    'key reference',
    bulkhead.keyReferenceOf(await sender.send())!,
    (bytes) => bulkhead.forgetKey(primitives, reader.record, bytes, reader.now),
  ],
  [
    'ciphertext on the server',
    await sender.send(),
    async (bytes) => bulkhead.keyReferenceOf(bytes),
  ],
])('garbage in place of a %s causes nothing but a coded refusal', async (_name, valid, decode) => {
  await fc.assert(
    fc.asyncProperty(garbageLike(valid), async (bytes) => {
      await decode(bytes).catch((error: unknown) => expect(error).toSatisfy(isCryptoError));
    }),
    { numRuns: 400 },
  );
});
