import { changeAccount } from './account';
import { refreshTopics } from '../offline/queryCache';
import { editProfile, type ProfileInput } from '../services/account';

export async function saveProfile(input: ProfileInput) {
  changeAccount({ user: await editProfile(input) });
  // The server words alerts in the user's language.
  if (input.locale) void refreshTopics(['alert']);
}
