import { io } from 'socket.io-client';

import { createApiClient } from './support/api';
import { signInWithCode } from './support/flows';
import { createRoster, openStudent, sendInvitations } from './support/office';
import type { Phone } from './support/phone';
import { ADMIN_EMAIL, productionTest as test } from './support/productionServer';
import { expect } from './support/test';

const TEACHER_EMAIL = 'jieun@camp.example.com';
const PARENT_EMAIL = 'sujin@family.example.com';

// A new account's language is Korean.
test.use({ appLocale: 'ko' });

/** Follows the setup guide on Home, from an empty server to an invited family. */
async function setUpCamp(admin: Phone) {
  const { t } = admin;
  await admin.tapButton(t('office.setup.session'));
  await admin.fillField(t('office.sessions.name'), 'Cebu Camp');
  await admin.tapButton(new RegExp(`^${t('office.sessions.campStart')}`));
  // The default is today in Seoul, where the date changes an hour before it does at camp.
  const yesterday = new Date(Date.now() - 24 * 60 * 60 * 1000).toISOString().slice(0, 10);
  await admin.page.locator('input[type=date]').fill(yesterday);
  await admin.fillField(t('office.sessions.coordinates'), '10.2897, 124.0003');
  await admin.tapButton(t('common.save'));

  await admin.tapButton(t('office.setup.teachers'));
  await admin.tapButton(t('office.accounts.new'));
  await admin.fillField(t('office.name'), '박지은');
  await admin.fillField(t('office.accounts.email'), TEACHER_EMAIL);
  await admin.tapButton(t('common.save'));
  await expect(admin.findText(t('office.accounts.statuses.invited'))).toBeVisible();
  await admin.goBack();

  await admin.tapButton(t('office.setup.roster'));
  await admin.pickFiles(
    t('roster.pickFile'),
    createRoster([`1001,김서연,Seoyeon Kim,4,이수진,${PARENT_EMAIL},${TEACHER_EMAIL}`])
  );
  await admin.tapButton(t('roster.apply', { count: 1 }));
  await sendInvitations(admin);
  await expect(admin.findText(t('office.invitations.sent', { count: 1 }))).toBeVisible();
  await admin.tapButton(t('common.done'));
}

test('the production binary goes from empty to a linked parent, whom unlinking cuts off at once', async ({
  server: { listMail },
  production,
  openPhoneAt,
}) => {
  const admin = await openPhoneAt(production.url);
  await signInWithCode(admin, ADMIN_EMAIL, listMail);
  await setUpCamp(admin);
  expect((await listMail()).find(({ to }) => to === PARENT_EMAIL)?.subject).toContain('초대');

  const parent = await openPhoneAt(production.url);
  await signInWithCode(parent, PARENT_EMAIL, listMail);
  await expect(parent.findText('Cebu Camp')).toBeVisible();
  await expect(parent.findText('김서연')).toBeVisible();

  const token = await production.requestToken(PARENT_EMAIL);
  const parentApi = createApiClient(production.url, token);
  const parentEvents: string[] = [];
  const socket = io(production.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
  });
  socket.onAny((event: string) => parentEvents.push(event));
  await expect.poll(() => socket.connected).toBe(true);

  const teacherApi = createApiClient(production.url, await production.requestToken(TEACHER_EMAIL));
  const studentId = (await teacherApi.listItems<{ id: string }>('/students'))[0]?.id ?? '';
  const imageKey = await teacherApi.uploadImage();
  const updateId = await teacherApi.postUpdate(studentId, '오늘 수영을 했어요.', {
    imageKeys: [imageKey],
  });
  await parent.tapButton(/^오늘 수영을 했어요/);
  const photo = parent.findControl(
    'button',
    parent.t('media.photoNumber', { number: 1, count: 1 })
  );
  await expect(photo.locator('img')).toBeVisible();
  await expect.poll(() => parentEvents).toContain('alert:new');
  expect(await parentApi.getStatus(`/media/${imageKey}`)).toBe(200);

  await openStudent(admin, 'Seoyeon Kim');
  await admin.tapButton(admin.t('office.links.parent.removeLabel', { name: '이수진' }));
  await admin.tapButton(admin.t('office.links.parent.remove.confirm'));

  await expect(parent.findText(parent.t('common.notAvailable'))).toBeVisible();
  await expect(photo).toHaveCount(0);
  expect(await parentApi.getStatus(`/updates/${updateId}`)).toBe(404);
  expect(await parentApi.getStatus(`/media/${imageKey}`)).toBe(404);
  await parent.goBack();
  await expect(parent.findText(parent.t('common.students.noneTitle'))).toBeVisible();

  await teacherApi.postUpdate(studentId, '바다에 갔어요.');
  // Sign-out closes the socket after any event that the post could have caused.
  await parentApi.sendRequest('post', '/auth/sign-out');
  await expect.poll(() => socket.connected).toBe(false);
  const laterEvents = parentEvents.slice(parentEvents.indexOf('access:changed'));
  expect(new Set(laterEvents)).toEqual(new Set(['access:changed']));
});
