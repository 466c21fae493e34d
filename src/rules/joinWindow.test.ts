import { isJoinWindowOpen } from './joinWindow';

const lesson = { joinOpensAt: '2027-02-10T10:50:00Z', endAt: '2027-02-10T11:30:00Z' };

test.each([
  ['closed one millisecond before joinOpensAt', '2027-02-10T10:49:59.999Z', false],
  ['open at joinOpensAt', '2027-02-10T10:50:00Z', true],
  ['open at joinOpensAt given in another zone', '2027-02-10T19:50:00+09:00', true],
  ['open one millisecond before endAt', '2027-02-10T11:29:59.999Z', true],
  ['closed at endAt', '2027-02-10T11:30:00Z', false],
])('the join window is %s', (_description, now, expected) => {
  expect(isJoinWindowOpen(lesson, new Date(now))).toBe(expected);
});
