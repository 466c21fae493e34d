import type { comments as korean } from '../ko/comments';
import type { Translation } from '../translation';

export const comments: Translation<typeof korean> = {
  label: 'Comment',
  send: 'Send',
  showEarlier: 'Show earlier comments',
  noReplies: 'No replies yet',
  empty: 'No comments yet',
  menuHint: 'Opens the menu of this comment',
  editTitle: 'Edit comment',
  deleteTitle: 'Delete this comment?',
  translation: 'Translation',
  addTranslation: 'Add translation',
  editTranslation: 'Edit translation',
};
