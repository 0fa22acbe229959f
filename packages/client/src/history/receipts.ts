/** How far my own messages have got. A group message is as far as its least advanced recipient. */
import type { UndeliveredReason } from '@bulkhead/protocol/mail';
import { table, type Reader } from '../store/table.ts';
import type { Transaction } from '../store/transaction.ts';
import { messages, placeOf, type Delivery, type MessageRow } from './rows.ts';

export type Progress = 'delivered' | 'read' | UndeliveredReason;

/**
 * By message key, then person. Apart from the message, because a receipt can overtake the reply to
 * its own send, and so that a large group's receipts do not redraw the thread one by one.
 */
export const receipts = table<Record<string, Progress>>('receipts');

const hasArrived = (progress: Progress | undefined): progress is 'delivered' | 'read' =>
  progress === 'delivered' || progress === 'read';

function deliveryOf(recipients: number, byPerson: Record<string, Progress> = {}): Delivery {
  const all = Object.entries(byPerson);
  const undelivered = all.flatMap(([userId, progress]) =>
    hasArrived(progress) ? [] : [{ userId, reason: progress }],
  );
  const expected = Math.max(1, recipients - undelivered.length);
  const read = all.filter(([, progress]) => progress === 'read').length;
  const arrived = all.length - undelivered.length;
  const state = read >= expected ? 'read' : arrived >= expected ? 'delivered' : 'sent';
  return { state, recipients, undelivered };
}

export async function deliverySoFar(
  reader: Reader,
  key: string,
  recipients: number,
): Promise<Delivery> {
  return deliveryOf(recipients, await reader.get(receipts, key));
}

/** `row` is undefined while the message is still in the outbox. */
export async function recordProgress(
  transaction: Transaction,
  key: string,
  row: MessageRow | undefined,
  userIds: readonly string[],
  progress: Progress,
): Promise<void> {
  if (row?.delivery?.state === 'read') return;
  const byPerson = { ...(await transaction.get(receipts, key)) };
  for (const userId of userIds) {
    if (progress === 'read' || !hasArrived(byPerson[userId])) byPerson[userId] = progress;
  }
  transaction.put(receipts, key, byPerson);
  if (!row?.delivery) return;

  const delivery = deliveryOf(row.delivery.recipients, byPerson);
  const unchanged =
    delivery.state === row.delivery.state &&
    delivery.undelivered.length === row.delivery.undelivered.length;
  if (!unchanged) transaction.put(messages, placeOf(row), { ...row, delivery });
  if (delivery.state === 'read') transaction.delete(receipts, key);
}
