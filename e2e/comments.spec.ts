import { sendComment } from './support/flows';
import { expect, test } from './support/test';
import { postAboutHarin } from './support/updates';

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
  for (let index = 0; index <= 50; index += 1) {
    const comment = { targetType: 'update', targetId: updateId, body: `Comment ${index}` };
    await teacherApi.sendRequest('post', '/comments', comment);
  }
  const parent = await openAppAs('new-parent', { link });

  await parent.tapButton('Show earlier comments');

  await expect(parent.findText('Comment 0')).toBeVisible();
});
