import { changeLocale } from '../locales';
import { buildUnsentDirectory, cancelAllUploads } from '../offline/attachments';
import { startCachePersistence } from '../offline/cachePersistence';
import { DOWNLOAD_DIRECTORY } from '../offline/downloads';
import { closeDrafts, openDrafts } from '../offline/drafts';
import { closeOutbox, openOutbox } from '../offline/outbox';
import { queryClient } from '../offline/queryCache';
import { openUserStorage } from '../offline/userStorage';
import { getAdapters, type SecretStore } from '../platform/adapters';
import { fetchAccount, revokeToken, type SignInResult } from '../services/account';
import { confirmAccountDeletion } from '../services/accountDeletion';
import { hasErrorCode, isRetryable } from '../services/apiError';
import { setCredentials } from '../services/client';
import { readStoredAccount, useAccountStore, writeStoredAccount } from './account';

const LOGIN_KEY = 'login';
const UNREVOKED_TOKEN_KEY = 'unrevoked-token';
/** Set while the server may have deleted the account without the app having seen its response. */
const PENDING_DELETION_KEY = 'pending-deletion';

interface Login {
  token: string;
  userId: string;
}

let activeLogin: (Login & { stopCachePersistence: () => void }) | undefined;

const openLocalStorage = (userId: string) => openUserStorage<boolean>(userId, 'local');

export function getActiveToken() {
  return activeLogin?.token;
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
    activeLogin = { ...login, stopCachePersistence };
    setCredentials({ token: login.token, onRejected: closeLogin });
    await openOutbox(login.userId);
    changeLocale(account.user.locale);
    // Offline, the next launch resolves it.
    resolvePendingDeletion(login.userId).catch(() => undefined);
  }
  useAccountStore.setState({ isRestored: true, account: activeLogin && account });
}

export async function signIn(result: SignInResult) {
  // One unrevoked token is stored, and this user's sign-out would overwrite it.
  void finishSignOut();
  await storeLogin(getAdapters().secrets, result);
  await restoreLogin();
}

function discardUnsentWork(userId: string) {
  return Promise.all([
    openUserStorage(userId, 'outbox').removeAll(),
    openUserStorage(userId, 'draft').removeAll(),
    getAdapters().files.remove(buildUnsentDirectory(userId)),
  ]);
}

/**
 * Removes the token and everything that came from the server. Unsent work stays, unless the login
 * ends because the account was deleted.
 */
export async function closeLogin() {
  const login = activeLogin;
  if (!login) return;
  activeLogin = undefined;
  setCredentials(undefined);
  login.stopCachePersistence();
  closeOutbox();
  closeDrafts();
  cancelAllUploads();
  useAccountStore.setState({ account: undefined });
  queryClient.clear();

  const storage = openLocalStorage(login.userId);
  if (await storage.read(PENDING_DELETION_KEY)) await discardUnsentWork(login.userId);
  const { secrets, files, notifier } = getAdapters();
  await Promise.all([
    secrets.remove(LOGIN_KEY),
    storage.removeAll(),
    files.remove(DOWNLOAD_DIRECTORY),
    files.clearCaches(),
    notifier.dismissAll(),
    notifier.setBadgeCount(0),
  ]);
}

/** Signs out at the user's request, which also discards unsent work. */
export async function signOut() {
  if (!activeLogin) return;
  const { token, userId } = activeLogin;
  await getAdapters().secrets.write(UNREVOKED_TOKEN_KEY, token);
  await closeLogin();
  await Promise.all([discardUnsentWork(userId), finishSignOut()]);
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
  if ((await secrets.read(UNREVOKED_TOKEN_KEY)) === token)
    await secrets.remove(UNREVOKED_TOKEN_KEY);
}

/**
 * Deletes the account and all of its local data. The server revokes the token before it responds,
 * so a rejected socket or request can close the login first.
 */
export async function deleteAccount(code: string) {
  if (!activeLogin) return;
  const storage = openLocalStorage(activeLogin.userId);
  await storage.write(PENDING_DELETION_KEY, true);
  try {
    await confirmAccountDeletion(code);
  } catch (error) {
    // A retryable failure leaves the outcome unknown.
    if (!isRetryable(error)) await storage.remove(PENDING_DELETION_KEY);
    throw error;
  }
  await closeLogin();
}

/** An account that still loads was not deleted. For a deleted one, the 401 closes the login. */
async function resolvePendingDeletion(userId: string) {
  const storage = openLocalStorage(userId);
  if (!(await storage.read(PENDING_DELETION_KEY))) return;
  await fetchAccount();
  await storage.remove(PENDING_DELETION_KEY);
}
