/** A member's devices: waiting for approval, the handover, and revocation. */
import { z } from 'zod';
import { devicePlatform } from './accountValues.ts';
import { emptyReply, endpoint } from './endpoint.ts';
import { MAX_HANDOVER_BYTES, MAX_PUSH_TOKEN_CHARACTERS } from './limits/accounts.ts';
import { jsonChain, jsonChainEntry, revocation } from './people.ts';
import { id, instant, jsonBytes } from './values.ts';

const publicKey = jsonBytes(32);
const handover = jsonBytes(1, MAX_HANDOVER_BYTES);
const cursor = z.int().nonnegative();
export const deviceKeys = z.object({ signingKey: publicKey, agreementKey: publicKey });

/**
 * `pending` waits for approval. `console` is an admin's browser under `browsersAdminOnly`: it is in
 * no chain, has no socket or mailbox, and may use only admin and account routes.
 */
export const deviceStatus = z.enum(['pending', 'active', 'console']);
export type DeviceStatus = z.output<typeof deviceStatus>;

export const getDeviceStatus = endpoint({
  method: 'GET',
  path: '/device',
  summary: 'Read the state of this device. Once declined or expired, its token is unauthenticated',
  response: z.object({
    status: deviceStatus,
    /** For the link code. Null only for an admin-only browser. */
    identityKey: publicKey.nullable(),
    /** Empty until the device is active. */
    chain: jsonChain,
    hasHandover: z.boolean(),
  }),
});

export const getHandover = endpoint({
  method: 'GET',
  path: '/device/handover',
  summary: 'Fetch what the approving device left for this one',
  response: z.object({ fromDeviceId: id, handover }),
});

export const deleteHandover = endpoint({
  method: 'DELETE',
  path: '/device/handover',
  summary: 'Delete the handover once it is stored',
  response: emptyReply,
});

export const setPushToken = endpoint({
  method: 'PUT',
  path: '/device/push-token',
  summary: 'Register this device for wake-ups, or unregister it with null',
  body: z.object({ pushToken: z.string().min(1).max(MAX_PUSH_TOKEN_CHARACTERS).nullable() }),
  response: emptyReply,
});

export const linkedDevice = z.object({
  id,
  name: z.string(),
  platform: devicePlatform,
  status: deviceStatus,
  keys: deviceKeys,
  createdAt: instant,
  lastSeenAt: instant.nullable(),
});
export type LinkedDevice = z.output<typeof linkedDevice>;

export const listDevices = endpoint({
  method: 'GET',
  path: '/devices',
  summary: 'List my devices, waiting ones included, with my chain',
  response: z.object({
    devices: z.array(linkedDevice),
    chain: jsonChain,
    /** Every revoked device, whether or not the chain says so. */
    revoked: z.array(revocation),
  }),
});

const deviceParams = z.object({ deviceId: id });

export const approveDevice = endpoint({
  method: 'POST',
  path: '/devices/:deviceId/approval',
  summary: 'Add a waiting device to my chain',
  params: deviceParams,
  body: z.object({ entry: jsonChainEntry, handover, cursor }),
  response: emptyReply,
});

export const dismissDevice = endpoint({
  method: 'DELETE',
  path: '/devices/:deviceId',
  summary: 'Decline a waiting device, or sign out an admin-only browser',
  params: deviceParams,
  response: emptyReply,
});

export const revokeDevice = endpoint({
  method: 'POST',
  path: '/devices/:deviceId/revocation',
  summary: 'Revoke one of my devices, this one included, with a signed chain entry',
  params: deviceParams,
  body: z.object({ entry: jsonChainEntry }),
  response: emptyReply,
});
