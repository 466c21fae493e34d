import { addHours } from 'date-fns';

import type { Schemas } from '../src/services/client';
import { DEMO_TIME, type DemoServer } from './support/demoServer';
import { postNotice } from './support/notices';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

/** 23:00 in Seoul. */
const NIGHT = addHours(DEMO_TIME, 6);

async function listPushedIds(server: DemoServer) {
  return (await server.listPushes('new-parent')).map(({ targetId }) => targetId);
}

/** Leaves the phone on the notification settings. */
async function enableQuietHours(phone: Phone) {
  await phone.openTab('Profile');
  await phone.tapButton(/^Notifications/);
  const toggle = phone.findControl('switch', 'Quiet hours');
  await expect(toggle).not.toBeChecked();
  await Promise.all([phone.page.waitForResponse(/\/me\/quiet-hours/), toggle.click()]);
  await expect(toggle).toBeEnabled();
}

test.beforeEach(({ server }) => server.setClock(NIGHT));

test('feature: quiet hours delay the push until they end, and not the alert', async ({
  server,
  openAppAs,
}) => {
  const parent = await openAppAs('new-parent');
  await enableQuietHours(parent);
  await parent.goBack();

  const updateId = await (await server.signInAs('korean-teacher')).postUpdate('harin', 'Asleep.');

  await expect(parent.findControl('tab', 'Alerts, 1 unread')).toBeVisible();
  expect(await parent.page.evaluate(() => window.device.notifications)).toEqual([]);
  expect(await listPushedIds(server)).toEqual([]);
  await server.setClock(addHours(NIGHT, 8));
  await expect.poll(() => listPushedIds(server)).toEqual([updateId]);
});

test('feature: quiet hours let an urgent notice through, which asks for acknowledgement', async ({
  server,
  openAppAs,
}) => {
  const parent = await openAppAs('new-parent');
  await enableQuietHours(parent);
  await parent.goBack();

  await postNotice(server, { title: 'Laundry day' });
  const urgentId = await postNotice(server, { urgent: true });

  await expect.poll(() => listPushedIds(server)).toEqual([urgentId]);
  await parent.openTab('Alerts');
  await parent.tapButton(/^Unread · Urgent/);
  await parent.tapButton('I have read this');
  await expect(parent.findText(/^You acknowledged this/)).toBeVisible();
});

test('feature: quiet hours and urgency leave a switched-off section off', async ({
  server,
  openAppAs,
}) => {
  const teacherApi = await server.signInAs('korean-teacher');
  const parent = await openAppAs('new-parent');
  await enableQuietHours(parent);
  await parent.findControl('switch', 'Life').click();
  await parent.goBack();
  await expect(parent.findText('8 of 9 sections on')).toBeVisible();

  await teacherApi.postUpdate('harin', 'Mild fever.', { urgent: true });
  await teacherApi.postUpdate('harin', 'Asleep.');
  const academicId = await teacherApi.postUpdate('harin', 'Read aloud.', { kind: 'academic' });
  await server.setClock(addHours(NIGHT, 8));

  await expect.poll(() => listPushedIds(server)).toEqual([academicId]);
});

test("feature: quiet hours are edited in the phone's time zone", async ({ server, openAppAs }) => {
  const parent = await openAppAs('new-parent');
  await enableQuietHours(parent);

  await parent.tapButton(/^10:00 PM – 7:00 AM/);
  await parent.tapButton('Until: 7:00 AM');
  await parent.page.getByLabel('Until', { exact: true }).fill('22:00');
  await expect(parent.findText('Choose different start and end times.')).toBeVisible();
  await parent.page.getByLabel('Until', { exact: true }).fill('06:30');
  await parent.tapButton('Save');

  await expect(parent.findText('10:00 PM – 6:30 AM')).toBeVisible();
  const { user } = await (
    await server.signInAs('new-parent')
  ).sendRequest<Schemas['Account']>('get', '/me');
  expect(user.quietHours).toEqual({ start: '22:00', end: '06:30', timeZone: 'Asia/Seoul' });
});
