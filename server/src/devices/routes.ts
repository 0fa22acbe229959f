import * as api from '@bulkhead/protocol/devices';
import { Refusal } from '@bulkhead/protocol/errors';
import {
  APPROVAL_RATE,
  MAX_BODY_BYTES,
  MAX_HANDOVER_BYTES,
} from '@bulkhead/protocol/limits/accounts';
import { type Route, route } from '../http/route.ts';
import { forbidden } from '../walls/gate.ts';
import { approve } from './enrolment.ts';
import {
  chainOf,
  devicesOf,
  hasExpired,
  identityKeyOf,
  isUnchained,
  revocationsIn,
} from './queries.ts';
import { deleteHandoverFor, forgetDevice, requireDevice, revokeWithEntry } from './removal.ts';
import { asCaller } from './tokens.ts';

const APPROVAL_BODY_BYTES = Math.ceil((MAX_HANDOVER_BYTES * 4) / 3) + MAX_BODY_BYTES;

export const deviceRoutes: Route[] = [
  route(api.getDeviceStatus, 'anyDevice', async ({ caller, services }) => {
    const { workspaceId, userId, deviceId, deviceStatus: status } = caller;
    const scope = { db: services.database.read, workspaceId };
    const handover = await scope.db
      .selectFrom('handovers')
      .select('deviceId')
      .where((row) => row.and({ workspaceId, deviceId }))
      .executeTakeFirst();
    return {
      status,
      identityKey: status === 'console' ? null : await identityKeyOf(scope, userId),
      chain: status === 'active' ? await chainOf(scope, userId) : [],
      hasHandover: handover !== undefined,
    };
  }),

  route(
    api.getHandover,
    'member',
    async ({ caller: { workspaceId, deviceId }, services }) => {
      const handover = await services.database.read
        .selectFrom('handovers')
        .select(['fromDeviceId', 'handover'])
        .where((row) => row.and({ workspaceId, deviceId }))
        .executeTakeFirst();
      if (!handover) throw new Refusal('not_found', 'No handover waits for this device');
      return handover;
    },
    { heavy: true },
  ),

  route(api.deleteHandover, 'member', async ({ caller, services }) => {
    await asCaller(services, caller, (write) => deleteHandoverFor(write, caller.deviceId));
    return {};
  }),

  route(api.setPushToken, 'member', async ({ body: { pushToken }, caller, services }) => {
    await asCaller(services, caller, ({ db, workspaceId }) =>
      db
        .updateTable('devices')
        .set({ pushToken })
        .where((row) => row.and({ workspaceId, id: caller.deviceId }))
        .execute(),
    );
    return {};
  }),

  route(api.listDevices, 'account', async ({ caller: { workspaceId, userId }, services }) => {
    const scope = { db: services.database.read, workspaceId };
    const all = await devicesOf(scope, userId);
    const devices = all.flatMap(({ status, signingKey, agreementKey, ...device }) =>
      status === 'revoked' || hasExpired(device, services.clock.now())
        ? []
        : { ...device, status, keys: { signingKey, agreementKey } },
    );
    const revoked = revocationsIn(all);
    return { devices, revoked, chain: await chainOf(scope, userId) };
  }),

  route(
    api.approveDevice,
    'member',
    async ({ params, body, caller, services }) => {
      await asCaller(services, caller, (write) =>
        approve(services, write, caller, params.deviceId, body),
      );
      return {};
    },
    { bodyLimit: APPROVAL_BODY_BYTES, rate: APPROVAL_RATE },
  ),

  route(api.dismissDevice, 'account', ({ params: { deviceId }, caller, services }) =>
    asCaller(services, caller, async (write) => {
      const device = await requireDevice(write, { userId: caller.userId, deviceId });
      if (!isUnchained(device)) throw forbidden();
      await forgetDevice(services, write, device);
      return {};
    }),
  ),

  route(api.revokeDevice, 'member', async ({ params, body, caller, services }) => {
    const revocation = { userId: caller.userId, deviceId: params.deviceId, entry: body.entry };
    await asCaller(services, caller, (write) => revokeWithEntry(services, write, revocation));
    return {};
  }),
];
