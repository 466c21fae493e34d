import { useAccount } from '../context/AccountContext';
import { readCachedItems } from '../offline/queryCache';
import { fetchStudent, listStudents, type Student } from '../services/students';
import { useApiQuery, usePagedQuery } from './useApiQuery';

const PAGE_SIZE = 200;
const PHASE_ORDER = ['camp', 'home_school', 'ended'];

/** The children whom the user may see, by name. */
export function useStudents(search = '') {
  return usePagedQuery({
    queryKey: ['students', search],
    fetchPage: (cursor) => listStudents({ cursor, limit: PAGE_SIZE, search: search || undefined }),
    refreshOn: ['student', 'session'],
    isSearch: search !== '',
  });
}

export function useStudent(studentId: string | undefined) {
  return useApiQuery({
    queryKey: ['student', studentId],
    fetchData: () => fetchStudent(studentId ?? ''),
    findCachedData: () => readCachedItems<Student>(['students']).find(({ id }) => id === studentId),
    refreshOn: ['student', 'session'],
    enabled: studentId !== undefined,
  });
}

export function sortByPhase(students: Student[]) {
  const getRank = (student: Student) => PHASE_ORDER.indexOf(student.session.phase);
  return [...students].sort((first, second) => getRank(first) - getRank(second));
}

/**
 * `student` is the child for a screen about one child: the selected one, or else the first at camp.
 * `filterStudent` is the child for a list that staff can also view for all children.
 */
export function useSelectedStudent() {
  const { user, selectedStudentId } = useAccount();
  const { query, items } = useStudents();
  const listed = items.find(({ id }) => id === selectedStudentId);
  const unlisted = useStudent(!listed && query.hasNextPage ? selectedStudentId : undefined).data;
  const selected = listed ?? unlisted;
  const student = selected ?? sortByPhase(items)[0];
  return {
    query,
    students: items,
    student,
    filterStudent: user.role === 'parent' ? student : selected,
  };
}
