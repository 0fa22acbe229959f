/**
 * What devices say to each other about a call, inside their pairwise session and bound to its id.
 * The starter makes up a secret that only guests are ever told, so knowing it proves that a
 * participant invited you. The server's roster can take a guest away and can never add one.
 */
import { z } from 'zod';
import { chatId } from './chatId.ts';
import { MAX_CALL_GUESTS } from './limits/calls.ts';
import { MAX_LINK_SIGNAL_LENGTH } from './limits/media.ts';
import { binary, id } from './values.ts';

export const callSignal = z.discriminatedUnion('type', [
  /** Asks a participant for a `welcome`. The challenge is new for each stay on each device. */
  z.object({ type: z.literal('knock'), challenge: id, stay: z.int() }),
  /** The invitation itself. Only a fresh one has the challenge, so a stale one rings nothing. */
  z.object({
    type: z.literal('welcome'),
    challenge: id,
    secret: id,
    chatId: chatId.nullable(),
    guestIds: z.array(id).max(MAX_CALL_GUESTS),
    /** The keys that the chat's roster gives to those guests who are in it. */
    identities: z.array(z.object({ userId: id, identityKey: binary(32) })).max(MAX_CALL_GUESTS),
    /** The sender keeps a silent link ready while the knocking device rings. */
    linked: z.boolean(),
  }),
  /** A session description, with its certificate's fingerprint, or candidates. */
  z.object({
    type: z.literal('link'),
    secret: id,
    fromStay: z.int(),
    toStay: z.int(),
    body: z.string().max(MAX_LINK_SIGNAL_LENGTH),
  }),
  /** Says nothing. It opens a new pairwise session in place of one that has stopped working. */
  z.object({ type: z.literal('repair') }),
]);
export type CallSignal = z.output<typeof callSignal>;
