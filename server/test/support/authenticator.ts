/** A passkey in software, following the WebAuthn specification's layouts. */
import {
  createHash,
  createPrivateKey,
  generateKeyPairSync,
  type JsonWebKey,
  randomBytes,
  sign,
} from 'node:crypto';
import type {
  PasskeyAssertion,
  PasskeyOptions,
  PasskeyRegistration,
} from '@bulkhead/protocol/passkeys';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

type Cbor = Parameters<typeof isoCBOR.encode>[0];

const sha256 = (data: string | Buffer): Buffer => createHash('sha256').update(data).digest();
const text = (bytes: Uint8Array): string => Buffer.from(bytes).toString('base64url');

export interface Credential {
  id: string;
  key: JsonWebKey;
  counter: number;
}

const newCredential = (): Credential => ({
  id: text(randomBytes(16)),
  key: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ format: 'jwk' }),
  counter: 0,
});

export class Authenticator {
  /** The page or app that asks. */
  origin: string;
  verifiesUser = true;
  attestation: { format: string; statement: Map<string, Cbor> } = {
    format: 'none',
    statement: new Map(),
  };
  readonly credential: Credential;

  constructor(origin: string, credential = newCredential()) {
    this.origin = origin;
    this.credential = credential;
  }

  create(options: PasskeyOptions): PasskeyRegistration {
    const { x, y } = this.credential.key;
    const id = Buffer.from(this.credential.id, 'base64url');
    const coseKey = new Map<number, Cbor>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x!, 'base64url')],
      [-3, Buffer.from(y!, 'base64url')],
    ]);
    const authData = Buffer.concat([
      this.#authenticatorData((options.rp as { id: string }).id, HAS_CREDENTIAL),
      Buffer.alloc(16),
      Buffer.of(0, id.length),
      id,
      isoCBOR.encode(coseKey),
    ]);
    const attestation = new Map<string, Cbor>([
      ['fmt', this.attestation.format],
      ['attStmt', this.attestation.statement],
      ['authData', authData],
    ]);
    return this.#answer({
      clientDataJSON: text(this.#clientData('webauthn.create', options)),
      attestationObject: text(isoCBOR.encode(attestation)),
    });
  }

  get(options: PasskeyOptions): PasskeyAssertion {
    const authenticatorData = this.#authenticatorData(options.rpId as string, 0);
    const clientData = this.#clientData('webauthn.get', options);
    const signed = Buffer.concat([authenticatorData, sha256(clientData)]);
    const key = createPrivateKey({ key: this.credential.key, format: 'jwk' });
    return this.#answer({
      clientDataJSON: text(clientData),
      authenticatorData: text(authenticatorData),
      signature: text(sign('sha256', signed, key)),
    });
  }

  #answer<Response>(response: Response) {
    const { id } = this.credential;
    return { id, rawId: id, type: 'public-key' as const, response };
  }

  #clientData(type: string, { challenge }: PasskeyOptions): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  #authenticatorData(relyingPartyId: string, extraFlags: number): Buffer {
    const counter = Buffer.alloc(4);
    counter.writeUInt32BE(++this.credential.counter);
    const flags = USER_PRESENT | (this.verifiesUser ? USER_VERIFIED : 0) | extraFlags;
    return Buffer.concat([sha256(relyingPartyId), Buffer.of(flags), counter]);
  }
}
