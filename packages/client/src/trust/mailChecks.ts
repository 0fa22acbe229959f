import { table, type Reader } from '../store/table.ts';
import type { Transaction } from '../store/transaction.ts';

/**
 * Counts the moments at which this device had read all its mail. The server sets every timestamp
 * and could stop them, but it cannot wind this back. Two counts after a revocation is pinned, all
 * that the device sent while it was trusted has arrived.
 */
const mailChecks = table<number>('mailChecks', { kept: true, cached: true, plain: true });

export const CHECKS_OF_GRACE = 2;

export const checksSoFar = async (reader: Reader): Promise<number> =>
  (await reader.get(mailChecks, 'count')) ?? 0;

export async function countCheck(transaction: Transaction): Promise<void> {
  transaction.put(mailChecks, 'count', (await checksSoFar(transaction)) + 1);
}
