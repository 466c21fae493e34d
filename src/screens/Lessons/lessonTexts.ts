import { differenceInCalendarDays, differenceInMinutes, isBefore, isSameYear } from 'date-fns';

import { getServerNow } from '../../context/account';
import { i18n } from '../../locales';
import { describeError, translateErrorCode } from '../../locales/errorMessage';
import {
  formatDate,
  formatDay,
  formatDayAndTime,
  formatTime,
  joinDetails,
} from '../../locales/format';
import { formatAuthorName, formatStudentName } from '../../locales/names';
import type { Role } from '../../services/account';
import { ApiError } from '../../services/apiError';
import type { Lesson } from '../../services/lessons';

export function formatTeacherName(lesson: Lesson) {
  return i18n.t('lessons.teacherName', { name: formatAuthorName(lesson.teacher) });
}

/** The teacher for a parent, and the child for staff. */
export function formatCounterpartName(lesson: Lesson, role: Role) {
  return role === 'parent' ? formatTeacherName(lesson) : formatStudentName(lesson.student);
}

export function formatDuration(durationMin: number) {
  return i18n.t('lessons.duration', { count: durationMin });
}

/** The date, after "Today", "Tomorrow" or "Yesterday" where one applies. */
export function formatLessonDay(startAt: string) {
  const now = getServerNow();
  return joinDetails(
    Math.abs(differenceInCalendarDays(startAt, now)) <= 1 && formatDay(startAt),
    formatDate(startAt, isSameYear(startAt, now) ? 'dateWithWeekday' : 'dateWithYear')
  );
}

/** The time in `timeZone`, with its date if that is not the phone's date. */
export function formatCampTime(startAt: string, timeZone: string) {
  const day = formatDate(startAt, 'date', timeZone);
  const time = formatTime(startAt, timeZone);
  return i18n.t('lessons.campTime', {
    time: day === formatDate(startAt) ? time : i18n.t('common.dayAndTime', { day, time }),
  });
}

/** When the join window opens, or how near the start is while it is open. */
export function describeJoinWindow(lesson: Lesson, now: Date) {
  if (isBefore(now, lesson.joinOpensAt))
    return i18n.t('lessons.joinOpensAt', { time: formatDayAndTime(lesson.joinOpensAt) });
  if (!isBefore(now, lesson.endAt)) return i18n.t('errors.lesson_finished');
  const count = differenceInMinutes(lesson.startAt, now, { roundingMethod: 'ceil' });
  return count > 0 ? i18n.t('lessons.startsIn', { count }) : i18n.t('lessons.hasStarted');
}

/** The server sends the parameters `startAt` and `date` unformatted. */
export function describeSchedulingError(error: unknown) {
  if (!(error instanceof ApiError)) return describeError(error);
  const { startAt, date } = error.params;
  return translateErrorCode(error.code, {
    ...(startAt && { startAt: formatDayAndTime(startAt) }),
    ...(date && { date: formatDate(date, 'dateWithYear') }),
  });
}
