/**
 * Events that can come before any screen listens, such as the link that launched the app.
 * The latest one waits for the next listener, and is given out once.
 */
export class HeldEvents<Event> {
  #listener: ((event: Event) => void) | null = null;
  #held: { event: Event } | null = null;

  readonly emit = (event: Event): void => {
    if (this.#listener) this.#listener(event);
    else this.#held = { event };
  };

  readonly listen = (listener: (event: Event) => void): (() => void) => {
    const held = this.#held;
    this.#held = null;
    this.#listener = listener;
    if (held) listener(held.event);
    return () => {
      if (this.#listener === listener) this.#listener = null;
    };
  };
}
