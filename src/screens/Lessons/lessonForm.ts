import { format, parseISO } from 'date-fns';
import * as yup from 'yup';

import { i18n } from '../../locales';
import type { LessonTime } from '../../services/lessons';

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
