import {
  findJoinButtons,
  joinCall,
  prepareLesson,
  scheduleLesson,
  waitForRemoteFrames,
} from './support/lessons';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

const getStream = ({ page }: Phone, testId: 'local-stream' | 'remote-stream') =>
  page
    .getByTestId(testId)
    .evaluateHandle((video: HTMLVideoElement) => video.srcObject as MediaStream);

/** The preview's AppState follows the page's visibility. */
function setVisibility({ page }: Phone, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Returns a function that lists the candidate types of the pair that the page's call uses. */
async function observeCandidateTypes({ page }: Phone) {
  const connections = await page.evaluateHandle(() => {
    const created: RTCPeerConnection[] = [];
    window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
      construct(target, [configuration]) {
        created.push(new target(configuration));
        return created.at(-1) as RTCPeerConnection;
      },
    });
    return created;
  });
  return () =>
    connections.evaluate((created) => {
      const transport = created.at(-1)?.getReceivers()[0]?.transport?.iceTransport;
      const pair = transport?.getSelectedCandidatePair();
      return [pair?.local.type, pair?.remote.type];
    });
}

test('acceptance check 12: Join opens a relayed call 5 minutes before, and is disabled 30 minutes before', async ({
  server,
  openAppAs,
}) => {
  const { getInstant, teacherApi, link } = await prepareLesson(server);
  await scheduleLesson(teacherApi, getInstant(30));
  const parent = await openAppAs('new-parent');
  const listCandidateTypes = await observeCandidateTypes(parent);
  await parent.openSection('lessons');

  await expect(parent.findControl('button', /^Join: .*10:05 AM/)).toBeEnabled();
  await expect(parent.findControl('button', /^Join: .*10:30 AM/)).toBeDisabled();

  await joinCall(parent);
  await expect(parent.findText('Waiting for Teacher Maria')).toBeVisible();
  const teacher = await openAppAs('foreign-teacher', { link });
  await joinCall(teacher);

  await waitForRemoteFrames(parent);
  await waitForRemoteFrames(teacher);
  await expect.poll(listCandidateTypes).toEqual(['relay', 'relay']);
});

test('Join enables itself when the join window opens', async ({ server, openAppAs }) => {
  const { link } = await prepareLesson(server, 30);
  const parent = await openAppAs('new-parent', { link });
  await expect(parent.findText('Join opens: Today, 10:20 AM')).toBeVisible();
  // A response of GET /me would correct the clock offset, so the app restarts with the stored one.
  parent.network.pauseRequests(/^GET \/me$/);
  await parent.launchApp({ link });
  await expect(findJoinButtons(parent)).toBeDisabled();

  await parent.page.clock.setSystemTime(Date.now() + 21 * 60_000);

  await expect(findJoinButtons(parent)).toBeEnabled();
});

test('with the camera denied a parent joins with audio and sees the teacher', async ({
  server,
  openAppAs,
}) => {
  const { link } = await prepareLesson(server);
  const teacher = await openAppAs('foreign-teacher', { link });
  await joinCall(teacher);
  const parent = await openAppAs('new-parent', { link, deny: ['camera'] });

  await findJoinButtons(parent).click();
  await expect(parent.findText(/^Camera access is off/)).toBeVisible();
  await parent.tapButton('Join now');

  await waitForRemoteFrames(parent);
  await expect(teacher.findText('Camera is off')).toBeVisible();
  const received = await getStream(teacher, 'remote-stream');
  expect(await received.evaluate((stream) => stream.getTracks().map(({ kind }) => kind))).toEqual([
    'audio',
  ]);
  await parent.findControl('switch', 'Mic').click();
  await expect(teacher.findText('Harin Yoo is muted')).toBeVisible();
});

test('the teacher sees the camera go off while the parent is in another app', async ({
  server,
  openAppAs,
}) => {
  const { link } = await prepareLesson(server);
  const parent = await openAppAs('new-parent', { link });
  const teacher = await openAppAs('foreign-teacher', { link });
  await joinCall(parent);
  await joinCall(teacher);
  await waitForRemoteFrames(teacher);

  await setVisibility(parent, 'hidden');
  await expect(teacher.findText('Camera is off')).toBeVisible();
  await setVisibility(parent, 'visible');

  await expect(teacher.findText('Camera is off')).toBeHidden();
  await expect(teacher.findText('Harin Yoo is muted')).toBeHidden();
});

test('a camera that is turned off in the preview stays off in the call', async ({
  server,
  openAppAs,
}) => {
  const parent = await openAppAs('new-parent', { link: (await prepareLesson(server)).link });
  await findJoinButtons(parent).click();
  const stream = await getStream(parent, 'local-stream');

  await parent.findControl('switch', 'Camera').click();
  await parent.tapButton('Join now');

  await expect(parent.findText('Waiting for Teacher Maria')).toBeVisible();
  expect(await stream.evaluate((local) => local.getVideoTracks()[0]?.enabled)).toBe(false);
});

test('a phone that was replaced by another can join again', async ({ server, openAppAs }) => {
  const { link } = await prepareLesson(server);
  const firstPhone = await openAppAs('new-parent', { link });
  const secondPhone = await openAppAs('new-parent', { link });
  await joinCall(firstPhone);
  await expect(firstPhone.findText('Waiting for Teacher Maria')).toBeVisible();
  await joinCall(secondPhone);

  await firstPhone.tapButton('Join again');
  await firstPhone.tapButton('Join now');

  await expect(firstPhone.findText('Waiting for Teacher Maria')).toBeVisible();
  await expect(secondPhone.findText('Joined on another device')).toBeVisible();
});

test('a call resumes after a dropped link', async ({ server, openAppAs }) => {
  const { link } = await prepareLesson(server);
  const parent = await openAppAs('new-parent', { link });
  const teacher = await openAppAs('foreign-teacher', { link });
  await joinCall(parent);
  await joinCall(teacher);
  await waitForRemoteFrames(parent);

  parent.network.disconnect();
  await expect(parent.findText('Reconnecting')).toBeVisible();
  await expect(teacher.findText('Harin Yoo lost the connection')).toBeVisible();
  parent.network.restore();

  await waitForRemoteFrames(parent);
  await waitForRemoteFrames(teacher);
  await expect(parent.findText('Reconnecting')).toBeHidden();
});

test('leaving asks first, then releases the camera and the microphone', async ({
  server,
  openAppAs,
}) => {
  const parent = await openAppAs('new-parent', { link: (await prepareLesson(server)).link });
  await joinCall(parent);
  await expect(parent.findText('Waiting for Teacher Maria')).toBeVisible();
  const stream = await getStream(parent, 'local-stream');
  const listTrackStates = () =>
    stream.evaluate((local) => local.getTracks().map(({ readyState }) => readyState));

  await parent.tapButton('Leave');
  expect(await listTrackStates()).toEqual(['live', 'live']);
  await parent.tapButton('Leave lesson');

  await expect(findJoinButtons(parent)).toBeVisible();
  expect(await listTrackStates()).toEqual(['ended', 'ended']);
});

test('a cancellation ends the call and says why', async ({ server, openAppAs }) => {
  const { teacherApi, lessonId, link } = await prepareLesson(server);
  const parent = await openAppAs('new-parent', { link });
  await joinCall(parent);
  await expect(parent.findText('Waiting for Teacher Maria')).toBeVisible();

  await teacherApi.sendRequest('post', `/lessons/${lessonId}/cancel`);

  await expect(parent.findText('The lesson was cancelled')).toBeVisible();
  await parent.tapButton('Done');
  await expect(parent.findText('Cancelled')).toBeVisible();
});

test('a notification tapped by mistake does not end the call', async ({ server, openAppAs }) => {
  const { link } = await prepareLesson(server);
  const [alert] = await (await server.signInAs('new-parent')).listAlerts();
  const parent = await openAppAs('new-parent', { link });
  const { t } = parent;
  await joinCall(parent);

  await parent.page.evaluate((id) => window.device.tapNotification?.(id), alert?.id ?? '');
  await expect(parent.findText(t('lessons.call.leaveTitle'))).toBeVisible();
  await parent.tapButton(t('common.cancel'));

  await expect(parent.findText(t('lessons.call.statuses.waiting.hint'))).toBeVisible();
});

test('the speaker button switches the audio route', async ({ server, openAppAs }) => {
  const { link } = await prepareLesson(server);
  const parent = await openAppAs('new-parent', { link });
  await joinCall(parent);
  const speaker = parent.findControl('switch', parent.t('lessons.call.speaker'));
  await expect(speaker).toBeChecked();

  await speaker.click();

  await expect(speaker).not.toBeChecked();
});
