import { HOUR_MS, KIB, MIB, MINUTE_MS } from './units.ts';

/** Writes waiting in one workspace on one node, past which the server answers `unavailable`. */
export const MAX_QUEUED_WRITES = 20_000;

/** Sockets on one node that have not yet been admitted, and how long each has to say `hello`. */
export const MAX_UNGREETED_SOCKETS = 20_000;
export const HELLO_TIMEOUT_MS = 10_000;
/** Of those, from one network address. An office of 5,000 can reconnect at once. */
export const MAX_UNGREETED_SOCKETS_PER_ADDRESS = 6000;
/** What a socket may send before it has been admitted. */
export const MAX_UNGREETED_BYTES = 16 * KIB;
/** The rest wait their turn, so that a wave of reconnections does not hold up messages. */
export const MAX_CONCURRENT_HELLOS = 24;
/** Per device, across the cluster. It also bounds how often a device gets a fresh frame budget. */
export const HELLO_ALLOWANCE = { limit: 120, windowMs: MINUTE_MS };

/** A frame costs one unit, as does every `FRAME_UNIT_BYTES` and every `FRAME_UNIT_VALUES`. */
export const FRAME_BURST_UNITS = 12_000;
export const FRAME_UNITS_PER_SECOND = 2000;
export const FRAME_UNIT_BYTES = 8 * KIB;
export const FRAME_UNIT_VALUES = 128;
/** Once over its budget, a connection has every request refused for this long. */
export const FRAME_PENALTY_MS = 1000;
/** Past either of these, the server stops reading a socket until it has answered some. */
export const MAX_UNANSWERED_REQUESTS = 256;
export const MAX_UNANSWERED_BYTES = 2 * MIB;
/** Past this much in progress, a connection's next request waits, so that others get between. */
export const MAX_RUNNING_BYTES = 64 * KIB;

/** Mail that a device may have been sent without acknowledging it. */
export const MAIL_WINDOW_ITEMS = 1000;
export const MAIL_WINDOW_BYTES = MIB;
/** Nobody waits for a receipt's acknowledgement, so fewer than this wait that long for the next. */
export const LAZY_RECEIPTS = 20;
export const LAZY_ACK_MS = 1000;
/** A connection that leaves this much unread is closed. Its mail stays in its mailbox. */
export const MAX_UNREAD_BYTES = 8 * MIB;
/** What one sender may have waiting in one mailbox, measured after every `MAILBOX_AUDIT_BYTES`. */
export const MAX_WAITING_BYTES_PER_SENDER = 64 * MIB;
export const MAILBOX_AUDIT_BYTES = 16 * MIB;
/** A full mailbox is the costliest to measure, so a refused sender gets that no more often. */
export const FULL_MAILBOX_RECHECK_MS = 5000;

/** From one device to one person in each window. Further claims get the fallback, without end. */
export const ONE_TIME_PREKEYS_PER_CLAIMANT = 10;
export const PREKEY_CLAIM_WINDOW_MS = HOUR_MS;
/** Per person. */
export const CHAT_CHANGE_ALLOWANCE = { limit: 600, windowMs: HOUR_MS };
export const BROADCAST_ALLOWANCE = { limit: 120, windowMs: HOUR_MS };
export const DELETION_ALLOWANCE = { limit: 3000, windowMs: HOUR_MS };
/** Per pair of devices. */
export const REPAIR_ALLOWANCE = { limit: 3000, windowMs: HOUR_MS };
