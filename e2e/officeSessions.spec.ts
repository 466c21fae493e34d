import type { Schemas } from '../src/services/client';
import { openCampSession, tapRow } from './support/office';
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

test('a session on Home opens offline', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  await expect(admin.findText('Current sessions')).toBeVisible();
  admin.network.disconnect();

  await openCampSession(admin);

  await expect(admin.findText('Asia/Manila')).toBeVisible();
});

test('a save that fails after its form was left is reported, and the draft is kept', async ({
  openAppAs,
}) => {
  const admin = await openAppAs('admin');
  await openCampSession(admin);
  await admin.tapButton('Edit');
  await admin.fillField('Session name', 'Renamed camp');
  const resumeRequests = admin.network.pauseRequests(/^PUT \/sessions/);
  admin.network.injectFault(/^PUT \/sessions/, 'error');
  await admin.tapButton('Save');

  await admin.goBack();
  await expect(admin.findControl('heading', 'Session')).toBeVisible();
  resumeRequests();

  await expect(admin.findText(admin.t('common.errors.internal_error'))).toBeVisible();
  await admin.tapButton('Edit');
  await expect(admin.findControl('textbox', 'Session name')).toHaveValue('Renamed camp');
});

test('dates that leave out an allowance week are refused, naming the week', async ({
  openAppAs,
}) => {
  const admin = await openAppAs('admin');
  await openCampSession(admin);
  await admin.tapButton('Edit');
  await admin.tapButton(/^First day of camp/);
  await admin.page.locator('input[type=date]').fill('2027-01-12');

  await admin.tapButton('Save');

  await expect(admin.findText(/^The week of Jan 4 has allowance entries/)).toBeVisible();
});
