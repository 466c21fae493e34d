import type { ApiClient } from './support/api';
import { sendComment } from './support/flows';
import { expect, test } from './support/test';
import { postAboutHarin } from './support/updates';

async function addComments(api: ApiClient, targetId: string, count: number) {
  for (let index = 0; index < count; index += 1)
    await api.sendRequest('post', '/comments', {
      targetType: 'update',
      targetId,
      body: `Comment ${index}`,
    });
}

test('the author edits a comment', async ({ server, openAppAs }) => {
  const { link } = await postAboutHarin(server, 'Slept well.');
  const parent = await openAppAs('new-parent', { link });
  await sendComment(parent, 'Thnak you!');

  await parent.tapButton(/^Thnak you!/);
  await parent.tapButton('Edit');
  await expect(parent.findControl('heading', 'Edit comment')).toBeVisible();
  await parent.fillField('Comment', 'Thank you!');
  await parent.tapButton('Save');

  await expect(parent.findControl('button', /^Thank you!.*Edited$/i)).toBeVisible();
});

test('the author deletes a comment after confirming', async ({ server, openAppAs }) => {
  const { link } = await postAboutHarin(server, 'Slept well.');
  const parent = await openAppAs('new-parent', { link });
  await sendComment(parent, 'Wrong post.');

  await parent.tapButton(/^Wrong post/);
  await parent.tapButton('Delete');
  await expect(parent.findText('Delete this comment?')).toBeVisible();
  await parent.tapButton('Delete');

  await expect(parent.findText('No comments yet')).toBeVisible();
});

test('an unfinished comment survives a restart', async ({ server, openAppAs }) => {
  const { link } = await postAboutHarin(server, 'Slept well.');
  const parent = await openAppAs('new-parent', { link });
  await parent.fillField('Comment', 'Could you also');

  await parent.launchApp({ link });

  await expect(parent.findControl('textbox', 'Comment')).toHaveValue('Could you also');
});

test('comments beyond the first page load on request', async ({ server, openAppAs }) => {
  const { teacherApi, updateId, link } = await postAboutHarin(server, 'Slept well.');
  await addComments(teacherApi, updateId, 51);
  const parent = await openAppAs('new-parent', { link });

  await parent.tapButton('Show earlier comments');

  await expect(parent.findText('Comment 0')).toBeVisible();
});

test('an alert about a comment opens a long conversation at that comment', async ({
  server,
  openAppAs,
}) => {
  const { updateId } = await postAboutHarin(server, 'Slept well.');
  await addComments(await server.signInAs('new-parent'), updateId, 20);
  const teacher = await openAppAs('korean-teacher');
  await teacher.openTab('Alerts');

  await teacher
    .findControl('button', /^Unread · New comment on Harin/)
    .first()
    .click();

  await expect(teacher.findText('Comment 19')).toBeInViewport();
});
