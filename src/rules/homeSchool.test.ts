import type { WeekStatus } from '../services/submissions';
import {
  canDeleteMission,
  computeWeekStatus,
  convertToLocalSchedule,
  convertToMissionSchedule,
  groupWeeks,
} from './homeSchool';

function groupWeekNumbers(statuses: WeekStatus[], currentWeekNo?: number) {
  const weeks = statuses.map((status, index) => ({ weekNo: index + 1, status }));
  const { current, recent, later } = groupWeeks(weeks, currentWeekNo);
  return {
    current: current?.weekNo,
    recent: recent.map((week) => week.weekNo),
    later: later.map((week) => week.weekNo),
  };
}

describe('groupWeeks', () => {
  it('lists the next week and then the opened ones, latest first', () => {
    expect(
      groupWeekNumbers(['reviewed', 'missed', 'not_started', 'upcoming', 'upcoming'], 3)
    ).toEqual({ current: 3, recent: [4, 2, 1], later: [5] });
  });

  it('keeps the weeks in order before any has opened', () => {
    expect(groupWeekNumbers(['upcoming', 'upcoming'])).toEqual({ recent: [], later: [1, 2] });
  });
});

describe('computeWeekStatus', () => {
  const mission = { opensAt: '2027-02-01T00:00:00Z', closesAt: '2027-02-14T13:00:00Z' };

  it.each([
    ['2027-01-31T23:59:59.999Z', 'upcoming'],
    ['2027-02-01T00:00:00.000Z', 'not_started'],
    ['2027-02-14T13:00:00.000Z', 'not_started'],
    ['2027-02-14T13:00:00.001Z', 'missed'],
  ])('without an answer at %s is %s', (now, expected) => {
    expect(computeWeekStatus('not_started', mission, new Date(now))).toBe(expected);
  });

  it('keeps the status of an answer after closesAt', () => {
    expect(computeWeekStatus('submitted', mission, new Date('2027-03-01'))).toBe('submitted');
  });
});

describe('a schedule around midnight in Manila', () => {
  const instants = { opensAt: '2027-01-31T16:00:00.000Z', dueAt: '2027-02-28T15:30:00.000Z' };
  const local = {
    opensDate: '2027-02-01',
    opensTime: '00:00',
    dueDate: '2027-02-28',
    dueTime: '23:30',
  };

  it("is shown in the session's time zone", () => {
    expect(convertToLocalSchedule(instants, 'Asia/Manila')).toEqual(local);
  });

  it("is read in the session's time zone", () => {
    expect(convertToMissionSchedule(local, 'Asia/Manila')).toEqual(instants);
  });
});

test.each([
  ['foreign_teacher', 0, 0, true],
  ['foreign_teacher', 1, 0, false],
  ['foreign_teacher', 0, 1, false],
  ['admin', 1, 1, true],
] as const)(
  'canDeleteMission for %s with %d waiting and %d reviewed answers is %s',
  (role, waitingCount, reviewedCount, expected) => {
    expect(canDeleteMission(role, { waitingCount, reviewedCount })).toBe(expected);
  }
);
