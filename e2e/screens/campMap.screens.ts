import { captureScreen, describeInBothLanguages } from '../support/screenshots';
import { test } from '../support/test';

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
});
