import { ENVELOPE_LIFETIME_MS, MAX_CIPHERTEXT_BYTES } from './messages.ts';

/** What fits a ciphertext once the handshake header, the tag and a byte of padding are added. */
export const MAX_PLAINTEXT_BYTES = MAX_CIPHERTEXT_BYTES - 2048 - 1;

/** Keys that one message may make us derive in one chain before it has been authenticated. */
export const MAX_SKIP = 2000;
/** Keys kept for one peer device's late messages. The oldest go first. */
export const MAX_SKIPPED_KEYS = 1000;
/** After this long the server no longer holds the envelope that the key would open. */
export const SKIPPED_KEY_LIFETIME_MS = ENVELOPE_LIFETIME_MS;
/** Dropped envelopes remembered until the ratchet reaches their keys. */
export const MAX_FORGOTTEN_KEYS = 1000;
/** Sessions with one peer device, the current one included. */
export const MAX_SESSIONS_PER_DEVICE = 6;
/** Finished receiving chains remembered, to tell a duplicate from a forgery. */
export const MAX_PAST_CHAINS = 4;
/** Sessions that one peer device may start on the fallback prekeys that we still hold. */
export const MAX_REMEMBERED_HANDSHAKES = 256;
/** Unanswered messages after which a silent reader sends an empty reply, to turn the ratchet. */
export const ONE_WAY_RUN_MESSAGES = 100;
