import { useRef, useState } from 'react';
import { useToast } from '../context/ToastContext';

export interface Action<Arguments extends unknown[]> {
  run: (...args: Arguments) => void;
  busy: boolean;
}

/** Runs `work` for a button: one at a time, with any failure shown as a toast. */
export function useAction<Arguments extends unknown[]>(
  work: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const toast = useToast();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const run = async (...args: Arguments): Promise<void> => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      toast.error(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  };
  return { run: (...args) => void run(...args), busy };
}
