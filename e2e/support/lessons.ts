import type { Schemas } from '../../src/services/client';
import type { ApiClient } from './api';
import { DEMO_TIME, type DemoServer } from './demoServer';
import type { Phone } from './phone';
import { expect } from './test';

const MINUTE_MS = 60_000;

/**
 * Sets the clock to 10:00 in Seoul, two days after DEMO_TIME, when the demo teacher is
 * free. Returns a function that gives the instant some minutes later.
 */
async function setMorningClock(server: DemoServer) {
  const now = new Date(DEMO_TIME.getTime() + 2 * 24 * 60 * MINUTE_MS);
  now.setUTCHours(1, 0, 0, 0);
  await server.setClock(now);
  return (minuteCount: number) => new Date(now.getTime() + minuteCount * MINUTE_MS);
}

/** Schedules 20 minutes for Harin, whose parent is `new-parent`, and returns the lesson's id. */
export async function scheduleLesson(teacherApi: ApiClient, startAt: Date) {
  const input = { studentId: 'harin', startAt, durationMin: 20 };
  const { lessons } = await teacherApi.sendRequest<Schemas['ScheduledLessons']>(
    'post',
    '/lessons',
    input
  );
  if (!lessons[0]) throw new Error('POST /lessons returned no lesson');
  return lessons[0].id;
}

export const buildLessonLink = (lessonId: string) => `anbu://lesson/${lessonId}`;

/** Sets the morning clock and schedules a lesson that starts `minuteCount` minutes later. */
export async function prepareLesson(server: DemoServer, minuteCount = 5) {
  const getInstant = await setMorningClock(server);
  const teacherApi = await server.signInAs('foreign-teacher');
  const lessonId = await scheduleLesson(teacherApi, getInstant(minuteCount));
  const fetchLesson = () =>
    teacherApi.sendRequest<Schemas['LessonView']>('get', `/lessons/${lessonId}`);
  return { getInstant, teacherApi, lessonId, link: buildLessonLink(lessonId), fetchLesson };
}

/** Prepares a lesson from 10:30 to 10:50, and sets the clock to 11:00. */
export async function prepareFinishedLesson(server: DemoServer) {
  const lesson = await prepareLesson(server, 30);
  await server.setClock(lesson.getInstant(60));
  return lesson;
}

/** Opens the recording screen of the first lesson, by its "add" or "watch" button. */
export const openRecording = (phone: Phone, action: 'add' | 'watch') =>
  phone
    .findControl('button', new RegExp(`^${phone.t(`lessons.recording.${action}`)}: `))
    .first()
    .click();

export const findJoinButtons = (phone: Phone) =>
  phone.findControl('button', new RegExp(`^${phone.t('lessons.join')}: `));

/** Goes from the lesson list, through the preview, into the call of the first lesson. */
export async function joinCall(phone: Phone) {
  await findJoinButtons(phone).first().click();
  await phone.tapButton(phone.t('lessons.call.joinNow'));
}

export async function waitForRemoteFrames({ page }: Phone) {
  const countFrames = () =>
    page
      .getByTestId('remote-stream')
      .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);
  await expect.poll(countFrames).toBeGreaterThan(5);
}

export async function setStartTime(phone: Phone, time: string) {
  const label = phone.t('lessons.fields.time');
  const input = phone.page.locator('input[type=time]');
  if (!(await input.isVisible())) await phone.tapButton(new RegExp(`^${label}: `));
  await input.fill(time);
}

/** Records an MP4 of about three seconds from a canvas, in the shape that a file chooser takes. */
export async function recordVideo({ page }: Phone) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 240 });
    const context = canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4' });
    const chunks: Blob[] = [];
    recorder.addEventListener('dataavailable', ({ data }) => chunks.push(data));
    recorder.start();
    for (let frameIndex = 0; context && frameIndex < 30; frameIndex++) {
      context.fillStyle = `hsl(${200 + frameIndex * 4} 60% 60%)`;
      context.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
    await new Promise((resolve) => {
      recorder.addEventListener('stop', resolve);
      recorder.stop();
    });
    return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
  });
  return { name: 'lesson.mp4', mimeType: 'video/mp4', buffer: Buffer.from(bytes) };
}
