/** `CallDevice.startTimer` for platforms whose own timers keep running. */
export function startTimer(delayMs: number, onElapsed: () => void): () => void {
  const timer = setTimeout(onElapsed, delayMs);
  return () => clearTimeout(timer);
}
