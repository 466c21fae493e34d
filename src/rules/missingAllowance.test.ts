import { groupByUnrecordedWeek } from './missingAllowance';

const jiwoo = { name: '최지우', englishName: 'Jiwoo' };
const harin = { name: '유하린', englishName: 'Harin' };

test('missing weeks are grouped across children, oldest first', () => {
  const weeks = groupByUnrecordedWeek([
    { studentId: 'jiwoo', sessionId: 'cebu', student: jiwoo, weekStarts: ['2027-01-11'] },
    {
      studentId: 'harin',
      sessionId: 'cebu',
      student: harin,
      weekStarts: ['2027-01-04', '2027-01-11'],
    },
  ]);

  expect(weeks).toEqual([
    { sessionId: 'cebu', weekStart: '2027-01-04', students: [harin] },
    { sessionId: 'cebu', weekStart: '2027-01-11', students: [jiwoo, harin] },
  ]);
});

test('the same week of two sessions stays separate', () => {
  const weeks = groupByUnrecordedWeek([
    { studentId: 'jiwoo', sessionId: 'cebu', student: jiwoo, weekStarts: ['2027-01-11'] },
    { studentId: 'harin', sessionId: 'clark', student: harin, weekStarts: ['2027-01-11'] },
  ]);

  expect(weeks.map(({ sessionId }) => sessionId)).toEqual(['cebu', 'clark']);
});
