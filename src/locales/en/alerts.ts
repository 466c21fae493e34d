import type { alerts as korean } from '../ko/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof korean> = {
  title: 'Alerts',
  markAllRead: 'Mark all read',
  markedAllRead: 'All alerts marked read',
  unread: 'Unread',
  emptyTitle: 'No alerts yet',
  emptyHint: 'New updates and replies will appear here.',
  channelName: 'Camp news',
};
