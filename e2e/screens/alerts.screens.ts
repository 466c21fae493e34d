import { restartWithoutCache } from '../support/flows';
import { postNotice } from '../support/notices';
import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('alerts of a parent', async ({ server, openAppAs }) => {
    const phone = await openAppAs('parent');
    const { t } = phone;
    await phone.openTab('Alerts');
    await expect(phone.findControl('button', t('alerts.markAllRead'))).toBeVisible();
    await captureScreen(phone, 'alerts', { isMain: true });
    await postNotice(server, {
      urgent: true,
      title: '태풍으로 귀국 항공편이 바뀌었어요. '.repeat(4),
    });
    await expect(phone.findText(t('common.urgent'))).toBeVisible();
    await captureScreen(phone, 'alerts-long-text');
    phone.network.disconnect();
    await phone.waitForOfflineBanner();
    await captureScreen(phone, 'alerts-offline');
  });

  for (const userId of ['korean-teacher', 'foreign-teacher', 'admin']) {
    test(`alerts and profile of the ${userId}`, async ({ openAppAs }) => {
      const phone = await openAppAs(userId);
      await phone.openTab('Alerts');
      await captureScreen(phone, `alerts-${userId}`);
      await phone.openTab('Profile');
      await captureScreen(phone, `profile-${userId}`);
    });
  }

  test('alert states', async ({ openAppAs }) => {
    const phone = await openAppAs('new-parent');
    await captureLoadStates(phone, 'alerts', /^GET \/alerts\?/, async () => {
      await restartWithoutCache(phone);
      await phone.openTab('Alerts');
    });
    await expect(phone.findText(phone.t('alerts.emptyTitle'))).toBeVisible();
    await captureScreen(phone, 'alerts-empty');
  });
});
