/** What this device has pinned about one person, and the questions that the pin answers. */
import {
  devicesAtHead,
  equalBytes,
  liveDevices,
  type ChainDevice,
  type ChainState,
  type ReportedRevocation,
} from '@bulkhead/crypto';
import { table } from '../store/table.ts';
import type { PersonView } from '../views.ts';
import { CHECKS_OF_GRACE } from './mailChecks.ts';

export interface Revocation extends ReportedRevocation {
  at: number;
  /** The count of mail checks when this device learnt of it. */
  pinnedAtCheck: number;
}

export interface PersonRow {
  name: string | null;
  chain: ChainState | null;
  /** Earlier identities, newest first, for what they sent before they were replaced. */
  formerChains: ChainState[];
  /** Only grows: the server cannot take a revocation back. */
  revoked: Revocation[];
  /** The devices that the server last wanted a send to cover. */
  deviceIds: string[];
  /** The key whose safety number I compared. It may no longer be theirs. */
  verifiedKey: Uint8Array | null;
  keyChanged: boolean;
  devicesRefused: boolean;
}

export const people = table<PersonRow>('people', { kept: true, cached: true });

export const STRANGER: PersonRow = {
  name: null,
  chain: null,
  formerChains: [],
  revoked: [],
  deviceIds: [],
  verifiedKey: null,
  keyChanged: false,
  devicesRefused: false,
};

export const hasIdentity = ({ chain }: PersonRow, identityKey: Uint8Array): boolean =>
  chain !== null && equalBytes(chain.identityKey, identityKey);

export const areSendsHeld = (person: PersonRow): boolean =>
  person.chain !== null && person.verifiedKey !== null && !hasIdentity(person, person.verifiedKey);

export const chainsOf = (person: PersonRow): ChainState[] =>
  person.chain ? [person.chain, ...person.formerChains] : [];

/** The devices that both the person's own signatures and the server vouch for. */
export const receivingDevices = ({ chain, revoked, deviceIds }: PersonRow): ChainDevice[] =>
  chain ? liveDevices(chain, revoked).filter(({ id }) => deviceIds.includes(id)) : [];

export interface MailMoment {
  /** The latest time that this mailbox has shown. */
  mailTime: number;
  checks: number;
}

/** Whether what the device sent while it was trusted could still be on its way. */
export const isInGrace = ({ pinnedAtCheck }: Revocation, checks: number): boolean =>
  checks < pinnedAtCheck + CHECKS_OF_GRACE;

/** A revoked device is heard only for what it sent before, and only while that could still be on its way. */
export const isSilenced = (
  person: PersonRow,
  deviceId: string,
  { mailTime, checks }: MailMoment,
): boolean =>
  person.revoked.some(
    (revocation) =>
      revocation.deviceId === deviceId &&
      (revocation.at < mailTime || !isInGrace(revocation, checks)),
  );

export interface VouchedDevice {
  device: ChainDevice;
  identityKey: Uint8Array;
}

/** Finds a device in a pinned chain, at `head` if one is given. It may since have been revoked. */
export function findDevice(
  person: PersonRow,
  deviceId: string,
  head?: Uint8Array,
): VouchedDevice | undefined {
  for (const chain of chainsOf(person)) {
    const devices = head ? devicesAtHead(chain, head) : chain.devices;
    const device = devices?.find(({ id }) => id === deviceId);
    if (device) return { device, identityKey: chain.identityKey };
  }
  return undefined;
}

export function personViewOf(id: string, person: PersonRow = STRANGER): PersonView {
  const sendsHeld = areSendsHeld(person);
  return {
    id,
    name: person.name,
    verified: person.verifiedKey !== null && hasIdentity(person, person.verifiedKey),
    keyChanged: person.keyChanged || sendsHeld,
    sendsHeld,
    devicesRefused: person.devicesRefused,
  };
}
