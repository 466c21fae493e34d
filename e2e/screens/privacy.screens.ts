import { captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('quiet hours and privacy', async ({ server, openAppAs }) => {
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
    await phone.tapButton(t('common.close'));
    await phone.goBack();
    await phone.tapButton(t('profile.privacy'));
    await captureScreen(phone, 'privacy', { isMain: true });
    await phone.tapButton(t('privacy.deletion.title'));
    await captureScreen(phone, 'account-deletion');
    await phone.tapButton(t('privacy.deletion.requestCode'));
    await phone.fillField(t('signIn.codeLabel'), '482');
    await captureScreen(phone, 'account-deletion-code', { isMain: true });
  });
});
