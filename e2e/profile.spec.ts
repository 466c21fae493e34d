import type { Schemas } from '../src/services/client';
import { createPng } from './support/images';
import { expect, test } from './support/test';

test('a user changes name, photo and language', async ({ server, openAppAs }) => {
  const phone = await openAppAs('parent');
  await phone.openTab('Profile');

  await phone.tapButton('Change name');
  await phone.fillField('Name', '서연 엄마');
  await phone.tapButton('Save');
  await expect(phone.findText('서연 엄마')).toBeVisible();
  await phone.tapButton('Change profile photo');
  await phone.pickFiles('Take a photo', createPng());
  await expect(phone.findControl('button', 'Change profile photo').locator('img')).toBeVisible();
  await phone.tapButton(/^Language/);
  await phone.findControl('radio', '한국어').click();

  await expect(phone.findControl('heading', '내 정보')).toBeVisible();
  const { user } = await (
    await server.signInAs('parent')
  ).sendRequest<Schemas['Account']>('get', '/me');
  expect(user).toMatchObject({
    displayName: '서연 엄마',
    locale: 'ko',
    avatarUrl: expect.any(String),
  });
});

test('a section that is switched off alerts without a notification', async ({
  server,
  openAppAs,
}) => {
  const teacherApi = await server.signInAs('korean-teacher');
  const phone = await openAppAs('new-parent');
  await phone.openTab('Profile');
  await phone.tapButton(/^Notifications/);
  await phone.findControl('switch', 'Life').click();
  await phone.goBack();
  await expect(phone.findText('8 of 9 sections on')).toBeVisible();

  await teacherApi.postUpdate('harin', 'Slept well.');
  await teacherApi.postUpdate('harin', 'Read aloud.', { kind: 'academic' });

  await expect(phone.findControl('tab', 'Alerts, 2 unread')).toBeVisible();
  const expectedNotifications = [{ title: 'New academic update for Harin Yoo' }];
  await expect.poll(() => server.listPushes('new-parent')).toMatchObject(expectedNotifications);
  expect(await phone.page.evaluate(() => window.device.notifications)).toMatchObject(
    expectedNotifications
  );
});

test('"Mark all read" clears the tab and the icon badge', async ({ openAppAs }) => {
  const phone = await openAppAs('parent');
  const readBadgeCount = () => phone.page.evaluate(() => window.device.badgeCount);
  await phone.openTab('Alerts');
  await expect.poll(readBadgeCount).toBeGreaterThan(0);

  await phone.tapButton('Mark all read');

  await expect(phone.findControl('tab', 'Alerts')).toBeVisible();
  await expect.poll(readBadgeCount).toBe(0);
});

test('a user removes the profile photo after confirming', async ({ server, openAppAs }) => {
  const parentApi = await server.signInAs('parent');
  await parentApi.sendRequest('patch', '/me', { avatarKey: await parentApi.uploadImage() });
  const phone = await openAppAs('parent');
  const photo = phone.findControl('button', 'Change profile photo').locator('img');
  await phone.openTab('Profile');
  await expect(photo).toBeVisible();

  await phone.tapButton('Change profile photo');
  await phone.tapButton('Remove photo');
  await phone.tapButton('Delete');

  await expect(photo).toHaveCount(0);
});

test("Profile says so when the phone's notifications are off", async ({ openAppAs }) => {
  const phone = await openAppAs('parent', { deny: ['notifications'] });

  await phone.openTab('Profile');

  await expect(phone.findText(phone.t('common.permissions.notifications.title'))).toBeVisible();
});
