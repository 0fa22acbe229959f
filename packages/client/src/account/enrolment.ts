/** From a first sign-in to a device that can chat: prekeys, approval if needed, and the handover. */
import { decodeChainEntry, equalBytes, liveDevices, verifyChain } from '@bulkhead/crypto';
import { deleteHandover, getDeviceStatus, getHandover } from '@bulkhead/protocol/devices';
import type { Core, Self } from '../context.ts';
import { UntrustedKeys } from '../errors.ts';
import { rejoinAfterRestore } from '../restore/ownChain.ts';
import { hasUploadedPrekeys, replenishPrekeys } from '../sessions/prekeys.ts';
import { ownChainEntries } from '../trust/directory.ts';
import { people, STRANGER } from '../trust/personRow.ts';
import { applyHandover } from './handover.ts';
import type { AccountRecord } from './records.ts';

export type Enrolment = { enrolled: true } | { enrolled: false; identityKey: Uint8Array };

export const isEnrolled = async ({ store }: Core): Promise<boolean> =>
  (await store.get(ownChainEntries, 'entries')) !== undefined;

function signerOf(bytes: Uint8Array | undefined): string | undefined {
  const entry = bytes && decodeChainEntry(bytes);
  return entry?.kind === 'add' ? entry.signerId : undefined;
}

/** One step, safe to repeat. */
export async function enrol(
  core: Core,
  me: Self,
  { keyring, linkedTo, linkConfirmed, signedIn }: AccountRecord,
): Promise<Enrolment> {
  const { primitives, store, api } = core;
  if (await isEnrolled(core)) {
    if (signedIn?.status === 'pending') await rejoinAfterRestore(core, me);
    return { enrolled: true };
  }
  // First, because the approving device needs a prekey to encrypt the handover.
  if (!(await hasUploadedPrekeys(core))) await replenishPrekeys(core, me.device, { onServer: 0 });
  const { status, identityKey, chain: entries, hasHandover } = await api.call(getDeviceStatus);
  const createdIdentity = keyring?.createdIdentity;
  const mustWait = !createdIdentity && (status === 'pending' || !linkConfirmed);
  if (mustWait && identityKey) return { enrolled: false, identityKey };

  const chain = await verifyChain(primitives, me, entries);
  const own = liveDevices(chain).find(({ id }) => id === me.deviceId);
  // Anyone can sign a chain that names this device's public keys, so its root must be a known key.
  const root = createdIdentity ?? linkedTo;
  const isFirstDevice = Boolean(createdIdentity);
  const isMine = own && root && equalBytes(root, chain.identityKey);
  if (!isMine || !(isFirstDevice || hasHandover)) throw new UntrustedKeys(me.userId, 'refused');

  const left = isFirstDevice ? null : await api.call(getHandover);
  await store.transact(async (transaction) => {
    if (left) {
      // Not whichever device the server names, which could be a stolen one that brings false pins.
      const approverId = signerOf(entries[own.addedAt]);
      const approver = chain.devices.find(({ id }) => id === approverId);
      if (!approver) throw new UntrustedKeys(me.userId, 'refused');
      await applyHandover({ ...core, me }, transaction, approver, left.handover);
    }
    const known = (await transaction.get(people, me.userId)) ?? STRANGER;
    const deviceIds = liveDevices(chain, known.revoked).map(({ id }) => id);
    const name = signedIn?.membership.me.displayName ?? null;
    transaction.put(people, me.userId, { ...known, name, chain, deviceIds });
    transaction.put(ownChainEntries, 'entries', entries);
  });
  if (left) await api.call(deleteHandover);
  return { enrolled: true };
}
