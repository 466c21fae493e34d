import type { alerts as korean } from '../ko/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof korean> = {
  title: 'Alerts',
  markAllRead: 'Mark all read',
  unread: 'Unread',
  emptyTitle: 'No alerts yet',
  emptyHint: 'New updates and replies will gather here.',
  channelName: 'Camp news',
};
