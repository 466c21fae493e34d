import { captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('quiet hours', async ({ server, openAppAs }) => {
    const teacherApi = await server.signInAs('korean-teacher');
    await teacherApi.sendRequest('put', '/me/quiet-hours', {
      start: '22:00',
      end: '07:00',
      timeZone: 'Asia/Manila',
    });
    const phone = await openAppAs('korean-teacher');
    const { t } = phone;
    await phone.openTab('Profile');
    await phone.tapButton(new RegExp(`^${t('profile.notifications')}`));
    await captureScreen(phone, 'quiet-hours-other-time-zone');
    await phone.tapButton(t('preferences.usePhoneTime'));
    await expect(phone.findControl('button', t('preferences.usePhoneTime'))).toHaveCount(0);
    await captureScreen(phone, 'quiet-hours', { isMain: true });
    await phone.tapButton(/10:00/);
    await captureScreen(phone, 'quiet-hours-edit');
  });

  test('privacy', async ({ openAppAs }) => {
    const phone = await openAppAs('parent');
    const { t } = phone;
    await phone.openTab('Profile');
    await phone.tapButton(t('profile.privacy'));
    await captureScreen(phone, 'privacy', { isMain: true });
    await phone.tapButton(t('privacy.deletion.title'));
    await captureScreen(phone, 'account-deletion', { isMain: true });
    await phone.tapButton(t('privacy.deletion.requestCode'));
    await phone.fillField(t('signIn.codeLabel'), '482');
    await captureScreen(phone, 'account-deletion-code', { isMain: true });
    phone.network.disconnect();
    await phone.fillField(t('signIn.codeLabel'), '482913');
    await phone.tapButton(t('privacy.deletion.confirm'));
    await expect(phone.findText(t('common.errors.unreachable'))).toBeVisible();
    await captureScreen(phone, 'account-deletion-offline');
  });

  test('account deletion by the last admin', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    await phone.openTab('Profile');
    await phone.tapButton(t('profile.privacy'));
    await phone.tapButton(t('privacy.deletion.title'));
    await phone.tapButton(t('privacy.deletion.requestCode'));
    await expect(phone.findText(t('errors.last_admin'))).toBeVisible();
    await captureScreen(phone, 'account-deletion-refused');
  });
});
