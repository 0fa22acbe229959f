import { decodeRosterEntry, isCryptoError } from '@bulkhead/crypto';
import type { MailItem } from '@bulkhead/protocol/mail';
import type { Reader } from '../store/table.ts';
import { findDevice, people, type PersonRow } from '../trust/personRow.ts';

type Need = [userId: string, isMet: (person: PersonRow) => boolean];

const isKnown = (): boolean => true;
const hasDevice =
  (deviceId: string, head?: Uint8Array) =>
  (person: PersonRow): boolean =>
    findDevice(person, deviceId, head) !== undefined;

function rosterNeeds(entry: Uint8Array): Need[] {
  try {
    const { author, members } = decodeRosterEntry(entry);
    const needs = members.map(({ userId }): Need => [userId, isKnown]);
    return author.kind === 'server'
      ? needs
      : [...needs, [author.userId, hasDevice(author.deviceId)]];
  } catch (error) {
    if (isCryptoError(error)) return [];
    throw error;
  }
}

function needsOf(item: MailItem): Need[] {
  switch (item.event) {
    case 'message.send':
      return [[item.senderId, hasDevice(item.senderDeviceId, item.header.senderHead)]];
    case 'control.send':
      return [[item.senderId, hasDevice(item.senderDeviceId)]];
    case 'chat.roster':
      return rosterNeeds(item.entry);
    case 'chat.retention':
      return [[item.changedBy, isKnown]];
    case 'message.delete':
      return [[item.senderId, isKnown]];
    case 'person.keys':
      return [[item.userId, () => false]];
    default:
      return [];
  }
}

/** Whose chains or names must be fetched before this mail can be judged. */
export async function peopleToLookUp(
  reader: Reader,
  items: readonly MailItem[],
): Promise<string[]> {
  const needs = items.flatMap(needsOf);
  const userIds = [...new Set(needs.map(([userId]) => userId))];
  const rows = await reader.getMany(people, userIds);
  const known = new Map(userIds.map((userId, index) => [userId, rows[index]]));
  return needs.flatMap(([userId, isMet]) => {
    const person = known.get(userId);
    return person && isMet(person) ? [] : [userId];
  });
}
