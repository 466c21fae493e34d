import { openCampSession, openStudent, tapRow } from './support/office';
import { expect, test } from './support/test';

test("an edit of a session's name reaches the parent's Home", async ({ openAppAs }) => {
  const parent = await openAppAs('new-parent');
  const admin = await openAppAs('admin');
  await openCampSession(admin);

  await admin.tapButton('Edit');
  await admin.fillField('Session name', 'Renamed camp');
  await admin.tapButton('Save');

  await expect(parent.findText('Renamed camp')).toBeVisible();
});

test("an edit of a student's name reaches the parent's Home", async ({ openAppAs }) => {
  const parent = await openAppAs('new-parent');
  const admin = await openAppAs('admin');
  await openStudent(admin, 'Harin Yoo');

  await admin.tapButton('Edit');
  await admin.fillField('English name (optional)', 'Rina Yoo');
  await admin.tapButton('Save');

  await expect(parent.findControl('button', 'Switch child: Rina Yoo')).toBeVisible();
});

test('a deactivated account can be reactivated', async ({ server, openAppAs }) => {
  const admin = await openAppAs('admin');
  await tapRow(admin, 'People');
  await admin.findControl('searchbox', 'Search').fill('new-parent@');
  await tapRow(admin, '유선영');
  await admin.tapButton('Deactivate account');
  await admin.tapButton('Deactivate');

  await admin.tapButton('Reactivate account');
  await admin.tapButton('Reactivate');

  await expect(admin.findControl('button', 'Deactivate account')).toBeVisible();
  expect(await (await server.signInAs('new-parent')).listItems('/students')).toHaveLength(1);
});
