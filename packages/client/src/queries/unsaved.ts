/** Messages on their way to the disk, which a thread shows as sending without waiting for it. */
import { Emitter } from '../observable.ts';
import type { MessageJob } from '../outbox/jobs.ts';

export interface UnsavedMessage extends Pick<MessageJob, 'chatId' | 'content' | 'queuedAt'> {
  id: string;
}

export class Unsaved {
  /** With the chat's id. */
  readonly changes = new Emitter<string>();
  readonly #messages = new Set<UnsavedMessage>();

  /** Newest first. */
  in(chatId: string): UnsavedMessage[] {
    return [...this.#messages].filter((message) => message.chatId === chatId).reverse();
  }

  /** Once `save` has ended the message is in the outbox, or its writer has the error. */
  async showDuring(message: UnsavedMessage, save: () => Promise<void>): Promise<void> {
    this.#messages.add(message);
    this.changes.emit(message.chatId);
    try {
      await save();
    } finally {
      this.#messages.delete(message);
      this.changes.emit(message.chatId);
    }
  }
}
