import { sendComment } from '../support/flows';
import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';
import { postAboutHarin } from '../support/updates';

const LONG_TEXT = `${'아주 긴 소식이에요. A very long update. '.repeat(10)}${'x'.repeat(80)}`;

describeInBothLanguages(() => {
  test('updates of a parent', async ({ openAppAs }) => {
    const phone = await openAppAs('parent', { deny: ['photoLibrary'] });
    const { t } = phone;
    await phone.openSection('academic');
    await expect(phone.findText(t('updates.progressTitle'))).toBeVisible();
    await captureScreen(phone, 'updates-academic', { isMain: true });
    await phone.findControl('tab', t('common.sections.life')).click();
    await captureScreen(phone, 'updates-life', { isMain: true });
    await phone.tapButton(t('updates.commentCount', { count: 2 }));
    await expect(phone.findText(/구명조끼/)).toBeVisible();
    await captureScreen(phone, 'update-detail', { isMain: true });
    await phone.tapButton(/^물을 무서워/);
    await captureScreen(phone, 'comment-menu');
    await phone.tapButton(t('common.edit'));
    await expect(phone.findControl('heading', t('comments.editTitle'))).toBeVisible();
    await captureScreen(phone, 'comment-edit');
    await phone.tapButton(t('common.close'));
    await phone.tapButton(t('media.photoNumber', { number: 2, count: 6 }));
    await captureScreen(phone, 'photo-viewer', { isMain: true });
    await phone.tapButton(t('media.saveToDevice'));
    await expect(phone.findText(t('common.permissions.photoLibrary.title'))).toBeVisible();
    await captureScreen(phone, 'photo-viewer-permission-denied');
    await phone.tapButton(t('common.cancel'));
    await expect(phone.page.getByRole('dialog')).toHaveCount(0);
    phone.network.disconnect();
    for (let count = 0; count < 4; count += 1) await phone.tapButton(t('media.next'));
    await expect(phone.findText(t('common.offlineTitle')).last()).toBeInViewport();
    await captureScreen(phone, 'photo-viewer-offline');
    await phone.tapButton(t('common.close'));
    await sendComment(phone, '감기약도 챙겨 주세요.');
    await captureScreen(phone, 'update-detail-offline');
    await phone.goBack();
    await captureScreen(phone, 'updates-offline');
  });

  test('updates of the Korean teacher', async ({ openAppAs }) => {
    const phone = await openAppAs('korean-teacher');
    const { t } = phone;
    await phone.openTab('Updates');
    await captureScreen(phone, 'updates-korean-teacher', { isMain: true });
    await phone.tapButton(t('updates.commentCount', { count: 2 }));
    await expect(phone.findText(/구명조끼/)).toBeVisible();
    await expect(phone.page.getByRole('button').locator('img')).toHaveCount(3);
    await captureScreen(phone, 'update-detail-teacher');
    await phone.tapButton(t('common.more'));
    await captureScreen(phone, 'update-menu');
    await phone.tapButton(t('comments.addTranslation'));
    await expect(phone.findControl('textbox', t('comments.translation'))).toBeVisible();
    await captureScreen(phone, 'update-translation');
    await phone.tapButton(t('common.close'));
    await phone.tapButton(t('common.more'));
    await phone.tapButton(t('common.edit'));
    await expect(phone.findControl('heading', t('updates.editPost'))).toBeVisible();
    await captureScreen(phone, 'edit-post', { isMain: true });
  });

  test('updates of the office', async ({ openAppAs }) => {
    const phone = await openAppAs('admin');
    const { t } = phone;
    await phone.openTab('Updates');
    await captureScreen(phone, 'updates-admin');
    await phone.tapButton(t('updates.commentCount', { count: 2 }));
    await expect(phone.findText(/구명조끼/)).toBeVisible();
    await captureScreen(phone, 'update-detail-admin');
    await phone.tapButton(t('common.more'));
    await phone.tapButton(t('common.delete'));
    await expect(phone.findText(t('updates.deleteTitle'))).toBeVisible();
    await captureScreen(phone, 'update-delete');
  });

  test('update states', async ({ server, openAppAs }) => {
    const phone = await openAppAs('new-parent', { link: 'anbu://update/missing' });
    const { t } = phone;
    await expect(phone.findText(t('common.notAvailable'))).toBeVisible();
    await captureScreen(phone, 'update-not-available');
    await phone.goBack();
    await captureLoadStates(phone, 'updates', /^GET \/updates\?/, () => phone.openTab('Updates'));
    await expect(phone.findText(t('updates.emptyTitle'))).toBeVisible();
    await captureScreen(phone, 'updates-empty');

    const { link } = await postAboutHarin(server, LONG_TEXT, { kind: 'academic', urgent: true });
    await captureLoadStates(phone, 'update-detail', /^GET \/updates\/\w/, () =>
      phone.launchApp({ link })
    );
    await phone.fillField(t('comments.label'), LONG_TEXT.repeat(3));
    await captureScreen(phone, 'update-detail-long-text');
    await phone.goBack();
    await phone.openSection('academic');
    await expect(phone.page.getByRole('article')).toBeVisible();
    await captureScreen(phone, 'updates-long-text');
  });
});
