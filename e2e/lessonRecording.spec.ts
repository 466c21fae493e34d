import { openRecording, prepareFinishedLesson, recordVideo } from './support/lessons';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

/** Adds a recording through the screens, and returns its file. */
async function addRecording(teacher: Phone) {
  await openRecording(teacher, 'add');
  const file = await recordVideo(teacher);
  await teacher.pickFiles('Choose a video', file);
  await expect(teacher.findControl('button', 'Replace video')).toBeVisible();
  return file;
}

test("the parent's alert leads to the recording, which plays and seeks", async ({
  server,
  openAppAs,
}) => {
  const { link } = await prepareFinishedLesson(server);
  await addRecording(await openAppAs('foreign-teacher', { link }));

  const parent = await openAppAs('new-parent');
  await parent.openTab('Alerts');
  await parent.tapButton(/Lesson recording for Harin Yoo/);
  await openRecording(parent, 'watch');

  const video = parent.page.locator('video');
  await video.evaluate((element: HTMLVideoElement) => element.play());
  await expect(video).toHaveJSProperty('ended', true);
  await video.evaluate((element: HTMLVideoElement) => void (element.currentTime = 1));
  await expect(video).toHaveJSProperty('seeking', false);
  await expect(video).toHaveJSProperty('currentTime', 1);
  await expect(video).toHaveJSProperty('videoWidth', 320);
});

test('a failed upload is sent again with Retry', async ({ server, openAppAs }) => {
  const { link, fetchLesson } = await prepareFinishedLesson(server);
  const teacher = await openAppAs('foreign-teacher', { link });
  await openRecording(teacher, 'add');
  teacher.network.injectFault(/^POST .*recording/, 'error');
  await teacher.pickFiles('Choose a video', await recordVideo(teacher));
  await expect(teacher.findControl('button', 'Retry')).toBeVisible();
  teacher.network.restore();

  await teacher.tapButton('Retry');

  await expect(teacher.findText('Recording uploaded')).toBeVisible();
  expect(await fetchLesson()).toHaveProperty('recordingKey');
});

test('stopping an upload asks first, and stores nothing', async ({ server, openAppAs }) => {
  const { link, fetchLesson } = await prepareFinishedLesson(server);
  const teacher = await openAppAs('foreign-teacher', { link });
  await openRecording(teacher, 'add');
  teacher.network.pauseRequests(/^POST .*recording/);
  await teacher.pickFiles('Choose a video', await recordVideo(teacher));

  await teacher.tapButton('Stop uploading');
  await expect(teacher.findText('Stop uploading?')).toBeVisible();
  await teacher.tapButton('Stop uploading');

  await expect(teacher.findControl('button', 'Choose a video')).toBeVisible();
  expect(await fetchLesson()).not.toHaveProperty('recordingKey');
});

test('replacing a recording asks first, and removes the old file', async ({
  server,
  openAppAs,
}) => {
  const { link, teacherApi, fetchLesson } = await prepareFinishedLesson(server);
  const teacher = await openAppAs('foreign-teacher', { link });
  const file = await addRecording(teacher);
  const oldKey = (await fetchLesson()).recordingKey;

  await teacher.tapButton('Replace video');
  await expect(teacher.findText('Replace this recording?')).toBeVisible();
  await teacher.pickFiles('Choose a video', file);

  await expect.poll(() => teacherApi.getStatus(`/media/${oldKey}`)).toBe(404);
  expect(await teacherApi.getStatus(`/media/${(await fetchLesson()).recordingKey}`)).toBe(200);
});

test("deleting a recording asks first, and closes the parent's player", async ({
  server,
  openAppAs,
}) => {
  const { link } = await prepareFinishedLesson(server);
  const teacher = await openAppAs('foreign-teacher', { link });
  await addRecording(teacher);
  const parent = await openAppAs('new-parent', { link });
  await openRecording(parent, 'watch');
  await expect(parent.page.locator('video')).toBeVisible();

  await teacher.tapButton('Delete recording');
  await expect(teacher.findText('Delete this recording?')).toBeVisible();
  await teacher.tapButton('Delete');

  await expect(teacher.findControl('button', 'Choose a video')).toBeVisible();
  await expect(parent.findText('No recording')).toBeVisible();
  await expect(parent.page.locator('video')).toHaveCount(0);
});
