import { tapRow } from '../support/office';
import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('office accounts', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    const openGroup = (group: 'teacher' | 'deactivated') =>
      phone.findControl('tab', t(`office.accounts.groups.${group}`)).click();
    await captureLoadStates(phone, 'office-accounts', /^GET \/users\?/, () =>
      tapRow(phone, t('office.attention.neverSignedIn'))
    );
    await captureScreen(phone, 'office-accounts', { isMain: true });
    await captureLoadStates(phone, 'office-account', /^GET \/users\//, () =>
      tapRow(phone, '문정아')
    );
    await captureScreen(phone, 'office-account-parent', { isMain: true });
    await phone.tapButton(t('office.accounts.deactivate.label'));
    await captureScreen(phone, 'office-deactivation-confirmation');
    await phone.tapButton(t('common.cancel'));
    await phone.tapButton(t('common.edit'));
    await captureScreen(phone, 'office-account-form-edit');
    await phone.goBack();
    await phone.goBack();

    await openGroup('deactivated');
    await tapRow(phone, 'Joshua');
    await captureScreen(phone, 'office-account-deactivated');
    await phone.goBack();
    await openGroup('teacher');
    await tapRow(phone, 'Maria');
    await captureScreen(phone, 'office-account-teacher');
    await phone.findText(t('office.accounts.deactivate.label')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'office-account-teacher-end');
    await phone.tapButton(t('office.links.teacher.addStudents'));
    await captureScreen(phone, 'office-student-picker');
    await phone.tapButton(t('common.close'));
    await phone.goBack();

    await phone.tapButton(t('office.accounts.new'));
    await captureScreen(phone, 'office-account-form', { isMain: true });
    await phone.fillField(t('office.accounts.email'), 'maria');
    await phone.tapButton(t('common.save'));
    await expect(phone.findText(t('common.validation.email'))).toBeVisible();
    await captureScreen(phone, 'office-account-form-invalid');
    await phone.goBack();
    phone.network.disconnect();
    await phone.waitForOfflineBanner();
    await captureScreen(phone, 'office-accounts-offline');
  });
});
