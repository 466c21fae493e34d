import { useApiQuery, usePagedQuery } from '../../hooks/useApiQuery';
import { readCachedItems } from '../../offline/queryCache';
import {
  fetchLesson,
  listLessons,
  listLessonTeachers,
  type Lesson,
  type LessonPeriod,
} from '../../services/lessons';

export function useLessons(period: LessonPeriod, studentId: string | undefined) {
  return usePagedQuery({
    queryKey: ['lessons', period, studentId],
    fetchPage: (cursor) => listLessons({ period, studentId, cursor }),
    refreshOn: ['lesson'],
  });
}

export function useLesson(lessonId: string | undefined) {
  return useApiQuery({
    queryKey: ['lesson', lessonId],
    fetchData: () => fetchLesson(lessonId ?? ''),
    findCachedData: () => readCachedItems<Lesson>(['lessons']).find(({ id }) => id === lessonId),
    refreshOn: ['lesson'],
    enabled: lessonId !== undefined,
  });
}

export function useLessonTeachers(studentId: string | undefined) {
  return useApiQuery({
    queryKey: ['lesson-teachers', studentId],
    fetchData: () => listLessonTeachers(studentId ?? ''),
    refreshOn: ['student', 'user'],
    enabled: studentId !== undefined,
  });
}
