import { crashHome } from './support/crash';
import { restartWithoutCache } from './support/flows';
import { expect, test } from './support/test';

test('Home opens the latest notice, the latest update and the photos of the day', async ({
  openAppAs,
}) => {
  const parent = await openAppAs('parent');

  await parent.tapButton(/^토요일 호핑투어/);
  await expect(parent.findControl('heading', /^토요일 호핑투어/)).toBeVisible();
  await parent.goBack();
  await parent.tapButton(/Latest update/);
  await expect(parent.findControl('heading', 'Life update')).toBeVisible();
  await parent.goBack();
  await parent.tapButton('See all');

  await expect(parent.findControl('heading', 'Gallery')).toBeVisible();
});

test('the sections still open when Home fails to load', async ({ openAppAs }) => {
  const parent = await openAppAs('parent');
  parent.network.injectFault(/^GET \/students\/\w+\/home/, 'error');
  await restartWithoutCache(parent);
  await expect(parent.findText(parent.t('common.loadFailed'))).toBeVisible();

  await parent.openSection('documents');

  await expect(parent.findControl('heading', 'Documents')).toBeVisible();
});

test('Retry on the crash screen brings Home back', async ({ openAppAs }) => {
  const parent = await openAppAs('parent');
  await expect(parent.findText('Day 12')).toBeVisible();
  await crashHome(parent);

  await parent.tapButton('Retry');

  await expect(parent.findText('Day 12')).toBeVisible();
});
