/** Builds and stores the rows of `mail`. */
import type { Envelope } from '@bulkhead/protocol/frames';
import { bulkInsert } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import { packFrame } from '../socket/packFrame.ts';
import type { MailRow, SealedItem } from './tables.ts';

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
export const WIDE_FAN_OUT = 32;

export async function insertMail(write: Write, rows: readonly MailRow[]): Promise<void> {
  const mixed: MailRow[] = [];
  for (const copies of Map.groupBy(rows, ({ seq }) => seq).values()) {
    if (copies.length < WIDE_FAN_OUT) mixed.push(...copies);
    else await insertCopies(write, copies);
  }
  await insertMixed(write, mixed);
}

export const queuedAt = (seq: number): number => Math.floor(seq / 1000);

/** Names a row's message in one value, since fetching a column costs as much as deleting a row. */
export const MESSAGE_LABEL = `case when kind = 'message' then "senderId" || ' ' || "chatId" || ' ' || "messageId" end`;

const NO_BYTES = new Uint8Array();
const MESSAGEPACK_BIN16 = 0xc5;

/** Packed once for all devices, with an empty ciphertext last, whose two bytes are cut off. */
export const packFields = (item: object, seq: number): Uint8Array =>
  packFrame({ ...item, seq, at: queuedAt(seq), ciphertext: NO_BYTES }).subarray(0, -2);

export function sealedRows(item: SealedItem, envelopes: readonly Envelope[]): MailRow[] {
  const { workspaceId, seq, kind, senderId, chatId, messageId, dropAt, fields } = item;
  return envelopes.map(([deviceId, ciphertext]) => {
    const frame = Buffer.allocUnsafe(fields.length + 3 + ciphertext.length);
    frame.set(fields);
    frame[fields.length] = MESSAGEPACK_BIN16;
    frame.writeUInt16BE(ciphertext.length, fields.length + 1);
    frame.set(ciphertext, fields.length + 3);
    return { workspaceId, deviceId, seq, kind, senderId, chatId, messageId, dropAt, frame };
  });
}
