/** Workspace and sign-in state. The engine owns the account; this mirrors it for screens. */
import type { AccountState } from '@bulkhead/client';
import { configureStore, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { rememberedBrand, type Brand } from '../services/brand';
import type { Invitation } from '../utils/inviteLink';

interface Session {
  /** Null until the store is unlocked and the engine runs. */
  account: AccountState | null;
  /** Known before `account` is, so that the lock screen wears it too. */
  brand: Brand | null;
  /** Signed in, but without a connection to the server. */
  disconnected: boolean;
  /** From the link that opened the app, until it is used or put aside. */
  invitation: Invitation | null;
}

const session = createSlice({
  name: 'session',
  initialState: (): Session => ({
    account: null,
    brand: rememberedBrand(),
    disconnected: false,
    invitation: null,
  }),
  reducers: {
    accountChanged: (state, { payload: account }: PayloadAction<AccountState>) => ({
      ...state,
      account,
      brand: account.status === 'no_workspace' ? null : account.workspace,
      invitation: account.status === 'active' ? null : state.invitation,
    }),
    disconnectedChanged(state, { payload }: PayloadAction<boolean>) {
      state.disconnected = payload;
    },
    invitationChanged(state, { payload }: PayloadAction<Invitation | null>) {
      state.invitation = payload;
    },
  },
});

export const { accountChanged, disconnectedChanged, invitationChanged } = session.actions;

export const store = configureStore({ reducer: { session: session.reducer }, devTools: false });

export const useAppSelector = useSelector.withTypes<ReturnType<typeof store.getState>>();
