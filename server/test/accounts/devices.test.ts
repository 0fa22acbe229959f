import { randomBytes } from 'node:crypto';
import { appendToChain, type ChainChange, type ChainState } from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import * as accounts from '@bulkhead/protocol/accounts';
import * as deviceApi from '@bulkhead/protocol/devices';
import { directChatIdOf } from '@bulkhead/protocol/chatId';
import { setRetention } from '@bulkhead/protocol/frames';
import {
  MAX_UNCHAINED_DEVICES,
  PASSCODE_MAIL_RATE,
  PENDING_DEVICE_LIFETIME_MS,
} from '@bulkhead/protocol/limits/accounts';
import { MAX_DEVICES_PER_PERSON } from '@bulkhead/protocol/limits/messages';
import { describe, expect, test } from 'vitest';
import { revokeOrForgetDevice } from '../../src/devices/removal.ts';
import { ROUTES } from '../../src/http/routeTable.ts';
import { RawSocket } from '../socket/rawSocket.ts';
import { outcomeOf } from '../support/api.ts';
import { type SeededDevice, seedDevice, seedFurtherDevice } from '../support/seed.ts';
import { type Attempt, type SignedIn, signInByEmail } from '../support/signIn.ts';
import { seedFirm, useServer, visible } from './fixture.ts';

const server = useServer();

async function bobWithPhone() {
  const firm = await seedFirm(server);
  const phone = await seedDevice(server, firm.people.bob);
  const signIn = (attempt?: Attempt) =>
    signInByEmail(server, firm.code, 'bob@example.com', attempt);
  return { ...firm, phone, signIn };
}

const signed = async (by: SeededDevice, change: ChainChange, chain = by.chain) =>
  (await appendToChain(nodePrimitives, chain, by.keys, change)).entry;

async function approve(by: SeededDevice, { deviceId, keys }: SignedIn, changes = {}) {
  const entry = await signed(by, { kind: 'add', device: keys });
  const body = { entry, handover: Uint8Array.of(7), cursor: 0, ...changes };
  return outcomeOf(by.call(deviceApi.approveDevice, { params: { deviceId }, body }));
}

async function revoke(by: SeededDevice, deviceId: string, chain?: ChainState) {
  const entry = await signed(by, { kind: 'revoke', deviceId }, chain);
  return outcomeOf(by.call(deviceApi.revokeDevice, { params: { deviceId }, body: { entry } }));
}

const standingOf = (device: Pick<SignedIn, 'call'>) =>
  outcomeOf(device.call(deviceApi.getDeviceStatus));

describe('a further device', () => {
  test('may only read its status, upload prekeys, recover and cancel until it is approved', async () => {
    const { phone, signIn } = await bobWithPhone();
    const tablet = await signIn();
    expect(await tablet.call(deviceApi.getDeviceStatus)).toEqual({
      status: 'pending',
      identityKey: phone.chain.identityKey,
      chain: [],
      hasHandover: false,
    });

    const open = [];
    for (const { endpoint } of ROUTES.filter(({ access }) => access !== 'public')) {
      if (endpoint === accounts.signOut) continue;
      const { code } = (await (await tablet.fetch(endpoint)).json()) as { code?: string };
      if (code !== 'approval_required') open.push(`${endpoint.method} ${endpoint.path}`);
    }
    expect(open).toEqual(['GET /device', 'PUT /prekeys', 'GET /recovery', 'PUT /recovery/chain']);

    await tablet.call(accounts.signOut);
    expect(await standingOf(tablet)).toBe('unauthenticated');
    expect((await phone.call(deviceApi.listDevices)).devices).toHaveLength(1);
  });

  test('once approved it gets the chain and a handover, which it deletes', async () => {
    const { phone, signIn } = await bobWithPhone();
    const tablet = await signIn();
    const handover = randomBytes(1000);
    expect(await approve(phone, tablet, { handover })).toBe('accepted');

    const status = await tablet.call(deviceApi.getDeviceStatus);
    expect(status).toMatchObject({ status: 'active', hasHandover: true, chain: { length: 2 } });
    expect(await outcomeOf(phone.call(deviceApi.getHandover))).toBe('not_found');
    const fetched = await tablet.call(deviceApi.getHandover);
    expect(fetched.fromDeviceId).toBe(phone.deviceId);
    expect(handover.equals(fetched.handover)).toBe(true);
    await tablet.call(deviceApi.deleteHandover);
    expect(await outcomeOf(tablet.call(deviceApi.getHandover))).toBe('not_found');

    await server.advance(PENDING_DEVICE_LIFETIME_MS);
    expect(await standingOf(tablet)).toBe('accepted');
  });

  test('a repeated approval changes nothing, and one signed on an old chain is refused', async () => {
    const { phone, signIn } = await bobWithPhone();
    const [tablet, laptop] = [await signIn(), await signIn()];
    expect(await approve(phone, tablet)).toBe('accepted');
    expect(await approve(phone, tablet)).toBe('accepted');
    expect(await approve(phone, laptop)).toBe('stale_chain');
    expect((await phone.call(deviceApi.listDevices)).chain).toHaveLength(2);
  });

  test('is not approved while a change to a chat waits beyond the handover', async () => {
    const { people, phone, signIn } = await bobWithPhone();
    const alice = await seedDevice(server, people.alice);
    const tablet = await signIn();
    const alicesSocket = await RawSocket.connect(server.url, alice.token);
    const chatId = directChatIdOf(alice.userId, phone.userId);
    await alicesSocket.request(setRetention, { chatId, retentionSeconds: 300 });

    expect(await approve(phone, tablet)).toBe('stale_mailbox');
    const phonesSocket = await RawSocket.connect(server.url, phone.token);
    const [change] = await phonesSocket.waitForMail('chat.retention');
    expect(await approve(phone, tablet, { cursor: change!.seq })).toBe('accepted');
  });

  test('an entry that adds other keys does not approve it', async () => {
    const { phone, signIn } = await bobWithPhone();
    const [tablet, laptop] = [await signIn(), await signIn()];
    expect(await approve(phone, { ...tablet, keys: laptop.keys })).toBe('invalid_chain_entry');
    expect((await phone.call(deviceApi.listDevices)).chain).toHaveLength(1);
  });

  test("another person's device is as unknown as an invented one", async () => {
    const { people, signIn } = await bobWithPhone();
    const alice = await seedDevice(server, people.alice);
    const tablet = await signIn();
    const dismiss = (deviceId: string) =>
      visible(alice.fetch(deviceApi.dismissDevice, { params: { deviceId } }));
    expect(await dismiss(tablet.deviceId)).toEqual(await dismiss('A'.repeat(22)));
    expect(await approve(alice, tablet)).toBe('forbidden');
    expect(await standingOf(tablet)).toBe('accepted');
  });

  test('is forgotten when it is declined, displaced or left waiting', async () => {
    const { id, phone, signIn } = await bobWithPhone();
    const declined = await signIn();
    await phone.call(deviceApi.dismissDevice, { params: { deviceId: declined.deviceId } });
    expect(await standingOf(declined)).toBe('unauthenticated');

    const displaced = await signIn();
    server.clock.advance(PASSCODE_MAIL_RATE.perMs);
    const waiting = [];
    for (let count = 0; count < MAX_UNCHAINED_DEVICES; count++) waiting.push(await signIn());
    expect(await standingOf(displaced)).toBe('unauthenticated');
    expect(await standingOf(waiting[0]!)).toBe('accepted');

    server.clock.advance(PENDING_DEVICE_LIFETIME_MS);
    expect(await standingOf(waiting[0]!)).toBe('unauthenticated');
    expect(await approve(phone, waiting[0]!)).toBe('forbidden');
    await server.advance(0);
    const rows = server.services.database.read.selectFrom('devices').select('id');
    expect(await rows.where('workspaceId', '=', id).execute()).toEqual([{ id: phone.deviceId }]);
  });

  test('cannot go beyond the limit on devices', async () => {
    const { phone, signIn } = await bobWithPhone();
    for (let held = 1; held < MAX_DEVICES_PER_PERSON; held++)
      await seedFurtherDevice(server, phone);
    expect(await outcomeOf(signIn())).toBe('too_many_devices');
  });
});

describe('revocation', () => {
  test('a revoked device is told so, even when it tries to sign in again', async () => {
    const { phone, signIn } = await bobWithPhone();
    const tablet = await seedFurtherDevice(server, phone);
    expect(await revoke(tablet, phone.deviceId)).toBe('accepted');
    expect(await standingOf(phone)).toBe('device_revoked');
    expect(await outcomeOf(signIn({ keys: phone.keys, passcode: '00000000' }))).toBe(
      'device_revoked',
    );
    expect(await tablet.call(deviceApi.listDevices)).toMatchObject({
      devices: [{ id: tablet.deviceId }],
      chain: { length: 3 },
    });
  });

  test('a device in the chain cannot be dropped without a signed entry', async () => {
    const { phone } = await bobWithPhone();
    const dismissal = phone.call(deviceApi.dismissDevice, { params: { deviceId: phone.deviceId } });
    expect(await outcomeOf(dismissal)).toBe('forbidden');
  });

  test('after revoking the last device, only an invite gets back in', async () => {
    const { phone, signIn } = await bobWithPhone();
    expect(await revoke(phone, phone.deviceId)).toBe('accepted');
    expect(await outcomeOf(signIn())).toBe('invite_required');
  });

  test('a device that an admin revoked signs no more entries, and the member can record it', async () => {
    const { id, phone, signIn } = await bobWithPhone();
    const tablet = await seedFurtherDevice(server, phone);
    const { services } = server;
    await services.database.write(id, (write) => revokeOrForgetDevice(services, write, phone));
    const { revoked } = await tablet.call(deviceApi.listDevices);
    expect(revoked).toEqual([{ deviceId: phone.deviceId, chainLength: 2 }]);

    const withRevokedKey = { ...tablet, keys: phone.keys };
    expect(await approve(withRevokedKey, await signIn())).toBe('invalid_chain_entry');
    expect(await revoke(tablet, phone.deviceId)).toBe('accepted');
  });
});
