import type { Schemas } from '../src/services/client';
import {
  createRoster,
  openCampSession,
  openRosterImport,
  openStudent,
  tapRow,
} from './support/office';
import { expect, test } from './support/test';

type Student = Schemas['StudentView'];

test('a roster with errors names each row and column, and imports only once corrected', async ({
  server,
  openAppAs,
}) => {
  const api = await server.signInAs('admin');
  const admin = await openAppAs('admin');
  await openRosterImport(admin);

  await admin.pickFiles(
    'Choose a file',
    createRoster([
      '2001,남도현,,4,,nam@example.com,',
      '2002,류시아,,5,,ryu-at-example,',
      '2001,백서아,,3,,,',
    ])
  );

  await expect(admin.findText(/^2 problems were found/)).toBeVisible();
  await expect(admin.page.getByText('Row 3Parent emailThis is not a valid email')).toBeVisible();
  await expect(
    admin.page.getByText('Row 4Student IDThe student ID 2001 is also in row 2.')
  ).toBeVisible();
  await expect(admin.findControl('button', /^Import \d/)).toHaveCount(0);

  await admin.pickFiles(
    'Choose another file',
    createRoster(['2001,남도현,,4,,nam@example.com,', '2002,류시아,,5,,ryu@example.com,'])
  );
  await expect(admin.findText('New parent: ryu@example.com')).toBeVisible();
  expect(await api.listItems('/students?search=200')).toEqual([]);
  await admin.tapButton('Import 2 students');

  await expect(admin.findText('Roster imported')).toBeVisible();
  expect(await api.listItems('/students?search=200')).toMatchObject([
    { name: '남도현' },
    { name: '류시아' },
  ]);
});

test('a refused roster file is explained', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  await openRosterImport(admin);

  await admin.pickFiles('Choose a file', createRoster(['1,2'], 'Room,Bed'));

  await expect(admin.page.getByRole('alert')).toContainText('No header row was found');
});

test('the template and the export are shared as workbooks', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  async function shareWorkbook(rowTitle: string) {
    const [download] = await Promise.all([
      admin.page.waitForEvent('download'),
      tapRow(admin, rowTitle),
    ]);
    return download.suggestedFilename();
  }

  await openCampSession(admin);
  expect(await shareWorkbook('Export allowance')).toMatch(/^allowance-scores-[\d-]+\.xlsx$/);
  await tapRow(admin, 'Import roster');
  expect(await shareWorkbook('Get the template')).toBe('roster-template.xlsx');
});

test('a session is invited page by page, each parent once', async ({ server, openAppAs }) => {
  const emails = Array.from({ length: 23 }, (_, index) => `family-${index}@example.com`);
  const roster = createRoster(emails.map((email, index) => `${3000 + index},학생,,4,,${email},`));
  const api = await server.signInAs('admin');
  await api.uploadFile('/sessions/camp/roster', roster.name, roster.buffer);
  const admin = await openAppAs('admin');

  await openCampSession(admin);
  await admin.tapButton('Send invitations');
  await admin.tapButton('Send');

  await expect(admin.findText(/^Sent \d+ invitations$/)).toBeVisible();
  const recipients = (await server.listMail())
    .map(({ to }) => to)
    .filter((to) => to.startsWith('family-'));
  expect(recipients.sort()).toEqual(emails.sort());
});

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

test('deactivation signs the user out at once and is logged', async ({ openAppAs }) => {
  const parent = await openAppAs('new-parent');
  await expect(parent.findText('Harin Yoo')).toBeVisible();
  const admin = await openAppAs('admin');
  await tapRow(admin, 'People');
  await admin.findControl('searchbox', 'Search').fill('new-parent@');
  await tapRow(admin, '유선영');

  await admin.tapButton('Deactivate account');
  await admin.tapButton('Deactivate');

  await expect(parent.findControl('button', parent.t('signIn.requestCode'))).toBeVisible();
  await expect(admin.findControl('button', 'Reactivate account')).toBeVisible();
  await tapRow(admin, 'History');
  await expect(admin.findControl('button', /^Account deactivated 유선영 정다혜/)).toBeVisible();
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

test('an ended session can be erased', async ({ server, openAppAs }) => {
  const api = await server.signInAs('admin');
  const { name } = await api.sendRequest<Schemas['SessionView']>('get', '/sessions/ended');
  const admin = await openAppAs('admin');
  await tapRow(admin, 'Sessions');
  await admin.tapButton(/Ended$/);

  await tapRow(admin, 'Erase session');
  await admin.fillField('Type the name above to confirm', name);
  await admin.tapButton('Erase permanently');

  await expect(admin.findControl('heading', 'Sessions')).toBeVisible();
  await expect(admin.findControl('button', /Ended$/)).toHaveCount(0);
  expect(await api.getStatus('/students/doyun')).toBe(404);
});

test("a parent's page links a second child", async ({ server, openAppAs }) => {
  const admin = await openAppAs('admin');
  await tapRow(admin, 'Parents who never signed in');
  await tapRow(admin, '문정아');

  await admin.tapButton('Link a child');
  await admin.findControl('radio', /^Gunwoo Bae/).click();
  await expect(admin.findText(/Student: Gunwoo Bae/)).toBeVisible();
  await admin.tapButton('Link');

  await expect(admin.findControl('button', 'Unlink Gunwoo Bae')).toBeVisible();
  const parentApi = await server.signInAs('hayul-parent');
  expect(await parentApi.listItems('/students')).toMatchObject([
    { name: '문하율' },
    { name: '배건우' },
  ]);
});

test('a changed email receives the next invitation', async ({ server, openAppAs }) => {
  const admin = await openAppAs('admin');
  await tapRow(admin, 'Parents who never signed in');
  await tapRow(admin, '문정아');

  await admin.tapButton('Edit');
  await admin.fillField('Email', 'Moon@Example.com');
  await admin.tapButton('Save');
  await admin.tapButton('Change email');
  await admin.tapButton('Send invitation');

  await expect.poll(async () => (await server.listMail())[0]?.to).toBe('moon@example.com');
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
