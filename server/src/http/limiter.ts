import { MAX_COUNTED_CLIENTS } from '@bulkhead/protocol/limits/accounts';
import type { Rate } from '@bulkhead/protocol/limits/units';
import { LRUCache } from 'lru-cache';
import { rateLimited, spendAllowance } from '../database/allowances.ts';
import { WHOLE_SERVER } from '../database/database.ts';
import type { Write } from '../database/write.ts';
import type { Vault } from '../secrets.ts';
import type { CoreServices } from '../services.ts';

/** Both methods refuse with `rate_limited`. */
export interface Limiter {
  /** Counts on this node alone, in memory, so that turning a flood away costs nothing. */
  consumeLocally(rate: Rate, key: string): void;
  /** Counts across nodes and restarts. It writes, so never call it inside a write. */
  consume(rate: Rate, key: string): Promise<void>;
}

/** Counts within a write. The key may be an email or network address, so only its MAC is stored. */
export function spendRate(write: Write, vault: Vault, rate: Rate, key: string): Promise<void> {
  const storedKey = `${rate.name} ${vault.mac('rate', key).toString('base64url')}`;
  return spendAllowance(write, storedKey, { limit: rate.count, windowMs: rate.perMs });
}

export function createLimiter({
  database,
  clock,
  vault,
}: Pick<CoreServices, 'database' | 'clock' | 'vault'>): Limiter {
  const windows = new LRUCache<string, { used: number; resetsAt: number }>({
    max: MAX_COUNTED_CLIENTS,
  });

  function consumeLocally({ name, count, perMs }: Rate, key: string): void {
    const now = clock.now();
    let window = windows.get(`${name} ${key}`);
    if (!window || window.resetsAt <= now) {
      window = { used: 0, resetsAt: now + perMs };
      windows.set(`${name} ${key}`, window);
    }
    window.used += 1;
    if (window.used > count) throw rateLimited(window.resetsAt - now);
  }

  return {
    consumeLocally,
    async consume(rate, key) {
      consumeLocally(rate, key);
      await database.write(WHOLE_SERVER, (write) => spendRate(write, vault, rate, key));
    },
  };
}
