/**
 * An admin's device keeps the server's sealed notes of what was revoked, because a backup cannot
 * hold what happened after it. It can neither read nor alter them.
 */
import { isRefusal } from '@bulkhead/protocol/errors';
import {
  BACKUP_COMMIT_SLACK_MS,
  RESTORED_ITEMS_PER_FRAME,
  REVOCATION_NOTE_LIFETIME_MS,
  REVOCATION_POLL_MS,
} from '@bulkhead/protocol/limits/restore';
import {
  getRecovery,
  listRevocationNotes,
  returnRevocationNotes,
  type RevocationNote,
} from '@bulkhead/protocol/restore';
import { chunksOf } from '../collections.ts';
import type { Context } from '../context.ts';
import { table } from '../store/table.ts';

export const revocationNotes = table<RevocationNote>('revocationNotes', { kept: true });

/** Resolves with the sequence of the latest note that this device holds. */
async function handBack({ store, api, time }: Context): Promise<number> {
  const held = (await store.range(revocationNotes))
    .map(([, note]) => note)
    .sort((a, b) => a.sequence - b.sequence);
  if (held.length === 0) return 0;
  const { backedUpAt } = await api.call(getRecovery);
  const since = (backedUpAt ?? Infinity) - BACKUP_COMMIT_SLACK_MS;
  const missed = held.filter(({ sequence }) => sequence >= since).map(({ sealed }) => sealed);
  for (const sealed of chunksOf(missed, RESTORED_ITEMS_PER_FRAME)) {
    await api.call(returnRevocationNotes, { body: { sealed } });
  }
  const oldest = Math.min(since, time.now() - REVOCATION_NOTE_LIFETIME_MS);
  await store.transact((transaction) => {
    for (const { id, sequence } of held) {
      if (sequence < oldest) transaction.delete(revocationNotes, id);
    }
  });
  return held[held.length - 1]?.sequence ?? 0;
}

/** Resolves with the sequence that it reached. */
async function collect({ store, api, lifetime }: Context, after: number): Promise<number> {
  for (;;) {
    const { notes } = await api.call(listRevocationNotes, { query: { after } });
    const last = notes[notes.length - 1];
    if (!last || last.sequence <= after) return after;
    await store.transact((transaction) => {
      if (!lifetime.ended)
        for (const note of notes) transaction.put(revocationNotes, note.id, note);
    });
    after = last.sequence;
  }
}

/** A restore signs everyone out, so looking for one at each start misses none. */
export function keepRevocationNotes(context: Context): void {
  const { lifetime, membership } = context;
  let latest: number | undefined;

  async function round(): Promise<void> {
    try {
      latest ??= await handBack(context);
      if (membership.get().me.role === 'admin') latest = await collect(context, latest);
    } catch (error) {
      // Demoted, signed out or over the allowance. The next round sees which.
      if (!isRefusal(error)) throw error;
    } finally {
      lifetime.after(REVOCATION_POLL_MS, () => lifetime.background(round()));
    }
  }
  lifetime.background(round());
}
