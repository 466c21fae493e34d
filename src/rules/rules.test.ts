import { buildSession } from '../testing/records';
import { isWithinEditWindow } from './editWindow';
import { shouldNotify } from './notification';
import { computeSessionProgress } from './sessionProgress';
import { countCharacters } from './text';

test('text is trimmed, composed and counted in code points', () => {
  expect(countCharacters(` ${'한'.normalize('NFD')}😀\n`)).toBe(2);
});

test.each([
  ['2027-01-16T04:00:00.000Z', true],
  ['2027-01-16T04:00:00.001Z', false],
])('the edit window at %s is open: %s', (now, expected) => {
  expect(isWithinEditWindow('2027-01-15T04:00:00.000Z', new Date(now))).toBe(expected);
});

test.each([
  ['camp', '2027-01-01', { stage: 'upcoming', daysLeft: 3 }],
  ['camp', '2027-01-04', { stage: 'camp', dayNumber: 1, daysLeft: 27 }],
  ['camp', '2027-01-31', { stage: 'camp', dayNumber: 28, fraction: 1 }],
  ['home_school', '2027-02-07', { weekNumber: 1, firstDate: '2027-02-01' }],
  ['home_school', '2027-02-08', { weekNumber: 2 }],
  ['home_school', '2027-05-31', { weekNumber: 17, daysLeft: 0 }],
])('session progress in phase %s on %s', (phase, today, expected) => {
  expect(computeSessionProgress(buildSession({ phase, today }))).toMatchObject(expected);
});

describe('shouldNotify', () => {
  const quietHours = { start: '22:00', end: '07:00', timeZone: 'Asia/Seoul' };
  const night = new Date('2027-01-15T06:59:00+09:00');

  test.each([
    [night, false],
    [new Date('2027-01-15T07:00:00+09:00'), true],
  ])('with quiet hours across midnight, at %s: %s', (now, expected) => {
    expect(
      shouldNotify({ section: 'life', urgent: false }, { pushEnabled: {}, quietHours }, now)
    ).toBe(expected);
  });

  test('an urgent alert skips quiet hours', () => {
    expect(
      shouldNotify({ section: 'life', urgent: true }, { pushEnabled: {}, quietHours }, night)
    ).toBe(true);
  });

  test('an urgent alert still obeys its section toggle', () => {
    expect(
      shouldNotify({ section: 'life', urgent: true }, { pushEnabled: { life: false } }, night)
    ).toBe(false);
  });
});
