import { HOUR_MS, KIB, MIB, MINUTE_MS, type Rate } from './units.ts';

/** Every node holds a workspace's organisation in memory, with those who were removed. */
export const MAX_PEOPLE_PER_WORKSPACE = 100_000;
export const MAX_GROUPS_PER_WORKSPACE = 20_000;
export const MAX_MEMBERSHIPS_PER_WORKSPACE = 500_000;
export const MAX_SEPARATIONS_PER_WORKSPACE = 20_000;

export const MAX_GROUP_NAME_CHARACTERS = 64;
/** Bounds the cost of one reach check. */
export const MAX_GROUPS_PER_PERSON = 500;

export const MAX_SEARCH_CHARACTERS = 100;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
/** A cursor holds a folded name, and folding can turn one character into eighteen. */
export const MAX_CURSOR_CHARACTERS = 4000;

export const MAX_CHANGES_PER_REQUEST = 500;
/** Over all the changes of one request. */
export const MAX_PEOPLE_PER_REQUEST = 20_000;
export const MAX_CHANGES_BODY_BYTES = MIB;

/** A preview or a refusal names this many people and counts the rest. */
export const MAX_PEOPLE_NAMED = 50;
export const MAX_LOSSES_NAMED_PER_PERSON = 10;
/** Reach checks that one preview may spend. Past them, its counts are lower bounds. */
export const MAX_PREVIEW_CHECKS = 2_000_000;

export const MAX_OVERLAP_GROUPS = 24;
export const MAX_PEOPLE_NAMED_PER_OVERLAP = 5;

export const MAX_IMPORT_BYTES = 4 * MIB;
export const MAX_IMPORT_ROWS = 20_000;
/** Outlook's export has about 90. */
export const MAX_IMPORT_COLUMNS = 300;
export const MAX_IMPORT_ROW_BYTES = 256 * KIB;
/** Groups listed, over all rows. */
export const MAX_IMPORT_MEMBERSHIPS = 100_000;
/** Reports put a title and a date above their headings. */
export const MAX_ROWS_ABOVE_HEADINGS = 20;

export const MAX_LOGO_BYTES = 512 * KIB;
export const MAX_LOGO_PIXELS_PER_SIDE = 2048;

/** In one download. `bulkhead audit export` has no limit. */
export const MAX_AUDIT_EXPORT_ROWS = 100_000;

/** Per device, for the calls that read a whole file or the whole audit log. */
export const HEAVY_ADMIN_RATE: Rate = { name: 'admin-heavy', count: 60, perMs: MINUTE_MS };
/** Per device, for invites sent one at a time, so that nobody's inbox can be buried. */
export const INVITE_RATE: Rate = { name: 'invite', count: 600, perMs: HOUR_MS };
