import 'fake-indexeddb/auto';
import { openNodeStore } from '@bulkhead/client/adapters/nodeStore';
import { IDBFactory } from 'fake-indexeddb';
import { openDB } from 'idb';
import { join } from 'node:path';
import { clock } from '../src/services/platform/clock';
import { secrets as keychain } from '../src/services/platform/secrets';
import { secrets as browserSecrets } from '../src/services/platform/secrets.web';
import { openStore as openPhoneStore } from '../src/services/platform/store';
import { openStore as openBrowserStore } from '../src/services/platform/store.web';
import { lookupAddress, managedWorkspaceCode } from '../src/services/managedConfig';
import brand from '../brand/brand.json';
import { phone } from './standIns/phone';
import { behavesAsAnOrderedStore } from './support/storeContract';

const openNodeStoreOnDisk = async () => openNodeStore(join(phone.folder(), 'node.sqlite'));

afterEach(() => phone.uninstall());

describe('the Node store', () => behavesAsAnOrderedStore(openNodeStoreOnDisk));
describe('the phone store', () => behavesAsAnOrderedStore(openPhoneStore));
describe('the browser store', () => {
  beforeEach(() => {
    globalThis.indexedDB = new IDBFactory();
  });
  behavesAsAnOrderedStore(openBrowserStore);
});

test.each([
  ['Node', openNodeStoreOnDisk],
  ['phone', openPhoneStore],
])('a scrub leaves no deleted or replaced value in the %s store’s files', async (_, open) => {
  const store = await open();
  const marked = (size: number) => new TextEncoder().encode('MARKER'.repeat(size));
  await store.write([
    ['short', marked(1)],
    ['long', marked(5000)],
    ['replaced', marked(20)],
  ]);
  expect(phone.disk().includes('MARKER')).toBe(true);
  await store.write([
    ['short', null],
    ['long', null],
    ['replaced', Uint8Array.of(1)],
  ]);
  await store.scrub();
  expect(phone.disk().includes('MARKER')).toBe(false);
  await store.close();
});

test('a reinstalled app does not inherit the secrets that iOS kept', async () => {
  await (await openPhoneStore()).close();
  await keychain.set('session', Uint8Array.of(1));
  await (await openPhoneStore()).close();
  expect(await keychain.get('session')).not.toBeNull();

  phone.uninstall();
  await (await openPhoneStore()).close();
  expect(await keychain.get('session')).toBeNull();
});

test.each([
  ['keychain', keychain],
  ['browser', browserSecrets],
])('the %s keeps, replaces and deletes each secret by itself', async (_, secrets) => {
  expect(await secrets.get('first')).toBeNull();
  await secrets.set('first', Uint8Array.of(1));
  await secrets.set('first', Uint8Array.of(0, 255, 7).subarray(0, 2));
  await secrets.set('second', Uint8Array.of(2));
  await secrets.delete('second');
  await secrets.delete('never set');
  expect([...(await secrets.get('first'))!]).toEqual([0, 255]);
  expect(await secrets.get('second')).toBeNull();
});

test('the browser stores a secret only under a key that cannot be exported', async () => {
  await browserSecrets.set('token', new TextEncoder().encode('MARKER'));
  const { key, wrapped } = await (await openDB('bulkhead-secrets')).get('secrets', 'token');
  expect(Buffer.from(wrapped).includes('MARKER')).toBe(false);
  await expect(crypto.subtle.exportKey('raw', key)).rejects.toBeDefined();
});

test('a timer of 30 days fires after 30 days', () => {
  jest.useFakeTimers();
  const thirtyDays = 30 * 24 * 3600 * 1000;
  const fire = jest.fn();
  clock.after(thirtyDays, fire);
  jest.advanceTimersByTime(thirtyDays - 1);
  expect(fire).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(fire).toHaveBeenCalledTimes(1);
  jest.useRealTimers();
});

test.each([
  ['absent', {}, null, brand.lookupAddress],
  [
    'set',
    { workspaceCode: ' Acme ', lookupAddress: 'https://chat.example.com' },
    'acme',
    'https://chat.example.com',
  ],
  [
    'malformed',
    { workspaceCode: '../x', lookupAddress: 'http://chat.example.com' },
    null,
    brand.lookupAddress,
  ],
])(
  'managed configuration that is %s gives a usable code and address',
  (_, values, code, address) => {
    phone.managedConfig = values;
    expect([managedWorkspaceCode(), lookupAddress()]).toEqual([code, address]);
  },
);
