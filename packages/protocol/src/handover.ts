/**
 * What an approving device passes to a new one: what it has pinned, and no history. The two may run
 * different releases or different clients, so this owes nothing to how either stores it.
 */
import { z } from 'zod';
import { chatId } from './chatId.ts';
import { MAX_CHAIN_ENTRIES, MAX_HANDOVER_BYTES } from './limits/accounts.ts';
import { ciphertext, frozenReason, order, rosterEntry } from './mail.ts';
import { datedTitle } from './payloads.ts';
import { personKeys } from './people.ts';
import { retentionSeconds } from './retention.ts';
import { binary, HASH_BYTES, id, instant } from './values.ts';

const publicKey = binary(32);

/** What verifying a device chain leaves behind. */
const pinnedChain = z.object({
  identityKey: publicKey,
  hashes: z.array(binary(HASH_BYTES)).min(1).max(MAX_CHAIN_ENTRIES),
  devices: z.array(
    z.object({
      id,
      signingKey: publicKey,
      agreementKey: publicKey,
      /** Indexes of the entries that added and revoked it. */
      addedAt: z.int(),
      revokedAt: z.int().nullable(),
    }),
  ),
});
export type PinnedChain = z.output<typeof pinnedChain>;

const pinnedPerson = z.object({
  userId: id,
  name: z.string().nullable(),
  chain: pinnedChain.nullable(),
  /** Earlier identities, newest first. */
  formerChains: z.array(pinnedChain),
  revoked: personKeys.shape.revoked,
  deviceIds: personKeys.shape.deviceIds,
  /** The key whose safety number the member compared. It may no longer be this person's. */
  verifiedKey: publicKey.nullable(),
  /** Warnings that still show. */
  keyChanged: z.boolean(),
  devicesRefused: z.boolean(),
});
export type PinnedPerson = z.output<typeof pinnedPerson>;

const knownChat = z.object({
  chatId,
  /** A group's latest accepted entry. */
  roster: rosterEntry.nullable(),
  title: datedTitle.nullable(),
  /** The other person in a direct chat, or a channel's broadcaster. */
  peerName: z.string().nullable(),
  retentionSeconds,
  frozen: frozenReason.nullable(),
  /** Removed by the server because they started a new identity. */
  awaitingReturn: z.array(id),
  /** Warnings that still show. */
  rosterRefused: z.boolean(),
  unvouched: z.boolean(),
  /** Null keeps the chat out of the list. */
  activeAt: instant.nullable(),
  /** The places of the latest timer or standing, of the latest item, and of the latest one read. */
  settingsOrder: order,
  lastOrder: order,
  readOrder: order,
});
export type KnownChat = z.output<typeof knownChat>;

export const handoverContents = z.object({
  people: z.array(pinnedPerson),
  chats: z.array(knownChat),
});
export type HandoverContents = z.output<typeof handoverContents>;

/** The contents are too large for a session's message, so that carries only the key to them. */
export const handoverParcel = z.tuple([ciphertext, binary(1, MAX_HANDOVER_BYTES)]);
