/**
 * The server's time as this device can best tell it, so that a wrong or altered device clock
 * neither shortens nor extends a message's life.
 */
import { Emitter } from '../observable.ts';
import type { Clock } from '../platform.ts';
import type { Store } from '../store/store.ts';
import { table } from '../store/table.ts';

interface Reading {
  server: number;
  wall: number;
}

const readings = table<Reading>('clock', { kept: true, plain: true });

/** Clocks that differ by less are taken to agree. */
const TOLERANCE_MS = 2000;

export class ServerClock {
  readonly corrections = new Emitter();
  readonly #clock: Clock;
  #anchor: Reading & { monotonic: number };
  #known = true;

  private constructor(clock: Clock, saved: Reading | undefined) {
    const wall = clock.wall();
    const sinceSaved = saved ? wall - saved.wall : 0;
    this.#clock = clock;
    this.#known = sinceSaved > -TOLERANCE_MS;
    const server = saved ? saved.server + Math.max(0, sinceSaved) : wall;
    this.#anchor = { server, wall, monotonic: clock.monotonic() };
  }

  static async load(store: Store, clock: Clock): Promise<ServerClock> {
    return new ServerClock(clock, await store.get(readings, 'last'));
  }

  /** The faster of the two clocks counts: one can be wound back, and the other may stop in sleep. */
  now(): number {
    return Math.round(this.#anchor.server + Math.max(...this.#elapsed()));
  }

  /** Whether the wall clock leapt ahead, through sleep or by hand. Only the server can say which. */
  hasLeapt(): boolean {
    const [wall, monotonic] = this.#elapsed();
    return wall - monotonic > TOLERANCE_MS;
  }

  /** A clock wound back while the app was closed hides timed messages until the server is heard. */
  hides(expiresAt: number | null): boolean {
    return expiresAt !== null && (!this.#known || expiresAt <= this.now());
  }

  set(server: number): void {
    const corrected = !this.#known || Math.abs(server - this.now()) > TOLERANCE_MS;
    this.#known = true;
    this.#anchor = { server, wall: this.#clock.wall(), monotonic: this.#clock.monotonic() };
    if (corrected) this.corrections.emit();
  }

  async save(store: Store): Promise<void> {
    if (!this.#known) return;
    const reading = { server: this.now(), wall: this.#clock.wall() };
    await store.transact((transaction) => transaction.put(readings, 'last', reading));
  }

  #elapsed(): [wall: number, monotonic: number] {
    const { wall, monotonic } = this.#anchor;
    return [this.#clock.wall() - wall, this.#clock.monotonic() - monotonic];
  }
}
