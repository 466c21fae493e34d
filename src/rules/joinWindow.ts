import { isBefore } from 'date-fns';

/** Tells whether `now` is from `joinOpensAt` up to, and excluding, `endAt`. */
export function isJoinWindowOpen(lesson: { joinOpensAt: string; endAt: string }, now: Date) {
  return !isBefore(now, lesson.joinOpensAt) && isBefore(now, lesson.endAt);
}
