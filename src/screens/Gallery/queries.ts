import { usePagedQuery } from '../../hooks/useApiQuery';
import { useStudents } from '../../hooks/useStudents';
import {
  fetchPhotoBatch,
  listPhotos,
  listStudentsWithoutPhotos,
  type Photo,
  type PhotoPage,
} from '../../services/photos';
import { listStudents } from '../../services/students';

const PHOTO_PAGE_SIZE = 60;
const STUDENT_PAGE_SIZE = 200;

/** A change of consent is published as a change of the session. */
const PHOTO_TOPICS = ['photo', 'photo_batch', 'session'] as const;

/** One upload, or a session's photos, optionally only those in which a child is tagged. */
export type PhotoSource = { batchId: string } | { sessionId: string; studentId?: string };

async function fetchPhotoPage(source: PhotoSource, cursor: string | undefined): Promise<PhotoPage> {
  if ('sessionId' in source) return listPhotos({ ...source, cursor, limit: PHOTO_PAGE_SIZE });
  return { items: (await fetchPhotoBatch(source.batchId)).photos, days: [] };
}

/** The grid and the viewer share this query, so the pages that either loads serve both. */
export function usePhotos(source: PhotoSource) {
  return usePagedQuery({
    queryKey: ['photos', source],
    fetchPage: (cursor) => fetchPhotoPage(source, cursor),
    refreshOn: PHOTO_TOPICS,
  });
}

/** Returns the photos of `date`, after loading the pages onto which that date continues. */
export async function loadDayPhotos(
  query: ReturnType<typeof usePhotos>['query'],
  date: string
): Promise<Photo[]> {
  const photos = query.data?.pages.flatMap((page) => page.items) ?? [];
  if (query.hasNextPage && photos.at(-1)?.takenAt === date) {
    const nextQuery = await query.fetchNextPage();
    if (!nextQuery.isError) return loadDayPhotos(nextQuery, date);
  }
  return photos.filter(({ takenAt }) => takenAt === date);
}

export function useStudentsWithoutPhotos(sessionId: string) {
  return usePagedQuery({
    queryKey: ['students-without-photos', sessionId],
    fetchPage: (cursor) =>
      listStudentsWithoutPhotos({ sessionId, cursor, limit: STUDENT_PAGE_SIZE }),
    refreshOn: [...PHOTO_TOPICS, 'student'],
  });
}

/** Uses the cached list of all children, unless the user has more children than one page holds. */
export function useSessionStudents(sessionId: string) {
  const allStudents = useStudents();
  const needsOwnQuery = allStudents.query.hasNextPage;
  const sessionStudents = usePagedQuery({
    queryKey: ['session-students', sessionId],
    fetchPage: (cursor) => listStudents({ sessionId, cursor, limit: STUDENT_PAGE_SIZE }),
    refreshOn: ['student', 'session'],
    enabled: needsOwnQuery,
  });
  const { items } = needsOwnQuery ? sessionStudents : allStudents;
  return items.filter((student) => student.sessionId === sessionId);
}
