/**
 * Primitives for browsers. WebCrypto has no streaming hash and no scrypt, and few browsers have
 * ML-KEM, so those three come from noble and hash-wasm.
 */
import { sha256 } from '@noble/hashes/sha2.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import { ml_kem1024 as kem } from '@noble/post-quantum/ml-kem.js';
import { fromBase64Url } from '@bulkhead/protocol/values';
import { concatBytes, NO_BYTES } from '../bytes.ts';
import { KEY_BYTES, type Primitives } from '../primitives.ts';
import { importOnce, isWorthVerifying, unlessZero } from './guards.ts';
import { derivePasscodeKey } from './wasmScrypt.ts';

type Key = Awaited<ReturnType<typeof crypto.subtle.importKey>>;

const HASHES = { sha256: 'SHA-256', sha512: 'SHA-512' } as const;
/** WebCrypto imports a secret key only inside PKCS #8 (RFC 8410, section 7). */
const X25519_PKCS8_PREFIX = hexToBytes('302e020100300506032b656e04220420');
const ED25519_PKCS8_PREFIX = hexToBytes('302e020100300506032b657004220420');
const MAX_RANDOM_BYTES_PER_CALL = 65_536;

/** WebCrypto's types exclude shared memory, which this product never allocates. */
const unshared = (bytes: Uint8Array): Uint8Array<ArrayBuffer> => bytes as Uint8Array<ArrayBuffer>;

const toBytes = async (result: Promise<ArrayBuffer>): Promise<Uint8Array> =>
  new Uint8Array(await result);

const importRaw = (
  key: Uint8Array,
  algorithm: string | { name: string; hash: string },
  ...usages: ('sign' | 'verify' | 'encrypt' | 'decrypt' | 'deriveBits')[]
): Promise<Key> => crypto.subtle.importKey('raw', unshared(key), algorithm, false, usages);

const secretKeys = (
  algorithm: string,
  prefix: Uint8Array,
  usage: 'sign' | 'deriveBits',
): ((secret: Uint8Array) => Promise<Key>) =>
  importOnce((secret) =>
    crypto.subtle.importKey('pkcs8', unshared(concatBytes([prefix, secret])), algorithm, true, [
      usage,
    ]),
  );
const agreementKey = secretKeys('X25519', X25519_PKCS8_PREFIX, 'deriveBits');
const signingKey = secretKeys('Ed25519', ED25519_PKCS8_PREFIX, 'sign');

async function publicHalf(key: Promise<Key>): Promise<Uint8Array> {
  const { x } = await crypto.subtle.exportKey('jwk', await key);
  if (x === undefined) throw new Error('WebCrypto exported no public key');
  return fromBase64Url(x);
}

const gcmKey = importOnce((key) => importRaw(key, 'AES-GCM', 'encrypt', 'decrypt'));

const gcm =
  (direction: 'encrypt' | 'decrypt'): Primitives['aeadEncrypt'] =>
  async (key, nonce, data, associatedData) =>
    toBytes(
      crypto.subtle[direction](
        { name: 'AES-GCM', iv: unshared(nonce), additionalData: unshared(associatedData) },
        await gcmKey(key),
        unshared(data),
      ),
    );

export const webPrimitives: Primitives = {
  randomBytes(length) {
    const bytes = new Uint8Array(length);
    for (let offset = 0; offset < length; offset += MAX_RANDOM_BYTES_PER_CALL) {
      crypto.getRandomValues(bytes.subarray(offset, offset + MAX_RANDOM_BYTES_PER_CALL));
    }
    return bytes;
  },

  sha256: (data) => toBytes(crypto.subtle.digest(HASHES.sha256, unshared(data))),
  sha512: (data) => toBytes(crypto.subtle.digest(HASHES.sha512, unshared(data))),
  createSha256: () => sha256.create(),
  async hmac(hash, key, data) {
    const imported = await importRaw(key, { name: 'HMAC', hash: HASHES[hash] }, 'sign');
    return toBytes(crypto.subtle.sign('HMAC', imported, unshared(data)));
  },
  hkdf: async (secret, salt, info, length) =>
    toBytes(
      crypto.subtle.deriveBits(
        { name: 'HKDF', hash: HASHES.sha256, salt: unshared(salt), info: unshared(info) },
        await importRaw(secret, 'HKDF', 'deriveBits'),
        length * 8,
      ),
    ),
  derivePasscodeKey,

  aeadEncrypt: gcm('encrypt'),
  aeadEncryptUnjoined: async (...input) => [await gcm('encrypt')(...input, NO_BYTES)],
  aeadDecrypt: (...input) => gcm('decrypt')(...input).catch(() => null),

  agreementPublicKey: (secret) => publicHalf(agreementKey(secret)),
  async agree(secret, publicKey) {
    const ours = await agreementKey(secret);
    return importRaw(publicKey, 'X25519')
      .then((theirs) =>
        toBytes(crypto.subtle.deriveBits({ name: 'X25519', public: theirs }, ours, KEY_BYTES * 8)),
      )
      .then(unlessZero, () => null);
  },

  signingPublicKey: (secret) => publicHalf(signingKey(secret)),
  sign: async (secret, message) =>
    toBytes(crypto.subtle.sign('Ed25519', await signingKey(secret), unshared(message))),
  verify: async (publicKey, message, signature) =>
    isWorthVerifying(publicKey, signature) &&
    importRaw(publicKey, 'Ed25519', 'verify')
      .then((key) => crypto.subtle.verify('Ed25519', key, unshared(signature), unshared(message)))
      .catch(() => false),

  kemPublicKey: async (seed) => kem.keygen(seed).publicKey,
  async encapsulate(publicKey) {
    try {
      const { cipherText, sharedSecret } = kem.encapsulate(publicKey);
      return { ciphertext: cipherText, sharedSecret };
    } catch {
      return null;
    }
  },
  decapsulate: async (seed, ciphertext) => kem.decapsulate(ciphertext, kem.keygen(seed).secretKey),
};
