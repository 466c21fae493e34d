import { changeLocale } from '../locales';
import { buildUnsentDirectory, cancelAllUploads } from '../offline/attachments';
import { startCachePersistence } from '../offline/cachePersistence';
import { DOWNLOAD_DIRECTORY } from '../offline/downloads';
import { closeDrafts, openDrafts } from '../offline/drafts';
import { closeOutbox, openOutbox } from '../offline/outbox';
import { queryClient } from '../offline/queryCache';
import { openUserStorage } from '../offline/userStorage';
import { getAdapters, type SecretStore } from '../platform/adapters';
import { revokeToken, type SignInResult } from '../services/account';
import { hasErrorCode } from '../services/apiError';
import { setCredentials } from '../services/client';
import { readStoredAccount, useAccountStore, writeStoredAccount } from './account';

const LOGIN_KEY = 'login';
const UNREVOKED_TOKEN_KEY = 'unrevoked-token';

interface Login {
  token: string;
  userId: string;
}

let active: (Login & { stopCachePersistence: () => void }) | undefined;

export function getActiveToken() {
  return active?.token;
}

export async function storeLogin(secrets: SecretStore, { token, user }: SignInResult) {
  await writeStoredAccount({ user, clockOffsetMs: 0 });
  await secrets.write(LOGIN_KEY, JSON.stringify({ token, userId: user.id } satisfies Login));
}

/** Resumes the stored login from local data alone, so that the app opens without a network. */
export async function restoreLogin() {
  const storedLogin = await getAdapters().secrets.read(LOGIN_KEY);
  const login: Login | undefined = storedLogin ? JSON.parse(storedLogin) : undefined;
  // The iOS keychain outlives an uninstall and the account record does not, so both are required.
  const account = login && (await readStoredAccount(login.userId));
  if (login && account) {
    const [stopCachePersistence] = await Promise.all([
      startCachePersistence(login.userId),
      openDrafts(login.userId),
    ]);
    active = { ...login, stopCachePersistence };
    setCredentials({ token: login.token, onRejected: closeLogin });
    await openOutbox(login.userId);
    changeLocale(account.user.locale);
  }
  useAccountStore.setState({ isRestored: true, account: active && account });
}

export async function signIn(result: SignInResult) {
  await storeLogin(getAdapters().secrets, result);
  await restoreLogin();
}

/** Removes the token and everything that came from the server. Unsent work stays. */
export async function closeLogin() {
  const login = active;
  if (!login) return;
  active = undefined;
  setCredentials(undefined);
  login.stopCachePersistence();
  closeOutbox();
  closeDrafts();
  cancelAllUploads();
  useAccountStore.setState({ account: undefined });
  queryClient.clear();

  const { secrets, files, notifier } = getAdapters();
  await Promise.all([
    secrets.remove(LOGIN_KEY),
    openUserStorage(login.userId, 'local').removeAll(),
    files.remove(DOWNLOAD_DIRECTORY),
    files.clearCaches(),
    notifier.dismissAll(),
    notifier.setBadgeCount(0),
  ]);
}

/** Signs out at the user's request, which also discards unsent work. */
export async function signOut() {
  if (!active) return;
  const { token, userId } = active;
  const { secrets, files } = getAdapters();
  await secrets.write(UNREVOKED_TOKEN_KEY, token);
  await closeLogin();
  await Promise.all([
    openUserStorage(userId, 'outbox').removeAll(),
    openUserStorage(userId, 'draft').removeAll(),
    files.remove(buildUnsentDirectory(userId)),
    finishSignOut(),
  ]);
}

/** Revokes the token of a sign-out, and with it the device token. Offline, a later call does it. */
export async function finishSignOut() {
  const { secrets } = getAdapters();
  const token = await secrets.read(UNREVOKED_TOKEN_KEY);
  if (!token) return;
  try {
    await revokeToken(token);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) return;
  }
  await secrets.remove(UNREVOKED_TOKEN_KEY);
}
