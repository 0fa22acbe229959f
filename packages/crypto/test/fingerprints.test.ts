import { Fingerprint, PublicKey } from '@signalapp/libsignal-client';
import { expect, test } from 'vitest';
import { linkCode, safetyNumber, utf8, type Identity } from '../src/index.ts';
import { ADAPTERS, newPerson, primitives } from './support/fixtures.ts';

const [ann, ben] = [await newPerson(), await newPerson()];

const forLibsignal = ({ userId, identityKey }: Identity) =>
  [Uint8Array.from(utf8(userId)), PublicKey.deserialize(Uint8Array.of(5, ...identityKey))] as const;

test.each(ADAPTERS)("safety numbers on %s agree with libsignal's", async (_name, adapter) => {
  const expected = Fingerprint.new(5200, 2, ...forLibsignal(ann), ...forLibsignal(ben));
  const digits = await safetyNumber(adapter, ann, ben);
  expect(digits).toBe(expected.displayableFingerprint().toString());
});

test('both sides see one number, and a swapped key changes it', async () => {
  const [annSees, benSees] = [
    await safetyNumber(primitives, ann, ben),
    await safetyNumber(primitives, ben, ann),
  ];
  expect(benSees).toBe(annSees);
  const deceived = await safetyNumber(primitives, ann, await newPerson(ben.userId));
  expect(deceived).not.toBe(benSees);
});

test('the link code has 30 digits and covers the identity key and both device keys', async () => {
  const { signingKey, agreementKey } = ben.device;
  const codes = await Promise.all([
    linkCode(primitives, ann.identityKey, ann.device),
    linkCode(primitives, ben.identityKey, ann.device),
    linkCode(primitives, ann.identityKey, { ...ann.device, signingKey }),
    linkCode(primitives, ann.identityKey, { ...ann.device, agreementKey }),
  ]);
  expect(codes[0]).toMatch(/^\d{30}$/);
  expect(new Set(codes).size).toBe(4);
});
