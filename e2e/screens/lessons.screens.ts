import {
  buildLessonLink,
  findJoinButtons,
  joinCall,
  recordVideo,
  scheduleLesson,
  setMorningClock,
  setStartTime,
  waitForRemoteFrames,
} from '../support/lessons';
import type { Phone } from '../support/phone';
import { captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

const openPastLessons = (phone: Phone) =>
  phone.findControl('tab', phone.t('lessons.periods.past.label')).click();

describeInBothLanguages(() => {
  test('lesson lists', async ({ openAppAs }) => {
    const phone = await openAppAs('parent');
    const { t } = phone;
    await phone.openSection('lessons');
    await expect(phone.findText(t('lessons.periods.upcoming.emptyTitle'))).toBeVisible();
    await captureScreen(phone, 'lessons-empty');
    await phone.tapButton(new RegExp(`^${t('common.students.switch', { name: '' })}`));
    await phone.findControl('radio', /Minjun/).click();
    await expect(phone.findText(t('lessons.nextLesson'))).toBeVisible();
    await captureScreen(phone, 'lessons-upcoming', { isMain: true });
    phone.network.injectFault(/period=past/, 'error');
    await openPastLessons(phone);
    await expect(phone.findText(t('common.loadFailed'))).toBeVisible();
    await captureScreen(phone, 'lessons-error');
    phone.network.restore();
    phone.network.injectFault(/period=past/, { delayMs: 3000 });
    await phone.tapButton(t('common.retry'));
    await captureScreen(phone, 'lessons-loading');
    await expect(phone.findText(t('lessons.statuses.cancelled'))).toBeVisible();
    phone.network.disconnect();
    await captureScreen(phone, 'lessons-past-offline');
    phone.network.restore();
    await phone.launchApp({ link: buildLessonLink('missing') });
    await expect(phone.findText(t('common.notAvailable'))).toBeVisible();
    await captureScreen(phone, 'lessons-not-available');

    const alumniParent = await openAppAs('alumni-parent');
    await alumniParent.openSection('lessons');
    await captureScreen(alumniParent, 'lessons-read-only');
    const koreanTeacher = await openAppAs('korean-teacher');
    await koreanTeacher.openSection('lessons');
    await expect(koreanTeacher.findText(t('lessons.nextLesson'))).toBeVisible();
    await captureScreen(koreanTeacher, 'lessons-korean-teacher', { isMain: true });
  });

  test('lesson scheduling', async ({ server, openAppAs }) => {
    const getInstant = await setMorningClock(server);
    const lessonId = await scheduleLesson(await server.signInAs('foreign-teacher'), getInstant(60));
    const phone = await openAppAs('admin', { link: buildLessonLink(lessonId) });
    const { t } = phone;
    await phone.tapButton(new RegExp(`^${t('common.more')}: `));
    await captureScreen(phone, 'lesson-menu');
    await phone.tapButton(t('lessons.move.title'));
    await captureScreen(phone, 'lesson-move', { isMain: true });
    await phone.tapButton(t('lessons.move.submit'));
    await phone.tapButton(t('lessons.schedule.action'));
    await captureScreen(phone, 'lesson-schedule', { isMain: true });
    await setStartTime(phone, '11:10');
    await phone.tapButton(t('lessons.schedule.submit', { count: 1 }));
    await captureScreen(phone, 'lesson-schedule-overlap');
  });

  test('lesson call', async ({ server, openAppAs }) => {
    const getInstant = await setMorningClock(server);
    const teacherApi = await server.signInAs('foreign-teacher');
    const link = buildLessonLink(await scheduleLesson(teacherApi, getInstant(5)));
    await scheduleLesson(teacherApi, getInstant(30));
    const teacher = await openAppAs('foreign-teacher', { link });
    const { t } = teacher;
    await expect(findJoinButtons(teacher)).toHaveCount(2);
    await captureScreen(teacher, 'lessons-teacher');
    await findJoinButtons(teacher).first().click();
    await expect(teacher.page.getByTestId('local-stream')).toBeVisible();
    await captureScreen(teacher, 'call-preview', { isMain: true });
    await teacher.tapButton(t('lessons.call.joinNow'));
    await captureScreen(teacher, 'call-waiting', { isMain: true });

    const parent = await openAppAs('new-parent', { link, deny: ['camera', 'microphone'] });
    await findJoinButtons(parent).first().click();
    await captureScreen(parent, 'call-preview-denied');
    await parent.tapButton(t('lessons.call.joinNow'));
    await waitForRemoteFrames(parent);
    await captureScreen(parent, 'call-connected', { isMain: true });
    await captureScreen(teacher, 'call-peer-camera-off');
    parent.network.disconnect();
    await captureScreen(parent, 'call-reconnecting');
    await teacher.tapButton(t('lessons.call.leave'));
    await captureScreen(teacher, 'call-leave');
    await teacher.tapButton(t('lessons.call.leaveConfirm'));
    await joinCall(teacher);
    await server.setClock(getInstant(26));
    await expect(teacher.findText(t('lessons.call.ended.finished.title'))).toBeVisible();
    await captureScreen(teacher, 'call-ended');
  });

  test('lesson recording', async ({ server, openAppAs }) => {
    const getInstant = await setMorningClock(server);
    const lessonId = await scheduleLesson(await server.signInAs('foreign-teacher'), getInstant(30));
    await server.setClock(getInstant(60));
    const phone = await openAppAs('foreign-teacher', { link: buildLessonLink(lessonId) });
    const { t } = phone;
    await phone.tapButton(new RegExp(`^${t('lessons.recording.add')}: `));
    const file = await recordVideo(phone);
    await phone.pickFiles(t('lessons.recording.choose'), { ...file, buffer: Buffer.alloc(64) });
    await expect(phone.findText(t('lessons.errors.unsupported_video_type'))).toBeVisible();
    await captureScreen(phone, 'recording-refused');
    phone.network.injectFault(/^POST .*recording/, { delayMs: 3000 });
    await phone.pickFiles(t('lessons.recording.choose'), file);
    await captureScreen(phone, 'recording-uploading');
    await expect(phone.page.locator('video')).toBeVisible();
    await captureScreen(phone, 'recording', { isMain: true });
    await phone.goBack();
    await openPastLessons(phone);
    await captureScreen(phone, 'lessons-past-teacher');
  });
});
