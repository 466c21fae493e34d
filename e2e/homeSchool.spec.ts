import { addHours } from 'date-fns';

import type { Schemas } from '../src/services/client';
import type { DemoServer } from './support/demoServer';
import { createPdf, readSharedFileName } from './support/documents';
import { attachPhotos, sendComment, switchChild } from './support/flows';
import { buildSubmissionLink, fetchPlan, findSubmission } from './support/homeSchool';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

/** Sets the clock to noon, in Manila, of the day after one of the camp session's dates. */
async function setClockAfter(server: DemoServer, dateName: 'campEnd' | 'homeSchoolEnd') {
  const { session } = await fetchPlan(await server.signInAs('admin'), 'camp');
  await server.setClock(addHours(`${session[dateName]}T12:00:00+08:00`, 24));
}

async function openCampMissions(teacher: Phone) {
  await teacher.openSection('home_school');
  await teacher.tapButton(/^Choose a session/);
  await teacher.findControl('radio', /At camp/).click();
  await expect(teacher.findText('1 mission')).toBeVisible();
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

test("a new mission takes its week's dates in camp time, an image and a PDF", async ({
  server,
  openAppAs,
}) => {
  const teacher = await openAppAs('foreign-teacher');
  await openCampMissions(teacher);

  await teacher.tapButton('New mission');
  await teacher.fillField('Title', 'My Pet');
  await teacher.fillField('Instructions', 'Describe an animal that you love.');
  await teacher.tapButton('Week: Week 2');
  await teacher.findControl('radio', /^Week 3/).click();
  await expect(teacher.findControl('button', 'Week: Week 3')).toBeVisible();
  await expect(teacher.findControl('button', 'Opening time: 8:00 AM')).toBeVisible();
  await attachPhotos(teacher, 1);
  await teacher.pickFiles('Add a PDF', createPdf('Worksheet.pdf'));
  await expect(teacher.findText('Worksheet.pdf')).toBeVisible();
  await teacher.tapButton('Add mission');

  await teacher.tapButton(/My Pet/);
  await expect(teacher.findControl('button', 'Photo 1 of 1')).toBeVisible();
  await expect(teacher.findControl('button', /^Worksheet\.pdf/)).toBeVisible();
  const week = (await fetchPlan(await server.signInAs('admin'), 'camp')).weeks[2];
  expect(week?.mission).toMatchObject({ title: 'My Pet', ...week?.defaultSchedule });
});

test('editing a mission keeps its dates and attachments', async ({ server, openAppAs }) => {
  const api = await server.signInAs('admin');
  const { missionId } = await findSubmission(api, 'minjun', 5);
  const fetchMission = () =>
    api.sendRequest<Schemas['MissionDetail']>('get', `/missions/${missionId}`);
  const { opensAt, dueAt, attachmentKeys } = await fetchMission();
  const teacher = await openAppAs('foreign-teacher');
  await teacher.openSection('home_school');
  await teacher.tapButton(/My Favorite Place/);

  await teacher.tapButton('More');
  await teacher.tapButton('Edit');
  await teacher.fillField('Title', 'A Place I Love');
  await teacher.tapButton('Save');

  await expect
    .poll(fetchMission)
    .toMatchObject({ title: 'A Place I Love', opensAt, dueAt, attachmentKeys });
});

test('copying an earlier session fills the empty weeks', async ({ openAppAs }) => {
  const teacher = await openAppAs('foreign-teacher');
  await openCampMissions(teacher);

  await teacher.tapButton(/^Copy from an earlier session/);
  await teacher.tapButton(/17 missions/);
  await teacher.tapButton('Copy');

  await expect(teacher.findText('16 missions copied')).toBeVisible();
  await expect(teacher.findControl('button', /My Best Friend/)).toBeVisible();
  await expect(teacher.findControl('button', 'New mission')).toHaveCount(0);
});

test('a Korean teacher reads and comments, and cannot mark or edit', async ({ openAppAs }) => {
  const teacher = await openAppAs('korean-teacher');
  await teacher.openSection('home_school');

  await teacher.tapButton(/A Letter to My Teacher/);
  await expect(teacher.findText('Submissions')).toBeVisible();
  await expect(teacher.findControl('button', 'More')).toHaveCount(0);
  await teacher.tapButton(/Minjun Kim/);

  await expect(teacher.findText(/when we saw the sea turtle/)).toBeVisible();
  await expect(teacher.findControl('textbox', teacher.t('comments.label'))).toBeVisible();
  await expect(teacher.findControl('button', 'Mark answer')).toHaveCount(0);
});
