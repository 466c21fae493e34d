import { i18n } from '../locales';
import { formatStudentName, type StudentNames } from '../locales/names';

const MAX_LISTED_NAME_COUNT = 2;

/** Formats students as "Seoyeon Kim, Jiwoo Choi and 3 more". */
export function formatStudentList(students: StudentNames[]) {
  const names = students.slice(0, MAX_LISTED_NAME_COUNT).map(formatStudentName).join(', ');
  const count = students.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? i18n.t('today.namesAndMore', { names, count }) : names;
}
