export const MIN_APP_PASSCODE_CHARACTERS = 6;
export const MAX_APP_PASSCODE_CHARACTERS = 128;

/** The last wrong passcode destroys the store's key. */
export const MAX_UNLOCK_ATTEMPTS = 10;
/** Later attempts wait, so that a pocket or a child does not run through them all. */
export const UNLOCK_ATTEMPTS_WITHOUT_WAIT = 5;
/** Doubles with each further wrong passcode. */
export const FIRST_UNLOCK_WAIT_MS = 30_000;

/** How long the app may be out of sight before it locks. */
export const LOCK_TIMEOUTS_SECONDS = [0, 60, 300, 1800] as const;
export type LockTimeout = (typeof LOCK_TIMEOUTS_SECONDS)[number];
export const DEFAULT_LOCK_TIMEOUT_SECONDS: LockTimeout = 60;

/** How often a locked app looks for expired messages. It looks again before anything is drawn. */
export const LOCKED_SWEEP_INTERVAL_MS = 15_000;
