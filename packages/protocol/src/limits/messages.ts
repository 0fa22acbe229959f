import { DAY_MS, KIB, MIB } from './units.ts';

/** In Unicode code points, so an emoji counts once. */
export const MAX_MESSAGE_CHARACTERS = 4000;
export const MAX_TITLE_CHARACTERS = 64;
export const MAX_CHAT_MEMBERS = 256;
export const MAX_DEVICES_PER_PERSON = 5;

/** The longest message in four-byte characters, padded, behind a handshake header. */
export const MAX_CIPHERTEXT_BYTES = 32 * KIB;
export const MAX_ROSTER_ENTRY_BYTES = 32 * KIB;
/** One WebSocket message. A larger fan-out travels as several `message.part` frames. */
export const MAX_SOCKET_MESSAGE_BYTES = MIB;
export const MAX_FRAMES_PER_SOCKET_MESSAGE = 256;
/** One byte can make an object of a hundred, so size alone does not bound the cost of decoding. */
export const MAX_VALUES_PER_SOCKET_MESSAGE = 131_072;
export const MAX_NESTING_DEPTH = 12;
/** Parts that one connection may have waiting for their `message.send`. */
export const MAX_STAGED_BYTES = 48 * MIB;
export const MAX_IDS_PER_FRAME = 1000;
/** People per page of a broadcast. */
export const BROADCAST_PAGE_PEOPLE = 200;

export const ENVELOPE_LIFETIME_MS = 30 * DAY_MS;
/** Resends of one message to one device. */
export const MAX_REPAIR_ATTEMPTS = 3;

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const HEARTBEAT_TIMEOUT_MS = 10_000;

export const MAX_PREKEY_BYTES = 4 * KIB;
/** A device tops its stock up to this when the server holds fewer than `LOW_ONE_TIME_PREKEYS`. */
export const MAX_ONE_TIME_PREKEYS = 48;
export const LOW_ONE_TIME_PREKEYS = 16;
