import { DAY_MS, HOUR_MS, KIB, MIB, MINUTE_MS, type Rate } from './units.ts';

export const MAX_NAME_CHARACTERS = 100;
export const MAX_EMAIL_CHARACTERS = 254;
export const MAX_TRIAL_NOTE_CHARACTERS = 1000;
export const MAX_PUSH_TOKEN_CHARACTERS = 2048;
export const MAX_WORKSPACE_CODE_CHARACTERS = 40;
/** An invite code or a session token, as it is presented. Real ones are far shorter. */
export const MAX_SECRET_CHARACTERS = 256;
/** Each base64url part of a passkey's answer. */
export const MAX_PASSKEY_PART_CHARACTERS = 16_384;
/** WebAuthn allows 1,023 bytes. */
export const MAX_PASSKEY_ID_CHARACTERS = 1400;

/** JSON bodies, unless a route declares its own limit. */
export const MAX_BODY_BYTES = 256 * KIB;
/** Two bytes of JSON can make an object of fifty, so a body's size alone does not bound its cost. */
export const MAX_JSON_VALUES = 25_000;
/** The request line and all the headers. */
export const MAX_HEADER_BYTES = 16 * KIB;
/** A refusal names this many invalid fields. */
export const MAX_FIELDS_NAMED = 10;
/** Per device, or per address before sign-in. A rate alone lets slow requests pile up. */
export const MAX_REQUESTS_IN_PROGRESS = 256;
/** Of a device's, how many are worked on at once. The rest wait, so that other work gets between. */
export const MAX_REQUESTS_SERVED_AT_ONCE = 2;
/** Counted apart: those with a larger body than `MAX_BODY_BYTES`, a large reply or much to do. */
export const MAX_HEAVY_REQUESTS_IN_PROGRESS = 2;
export const MAX_CHAIN_ENTRY_BYTES = KIB;
/** Each added or revoked device takes one entry. */
export const MAX_CHAIN_ENTRIES = 1000;
export const MAX_HANDOVER_BYTES = 16 * MIB;
export const MAX_PASSKEYS_PER_PERSON = 10;
/** Waiting devices, and admin-only browsers, per person. A newer one displaces the oldest. */
export const MAX_UNCHAINED_DEVICES = 5;
/** A request waits for this many invites to be mailed. If they went, the rest follow after it. */
export const MAX_INVITES_AWAITED = 20;
export const MAX_WAITING_TRIAL_REQUESTS = 10_000;

export const INVITE_LIFETIME_MS = 7 * DAY_MS;
export const CHALLENGE_LIFETIME_MS = 10 * MINUTE_MS;
export const PENDING_DEVICE_LIFETIME_MS = HOUR_MS;
/** An admin-only browser holds no keys worth keeping, so its sign-in lasts a working day. */
export const CONSOLE_LIFETIME_MS = 12 * HOUR_MS;

export const PASSCODE_DIGITS = 8;
export const PASSCODE_LIFETIME_MS = 10 * MINUTE_MS;
/** Wrong guesses that void one passcode. */
export const MAX_PASSCODE_ATTEMPTS = 5;

/** Defaults for each node's flood limits. An address gets plenty, because an office shares one. */
export const PUBLIC_REQUESTS_PER_MINUTE = 1200;
export const DEVICE_REQUESTS_PER_MINUTE = 3000;
/** Addresses and devices whose requests a node counts at once. */
export const MAX_COUNTED_CLIENTS = 100_000;

/** Per network address. */
export const TRIAL_REQUEST_RATE: Rate = { name: 'trial', count: 5, perMs: HOUR_MS };
/** Per device. */
export const APPROVAL_RATE: Rate = { name: 'approval', count: 30, perMs: HOUR_MS };
export const PROFILE_EDIT_RATE: Rate = { name: 'profile', count: 30, perMs: HOUR_MS };
/** Per email address, whether or not it has an account. */
export const PASSCODE_MAIL_RATE: Rate = { name: 'passcode', count: 5, perMs: 15 * MINUTE_MS };

/** A client that sends nothing for this long in the middle of a request is dropped. */
export const STALLED_REQUEST_MS = MINUTE_MS;
/** What requests in progress get to finish when the server stops. */
export const SHUTDOWN_GRACE_MS = 10_000;
