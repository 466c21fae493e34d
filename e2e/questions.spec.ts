import type { Schemas } from '../src/services/client';
import { attachPhotos, sendComment } from './support/flows';
import { expect, test } from './support/test';
import { createThread, startRequest } from './support/threads';

test('acceptance check 4: a request is open, answered by a teacher and reopened by the parent', async ({
  openAppAs,
}) => {
  const parent = await openAppAs('new-parent');
  const teacher = await openAppAs('korean-teacher');
  await teacher.openTab('Questions');

  await startRequest(parent, 'An extra blanket', 'She is cold at night.');
  await parent.tapButton('Send to the teachers');
  await parent.tapButton(/^Open Request .*An extra blanket/);
  await expect(parent.findText('Open')).toBeVisible();

  await teacher.tapButton(/An extra blanket/);
  await sendComment(teacher, 'She has one now.');
  await expect(parent.findText('She has one now.')).toBeVisible();
  await expect(parent.findControl('heading', 'Request')).toBeVisible();
  await expect(parent.findText('Answered')).toBeVisible();

  await sendComment(parent, 'Could she keep it?');
  await expect(teacher.findText('Could she keep it?')).toBeVisible();
  for (const phone of [parent, teacher]) {
    await expect(phone.findText('Open')).toBeVisible();
    await expect(phone.findText('Answered')).toHaveCount(0);
  }
});

test('feature: read receipt: a parent sees when a question was seen', async ({
  server,
  openAppAs,
}) => {
  const threadId = await createThread(await server.signInAs('new-parent'), 'harin', 'Laundry day');
  const parent = await openAppAs('new-parent', { link: `anbu://thread/${threadId}` });
  const teacher = await openAppAs('korean-teacher');
  await teacher.openTab('Questions');
  await expect(teacher.findText('Laundry day')).toBeVisible();
  await expect(parent.findText('Not seen yet')).toBeVisible();

  await teacher.tapButton(/Laundry day/);

  await expect(parent.findText(/^Seen · /)).toBeVisible();
  await expect(parent.findText('Not seen yet')).toHaveCount(0);
});

test('a request written offline survives a restart and is sent once, with its photo', async ({
  server,
  openAppAs,
}) => {
  const parent = await openAppAs('new-parent');
  await startRequest(parent, 'An extra blanket', 'She is cold at night.');
  parent.network.disconnect();
  await attachPhotos(parent, 1);
  await parent.tapButton('Send to the teachers');
  await expect(parent.findText('Will send when connected')).toBeVisible();

  await parent.launchApp();
  await parent.openTab('Questions');
  await expect(parent.findText('An extra blanket')).toBeVisible();
  parent.network.restore();

  await expect(parent.findControl('button', /^Open Request .*An extra blanket/)).toBeVisible();
  await expect(parent.findText('An extra blanket')).toHaveCount(1);
  expect(await (await server.signInAs('new-parent')).listItems('/threads')).toMatchObject([
    { category: 'request', body: 'She is cold at night.', imageKey: expect.any(String) },
  ]);
});

test('the alert of a new question opens its thread', async ({ server, openAppAs }) => {
  const teacher = await openAppAs('foreign-teacher');
  await teacher.openTab('Alerts');

  await createThread(await server.signInAs('new-parent'), 'harin', 'Laundry day');
  await teacher.tapButton(/^Unread · New question about Harin Yoo/);

  await expect(teacher.findControl('heading', 'Laundry day')).toBeVisible();
});

test('the inbox starts with the oldest unanswered thread, and a status change refiles it', async ({
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  await teacher.openTab('Questions');
  const openThreads = teacher.findControl('button', /^Open /);
  await expect(openThreads).toHaveText([/침대 자리/, /이 바닷가/, /reading class/]);

  await openThreads.first().click();
  await teacher.tapButton('Change status');
  await teacher.findControl('radio', 'Closed').click();
  await expect(teacher.findText('Status changed')).toBeVisible();
  await teacher.goBack();
  await teacher.findControl('tab', 'Closed').click();

  await expect(teacher.findControl('button', /^Closed .*침대 자리/)).toBeVisible();
  await expect(openThreads).toHaveCount(0);
});

test('an edit keeps the photo until the parent removes it', async ({ server, openAppAs }) => {
  const api = await server.signInAs('new-parent');
  const imageKey = await api.uploadImage();
  const threadId = await createThread(api, 'harin', 'Laundry day', { imageKey });
  const fetchThread = () => api.sendRequest<Schemas['ThreadView']>('get', `/threads/${threadId}`);
  const parent = await openAppAs('new-parent', { link: `anbu://thread/${threadId}` });

  await parent.tapButton('More');
  await parent.tapButton('Edit');
  await parent.fillField('Title', 'Laundry days');
  await parent.tapButton('Save');
  await expect(parent.findControl('heading', 'Laundry days')).toBeVisible();
  expect((await fetchThread()).imageKey).toBe(imageKey);

  await parent.tapButton('More');
  await parent.tapButton('Edit');
  await parent.tapButton('Remove photo 1');
  await parent.tapButton('Save');
  await expect.poll(fetchThread).not.toHaveProperty('imageKey');
});

test('a parent closes and then deletes their own thread', async ({ server, openAppAs }) => {
  const threadId = await createThread(await server.signInAs('new-parent'), 'harin', 'Laundry day');
  const parent = await openAppAs('new-parent', { link: `anbu://thread/${threadId}` });

  await parent.tapButton('Mark as closed');
  await expect(parent.findText('Close this conversation?')).toBeVisible();
  await parent.tapButton('Mark as closed');
  await expect(parent.findText('Closed')).toBeVisible();
  await parent.tapButton('More');
  await parent.tapButton('Delete');
  await expect(parent.findText('Delete this conversation?')).toBeVisible();
  await parent.tapButton('Delete');
  await parent.openTab('Questions');

  await expect(parent.findText('No questions yet')).toBeVisible();
});

test('a save that finishes after the parent has left the form closes no other screen', async ({
  server,
  openAppAs,
}) => {
  const threadId = await createThread(await server.signInAs('new-parent'), 'harin', 'Laundry day');
  const parent = await openAppAs('new-parent', { link: `anbu://thread/${threadId}` });
  await parent.tapButton('More');
  await parent.tapButton('Edit');
  await parent.fillField('Title', 'Laundry days');
  const resumeRequests = parent.network.pauseRequests(/^PUT \/threads/);
  await parent.tapButton('Save');
  await parent.goBack();

  resumeRequests();

  await expect(parent.findText('Saved')).toBeVisible();
  await expect(parent.findControl('heading', 'Laundry days')).toBeVisible();
});

test("a teacher's question reaches the chosen child's family", async ({ openAppAs }) => {
  const parent = await openAppAs('new-parent');
  await parent.openTab('Questions');
  const teacher = await openAppAs('korean-teacher');
  await teacher.openTab('Questions');

  await teacher.tapButton('Ask a family');
  await teacher.tapButton('Child: Choose');
  await teacher.findControl('radio', /Harin/).click();
  await teacher.fillField('Title', 'Swimsuit size');
  await teacher.fillField('Message', 'Which size does she wear?');
  await teacher.tapButton('Send to the family');

  await expect(parent.findText('Swimsuit size')).toBeVisible();
});
