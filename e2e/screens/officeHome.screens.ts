import { tapRow } from '../support/office';
import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('office home', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    await expect(phone.findText(t('office.home.currentSessions'))).toBeVisible();
    await captureScreen(phone, 'office-home', { isMain: true });
    await captureLoadStates(phone, 'office-overdue', /^GET \/office\/overdue/, () =>
      tapRow(phone, t('office.attention.overdue'))
    );
    await captureScreen(phone, 'office-overdue', { isMain: true });
    await phone.goBack();
    await phone.findText(t('common.sections.map')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'office-home-end');
    phone.network.disconnect();
    await phone.findText(t('office.attention.overdue')).scrollIntoViewIfNeeded();
    await phone.waitForOfflineBanner();
    await captureScreen(phone, 'office-home-offline');
  });

  test('office audit log', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    await captureLoadStates(phone, 'office-audit-log', /^GET \/audit-entries/, () =>
      tapRow(phone, t('office.audit.title'))
    );
    await captureScreen(phone, 'office-audit-log', { isMain: true });
    await phone.tapButton(t('office.audit.filter'));
    await captureScreen(phone, 'office-audit-log-filter');
    await phone.findControl('radio', t('office.audit.actions.link_parent')).click();
    await expect(phone.findControl('button', t('common.seeAll'))).toBeVisible();
    await captureScreen(phone, 'office-audit-log-filtered');
    phone.network.disconnect();
    await phone.waitForOfflineBanner();
    await captureScreen(phone, 'office-audit-log-offline');
  });
});
