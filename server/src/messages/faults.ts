import { ENVELOPE_LIFETIME_MS } from '@bulkhead/protocol/limits/messages';
import { bulkInsert } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import type { FaultRow } from './tables.ts';

const saveFaults = bulkInsert(
  'deliveryFaults',
  {
    workspaceId: 'text',
    messageKey: 'text',
    deviceId: 'text',
    attempt: 'bigint',
    state: 'text',
    forgetAt: 'bigint',
  },
  {
    onConflict:
      'on conflict ("messageKey", "deviceId") do update set attempt = excluded.attempt, state = excluded.state',
  },
);

export function recordFaults(
  write: Write,
  state: FaultRow['state'],
  faults: readonly Pick<FaultRow, 'messageKey' | 'deviceId' | 'attempt'>[],
): Promise<void> {
  const shared = {
    workspaceId: write.workspaceId,
    state,
    forgetAt: write.now + ENVELOPE_LIFETIME_MS,
  };
  // PostgreSQL refuses a statement that would update one row twice.
  const distinct = new Map(faults.map((fault) => [fault.messageKey + fault.deviceId, fault]));
  return saveFaults(
    write,
    [...distinct.values()].map((fault) => ({ ...fault, ...shared })),
  );
}
