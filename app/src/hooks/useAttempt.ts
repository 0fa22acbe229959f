import { useEffect, useEffectEvent, useState } from 'react';

interface Outcome<Data> {
  data?: Data;
  error?: unknown;
}

/** Runs `work` on mounting and on `retry`, and at no other time: for steps that a query must not repeat. */
export function useAttempt<Data>(work: () => Promise<Data>): Outcome<Data> & { retry: () => void } {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Data>>({});
  const start = useEffectEvent(work);
  useEffect(() => {
    let current = true;
    start().then(
      (data) => current && setOutcome({ data }),
      (error: unknown) => current && setOutcome({ error }),
    );
    return () => {
      current = false;
    };
  }, [attempt]);
  const retry = (): void => {
    setOutcome({});
    setAttempt(attempt + 1);
  };
  return { ...outcome, retry };
}
