/** Puts mail into mailboxes. What a job posts is stored all together, as its last step. */
import type { Envelope } from '@bulkhead/protocol/frames';
import { ENVELOPE_LIFETIME_MS } from '@bulkhead/protocol/limits/messages';
import type { Mail, MailItem } from '@bulkhead/protocol/mail';
import { topic } from '../cluster/bus.ts';
import type { Write } from '../database/write.ts';
import { packFrame } from '../socket/packFrame.ts';
import { insertParcels, sortIntoParcels, wrap } from './parcels.ts';
import { insertMail, packFields, queuedAt, sealedRows } from './rows.ts';
import type { MailKind, MailRow, ParcelRow, SealedItem } from './tables.ts';

export interface Posting {
  workspaceId: string;
  /** The workspace's sequence before and after the job. */
  from: number;
  to: number;
  rows: MailRow[];
  /** By place. The rows in these are stored no other way. */
  parcelled: Map<number, ParcelRow>;
}

export const MAIL_POSTED = topic<Posting>('mail.posted', 'this process');
export const MAIL_WAITING = topic<string[]>('mail.waiting', 'other processes');

type Sealed = Mail<'message.send' | 'control.send'>;
type Unqueued<Item> = Item extends unknown ? Omit<Item, 'seq' | 'at' | 'ciphertext'> : never;
export type Notice = Unqueued<Exclude<MailItem, Sealed>>;

const postings = new WeakMap<Write, Posting>();

function postingOf(write: Write): Posting {
  const open = postings.get(write);
  if (open) return open;
  const { workspaceId, counters } = write;
  const posting: Posting = {
    workspaceId,
    from: counters.sequence,
    to: 0,
    rows: [],
    parcelled: new Map(),
  };
  postings.set(write, posting);
  write.defer(async () => {
    // The quick collections keep a weak map's values, which would carry every frame into old age.
    postings.delete(write);
    posting.to = counters.sequence;
    await insertParcels(write, [...posting.parcelled.values()]);
    await insertMail(
      write,
      posting.rows.filter(({ seq }) => !posting.parcelled.has(seq)),
    );
    write.publish(MAIL_POSTED, posting);
    const deviceIds = new Set(posting.rows.map(({ deviceId }) => deviceId));
    if (deviceIds.size > 0) write.publish(MAIL_WAITING, [...deviceIds]);
  });
  return posting;
}

/**
 * The next place in the workspace's order. Following the clock in microseconds keeps it rising
 * across a restore, and keeps its gaps from telling anyone how busy their colleagues are.
 */
export function nextPlace(write: Write): number {
  postingOf(write);
  write.counters.sequence = Math.max(write.counters.sequence + 1, Math.floor(write.now * 1000));
  return write.counters.sequence;
}

function kindOf(notice: Notice): MailKind {
  if (notice.event === 'message.ack') return notice.state;
  return notice.event.startsWith('message.') ? 'notice' : 'state';
}

function reporterOf(notice: Notice): string | null {
  if (notice.event === 'message.undecryptable') return notice.userId;
  if (notice.event !== 'message.ack' || notice.userIds.length > 1) return null;
  return notice.userIds[0] ?? null;
}

/** The same item to each of `deviceIds`, which must be distinct. */
export function post(
  write: Write,
  deviceIds: readonly string[],
  notice: Notice,
  senderId = reporterOf(notice),
): void {
  if (deviceIds.length === 0) return;
  const { workspaceId } = write;
  const seq = nextPlace(write);
  const frame = packFrame({ ...notice, seq, at: queuedAt(seq) });
  const kind = kindOf(notice);
  const waits = kind === 'state' || notice.event === 'message.delete';
  const dropAt = waits ? null : write.now + ENVELOPE_LIFETIME_MS;
  const { rows } = postingOf(write);
  for (const deviceId of deviceIds) {
    rows.push({
      workspaceId,
      deviceId,
      seq,
      kind,
      senderId,
      chatId: null,
      messageId: null,
      dropAt,
      frame,
    });
  }
}

/** Each device's own ciphertext behind the same fields. */
export function postEnvelopes(
  write: Write,
  envelopes: Iterable<Envelope>,
  item: Unqueued<Sealed>,
  dropAt: number | null,
): SealedItem {
  const { workspaceId } = write;
  const seq = nextPlace(write);
  const { senderId } = item;
  const header = item.event === 'message.send' ? item.header : undefined;
  const { kind = 'control', chatId = null, messageId = null } = header ?? {};
  const fields = packFields(item, seq);
  const sealed: SealedItem = {
    workspaceId,
    seq,
    kind,
    senderId,
    chatId,
    messageId,
    dropAt,
    fields,
  };
  const { rows } = postingOf(write);
  for (const row of sealedRows(sealed, [...envelopes])) rows.push(row);
  return sealed;
}

/** The same, with the copies for listening devices in parcels. These cannot be taken back. */
export function postMessage(
  write: Write,
  envelopes: readonly Envelope[],
  item: Unqueued<Mail<'message.send'>>,
  dropAt: number | null,
  isListening: (deviceId: string) => boolean,
): void {
  // A title must be seen by the check that a device has caught up, which reads only rows.
  const { parcels, loose } =
    item.header.kind === 'message'
      ? sortIntoParcels(envelopes, isListening)
      : { parcels: [], loose: envelopes };
  if (loose.length > 0) postEnvelopes(write, loose, item, dropAt);
  for (const copies of parcels) {
    const sealed = postEnvelopes(write, copies, item, dropAt);
    postingOf(write).parcelled.set(sealed.seq, wrap(sealed, copies));
  }
}

/** Takes back what this job has posted to a device. */
export function unpost(write: Write, deviceId: string): void {
  const posting = postings.get(write);
  if (posting) posting.rows = posting.rows.filter((row) => row.deviceId !== deviceId);
}
