import type { Schemas } from '../src/services/client';
import { importRoster, openCampSession, openStudent, tapRow } from './support/office';
import { expect, test } from './support/test';

type Student = Schemas['StudentView'];

test('a teacher is unassigned from a whole session and assigned to chosen students', async ({
  server,
  openAppAs,
}) => {
  const teacherApi = await server.signInAs('foreign-teacher');
  const listCampStudentIds = async () =>
    (await teacherApi.listItems<Student>('/students?sessionId=camp')).map(({ id }) => id);
  const admin = await openAppAs('admin');
  await openCampSession(admin);
  await admin.tapButton(/^Students: \d+$/);

  await admin.tapButton('Select');
  await admin.tapButton('Select all');
  await admin.tapButton('Unassign');
  await tapRow(admin, 'Maria');
  await expect(admin.findText('Unassign this teacher?')).toBeVisible();
  await admin.tapButton('Unassign');
  await expect.poll(listCampStudentIds).toEqual([]);

  await admin.tapButton('Select');
  await admin.findControl('checkbox', /^Seoyeon Kim/).click();
  await admin.findControl('searchbox', 'Search').fill('Jiwoo');
  await admin.findControl('checkbox', /^Jiwoo Choi/).click();
  await admin.tapButton('Assign a teacher');
  await tapRow(admin, 'Maria');
  await admin.tapButton('Assign');
  await expect.poll(listCampStudentIds).toEqual(['seoyeon', 'jiwoo']);
});

test('"Select all" includes the students beyond the loaded page', async ({ server, openAppAs }) => {
  await importRoster(
    server,
    Array.from({ length: 450 }, (_, index) => `${3000 + index},학생`)
  );
  const api = await server.signInAs('admin');
  const admin = await openAppAs('admin');
  await tapRow(admin, 'Students without a teacher: 451');

  await admin.tapButton('Select');
  await admin.tapButton('Select all');
  await expect(admin.findText('451 selected')).toBeVisible();
  await admin.tapButton('Assign a teacher');
  await tapRow(admin, 'Maria');
  await admin.tapButton('Assign');

  await expect(admin.findText('Every student has a teacher')).toBeVisible();
  expect(await api.listItems('/students?missing=teacher')).toEqual([]);
});

test('the session filter narrows the student list until it is cleared', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  await admin.tapButton('Find a student');

  await admin.tapButton('Filter by session');
  await admin.page.getByRole('radio').last().click();
  await expect(admin.findControl('button', /^Seoyeon Kim/)).toHaveCount(0);
  await expect(admin.findControl('button', /^Doyun/)).toBeVisible();

  await admin.tapButton('See all');
  await expect(admin.findControl('button', /^Seoyeon Kim/)).toBeVisible();
});

test('a new student gets a new parent, and a taken email is refused beside its field', async ({
  server,
  openAppAs,
}) => {
  const admin = await openAppAs('admin');
  await admin.tapButton('Find a student');
  await admin.tapButton('New student');
  await admin.fillField('Name', '남도현');
  await admin.tapButton('Save');
  await admin.tapButton('Link a parent');
  await admin.tapButton('New account');
  await admin.fillField('Name', '남기훈');
  await admin.fillField('Email', 'parent@example.com');
  await admin.tapButton('Save');
  await expect(admin.findText('This email is already registered.')).toBeVisible();

  await admin.fillField('Email', 'nam@example.com');
  await admin.tapButton('Save');

  await expect(admin.findControl('button', 'Unlink 남기훈')).toBeVisible();
  expect(await (await server.signInAs('nam')).listItems('/students')).toMatchObject([
    { name: '남도현' },
  ]);
});

test("an edit of a student's name reaches the parent's Home", async ({ openAppAs }) => {
  const parent = await openAppAs('new-parent');
  const admin = await openAppAs('admin');
  await openStudent(admin, 'Harin Yoo');

  await admin.tapButton('Edit');
  await admin.fillField('English name (optional)', 'Rina Yoo');
  await admin.tapButton('Save');

  await expect(parent.findText('Rina Yoo')).toBeVisible();
});

test("erasing a student needs the student's name, and removes the records for the parent", async ({
  server,
  openAppAs,
}) => {
  const updateId = await (await server.signInAs('korean-teacher')).postUpdate('harin', 'She swam.');
  const parentApi = await server.signInAs('new-parent');
  const admin = await openAppAs('admin');
  await openStudent(admin, 'Harin Yoo');
  await tapRow(admin, 'Erase student');

  await admin.fillField('Type the name above to confirm', 'Harin');
  await expect(admin.findControl('button', 'Erase permanently')).toBeDisabled();
  await admin.fillField('Type the name above to confirm', 'Harin Yoo');
  await admin.tapButton('Erase permanently');

  await expect(admin.findText('No matches')).toBeVisible();
  expect(await parentApi.getStatus(`/updates/${updateId}`)).toBe(404);
  expect(await parentApi.listItems('/students')).toEqual([]);
});

test("a student's page opens the sections for that student", async ({ server, openAppAs }) => {
  const teacherApi = await server.signInAs('korean-teacher');
  await teacherApi.postUpdate('harin', 'Harin swam.');
  await teacherApi.postUpdate('jiwoo', 'Jiwoo ran.');
  const admin = await openAppAs('admin');
  await openStudent(admin, 'Harin Yoo');
  await expect(admin.findText("This student's records")).toBeVisible();

  await admin.openSection('life');

  await expect(admin.findText('Harin swam.')).toBeVisible();
  await expect(admin.findText('Jiwoo ran.')).toHaveCount(0);
});

test("viewing a student's page leaves the tabs on all children", async ({ server, openAppAs }) => {
  await (await server.signInAs('korean-teacher')).postUpdate('jiwoo', 'Jiwoo ran.');
  const admin = await openAppAs('admin');
  await openStudent(admin, 'Harin Yoo');
  await expect(admin.findText("This student's records")).toBeVisible();

  await admin.goBack();
  await admin.goBack();
  await admin.openSection('life');

  await expect(admin.findText('Jiwoo ran.')).toBeVisible();
});

test('going back ends the selection before it leaves the list', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  await admin.tapButton('Find a student');
  await admin.tapButton('Select');

  await admin.goBack();
  await expect(admin.findControl('button', 'New student')).toBeVisible();

  await admin.goBack();
  await expect(admin.findControl('heading', 'Office')).toBeVisible();
});

test('an edit does not restore a photo consent that was withdrawn meanwhile', async ({
  server,
  openAppAs,
}) => {
  const api = await server.signInAs('admin');
  const setConsent = (photoConsent: boolean) =>
    api.sendRequest('put', '/students/harin', { name: '유하린', photoConsent });
  await setConsent(true);
  const admin = await openAppAs('admin');
  await openStudent(admin, 'Harin Yoo');
  await admin.tapButton('Edit');
  await admin.fillField('Grade (optional)', '6');
  await setConsent(false);

  await admin.tapButton('Save');

  await expect
    .poll(() => api.sendRequest('get', '/students/harin'))
    .toMatchObject({ grade: '6', photoConsent: false });
});

test('the office records a photo consent', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  await openStudent(admin, 'Harin Yoo');
  await admin.tapButton('Edit');

  await admin.findControl('switch', 'Photo consent').click();
  await admin.tapButton('Save');

  await expect(admin.findText('Given')).toBeVisible();
});
