import { create } from 'zustand';

import { changeLocale } from '../locales';
import { openUserStorage } from '../offline/userStorage';
import type { User } from '../services/account';

/** What the app remembers about the signed-in user between launches. */
export interface AccountState {
  user: User;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** For staff, undefined means all of their children. */
  selectedStudentId?: string;
  /** The children at the last load, to notice one that was unlinked while the app was closed. */
  knownStudentIds?: string[];
  privacyUrl?: string;
  contactEmail?: string;
}

interface AccountStore {
  isRestored: boolean;
  account?: AccountState;
}

export const useAccountStore = create<AccountStore>(() => ({ isRestored: false }));

const openAccountStorage = (userId: string) => openUserStorage<AccountState>(userId, 'local');

export const readStoredAccount = (userId: string) => openAccountStorage(userId).read('account');
export const writeStoredAccount = (account: AccountState) =>
  openAccountStorage(account.user.id).write('account', account);

/** Ignores a change that arrives after sign-out, or that belongs to an earlier user. */
export function changeAccount(change: Partial<AccountState>) {
  const current = useAccountStore.getState().account;
  if (!current || (change.user && change.user.id !== current.user.id)) return;
  const account = { ...current, ...change };
  useAccountStore.setState({ account });
  changeLocale(account.user.locale);
  void writeStoredAccount(account);
}

export function selectStudent(selectedStudentId: string | undefined) {
  changeAccount({ selectedStudentId });
}

/** The server's time, as well as the phone can tell. Use it in place of `new Date()`. */
export function getServerNow() {
  return new Date(Date.now() + (useAccountStore.getState().account?.clockOffsetMs ?? 0));
}
