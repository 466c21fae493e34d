import { useCurrentUser } from '../../context/AccountContext';
import { useApiQuery, usePagedQuery } from '../../hooks/useApiQuery';
import { useStoredDocuments } from '../../hooks/useStoredDocuments';
import { readCachedItems } from '../../offline/queryCache';
import { isUnreachable } from '../../services/apiError';
import { fetchDocument, listDocuments, type StudentDocument } from '../../services/documents';
import { sortByType } from './documentTypes';

/** The list is grouped on the phone, so a page is as large as the server allows. */
const PAGE_SIZE = 200;

/** A child's documents by type. Offline and without a cached list, these are the downloaded ones. */
export function useDocuments(studentId: string) {
  const storedDocuments = useStoredDocuments(useCurrentUser().id);
  const { query, items } = usePagedQuery({
    queryKey: ['documents', studentId],
    fetchPage: (cursor) => listDocuments({ studentId, cursor, limit: PAGE_SIZE }),
    refreshOn: ['document'],
  });
  const documents =
    query.data === undefined && isUnreachable(query.error)
      ? storedDocuments.filter((document) => document.studentId === studentId)
      : items;
  return { query, documents: sortByType(documents) };
}

export function useDocument(documentId: string | undefined) {
  const storedDocuments = useStoredDocuments(useCurrentUser().id);
  return useApiQuery({
    queryKey: ['document', documentId],
    fetchData: () => fetchDocument(documentId ?? ''),
    findCachedData: () =>
      [...readCachedItems<StudentDocument>(['documents']), ...storedDocuments].find(
        ({ id }) => id === documentId
      ),
    refreshOn: ['document'],
    enabled: documentId !== undefined,
  });
}
