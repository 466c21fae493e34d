import { useApiQuery, usePagedQuery } from '../../hooks/useApiQuery';
import { buildUpdateFeedKey, readCachedItems } from '../../offline/queryCache';
import {
  fetchSkillProgress,
  fetchUpdate,
  listUpdates,
  type Update,
  type UpdateKind,
} from '../../services/updates';

export function useUpdateFeed(kind: UpdateKind, studentId: string | undefined) {
  return usePagedQuery({
    queryKey: buildUpdateFeedKey(kind, studentId),
    fetchPage: (cursor) => listUpdates({ kind, studentId, cursor }),
    refreshOn: ['update'],
  });
}

export function useUpdate(updateId: string) {
  return useApiQuery({
    queryKey: ['update', updateId],
    fetchData: () => fetchUpdate(updateId),
    findCachedData: () => readCachedItems<Update>(['updates']).find(({ id }) => id === updateId),
    refreshOn: ['update'],
  });
}

export function useSkillProgress(studentId: string) {
  return useApiQuery({
    queryKey: ['skill-progress', studentId],
    fetchData: () => fetchSkillProgress(studentId),
    refreshOn: ['update'],
  });
}
