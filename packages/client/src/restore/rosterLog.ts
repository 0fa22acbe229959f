/** Recent roster entries, from which a restored server and absent members catch up. */
import { ROSTER_LOG_ENTRIES, RESTORED_ITEMS_PER_FRAME } from '@bulkhead/protocol/limits/restore';
import type { Mail } from '@bulkhead/protocol/mail';
import { type LoggedRoster, restoreRosters } from '@bulkhead/protocol/restore';
import type { ChatRow } from '../chats/chatRow.ts';
import { chunksOf } from '../collections.ts';
import type { Context } from '../context.ts';
import { sortable, table } from '../store/table.ts';
import type { Transaction } from '../store/transaction.ts';

/** By chat, then index. */
const rosterLog = table<LoggedRoster & { at: number }>('rosterLog', { kept: true });

export function logRoster(
  transaction: Transaction,
  { chatId, entry, authorChain, at }: Mail<'chat.roster'>,
  index: number,
): void {
  transaction.put(rosterLog, `${chatId}/${sortable(index)}`, { entry, authorChain, at });
  if (index < ROSTER_LOG_ENTRIES) return;
  transaction.delete(rosterLog, `${chatId}/${sortable(index - ROSTER_LOG_ENTRIES)}`);
}

export async function offerRosters(
  { store, connection }: Context,
  { id: chatId, frozen }: ChatRow,
  since: number,
): Promise<void> {
  const logged = await store.range(rosterLog, { prefix: `${chatId}/` });
  const recent = logged.flatMap(([, { at, ...roster }]) => (at >= since ? roster : []));
  for (const entries of chunksOf(recent, RESTORED_ITEMS_PER_FRAME)) {
    await connection.request(restoreRosters, { chatId, entries });
  }
  if (frozen === 'conflict') await connection.request(restoreRosters, { chatId, entries: [] });
}
