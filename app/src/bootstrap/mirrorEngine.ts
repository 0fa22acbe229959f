import type { Engine } from '@bulkhead/client';
import { DEVICES_QUERY } from '../hooks/useViews';
import { rememberBrand } from '../services/brand';
import { accountChanged, disconnectedChanged, store } from '../store';
import { queryClient } from './queryClient';

/** A reconnection that succeeds at once is not worth a banner. */
const DISCONNECTED_AFTER_MS = 1500;

/** Keeps Redux and React Query in step with the engine, until the result is called. */
export function mirrorEngine(engine: Engine): () => void {
  let disconnection: ReturnType<typeof setTimeout> | undefined;

  const hasSocket = (): boolean => {
    const account = engine.account.state.get();
    return account.status === 'active' && !account.adminOnly;
  };

  const mirrorConnection = (): void => {
    if (hasSocket() && engine.connection.get() !== 'online') {
      disconnection ??= setTimeout(
        () => store.dispatch(disconnectedChanged(true)),
        DISCONNECTED_AFTER_MS,
      );
      return;
    }
    clearTimeout(disconnection);
    disconnection = undefined;
    store.dispatch(disconnectedChanged(false));
  };

  const mirrorAccount = (): void => {
    const account = engine.account.state.get();
    if (account.status !== store.getState().session.account?.status) queryClient.clear();
    store.dispatch(accountChanged(account));
    rememberBrand(store.getState().session.brand);
    mirrorConnection();
  };

  const stops = [
    engine.account.state.subscribe(mirrorAccount),
    engine.connection.subscribe(() => {
      mirrorConnection();
      if (engine.connection.get() === 'online') void queryClient.invalidateQueries();
    }),
    engine.onEvent(({ type }) => {
      if (type === 'directory_changed') void queryClient.invalidateQueries();
      if (type === 'devices_changed')
        void queryClient.invalidateQueries({ queryKey: DEVICES_QUERY });
    }),
    queryClient.getMutationCache().subscribe((event) => {
      const saved = event.type === 'updated' && event.action.type === 'success';
      // Without a socket nothing announces a new policy or brand. A failed read keeps the last one.
      if (saved && !hasSocket()) engine.account.refresh().catch(() => undefined);
    }),
    () => clearTimeout(disconnection),
  ];
  mirrorAccount();
  return () => stops.forEach((stop) => stop());
}
