import type { Schemas } from '../src/services/client';
import { createPdf } from './support/documents';
import { attachPhotos } from './support/flows';
import { fetchPlan, findSubmission, openCampMissions } from './support/homeSchool';
import { expect, test } from './support/test';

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

  await teacher.tapButton('Edit');
  await teacher.fillField('Title', 'A Place I Love');
  await teacher.tapButton('Save');

  await expect
    .poll(fetchMission)
    .toMatchObject({ title: 'A Place I Love', opensAt, dueAt, attachmentKeys });
});

test('a due date before the opening date is refused', async ({ openAppAs }) => {
  const teacher = await openAppAs('foreign-teacher');
  await openCampMissions(teacher);
  await teacher.tapButton('New mission');
  await teacher.fillField('Title', 'My Pet');
  await teacher.fillField('Instructions', 'Describe an animal that you love.');

  await teacher.tapButton(/^Due date: /);
  await teacher.page.locator('input[type=date]').fill('2027-02-02');
  await teacher.tapButton('Add mission');

  await expect(teacher.findText(/^The due time must be after/).first()).toBeVisible();
  expect(teacher.network.requests).not.toContain('POST /missions');
});

test('a PDF that is removed in the form leaves the mission', async ({ openAppAs }) => {
  const teacher = await openAppAs('foreign-teacher');
  await teacher.openSection('home_school');
  await teacher.tapButton(/My Favorite Place/);
  await teacher.tapButton('Edit');

  await teacher.tapButton('Remove Week 5 worksheet.pdf');
  await teacher.tapButton('Save');

  await expect(teacher.findControl('button', 'Photo 1 of 1')).toBeVisible();
  await expect(teacher.findText('Submissions')).toBeVisible();
  await expect(teacher.findText('Week 5 worksheet.pdf')).toHaveCount(0);
});

test('a teacher deletes a mission without answers, which frees its week', async ({ openAppAs }) => {
  const teacher = await openAppAs('foreign-teacher');
  await openCampMissions(teacher);
  await teacher.tapButton(/Back Home/);

  await teacher.tapButton('More');
  await teacher.tapButton('Delete');
  await expect(teacher.findText('Delete this mission?')).toBeVisible();
  await teacher.tapButton('Delete');

  await expect(teacher.findText('0 missions')).toBeVisible();
  await teacher.tapButton('New mission');
  await expect(teacher.findControl('button', 'Week: Week 1')).toBeVisible();
});

test('an admin is warned before deleting a mission with answers', async ({ server, openAppAs }) => {
  const parentApi = await server.signInAs('parent');
  const { id: submissionId } = await findSubmission(parentApi, 'minjun', 4);
  const admin = await openAppAs('admin');
  await admin.openSection('home_school');
  await admin.tapButton(/A Letter to My Teacher/);

  await admin.tapButton('More');
  await admin.tapButton('Delete');
  await expect(admin.findText(/^Its answers, scores and comments/)).toBeVisible();
  await admin.tapButton('Delete');

  await expect(admin.findText('16 missions')).toBeVisible();
  expect(await parentApi.getStatus(`/submissions/${submissionId}`)).toBe(404);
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
  await expect(teacher.findControl('button', /^(More|Edit)$/)).toHaveCount(0);
  await teacher.tapButton(/Minjun Kim/);

  await expect(teacher.findText(/when we saw the sea turtle/)).toBeVisible();
  await expect(teacher.findControl('textbox', teacher.t('comments.label'))).toBeVisible();
  await expect(teacher.findControl('button', 'Mark answer')).toHaveCount(0);
});
