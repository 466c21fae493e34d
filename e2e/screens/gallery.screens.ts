import { attachPhotos } from '../support/flows';
import { findPhotoTiles, openPhotoUpload, pickTag, postPhotos } from '../support/gallery';
import { captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('gallery for a parent', async ({ openAppAs }) => {
    const phone = await openAppAs('parent', { deny: ['photoLibrary'] });
    const { t } = phone;
    await phone.openSection('gallery');
    await expect(findPhotoTiles(phone, '').first()).toBeVisible();
    await captureScreen(phone, 'gallery', { isMain: true });
    await findPhotoTiles(phone, '').first().click();
    await captureScreen(phone, 'gallery-viewer');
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
    phone.network.injectFault(/^GET \/photos/, 'error');
    await phone.findControl('tab', t('gallery.tabs.all')).click();
    await expect(phone.findText(t('common.loadFailed'))).toBeVisible();
    await captureScreen(phone, 'gallery-error');
    phone.network.restore();
    await phone.findControl('tab', /Harin|하린/).click();
    await expect(phone.findText(t('gallery.emptyChildHint'))).toBeVisible();
    await captureScreen(phone, 'gallery-empty');
    const caption = '아주 긴 설명이에요. A very long caption. '.repeat(6);
    await postPhotos(await server.signInAs('admin'), 4, { caption, studentIds: ['harin'] });
    await expect(findPhotoTiles(phone, '')).toHaveCount(4);
    phone.network.disconnect();
    await captureScreen(phone, 'gallery-offline');
    await findPhotoTiles(phone, '').first().click();
    await captureScreen(phone, 'gallery-viewer-long-text');
  });

  test('gallery for a teacher', async ({ openAppAs }) => {
    const phone = await openAppAs('korean-teacher');
    const { t } = phone;
    await phone.openSection('gallery');
    await expect(findPhotoTiles(phone, '').first()).toBeVisible();
    await captureScreen(phone, 'gallery-teacher', { isMain: true });
    await phone.tapButton(/no photo this week|사진이 없는 아이/);
    await captureScreen(phone, 'gallery-without-photos');
    await phone.tapButton(t('common.close'));
    await findPhotoTiles(phone, '').first().click();
    await phone.tapButton(t('common.more'));
    await captureScreen(phone, 'gallery-photo-menu');
    await phone.tapButton(new RegExp(t('gallery.edit')));
    await captureScreen(phone, 'gallery-photo-edit');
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
    await captureScreen(phone, 'photo-upload-selection');
    await phone.tapButton(t('gallery.tags.tagCount', { count: 1 }));
    await captureScreen(phone, 'photo-upload-tag-picker');
    await pickTag(phone, /Seojun/);
    phone.network.injectFault(/^POST \/media/, 'error');
    await attachPhotos(phone, 1);
    await captureScreen(phone, 'photo-upload-failed');
    await phone.tapButton(t('gallery.upload.publish', { count: 5 }));
    await expect(phone.findText(t('gallery.upload.remainderHint'))).toBeVisible();
    await captureScreen(phone, 'photo-upload-remainder');
  });
});
