import { openAccount, tapRow } from './support/office';
import { expect, test } from './support/test';

test('deactivation signs the user out at once and is logged', async ({ openAppAs }) => {
  const parent = await openAppAs('new-parent');
  await expect(parent.findText('Harin Yoo')).toBeVisible();
  const admin = await openAppAs('admin');
  await openAccount(admin, '유선영');

  await admin.tapButton('Deactivate account');
  await admin.tapButton('Deactivate');

  await expect(parent.findControl('button', parent.t('signIn.requestCode'))).toBeVisible();
  await expect(admin.findControl('button', 'Reactivate account')).toBeVisible();
  await tapRow(admin, 'History');
  await expect(admin.findControl('button', /^Account deactivated 유선영 정다혜/)).toBeVisible();
});

test('a deactivated account can be reactivated', async ({ server, openAppAs }) => {
  const admin = await openAppAs('admin');
  await openAccount(admin, '유선영');
  await admin.tapButton('Deactivate account');
  await admin.tapButton('Deactivate');

  await admin.tapButton('Reactivate account');
  await admin.tapButton('Reactivate');

  await expect(admin.findControl('button', 'Deactivate account')).toBeVisible();
  expect(await (await server.signInAs('new-parent')).listItems('/students')).toHaveLength(1);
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

test("a teacher's page assigns a student", async ({ server, openAppAs }) => {
  const teacherApi = await server.signInAs('foreign-teacher');
  const admin = await openAppAs('admin');
  await openAccount(admin, 'Maria');

  await admin.tapButton('Assign students');
  await admin.findControl('checkbox', /^Hayul Moon/).click();
  await admin.tapButton(admin.t('common.students.selectedCount', { count: 1 }));
  await admin.tapButton('Assign');

  await expect(admin.findText('Teacher assigned')).toBeVisible();
  expect(await teacherApi.listItems('/students?search=Hayul')).toHaveLength(1);
});

test("a teacher's page unassigns a student beyond its first rows", async ({
  server,
  openAppAs,
}) => {
  const teacherApi = await server.signInAs('foreign-teacher');
  const admin = await openAppAs('admin');
  await openAccount(admin, 'Maria');

  await admin.tapButton(admin.t('common.more'));
  await admin.tapButton('Unassign Jiwoo Choi');
  await expect(admin.findText(/Upcoming video lessons are cancelled/)).toBeVisible();
  await admin.tapButton('Unassign');

  await expect(admin.findText('Teacher unassigned')).toBeVisible();
  expect(await teacherApi.getStatus('/students/jiwoo')).toBe(404);
});

test('an old draft keeps an email that was changed since', async ({ server, openAppAs }) => {
  const api = await server.signInAs('admin');
  const admin = await openAppAs('admin');
  await openAccount(admin, '유선영');
  await admin.tapButton('Edit');
  await admin.fillField('Name', '유선희');
  await admin.goBack();
  const changed = { displayName: '유선영', email: 'yoo@example.com', role: 'parent' };
  await api.sendRequest('put', '/users/new-parent', changed);

  await admin.launchApp();
  await openAccount(admin, '유선영');
  await expect(admin.findText('yoo@example.com')).toBeVisible();
  await admin.tapButton('Edit');

  await expect(admin.findControl('textbox', 'Name')).toHaveValue('유선희');
  await expect(admin.findControl('textbox', 'Email')).toHaveValue('yoo@example.com');
});

test('a foreign teacher is created from the assignment picker, with English as the language', async ({
  server,
  openAppAs,
}) => {
  const admin = await openAppAs('admin');
  await tapRow(admin, 'Students without a teacher');
  await admin.tapButton('Select');
  await admin.tapButton('Select all');
  await admin.tapButton('Assign a teacher');

  await admin.tapButton('New account');
  await admin.findControl('radio', 'Foreign teacher').click();
  await admin.fillField('Name', 'Grace');
  await admin.fillField('Email', 'grace@example.com');
  await admin.tapButton('Save');

  await expect(admin.findText('1 selected')).toBeVisible();
  expect(await (await server.signInAs('admin')).listItems('/users?search=Grace')).toMatchObject([
    { role: 'foreign_teacher', locale: 'en' },
  ]);
});

test("a new account's draft can be discarded", async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  await tapRow(admin, 'People');
  await admin.tapButton('New account');
  await admin.fillField('Name', 'Grace');

  await admin.tapButton(admin.t('common.drafts.discard'));
  await admin.tapButton('Delete');
  await admin.tapButton('New account');

  await expect(admin.findControl('textbox', 'Name')).toHaveValue('');
});
