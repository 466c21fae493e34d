import { switchChild } from '../support/flows';
import {
  buildLessonLink,
  findJoinButtons,
  joinCall,
  openRecording,
  prepareFinishedLesson,
  prepareLesson,
  recordVideo,
  scheduleLesson,
  setStartTime,
  waitForRemoteFrames,
} from '../support/lessons';
import type { Phone } from '../support/phone';
import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

const openPastLessons = (phone: Phone) =>
  phone.findControl('tab', phone.t('lessons.periods.past.label')).click();

async function captureWithText(
  phone: Phone,
  text: string | RegExp,
  name: string,
  { isMain = false } = {}
) {
  await expect(phone.findText(text).first()).toBeVisible();
  await captureScreen(phone, name, { isMain });
}

describeInBothLanguages(() => {
  test('lesson lists', async ({ openAppAs }) => {
    const phone = await openAppAs('parent');
    const { t } = phone;
    await phone.openSection('lessons');
    await captureWithText(phone, t('lessons.periods.upcoming.emptyTitle'), 'lessons-empty');
    await switchChild(phone, /Minjun/);
    await captureWithText(phone, t('lessons.nextLesson'), 'lessons-upcoming', { isMain: true });
    await captureLoadStates(phone, 'lessons', /period=past/, () => openPastLessons(phone));
    await expect(phone.findText(t('lessons.statuses.cancelled'))).toBeVisible();
    phone.network.disconnect();
    await phone.waitForOfflineBanner();
    await captureScreen(phone, 'lessons-past-offline');
    phone.network.restore();
    await phone.launchApp({ link: buildLessonLink('missing') });
    await captureWithText(phone, t('common.notAvailable'), 'lessons-not-available');

    const alumniParent = await openAppAs('alumni-parent');
    await alumniParent.openSection('lessons');
    await captureWithText(alumniParent, t('lessons.periods.past.emptyTitle'), 'lessons-read-only');
    const koreanTeacher = await openAppAs('korean-teacher');
    await koreanTeacher.openSection('lessons');
    await captureWithText(koreanTeacher, t('lessons.nextLesson'), 'lessons-korean-teacher');
  });

  test('lesson scheduling', async ({ server, openAppAs }) => {
    const { link } = await prepareLesson(server, 60);
    const phone = await openAppAs('admin', { link });
    const { t } = phone;
    const openMenu = () => phone.tapButton(new RegExp(`^${t('common.more')}: `));
    await openMenu();
    await captureScreen(phone, 'lesson-menu');
    await phone.tapButton(t('lessons.cancel.action'));
    await captureWithText(phone, t('lessons.cancel.title'), 'lesson-cancel');
    await phone.tapButton(t('lessons.cancel.keep'));
    await openMenu();
    await phone.tapButton(t('lessons.move.title'));
    await captureWithText(phone, t('lessons.move.submit'), 'lesson-move', { isMain: true });
    await phone.tapButton(t('common.close'));
    await phone.tapButton(t('lessons.schedule.action'));
    await captureWithText(phone, t('lessons.fields.teacher'), 'lesson-schedule', { isMain: true });
    await setStartTime(phone, '11:10');
    await phone.tapButton(new RegExp(`^${t('lessons.fields.time')}: `));
    await phone.tapButton(t('lessons.schedule.submit'));
    await captureWithText(phone, /11:00/, 'lesson-schedule-overlap');
  });

  test('lessons with very long names', async ({ server, openAppAs }) => {
    const { getInstant, teacherApi } = await prepareLesson(server);
    await scheduleLesson(teacherApi, getInstant(30));
    const displayName = 'Maria Concepcion Dela Cruz-Villanueva';
    await teacherApi.sendRequest('patch', '/me', { displayName });
    const phone = await openAppAs('new-parent');
    const { t } = phone;
    await phone.openSection('lessons');
    await captureWithText(phone, t('lessons.nextLesson'), 'lessons-long-text');
    await joinCall(phone);
    await captureWithText(phone, t('lessons.call.statuses.waiting.hint'), 'call-long-text');
  });

  test('lesson call', async ({ server, openAppAs }) => {
    const { getInstant, teacherApi, link } = await prepareLesson(server);
    await scheduleLesson(teacherApi, getInstant(30));
    const teacher = await openAppAs('foreign-teacher', { link });
    const { t } = teacher;
    await expect(findJoinButtons(teacher)).toHaveCount(2);
    await captureScreen(teacher, 'lessons-teacher', { isMain: true });
    await findJoinButtons(teacher).first().click();
    await expect(teacher.page.getByTestId('local-stream')).toBeVisible();
    await captureScreen(teacher, 'call-preview', { isMain: true });
    await teacher.tapButton(t('lessons.call.joinNow'));
    await captureWithText(teacher, t('lessons.call.statuses.waiting.hint'), 'call-waiting', {
      isMain: true,
    });

    const parent = await openAppAs('new-parent', { link, deny: ['camera', 'microphone'] });
    await findJoinButtons(parent).first().click();
    await captureWithText(parent, t('lessons.call.devices.camera.denied'), 'call-preview-denied');
    await parent.tapButton(t('lessons.call.joinNow'));
    await waitForRemoteFrames(parent);
    await captureScreen(parent, 'call-connected', { isMain: true });
    await captureScreen(teacher, 'call-peer-camera-off');
    parent.network.disconnect();
    await captureWithText(
      parent,
      t('lessons.call.statuses.reconnecting.title'),
      'call-reconnecting'
    );
    await teacher.tapButton(t('lessons.call.leave'));
    await captureScreen(teacher, 'call-leave');
    await teacher.tapButton(t('lessons.call.leaveConfirm'));
    await joinCall(teacher);
    await server.setClock(getInstant(26));
    await captureWithText(teacher, t('lessons.call.ended.finished.title'), 'call-ended');
  });

  test('lesson call on two devices', async ({ server, openAppAs }) => {
    const { link } = await prepareLesson(server);
    const phone = await openAppAs('new-parent', { link });
    const { t } = phone;
    await joinCall(phone);
    await expect(phone.findText(t('lessons.call.statuses.waiting.hint'))).toBeVisible();
    await joinCall(await openAppAs('new-parent', { link }));
    await captureWithText(phone, t('lessons.call.ended.replaced.title'), 'call-replaced');
  });

  test('lesson recording', async ({ server, openAppAs }) => {
    const { link } = await prepareFinishedLesson(server);
    const phone = await openAppAs('foreign-teacher', { link });
    const { t } = phone;
    await openRecording(phone, 'add');
    await captureWithText(phone, t('lessons.recording.addTitle'), 'recording-empty', {
      isMain: true,
    });
    const file = await recordVideo(phone);
    await phone.pickFiles(t('lessons.recording.choose'), { ...file, buffer: Buffer.alloc(64) });
    await captureWithText(phone, t('lessons.errors.unsupported_video_type'), 'recording-refused');
    const resumeRequests = phone.network.pauseRequests(/^POST .*recording/);
    await phone.pickFiles(t('lessons.recording.choose'), file);
    await captureWithText(phone, file.name, 'recording-uploading');
    resumeRequests();
    await expect(phone.page.locator('video')).toBeVisible();
    await expect(phone.findText(t('lessons.recording.uploaded'))).toBeHidden();
    await captureScreen(phone, 'recording-teacher');
    await phone.tapButton(t('lessons.recording.replace'));
    await captureWithText(phone, t('lessons.recording.replaceTitle'), 'recording-replace');
    await phone.tapButton(t('common.cancel'));
    await phone.goBack();
    await switchChild(phone, new RegExp(t('common.students.all')));
    await captureWithText(phone, t('lessons.recording.add'), 'lessons-past-teacher');

    const parent = await openAppAs('new-parent', { link });
    parent.network.injectFault(/^GET \/media/, 'error');
    await openRecording(parent, 'watch');
    await captureWithText(parent, t('lessons.recording.playbackFailed'), 'recording-error');
    parent.network.restore();
    await parent.tapButton(t('common.retry'));
    await expect(parent.page.locator('video')).toBeVisible();
    await captureScreen(parent, 'recording', { isMain: true });
  });
});
