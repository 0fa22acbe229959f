/** Puts mail into mailboxes. What a job posts is stored all together, as its last step. */
import type { Envelope } from '@bulkhead/protocol/frames';
import { pack } from '@bulkhead/protocol/framing';
import { ENVELOPE_LIFETIME_MS } from '@bulkhead/protocol/limits/messages';
import type { Mail, MailItem } from '@bulkhead/protocol/mail';
import { topic } from '../cluster/bus.ts';
import { bulkInsert } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import type { MailKind, MailRow } from './tables.ts';

export interface Posting {
  workspaceId: string;
  /** The workspace's sequence before and after the job. */
  from: number;
  to: number;
  rows: MailRow[];
}

export const MAIL_POSTED = topic<Posting>('mail.posted', 'this process');
export const MAIL_WAITING = topic<string[]>('mail.waiting', 'other processes');

type Sealed = Mail<'message.send' | 'control.send'>;
type Unqueued<Item> = Item extends unknown ? Omit<Item, 'seq' | 'at' | 'ciphertext'> : never;
export type Notice = Unqueued<Exclude<MailItem, Sealed>>;

const COLUMNS = {
  workspaceId: 'text',
  deviceId: 'text',
  seq: 'bigint',
  kind: 'text',
  senderId: 'text',
  chatId: 'text',
  messageId: 'text',
  dropAt: 'bigint',
  frame: 'bytea',
} as const;
const insertMixed = bulkInsert('mail', COLUMNS, { shared: ['workspaceId'] });
const insertCopies = bulkInsert('mail', COLUMNS, {
  shared: ['workspaceId', 'seq', 'kind', 'senderId', 'chatId', 'messageId', 'dropAt'],
});
/** From here on, an item's copies are cheaper in a statement of their own. */
const WIDE_FAN_OUT = 32;

async function insertMail(write: Write, rows: readonly MailRow[]): Promise<void> {
  const mixed: MailRow[] = [];
  for (const copies of Map.groupBy(rows, ({ seq }) => seq).values()) {
    if (copies.length < WIDE_FAN_OUT) mixed.push(...copies);
    else await insertCopies(write, copies);
  }
  await insertMixed(write, mixed);
}

const postings = new WeakMap<Write, Posting>();

function postingOf(write: Write): Posting {
  const open = postings.get(write);
  if (open) return open;
  const { workspaceId, counters } = write;
  const posting: Posting = { workspaceId, from: counters.sequence, to: 0, rows: [] };
  postings.set(write, posting);
  write.defer(async () => {
    posting.to = counters.sequence;
    await insertMail(write, posting.rows);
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

const queuedAt = (seq: number): number => Math.floor(seq / 1000);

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
export function post(write: Write, deviceIds: readonly string[], notice: Notice): void {
  if (deviceIds.length === 0) return;
  const { workspaceId } = write;
  const seq = nextPlace(write);
  const frame = pack({ ...notice, seq, at: queuedAt(seq) });
  const kind = kindOf(notice);
  const senderId = reporterOf(notice);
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

const NO_BYTES = new Uint8Array();
const MESSAGEPACK_BIN16 = 0xc5;

/**
 * Each device's own ciphertext behind the same fields. Those are packed once, with an empty
 * ciphertext last, whose two bytes are then replaced.
 */
export function postEnvelopes(
  write: Write,
  envelopes: Iterable<Envelope>,
  item: Unqueued<Sealed>,
  dropAt: number | null,
): void {
  const { workspaceId } = write;
  const seq = nextPlace(write);
  const fields = pack({ ...item, seq, at: queuedAt(seq), ciphertext: NO_BYTES }).subarray(0, -2);
  const { senderId } = item;
  const header = item.event === 'message.send' ? item.header : undefined;
  const { kind = 'control', chatId = null, messageId = null } = header ?? {};
  const { rows } = postingOf(write);
  for (const [deviceId, ciphertext] of envelopes) {
    const frame = Buffer.allocUnsafe(fields.length + 3 + ciphertext.length);
    frame.set(fields);
    frame[fields.length] = MESSAGEPACK_BIN16;
    frame.writeUInt16BE(ciphertext.length, fields.length + 1);
    frame.set(ciphertext, fields.length + 3);
    rows.push({ workspaceId, deviceId, seq, kind, senderId, chatId, messageId, dropAt, frame });
  }
}

/** Takes back what this job has posted to a device. */
export function unpost(write: Write, deviceId: string): void {
  const posting = postings.get(write);
  if (posting) posting.rows = posting.rows.filter((row) => row.deviceId !== deviceId);
}
