import { addYears } from 'date-fns';

import { DEMO_TIME } from '../support/demoServer';
import { attachPhotos, sendComment, startPost } from '../support/flows';
import { captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';
import { startRequest } from '../support/threads';

describeInBothLanguages(() => {
  test('posting', async ({ openAppAs }) => {
    const phone = await openAppAs('foreign-teacher', { deny: ['camera'] });
    const { t } = phone;
    await phone.openTab('Updates');
    await captureScreen(phone, 'updates-teacher');
    await phone.tapButton(t('updates.newPost'));
    await phone.tapButton(t('updates.submitEmpty'));
    await expect(phone.findText(t('updates.recipientsRequired'))).toHaveCount(2);
    await expect(phone.findText(t('updates.recipientsRequired'))).toHaveCount(1);
    await captureScreen(phone, 'new-post-invalid');
    await phone.goBack();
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
    await phone.tapButton(t('common.cancel'));
    await phone.tapButton(t('updates.extraSentences'));
    await captureScreen(phone, 'new-post-extra-sentences');
    phone.network.disconnect();
    await phone.tapButton(t('updates.submit', { count: 2 }));
    await expect(phone.findText(t('common.outbox.waiting'))).toBeVisible();
    await expect(phone.findText(t('updates.queued'))).toHaveCount(0);
    await expect(phone.findText(t('updates.queuedOffline'))).toHaveCount(0);
    await captureScreen(phone, 'updates-unsent-post');
  });

  test('posting after every session has ended', async ({ server, openAppAs }) => {
    await server.setClock(addYears(DEMO_TIME, 1));
    const phone = await openAppAs('korean-teacher');
    await phone.openTab('Updates');
    await phone.tapButton(phone.t('updates.newPost'));
    await expect(phone.findText(phone.t('updates.noRecipientsHint'))).toBeVisible();
    await captureScreen(phone, 'new-post-no-children');
  });

  test('outbox', async ({ server, openAppAs }) => {
    const teacherApi = await server.signInAs('korean-teacher');
    const updateId = await teacherApi.postUpdate('seoyeon', '오늘은 시장 구경을 했어요.');
    const phone = await openAppAs('parent', { link: `anbu://update/${updateId}` });
    const { t } = phone;
    await expect(phone.findText(t('comments.empty'))).toBeVisible();
    phone.network.disconnect();
    await sendComment(phone, '망고를 좋아하니 하나 사 먹게 해 주세요.');
    await phone.goBack();
    await startRequest(
      phone,
      '감기약 복용 부탁드려요',
      '가방 앞주머니에 있어요. 점심 후에 한 포 먹여 주세요.'
    );
    await phone.tapButton(t('questions.submit'));
    await phone.openTab('Profile');
    await phone.tapButton(new RegExp(`^${t('common.outbox.title')}`));
    await expect(phone.findText(t('questions.queuedOffline'))).toHaveCount(0);
    await captureScreen(phone, 'outbox-waiting');
    await teacherApi.sendRequest('delete', `/updates/${updateId}`);
    phone.network.restore();
    await expect(phone.findText(t('common.outbox.failed'))).toBeVisible();
    await expect(phone.findText(t('questions.categories.request'))).toHaveCount(0);
    await expect(phone.findText(t('common.offline'))).toHaveCount(0);
    await captureScreen(phone, 'outbox-refused', { isMain: true });
    await phone.goBack();
    await captureScreen(phone, 'profile-unsent');
    await phone.tapButton(t('common.outbox.review'));
    await phone.tapButton(t('common.delete'));
    await expect(phone.findText(t('common.outbox.discardTitle'))).toBeVisible();
    await phone.tapButton(t('common.delete'));
    await expect(phone.findText(t('common.outbox.emptyTitle'))).toBeVisible();
    await captureScreen(phone, 'outbox-empty');
  });
});
