import type { Schemas } from '../src/services/client';
import { sendComment } from './support/flows';
import { tapRow } from './support/office';
import { expect, test } from './support/test';

test('an overdue question leaves its list once the office answers', async ({
  server,
  openAppAs,
}) => {
  const api = await server.signInAs('admin');
  const [thread] = await api.listItems<Schemas['OfficeOverdueThread']>('/office/overdue-threads');
  const title = thread?.title ?? '';
  const admin = await openAppAs('admin');
  await tapRow(admin, 'Unanswered for over 12 hours');

  await tapRow(admin, title);
  await sendComment(admin, 'We will check today.');
  await admin.goBack();

  await expect(admin.findControl('heading', 'Overdue questions')).toBeVisible();
  await expect(admin.findText(title)).toHaveCount(0);
});

test('the audit log shows one action until its filter is cleared', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  await tapRow(admin, 'Audit log');
  const deactivation = admin.findControl('button', /^Account deactivated Joshua/);

  await admin.tapButton('Filter by action');
  await admin.findControl('radio', 'Parent unlinked').click();
  await expect(deactivation).toHaveCount(0);
  await expect(admin.findControl('button', /^Parent unlinked .*박성민/)).toBeVisible();

  await admin.tapButton('See all');
  await expect(deactivation).toBeVisible();
});

test('an audit entry opens its record', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  await tapRow(admin, 'Audit log');

  await tapRow(admin, 'Account deactivated Joshua');

  await expect(admin.findText('former-teacher@example.com')).toBeVisible();
});
