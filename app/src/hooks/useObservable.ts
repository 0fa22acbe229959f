import type { Observable } from '@bulkhead/client/observable';
import { useSyncExternalStore } from 'react';

export const useObservable = <T>(source: Observable<T>): T =>
  useSyncExternalStore(source.subscribe, source.get);
