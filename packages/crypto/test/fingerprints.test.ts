import { fromBase64Url } from '@bulkhead/protocol/values';
import { Fingerprint, PublicKey } from '@signalapp/libsignal-client';
import { expect, test } from 'vitest';
import { linkCode, safetyNumber, utf8, type Identity } from '../src/index.ts';
import { ADAPTERS, newPerson, primitives, toHex } from './support/fixtures.ts';

const [ann, ben] = [await newPerson(), await newPerson()];

const forLibsignal = ({ userId, identityKey }: Identity) =>
  [Uint8Array.from(utf8(userId)), PublicKey.deserialize(Uint8Array.of(5, ...identityKey))] as const;

test.each(ADAPTERS)("safety numbers on %s agree with libsignal's", async (_name, adapter) => {
  const expected = Fingerprint.new(5200, 2, ...forLibsignal(ann), ...forLibsignal(ben));
  const { digits, qrText } = await safetyNumber(adapter, ann, ben);
  expect(digits).toBe(expected.displayableFingerprint().toString());
  expect(toHex(fromBase64Url(qrText))).toBe(toHex(expected.scannableFingerprint().toBuffer()));
});

test('both sides see one number, and a swapped key changes it', async () => {
  const [annSees, benSees] = [
    await safetyNumber(primitives, ann, ben),
    await safetyNumber(primitives, ben, ann),
  ];
  expect(benSees).toEqual({
    digits: annSees.digits,
    qrText: annSees.peerQrText,
    peerQrText: annSees.qrText,
  });
  const deceived = await safetyNumber(primitives, ann, await newPerson(ben.userId));
  expect(deceived.digits).not.toBe(benSees.digits);
});

test('the link code has 30 digits and covers the identity key and both device keys', async () => {
  const { signingKey, agreementKey } = ben.device;
  const codes = await Promise.all([
    linkCode(primitives, ann.identityKey, ann.device),
    linkCode(primitives, ben.identityKey, ann.device),
    linkCode(primitives, ann.identityKey, { ...ann.device, signingKey }),
    linkCode(primitives, ann.identityKey, { ...ann.device, agreementKey }),
  ]);
  expect(codes[0].digits).toMatch(/^\d{30}$/);
  expect(new Set(codes.map(({ digits }) => digits)).size).toBe(4);
  expect(new Set(codes.map(({ qrText }) => qrText)).size).toBe(4);
});
