import { attachPhotos } from '../support/flows';
import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';
import { createThread, startRequest } from '../support/threads';

describeInBothLanguages(() => {
  test('questions of a parent', async ({ openAppAs }) => {
    const phone = await openAppAs('parent');
    const { t } = phone;
    await phone.openTab('Questions');
    await expect(phone.findText(/이 바닷가/)).toBeVisible();
    await captureScreen(phone, 'questions-parent', { isMain: true });
    await phone.tapButton(/이 바닷가/);
    await captureScreen(phone, 'question-seen', { isMain: true });
    await phone.tapButton(t('questions.close'));
    await captureScreen(phone, 'question-close');
    await phone.tapButton(t('common.cancel'));
    await phone.tapButton(t('common.more'));
    await captureScreen(phone, 'question-menu');
    await phone.tapButton(t('common.edit'));
    await expect(phone.findControl('heading', t('questions.editTitle'))).toBeVisible();
    await captureScreen(phone, 'question-edit');
    await phone.goBack();
    await phone.goBack();
    await phone.tapButton(/주말 통화/);
    await expect(phone.findText(/세 번째 순서/)).toBeVisible();
    await captureScreen(phone, 'question-closed');
    await phone.goBack();
    await startRequest(phone, '이불을 하나 더 부탁드려요', '밤에 에어컨 때문에 춥다고 해요.');
    await attachPhotos(phone, 1);
    await captureScreen(phone, 'question-new', { isMain: true });
    phone.network.disconnect();
    await phone.waitForOfflineBanner();
    await phone.tapButton(t('questions.submit'));
    await expect(phone.findText(t('common.outbox.waiting'))).toBeVisible();
    await expect(phone.findText(t('questions.queuedOffline'))).toHaveCount(0);
    await captureScreen(phone, 'questions-offline');
    await phone.tapButton(/주말 통화/);
    await captureScreen(phone, 'question-offline');
  });

  test('questions of staff', async ({ openAppAs }) => {
    const phone = await openAppAs('korean-teacher');
    const { t } = phone;
    await phone.openTab('Questions');
    await expect(phone.findText(/침대 자리/)).toBeVisible();
    await captureScreen(phone, 'questions-inbox', { isMain: true });
    await phone.tapButton(t('questions.writeToFamily'));
    await phone.tapButton(t('questions.staffSubmit'));
    await captureScreen(phone, 'question-new-invalid');
    await phone.tapButton(new RegExp(`^${t('questions.child')}: `));
    await captureScreen(phone, 'question-child-picker');
    await phone.tapButton(t('common.close'));
    await phone.goBack();
    await phone.tapButton(/침대 자리/);
    await captureScreen(phone, 'question-teacher', { isMain: true });
    await phone.tapButton(t('questions.changeStatus'));
    await captureScreen(phone, 'question-status-menu');

    const admin = await openAppAs('admin');
    await admin.openTab('Questions');
    await admin.findControl('tab', t('questions.statuses.answered')).click();
    await expect(admin.findText(/감기약 복용/)).toBeVisible();
    await captureScreen(admin, 'questions-admin-filtered');
    await admin.tapButton(/감기약 복용/);
    await captureScreen(admin, 'question-office');

    const foreignTeacher = await openAppAs('foreign-teacher');
    await foreignTeacher.openTab('Questions');
    await expect(foreignTeacher.findText(/침대 자리/)).toBeVisible();
    await captureScreen(foreignTeacher, 'questions-foreign-teacher');
  });

  test('question states', async ({ server, openAppAs }) => {
    const phone = await openAppAs('new-parent');
    const { t } = phone;
    await captureLoadStates(phone, 'question', /^GET \/threads\/missing/, () =>
      phone.launchApp({ as: 'new-parent@example.com', link: 'anbu://thread/missing' })
    );
    await expect(phone.findText(t('common.notAvailable'))).toBeVisible();
    await captureScreen(phone, 'question-not-available');
    await phone.goBack();
    await captureLoadStates(phone, 'questions', /^GET \/threads/, () => phone.openTab('Questions'));
    await expect(phone.findText(t('questions.emptyTitle'))).toBeVisible();
    await captureScreen(phone, 'questions-empty');
    await phone.findControl('tab', t('questions.statuses.closed')).click();
    await expect(phone.findText(t('questions.emptyFilterHint'))).toBeVisible();
    await captureScreen(phone, 'questions-empty-filter');
    await phone.findControl('tab', t('questions.allStatuses')).click();
    await createThread(
      await server.signInAs('new-parent'),
      'harin',
      '아주 긴 제목 A long title '.repeat(4),
      {
        body: `${'x'.repeat(80)} ${'아주 긴 문의예요. A very long question. '.repeat(50)}`,
      }
    );
    await expect(phone.findText(/A long title/)).toBeVisible();
    await captureScreen(phone, 'questions-long-text');
    await phone.tapButton(/A long title/);
    await captureScreen(phone, 'question-long-text');
  });

  test('questions of an ended session', async ({ openAppAs }) => {
    const phone = await openAppAs('alumni-parent');
    await phone.openTab('Questions');
    await expect(phone.findText(/공항 마중/)).toBeVisible();
    await captureScreen(phone, 'questions-ended');
    await phone.tapButton(/공항 마중/);
    await captureScreen(phone, 'question-ended');
  });
});
