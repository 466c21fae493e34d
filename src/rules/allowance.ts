import { addDays, differenceInCalendarWeeks, format, parseISO, startOfISOWeek } from 'date-fns';

import type { Role } from '../services/account';
import type { AllowanceLedger, AllowanceWeek } from '../services/allowance';
import type { Session } from '../services/students';

// Every date here is a YYYY-MM-DD string, so string order is date order.

export const DAYS_PER_WEEK = 7;

export type AllowancePeriod = Pick<AllowanceLedger, 'firstWeekStart' | 'lastWeekStart'>;
type WeekBalance = Pick<AllowanceWeek, 'weekStart' | 'balance'>;

const formatIsoDate = (date: Date) => format(date, 'yyyy-MM-dd');

export function shiftDate(date: string, dayCount: number) {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: string) {
  return formatIsoDate(startOfISOWeek(parseISO(date)));
}

export function getWeekEnd(weekStart: string) {
  return shiftDate(weekStart, DAYS_PER_WEEK - 1);
}

/** The first week of `period` is 1. */
export function getWeekNumber({ firstWeekStart }: AllowancePeriod, weekStart: string) {
  return differenceInCalendarWeeks(parseISO(weekStart), parseISO(firstWeekStart)) + 1;
}

export function isWeekInPeriod(period: AllowancePeriod, weekStart: string) {
  return weekStart >= period.firstWeekStart && weekStart <= period.lastWeekStart;
}

/** Returns the week of `period` that is nearest to `today`. */
export function findNearestWeek({ firstWeekStart, lastWeekStart }: AllowancePeriod, today: string) {
  const weekStart = getWeekStart(today);
  if (weekStart < firstWeekStart) return firstWeekStart;
  return weekStart > lastWeekStart ? lastWeekStart : weekStart;
}

/** Returns the latest unrecorded week that has begun, or else the first one to come. */
export function findUnrecordedWeek(period: AllowancePeriod, entries: WeekBalance[], today: string) {
  const unrecordedWeeks = Array.from(
    { length: getWeekNumber(period, period.lastWeekStart) },
    (_, index) => shiftDate(period.firstWeekStart, index * DAYS_PER_WEEK)
  ).filter((weekStart) => !entries.some((entry) => entry.weekStart === weekStart));
  return unrecordedWeeks.filter((weekStart) => weekStart <= today).at(-1) ?? unrecordedWeeks[0];
}

/** Returns the balance before `weekStart`. `entries` has the newest week first. */
export function findPreviousBalance(entries: WeekBalance[], weekStart: string) {
  return entries.find((entry) => entry.weekStart < weekStart)?.balance ?? 0;
}

export function canRecordAllowance(role: Role, session: Pick<Session, 'phase'>) {
  return role === 'korean_teacher' && session.phase !== 'ended';
}
