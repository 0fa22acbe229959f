/** All of the server's time comes from here, so that tests can move it. */
export interface Clock {
  now(): number;
  /** Runs `callback` once. Returns a function that cancels it. */
  after(ms: number, callback: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, callback) {
    const timer = setTimeout(callback, ms).unref();
    return () => clearTimeout(timer);
  },
};
