import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns';

import type { Session } from '../services/students';

export const HOME_SCHOOL_WEEK_COUNT = 17;

export type SessionDates = Pick<
  Session,
  'phase' | 'today' | 'campStart' | 'campEnd' | 'homeSchoolEnd'
>;

export type SessionProgress = { fraction: number; firstDate: string; lastDate: string } & (
  | { stage: 'upcoming'; daysLeft: number }
  | { stage: 'camp'; dayNumber: number; daysLeft: number }
  | { stage: 'home_school'; weekNumber: number; daysLeft: number }
  | { stage: 'ended' }
);

function countDays(from: string, to: string) {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** Uses the server's `phase` and `today`, so the phone's clock and zone play no part. */
export function computeSessionProgress(session: SessionDates): SessionProgress {
  const { phase, today, campStart, campEnd, homeSchoolEnd } = session;
  if (phase === 'ended') {
    return { stage: 'ended', fraction: 1, firstDate: campStart, lastDate: homeSchoolEnd };
  }
  if (phase === 'home_school') {
    const dayNumber = countDays(campEnd, today);
    return {
      stage: 'home_school',
      weekNumber: Math.min(Math.ceil(dayNumber / 7), HOME_SCHOOL_WEEK_COUNT),
      daysLeft: countDays(today, homeSchoolEnd),
      fraction: dayNumber / countDays(campEnd, homeSchoolEnd),
      firstDate: format(addDays(parseISO(campEnd), 1), 'yyyy-MM-dd'),
      lastDate: homeSchoolEnd,
    };
  }
  const campDates = { firstDate: campStart, lastDate: campEnd };
  if (today < campStart) {
    return { stage: 'upcoming', daysLeft: countDays(today, campStart), fraction: 0, ...campDates };
  }
  const dayNumber = countDays(campStart, today) + 1;
  const fraction = dayNumber / (countDays(campStart, campEnd) + 1);
  return { stage: 'camp', dayNumber, daysLeft: countDays(today, campEnd), fraction, ...campDates };
}

/** Updates can be posted from the first day of camp until the session ends. */
export function acceptsUpdates(session: SessionDates) {
  return session.phase !== 'ended' && session.today >= session.campStart;
}
