import {
  findNearestWeek,
  findPreviousBalance,
  findUnrecordedWeek,
  getWeekNumber,
  getWeekStart,
} from './allowance';

const period = { firstWeekStart: '2026-12-28', lastWeekStart: '2027-01-18' };
const buildEntries = (...weekStarts: string[]) =>
  weekStarts.map((weekStart) => ({ weekStart, balance: 0 }));

test.each(['2026-12-28', '2027-01-01', '2027-01-03'])(
  '%s is in the week of December 28',
  (date) => {
    expect(getWeekStart(date)).toBe('2026-12-28');
  }
);

test('week numbers continue across the new year', () => {
  expect(getWeekNumber(period, '2027-01-11')).toBe(3);
});

test.each([
  ['2026-12-01', '2026-12-28'],
  ['2027-01-10', '2027-01-04'],
  ['2027-03-01', '2027-01-18'],
])('the camp week nearest to %s begins on %s', (today, expectedWeekStart) => {
  expect(findNearestWeek(period, today)).toBe(expectedWeekStart);
});

describe('findUnrecordedWeek', () => {
  test('prefers the current week', () => {
    expect(findUnrecordedWeek(period, [], '2027-01-13')).toBe('2027-01-11');
  });

  test('falls back to a missed week', () => {
    const entries = buildEntries('2027-01-11', '2026-12-28');
    expect(findUnrecordedWeek(period, entries, '2027-01-13')).toBe('2027-01-04');
  });

  test('offers the next week when none was missed', () => {
    const entries = buildEntries('2026-12-28');
    expect(findUnrecordedWeek(period, entries, '2026-12-30')).toBe('2027-01-04');
  });

  test('finds nothing in a complete ledger', () => {
    const entries = buildEntries('2027-01-18', '2027-01-11', '2027-01-04', '2026-12-28');
    expect(findUnrecordedWeek(period, entries, '2027-01-13')).toBeUndefined();
  });
});

test.each([
  ['2026-12-28', 0],
  ['2027-01-04', 100],
  ['2027-01-11', 100],
  ['2027-01-18', 400],
])('the balance before %s is %d', (weekStart, expectedBalance) => {
  const entries = [
    { weekStart: '2027-01-11', balance: 400 },
    { weekStart: '2026-12-28', balance: 100 },
  ];
  expect(findPreviousBalance(entries, weekStart)).toBe(expectedBalance);
});
