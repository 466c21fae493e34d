import { chooseInitialSlot } from './lessonForm';

const NOW = new Date(2027, 1, 10, 9, 20);

test('a new form starts at a full hour', () => {
  expect(chooseInitialSlot(undefined, NOW)).toEqual({
    date: '2027-02-10',
    time: '11:00',
    durationMin: 25,
  });
});

test("a draft's future time is kept", () => {
  const draftSlot = { date: '2027-02-10', time: '09:30', durationMin: 40 };

  expect(chooseInitialSlot(draftSlot, NOW)).toEqual(draftSlot);
});

test("a draft's past time is replaced, and its duration is kept", () => {
  const draftSlot = { date: '2027-02-03', time: '19:00', durationMin: 40 };

  expect(chooseInitialSlot(draftSlot, NOW)).toEqual({
    date: '2027-02-10',
    time: '11:00',
    durationMin: 40,
  });
});
