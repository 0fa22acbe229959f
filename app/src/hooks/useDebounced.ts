import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** Follows `value` once typing pauses, so that a search is not sent for every letter. */
export function useDebounced<T>(value: T): T {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
