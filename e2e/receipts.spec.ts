import { postNotice } from './support/notices';
import { expect, test } from './support/test';

test('feature: read receipt shows a teacher live that the parent opened an update', async ({
  server,
  openAppAs,
}) => {
  const updateId = await (
    await server.signInAs('korean-teacher')
  ).postUpdate('harin', 'Slept well.');
  const link = `anbu://update/${updateId}`;
  const teacher = await openAppAs('korean-teacher', { link });
  await expect(teacher.findText('Unread')).toBeVisible();

  const parent = await openAppAs('new-parent', { link });

  await expect(teacher.findText('Read')).toBeVisible();
  await expect(teacher.findControl('button', 'Remind 유선영')).toHaveCount(0);
  await expect(parent.findText('Read receipts')).toHaveCount(0);
});

test('feature: read receipt reminds only the parents who have not opened a notice', async ({
  server,
  openAppAs,
}) => {
  const noticeId = await postNotice(server);
  const readerApi = await server.signInAs('parent');
  await readerApi.sendRequest('post', '/openings', { targetType: 'notice', targetId: noticeId });
  const admin = await openAppAs('admin', { link: `anbu://notice/${noticeId}` });
  const countAlerts = async (userId: string) =>
    (await (await server.signInAs(userId)).listAlerts()).filter(
      ({ targetId }) => targetId === noticeId
    ).length;
  const remindButton = admin.findControl('button', /^Remind \d+ parents$/);

  await remindButton.click();

  await expect(remindButton).toHaveCount(0);
  expect(await countAlerts('new-parent')).toBe(2);
  expect(await countAlerts('parent')).toBe(1);
});

test('feature: read receipt tells opening an urgent update from acknowledging it', async ({
  server,
  openAppAs,
}) => {
  const teacherApi = await server.signInAs('korean-teacher');
  const link = `anbu://update/${await teacherApi.postUpdate('harin', 'Mild fever.', { urgent: true })}`;
  const teacher = await openAppAs('korean-teacher', { link });
  const parent = await openAppAs('new-parent', { link });
  await expect(teacher.findText('Read')).toBeVisible();
  await expect(teacher.findControl('button', 'Remind 유선영')).toBeVisible();

  await parent.tapButton('I have read this');

  await expect(parent.findText(/^You acknowledged this/)).toBeVisible();
  await expect(teacher.findText('Acknowledged')).toBeVisible();
});

test('feature: read receipt reminds one parent from the list', async ({ server, openAppAs }) => {
  const noticeId = await postNotice(server);
  const admin = await openAppAs('admin', { link: `anbu://notice/${noticeId}` });
  await admin.tapButton('See who');

  await admin.tapButton('Remind 유선영');

  await expect(admin.findControl('button', 'Remind 유선영')).toHaveCount(0);
  expect(await (await server.signInAs('new-parent')).listAlerts()).toHaveLength(2);
});
