import { addDays } from 'date-fns';

import type { Schemas } from '../src/services/client';
import { DEMO_TIME } from './support/demoServer';
import { attachPhotos } from './support/flows';
import { expect, test } from './support/test';

const MAX_TAP_COUNT = 8;

// Moves to the next day, when nobody has an update, and posts about all but 15 of the children.
test.beforeEach(async ({ server }) => {
  await server.setClock(addDays(DEMO_TIME, 1));
  const teacherApi = await server.signInAs('korean-teacher');
  const { children } = await teacherApi.sendRequest<Schemas['Today']>('get', '/today');
  for (const { id } of children.slice(15)) await teacherApi.postUpdate(id, 'Up early today.');
});

test('feature: multi-child post: photos reach 15 families in at most 8 taps, with one upload for each', async ({
  server,
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  await expect(teacher.findControl('heading', 'Today')).toBeVisible();
  const taps = await teacher.page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener('pointerdown', () => (counter.count += 1), { capture: true });
    return counter;
  });

  await teacher.tapButton('Post to the 15 waiting');
  await teacher.findControl('textbox', 'Message').click();
  await teacher.fillField('Message', 'We built sandcastles.');
  await attachPhotos(teacher, 3);
  await teacher.tapButton('Post to 15 families');
  await expect(teacher.findText('All done')).toBeVisible();

  const { count: tapCount } = await taps.jsonValue();
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(teacher.network.requests.filter((line) => line === 'POST /media')).toHaveLength(3);
  const updates = await (
    await server.signInAs('korean-teacher')
  ).listItems<Schemas['UpdateView']>('/updates?kind=life');
  const posted = updates.filter(({ body }) => body === 'We built sandcastles.');
  expect(new Set(posted.map(({ studentId }) => studentId)).size).toBe(15);
  expect(posted.map(({ imageKeys }) => imageKeys.length)).toEqual(Array(15).fill(3));
});

test("feature: multi-child post: an extra sentence reaches only that child's family", async ({
  server,
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');

  await teacher.tapButton('Post to the 15 waiting');
  await teacher.fillField('Message', 'We built sandcastles.');
  await teacher.tapButton('Add a line for each child');
  // Two children are named 이하준.
  await teacher.fillField('Leo Lee · 이하준', 'Leo lost a tooth.');
  await teacher.tapButton('Post to 15 families');
  await expect(teacher.findText('All done')).toBeVisible();

  const parent = await openAppAs('leo-parent');
  await parent.openTab('Updates');
  await expect(parent.page.getByRole('article').filter({ hasText: 'sandcastles' })).toContainText(
    'We built sandcastles. Leo lost a tooth.'
  );
  const namesakeApi = await server.signInAs('hajun-parent');
  const [update] = await namesakeApi.listItems<Schemas['UpdateView']>('/updates?kind=life');
  expect(update?.body).toBe('We built sandcastles.');
  expect(JSON.stringify(await namesakeApi.listAlerts())).not.toContain('tooth');
});

test('feature: multi-child post: an unfinished post keeps its recipients until the teacher changes them', async ({
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  await teacher.tapButton('Post to the 15 waiting');
  await teacher.tapButton('Choose children');
  await teacher.findControl('checkbox', /Harin/).click();
  await teacher.tapButton('Done · 14 selected');
  await teacher.fillField('Message', 'We built sandcastles.');
  await teacher.goBack();

  await teacher.tapButton('Post to the 15 waiting');
  await expect(teacher.findControl('button', 'Post to 14 families')).toBeVisible();
  await teacher.tapButton('Use the 15 chosen');

  await expect(teacher.findControl('button', 'Post to 15 families')).toBeVisible();
  await expect(teacher.findControl('textbox', 'Message')).toHaveValue('We built sandcastles.');
});
