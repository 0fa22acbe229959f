import type { Frame } from '@bulkhead/protocol/framing';
import { accountRecord, selfOf } from '../../src/account/records.ts';
import { ownChainEntries } from '../../src/trust/directory.ts';
import { people } from '../../src/trust/personRow.ts';
import { type TestDevice, when } from '../support/device.ts';

export const keysOf = async (device: TestDevice) =>
  selfOf((await device.store().get(accountRecord, 'account'))!.keyring!).device;
export const chainOf = async (device: TestDevice) =>
  (await device.store().get(people, device.userId))!.chain!;
export const entriesOf = async (device: TestDevice) =>
  (await device.store().get(ownChainEntries, 'entries'))!;

/** Beyond anything that the real server sends during a test. */
let forgedSeq = 8e15;
export const forge = (device: TestDevice, frame: Frame) =>
  device.wire.inject({ at: Date.now(), ...frame, seq: ++forgedSeq });

/** Makes the device look the person up again, as the server can at any time. */
export const lookUp = (device: TestDevice, userId: string) =>
  device.engine.people.safetyNumber(userId);

export const warnedAbout = (device: TestDevice, userId: string) =>
  when(device.engine.people.view(userId), ({ devicesRefused }) => devicesRefused);

export function recordRecipients(device: TestDevice): string[] {
  const deviceIds: string[] = [];
  device.wire.outbound = (frame) => {
    deviceIds.push(...((frame.envelopes ?? []) as [string][]).map(([deviceId]) => deviceId));
    return [frame];
  };
  return deviceIds;
}
