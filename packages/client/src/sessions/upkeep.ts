import { HOUR_MS } from '@bulkhead/protocol/limits/units';
import type { Context } from '../context.ts';
import { replenishPrekeys } from './prekeys.ts';
import { ageSkippedKeys } from './sessions.ts';

const CHECK_INTERVAL_MS = HOUR_MS;

/** Returns the function to call with the server's count of one-time prekeys. */
export function keepPrekeysStocked(context: Context): (onServer: number) => void {
  const { lifetime, me } = context;
  let running = false;

  async function restock(onServer: number): Promise<void> {
    if (running) return;
    running = true;
    try {
      const rotated = await replenishPrekeys(context, me.device, { onServer });
      if (rotated) await ageSkippedKeys(context);
    } finally {
      running = false;
    }
  }

  // A connection can outlast the fallback prekey.
  function checkLater(): void {
    lifetime.after(CHECK_INTERVAL_MS, () => {
      lifetime.background(restock(Infinity));
      checkLater();
    });
  }
  checkLater();

  return (onServer) => lifetime.background(restock(onServer));
}
