import type { Schemas } from '../src/services/client';
import { sendComment } from './support/flows';
import { expect, test } from './support/test';

test('feature: teacher today: a waiting child is one tap from a post, and then counts as updated', async ({
  server,
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  const harinRow = teacher.findControl('button', /^Harin Yoo · /);
  await expect(harinRow).toContainText('No update yet');

  await teacher.tapButton('New post about Harin Yoo');
  await teacher.fillField('Message', 'She settled in well.');
  await teacher.tapButton('Post to 1 family');

  await expect(harinRow).toContainText('Last: ');
  const { children } = await (
    await server.signInAs('korean-teacher')
  ).sendRequest<Schemas['Today']>('get', '/today');
  const updatedCount = children.filter((child) => child.hasUpdateToday).length;
  await expect(teacher.findControl('progressbar', 'Children with an update today')).toHaveAttribute(
    'aria-valuenow',
    String(Math.round((100 * updatedCount) / children.length))
  );
});

test('feature: teacher today: a child whose post waits offline is not offered the group post', async ({
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  const groupPostButton = teacher.findControl('button', /^Post to the \d+ waiting$/);
  await groupPostButton.click();
  await teacher.fillField('Message', 'We went to the market.');
  teacher.network.disconnect();

  await teacher.tapButton(/^Post to \d+ families$/);

  await expect(
    teacher.findControl('button', /^Harin Yoo · .*Will send when connected/)
  ).toBeVisible();
  await expect(groupPostButton).toHaveCount(0);
});

test('feature: teacher today: the oldest question is one tap away, and a reply lowers the count', async ({
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  await expect(teacher.findControl('button', /^Questions, \d+ unread$/)).toBeVisible();

  await teacher.tapButton('To answer: 3');
  await expect(teacher.findControl('heading', '침대 자리를 바꿀 수 있을까요?')).toBeVisible();
  await sendComment(teacher, 'We moved her bed.');
  await teacher.goBack();

  await expect(teacher.findControl('button', 'To answer: 2')).toBeVisible();
});

test('feature: teacher today: one tap opens the oldest answer, a health note or the lesson', async ({
  openAppAs,
}) => {
  const teacher = await openAppAs('foreign-teacher');

  await teacher.tapButton(/^To mark: [1-9]/);
  await expect(teacher.findControl('button', 'Send and mark next')).toBeVisible();
  await teacher.goBack();
  await teacher.tapButton(/^Hajun Lee · .*Health note$/);
  await expect(teacher.findText(/peanuts, walnuts/)).toBeVisible();
  await teacher.goBack();
  await teacher.tapButton('Join');

  await expect(teacher.findControl('button', 'Join now')).toBeVisible();
});

test('feature: teacher today: one tap opens the sheet of a missing allowance week', async ({
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');

  await teacher.tapButton(/^Week of /);

  await expect(teacher.findControl('heading', 'Class sheet')).toBeVisible();
  await expect(teacher.findText(/^Jiwoo Choi/).last()).toBeVisible();
});
