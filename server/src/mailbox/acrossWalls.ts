/** Finds and drops the waiting mail that a change to the organisation has put behind a wall. */
import { addressOf } from '@bulkhead/protocol/chatId';
import { broadcastReaches, type ReachFacts, reaches } from '@bulkhead/protocol/reach';
import { sql } from 'kysely';
import { loadBroadcastTargets } from '../broadcasts/targets.ts';
import { isOneOf } from '../database/bulk.ts';
import type { Source, Write } from '../database/write.ts';
import { messageKey } from '../messages/ledger.ts';
import type { OrganisationChange } from '../walls/change.ts';
import { dropSomeMail, type MailFilter, ROWS_PER_ROUND } from './dropping.ts';
import { openParcels } from './parcels.ts';
import { trimReceipts } from './receipts.ts';
import type { Routing } from './routing.ts';
import type { MailRow } from './tables.ts';

type Walled = Pick<MailRow, 'deviceId' | 'seq' | 'kind'>;

/** A suspension is not a wall: what was sent before it still waits for its recipient. */
function ignoringSuspension({ people, groups }: ReachFacts): ReachFacts {
  return {
    groups,
    people: {
      get(id) {
        const person = people.get(id);
        return person?.status === 'suspended' ? { ...person, status: 'active' } : person;
      },
    },
  };
}

export async function findWalledMail(
  source: Source,
  change: OrganisationChange,
): Promise<Walled[]> {
  const { workspaceId, narrowedIds } = change;
  if (narrowedIds.size === 0) return [];
  const candidates = await source.db
    .selectFrom('mail')
    .innerJoin('devices', 'devices.id', 'mail.deviceId')
    .select(['deviceId', 'seq', 'kind', 'senderId', 'chatId', 'messageId', 'devices.userId'])
    .where('devices.workspaceId', '=', workspaceId)
    .where('senderId', 'is not', null)
    // Later roster entries build on these.
    .where('kind', '!=', 'state')
    .where((row) =>
      row.or([isOneOf(source, 'senderId', narrowedIds), isOneOf(source, 'userId', narrowedIds)]),
    )
    .$narrowType<{ senderId: string }>()
    .execute();

  const broadcastKeyOf = ({
    chatId,
    senderId,
    messageId,
  }: (typeof candidates)[0]): string | null =>
    chatId && messageId && addressOf(chatId).type === 'broadcast'
      ? messageKey(senderId, messageId)
      : null;
  const broadcastKeys = new Set(candidates.flatMap((row) => broadcastKeyOf(row) ?? []));
  const targets = await loadBroadcastTargets(source, broadcastKeys);
  const facts = ignoringSuspension(change.after);

  return candidates.filter((row) => {
    const { senderId, userId, kind } = row;
    if (senderId === userId) return false;
    const broadcastKey = broadcastKeyOf(row);
    if (broadcastKey) return !broadcastReaches(facts, senderId, userId, targets.get(broadcastKey));
    if (reaches(facts, senderId, userId)) return false;
    const followsBroadcasts = kind === 'control' || kind === 'notice';
    return !(
      followsBroadcasts &&
      (broadcastReaches(facts, senderId, userId) || broadcastReaches(facts, userId, senderId))
    );
  });
}

export async function dropWalledMail(
  write: Write,
  routing: Routing,
  change: OrganisationChange,
): Promise<void> {
  if (change.narrowedIds.size === 0) return;
  await openParcels(write);
  await trimReceipts(write, change.after);
  const walled = await findWalledMail(write, change);
  // In the key's order, so that each round reads only its own stretch of the mailboxes.
  walled.sort((a, b) => a.deviceId.localeCompare(b.deviceId) || a.seq - b.seq);
  for (let start = 0; start < walled.length; start += ROWS_PER_ROUND) {
    const rows = walled.slice(start, start + ROWS_PER_ROUND);
    const deviceIds = new Set(rows.map(({ deviceId }) => deviceId));
    const places = rows.map(({ deviceId, seq }) => `${deviceId}${seq}`);
    const seqs = rows.map(({ seq }) => seq);
    const filter: MailFilter = (row) =>
      row.and([
        isOneOf(write, 'deviceId', deviceIds),
        row.between('seq', Math.min(...seqs), Math.max(...seqs)),
        isOneOf(write, sql`"deviceId" || seq`, places),
      ]);
    await dropSomeMail(write, routing, filter, 'no_reach');
  }
}
