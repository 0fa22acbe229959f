import {
  FRAME_BURST_UNITS,
  FRAME_PENALTY_MS,
  FRAME_UNIT_BYTES,
  FRAME_UNIT_VALUES,
  FRAME_UNITS_PER_SECOND,
} from '@bulkhead/protocol/limits/traffic';

/**
 * A token bucket. Going over it refuses everything for a while, so that of a run of pipelined
 * messages none is accepted behind one that was refused.
 */
export class FrameBudget {
  #units = FRAME_BURST_UNITS;
  #countedAt = 0;
  #refusedUntil = 0;

  /** Returns how long to wait, or 0 if the socket message is within the budget. */
  spend(now: number, frames: number, bytes: number, values: number): number {
    const earned = (Math.max(0, now - this.#countedAt) * FRAME_UNITS_PER_SECOND) / 1000;
    const cost = Math.max(1, frames) + bytes / FRAME_UNIT_BYTES + values / FRAME_UNIT_VALUES;
    this.#units = Math.min(FRAME_BURST_UNITS, this.#units + earned) - cost;
    this.#countedAt = now;
    if (this.#units < 0) this.#refusedUntil = now + FRAME_PENALTY_MS;
    return Math.max(0, this.#refusedUntil - now);
  }

  /** It has gone on for a whole burst more without heeding the refusals. */
  get isIgnored(): boolean {
    return this.#units < -FRAME_BURST_UNITS;
  }
}
