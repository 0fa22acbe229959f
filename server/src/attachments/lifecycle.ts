/** How an attachment follows its message, the walls around it and the people it names. */
import { directPeerOf } from '@bulkhead/protocol/chatId';
import { Refusal } from '@bulkhead/protocol/errors';
import { ENVELOPE_LIFETIME_MS } from '@bulkhead/protocol/limits/messages';
import { maySitTogether } from '@bulkhead/protocol/reach';
import { sql } from 'kysely';
import { isOneOf } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import type { AttachedMessage } from '../messages/hooks.ts';
import type { CoreServices } from '../services.ts';
import type { OrganisationChange } from '../walls/change.ts';
import { isErased } from '../walls/edits.ts';
import type { Organisation } from '../walls/organisation.ts';
import { dropAttachments, removeBlobs } from './dropping.ts';

/** Under metadata mode none the server forgets a message, and so who may read its file. */
const forgetTime = ({ policy }: Organisation, now: number): number | null =>
  policy.metadataMode === 'none' ? now + ENVELOPE_LIFETIME_MS : null;

async function attach(
  { db, workspaceId, now }: Write,
  organisation: Organisation,
  message: AttachedMessage,
): Promise<void> {
  const { senderId, chatId, messageId, recipientIds } = message;
  const dropAt = message.expiresAt ?? forgetTime(organisation, now);
  for (const attachmentId of message.attachmentIds) {
    const claimed = await db
      .updateTable('attachments')
      .set({ state: 'attached', chatId, messageId, dropAt })
      .where((row) =>
        row.and({ id: attachmentId, workspaceId, uploaderId: senderId, state: 'uploaded' }),
      )
      .where('dropAt', '>', now)
      .returning('id')
      .executeTakeFirst();
    if (!claimed) throw new Refusal('attachment_gone', 'Upload the file again.');
    await db
      .insertInto('attachmentReaders')
      .values(recipientIds.map((userId) => ({ attachmentId, workspaceId, userId })))
      .execute();
  }
}

/** For good, so that restoring reach reveals nothing that was missed. */
async function dropWalledReaders(write: Write, change: OrganisationChange): Promise<void> {
  const { narrowedIds, after } = change;
  if (narrowedIds.size === 0) return;
  const readers = write.db
    .selectFrom('attachmentReaders')
    .innerJoin('attachments', 'attachments.id', 'attachmentId')
    .select(['userId', 'uploaderId'])
    .where('attachments.workspaceId', '=', write.workspaceId);
  // As a union each half has an index. With an OR, every file would be read.
  const pairs = await readers
    .where(isOneOf(write, 'userId', narrowedIds))
    .union(readers.where(isOneOf(write, 'uploaderId', narrowedIds)))
    .$narrowType<{ uploaderId: string }>()
    .execute();
  const walled = pairs.filter(
    ({ userId, uploaderId }) => !maySitTogether(after, userId, uploaderId),
  );
  if (walled.length === 0) return;
  const readerIds = new Set(walled.map(({ userId }) => userId));
  const pairKeys = walled.map(({ userId, uploaderId }) => userId + uploaderId);
  const pairKey = sql`"userId" || (select "uploaderId" from attachments where id = "attachmentId")`;
  await write.db
    .deleteFrom('attachmentReaders')
    .where('workspaceId', '=', write.workspaceId)
    .where(isOneOf(write, 'userId', readerIds))
    .where(isOneOf(write, pairKey, pairKeys))
    .execute();
}

/** An erasure takes the person's direct chats, so the other side could never delete these. */
async function dropDirectChatsOf(write: Write, erasedIds: readonly string[]): Promise<void> {
  if (erasedIds.length === 0) return;
  const chats = await write.db
    .selectFrom('attachments')
    .select('chatId')
    .distinct()
    .where('workspaceId', '=', write.workspaceId)
    .where('state', '=', 'attached')
    .$narrowType<{ chatId: string }>()
    .execute();
  const chatIds = chats
    .map(({ chatId }) => chatId)
    .filter((chatId) => erasedIds.some((id) => directPeerOf(chatId, id) !== null));
  await dropAttachments(write, (row) => row.and([isOneOf(write, 'chatId', chatIds)]));
}

async function followChange(write: Write, change: OrganisationChange): Promise<void> {
  const { before, after } = change;
  await dropWalledReaders(write, change);
  // Nobody reaches a removed person, so nobody could download their files again.
  const goneIds = change.people
    .filter(({ after: person }) => person.status === 'removed' || isErased(person))
    .map(({ id }) => id);
  if (goneIds.length > 0) {
    await dropAttachments(write, (row) => row.and([isOneOf(write, 'uploaderId', goneIds)]));
  }
  const erasedIds = change.people.filter((person) => isErased(person.after)).map(({ id }) => id);
  await dropDirectChatsOf(write, erasedIds);

  const dropAt = forgetTime(after, write.now);
  if (dropAt === null || before.policy.metadataMode === after.policy.metadataMode) return;
  await write.db
    .updateTable('attachments')
    .set({ dropAt })
    .where('workspaceId', '=', write.workspaceId)
    .where('dropAt', 'is', null)
    .execute();
}

export function followAttachments(services: CoreServices): void {
  const { walls, messaging, background } = services;
  walls.onChange(followChange);
  messaging.hooks.attached.push(async (write, message) =>
    attach(write, await walls.inWrite(write), message),
  );
  messaging.hooks.deleted.push(async (write, { senderId: uploaderId, chatId, messageId }) => {
    const ids = await dropAttachments(write, (row) => row.and({ uploaderId, messageId, chatId }));
    if (ids.length === 0) return;
    write.afterCommit(() => background.add(removeBlobs(services, write.workspaceId, ids)));
  });
}
