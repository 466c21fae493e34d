import { requestCode, signInWithCode } from './support/flows';
import { expect, test } from './support/test';

test('acceptance check 1: a new parent signs in and sees the session, nothing unread and no alerts', async ({
  server,
  openPhoneAt,
}) => {
  await (await server.signInAs('new-parent')).sendRequest('patch', '/me', { locale: 'en' });
  const phone = await openPhoneAt(server.url);

  await signInWithCode(phone, 'new-parent@example.com', server.listMail);

  await expect(phone.findText(/세부 영어캠프/)).toBeVisible();
  await expect(phone.findText('Day 12')).toBeVisible();
  await expect(phone.page.getByLabel(/unread/)).toHaveCount(0);
  await phone.openTab('Alerts');
  await expect(phone.findText('No alerts yet')).toBeVisible();
});

test('an unknown email is told to ask the office', async ({ server, openPhoneAt }) => {
  const phone = await openPhoneAt(server.url);

  await requestCode(phone, 'stranger@example.com');

  await expect(phone.findText('Ask the office to register you')).toBeVisible();
});

test('a wrong code is cleared, so that the whole email can be pasted next', async ({
  server,
  openPhoneAt,
}) => {
  const phone = await openPhoneAt(server.url);
  await requestCode(phone, 'foreign-teacher@example.com');
  await expect(phone.findText(/^Resend in \d+s$/)).toBeVisible();
  const body = (await server.listMail())[0]?.body ?? '';

  await phone.fillField('6-digit code', body.includes('000000') ? '111111' : '000000');
  await expect(phone.findText(phone.t('signIn.errors.code_incorrect'))).toBeVisible();
  await expect(phone.findControl('textbox', '6-digit code')).toHaveValue('');
  await phone.fillField('6-digit code', body);

  await expect(phone.findControl('tab', 'Home')).toBeVisible();
});

test('"Change" returns to the email that was entered', async ({ server, openPhoneAt }) => {
  const phone = await openPhoneAt(server.url);
  await requestCode(phone, 'parent@example.com');

  await phone.tapButton('Change');

  await expect(phone.findControl('textbox', 'Email')).toHaveValue('parent@example.com');
});

test('a second code can be requested after 30 seconds', async ({ server, openPhoneAt }) => {
  const phone = await openPhoneAt(server.url);
  await requestCode(phone, 'parent@example.com');
  await expect(phone.findText(/^Resend in/)).toBeVisible();

  await phone.page.clock.setSystemTime(Date.now() + 30_000);
  await phone.tapButton('Resend code');

  await expect.poll(server.listMail).toHaveLength(2);
});

test('the language can be changed before signing in', async ({ server, openPhoneAt }) => {
  const phone = await openPhoneAt(server.url);

  await phone.tapButton('한국어');

  await expect(phone.findControl('button', '코드 받기')).toBeVisible();
});

test('signing out leaves nothing of the user on the phone', async ({ openAppAs }) => {
  const phone = await openAppAs('parent');
  const countStoredValues = () => phone.page.evaluate(() => localStorage.length);
  await expect.poll(countStoredValues).toBeGreaterThan(1);

  await phone.openTab('Profile');
  await phone.tapButton('Sign out');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(phone.findControl('button', 'Send code')).toBeVisible();
  await expect.poll(countStoredValues).toBe(0);
  await expect.poll(() => phone.network.requests).toContain('POST /auth/sign-out');
});
