const FIRST_DELAY_MS = 250;
const LONGEST_DELAY_MS = 15_000;

/** Doubles with each failure. The jitter spreads out clients that one server restart cut off. */
export const backoffMs = (failures: number): number =>
  Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures) * (0.5 + Math.random() / 2);
