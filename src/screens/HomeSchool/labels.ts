import { differenceInCalendarDays, isAfter } from 'date-fns';

import { i18n } from '../../locales';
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

export function formatDeadline(dueAt: string, now: Date) {
  if (isAfter(now, dueAt)) return i18n.t('homeSchool.deadline.passed');
  const dayCount = differenceInCalendarDays(dueAt, now);
  return dayCount === 0
    ? i18n.t('homeSchool.deadline.today')
    : i18n.t('homeSchool.deadline.inDays', { count: dayCount });
}

export function formatTally(
  tally: Pick<MissionDetail, 'studentCount' | 'waitingCount' | 'reviewedCount'>
) {
  return i18n.t('homeSchool.mission.tally', {
    submittedCount: tally.waitingCount + tally.reviewedCount,
    count: tally.studentCount,
  });
}
