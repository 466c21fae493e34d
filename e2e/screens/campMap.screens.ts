import type { Schemas } from '../../src/services/client';
import { captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('map', async ({ openAppAs }) => {
    const phone = await openAppAs('parent');
    const { t } = phone;
    await phone.openSection('map');
    await captureScreen(phone, 'map', { isMain: true });
    await phone.tapButton(t('campMap.myLocation'));
    await captureScreen(phone, 'map-my-location');
    await phone.launchApp({ deny: ['location'] });
    await phone.openSection('map');
    await phone.tapButton(t('campMap.myLocation'));
    await captureScreen(phone, 'map-location-denied', { isMain: true });
  });

  test('map for staff', async ({ server, openAppAs }) => {
    const phone = await openAppAs('korean-teacher');
    await phone.openSection('map');
    await captureScreen(phone, 'map-teacher');

    const adminApi = await server.signInAs('admin');
    const { campStart, campEnd, campLat, campLng } = await adminApi.sendRequest<
      Schemas['SessionView']
    >('get', '/sessions/camp');
    const name = '아주 긴 이름의 캠프 A very long session name '.repeat(2);
    const input = { name, campStart, campEnd, campLat, campLng, address: '', emergencyPhone: '' };
    await adminApi.sendRequest('put', '/sessions/camp', input);
    await expect(phone.findText(phone.t('campMap.noPhone'))).toBeVisible();
    phone.network.disconnect();
    await phone.waitForOfflineBanner();
    await captureScreen(phone, 'map-offline-no-contact');
  });

  test('map without a linked child', async ({ server, openAppAs }) => {
    const phone = await openAppAs('new-parent');
    await phone.openSection('map');
    const adminApi = await server.signInAs('admin');
    await adminApi.sendRequest('delete', '/students/harin/parents/new-parent');
    await expect(phone.findText(phone.t('common.students.noneTitle')).last()).toBeVisible();
    await captureScreen(phone, 'map-no-children');
  });
});
