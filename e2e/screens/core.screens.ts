import { attachPhotos, requestCode, sendComment, startPost, switchChild } from '../support/flows';
import { captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('sign-in', async ({ server, openPhoneAt }) => {
    const phone = await openPhoneAt(server.url);
    await expect(phone.findControl('button', phone.t('signIn.requestCode'))).toBeVisible();
    await captureScreen(phone, 'sign-in-email', { isMain: true });
    await requestCode(phone, 'stranger@example.com');
    await captureScreen(phone, 'sign-in-unknown-email');
    await requestCode(phone, 'parent@example.com');
    await phone.fillField(phone.t('signIn.codeLabel'), '482');
    await captureScreen(phone, 'sign-in-code', { isMain: true });
  });

  test('parent tabs', async ({ openAppAs }) => {
    const phone = await openAppAs('parent');
    const { t } = phone;
    await expect(phone.findText(t('common.phases.camp'))).toBeVisible();
    await captureScreen(phone, 'home-camp', { isMain: true });
    await phone.openTab('Alerts');
    await captureScreen(phone, 'alerts', { isMain: true });
    await phone.openTab('Profile');
    await captureScreen(phone, 'profile', { isMain: true });
    await phone.tapButton(new RegExp(`^${t('profile.notifications')}`));
    await captureScreen(phone, 'profile-notifications');
    await phone.goBack();
    await phone.openTab('Home');
    await switchChild(phone, /Minjun/);
    await captureScreen(phone, 'home-home-school');
    await phone.tapButton(/김민준|Minjun Kim$/);
    await captureScreen(phone, 'child-switcher');
  });

  test('updates', async ({ openAppAs }) => {
    const phone = await openAppAs('parent');
    const { t } = phone;
    await phone.openSection('academic');
    await captureScreen(phone, 'updates-academic', { isMain: true });
    await phone.findControl('tab', t('common.sections.life')).click();
    await captureScreen(phone, 'updates-life', { isMain: true });
    await phone.tapButton(t('updates.commentCount', { count: 2 }));
    await expect(phone.findText(/구명조끼/)).toBeVisible();
    await captureScreen(phone, 'update-detail', { isMain: true });
    await phone.tapButton(t('media.photoNumber', { number: 2, count: 6 }));
    await captureScreen(phone, 'photo-viewer');
    await phone.tapButton(t('common.close'));
    phone.network.disconnect();
    await sendComment(phone, '감기약도 챙겨 주세요.');
    await captureScreen(phone, 'update-detail-offline');
  });

  test('posting', async ({ openAppAs }) => {
    const phone = await openAppAs('foreign-teacher', { deny: ['camera'] });
    const { t } = phone;
    await phone.openTab('Updates');
    await captureScreen(phone, 'updates-teacher');
    await startPost(
      phone,
      /Seoyeon/,
      'They presented their poster on sea turtles and answered three questions with no notes.'
    );
    await phone
      .findControl(
        'radio',
        t('common.ratingLabel', { name: t('updates.skills.speaking'), count: 4 })
      )
      .click();
    await attachPhotos(phone, 1);
    await expect(phone.findControl('progressbar', t('media.uploading'))).toHaveCount(0);
    await captureScreen(phone, 'new-post', { isMain: true });
    await phone.tapButton(t('updates.chooseChildren'));
    await phone.findControl('checkbox', /Jiwoo/).click();
    await captureScreen(phone, 'new-post-child-picker');
    await phone.tapButton(t('common.students.selectedCount', { count: 2 }));
    phone.network.injectFault(/^POST \/media/, 'drop');
    await attachPhotos(phone, 1);
    await captureScreen(phone, 'new-post-upload-failed');
    await phone.tapButton(t('media.addPhoto'));
    await phone.tapButton(t('media.camera'));
    await expect(phone.findText(t('common.permissions.camera.title'))).toBeVisible();
    await captureScreen(phone, 'permission-denied');
  });

  test('shared states', async ({ server, openAppAs }) => {
    const phone = await openAppAs('new-parent', { link: 'anbu://update/missing' });
    const { t } = phone;
    await expect(phone.findText(t('common.notAvailable'))).toBeVisible();
    await captureScreen(phone, 'update-not-available');
    await phone.goBack();
    await phone.openTab('Alerts');
    await captureScreen(phone, 'alerts-empty');
    phone.network.injectFault(/^GET \/updates\?kind=life/, { delayMs: 3000 });
    phone.network.injectFault(/^GET \/updates\?kind=academic/, 'error');
    await phone.openTab('Updates');
    await captureScreen(phone, 'updates-loading');
    await expect(phone.findText(t('updates.emptyTitle'))).toBeVisible();
    await captureScreen(phone, 'updates-empty');
    await phone.findControl('tab', t('common.sections.academic')).click();
    await expect(phone.findText(t('common.loadFailed'))).toBeVisible();
    await captureScreen(phone, 'updates-error');
    phone.network.restore();
    const longText = `${'아주 긴 소식이에요. A very long update. '.repeat(40)}${'x'.repeat(80)}`;
    await (
      await server.signInAs('korean-teacher')
    ).postUpdate('harin', longText, { kind: 'academic', urgent: true });
    await expect(phone.page.getByRole('article')).toBeVisible();
    await captureScreen(phone, 'updates-long-text');
  });

  test('ended session', async ({ openAppAs }) => {
    const phone = await openAppAs('alumni-parent');
    await expect(phone.findText(phone.t('home.finished'))).toBeVisible();
    await captureScreen(phone, 'home-ended');
    await phone.openSection('life');
    await phone.tapButton(phone.t('updates.addComment'));
    await captureScreen(phone, 'update-detail-ended');
  });
});
