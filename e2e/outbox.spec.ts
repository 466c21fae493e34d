import type { DemoServer } from './support/demoServer';
import { startPost } from './support/flows';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';
import { startRequest } from './support/threads';

/** Leaves the teacher on the Outbox screen, with a post about Harin that the server has refused. */
async function openRefusedPost(teacher: Phone) {
  await teacher.page.route(
    '**/updates',
    (route) => route.fulfill({ status: 409, json: { code: 'camp_not_started' } }),
    { times: 1 }
  );
  await startPost(teacher, /Harin/, 'She arrived safely.');
  await teacher.tapButton('Post to 1 family');
  await teacher.tapButton('Review');
  await expect(teacher.findControl('heading', 'Unsent messages')).toBeVisible();
}

async function listHarinUpdates(server: DemoServer) {
  return (await server.signInAs('new-parent')).listItems('/updates?kind=life');
}

test('an unsent question names its child', async ({ openAppAs }) => {
  const parent = await openAppAs('parent');
  await startRequest(parent, 'Cold medicine', 'After lunch, please.');
  parent.network.disconnect();
  await parent.tapButton(parent.t('questions.submit'));

  await parent.openTab('Profile');
  await parent.tapButton(/^Unsent messages/);

  await expect(parent.findText(/^Seoyeon Kim · Today/)).toBeVisible();
});

test('Retry sends a refused post', async ({ server, openAppAs }) => {
  const teacher = await openAppAs('korean-teacher');
  await openRefusedPost(teacher);

  await teacher.tapButton('Retry');

  await expect(teacher.findText(teacher.t('common.outbox.emptyTitle'))).toBeVisible();
  expect(await listHarinUpdates(server)).toMatchObject([{ body: 'She arrived safely.' }]);
});

test('a refused post is deleted after confirming', async ({ server, openAppAs }) => {
  const teacher = await openAppAs('korean-teacher');
  await openRefusedPost(teacher);

  await teacher.tapButton('Delete');
  await expect(teacher.findText('Delete without sending?')).toBeVisible();
  await teacher.tapButton('Delete');

  await expect(teacher.findText('She arrived safely.')).toHaveCount(0);
  expect(await listHarinUpdates(server)).toEqual([]);
});
