import { importRoster, openCampSession, sendInvitations, tapRow } from './support/office';
import { expect, test } from './support/test';

test('a session is invited page by page, each parent once', async ({ server, openAppAs }) => {
  const emails = Array.from({ length: 23 }, (_, index) => `family-${index}@example.com`);
  await importRoster(
    server,
    emails.map((email, index) => `${3000 + index},학생,,4,,${email},`)
  );
  const admin = await openAppAs('admin');

  await openCampSession(admin);
  await sendInvitations(admin);

  await expect(admin.findText(/^Sent \d+ invitations$/)).toBeVisible();
  const recipients = (await server.listMail())
    .map(({ to }) => to)
    .filter((to) => to.startsWith('family-'));
  expect(recipients.sort()).toEqual(emails.sort());
});

test('a run of invitations cannot be started again from a reopened page', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  await openCampSession(admin);
  const resumeRequests = admin.network.pauseRequests(/invitations/);
  await sendInvitations(admin);
  await expect(admin.findText('Sending 0 of 3')).toBeVisible();

  await admin.goBack();
  await openCampSession(admin);

  await expect(admin.findText('Sending 0 of 3')).toBeVisible();
  await expect(admin.findControl('button', 'Send invitations')).toHaveCount(0);
  resumeRequests();
  await expect(admin.findText('Sending 0 of 3')).toHaveCount(0);
});

test('a failed invitation opens its account, whose corrected address is invited', async ({
  server,
  openAppAs,
}) => {
  await importRoster(server, ['2001,남도현,,4,남기훈,nam@example.invalid,']);
  const admin = await openAppAs('admin');
  await openCampSession(admin);
  await sendInvitations(admin);
  await expect(admin.findText(/^1 email failed/)).toBeVisible();

  await tapRow(admin, '남기훈');
  await admin.tapButton('Edit');
  await admin.fillField('Email', 'nam@example.com');
  await admin.tapButton('Save');
  await admin.tapButton('Change email');
  await admin.tapButton('Send invitation');

  await expect.poll(async () => (await server.listMail())[0]?.to).toBe('nam@example.com');
  await admin.goBack();
  await expect(admin.findText(/^1 email failed/)).toHaveCount(0);
});

test('a new account is invited even if its form is left while it saves', async ({
  server,
  openAppAs,
}) => {
  const admin = await openAppAs('admin');
  await tapRow(admin, 'People');
  await admin.tapButton('New account');
  await admin.fillField('Name', '남기훈');
  await admin.fillField('Email', 'nam@example.com');
  const resumeRequests = admin.network.pauseRequests(/^POST \/users$/);
  await admin.tapButton('Save');

  await admin.goBack();
  await expect(admin.findControl('heading', 'People')).toBeVisible();
  resumeRequests();

  await expect.poll(async () => (await server.listMail())[0]?.to).toBe('nam@example.com');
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
