import { TZDate } from '@date-fns/tz';
import {
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  isSameYear,
  parse,
  parseISO,
} from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

import { getServerNow } from '../context/account';
import { getLocale, i18n } from './index';

/** An RFC 3339 instant, a YYYY-MM-DD date or a Date. `parseISO` reads a date in the phone's zone. */
type DateInput = string | Date;

const PATTERNS = {
  time: { ko: 'a h:mm', en: 'h:mm a' },
  date: { ko: 'M월 d일', en: 'MMM d' },
  dateWithYear: { ko: 'yyyy년 M월 d일', en: 'MMM d, yyyy' },
  dateWithWeekday: { ko: 'M월 d일 EEEE', en: 'EEEE, MMM d' },
  shortDate: { ko: 'M/d', en: 'M/d' },
};

function parseInput(input: DateInput) {
  return typeof input === 'string' ? parseISO(input) : input;
}

/** Formats in the phone's zone, or in `timeZone`. */
export function formatDate(
  input: DateInput,
  pattern: keyof typeof PATTERNS = 'date',
  timeZone?: string
) {
  const date = timeZone ? new TZDate(parseInput(input), timeZone) : parseInput(input);
  const locale = getLocale();
  return format(date, PATTERNS[pattern][locale], { locale: locale === 'ko' ? ko : enUS });
}

export function formatTime(input: DateInput, timeZone?: string) {
  return formatDate(input, 'time', timeZone);
}

/** Formats an HH:mm value. */
export function formatTimeOfDay(time: string) {
  return formatTime(parse(time, 'HH:mm', new Date()));
}

/** "Today", "Tomorrow", "Yesterday" or the date. */
export function formatDay(input: DateInput) {
  const date = parseInput(input);
  const now = getServerNow();
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === 0) return i18n.t('common.today');
  if (dayOffset === 1) return i18n.t('common.tomorrow');
  if (dayOffset === -1) return i18n.t('common.yesterday');
  return formatDate(date, isSameYear(date, now) ? 'date' : 'dateWithYear');
}

export function formatDayAndTime(input: DateInput) {
  return i18n.t('common.dayAndTime', { day: formatDay(input), time: formatTime(input) });
}

/** "10 min ago" for a recent instant, and `formatOlder` for any other. */
export function formatAge(
  input: DateInput,
  formatOlder: (input: DateInput) => string = formatDayAndTime
) {
  const minuteCount = differenceInMinutes(getServerNow(), parseInput(input));
  if (minuteCount < 1) return i18n.t('common.justNow');
  if (minuteCount < 60) return i18n.t('common.minutesAgo', { count: minuteCount });
  if (minuteCount < 6 * 60)
    return i18n.t('common.hoursAgo', { count: Math.floor(minuteCount / 60) });
  return formatOlder(input);
}

/** Formats a duration as m:ss. */
export function formatCountdown(secondCount: number) {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function formatPesos(amount: number) {
  return `${amount < 0 ? '−' : ''}₱${Math.abs(amount).toLocaleString('en-US')}`;
}

/** Joins the parts of a secondary line, and skips the absent ones. */
export function joinDetails(...parts: (string | false | undefined)[]) {
  return parts.filter(Boolean).join(' · ');
}
