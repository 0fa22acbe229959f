import type { Engine } from '@bulkhead/client';
import { createContext, useContext } from 'react';

export const EngineContext = createContext<Engine | null>(null);

export function useEngine(): Engine {
  const engine = useContext(EngineContext);
  if (!engine) throw new Error('useEngine needs a started engine');
  return engine;
}
