import type { Schemas } from '../src/services/client';
import { switchChild, waitForCachedQuery } from './support/flows';
import { postNotice } from './support/notices';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

async function startNotice(admin: Phone, audience: RegExp) {
  await admin.openSection('notices');
  await admin.tapButton('New notice');
  await admin.tapButton('Send to: Choose');
  await admin.findControl('radio', audience).click();
  // A menu applies its choice only after it has closed.
  await expect(admin.findControl('button', 'Send to: Choose')).toHaveCount(0);
  await admin.fillField('Title', 'Flight change');
  await admin.fillField('Message', 'We land at 6 PM.');
}

async function chooseMenuOption(admin: Phone, label: string) {
  await admin.tapButton('More');
  await admin.tapButton(label);
}

test("the admin's notice alerts a parent, and the alert opens it", async ({ openAppAs }) => {
  const parent = await openAppAs('new-parent');
  await parent.openTab('Alerts');
  const admin = await openAppAs('admin');

  await startNotice(admin, /^All sessions/);
  await admin.tapButton('Post notice');
  await parent.tapButton(/^Unread · New notice · Flight change/);

  await expect(parent.findText('We land at 6 PM.')).toBeVisible();
  await parent.goBack();
  await expect(parent.findControl('tab', 'Alerts')).toBeVisible();
});

test("a notice for one session is listed for that session's child only", async ({
  server,
  openAppAs,
}) => {
  const session = await (
    await server.signInAs('admin')
  ).sendRequest<Schemas['SessionView']>('get', '/sessions/home-school');
  const admin = await openAppAs('admin');
  const startDate = new Date(session.campStart).toLocaleDateString('en-US', {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
  await startNotice(admin, new RegExp(startDate));
  await admin.tapButton('Post notice');
  await expect(admin.findText('Notice posted')).toBeVisible();

  const parent = await openAppAs('parent');
  await parent.openSection('notices');

  await expect(parent.findText('하루 일과와 통화 시간 안내')).toBeVisible();
  await expect(parent.findText('Flight change')).toHaveCount(0);
  await switchChild(parent, /Minjun/);
  await expect(parent.findText('Flight change')).toBeVisible();
});

test("pinning, editing and removing a notice change a parent's open list", async ({
  server,
  openAppAs,
}) => {
  const noticeId = await postNotice(server);
  const parent = await openAppAs('parent');
  await parent.openSection('notices');
  const admin = await openAppAs('admin', { link: `anbu://notice/${noticeId}` });
  const readTop = async (title: string) => (await parent.findText(title).boundingBox())?.y ?? NaN;
  const measureOffsetFromPinned = async () =>
    (await readTop('Flight change')) - (await readTop('하루 일과와 통화 시간 안내'));
  await expect.poll(measureOffsetFromPinned).toBeGreaterThan(0);

  await chooseMenuOption(admin, 'Pin to the top');
  await expect.poll(measureOffsetFromPinned).toBeLessThan(0);

  await chooseMenuOption(admin, 'Edit');
  await admin.fillField('Title', 'New arrival time');
  await admin.tapButton('Save');
  await expect(parent.findText('New arrival time')).toBeVisible();

  await chooseMenuOption(admin, 'Delete');
  await expect(admin.findText('Delete this notice?')).toBeVisible();
  await admin.tapButton('Delete');
  await expect(parent.findText('New arrival time')).toHaveCount(0);
});

test('a notice whose response was lost keeps its draft and is posted once', async ({
  server,
  openAppAs,
}) => {
  const admin = await openAppAs('admin');
  await startNotice(admin, /^All sessions/);
  admin.network.injectFault(/^POST \/notices/, 'lose-response');
  await admin.tapButton('Post notice');
  await expect(admin.findText(admin.t('common.errors.unreachable'))).toBeVisible();
  admin.network.restore();
  await admin.launchApp();

  await admin.openSection('notices');
  await admin.tapButton('New notice');
  await admin.tapButton('Post notice');

  await expect(admin.findText('Notice posted')).toBeVisible();
  const notices = await (
    await server.signInAs('admin')
  ).listItems<Schemas['NoticeView']>('/notices');
  expect(notices.filter(({ title }) => title === 'Flight change')).toHaveLength(1);
});

test('only a web link is tappable, without the Korean that follows it', async ({
  server,
  openAppAs,
}) => {
  const noticeId = await postNotice(server, {
    body: 'https://example.com/apply에서 신청해 주세요. javascript:void(0) anbu://update/1',
  });
  const parent = await openAppAs('parent', { link: `anbu://notice/${noticeId}` });

  await parent.page.getByRole('link').click();

  expect(await parent.page.evaluate(() => window.device.openedUrls)).toEqual([
    'https://example.com/apply',
  ]);
});

test('a listed notice opens offline after a restart', async ({ openAppAs }) => {
  const parent = await openAppAs('parent');
  await parent.openSection('notices');
  await expect(parent.findText('하루 일과와 통화 시간 안내')).toBeVisible();
  await waitForCachedQuery(parent, 'notices');
  parent.network.disconnect();
  await parent.launchApp();

  await parent.openSection('notices');
  await parent.tapButton(/하루 일과와 통화 시간 안내/);

  await expect(parent.findControl('heading', '하루 일과와 통화 시간 안내')).toBeVisible();
  await expect(parent.findText(/^Offline/)).toBeVisible();
});

test('the office filters the notices by session', async ({ server, openAppAs }) => {
  await postNotice(server, { sessionId: 'home-school' });
  const admin = await openAppAs('admin');
  await admin.openSection('notices');
  await expect(admin.findText('Flight change')).toBeVisible();

  await admin.tapButton('All sessions');
  await admin.findControl('radio', /^2027 겨울/).click();

  await expect(admin.findText('Flight change')).toHaveCount(0);
  await expect(admin.findText('하루 일과와 통화 시간 안내')).toBeVisible();
});
