/**
 * A group message's copies for devices that are listening are acknowledged within moments, so they
 * share a row, a parcel, until then. A parcel that lasts is opened into ordinary rows of `mail`.
 * Whatever searches `mail` for envelopes must open the workspace's parcels first.
 */
import type { Envelope } from '@bulkhead/protocol/frames';
import { pack, unpackTrusted } from '@bulkhead/protocol/framing';
import { type DeleteQueryBuilder, type DeleteResult, type SelectQueryBuilder, sql } from 'kysely';
import { bulkInsert, isOneOf } from '../database/bulk.ts';
import type { Queries, Tables } from '../database/schema.ts';
import type { Write } from '../database/write.ts';
import { insertMail, MESSAGE_LABEL, queuedAt, sealedRows } from './rows.ts';
import type { MailRow, ParcelRow, SealedItem } from './tables.ts';

/** Fewer copies are cheaper as rows. */
const FEWEST_COPIES = 8;
/** Bounds what one acknowledgement can cause to be rewritten. */
const MOST_BYTES = 15_000;
/** Every batch of traffic reads the parcels' lists of devices, so none is kept for long. */
const LONGEST_MS = 1000;

export const insertParcels = bulkInsert('parcels', {
  workspaceId: 'text',
  seq: 'bigint',
  kind: 'text',
  senderId: 'text',
  chatId: 'text',
  messageId: 'text',
  dropAt: 'bigint',
  deviceIds: 'text',
  fields: 'bytea',
  ciphertexts: 'bytea',
});

export function sortIntoParcels(
  envelopes: readonly Envelope[],
  isListening: (deviceId: string) => boolean,
): { parcels: Envelope[][]; loose: readonly Envelope[] } {
  if (envelopes.length < FEWEST_COPIES) return { parcels: [], loose: envelopes };
  const parcels: Envelope[][] = [];
  const loose: Envelope[] = [];
  let filling: Envelope[] = [];
  let bytes = 0;
  function close(): void {
    if (filling.length < FEWEST_COPIES) loose.push(...filling);
    else parcels.push(filling);
    filling = [];
    bytes = 0;
  }
  for (const envelope of envelopes) {
    const [deviceId, ciphertext] = envelope;
    if (!isListening(deviceId)) {
      loose.push(envelope);
      continue;
    }
    const size = deviceId.length + ciphertext.length;
    if (bytes + size > MOST_BYTES) close();
    filling.push(envelope);
    bytes += size;
  }
  close();
  return { parcels, loose };
}

export const wrap = (item: SealedItem, envelopes: readonly Envelope[]): ParcelRow => ({
  ...item,
  deviceIds: envelopes.map(([deviceId]) => deviceId).join(' '),
  ciphertexts: pack(envelopes.map(([, ciphertext]) => ciphertext)),
});

function envelopesIn({ deviceIds, ciphertexts }: ParcelRow): Envelope[] {
  const values = unpackTrusted(ciphertexts) as Uint8Array[];
  return deviceIds.split(' ').map((deviceId, index) => [deviceId, values[index]] as Envelope);
}

const removalOf = ({
  db,
  workspaceId,
}: Write): DeleteQueryBuilder<Tables, 'parcels', DeleteResult> =>
  db.deleteFrom('parcels').where('workspaceId', '=', workspaceId);

export async function openParcels(write: Write): Promise<void> {
  const parcels = await removalOf(write).returningAll().execute();
  await insertMail(
    write,
    parcels.flatMap((parcel) => sealedRows(parcel, envelopesIn(parcel))),
  );
}

interface Taken {
  label: string | null;
  deviceIds: string[];
}

/** Removes the copies that these cursors, by device, acknowledge, and opens the old parcels. */
export async function takeFromParcels(
  write: Write,
  cursors: ReadonlyMap<string, number>,
): Promise<Taken[]> {
  const waits = (deviceId: string, seq: number): boolean => (cursors.get(deviceId) ?? 0) < seq;
  const isOld = (seq: number): boolean => Math.abs(write.now - queuedAt(seq)) > LONGEST_MS;
  const parcels = await write.db
    .selectFrom('parcels')
    .select(['seq', 'deviceIds', sql.raw<string | null>(MESSAGE_LABEL).as('label')])
    .where('workspaceId', '=', write.workspaceId)
    .orderBy('seq')
    .execute();

  const taken: Taken[] = [];
  const emptied: number[] = [];
  const changed: number[] = [];
  for (const { seq, label, deviceIds: list } of parcels) {
    const all = list.split(' ');
    const deviceIds = all.filter((deviceId) => !waits(deviceId, seq));
    if (deviceIds.length > 0) taken.push({ label, deviceIds });
    if (deviceIds.length === all.length) emptied.push(seq);
    else if (deviceIds.length > 0 || isOld(seq)) changed.push(seq);
  }
  if (emptied.length > 0) {
    await removalOf(write)
      .where(isOneOf(write, 'seq', emptied))
      .execute();
  }
  if (changed.length === 0) return taken;

  const removed = await removalOf(write)
    .where(isOneOf(write, 'seq', changed))
    .returningAll()
    .execute();
  const rows: MailRow[] = [];
  const smaller: ParcelRow[] = [];
  for (const parcel of removed) {
    const left = envelopesIn(parcel).filter(([deviceId]) => waits(deviceId, parcel.seq));
    if (left.length < FEWEST_COPIES || isOld(parcel.seq)) rows.push(...sealedRows(parcel, left));
    else smaller.push(wrap(parcel, left));
  }
  await insertMail(write, rows);
  await insertParcels(write, smaller);
  return taken;
}

/** The places of the parcels that hold a device's mail. It may name others too. */
export const parcelsFor = (
  db: Queries,
  { workspaceId, deviceId }: Pick<MailRow, 'workspaceId' | 'deviceId'>,
  after: number,
): SelectQueryBuilder<Tables, 'parcels', Pick<ParcelRow, 'seq' | 'dropAt'>> =>
  db
    .selectFrom('parcels')
    .select(['seq', 'dropAt'])
    .where('workspaceId', '=', workspaceId)
    .where('seq', '>', after)
    .where('deviceIds', 'like', `%${deviceId}%`);
