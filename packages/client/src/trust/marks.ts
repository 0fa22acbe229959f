import type { ControlPayload } from '@bulkhead/protocol/payloads';
import type { Transaction } from '../store/transaction.ts';
import { hasIdentity, people, STRANGER } from './personRow.ts';

export type TrustMark = Extract<ControlPayload, { type: 'trust' }>;

/**
 * Records my word on one identity key, given on this device or another of mine. Either way I have
 * seen that key, so its warning ends. A verified key that is not the pinned one holds my sends.
 */
export async function applyTrust(transaction: Transaction, mark: TrustMark): Promise<void> {
  const person = (await transaction.get(people, mark.userId)) ?? STRANGER;
  const isPinned = hasIdentity(person, mark.identityKey);
  if (!isPinned && !mark.verified) return;
  transaction.put(people, mark.userId, {
    ...person,
    verifiedKey: mark.verified ? mark.identityKey : null,
    keyChanged: person.keyChanged && !isPinned,
  });
}
