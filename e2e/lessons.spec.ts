import { prepareLesson, setStartTime } from './support/lessons';
import { expect, test } from './support/test';

test('an overlap is refused with its time, and a weekly series appears live for the parent', async ({
  server,
  openAppAs,
}) => {
  const { link } = await prepareLesson(server, 60);
  const parent = await openAppAs('new-parent', { link });
  const teacher = await openAppAs('foreign-teacher', { link });

  await teacher.tapButton('Schedule');
  await setStartTime(teacher, '11:10');
  await teacher.tapButton('Schedule lesson');
  await expect(
    teacher.findText('This overlaps another lesson of this child (Today, 11:00 AM).')
  ).toBeVisible();
  await setStartTime(teacher, '14:00');
  await teacher.tapButton('Repeat: Just once');
  await teacher.findControl('radio', 'Weekly, 2 lessons').click();
  await teacher.tapButton('Schedule 2 lessons');

  await expect(parent.findText('2:00 PM')).toHaveCount(2);
  await expect(parent.findText('1:00 PM camp time')).toHaveCount(2);
});

test('an admin chooses a child and a length, and the lesson goes to the assigned teacher', async ({
  server,
  openAppAs,
}) => {
  const { teacherApi } = await prepareLesson(server);
  const admin = await openAppAs('admin');
  await admin.openSection('lessons');
  await admin.tapButton('Schedule');
  await admin.tapButton('Schedule lesson');
  await expect(admin.findText('Choose a child')).toBeVisible();

  await admin.tapButton(/^Child: /);
  await admin.findControl('radio', /Harin/).click();
  await admin.tapButton('Length: 25 min');
  await admin.findControl('radio', '40 min').click();
  await expect(admin.findControl('button', 'Length: 40 min')).toBeVisible();
  await admin.tapButton('Schedule lesson');

  await expect
    .poll(() => teacherApi.listItems('/lessons?period=upcoming&studentId=harin'))
    .toMatchObject([{ durationMin: 20 }, { durationMin: 40, teacherId: 'foreign-teacher' }]);
});

test('a lost response does not block the next lesson', async ({ server, openAppAs }) => {
  const { link } = await prepareLesson(server);
  const teacher = await openAppAs('foreign-teacher', { link });
  await teacher.tapButton('Schedule');
  await setStartTime(teacher, '14:00');
  teacher.network.injectFault(/^POST \/lessons/, 'lose-response');
  await teacher.tapButton('Schedule lesson');
  await expect(teacher.findText(teacher.t('common.errors.unreachable'))).toBeVisible();
  teacher.network.restore();
  await teacher.goBack();

  await teacher.tapButton('Schedule');
  await setStartTime(teacher, '16:00');
  await teacher.tapButton('Schedule lesson');

  await expect(teacher.findText('Lesson scheduled')).toBeVisible();
  await expect(teacher.findText('2:00 PM')).toBeVisible();
  await expect(teacher.findText('4:00 PM')).toBeVisible();
});

test('an admin moves, cancels and deletes a lesson, and the parent sees each change', async ({
  server,
  openAppAs,
}) => {
  const { link } = await prepareLesson(server, 60);
  const parent = await openAppAs('new-parent');
  await parent.openSection('lessons');
  const admin = await openAppAs('admin', { link });
  async function chooseAction(label: string) {
    await admin.tapButton(/^More: Harin Yoo/);
    await admin.tapButton(label);
  }

  await chooseAction('Move lesson');
  await setStartTime(admin, '15:30');
  await admin.tapButton('Move and tell the family');
  await expect(parent.findText('3:30 PM')).toBeVisible();

  await chooseAction('Cancel lesson');
  await admin.tapButton('Cancel and tell the family');
  await expect(parent.findText('Cancelled')).toBeVisible();

  await chooseAction('Delete');
  await expect(admin.findText('Delete this lesson?')).toBeVisible();
  await admin.tapButton('Delete');
  await expect(parent.findText('No upcoming lessons')).toBeVisible();
});

test("another family's lesson is not available by its id", async ({ server, openAppAs }) => {
  const { link } = await prepareLesson(server, 60);

  const parent = await openAppAs('parent', { link });

  await expect(parent.findText('Not available')).toBeVisible();
});
