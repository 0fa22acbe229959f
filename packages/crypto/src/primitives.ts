/**
 * Everything that this package asks of a platform. Secret keys are plain random bytes, so
 * `randomBytes` is the only source of chance apart from KEM encapsulation.
 */

export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;
export const SIGNATURE_BYTES = 64;
export const KEM_SEED_BYTES = 64;
export const KEM_PUBLIC_KEY_BYTES = 1568;
export const KEM_CIPHERTEXT_BYTES = 1568;

/** Three passes over 32 MiB: costly to guess at, and within the memory of an old phone. */
export const PASSCODE_SCRYPT = { N: 2 ** 15, r: 8, p: 3 } as const;

export type HashName = 'sha256' | 'sha512';

export interface StreamingHash {
  update(data: Uint8Array): void;
  digest(): Uint8Array;
}

export interface Encapsulation {
  ciphertext: Uint8Array;
  sharedSecret: Uint8Array;
}

/** A result of `null` means that the other party's input was bad. */
export interface Primitives {
  randomBytes(length: number): Uint8Array;

  sha256(data: Uint8Array): Promise<Uint8Array>;
  sha512(data: Uint8Array): Promise<Uint8Array>;
  createSha256(): StreamingHash;
  hmac(hash: HashName, key: Uint8Array, data: Uint8Array): Promise<Uint8Array>;
  /** HKDF-SHA-256. */
  hkdf(secret: Uint8Array, salt: Uint8Array, info: Uint8Array, length: number): Promise<Uint8Array>;
  /** A 32-byte key from scrypt with `PASSCODE_SCRYPT`. The passcode is NFKC-normalised. */
  derivePasscodeKey(passcode: string, salt: Uint8Array): Promise<Uint8Array>;

  /** AES-256-GCM. The result ends in the 16-byte tag. */
  aeadEncrypt(
    key: Uint8Array,
    nonce: Uint8Array,
    plaintext: Uint8Array,
    associatedData: Uint8Array,
  ): Promise<Uint8Array>;
  /** The bytes of `aeadEncrypt` without associated data, in the pieces that the platform makes. */
  aeadEncryptUnjoined(
    key: Uint8Array,
    nonce: Uint8Array,
    plaintext: Uint8Array,
  ): Promise<Uint8Array[]>;
  aeadDecrypt(
    key: Uint8Array,
    nonce: Uint8Array,
    ciphertext: Uint8Array,
    associatedData: Uint8Array,
  ): Promise<Uint8Array | null>;

  /** X25519. A public key of small order gives `null`. */
  agreementPublicKey(secret: Uint8Array): Promise<Uint8Array>;
  agree(secret: Uint8Array, publicKey: Uint8Array): Promise<Uint8Array | null>;

  /** Ed25519. A public key or commitment of small order never verifies. */
  signingPublicKey(secret: Uint8Array): Promise<Uint8Array>;
  sign(secret: Uint8Array, message: Uint8Array): Promise<Uint8Array>;
  verify(publicKey: Uint8Array, message: Uint8Array, signature: Uint8Array): Promise<boolean>;

  /** ML-KEM-1024, with the secret key in its 64-byte seed form. */
  kemPublicKey(seed: Uint8Array): Promise<Uint8Array>;
  encapsulate(publicKey: Uint8Array): Promise<Encapsulation | null>;
  decapsulate(seed: Uint8Array, ciphertext: Uint8Array): Promise<Uint8Array>;
}
