import { postNotice } from '../support/notices';
import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('notices for a parent', async ({ server, openAppAs }) => {
    const phone = await openAppAs('parent');
    const { t } = phone;
    await phone.openSection('notices');
    await expect(phone.findText('하루 일과와 통화 시간 안내')).toBeVisible();
    await captureScreen(phone, 'notices', { isMain: true });
    await phone.tapButton(/호우 예보/);
    await expect(phone.findText(t('receipts.askTitle'))).toBeVisible();
    await captureScreen(phone, 'notice-urgent', { isMain: true });
    await phone.tapButton(t('receipts.acknowledge'));
    await expect(phone.findText(t('receipts.askTitle'))).toHaveCount(0);
    await captureScreen(phone, 'notice-acknowledged');
    await phone.goBack();
    await postNotice(server, {
      title: '아주 긴 제목의 공지 A very long title '.repeat(3),
      body: `https://example.com/${'long-path'.repeat(8)}에서 확인해 주세요.\n\n${'아주 긴 공지예요. A very long notice. '.repeat(60)}`,
    });
    await expect(phone.findText(/^아주 긴 제목/)).toBeVisible();
    phone.network.disconnect();
    await phone.waitForOfflineBanner();
    await captureScreen(phone, 'notices-offline');
    await phone.tapButton(/아주 긴 제목/);
    await captureScreen(phone, 'notice-long-text');
  });

  test('notices for the office', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    await phone.openSection('notices');
    await expect(phone.findText('하루 일과와 통화 시간 안내')).toBeVisible();
    await captureScreen(phone, 'notices-office');
    await phone.tapButton(/호우 예보/);
    await expect(phone.findControl('button', t('receipts.showList'))).toBeVisible();
    await captureScreen(phone, 'notice-office', { isMain: true });
    await phone.tapButton(t('receipts.showList'));
    await captureScreen(phone, 'receipt-list', { isMain: true });
    await phone.tapButton(t('common.close'));
    await phone.tapButton(t('common.more'));
    await captureScreen(phone, 'notice-menu');
    await phone.tapButton(t('common.delete'));
    await expect(phone.findText(t('notices.deleteTitle'))).toBeVisible();
    await captureScreen(phone, 'notice-delete');
    await phone.tapButton(t('common.cancel'));
    await phone.tapButton(t('common.more'));
    await phone.tapButton(t('common.edit'));
    await expect(phone.findText(t('notices.editHint'))).toBeVisible();
    await captureScreen(phone, 'notice-edit');
    await phone.goBack();
    await phone.goBack();
    await phone.tapButton(t('notices.newNotice'));
    await captureScreen(phone, 'notice-new', { isMain: true });
    await phone.tapButton(t('notices.submit'));
    await captureScreen(phone, 'notice-new-invalid');
    await phone.tapButton(new RegExp(`^${t('notices.audience')}`));
    await captureScreen(phone, 'notice-audience');
  });

  test('receipts for a teacher', async ({ server, openAppAs }) => {
    const teacherApi = await server.signInAs('korean-teacher');
    const updateId = await teacherApi.postUpdate('harin', '미열이 있어 병원에 다녀왔어요.', {
      urgent: true,
    });
    const phone = await openAppAs('korean-teacher', { link: `anbu://update/${updateId}` });
    await expect(phone.findText(phone.t('receipts.unopened'))).toBeVisible();
    await captureScreen(phone, 'update-receipts');
    await phone.goBack();
    await phone.openSection('notices');
    await expect(phone.findText('하루 일과와 통화 시간 안내')).toBeVisible();
    await captureScreen(phone, 'notices-teacher');
    const resumeRequests = phone.network.pauseRequests(/^GET \/receipts/);
    await phone.tapButton(/하루 일과/);
    await captureScreen(phone, 'receipts-loading');
    phone.network.injectFault(/^GET \/receipts/, 'error');
    resumeRequests();
    await expect(phone.findControl('button', phone.t('common.retry'))).toBeVisible();
    await captureScreen(phone, 'receipts-error');
    phone.network.restore();
    await phone.tapButton(phone.t('common.retry'));
    await expect(phone.findControl('button', phone.t('receipts.showList'))).toBeVisible();
    await captureScreen(phone, 'notice-teacher');
  });

  test('notice states', async ({ server, openAppAs }) => {
    const adminApi = await server.signInAs('admin');
    for (const { id } of await adminApi.listItems<{ id: string }>('/notices'))
      await adminApi.sendRequest('delete', `/notices/${id}`);
    const phone = await openAppAs('alumni-parent');
    const { t } = phone;
    await captureLoadStates(phone, 'notice', /^GET \/notices\/missing/, () =>
      phone.launchApp({ as: 'alumni-parent@example.com', link: 'anbu://notice/missing' })
    );
    await expect(phone.findText(t('common.notAvailable'))).toBeVisible();
    await captureScreen(phone, 'notice-not-available');
    await phone.goBack();
    await captureLoadStates(phone, 'notices', /^GET \/notices/, () => phone.openSection('notices'));
    await expect(phone.findText(t('notices.emptyTitle'))).toBeVisible();
    await captureScreen(phone, 'notices-empty');

    const admin = await openAppAs('admin');
    await admin.openSection('notices');
    await expect(admin.findText(t('notices.emptyOfficeHint'))).toBeVisible();
    await captureScreen(admin, 'notices-office-empty');
  });
});
