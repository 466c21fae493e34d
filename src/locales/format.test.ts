import { formatDate, formatTime } from './format';
import { changeLocale } from './index';
import { formatFamiliarName } from './names';

beforeEach(() => changeLocale('ko'));

test('a date without a time is not shifted by the time zone', () => {
  expect(formatDate('2027-01-15', 'dateWithWeekday')).toBe('1월 15일 금요일');
});

test('a time can be shown in the camp time zone', () => {
  expect(formatTime('2027-01-15T00:41:00Z', 'Asia/Manila')).toBe('오전 8:41');
});

test.each([
  ['김서연', '서연이'],
  ['최지우', '지우'],
])('the familiar name of %s is %s', (name, expected) => {
  expect(formatFamiliarName({ name, englishName: 'Alex Kim' })).toBe(expected);
});
