import { useApiQuery, usePagedQuery } from '../../hooks/useApiQuery';
import { readCachedItems } from '../../offline/queryCache';
import { fetchNotice, listNotices, type Notice } from '../../services/notices';

/** Either id keeps the notices of one session, with those for everyone. */
export interface NoticeFilter {
  studentId?: string;
  sessionId?: string;
}

export function useNotices(filter: NoticeFilter) {
  return usePagedQuery({
    queryKey: ['notices', filter],
    fetchPage: (cursor) => listNotices({ ...filter, cursor }),
    // Opening a notice refreshes the alert topic, and changes the notice's unread mark.
    refreshOn: ['notice', 'alert', 'session'],
  });
}

export function useNotice(noticeId: string) {
  return useApiQuery({
    queryKey: ['notice', noticeId],
    fetchData: () => fetchNotice(noticeId),
    findCachedData: () => readCachedItems<Notice>(['notices']).find(({ id }) => id === noticeId),
    refreshOn: ['notice', 'session'],
  });
}
