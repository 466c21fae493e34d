import { refreshTopics, reloadQueries } from '../offline/queryCache';
import { editProfile, fetchAccount, type ProfileInput, type User } from '../services/account';
import { clearQuietHours, setQuietHours, type QuietHours } from '../services/quietHours';
import { changeAccount } from './account';

export async function refreshAccount() {
  const account = await fetchAccount();
  const { user, serverTime, privacyUrl, contactEmail } = account;
  const clockOffsetMs = Date.parse(serverTime) - Date.now();
  changeAccount({ user, privacyUrl, contactEmail, clockOffsetMs });
  return account;
}

/** The responses to two quick changes can arrive out of order, so the account is reloaded too. */
function applySavedSettings(user: User) {
  changeAccount({ user });
  void refreshTopics(['user']);
}

/** Reloads every query, because posts carry the name and photo, and alerts are in the user's language. */
export async function saveProfile(input: Omit<ProfileInput, 'pushEnabled'>) {
  changeAccount({ user: await editProfile(input) });
  void reloadQueries();
}

export async function savePushEnabled(pushEnabled: ProfileInput['pushEnabled']) {
  applySavedSettings(await editProfile({ pushEnabled }));
}

/** Undefined turns quiet hours off. */
export async function saveQuietHours(quietHours: QuietHours | undefined) {
  applySavedSettings(await (quietHours ? setQuietHours(quietHours) : clearQuietHours()));
}
