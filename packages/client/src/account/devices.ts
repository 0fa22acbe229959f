import {
  appendToChain,
  deviceIdOf,
  isCryptoError,
  linkCode,
  liveDevices,
  type ChainChange,
  type ChainState,
  type ChainStep,
} from '@bulkhead/crypto';
import {
  approveDevice,
  dismissDevice,
  listDevices,
  revokeDevice,
  type LinkedDevice,
} from '@bulkhead/protocol/devices';
import { isRefusal, Refusal } from '@bulkhead/protocol/errors';
import { backoffMs } from '../connection/backoff.ts';
import type { Context } from '../context.ts';
import type { DevicesApi, DeviceView } from '../engineInterface.ts';
import { UntrustedKeys } from '../errors.ts';
import type { Directory } from '../trust/directory.ts';
import type { PersonRow } from '../trust/personRow.ts';
import { packHandover } from './handover.ts';

/** The chain or the mailbox may move between reading it and the server's check. */
const ATTEMPTS = 5;

export function createDevicesApi(
  context: Context,
  directory: Directory,
  onSelfRevoked: () => Promise<void>,
): DevicesApi {
  const { primitives, api, lifetime, me } = context;
  const linkCodes = new Map<string, Promise<string>>();

  async function myself(): Promise<PersonRow & { chain: ChainState }> {
    const [person] = await directory.load([me.userId]);
    if (!person?.chain) throw new UntrustedKeys(me.userId, 'refused');
    return { ...person, chain: person.chain };
  }

  const linkCodeOf = async ({ keys }: LinkedDevice): Promise<string> =>
    linkCode(primitives, (await myself()).chain.identityKey, keys);

  async function viewOf(device: LinkedDevice): Promise<DeviceView> {
    const view = { ...device, thisDevice: device.id === me.deviceId, linkCode: null };
    if (device.status !== 'pending') return view;
    // By the keys' own id, so that other keys under the same listed id never get this code.
    const keysId = await deviceIdOf(primitives, device.keys);
    const code = linkCodes.get(keysId) ?? linkCodeOf(device);
    linkCodes.set(keysId, code);
    return { ...view, linkCode: await code };
  }

  async function extendChain(
    change: ChainChange,
    submit: (step: ChainStep) => Promise<unknown>,
  ): Promise<void> {
    for (let attempt = 1; ; attempt++) {
      await directory.refresh([me.userId]);
      const { chain, revoked } = await myself();
      try {
        const step = await appendToChain(primitives, chain, me.device, change, revoked);
        await submit(step);
        return await directory.pinOwnEntry(step);
      } catch (error) {
        if (isCryptoError(error, 'too_many_devices')) throw new Refusal('too_many_devices');
        if (!isRefusal(error, 'stale_chain', 'stale_mailbox') || attempt === ATTEMPTS) throw error;
        await new Promise<void>((resolve) => lifetime.after(backoffMs(attempt), resolve));
      }
    }
  }

  const revoke = (deviceId: string): Promise<void> =>
    extendChain({ kind: 'revoke', deviceId }, ({ entry }) =>
      api.call(revokeDevice, { params: { deviceId }, body: { entry } }),
    );

  /** A chain that is too long without an admin's revocations fails wherever they are not known. */
  async function signReportedRevocations(): Promise<void> {
    await directory.refresh([me.userId]);
    const { chain, revoked } = await myself();
    const unrecorded = liveDevices(chain).filter(({ id }) =>
      revoked.some(({ deviceId }) => deviceId === id),
    );
    for (const { id } of unrecorded) await revoke(id);
  }

  return {
    async list() {
      const { devices } = await api.call(listDevices);
      await directory.refresh([me.userId]);
      const { chain, revoked } = await myself();
      // A device that the server leaves off its list must still be there to revoke.
      const unlisted = liveDevices(chain, revoked)
        .filter(({ id }) => !devices.some((device) => device.id === id))
        .map(({ id, ...keys }): LinkedDevice => ({
          id,
          name: id,
          platform: 'node',
          status: 'active',
          keys,
          createdAt: 0,
          lastSeenAt: null,
        }));
      return Promise.all([...devices, ...unlisted].map(viewOf));
    },

    async approve({ keys }) {
      await signReportedRevocations();
      await extendChain({ kind: 'add', device: keys }, async ({ entry, state }) => {
        const added = state.devices[state.devices.length - 1];
        if (!added) throw new Refusal('invalid_chain_entry');
        const body = { entry, ...(await packHandover(context, added)) };
        await api.call(approveDevice, { params: { deviceId: added.id }, body });
      });
    },

    async remove({ id: deviceId, status }) {
      if (status !== 'active')
        return void (await api.call(dismissDevice, { params: { deviceId } }));
      await revoke(deviceId);
      if (deviceId === me.deviceId) await onSelfRevoked();
    },
  };
}
