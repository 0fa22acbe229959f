/** Primitives over any module shaped like node:crypto: Node's own, or quick-crypto on a phone. */
import { concatBytes, NO_BYTES, utf8 } from '../bytes.ts';
import { KEY_BYTES, PASSCODE_SCRYPT, TAG_BYTES } from '../primitives.ts';
import type { HashName, Primitives } from '../primitives.ts';
import { importOnce, isWorthVerifying, unlessZero } from './guards.ts';

type Output = Uint8Array | ArrayBuffer;
type KeyType = 'x25519' | 'ed25519' | 'ml-kem-1024';

interface RawKey {
  key: Uint8Array;
  format: 'raw-public' | 'raw-private' | 'raw-seed';
  asymmetricKeyType: KeyType;
}

interface KeyObject {
  export(options: { format: 'raw-public' }): Output;
}

interface Digest {
  update(data: Uint8Array): Digest;
  digest(): Output;
}

interface Gcm {
  setAAD(data: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): unknown;
}

/** The part of node:crypto that is used. */
export interface NodeStyleCrypto {
  randomFillSync(target: Uint8Array): unknown;
  createHash(hash: HashName): Digest;
  createHmac(hash: HashName, key: Uint8Array): Digest;
  hkdfSync(
    hash: HashName,
    secret: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    length: number,
  ): Output;
  scrypt(
    password: Uint8Array,
    salt: Uint8Array,
    length: number,
    options: { N: number; r: number; p: number; maxmem: number },
    done: (error: Error | null, key: Output) => void,
  ): void;
  createCipheriv(
    cipher: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): Gcm & { getAuthTag(): Uint8Array };
  createDecipheriv(
    cipher: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): Gcm & { setAuthTag(tag: Uint8Array): unknown };
  createPrivateKey(key: RawKey): KeyObject;
  createPublicKey(key: RawKey | KeyObject): KeyObject;
  diffieHellman(keys: { privateKey: KeyObject; publicKey: KeyObject }): Output;
  sign(hash: null, message: Uint8Array, key: KeyObject): Output;
  verify(hash: null, message: Uint8Array, key: KeyObject, signature: Uint8Array): boolean;
  encapsulate(key: KeyObject): { sharedKey: Output; ciphertext: Output };
  decapsulate(key: KeyObject, ciphertext: Uint8Array): Output;
}

/** Twice what scrypt needs, since the default ceiling leaves no room for its bookkeeping. */
const SCRYPT_MAX_MEMORY = 256 * PASSCODE_SCRYPT.N * PASSCODE_SCRYPT.r;

/** Node returns Buffers, whose `slice` does not copy; quick-crypto also returns ArrayBuffers. */
const plain = (output: Output): Uint8Array =>
  ArrayBuffer.isView(output)
    ? new Uint8Array(output.buffer, output.byteOffset, output.byteLength)
    : new Uint8Array(output);

/** Both libraries report a bad key, point or tag by throwing. */
function unlessRefused<Result>(operation: () => Result): Result | null {
  try {
    return operation();
  } catch {
    return null;
  }
}

export function createNodeStylePrimitives(crypto: NodeStyleCrypto): Primitives {
  const secretKeys = (type: KeyType, format: RawKey['format']): ((key: Uint8Array) => KeyObject) =>
    importOnce((key) => crypto.createPrivateKey({ key, format, asymmetricKeyType: type }));
  const agreementKey = secretKeys('x25519', 'raw-private');
  const signingKey = secretKeys('ed25519', 'raw-private');
  const kemKey = secretKeys('ml-kem-1024', 'raw-seed');
  const importPublic = (type: KeyType, key: Uint8Array): KeyObject =>
    crypto.createPublicKey({ key, format: 'raw-public', asymmetricKeyType: type });
  const publicHalf = (key: KeyObject): Uint8Array =>
    plain(crypto.createPublicKey(key).export({ format: 'raw-public' }));

  function bodyAndTag(
    key: Uint8Array,
    nonce: Uint8Array,
    plaintext: Uint8Array,
    associatedData: Uint8Array,
  ): Uint8Array[] {
    const cipher = crypto.createCipheriv('aes-256-gcm', key, nonce);
    if (associatedData.length > 0) cipher.setAAD(associatedData);
    const body = cipher.update(plaintext);
    cipher.final();
    return [body, cipher.getAuthTag()];
  }

  return {
    randomBytes(length) {
      const bytes = new Uint8Array(length);
      crypto.randomFillSync(bytes);
      return bytes;
    },

    sha256: async (data) => plain(crypto.createHash('sha256').update(data).digest()),
    sha512: async (data) => plain(crypto.createHash('sha512').update(data).digest()),
    createSha256() {
      const hash = crypto.createHash('sha256');
      return { update: (data) => void hash.update(data), digest: () => plain(hash.digest()) };
    },
    hmac: async (hash, key, data) => plain(crypto.createHmac(hash, key).update(data).digest()),
    hkdf: async (secret, salt, info, length) =>
      plain(crypto.hkdfSync('sha256', secret, salt, info, length)),
    derivePasscodeKey: (passcode, salt) =>
      new Promise((resolve, reject) => {
        const options = { ...PASSCODE_SCRYPT, maxmem: SCRYPT_MAX_MEMORY };
        crypto.scrypt(utf8(passcode.normalize('NFKC')), salt, KEY_BYTES, options, (error, key) =>
          error ? reject(error) : resolve(plain(key)),
        );
      }),

    aeadEncrypt: async (...input) => concatBytes(bodyAndTag(...input)),
    aeadEncryptUnjoined: async (...input) => bodyAndTag(...input, NO_BYTES).map(plain),
    async aeadDecrypt(key, nonce, ciphertext, associatedData) {
      // quick-crypto would accept a shorter tag, which is easier to forge.
      if (ciphertext.length < TAG_BYTES) return null;
      const decipher = crypto.createDecipheriv('aes-256-gcm', key, nonce);
      decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));
      if (associatedData.length > 0) decipher.setAAD(associatedData);
      const plaintext = decipher.update(ciphertext.subarray(0, -TAG_BYTES));
      return unlessRefused(() => {
        decipher.final();
        return plain(plaintext);
      });
    },

    agreementPublicKey: async (secret) => publicHalf(agreementKey(secret)),
    async agree(secret, publicKey) {
      const privateKey = agreementKey(secret);
      const shared = unlessRefused(() =>
        crypto.diffieHellman({ privateKey, publicKey: importPublic('x25519', publicKey) }),
      );
      return shared && unlessZero(plain(shared));
    },

    signingPublicKey: async (secret) => publicHalf(signingKey(secret)),
    sign: async (secret, message) => plain(crypto.sign(null, message, signingKey(secret))),
    verify: async (publicKey, message, signature) =>
      isWorthVerifying(publicKey, signature) &&
      unlessRefused(() =>
        crypto.verify(null, message, importPublic('ed25519', publicKey), signature),
      ) === true,

    kemPublicKey: async (seed) => publicHalf(kemKey(seed)),
    async encapsulate(publicKey) {
      const made = unlessRefused(() => crypto.encapsulate(importPublic('ml-kem-1024', publicKey)));
      return made && { ciphertext: plain(made.ciphertext), sharedSecret: plain(made.sharedKey) };
    },
    decapsulate: async (seed, ciphertext) => plain(crypto.decapsulate(kemKey(seed), ciphertext)),
  };
}
