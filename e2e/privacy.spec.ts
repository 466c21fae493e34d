import type { DemoServer } from './support/demoServer';
import { sendComment } from './support/flows';
import type { Phone } from './support/phone';
import { readStoredText } from './support/storage';
import { expect, test } from './support/test';

async function openPrivacy(phone: Phone) {
  await phone.openTab('Profile');
  await phone.tapButton('Privacy and help');
}

async function requestDeletion(phone: Phone) {
  await openPrivacy(phone);
  await phone.tapButton('Delete account');
  await phone.tapButton('Send confirmation code');
}

async function readEmailedCode(server: DemoServer, phone: Phone) {
  await expect(phone.findControl('textbox', '6-digit code')).toBeVisible();
  const [message] = await server.listMail();
  return message?.body.match(/\d{6}/)?.[0] ?? '';
}

async function submitCode(phone: Phone, code: string) {
  await phone.fillField('6-digit code', code);
  await phone.tapButton('Delete my account for good');
}

/** Leaves a comment in the outbox and another as a draft. */
async function leaveUnsentWork(server: DemoServer, phone: Phone) {
  const updateId = await (
    await server.signInAs('korean-teacher')
  ).postUpdate('harin', 'Slept well.');
  phone.network.injectFault(/^POST \/comments/, 'error');
  await phone.openTab('Alerts');
  await phone.tapButton(/^Unread · New life update/);
  await sendComment(phone, 'Queued comment');
  await expect(phone.findControl('textbox', phone.t('comments.label'))).toHaveValue('');
  await phone.fillField(phone.t('comments.label'), 'Draft comment');
  await phone.goBack();
  await expect
    .poll(() => readStoredText(phone))
    .toMatch(new RegExp(`new-parent:outbox:.*${updateId}`));
  await expect.poll(() => readStoredText(phone)).toContain('Draft comment');
}

async function expectNoLocalData(phone: Phone) {
  await expect(phone.findControl('button', 'Send code')).toBeVisible();
  await expect.poll(() => readStoredText(phone)).not.toMatch(/new-parent|comment/);
}

test("Privacy opens the operator's notice, its contact and Settings", async ({ openAppAs }) => {
  const phone = await openAppAs('parent');
  await openPrivacy(phone);

  await phone.tapButton(/^Privacy notice/);
  await phone.tapButton(/^Email the office/);
  await phone.tapButton('Open Settings');

  expect(await phone.page.evaluate(() => window.device.openedUrls)).toEqual([
    'https://example.com/privacy',
    'mailto:office@example.com',
    'app-settings:',
  ]);
});

test('the emailed code deletes the account and everything on the phone', async ({
  server,
  openAppAs,
}) => {
  const parentApi = await server.signInAs('new-parent');
  const phone = await openAppAs('new-parent');
  await leaveUnsentWork(server, phone);
  await requestDeletion(phone);

  await submitCode(phone, await readEmailedCode(server, phone));

  await expect(phone.findText('Your account was deleted')).toBeVisible();
  await expectNoLocalData(phone);
  expect(await parentApi.getStatus('/me')).toBe(401);
});

test('the phone is cleared even if the response to the deletion is lost', async ({
  server,
  openAppAs,
}) => {
  const phone = await openAppAs('new-parent');
  await leaveUnsentWork(server, phone);
  await requestDeletion(phone);
  phone.network.injectFault(/^POST \/me\/deletion$/, 'lose-response');

  await submitCode(phone, await readEmailedCode(server, phone));

  await expectNoLocalData(phone);
});

test('after a wrong code, a later 401 still keeps unsent work', async ({ server, openAppAs }) => {
  const phone = await openAppAs('new-parent');
  await leaveUnsentWork(server, phone);
  await requestDeletion(phone);
  const code = await readEmailedCode(server, phone);
  await submitCode(phone, code === '000000' ? '111111' : '000000');
  await expect(phone.findText(phone.t('signIn.errors.code_incorrect'))).toBeVisible();

  await (await server.signInAs('admin')).sendRequest('post', '/users/new-parent/deactivate');

  await expect(phone.findControl('button', 'Send code')).toBeVisible();
  await expect.poll(() => readStoredText(phone)).not.toContain('new-parent:local');
  expect(await readStoredText(phone)).toContain('Queued comment');
});

test('the last admin is told why the account cannot be deleted', async ({ openAppAs }) => {
  const phone = await openAppAs('admin');

  await requestDeletion(phone);

  await expect(phone.findText(phone.t('errors.last_admin'))).toBeVisible();
});

test('a resent code deletes the account', async ({ server, openAppAs }) => {
  const phone = await openAppAs('new-parent');
  await requestDeletion(phone);

  await phone.tapButton('Resend code');
  await expect(phone.findText(phone.t('signIn.resent'))).toBeVisible();
  await submitCode(phone, await readEmailedCode(server, phone));

  await expect(phone.findText('Your account was deleted')).toBeVisible();
});
