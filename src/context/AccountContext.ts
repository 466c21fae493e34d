import { createContext, use } from 'react';

import type { AccountState } from './account';

/** Provided around the signed-in screens, so that they never see a missing account. */
export const AccountContext = createContext<AccountState | undefined>(undefined);

export function useAccount() {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside the signed-in screens');
  return account;
}

export function useCurrentUser() {
  return useAccount().user;
}
