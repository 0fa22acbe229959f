export const KIB = 1024;
export const MIB = 1024 * KIB;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** So many in each window. `name` keeps its counts apart from those of other rates. */
export interface Rate {
  name: string;
  count: number;
  perMs: number;
}
