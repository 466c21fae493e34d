import { useState } from 'react';

import { useApiQuery, usePagedQuery } from '../../hooks/useApiQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { queryClient, readCachedItems } from '../../offline/queryCache';
import { normalizeText } from '../../rules/text';
import type { QueryOf } from '../../services/client';
import {
  fetchOfficeOverview,
  listAuditEntries,
  listOverdueThreads,
  type OfficeOverview,
} from '../../services/office';
import { fetchSession } from '../../services/sessions';
import { listSessions, listStudents, type Session } from '../../services/students';
import { fetchUser, listUsers, type AccountFilter } from '../../services/users';

/** Sessions, students and accounts show each other's names and counts, so they reload together. */
export const OFFICE_TOPICS = ['session', 'student', 'user'] as const;

const OVERVIEW_KEY = ['office-overview'];
const PAGE_SIZE = 50;
/** The server's maximum, so that "Select all" needs few requests. */
const STUDENT_PAGE_SIZE = 200;

/** `text` follows the search field, and `search` is the query parameter. */
export function useSearchText() {
  const [text, setText] = useState('');
  return { text, setText, search: useDebouncedValue(normalizeText(text)) || undefined };
}

export function useOfficeOverview() {
  return useApiQuery({
    queryKey: OVERVIEW_KEY,
    fetchData: fetchOfficeOverview,
    refreshOn: [...OFFICE_TOPICS, 'thread'],
  });
}

export function useOverdueThreads() {
  return usePagedQuery({
    queryKey: ['office-overdue-threads'],
    fetchPage: (cursor) => listOverdueThreads({ cursor }),
    refreshOn: [...OFFICE_TOPICS, 'thread'],
  });
}

export function useSessionList(search?: string) {
  return usePagedQuery({
    queryKey: ['office-sessions', search],
    fetchPage: (cursor) => listSessions({ search, cursor, limit: PAGE_SIZE }),
    refreshOn: OFFICE_TOPICS,
    isSearch: search !== undefined,
  });
}

function listCachedSessions() {
  const overview = queryClient.getQueryData<OfficeOverview>(OVERVIEW_KEY);
  return [...(overview?.sessions ?? []), ...readCachedItems<Session>(['office-sessions'])];
}

export function useSessionDetail(sessionId: string | undefined) {
  return useApiQuery({
    queryKey: ['office-session', sessionId],
    fetchData: () => fetchSession(sessionId ?? ''),
    findCachedData: () => listCachedSessions().find(({ id }) => id === sessionId),
    refreshOn: OFFICE_TOPICS,
    enabled: sessionId !== undefined,
  });
}

export function useEnrollmentList(filter: QueryOf<'/students'>) {
  const { query, items } = usePagedQuery({
    queryKey: ['office-students', filter],
    fetchPage: (cursor) => listStudents({ ...filter, cursor, limit: STUDENT_PAGE_SIZE }),
    refreshOn: OFFICE_TOPICS,
    isSearch: filter.search !== undefined,
  });

  async function loadAllItems() {
    let result = query;
    while (result.hasNextPage) result = await result.fetchNextPage({ throwOnError: true });
    return result.data?.pages.flatMap((page) => page.items) ?? [];
  }

  return { query, items, loadAllItems };
}

export function useAccountList(filter: AccountFilter) {
  return usePagedQuery({
    queryKey: ['office-accounts', filter],
    fetchPage: (cursor) => listUsers({ ...filter, cursor, limit: PAGE_SIZE }),
    refreshOn: OFFICE_TOPICS,
    isSearch: filter.search !== undefined,
  });
}

export function useAccountDetail(accountId: string | undefined) {
  return useApiQuery({
    queryKey: ['office-account', accountId],
    fetchData: () => fetchUser(accountId ?? ''),
    refreshOn: OFFICE_TOPICS,
    enabled: accountId !== undefined,
  });
}

export function useAuditLog(filter: QueryOf<'/audit-entries'>) {
  return usePagedQuery({
    queryKey: ['office-audit-log', filter],
    fetchPage: (cursor) => listAuditEntries({ ...filter, cursor, limit: PAGE_SIZE }),
    // Removing any kind of content adds an entry.
    refreshOn: [
      ...OFFICE_TOPICS,
      'update',
      'thread',
      'allowance',
      'notice',
      'photo',
      'photo_batch',
      'document',
      'mission',
      'submission',
      'lesson',
    ],
  });
}
