import { addHours, isAfter, parseISO } from 'date-fns';

const EDIT_WINDOW_HOURS = 24;

export function isWithinEditWindow(createdAt: string, now: Date) {
  return !isAfter(now, addHours(parseISO(createdAt), EDIT_WINDOW_HOURS));
}
