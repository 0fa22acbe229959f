import { scryptSync } from 'node:crypto';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isWorthVerifying } from '../src/adapters/guards.ts';
import { nodePrimitives } from '../src/adapters/node.ts';
import { webPrimitives } from '../src/adapters/webCrypto.ts';
import { concatBytes, utf8, type Primitives } from '../src/index.ts';
import { PASSCODE_SCRYPT } from '../src/primitives.ts';
import { ADAPTERS, flipped, hex, toHex } from './support/fixtures.ts';

const NOTHING = new Uint8Array(0);

describe.each(ADAPTERS)('%s', (_name, primitives) => {
  test('hashes "abc" as in RFC 6234, whole and streamed', async () => {
    const expected = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
    expect(toHex(await primitives.sha256(utf8('abc')))).toBe(expected);
    const hash = primitives.createSha256();
    for (const piece of ['a', '', 'bc']) hash.update(utf8(piece));
    expect(toHex(hash.digest())).toBe(expected);
    expect(toHex(await primitives.sha512(utf8('abc')))).toBe(
      'ddaf35a193617abacc417349ae20413112e6fa4e89a97ea20a9eeee64b55d39a' +
        '2192992a274fc1a836ba3c23a3feebbd454d4423643ce80e2a9ac94fa54ca49f',
    );
  });

  test('computes HMAC as in RFC 4231, case 1', async () => {
    const key = new Uint8Array(20).fill(0x0b);
    expect(toHex(await primitives.hmac('sha256', key, utf8('Hi There')))).toBe(
      'b0344c61d8db38535ca8afceaf0bf12b881dc200c9833da726e9376c2e32cff7',
    );
    expect(toHex(await primitives.hmac('sha512', key, utf8('Hi There')))).toBe(
      '87aa7cdea5ef619d4ff0b4241a1d6cb02379f4e2ce4ec2787ad0b30545e17cde' +
        'daa833b7d6b8a702038b274eaea3f4e4be9d914eeb61f1702e696c203a126854',
    );
  });

  test('computes HKDF as in RFC 5869, case 1', async () => {
    const [salt, info] = [hex('000102030405060708090a0b0c'), hex('f0f1f2f3f4f5f6f7f8f9')];
    expect(toHex(await primitives.hkdf(new Uint8Array(22).fill(0x0b), salt, info, 42))).toBe(
      '3cb25f25faacd57a90434f64d0362f2a2d2d0a90cf1a5a4c5db02d56ecc4c5bf34007208d5b887185865',
    );
  });

  test('encrypts as in the GCM specification, cases 13 and 14', async () => {
    const [key, nonce] = [new Uint8Array(32), new Uint8Array(12)];
    expect(toHex(await primitives.aeadEncrypt(key, nonce, NOTHING, NOTHING))).toBe(
      '530f8afbc74536b9a963b4f1c4cb738b',
    );
    expect(toHex(await primitives.aeadEncrypt(key, nonce, new Uint8Array(16), NOTHING))).toBe(
      'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919',
    );
  });

  test('refuses a shortened or altered GCM tag', async () => {
    const [key, nonce] = [primitives.randomBytes(32), primitives.randomBytes(12)];
    const tag = await primitives.aeadEncrypt(key, nonce, NOTHING, NOTHING);
    expect(await primitives.aeadDecrypt(key, nonce, tag, NOTHING)).toEqual(NOTHING);
    for (const bad of [tag.subarray(0, 12), NOTHING, flipped(tag, -1)]) {
      expect(await primitives.aeadDecrypt(key, nonce, bad, NOTHING)).toBeNull();
    }
  });

  test('agrees on a key as in RFC 7748, section 6.1', async () => {
    const secret = hex('77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a');
    const theirs = hex('de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f');
    expect(toHex(await primitives.agreementPublicKey(secret))).toBe(
      '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a',
    );
    expect(toHex(await primitives.agree(secret, theirs))).toBe(
      '4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742',
    );
  });

  test('refuses X25519 keys of small order or the wrong length', async () => {
    const orderEight = 'e0eb7a7c3b41b8ae1656e3faf19fc46ada098deb9c32b1fd866205165f49b800';
    for (const key of ['00'.repeat(32), `01${'00'.repeat(31)}`, orderEight, '09']) {
      expect(await primitives.agree(primitives.randomBytes(32), hex(key))).toBeNull();
    }
  });

  test('signs as in RFC 8032, test 2', async () => {
    const secret = hex('4ccd089b28ff96da9db6c346ec114e0f5b8a319f35aba624da8cf6ed4fb8a6fb');
    const publicKey = await primitives.signingPublicKey(secret);
    const signature = await primitives.sign(secret, hex('72'));
    expect(toHex(publicKey)).toBe(
      '3d4017c3e843895a92b70aa74d1b7ebc9c982ccf2ec4968cc0cd55f12af4660c',
    );
    expect(toHex(signature)).toBe(
      '92a009a9f0d4cab8720e820b5f642540a2b27b5416503f8fb3762223ebdb69da' +
        '085ac1e43e15996e458f3613d0f11d8c387b2eaeb4302aeeb00d291612bb0c00',
    );
    expect(await primitives.verify(publicKey, hex('72'), signature)).toBe(true);
    expect(await primitives.verify(publicKey, hex('73'), signature)).toBe(false);
    expect(await primitives.verify(publicKey, hex('72'), signature.subarray(1))).toBe(false);
  });

  test('refuses the signature that fits every message under the neutral key', async () => {
    const neutral = hex(`01${'00'.repeat(31)}`);
    const signature = concatBytes([neutral, new Uint8Array(32)]);
    expect(await primitives.verify(neutral, utf8('anything'), signature)).toBe(false);
  });

  test('refuses a KEM key that is out of range or the wrong length', async () => {
    expect(await primitives.encapsulate(new Uint8Array(1568).fill(0xff))).toBeNull();
    expect(await primitives.encapsulate(new Uint8Array(1567))).toBeNull();
  });

  test('derives one key from a passcode however its accents are composed', async () => {
    const salt = primitives.randomBytes(16);
    const expected = scryptSync('caf\u00e9', salt, 32, { ...PASSCODE_SCRYPT, maxmem: 2 ** 27 });
    expect(toHex(await primitives.derivePasscodeKey('cafe\u0301', salt))).toBe(toHex(expected));
  });

  test('fills a long request with random bytes to the end', () => {
    expect(primitives.randomBytes(70_000).subarray(-32)).not.toEqual(new Uint8Array(32));
  });
});

test('every Ed25519 point of small order is screened out, as key and as commitment', async () => {
  const { ED25519_TORSION_SUBGROUP } = await import('@noble/curves/ed25519.js');
  const secret = nodePrimitives.randomBytes(32);
  const key = await nodePrimitives.signingPublicKey(secret);
  const signature = await nodePrimitives.sign(secret, NOTHING);
  expect(isWorthVerifying(key, signature)).toBe(true);
  expect(ED25519_TORSION_SUBGROUP).toHaveLength(8);
  for (const point of ED25519_TORSION_SUBGROUP.map(hex)) {
    expect(isWorthVerifying(point, signature)).toBe(false);
    expect(isWorthVerifying(key, concatBytes([point, signature.subarray(32)]))).toBe(false);
  }
});

test('the adapters agree on generated input, given as views into larger buffers', async () => {
  const view = (minLength: number, maxLength = minLength) =>
    fc
      .uint8Array({ minLength, maxLength })
      .map((bytes) => Uint8Array.of(1, ...bytes, 2).subarray(1, -1));
  const inputs = fc.tuple(view(32), view(32), view(64), view(12), view(0, 300), view(0, 40));
  await fc.assert(
    fc.asyncProperty(inputs, async ([key, other, seed, nonce, data, context]) => {
      const results = async (primitives: Primitives) => [
        await primitives.sha256(data),
        await primitives.sha512(data),
        await primitives.hmac('sha512', key, data),
        await primitives.hkdf(key, other, context, 64),
        await primitives.aeadEncrypt(key, nonce, data, context),
        Buffer.concat(await primitives.aeadEncryptUnjoined(key, nonce, data)),
        await primitives.agree(key, await primitives.agreementPublicKey(other)),
        await primitives.signingPublicKey(key),
        await primitives.sign(key, data),
        await primitives.kemPublicKey(seed),
      ];
      expect(await results(webPrimitives)).toEqual(await results(nodePrimitives));
      for (const [sender, receiver] of [
        [nodePrimitives, webPrimitives],
        [webPrimitives, nodePrimitives],
      ] as const) {
        const made = (await sender.encapsulate(await receiver.kemPublicKey(seed)))!;
        expect(await receiver.decapsulate(seed, made.ciphertext)).toEqual(made.sharedSecret);
      }
    }),
    { numRuns: 25 },
  );
});
