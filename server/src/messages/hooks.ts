/** Where other features, such as attachments, follow a message's life. Each hook runs in its write. */
import type { Write } from '../database/write.ts';

export interface MessageName {
  chatId: string;
  senderId: string;
  messageId: string;
}

export interface AttachedMessage extends MessageName {
  attachmentIds: readonly string[];
  /** Everyone who was sent it, the sender included. */
  recipientIds: readonly string[];
  expiresAt: number | null;
}

export interface MessageHooks {
  /**
   * The last check on a send that names attachments, and not repeated for a retry. It shares its
   * job with other sends, so it must throw any `Refusal` before it changes anything.
   */
  attached: ((write: Write, message: AttachedMessage) => Promise<void>)[];
  /** After a deletion was allowed. The server may have no record of the message, so match all three ids. */
  deleted: ((write: Write, message: MessageName) => Promise<void>)[];
}
