import type { profile as korean } from '../ko/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof korean> = {
  title: 'Profile',
  name: 'Name',
  editName: 'Change name',
  changePhoto: 'Change profile photo',
  removePhoto: 'Remove photo',
  language: 'Language',
  changingLanguage: 'Changing',
  languages: {
    ko: '한국어',
    en: 'English',
  },
  notifications: 'Notifications',
  enabledCount: '{{count}} of {{total}} sections on',
  children: 'My children',
  settings: 'Settings',
  privacy: 'Privacy and help',
  unsentCount: '{{count}} messages',
  unsentCount_one: '1 message',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutHint: 'Saved updates, documents and drafts will be removed from this phone.',
  signOutUnsentHint: '{{count}} unsent messages will be lost too.',
  signOutUnsentHint_one: '1 unsent message will be lost too.',
};
