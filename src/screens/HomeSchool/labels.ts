import { differenceInCalendarDays, isAfter } from 'date-fns';

import { i18n } from '../../locales';
import { formatDate } from '../../locales/format';
import { countAnswers } from '../../rules/homeSchool';
import type { MissionDetail } from '../../services/missions';
import type { WeekStatus } from '../../services/submissions';
import type { Tone } from '../../theme/tokens';

export const STATUS_TONES: Record<WeekStatus, Tone> = {
  upcoming: 'neutral',
  no_mission: 'neutral',
  not_started: 'amber',
  missed: 'red',
  submitted: 'blue',
  reviewed: 'green',
};

export const formatWeek = (weekNo: number) => i18n.t('homeSchool.week', { weekNo });

export const formatScore = (score: number) => i18n.t('homeSchool.points', { count: score });

/** The score once there is one, which may be 0, and else the name of the status. */
export function formatOutcome(status: WeekStatus, score: number | undefined) {
  return score === undefined ? i18n.t(`homeSchool.status.${status}`) : formatScore(score);
}

export function formatSubmissionDate(submittedAt: string, isLate: boolean) {
  const date = formatDate(submittedAt);
  return i18n.t(isLate ? 'homeSchool.submittedLateOn' : 'homeSchool.submittedOn', { date });
}

export function formatDeadline(dueAt: string, now: Date) {
  if (isAfter(now, dueAt)) return i18n.t('homeSchool.deadline.passed');
  const dayCount = differenceInCalendarDays(dueAt, now);
  return dayCount === 0
    ? i18n.t('homeSchool.deadline.today')
    : i18n.t('homeSchool.deadline.inDays', { count: dayCount });
}

export function formatSubmittedCount(
  mission: Pick<MissionDetail, 'studentCount' | 'waitingCount' | 'reviewedCount'>
) {
  return i18n.t('homeSchool.mission.submittedCount', {
    submittedCount: countAnswers(mission),
    count: mission.studentCount,
  });
}
