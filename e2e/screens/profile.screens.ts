import { captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('profile', async ({ openAppAs }) => {
    const phone = await openAppAs('parent');
    const { t } = phone;
    await phone.openTab('Profile');
    await expect(phone.findText(t('profile.children'))).toBeVisible();
    await captureScreen(phone, 'profile', { isMain: true });
    await phone.tapButton(new RegExp(`^${t('profile.notifications')}`));
    await captureScreen(phone, 'profile-notifications', { isMain: true });
    await phone.goBack();
    await phone.tapButton(new RegExp(`^${t('profile.language')}`));
    await captureScreen(phone, 'profile-language');
    await phone.tapButton(t('common.close'));
    await phone.tapButton(t('profile.changePhoto'));
    await captureScreen(phone, 'profile-photo-menu');
    await phone.tapButton(t('common.close'));
    await phone.tapButton(t('profile.editName'));
    await phone.fillField(t('profile.name'), '서연이와 민준이 엄마 Sujin Alexandria Lee');
    await captureScreen(phone, 'profile-name');
    await phone.tapButton(t('common.save'));
    await expect(phone.findText(t('common.saved'))).toBeVisible();
    await expect(phone.findText(t('common.saved'))).toHaveCount(0);
    await captureScreen(phone, 'profile-long-text');
    await phone.tapButton(t('profile.signOut'));
    await captureScreen(phone, 'profile-sign-out');
  });

  test('notifications without permission', async ({ openAppAs }) => {
    const phone = await openAppAs('foreign-teacher', { deny: ['notifications'] });
    await phone.openTab('Profile');
    await phone.tapButton(new RegExp(`^${phone.t('profile.notifications')}`));
    await captureScreen(phone, 'profile-notifications-denied');
  });
});
