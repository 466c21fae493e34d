import { addHours, format, isBefore, parseISO, startOfHour } from 'date-fns';
import * as yup from 'yup';

import { i18n } from '../../locales';
import type { LessonTime } from '../../services/lessons';

const DEFAULT_DURATION_MIN = 25;

/** `date` (YYYY-MM-DD) and `time` (HH:mm) are in the phone's zone. */
export interface TimeValues {
  date: string;
  time: string;
  durationMin: number;
}

export interface ScheduleValues {
  studentId: string;
  teacherId: string;
  slot: TimeValues;
  weekCount: number;
}

// The pickers offer only values within the limits, and the server checks the time.
export const scheduleSchema: yup.ObjectSchema<ScheduleValues> = yup.object({
  studentId: yup.string().required(() => i18n.t('lessons.schedule.childRequired')),
  teacherId: yup.string().defined(),
  slot: yup.object({
    date: yup.string().required(),
    time: yup.string().required(),
    durationMin: yup.number().required(),
  }),
  weekCount: yup.number().required(),
});

export function buildTimeValues(startAt: Date | string, durationMin: number): TimeValues {
  return { date: format(startAt, 'yyyy-MM-dd'), time: format(startAt, 'HH:mm'), durationMin };
}

export function buildLessonTime({ date, time, durationMin }: TimeValues): LessonTime {
  return { startAt: parseISO(`${date}T${time}`).toISOString(), durationMin };
}

/** Returns `draftSlot` unless it is absent or has passed, and else a full hour soon after `now`. */
export function chooseInitialSlot(draftSlot: TimeValues | undefined, now: Date) {
  if (draftSlot && isBefore(now, buildLessonTime(draftSlot).startAt)) return draftSlot;
  const durationMin = draftSlot?.durationMin ?? DEFAULT_DURATION_MIN;
  return buildTimeValues(startOfHour(addHours(now, 2)), durationMin);
}
