import { describeError, translateErrorCode } from '../../locales/errorMessage';
import { formatDate, formatPesos, joinDetails } from '../../locales/format';
import { formatStudentName, type StudentNames } from '../../locales/names';
import { getWeekEnd } from '../../rules/allowance';
import type { AllowanceContent } from '../../services/allowance';
import { ApiError } from '../../services/apiError';

export function formatWeekRange(weekStart: string) {
  return `${formatDate(weekStart)} – ${formatDate(getWeekEnd(weekStart))}`;
}

/** Formats a week's amounts as "+1,000 · −750". */
export function formatAmounts({ paid, spent }: AllowanceContent) {
  return joinDetails(`+${paid.toLocaleString('en-US')}`, `−${spent.toLocaleString('en-US')}`);
}

/** Like `describeError`, with the child's name in the user's language and the shortfall in pesos. */
export function describeAllowanceError(
  error: unknown,
  students: (StudentNames & { id: string })[]
) {
  if (!(error instanceof ApiError)) return describeError(error);
  const { code, params } = error;
  const student = students.find(({ id }) => id === params.studentId);
  return translateErrorCode(code, {
    ...params,
    ...(student && { studentName: formatStudentName(student) }),
    ...(params.shortfall && { shortfall: formatPesos(Number(params.shortfall)) }),
  });
}
