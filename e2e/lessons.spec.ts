import {
  buildLessonLink,
  recordVideo,
  scheduleLesson,
  setMorningClock,
  setStartTime,
} from './support/lessons';
import { expect, test } from './support/test';

test('an overlap is refused with its time, and a weekly series appears live for the parent', async ({
  server,
  openAppAs,
}) => {
  const getInstant = await setMorningClock(server);
  const lessonId = await scheduleLesson(await server.signInAs('foreign-teacher'), getInstant(60));
  const parent = await openAppAs('new-parent', { link: buildLessonLink(lessonId) });
  const teacher = await openAppAs('foreign-teacher', { link: buildLessonLink(lessonId) });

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

test('an admin moves, cancels and deletes a lesson, and the parent sees each change', async ({
  server,
  openAppAs,
}) => {
  const getInstant = await setMorningClock(server);
  const lessonId = await scheduleLesson(await server.signInAs('foreign-teacher'), getInstant(60));
  const parent = await openAppAs('new-parent');
  await parent.openSection('lessons');
  const admin = await openAppAs('admin', { link: buildLessonLink(lessonId) });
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

test("a recording is uploaded after a retry, and the parent's alert leads to it playing and seeking", async ({
  server,
  openAppAs,
}) => {
  const getInstant = await setMorningClock(server);
  const lessonId = await scheduleLesson(await server.signInAs('foreign-teacher'), getInstant(30));
  await server.setClock(getInstant(60));
  const teacher = await openAppAs('foreign-teacher', { link: buildLessonLink(lessonId) });
  await teacher.tapButton(/^Add recording: Harin Yoo/);
  const file = await recordVideo(teacher);
  teacher.network.injectFault(/^POST .*recording/, 'error');
  await teacher.pickFiles('Choose a video', file);
  await expect(teacher.findControl('button', 'Retry')).toBeVisible();
  teacher.network.restore();
  await teacher.tapButton('Retry');
  await expect(teacher.findControl('button', 'Replace video')).toBeVisible();

  const parent = await openAppAs('new-parent');
  await parent.openTab('Alerts');
  await parent.tapButton(/Lesson recording for Harin Yoo/);
  await parent.tapButton(/^Watch recording/);

  const video = parent.page.locator('video');
  await video.evaluate((element: HTMLVideoElement) => element.play());
  await expect(video).toHaveJSProperty('ended', true);
  await video.evaluate((element: HTMLVideoElement) => void (element.currentTime = 1));
  await expect(video).toHaveJSProperty('seeking', false);
  await expect(video).toHaveJSProperty('currentTime', 1);
  await expect(video).toHaveJSProperty('videoWidth', 320);
});

test("another family's lesson is not available by its id", async ({ server, openAppAs }) => {
  const getInstant = await setMorningClock(server);
  const lessonId = await scheduleLesson(await server.signInAs('foreign-teacher'), getInstant(60));

  const parent = await openAppAs('parent', { link: buildLessonLink(lessonId) });

  await expect(parent.findText('Not available')).toBeVisible();
});
