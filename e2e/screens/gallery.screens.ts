import { attachPhotos } from '../support/flows';
import { findPhotoTiles, openPhotoUpload, pickTag, postPhotos } from '../support/gallery';
import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { endAllSessions } from '../support/sessionEnd';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('gallery for a parent', async ({ openAppAs }) => {
    const phone = await openAppAs('parent', { deny: ['photoLibrary'] });
    const { t } = phone;
    await phone.openSection('gallery');
    await expect(findPhotoTiles(phone, '').first()).toBeVisible();
    await captureScreen(phone, 'gallery', { isMain: true });
    await findPhotoTiles(phone, '').first().click();
    await captureScreen(phone, 'gallery-viewer', { isMain: true });
    await phone.tapButton(t('common.close'));
    await phone.tapButton(t('gallery.select'));
    await phone
      .findControl('button', new RegExp(t('common.students.selectAll')))
      .first()
      .click();
    await captureScreen(phone, 'gallery-selection');
    phone.network.injectFault(/^GET \/media\/[^?]+$/, { delayMs: 2500 });
    await phone.tapButton(new RegExp(t('gallery.saveCount', { count: 7 }).replace('7', '\\d+')));
    await captureScreen(phone, 'gallery-saving');
    await expect(phone.findText(t('common.permissions.photoLibrary.title'))).toBeVisible();
    await captureScreen(phone, 'gallery-permission-denied');
  });

  test('gallery states', async ({ server, openAppAs }) => {
    const phone = await openAppAs('new-parent', { link: 'anbu://photo_batch/missing' });
    const { t } = phone;
    await expect(phone.findText(t('common.notAvailable'))).toBeVisible();
    await captureScreen(phone, 'gallery-not-available');
    await captureLoadStates(phone, 'gallery', /^GET \/photos/, () =>
      phone.findControl('tab', t('gallery.tabs.all')).click()
    );
    await phone.findControl('tab', /Harin|하린/).click();
    await expect(phone.findText(t('gallery.emptyChildHint'))).toBeVisible();
    await captureScreen(phone, 'gallery-empty');
    const caption = '아주 긴 설명이에요. A very long caption. '.repeat(6);
    const batchId = await postPhotos(await server.signInAs('admin'), 4, {
      caption,
      studentIds: ['harin'],
    });
    await expect(findPhotoTiles(phone, '')).toHaveCount(4);
    await findPhotoTiles(phone, '').first().click();
    await captureScreen(phone, 'gallery-viewer-long-text');
    await phone.tapButton(t('common.close'));
    phone.network.disconnect();
    await phone.waitForOfflineBanner();
    await captureScreen(phone, 'gallery-offline');
    phone.network.restore();
    await phone.launchApp({ link: `anbu://photo_batch/${batchId}` });
    await expect(findPhotoTiles(phone, '')).toHaveCount(4);
    await captureScreen(phone, 'gallery-batch');
  });

  for (const [userId, name] of [
    ['admin', 'gallery-office'],
    ['foreign-teacher', 'gallery-foreign-teacher'],
    ['alumni-parent', 'gallery-ended'],
  ] as const) {
    test(`gallery for ${userId}`, async ({ openAppAs }) => {
      const phone = await openAppAs(userId);
      await phone.openSection('gallery');
      await expect(findPhotoTiles(phone, '').first()).toBeVisible();
      await captureScreen(phone, name);
    });
  }

  test('gallery without photos', async ({ server, openAppAs }) => {
    const adminApi = await server.signInAs('admin');
    for (const { id } of await adminApi.listItems<{ id: string }>('/photos?sessionId=ended'))
      await adminApi.sendRequest('delete', `/photos/${id}`);
    const phone = await openAppAs('alumni-parent');
    await phone.openSection('gallery');
    await expect(phone.findText(phone.t('gallery.emptyTitle'))).toBeVisible();
    await captureScreen(phone, 'gallery-no-photos');
  });

  test('gallery for a teacher after the session', async ({ server, openAppAs }) => {
    await endAllSessions(server);
    const phone = await openAppAs('korean-teacher');
    await phone.openSection('gallery');
    await expect(findPhotoTiles(phone, '').first()).toBeVisible();
    await captureScreen(phone, 'gallery-teacher-ended');
  });

  test('gallery for a teacher', async ({ openAppAs }) => {
    const phone = await openAppAs('korean-teacher');
    const { t } = phone;
    await phone.openSection('gallery');
    await expect(findPhotoTiles(phone, '').first()).toBeVisible();
    await captureScreen(phone, 'gallery-teacher', { isMain: true });
    await phone.tapButton(/no photo this week|사진 없는 아이/);
    await captureScreen(phone, 'gallery-without-photos');
    await phone.tapButton(t('common.close'));
    await findPhotoTiles(phone, '').first().click();
    await phone.tapButton(t('common.more'));
    await captureScreen(phone, 'gallery-photo-menu');
    await phone.tapButton(t('gallery.removeBatch'));
    await expect(phone.findText(t('gallery.removeBatchTitle'))).toBeVisible();
    await captureScreen(phone, 'gallery-delete-batch');
    await phone.tapButton(t('common.cancel'));
    await phone.tapButton(t('common.more'));
    await phone.tapButton(t('gallery.edit'));
    await expect(phone.findControl('textbox', t('gallery.caption'))).toBeVisible();
    await captureScreen(phone, 'gallery-photo-edit');
    await phone.tapButton(new RegExp(`^${t('gallery.tags.label')}`));
    await captureScreen(phone, 'gallery-tag-picker');
    await phone.findControl('searchbox', t('common.search')).fill('zzz');
    await captureScreen(phone, 'gallery-tag-picker-no-results');
  });

  test('photo upload', async ({ openAppAs }) => {
    const phone = await openAppAs('korean-teacher');
    const { t } = phone;
    await openPhotoUpload(phone);
    await captureScreen(phone, 'photo-upload-empty');
    await phone.fillField(t('gallery.caption'), '수영 수업');
    await attachPhotos(phone, 4);
    await phone.tapButton(
      t('gallery.tags.buttonLabel', { number: 1, names: t('gallery.tags.none') })
    );
    await pickTag(phone, /Seoyeon/);
    await expect(phone.findControl('progressbar', t('media.uploading'))).toHaveCount(0);
    await captureScreen(phone, 'photo-upload', { isMain: true });
    await phone.tapButton(t('gallery.tags.tagSeveral'));
    await phone.findControl('checkbox', t('media.photoNumber', { number: 2, count: 4 })).click();
    await phone.findControl('checkbox', t('media.photoNumber', { number: 3, count: 4 })).click();
    await captureScreen(phone, 'photo-upload-selection');
    await phone.tapButton(t('gallery.tags.tagCount', { count: 2 }));
    await captureScreen(phone, 'photo-upload-tag-picker', { isMain: true });
    await pickTag(phone, /Seojun/);
    phone.network.injectFault(/^POST \/media/, 'error');
    await attachPhotos(phone, 1);
    await captureScreen(phone, 'photo-upload-failed');
    await phone.tapButton(t('gallery.upload.publish', { count: 5 }));
    await expect(phone.findText(t('gallery.upload.remainderHint'))).toBeVisible();
    await captureScreen(phone, 'photo-upload-remainder');
    phone.network.restore();
    phone.network.injectFault(/^POST \/photos/, 'lose-response');
    await phone.tapButton(t('gallery.upload.publishRemainder', { count: 1 }));
    await expect(phone.findText(t('gallery.upload.unconfirmed'))).toBeVisible();
    await captureScreen(phone, 'photo-upload-unconfirmed');
  });
});
