import { addDays } from 'date-fns';

import { DEMO_TIME } from '../support/demoServer';
import { restartWithoutCache, waitForCachedQuery } from '../support/flows';
import { captureLoadStates, captureScreen, describeInBothLanguages } from '../support/screenshots';
import { expect, test } from '../support/test';

describeInBothLanguages(() => {
  test('today of a foreign teacher', async ({ openAppAs }) => {
    const phone = await openAppAs('foreign-teacher');
    await expect(phone.findControl('button', phone.t('today.join'))).toBeVisible();
    await captureScreen(phone, 'today-foreign-teacher', { isMain: true });
    await phone
      .findControl('heading', phone.t('today.waitingGroup'))
      .evaluate((heading) => heading.scrollIntoView());
    await captureScreen(phone, 'today-children', { isMain: true });
  });

  test('today of a Korean teacher', async ({ openAppAs }) => {
    const phone = await openAppAs('korean-teacher');
    const { t } = phone;
    const groupPostLabel = phone.locale === 'ko' ? /^남은 \d+명에게/ : /^Post to the \d+ waiting/;
    await expect(phone.findText(t('today.toAnswer'))).toBeVisible();
    await captureScreen(phone, 'today-korean-teacher', { isMain: true });
    await phone
      .findControl('heading', t('today.allowanceGroup'))
      .evaluate((heading) => heading.scrollIntoView());
    await captureScreen(phone, 'today-allowance');
    await phone.tapButton(groupPostLabel);
    await phone.fillField(t('updates.body'), '오늘은 다 같이 모래성을 쌓았어요.');
    await captureScreen(phone, 'new-post-group');
    await phone.findControl('radio', t('updates.wellbeing.mood.good')).click();
    await phone.findText(t('updates.markUrgentHint')).scrollIntoViewIfNeeded();
    await captureScreen(phone, 'new-post-wellbeing', { isMain: true });
    await phone.tapButton(t('updates.chooseChildren'));
    await phone.findControl('checkbox', /Harin/).click();
    await phone.tapButton(t('common.close'));
    await phone.goBack();
    await phone.tapButton(groupPostLabel);
    await captureScreen(phone, 'new-post-resumed-draft');
  });

  test('today while loading', async ({ openAppAs }) => {
    const phone = await openAppAs('korean-teacher');
    await captureLoadStates(phone, 'today', /^GET \/today/, () => restartWithoutCache(phone));
  });

  test('today states', async ({ server, openAppAs }) => {
    await server.setClock(addDays(DEMO_TIME, 20));
    const phone = await openAppAs('foreign-teacher');
    await expect(phone.findText(phone.t('today.noCampTitle'))).toBeVisible();
    await captureScreen(phone, 'today-no-camp');
    await waitForCachedQuery(phone, 'today');
    phone.network.disconnect();
    await phone.launchApp();
    await phone.waitForOfflineBanner();
    await captureScreen(phone, 'today-offline');
  });
});
