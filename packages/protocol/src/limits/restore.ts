import { DAY_MS, MINUTE_MS } from './units.ts';

/** How long after a restore devices may hand back what the backup lacked. */
export const RECOVERY_WINDOW_MS = 30 * DAY_MS;
/** The latest entries of each group that a device keeps for that. */
export const ROSTER_LOG_ENTRIES = 100;
/** That many of the largest fit in one socket message. */
export const RESTORED_ITEMS_PER_FRAME = 16;
/** Per device. */
export const RECOVERY_ALLOWANCE = { limit: 3000, windowMs: 10 * MINUTE_MS };
