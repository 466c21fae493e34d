import { crashHome } from '../support/crash';
import { switchChild } from '../support/flows';
import { postNotice } from '../support/notices';
import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('home', async ({ openAppAs }) => {
    const phone = await openAppAs('parent');
    const { t } = phone;
    await expect(phone.findText(t('common.phases.camp'))).toBeVisible();
    await expect(phone.page.locator('img').nth(2)).toHaveJSProperty('complete', true);
    await captureScreen(phone, 'home-camp', { isMain: true });
    await captureLoadStates(phone, 'home', /^GET \/students\/minjun\/home/, () =>
      switchChild(phone, /Minjun/)
    );
    await expect(phone.findText(t('home.weekNumber', { count: 5 }))).toBeVisible();
    await captureScreen(phone, 'home-home-school');
    await phone.tapButton(/김민준|Minjun Kim$/);
    await captureScreen(phone, 'child-switcher');
    await phone.findControl('radio', /Seoyeon/).click();
    await expect(phone.page.getByRole('button').locator('img')).toHaveCount(3);
    phone.network.disconnect();
    await phone.waitForOfflineBanner();
    await captureScreen(phone, 'home-offline');
    phone.network.restore();
    await crashHome(phone);
    await captureScreen(phone, 'crash');
  });

  test('home of a new family', async ({ server, openAppAs }) => {
    const adminApi = await server.signInAs('admin');
    const session = {
      name: '2027 겨울 세부 영어캠프',
      campStart: '2027-01-25',
      campEnd: '2027-02-21',
      campLat: 10.2897,
      campLng: 124.0003,
    };
    const { id: sessionId } = await adminApi.sendRequest<{ id: string }>(
      'post',
      '/sessions',
      session
    );
    const student = { sessionId, name: '유하람', englishName: 'Haram Yoo' };
    const { id: studentId } = await adminApi.sendRequest<{ id: string }>(
      'post',
      '/students',
      student
    );
    await adminApi.sendRequest('delete', '/students/harin/parents/new-parent');
    const phone = await openAppAs('new-parent');
    const { t } = phone;
    await expect(phone.findText(t('common.students.noneTitle'))).toBeVisible();
    await captureScreen(phone, 'home-no-children');

    await adminApi.sendRequest('put', `/students/${studentId}/parents/new-parent`);
    await expect(phone.findText(t('common.phases.upcoming'))).toBeVisible();
    await captureScreen(phone, 'home-upcoming');

    const longName =
      '2027 겨울방학 세부 막탄 주니어 영어 몰입 캠프 2기 (Cebu Mactan Junior Immersion)';
    await adminApi.sendRequest('put', `/sessions/${sessionId}`, { ...session, name: longName });
    await adminApi.sendRequest('put', `/students/${studentId}`, {
      name: '남궁하늘별님구름햇님',
      englishName: 'Alexandria Haneulbyeol Namgung',
    });
    await postNotice(server, {
      sessionId,
      urgent: true,
      title:
        '출국 전 준비물과 공항 집합 장소, 항공편 변경에 관한 아주 긴 안내를 드립니다. 꼭 읽어 주세요',
    });
    await expect(phone.findText(longName)).toBeVisible();
    await captureScreen(phone, 'home-long-text');
  });

  test('home after the session', async ({ openAppAs }) => {
    const phone = await openAppAs('alumni-parent');
    const { t } = phone;
    await expect(phone.findText(t('home.finished'))).toBeVisible();
    await captureScreen(phone, 'home-ended');
    await phone.openSection('life');
    await captureScreen(phone, 'updates-ended');
    await phone.tapButton(t('updates.commentCount', { count: 0 }));
    await captureScreen(phone, 'update-detail-ended');
  });
});
