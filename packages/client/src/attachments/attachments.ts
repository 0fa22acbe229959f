/**
 * A file exists on a device only as its encrypted copy: the very bytes that the server stores,
 * under a key that is held in the message alone.
 */
import { encryptedFileSize, KEY_BYTES, randomId } from '@bulkhead/crypto';
import { downloadAttachment, safeFileName, uploadAttachment } from '@bulkhead/protocol/attachments';
import {
  encodeExportOrder,
  EXPORT_HEADER,
  exportDocument,
} from '@bulkhead/protocol/documentSystem';
import { isRefusal, Refusal } from '@bulkhead/protocol/errors';
import { attachmentPointer, type AttachmentPointer } from '@bulkhead/protocol/payloads';
import type { Context } from '../context.ts';
import { Unreachable, UploadFailed } from '../errors.ts';
import { findMessage } from '../history/history.ts';
import { discardedFiles } from '../history/rows.ts';
import type { Observable } from '../observable.ts';
import { findMessageJob, jobs, Withdrawn } from '../outbox/jobs.ts';
import type { Reader } from '../store/table.ts';
import type { Attachment } from '../views.ts';
import { decryptInto, encryptInto, requireAllowedSize } from './cipherStreams.ts';
import type { FileSource } from './files.ts';
import { fileOfJob, localCopies, removeDiscarded, removeOrphans } from './localCopies.ts';
import { TransferCancelled, Transfers, type Progress, type Transfer } from './transfers.ts';

const UNKNOWN_TYPE = 'application/octet-stream';

const readablePointer = attachmentPointer.partial({ storageKey: true });
type Readable = Attachment & Pick<AttachmentPointer, 'fileKey' | 'sha256'>;

const transferOf = ({ localId, sizeBytes }: Attachment): Transfer => ({
  localId,
  sizeBytes: encryptedFileSize(sizeBytes),
});

/** Refuses with `not_found` once the message has expired or been deleted. */
async function attachmentOf(reader: Reader, key: string): Promise<Readable> {
  const { content } = (await findMessageJob(reader, key)) ?? (await findMessage(reader, key)) ?? {};
  if (content?.type !== 'text' || !content.attachment) throw new Refusal('not_found');
  return { ...readablePointer.parse(content.attachment), localId: content.attachment.localId };
}

export class Attachments {
  readonly #context: Context;
  readonly #transfers: Transfers;
  readonly #downloads = new Map<string, Promise<void>>();
  /** Nothing is written until the sweep at launch is over, or it could take a new file for an orphan. */
  readonly #swept: Promise<void>;
  readonly progress: Observable<Progress>;

  constructor(context: Context) {
    const { store, platform, lifetime } = context;
    this.#context = context;
    this.#transfers = new Transfers(context);
    this.progress = this.#transfers.progress;
    this.#swept = removeOrphans(store, platform.files).catch((error) => lifetime.report(error));

    lifetime.own(
      store.onChange(discardedFiles, (changes) => {
        const discarded = [...changes].filter(([, mark]) => mark);
        for (const [localId] of discarded) this.#transfers.cancel(localId);
        if (discarded.length > 0) lifetime.background(removeDiscarded(store, platform.files));
      }),
    );
    lifetime.own(
      store.onChange(jobs, (changes) => {
        for (const [key, job] of changes) {
          const isGone = job?.type === 'message' && job.failure === 'attachment_gone';
          if (isGone) lifetime.background(this.#forgetUpload(key));
        }
      }),
    );
  }

  /** Makes the encrypted copy that `chats.send` takes. Refuses with `file_too_large` before reading. */
  async import(source: FileSource): Promise<Attachment> {
    requireAllowedSize(source.sizeBytes);
    const { primitives, platform, lifetime } = this.#context;
    const localId = randomId(primitives);
    const fileKey = primitives.randomBytes(KEY_BYTES);
    await this.#swept;
    try {
      const digest = await encryptInto(primitives, fileKey, source.read(), (ciphertext) =>
        platform.files.write(localId, ciphertext),
      );
      if (lifetime.ended) throw new TransferCancelled();
      const { mimeType, width, height } = source;
      return {
        localId,
        fileKey,
        ...digest,
        name: safeFileName(source.name),
        mimeType: attachmentPointer.shape.mimeType.safeParse(mimeType).data || UNKNOWN_TYPE,
        ...(width && height ? { width, height } : {}),
      };
    } catch (error) {
      await platform.files.remove(localId);
      throw error;
    }
  }

  /** Fires whenever a message with a file has gone, so that a viewer can look for its own. */
  onRemoval(listener: () => void): () => void {
    return this.#context.store.onChange(discardedFiles, listener);
  }

  /** Called by the outbox. */
  async upload(attachment: Attachment): Promise<AttachmentPointer> {
    const { localId } = attachment;
    await this.#context.store.transact(async (transaction) => {
      const queued = await transaction.range(jobs);
      if (!queued.some(([, job]) => fileOfJob(job) === localId)) throw new Withdrawn();
      transaction.put(localCopies, localId, true);
    });
    try {
      const { storageKey } = await this.#transfers.send(transferOf(attachment), uploadAttachment);
      return attachmentPointer.parse({ ...attachment, storageKey });
    } catch (error) {
      if (error instanceof TransferCancelled) throw new Withdrawn();
      // The outbox would repeat these unasked, and a large file costs the member each time.
      const brokeOff = error instanceof Unreachable || isRefusal(error, 'internal', 'unavailable');
      throw brokeOff ? new UploadFailed() : error;
    }
  }

  /** Stops a download. `chats.discard` is what cancels an upload. */
  cancel({ localId }: Attachment): void {
    if (this.#downloads.has(localId)) this.#transfers.cancel(localId);
  }

  /** The file of the message with this key, decrypted into memory. It is downloaded only once. */
  async read(key: string): Promise<Uint8Array> {
    const attachment = await this.#fetch(key);
    const bytes = new Uint8Array(attachment.sizeBytes);
    await this.#decrypt(attachment, (piece, offset) => bytes.set(piece, offset));
    return bytes;
  }

  /** Downloads and checks the file, without holding it in memory. */
  async verify(key: string): Promise<void> {
    await this.#decrypt(await this.#fetch(key), () => undefined);
  }

  /** Refuses with `export_blocked`. Ask before a file leaves the app by any road. */
  requireExportAllowed(): void {
    if (!this.#context.membership.get().policy.allowExport) throw new Refusal('export_blocked');
  }

  /**
   * Resolves with the file's path there. The server is given the encrypted copy and its key, so
   * that no readable copy is ever on this device's disk or in a proxy's buffer.
   */
  async saveToDocumentSystem(key: string, chatName: string): Promise<string> {
    this.requireExportAllowed();
    await this.verify(key);
    const attachment = await attachmentOf(this.#context.store, key);
    const headers = { [EXPORT_HEADER]: encodeExportOrder({ ...attachment, chatName }) };
    return (await this.#transfers.send(transferOf(attachment), exportDocument, headers)).path;
  }

  async #fetch(key: string): Promise<Readable> {
    const { store } = this.#context;
    await this.#swept;
    const attachment = await attachmentOf(store, key);
    const { localId, storageKey, sizeBytes } = attachment;
    requireAllowedSize(sizeBytes);
    if (storageKey === undefined) return attachment;
    const download =
      this.#downloads.get(localId) ??
      this.#download(key, transferOf(attachment), storageKey).finally(() =>
        this.#downloads.delete(localId),
      );
    this.#downloads.set(localId, download);
    await download;
    return attachment;
  }

  async #download(key: string, transfer: Transfer, storageKey: string): Promise<void> {
    const { store, platform } = this.#context;
    if (await store.get(localCopies, transfer.localId)) return;
    try {
      await this.#transfers.receive(transfer, downloadAttachment.path.replace(':id', storageKey));
      await store.transact(async (transaction) => {
        await attachmentOf(transaction, key);
        transaction.put(localCopies, transfer.localId, true);
      });
    } catch (error) {
      await platform.files.remove(transfer.localId);
      throw error;
    }
  }

  async #decrypt(
    attachment: Readable,
    take: (piece: Uint8Array, offset: number) => void,
  ): Promise<void> {
    const { primitives, platform, store } = this.#context;
    try {
      await decryptInto(primitives, attachment, platform.files.read(attachment.localId), take);
    } catch (error) {
      // The next try fetches it again, in case only this copy is bad or missing.
      await store.transact((transaction) => transaction.delete(localCopies, attachment.localId));
      throw error;
    }
  }

  /** The server swept an upload whose message was held up, so a retry has to upload it again. */
  #forgetUpload(key: string): Promise<void> {
    return this.#context.store.transact(async (transaction) => {
      const job = await findMessageJob(transaction, key);
      if (job?.content.type !== 'text' || !job.content.attachment?.storageKey) return;
      const { storageKey, ...attachment } = job.content.attachment;
      transaction.put(jobs, key, { ...job, content: { ...job.content, attachment } });
    });
  }
}
