import { useEffect, useState } from 'react';

/** True once `condition` has held for `delayMs` without a break. */
export function useAfterDelay(condition: boolean, delayMs: number): boolean {
  const [elapsed, setElapsed] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setElapsed(false);
    };
  }, [condition, delayMs]);
  return condition && elapsed;
}
