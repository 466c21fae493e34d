import { useEffect } from 'react';

import { changeAccount, type AccountState } from '../context/account';
import { useStudents } from '../hooks/useStudents';
import { discardUnverifiedData } from '../offline/queryCache';
import { getAdapters } from '../platform/adapters';

/**
 * Keeps all of a parent's or teacher's children loaded, and removes the cached lists and images
 * when one of them is no longer linked. An admin's list is too long for that, and loses no child.
 */
export function useStudentListSync({ user, knownStudentIds }: AccountState) {
  const { query, items } = useStudents();
  const { hasNextPage, fetchNextPage } = query;
  const isSettled = user.role !== 'admin' && query.isSuccess && !query.isFetching;

  useEffect(() => {
    if (!isSettled) return;
    if (hasNextPage) return void fetchNextPage();
    const studentIds = items.map(({ id }) => id);
    if (knownStudentIds?.some((id) => !studentIds.includes(id))) {
      discardUnverifiedData();
      void getAdapters().files.clearCaches();
    }
    if (String(studentIds) !== String(knownStudentIds))
      changeAccount({ knownStudentIds: studentIds });
  }, [isSettled, hasNextPage, fetchNextPage, items, knownStudentIds]);
}
