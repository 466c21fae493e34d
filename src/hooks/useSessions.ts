import { listSessions } from '../services/students';
import { usePagedQuery } from './useApiQuery';

const PAGE_SIZE = 200;

/** The sessions that the user may see, latest first. */
export function useSessions() {
  return usePagedQuery({
    queryKey: ['sessions'],
    fetchPage: (cursor) => listSessions({ cursor, limit: PAGE_SIZE }),
    refreshOn: ['session'],
  });
}
