import type { MissingAllowance } from '../services/today';

export interface UnrecordedWeek {
  sessionId: string;
  weekStart: string;
  students: MissingAllowance['student'][];
}

/** Turns each child's missing weeks into one item for each session and week, oldest first. */
export function groupByUnrecordedWeek(missingAllowance: MissingAllowance[]) {
  const weeksByKey = new Map<string, UnrecordedWeek>();
  for (const { sessionId, student, weekStarts } of missingAllowance) {
    for (const weekStart of weekStarts) {
      const key = `${sessionId}:${weekStart}`;
      const students = [...(weeksByKey.get(key)?.students ?? []), student];
      weeksByKey.set(key, { sessionId, weekStart, students });
    }
  }
  return [...weeksByKey.values()].sort((first, second) =>
    first.weekStart.localeCompare(second.weekStart)
  );
}
