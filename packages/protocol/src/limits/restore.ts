import { DAY_MS, KIB, MINUTE_MS } from './units.ts';

/** How long after a restore devices may hand back what the backup lacked. */
export const RECOVERY_WINDOW_MS = 30 * DAY_MS;
/** The latest entries of each group that a device keeps for that. */
export const ROSTER_LOG_ENTRIES = 100;
/** That many of the largest fit in one socket message. */
export const RESTORED_ITEMS_PER_FRAME = 16;
/** Per device. */
export const RECOVERY_ALLOWANCE = { limit: 3000, windowMs: 10 * MINUTE_MS };
/** A change is dated when its write begins, which can be before a backup that it missed. */
export const BACKUP_COMMIT_SLACK_MS = MINUTE_MS;
/** The longest chain with all its revocations, as JSON or sealed. */
export const MAX_RESTORED_CHAIN_BYTES = 512 * KIB;

/** How often an admin's device collects the notes of what was revoked, and how long it keeps them. */
export const REVOCATION_POLL_MS = MINUTE_MS;
export const REVOCATION_NOTE_LIFETIME_MS = 90 * DAY_MS;
/** People who left one group together. More take a further note. */
export const MAX_PEOPLE_PER_NOTE = 1000;
