import type { privacy as korean } from '../ko/privacy';
import type { Translation } from '../translation';

export const privacy: Translation<typeof korean> = {
  notice: 'Privacy notice',
  noticeHint: 'How the camp handles your data',
  contact: 'Email the office',
  mailFailed: 'Could not open a mail app.',
  version: 'App version',
  permissionsTitle: 'Optional permissions',
  permissionsHint: 'If you decline one, everything else still works.',
  permissions: {
    notifications: { name: 'Notifications', purpose: 'To tell you about updates and replies.' },
    camera: { name: 'Camera', purpose: 'For photos, documents and video lessons.' },
    microphone: { name: 'Microphone', purpose: 'To speak in video lessons.' },
    photoLibrary: { name: 'Photos', purpose: 'To save camp photos to your library.' },
    location: { name: 'Location', purpose: 'For the map only. Never stored or sent.' },
  },
  deletion: {
    title: 'Delete account',
    warning: 'This cannot be undone',
    warningHint: 'We will email you a code to confirm.',
    consequences: {
      account: {
        title: 'Your details are deleted',
        text: 'Your name, email, profile photo, alerts and links to children.',
      },
      phone: {
        title: 'This phone is cleared',
        text: 'Saved updates, documents, drafts and unsent messages.',
      },
      content: {
        title: 'What you wrote stays, unnamed',
        text: 'Posts and comments show “Deleted user”. Ask the office to erase a child’s records too.',
      },
    },
    exportFirst:
      "To keep the photos and documents, first download the record from your child's page in Profile.",
    lessonsCancelled: 'Your upcoming video lessons are cancelled.',
    requestCode: 'Send confirmation code',
    codeTitle: 'Enter the code from your email',
    codeHint: 'We sent a 6-digit code to {{email}}.',
    confirm: 'Delete my account for good',
    done: 'Your account was deleted',
  },
  errors: { last_admin: 'One office account must remain. Add another one first.' },
};
