import { TZDate } from '@date-fns/tz';
import { format, isAfter, isBefore, parse, parseISO } from 'date-fns';

import type { Role } from '../services/account';
import type { Mission, MissionDetail, MissionSchedule } from '../services/missions';
import type { HomeSchoolWeek, Submission, WeekStatus } from '../services/submissions';

export function canOpenReviewQueue(role: Role) {
  return role === 'foreign_teacher' || role === 'admin';
}

type AnswerCounts = Pick<MissionDetail, 'waitingCount' | 'reviewedCount'>;

export function countAnswers({ waitingCount, reviewedCount }: AnswerCounts) {
  return waitingCount + reviewedCount;
}

/** For a mission that the user manages. Only an admin may delete one that has answers. */
export function canDeleteMission(role: Role, mission: AnswerCounts) {
  return role === 'admin' || countAnswers(mission) === 0;
}

/**
 * Splits the weeks for a child's list. `recent` is the next week to open and then the opened ones,
 * latest first. `later` is the other unopened weeks, in order.
 */
export function groupWeeks<Week extends Pick<HomeSchoolWeek, 'weekNo' | 'status'>>(
  weeks: Week[],
  currentWeekNo: number | undefined
) {
  const current = weeks.find((week) => week.weekNo === currentWeekNo);
  const others = weeks.filter((week) => week !== current);
  const opened = others.filter((week) => week.status !== 'upcoming').reverse();
  const unopened = others.filter((week) => week.status === 'upcoming');
  const nextCount = opened.length > 0 ? 1 : 0;
  return {
    current,
    recent: [...unopened.slice(0, nextCount), ...opened],
    later: unopened.slice(nextCount),
  };
}

/** Tells an unopened or a closed mission from one that still waits for its answer. */
export function computeWeekStatus(
  status: Submission['status'],
  { opensAt, closesAt }: Pick<Mission, 'opensAt' | 'closesAt'>,
  now: Date
): WeekStatus {
  if (status !== 'not_started') return status;
  if (isBefore(now, opensAt)) return 'upcoming';
  return isAfter(now, closesAt) ? 'missed' : status;
}

/** A mission's dates as YYYY-MM-DD and HH:mm, in its session's time zone. */
export interface LocalSchedule {
  opensDate: string;
  opensTime: string;
  dueDate: string;
  dueTime: string;
}

export function convertToLocalSchedule(
  { opensAt, dueAt }: MissionSchedule,
  timeZone: string
): LocalSchedule {
  const formatInZone = (instant: string, pattern: string) =>
    format(new TZDate(parseISO(instant), timeZone), pattern);
  return {
    opensDate: formatInZone(opensAt, 'yyyy-MM-dd'),
    opensTime: formatInZone(opensAt, 'HH:mm'),
    dueDate: formatInZone(dueAt, 'yyyy-MM-dd'),
    dueTime: formatInZone(dueAt, 'HH:mm'),
  };
}

export function convertToMissionSchedule(local: LocalSchedule, timeZone: string): MissionSchedule {
  const parseInZone = (date: string, time: string) =>
    new Date(parse(`${date} ${time}`, 'yyyy-MM-dd HH:mm', TZDate.tz(timeZone))).toISOString();
  return {
    opensAt: parseInZone(local.opensDate, local.opensTime),
    dueAt: parseInZone(local.dueDate, local.dueTime),
  };
}
