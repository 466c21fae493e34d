import { addDocument, createPdf, readSharedFileName } from '../support/documents';
import { switchChild } from '../support/flows';
import { createPng } from '../support/images';
import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('documents for a parent', async ({ openAppAs }) => {
    const phone = await openAppAs('parent');
    await captureLoadStates(phone, 'documents', /^GET \/documents\?/, () =>
      phone.openSection('documents')
    );
    await readSharedFileName(phone, /^인천-세부.*KB/);
    await captureScreen(phone, 'documents', { isMain: true });
    phone.network.disconnect();
    // In Korean, the mark of a stored file begins with the same word as the banner.
    await phone.waitForOfflineBanner();
    await captureScreen(phone, 'documents-offline');
    await phone.tapButton(/^캠프 참가 계약서 .*KB/);
    await captureScreen(phone, 'documents-download-failed');
  });

  test('documents for the Korean teacher', async ({ openAppAs }) => {
    const phone = await openAppAs('korean-teacher');
    await phone.openSection('documents');
    await switchChild(phone, /Seoyeon/);
    await expect(phone.findText('캠프 참가 계약서')).toBeVisible();
    await captureScreen(phone, 'documents-teacher');
  });

  test('uploading a document', async ({ openAppAs }) => {
    const phone = await openAppAs('new-parent', { deny: ['camera'] });
    const { t } = phone;
    await phone.openSection('documents');
    await expect(phone.findText(t('documents.emptyTitle'))).toBeVisible();
    await captureScreen(phone, 'documents-empty');
    await phone.tapButton(t('documents.upload'));
    await captureScreen(phone, 'documents-upload-source');
    await phone.tapButton(t('media.camera'));
    await captureScreen(phone, 'documents-camera-denied');
    await phone.tapButton(t('common.cancel'));
    phone.network.injectFault(/^POST \/media/, 'error');
    await phone.tapButton(t('documents.upload'));
    await phone.pickFiles(t('media.choosePdf'), createPdf('여행자 보험 증서.pdf', 1_500_000));
    await expect(phone.findText(t('documents.uploadFailed'))).toBeVisible();
    await captureScreen(phone, 'documents-upload-failed');
    phone.network.restore();
    phone.network.injectFault(/^POST \/media/, { delayMs: 4000 });
    await phone.tapButton(t('documents.changeFile'));
    await phone.pickFiles(t('media.library'), createPng({ width: 600, height: 840 }));
    await phone.fillField(t('documents.titleField'), '여권 사본');
    await captureScreen(phone, 'documents-upload', { isMain: true });
    await phone.tapButton(t('documents.submit'));
    await phone.tapButton(/^여권 사본 .*KB/);
    await expect(phone.findControl('img', '여권 사본')).toBeVisible();
    await captureScreen(phone, 'documents-image');
  });

  test('a linked document for the office', async ({ server, openAppAs }) => {
    const title = '미성년자 필리핀 입국 부모 동의서와 영문 가족관계증명서 공증본 '.repeat(2).trim();
    const { id } = await addDocument(await server.signInAs('parent'), 'seoyeon', title);
    const phone = await openAppAs('admin', { link: `anbu://document/${id}` });
    await expect(phone.findControl('heading', title)).toBeVisible();
    await captureScreen(phone, 'documents-linked', { isMain: true });
    await phone.tapButton(phone.t('documents.menu', { title: '인천-세부 왕복 항공권' }));
    await captureScreen(phone, 'documents-menu');
    await phone.tapButton(phone.t('common.delete'));
    await expect(phone.findText(phone.t('documents.deleteTitle'))).toBeVisible();
    await captureScreen(phone, 'documents-delete');
  });

  test('documents after the session, and a dead link', async ({ openAppAs }) => {
    const phone = await openAppAs('alumni-parent', { link: 'anbu://document/missing' });
    await expect(phone.findText(phone.t('common.notAvailable'))).toBeVisible();
    await captureScreen(phone, 'documents-not-available');
    await phone.tapButton(phone.t('documents.seeAll'));
    await expect(phone.findText('캠프 참가 계약서')).toBeVisible();
    await captureScreen(phone, 'documents-ended');
  });
});
