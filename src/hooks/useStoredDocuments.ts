import { pruneStoredDocuments } from '../offline/storedDocuments';
import { useApiQuery } from './useApiQuery';

/** The documents that are on the phone. While it is mounted, copies that lose access are deleted. */
export function useStoredDocuments(userId: string) {
  const query = useApiQuery({
    queryKey: ['stored-documents'],
    fetchData: () => pruneStoredDocuments(userId),
    refreshOn: ['document', 'student'],
  });
  return query.data ?? [];
}
