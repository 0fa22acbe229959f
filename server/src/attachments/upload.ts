import { Refusal } from '@bulkhead/protocol/errors';
import { SMALLEST_CHARGE_BYTES, UNATTACHED_LIFETIME_MS } from '@bulkhead/protocol/limits/files';
import type { Write } from '../database/write.ts';
import { confirmCaller } from '../devices/tokens.ts';
import type { Caller } from '../http/access.ts';
import { newId } from '../secrets.ts';
import type { CoreServices } from '../services.ts';
import { dropAttachments, removeBlobs } from './dropping.ts';
import type { FileBody } from './requestBody.ts';

/** Counted before the first byte is read, so that uploads side by side cannot pass the quota. */
async function reserve(
  write: Write,
  caller: Caller,
  sizeBytes: number,
  quotaBytes: number,
): Promise<string> {
  const { db, workspaceId, now } = write;
  const uploaderId = caller.userId;
  await confirmCaller(write, caller);
  const held = await db
    .selectFrom('attachments')
    .select(({ fn }) => [fn.sum('sizeBytes').as('bytes'), fn.countAll().as('files')])
    .where((row) => row.and({ workspaceId, uploaderId }))
    .executeTakeFirstOrThrow();
  const bytes = Number(held.bytes) + sizeBytes;
  if (Math.max(bytes, (Number(held.files) + 1) * SMALLEST_CHARGE_BYTES) > quotaBytes) {
    throw new Refusal('quota_exceeded', 'Your files on the server have reached their limit.');
  }
  const id = newId();
  const dropAt = now + UNATTACHED_LIFETIME_MS;
  await db
    .insertInto('attachments')
    .values({ id, workspaceId, uploaderId, state: 'uploading', sizeBytes, dropAt })
    .execute();
  return id;
}

async function markUploaded({ db, workspaceId }: Write, id: string): Promise<void> {
  const marked = await db
    .updateTable('attachments')
    .set({ state: 'uploaded' })
    .where((row) => row.and({ id, workspaceId, state: 'uploading' }))
    .returning('id')
    .executeTakeFirst();
  if (!marked) throw new Refusal('attachment_gone', 'Upload the file again.');
}

/** Resolves with its id once the blob and its row are both durable. */
export async function storeUpload(
  services: CoreServices,
  caller: Caller,
  { sizeBytes, bytes }: FileBody,
): Promise<string> {
  const { database, blobs, config, background } = services;
  const { workspaceId } = caller;
  const id = await database.write(workspaceId, (write) =>
    reserve(write, caller, sizeBytes, config.attachmentQuotaBytes),
  );
  try {
    await blobs.put(id, sizeBytes, bytes);
    await database.write(workspaceId, (write) => markUploaded(write, id));
    return id;
  } catch (error) {
    // The blob goes first: on a full disk nothing else can be written until it has.
    background.add(
      blobs
        .remove(id)
        .finally(() =>
          database.write(workspaceId, (write) =>
            dropAttachments(write, (row) => row('id', '=', id)),
          ),
        )
        .then(() => removeBlobs(services, workspaceId, [id])),
    );
    throw error;
  }
}
