import type { AccountState } from '@bulkhead/client/views';
import { createContext, useContext } from 'react';

export type ActiveAccount = Extract<AccountState, { status: 'active' }>;

/** Provided around the signed-in stack, so its screens never see a signed-out account. */
export const MembershipContext = createContext<ActiveAccount | null>(null);

export function useMembership(): ActiveAccount {
  const account = useContext(MembershipContext);
  if (!account) throw new Error('useMembership needs a signed-in account');
  return account;
}
