import type { Schemas } from '../src/services/client';
import { attachPhotos, sendComment, startPost } from './support/flows';
import { createPng } from './support/images';
import { expect, test } from './support/test';
import { postAboutHarin } from './support/updates';

test('acceptance check 2: a life update with two images pushes and alerts the parent', async ({
  server,
  openAppAs,
}) => {
  const parent = await openAppAs('new-parent');
  await parent.openTab('Alerts');
  const teacher = await openAppAs('korean-teacher');

  await startPost(teacher, /Harin/, 'She made two new friends today.');
  await attachPhotos(teacher, 2);
  await teacher.tapButton('Post to 1 family');

  await expect
    .poll(() => server.listPushes('new-parent'), { timeout: 30_000 })
    .toMatchObject([{ title: 'New life update for Harin Yoo' }]);
  await expect(parent.findControl('tab', 'Alerts, 1 unread')).toBeVisible();
  await parent.tapButton(/^Unread · New life update for Harin Yoo/);
  await expect(parent.findText('She made two new friends today.')).toBeVisible();
  await expect(parent.findControl('button', /^Photo \d of 2$/).locator('img')).toHaveCount(2);
  await parent.goBack();
  await expect(parent.findControl('tab', 'Alerts')).toBeVisible();
});

test('acceptance check 3: a comment alerts the teacher and appears for both', async ({
  server,
  openAppAs,
}) => {
  const teacherApi = await server.signInAs('korean-teacher');
  const updateId = await teacherApi.postUpdate('harin', 'She made two new friends today.');
  const teacher = await openAppAs('korean-teacher');
  await teacher.openTab('Alerts');
  const parent = await openAppAs('new-parent', { link: `anbu://update/${updateId}` });

  await sendComment(parent, 'Thank you for the news!');
  await teacher.tapButton(/^Unread · New comment on Harin Yoo's update/);
  await sendComment(teacher, 'You are welcome.');

  for (const phone of [parent, teacher]) {
    await expect(phone.findText('Thank you for the news!')).toHaveCount(1);
    await expect(phone.findText('You are welcome.')).toHaveCount(1);
  }
});

test("acceptance check 11: another family's update is not available by its id", async ({
  server,
  openAppAs,
}) => {
  const updateId = await (
    await server.signInAs('korean-teacher')
  ).postUpdate('jiwoo', 'Only for the Choi family.');

  const parent = await openAppAs('parent', { link: `anbu://update/${updateId}` });

  await expect(parent.findText('Not available')).toBeVisible();
  await expect(parent.page.getByText('Only for the Choi family.')).toHaveCount(0);
});

test('a post appears live in an open feed', async ({ server, openAppAs }) => {
  const parent = await openAppAs('parent');
  await parent.openTab('Updates');
  await expect(parent.findText(/스노클링/)).toBeVisible();

  await (await server.signInAs('korean-teacher')).postUpdate('seoyeon', 'Dinner is over.');

  await expect(parent.findText('Dinner is over.')).toBeInViewport();
  await expect.poll(() => parent.page.evaluate(() => window.device.notifications.length)).toBe(1);
});

test('a notification tap on a cold start selects the child and opens the item only once', async ({
  server,
  openAppAs,
}) => {
  await (await server.signInAs('korean-teacher')).postUpdate('minjun', 'We miss him at camp.');
  const notification = (await (await server.signInAs('parent')).listAlerts())[0]?.id;

  const parent = await openAppAs('parent', { notification });
  await expect(parent.findControl('heading', 'Life update')).toBeVisible();
  await expect(parent.findText('We miss him at camp.')).toBeVisible();
  await parent.launchApp({ notification });

  await expect(parent.findControl('button', 'Switch child: Minjun Kim')).toBeVisible();
  await expect(parent.findControl('heading', 'Life update')).toHaveCount(0);
});

test('the author edits and then deletes an update', async ({ server, openAppAs }) => {
  const updateId = await (
    await server.signInAs('korean-teacher')
  ).postUpdate('harin', 'First wording.');
  const parent = await openAppAs('new-parent', { link: `anbu://update/${updateId}` });
  const teacher = await openAppAs('korean-teacher', { link: `anbu://update/${updateId}` });

  await teacher.tapButton('More');
  await teacher.tapButton('Edit');
  await teacher.fillField('Message', 'Second wording.');
  await teacher.tapButton('Save');
  await expect(parent.findText('Second wording.')).toBeVisible();
  await teacher.tapButton('More');
  await teacher.tapButton('Delete');
  await expect(teacher.findText('Delete this update?')).toBeVisible();
  await teacher.tapButton('Delete');

  await expect(parent.findText('Not available')).toBeVisible();
});

test('a photo is resized to 2048 px and can be saved from the viewer', async ({
  server,
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  await startPost(teacher, /Harin/, 'A wide photo.');
  await teacher.tapButton('Add photo');
  const upload = teacher.page.waitForResponse('**/media');
  await teacher.pickFiles(
    'Choose from library',
    createPng({ name: '바다.png', width: 3000, height: 1500 })
  );
  expect(await (await upload).json()).toMatchObject({
    width: 2048,
    height: 1024,
    fileName: '바다.jpg',
  });
  await teacher.tapButton('Post to 1 family');

  const parent = await openAppAs('new-parent');
  await parent.openTab('Updates');
  await parent.tapButton('Photo 1 of 1');
  const download = parent.page.waitForEvent('download');
  await parent.tapButton('Save to device');

  const [update] = await (
    await server.signInAs('new-parent')
  ).listItems<Schemas['UpdateView']>('/updates?kind=life');
  expect((await download).suggestedFilename()).toBe(`anbu-${update?.imageKeys[0]}.jpg`);
});

test('an image of 10 MB is accepted, and one byte more keeps the draft with a message', async ({
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  await startPost(teacher, /Harin/, 'A long day.');
  const byteCount = 10 * 1024 * 1024;

  await teacher.tapButton('Add photo');
  await teacher.pickFiles('Choose from library', [
    createPng({ byteCount }),
    createPng({ byteCount: byteCount + 1 }),
  ]);

  await expect(teacher.findText('This file is too large. The limit is 10 MB.')).toBeVisible();
  await expect(teacher.findText('1 / 10')).toBeVisible();
  await expect(teacher.findControl('textbox', 'Message')).toHaveValue('A long day.');
});

test('a deleted update is not shown again from a cached feed', async ({ server, openAppAs }) => {
  const teacherApi = await server.signInAs('korean-teacher');
  const updateId = await teacherApi.postUpdate('harin', 'Posted to the wrong family.');
  const parent = await openAppAs('new-parent');
  await parent.openTab('Updates');
  await parent.tapButton('Comment');
  await expect(parent.findText('No comments yet')).toBeVisible();
  parent.network.injectFault(/^GET \/updates\?/, 'error');

  await teacherApi.sendRequest('delete', `/updates/${updateId}`);

  await expect(parent.findText('Not available')).toBeVisible();
  await expect(parent.findText('Posted to the wrong family.')).toHaveCount(0);
});

test('an update that stays in view in the feed counts as read', async ({ server, openAppAs }) => {
  await postAboutHarin(server, 'Slept well.');
  const parent = await openAppAs('new-parent');
  await expect(parent.findControl('tab', 'Alerts, 1 unread')).toBeVisible();

  await parent.openTab('Updates');

  await expect(parent.findControl('tab', 'Alerts')).toBeVisible();
});
