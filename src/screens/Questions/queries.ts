import { useApiQuery, usePagedQuery } from '../../hooks/useApiQuery';
import { readCachedItems } from '../../offline/queryCache';
import { fetchThread, listThreads, type Thread, type ThreadStatus } from '../../services/threads';

export function useThreadList(status: ThreadStatus | undefined, studentId: string | undefined) {
  return usePagedQuery({
    queryKey: ['threads', status, studentId],
    fetchPage: (cursor) => listThreads({ status, studentId, cursor }),
    // `hasUnread` follows the user's alerts.
    refreshOn: ['thread', 'alert'],
  });
}

export function useThread(threadId: string) {
  return useApiQuery({
    queryKey: ['thread', threadId],
    fetchData: () => fetchThread(threadId),
    findCachedData: () => readCachedItems<Thread>(['threads']).find(({ id }) => id === threadId),
    refreshOn: ['thread'],
  });
}
