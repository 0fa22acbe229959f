/** Random ids, and the hashing and sealing of what the server must not store in the clear. */
import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import { ID_BYTES } from '@bulkhead/protocol/values';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const newId = (): string => randomBytes(ID_BYTES).toString('base64url');

/** For tokens and invites, which are too long to guess and so need no key or stretching. */
export const hashSecret = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');

/** Each `purpose` gets its own key from the server's secret. */
export interface Vault {
  mac(purpose: string, data: string | Uint8Array): Buffer;
  /** `context` is authenticated, so a sealed value cannot be moved to another row. */
  seal(purpose: string, context: string, text: string): string;
  /** Throws if the value was changed, moved, or sealed under another secret. */
  open(purpose: string, context: string, sealed: string): string;
}

export function createVault(serverSecret: string): Vault {
  const keyFor = (use: 'mac' | 'seal', purpose: string): Buffer =>
    Buffer.from(hkdfSync('sha256', serverSecret, '', `bulkhead ${use} ${purpose}`, 32));

  return {
    mac: (purpose, data) => createHmac('sha256', keyFor('mac', purpose)).update(data).digest(),
    seal(purpose, context, text) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', keyFor('seal', purpose), nonce);
      cipher.setAAD(Buffer.from(context));
      const body = [cipher.update(text, 'utf8'), cipher.final()];
      return Buffer.concat([nonce, ...body, cipher.getAuthTag()]).toString('base64url');
    },
    open(purpose, context, sealed) {
      const bytes = Buffer.from(sealed, 'base64url');
      const nonce = bytes.subarray(0, NONCE_BYTES);
      const decipher = createDecipheriv('aes-256-gcm', keyFor('seal', purpose), nonce, {
        authTagLength: TAG_BYTES,
      });
      decipher.setAAD(Buffer.from(context)).setAuthTag(bytes.subarray(-TAG_BYTES));
      const body = bytes.subarray(NONCE_BYTES, -TAG_BYTES);
      return Buffer.concat([decipher.update(body), decipher.final()]).toString('utf8');
    },
  };
}
