/** Secrets wrapped under a key that scripts can use but never read. */
import type { Secrets } from '@bulkhead/client/platform';
import { NONCE_BYTES } from '@bulkhead/crypto/primitives';
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface Schema extends DBSchema {
  secrets: {
    key: string;
    value: { key: CryptoKey; iv: Uint8Array<ArrayBuffer>; wrapped: ArrayBuffer };
  };
}

let opening: Promise<IDBPDatabase<Schema>> | undefined;

const database = (): Promise<IDBPDatabase<Schema>> =>
  (opening ??= openDB<Schema>('bulkhead-secrets', 1, {
    upgrade: (created) => created.createObjectStore('secrets'),
  }));

async function commit(name: string, value: Schema['secrets']['value'] | null): Promise<void> {
  const { store, done } = (await database()).transaction('secrets', 'readwrite', {
    durability: 'strict',
  });
  await Promise.all([value ? store.put(value, name) : store.delete(name), done]);
}

const cipher = (name: string, iv: Uint8Array<ArrayBuffer>): AesGcmParams => ({
  name: 'AES-GCM',
  iv,
  additionalData: new TextEncoder().encode(name),
});

export const secrets: Secrets = {
  async get(name) {
    const entry = await (await database()).get('secrets', name);
    if (!entry) return null;
    const { key, iv, wrapped } = entry;
    return new Uint8Array(await crypto.subtle.decrypt(cipher(name, iv), key, wrapped));
  },
  async set(name, value) {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const wrapped = await crypto.subtle.encrypt(cipher(name, iv), key, Uint8Array.from(value));
    await commit(name, { key, iv, wrapped });
  },
  delete: (name) => commit(name, null),
};

export const deleteAllSecrets = async (): Promise<void> => (await database()).clear('secrets');
