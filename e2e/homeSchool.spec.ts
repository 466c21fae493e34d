import { addHours } from 'date-fns';

import type { DemoServer } from './support/demoServer';
import { readSharedFileName } from './support/documents';
import { attachPhotos, sendComment, switchChild } from './support/flows';
import { buildSubmissionLink, fetchPlan, findSubmission } from './support/homeSchool';
import { expect, test } from './support/test';

/** Sets the clock to noon, in Manila, of the day after one of the camp session's dates. */
async function setClockAfter(server: DemoServer, dateName: 'campEnd' | 'homeSchoolEnd') {
  const { session } = await fetchPlan(await server.signInAs('admin'), 'camp');
  await server.setClock(addHours(`${session[dateName]}T12:00:00+08:00`, 24));
}

test('acceptance check 7: the parent submits week 1 and sees the score and feedback', async ({
  server,
  openAppAs,
}) => {
  await setClockAfter(server, 'campEnd');
  const parent = await openAppAs('new-parent');
  await parent.openSection('home_school');
  await expect(parent.findText('This week · Week 1')).toBeVisible();

  await parent.tapButton('Write answer');
  await parent.fillField('Answer', 'My dad met me at the airport.');
  await attachPhotos(parent, 1);
  await parent.tapButton('Submit');
  await expect(parent.findText('Submitted')).toBeVisible();

  const teacher = await openAppAs('foreign-teacher');
  await teacher.openTab('Alerts');
  await teacher.tapButton(/^Unread · Harin Yoo submitted a mission/);
  await expect(teacher.findControl('button', 'Photo 1 of 1')).toBeVisible();
  await teacher.tapButton('Mark answer');
  await teacher.fillField('Score', '85');
  await teacher.fillField('Feedback', 'Your past tense is correct.');
  await teacher.tapButton('Send review');

  await expect(parent.findText('Reviewed')).toBeVisible();
  await expect(parent.findText('85 pts')).toBeVisible();
  await expect(parent.findText('Your past tense is correct.')).toBeVisible();
  await expect(parent.findControl('button', 'Edit answer')).toHaveCount(0);
});

test('acceptance check 8: an ended session hides Submit, and still opens notices and documents', async ({
  server,
  openAppAs,
}) => {
  // Its grace period would still be running, so only the session's end closes this mission.
  const adminApi = await server.signInAs('admin');
  const { homeSchoolEnd } = (await fetchPlan(adminApi, 'camp')).session;
  await adminApi.sendRequest('post', '/missions', {
    sessionId: 'camp',
    weekNo: 17,
    title: 'Goodbye',
    body: 'Write about the last four months.',
    opensAt: `${homeSchoolEnd}T00:00:00Z`,
    dueAt: `${homeSchoolEnd}T13:00:00Z`,
  });
  await setClockAfter(server, 'homeSchoolEnd');
  const parent = await openAppAs('parent');
  await switchChild(parent, /Seoyeon/);

  await parent.openSection('home_school');
  await parent.tapButton(/Goodbye/);
  await expect(parent.findText('Write about the last four months.')).toBeVisible();
  await expect(parent.findText(parent.t('common.readOnly'))).toBeVisible();
  await expect(parent.findControl('button', /^(Write answer|Submit)$/)).toHaveCount(0);
  await parent.goBack();
  await parent.goBack();

  await parent.openSection('notices');
  const noticeCard = parent.findControl('button', /하루 일과와 통화 시간 안내/);
  await noticeCard.click();
  await expect(noticeCard).toHaveCount(0);
  await expect(parent.findText(/21:30 취침/)).toBeVisible();
  await parent.goBack();
  await parent.goBack();

  await parent.openSection('documents');
  expect(await readSharedFileName(parent, /^캠프 참가 계약서/)).toBe('김서연 캠프 참가 계약서.pdf');
});

test('an alert opens its mission, where the parent can comment before answering', async ({
  server,
  openAppAs,
}) => {
  await setClockAfter(server, 'campEnd');
  const parent = await openAppAs('new-parent');
  await parent.openTab('Alerts');

  await parent.tapButton(/^Unread · New home school mission for Harin Yoo/);
  await expect(parent.findText(/^Welcome home! Write five sentences/)).toBeVisible();
  await sendComment(parent, 'Is three sentences enough?');

  const teacherApi = await server.signInAs('foreign-teacher');
  await expect
    .poll(() => findSubmission(teacherApi, 'harin', 1))
    .toMatchObject({ status: 'not_started', commentCount: 1 });
});

test('an answer draft and its photo survive a restart', async ({ server, openAppAs }) => {
  const api = await server.signInAs('parent');
  const link = buildSubmissionLink(await findSubmission(api, 'minjun', 5));
  const parent = await openAppAs('parent', { link });
  await parent.tapButton('Write answer');
  await parent.fillField('Answer', 'My favorite place is the river.');
  await attachPhotos(parent, 1);

  await parent.launchApp({ link });
  await parent.tapButton('Continue writing');
  await parent.tapButton('Submit');

  await expect
    .poll(() => findSubmission(api, 'minjun', 5))
    .toMatchObject({ answerPreview: 'My favorite place is the river.', imageCount: 1 });
});

test('a parent edits an answer that waits for its review', async ({ server, openAppAs }) => {
  const api = await server.signInAs('parent');
  const link = buildSubmissionLink(await findSubmission(api, 'minjun', 4));
  const parent = await openAppAs('parent', { link });

  await parent.tapButton('Edit answer');
  await parent.fillField('Answer', 'Dear Teacher, I miss the camp.');
  await parent.tapButton('Submit');

  await expect
    .poll(() => findSubmission(api, 'minjun', 4))
    .toMatchObject({ status: 'submitted', answerPreview: 'Dear Teacher, I miss the camp.' });
});

test('a draft that equals the sent answer does not count as unsent', async ({
  server,
  openAppAs,
}) => {
  const submission = await findSubmission(await server.signInAs('parent'), 'minjun', 4);
  const parent = await openAppAs('parent', { link: buildSubmissionLink(submission) });
  await parent.tapButton('Edit answer');
  const sentAnswer = await parent.findControl('textbox', 'Answer').inputValue();

  await parent.fillField('Answer', 'Something else');
  await parent.fillField('Answer', sentAnswer);
  await parent.goBack();

  await expect(parent.findControl('button', 'Edit answer')).toBeVisible();
});

test('clearing an answer draft asks first, and an empty answer is refused', async ({
  server,
  openAppAs,
}) => {
  const submission = await findSubmission(await server.signInAs('parent'), 'minjun', 5);
  const parent = await openAppAs('parent', { link: buildSubmissionLink(submission) });
  const { t } = parent;
  await parent.tapButton('Write answer');
  await parent.fillField('Answer', 'My favorite place is');

  await parent.tapButton(t('common.drafts.discard'));
  await expect(parent.findText(t('common.drafts.discardTitle'))).toBeVisible();
  await parent.tapButton(t('common.delete'));
  await parent.tapButton('Write answer');
  await parent.tapButton('Submit');

  await expect(parent.findText('Write an answer or add a photo.')).toBeVisible();
});

test("a teacher corrects a score from the child's weeks", async ({ server, openAppAs }) => {
  const teacher = await openAppAs('foreign-teacher');
  await teacher.openSection('home_school');
  await teacher.findControl('tab', 'By child').click();
  await switchChild(teacher, /Minjun/);
  await teacher.tapButton(/Cooking with Family/);

  await teacher.tapButton('Edit review');
  await teacher.fillField('Score', '95');
  await teacher.tapButton('Send review');

  const api = await server.signInAs('parent');
  await expect.poll(() => findSubmission(api, 'minjun', 3)).toMatchObject({ score: 95 });
});

test('the queue moves to the next answer after each review, and 0 is a score', async ({
  server,
  openAppAs,
}) => {
  const teacher = await openAppAs('foreign-teacher');
  await teacher.openSection('home_school');
  await teacher.tapButton('Open queue');
  await teacher.tapButton('Start marking');

  for (const { answer, score } of [
    { answer: /I miss your funny stories/, score: '90' },
    { answer: /when we saw the sea turtle/, score: '0' },
    { answer: /sorry I am late/, score: '70' },
    { answer: /the beach in Cebu/, score: '100' },
  ]) {
    await expect(teacher.findText(answer)).toBeVisible();
    await expect(teacher.findControl('textbox', 'Score')).toHaveValue('');
    await teacher.fillField('Score', score);
    await teacher.tapButton(/^Send (and mark next|review)$/);
  }

  await expect(teacher.findText('Everything is marked')).toBeVisible();
  const submission = await findSubmission(await server.signInAs('parent'), 'minjun', 4);
  const parent = await openAppAs('parent', { link: buildSubmissionLink(submission) });
  await expect(parent.findText('0 pts')).toBeVisible();
});

test("the marking form shows the mission's instructions on request", async ({
  server,
  openAppAs,
}) => {
  const submission = await findSubmission(await server.signInAs('parent'), 'minjun', 4);
  const teacher = await openAppAs('foreign-teacher', { link: buildSubmissionLink(submission) });
  const instructions = teacher.findText(/^Write a short letter/);
  await teacher.tapButton('Mark answer');
  await expect(instructions).toHaveCount(0);

  await teacher.tapButton('Show the instructions');

  await expect(instructions).toBeVisible();
});

test('a review of a changed answer shows the new answer and keeps the feedback', async ({
  server,
  openAppAs,
}) => {
  const parentApi = await server.signInAs('dain-parent');
  const submission = await findSubmission(parentApi, 'dain', 5);
  const teacher = await openAppAs('foreign-teacher', { link: buildSubmissionLink(submission) });
  await teacher.tapButton('Mark answer');
  await teacher.fillField('Score', '80');
  await teacher.fillField('Feedback', 'Add one more sentence.');
  // The edit reaches the server while the review is on its way.
  teacher.network.injectFault(/^POST \/reviews/, { delayMs: 3000 });
  await teacher.tapButton('Send review');
  await parentApi.sendRequest('post', '/answers', {
    submissionId: submission.id,
    answer: 'I changed my mind: it is the library.',
  });

  await expect(teacher.findText('The answer changed, so your review was not sent.')).toBeVisible();
  await expect(teacher.findText('I changed my mind: it is the library.')).toBeVisible();
  teacher.network.restore();
  await teacher.tapButton('I have read the new answer');
  await teacher.tapButton('Send review');

  await expect
    .poll(() => parentApi.sendRequest('get', `/submissions/${submission.id}`))
    .toMatchObject({ score: 80, feedback: 'Add one more sentence.' });
});
