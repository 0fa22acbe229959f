/** What travels inside a ciphertext. The server never reads these. */
import { z } from 'zod';
import { chatId } from './chatId.ts';
import { pack } from './framing.ts';
import { MAX_FILE_LABEL_CHARACTERS } from './limits/files.ts';
import { MAX_MESSAGE_CHARACTERS, MAX_TITLE_CHARACTERS } from './limits/messages.ts';
import { order, type MessageHeader } from './mail.ts';
import { binary, HASH_BYTES, id, instant } from './values.ts';

/**
 * Not `WIRE_VERSION`: mail waits on the server through an upgrade, and would stop decrypting if a
 * change to the socket changed its associated data.
 */
const PAYLOAD_VERSION = 1;

export const characterCount = (text: string): number => Array.from(text).length;

const textOfAtMost = (characters: number): z.ZodString =>
  z.string().refine((text) => text.length <= characters || characterCount(text) <= characters);

export const messageText = textOfAtMost(MAX_MESSAGE_CHARACTERS);
export const chatTitle = textOfAtMost(MAX_TITLE_CHARACTERS).trim().min(1);

/** Message ids are unique only per sender. A quote holds this and never the quoted text. */
export const messageReference = z.object({ senderId: id, messageId: id });
export type MessageReference = z.output<typeof messageReference>;

export const attachmentPointer = z.object({
  storageKey: id,
  fileKey: binary(32),
  name: z.string().min(1).max(MAX_FILE_LABEL_CHARACTERS),
  mimeType: z.string().max(MAX_FILE_LABEL_CHARACTERS),
  sizeBytes: z.int().nonnegative(),
  sha256: binary(HASH_BYTES),
  width: z.int().positive().optional(),
  height: z.int().positive().optional(),
});
export type AttachmentPointer = z.output<typeof attachmentPointer>;

/** The later `setAt` wins, so a title that travels late cannot undo a rename. */
export const datedTitle = z.object({ text: chatTitle, setAt: instant });
export type DatedTitle = z.output<typeof datedTitle>;

export const messagePayload = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('text'),
    text: messageText,
    replyTo: messageReference.optional(),
    attachment: attachmentPointer.optional(),
    /** From a group's manager, so that a member who was suspended through a rename catches up. */
    title: datedTitle.optional(),
  }),
  z.object({ type: z.literal('title'), title: datedTitle }),
  /** The sender's device noticed a screenshot or recording that it could not block. */
  z.object({ type: z.literal('capture') }),
]);
export type MessagePayload = z.output<typeof messagePayload>;

/** Other people may send `empty` and `capture`. The rest keep my own devices in step. */
export const controlPayload = z.discriminatedUnion('type', [
  z.object({ type: z.literal('empty') }),
  /** From a channel's reader to its broadcaster. It names nothing, so it can carry no words back. */
  z.object({ type: z.literal('capture') }),
  z.object({ type: z.literal('read'), chatId, order }),
  z.object({
    type: z.literal('trust'),
    userId: id,
    identityKey: binary(32),
    verified: z.boolean(),
  }),
]);
export type ControlPayload = z.output<typeof controlPayload>;

export interface Origin {
  workspaceId: string;
  userId: string;
  deviceId: string;
}

/** Associated data. `purpose` keeps a ciphertext of one kind from passing for another. */
export const associatedData = (
  origin: Origin,
  purpose: 'message' | 'control' | 'handover' | 'call',
  ...context: unknown[]
): Uint8Array =>
  pack([PAYLOAD_VERSION, purpose, origin.workspaceId, origin.userId, origin.deviceId, ...context]);

export const messageAssociatedData = (origin: Origin, header: MessageHeader): Uint8Array =>
  associatedData(
    origin,
    'message',
    header.chatId,
    header.messageId,
    header.kind,
    header.rosterHash,
    header.senderHead,
    header.retentionSeconds,
  );
