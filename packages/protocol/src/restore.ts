/** How devices hand a restored server what its backup lacked. Each call is safe to repeat. */
import { z } from 'zod';
import { groupChatId } from './chatId.ts';
import { emptyReply, endpoint } from './endpoint.ts';
import { envelope, nothing, socketRequest } from './frames.ts';
import { MAX_CHAIN_ENTRIES } from './limits/accounts.ts';
import { MAX_RESTORED_CHAIN_BYTES, RESTORED_ITEMS_PER_FRAME } from './limits/restore.ts';
import { messageHeader, order, rosterEntry } from './mail.ts';
import { deviceChain, jsonChain, revocation } from './people.ts';
import { id, instant } from './values.ts';

export const getRecovery = endpoint({
  method: 'GET',
  path: '/recovery',
  summary: 'When the backup was made, for as long as devices may hand back what it lacked',
  response: z.object({ backedUpAt: instant.nullable() }),
});

/** The calling device must be live in it. That makes active a device linked after the backup. */
export const restoreChain = endpoint({
  method: 'PUT',
  path: '/recovery/chain',
  summary: "Bring this account's devices and revocations up to date after a restore",
  body: z.object({
    chain: jsonChain,
    revoked: z.array(revocation).max(MAX_CHAIN_ENTRIES),
  }),
  response: emptyReply,
});

const sealedNote = z.string().max(MAX_RESTORED_CHAIN_BYTES);

/** Only the server can read it. It replaces an earlier note with the same `id`. */
const revocationNote = z.object({
  id,
  /** Rises with each note, and is never less than the time at which it was written. */
  sequence: instant,
  sealed: sealedNote,
});
export type RevocationNote = z.output<typeof revocationNote>;

export const listRevocationNotes = endpoint({
  method: 'GET',
  path: '/recovery/revocations',
  summary: 'The next sealed notes of what was revoked, for an admin’s device to keep',
  query: z.object({ after: z.coerce.number().int().nonnegative() }),
  response: z.object({ notes: z.array(revocationNote).max(RESTORED_ITEMS_PER_FRAME) }),
});

/** Oldest first. It is open during the hold, and each note counts once. */
export const returnRevocationNotes = endpoint({
  method: 'PUT',
  path: '/recovery/revocations',
  summary: 'Have a restored server revoke again what it had revoked since the backup',
  body: z.object({ sealed: z.array(sealedNote).max(RESTORED_ITEMS_PER_FRAME) }),
  response: emptyReply,
});

export const loggedRoster = z.object({ entry: rosterEntry, authorChain: deviceChain });
export type LoggedRoster = z.output<typeof loggedRoster>;

/**
 * A group's entries since the backup, oldest first. The server takes those that follow its own. An
 * empty list says that there are no more, which lets it replace managers who have been removed.
 */
export const restoreRosters = socketRequest({
  event: 'recovery.rosters',
  fields: z.object({
    chatId: groupChatId,
    entries: z.array(loggedRoster).max(RESTORED_ITEMS_PER_FRAME),
  }),
  result: nothing,
});

/** A message from before the restore, under the present roster and with its first stamp. */
export const restoreMessage = socketRequest({
  event: 'recovery.message',
  fields: z.object({
    header: messageHeader,
    sentAt: instant,
    order,
    envelopes: z.array(envelope).max(RESTORED_ITEMS_PER_FRAME),
  }),
  result: nothing,
});
