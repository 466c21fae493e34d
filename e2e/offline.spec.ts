import type { Schemas } from '../src/services/client';
import { attachPhotos, sendComment, startPost, waitForCachedQuery } from './support/flows';
import { expect, test } from './support/test';

test('acceptance check 10: offline, lists come from the cache and a comment is sent after reconnecting', async ({
  server,
  openAppAs,
}) => {
  const teacherApi = await server.signInAs('korean-teacher');
  const updateId = await teacherApi.postUpdate('harin', 'She made two new friends today.');
  const parent = await openAppAs('new-parent');
  await parent.openTab('Updates');
  await expect(parent.page.getByRole('article')).toHaveCount(1);
  await waitForCachedQuery(parent, 'updates');

  parent.network.disconnect();
  await parent.launchApp();
  await parent.openTab('Updates');
  await expect(parent.findText(/^Offline/)).toBeVisible();
  await parent.tapButton('Comment');
  await sendComment(parent, 'Written on the plane.');
  await expect(parent.findText('Will send when connected')).toBeVisible();
  await parent.launchApp();
  parent.network.restore();

  await expect
    .poll(() => teacherApi.listItems(`/comments?targetType=update&targetId=${updateId}`))
    .toMatchObject([{ body: 'Written on the plane.' }]);
  await expect(parent.findText(/^Offline/)).toHaveCount(0);
});

test('a comment whose response is lost exists once, with one alert', async ({
  server,
  openAppAs,
}) => {
  const teacherApi = await server.signInAs('korean-teacher');
  const updateId = await teacherApi.postUpdate('harin', 'She made two new friends today.');
  const parent = await openAppAs('new-parent', { link: `anbu://update/${updateId}` });
  parent.network.injectFault(/^POST \/comments/, 'lose-response');

  await sendComment(parent, 'Thank you!');
  await expect
    .poll(() => parent.network.requests.filter((line) => line === 'POST /comments').length)
    .toBeGreaterThan(1);
  parent.network.restore();

  await expect(parent.findText(/^(Sending|Will send when connected)$/)).toHaveCount(0);
  await expect(parent.findText('Thank you!')).toHaveCount(1);
  expect(
    await teacherApi.listItems(`/comments?targetType=update&targetId=${updateId}`)
  ).toHaveLength(1);
  expect(
    (await teacherApi.listAlerts()).filter(({ targetId }) => targetId === updateId)
  ).toHaveLength(1);
});

test('a failed upload keeps the draft across a restart, and Retry sends it', async ({
  server,
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  await startPost(teacher, /Harin/, 'Swimming lesson.');
  teacher.network.injectFault(/^POST \/media/, 'drop');
  await attachPhotos(teacher, 1);
  await expect(teacher.findText('1 photo did not upload. Your draft is saved.')).toBeVisible();

  await teacher.launchApp();
  await teacher.openTab('Updates');
  await teacher.tapButton('New post');
  await expect(teacher.findControl('textbox', 'Message')).toHaveValue('Swimming lesson.');
  await expect(teacher.findControl('button', 'Retry')).toBeVisible();
  teacher.network.restore();
  await teacher.tapButton('Retry');
  await teacher.tapButton('Post to 1 family');

  const parentApi = await server.signInAs('new-parent');
  await expect
    .poll(() => parentApi.listItems<Schemas['UpdateView']>('/updates?kind=life'))
    .toMatchObject([{ body: 'Swimming lesson.', imageKeys: [expect.any(String)] }]);
});

test('alerts that arrived while offline are fetched after reconnecting', async ({
  server,
  openAppAs,
}) => {
  const parent = await openAppAs('other-parent');
  await parent.openTab('Alerts');
  await expect(parent.findText(/^New life update for Jiwoo/).first()).toBeVisible();
  parent.network.disconnect();
  await expect(parent.findText(/^Offline/)).toBeVisible();

  await (
    await server.signInAs('foreign-teacher')
  ).postUpdate('jiwoo', 'Good reading.', { kind: 'academic' });
  parent.network.restore();

  await expect(
    parent.findControl('button', /^Unread · New academic update for Jiwoo Choi .* Just now$/)
  ).toBeVisible();
  expect(parent.network.requests).toContainEqual(expect.stringMatching(/^GET \/alerts\?since=/));
});

test('a refused comment stays visible with its text', async ({ server, openAppAs }) => {
  const teacherApi = await server.signInAs('korean-teacher');
  const updateId = await teacherApi.postUpdate('harin', 'Posted by mistake.');
  const parent = await openAppAs('new-parent', { link: `anbu://update/${updateId}` });
  await expect(parent.findText('No comments yet')).toBeVisible();
  parent.network.disconnect();
  await sendComment(parent, 'A long and careful reply.');

  await teacherApi.sendRequest('delete', `/updates/${updateId}`);
  parent.network.restore();
  await parent.tapButton('Review');

  await expect(parent.findText('A long and careful reply.')).toBeVisible();
  await expect(parent.findText('This is no longer available.')).toBeVisible();
});

test('a child who was unlinked while the app was closed leaves the cache', async ({
  server,
  openAppAs,
}) => {
  const parent = await openAppAs('parent');
  const readStorage = () => parent.page.evaluate(() => JSON.stringify(localStorage));
  await parent.openTab('Updates');
  await expect.poll(readStorage).toContain('보드게임');
  parent.network.disconnect();

  await (await server.signInAs('admin')).sendRequest('delete', '/students/seoyeon/parents/parent');
  await parent.launchApp();
  parent.network.restore();

  await expect(parent.findText('Week 5')).toBeVisible();
  await expect.poll(readStorage).not.toContain('보드게임');
});
