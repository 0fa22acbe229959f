/** Workspace, sign-in and lock state. The engine owns the account; this mirrors it for screens. */
import type { AccountState } from '@bulkhead/client/views';
import { configureStore, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

interface Session {
  /** Null until the store is unlocked and the engine has started. */
  account: AccountState | null;
  /** Signed in, but without a connection to the server. */
  disconnected: boolean;
}

const session = createSlice({
  name: 'session',
  initialState: { account: null, disconnected: false } as Session,
  reducers: {
    accountChanged: (state, { payload }: PayloadAction<AccountState>) => ({
      ...state,
      account: payload,
    }),
    connectionChanged: (state, { payload }: PayloadAction<boolean>) => ({
      ...state,
      disconnected: payload,
    }),
  },
});

export const { accountChanged, connectionChanged } = session.actions;

export const store = configureStore({ reducer: { session: session.reducer }, devTools: false });

export type AppState = ReturnType<typeof store.getState>;
export const useAppSelector = useSelector.withTypes<AppState>();
