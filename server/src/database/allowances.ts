/** Rate limits that hold across nodes and restarts, counted in fixed windows. */
import { Refusal } from '@bulkhead/protocol/errors';
import type { Write } from './write.ts';

export interface Allowance {
  limit: number;
  windowMs: number;
}

/**
 * Uses one of `key`'s allowance, or refuses with `rate_limited`. A job that throws gives back what
 * it used, so a failed guess must be counted in a job that returns.
 */
export async function spendAllowance(write: Write, key: string, rule: Allowance): Promise<void> {
  await spendAllowances(write, [key], rule);
}

/** Uses one of each distinct key's allowance, and returns how much of each is now used. */
export async function spendAllowances(
  { db, workspaceId, now }: Write,
  keys: readonly string[],
  { limit, windowMs }: Allowance,
): Promise<Map<string, number>> {
  if (keys.length === 0) return new Map();
  const rows = await db
    .insertInto('allowances')
    .values(keys.map((key) => ({ workspaceId, key, used: 1, resetsAt: now + windowMs })))
    .onConflict((conflict) =>
      conflict.columns(['workspaceId', 'key']).doUpdateSet((row) => {
        const whenOpen = row.case().when('allowances.resetsAt', '>', now);
        return {
          used: whenOpen
            .then(row('allowances.used', '+', 1))
            .else(row.ref('excluded.used'))
            .end(),
          resetsAt: whenOpen
            .then(row.ref('allowances.resetsAt'))
            .else(row.ref('excluded.resetsAt'))
            .end(),
        };
      }),
    )
    .returning(['key', 'used', 'resetsAt'])
    .execute();
  const spent = rows.find(({ used }) => used > limit);
  if (spent) throw rateLimited(spent.resetsAt - now);
  return new Map(rows.map(({ key, used }) => [key, used]));
}

export const rateLimited = (retryAfterMs: number): Refusal =>
  new Refusal('rate_limited', 'Too many requests. Try again shortly.', { retryAfterMs });
