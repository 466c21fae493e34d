import { readFile } from 'node:fs/promises';

import type { Schemas } from '../src/services/client';
import { createPng } from './support/images';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';
import { listZipEntryNames } from './support/zip';

async function downloadRecord(phone: Phone) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton(/^Download · /),
  ]);
  return listZipEntryNames(await readFile(await download.path()));
}

function countStoredArchives(phone: Phone) {
  return phone.page.evaluate(async () => {
    const requests = await (await caches.open('anbu-files')).keys();
    return requests.filter(({ url }) => url.endsWith('.zip')).length;
  });
}

test("feature: health note by a parent alerts the child's teacher, who reads it", async ({
  openAppAs,
}) => {
  const teacher = await openAppAs('foreign-teacher');
  await teacher.openTab('Alerts');
  const parent = await openAppAs('new-parent');
  await parent.tapButton(/About Harin/);

  await parent.tapButton('Write a health note');
  await parent.fillField('Allergies', 'Kiwi fruit');
  await parent.tapButton('Save');
  await teacher.tapButton(/^Unread · Harin Yoo's health note has changed/);

  await expect(teacher.findText('Kiwi fruit')).toBeVisible();
  await expect(teacher.findControl('button', 'Edit health note')).toHaveCount(0);
  await expect(parent.findControl('button', 'Edit health note')).toBeVisible();
});

test('feature: health note that changed during an edit keeps both texts', async ({
  server,
  openAppAs,
}) => {
  const notePath = '/students/harin/health-note';
  const parent = await openAppAs('new-parent', { link: 'anbu://student/harin' });
  await parent.tapButton('Write a health note');
  await parent.fillField('Allergies', 'Kiwi fruit');
  // The phone cannot reload the note, so it learns of the change only when it saves.
  parent.network.injectFault(/^GET .*health-note/, 'error');
  const otherPhone = await server.signInAs('new-parent');
  await otherPhone.sendRequest('put', notePath, { allergies: 'Eggs', medication: '', revision: 0 });

  await parent.tapButton('Save');

  await expect(parent.findText(/^Not saved, because the note has changed/).last()).toBeVisible();
  parent.network.restore();
  await parent.launchApp({ link: 'anbu://student/harin' });
  await parent.tapButton('Edit health note');
  await expect(parent.page.getByRole('dialog').getByText('Eggs')).toBeVisible();
  await expect(parent.findControl('textbox', 'Allergies')).toHaveValue('Kiwi fruit');
  await parent.tapButton('Replace with my text');
  await expect
    .poll(() => otherPhone.sendRequest('get', notePath))
    .toMatchObject({ allergies: 'Kiwi fruit', revision: 2 });
});

test("feature: health note of another family's child is not available", async ({ openAppAs }) => {
  const parent = await openAppAs('other-parent', { link: 'anbu://student/seoyeon' });

  await expect(parent.findText('Not available')).toBeVisible();
  await expect(parent.page.getByText(/shrimp/)).toHaveCount(0);
});

test('a parent who has refused photo consent is not asked again', async ({ openAppAs }) => {
  const parent = await openAppAs('new-parent', { link: 'anbu://student/harin' });
  await parent.tapButton('Choose to keep them private');
  await expect(parent.findText('Saved')).toBeVisible();
  await parent.goBack();

  await parent.tapButton(/About Harin/);

  await expect(parent.findControl('switch', 'Show to other families')).not.toBeChecked();
  await expect(parent.findControl('button', 'Choose to keep them private')).toHaveCount(0);
});

test("a parent sets and then removes the child's photo", async ({ server, openAppAs }) => {
  const teacherApi = await server.signInAs('korean-teacher');
  const fetchStudent = () => teacherApi.sendRequest('get', '/students/harin');
  const parent = await openAppAs('new-parent', { link: 'anbu://student/harin' });
  const { t } = parent;

  await parent.tapButton(t('profile.changePhoto'));
  await parent.pickFiles('Choose from library', createPng());
  await expect.poll(fetchStudent).toHaveProperty('avatarUrl');
  await expect(parent.findControl('button', t('profile.changePhoto')).locator('img')).toBeVisible();

  await parent.tapButton(t('profile.changePhoto'));
  await parent.tapButton(t('profile.removePhoto'));
  await parent.tapButton('Delete');
  await expect.poll(fetchStudent).not.toHaveProperty('avatarUrl');
});

test('feature: record export holds the album, dated photos and documents', async ({
  server,
  openAppAs,
}) => {
  const parent = await openAppAs('parent', { link: 'anbu://student/seoyeon' });
  const summary = await (
    await server.signInAs('parent')
  ).sendRequest<Schemas['RecordExportSummary']>('get', '/students/seoyeon/record-export/summary');

  const names = await downloadRecord(parent);

  const countMatches = (pattern: RegExp) => names.filter((name) => pattern.test(name)).length;
  expect(names).toContain('index.html');
  expect(Math.min(summary.photoCount, summary.documentCount)).toBeGreaterThan(0);
  expect(countMatches(/^photos\/\d{4}-\d\d-\d\d_\d{3}\.jpg$/)).toBe(summary.photoCount);
  expect(countMatches(/^documents\//)).toBe(summary.documentCount);
});

test('feature: record export works after the session has ended', async ({ openAppAs }) => {
  const parent = await openAppAs('alumni-parent', { link: 'anbu://student/doyun' });

  expect(await downloadRecord(parent)).toContain('index.html');
});

test('feature: record export leaves no file once its screen closes', async ({ openAppAs }) => {
  const parent = await openAppAs('new-parent', { link: 'anbu://student/harin' });
  await downloadRecord(parent);
  expect(await countStoredArchives(parent)).toBe(1);

  await parent.goBack();

  await expect.poll(() => countStoredArchives(parent)).toBe(0);
});

test('feature: record export can be cancelled', async ({ openAppAs }) => {
  const parent = await openAppAs('new-parent', { link: 'anbu://student/harin' });
  parent.network.injectFault(/record-export$/, { delayMs: 20_000 });
  await parent.tapButton(/^Download · /);
  await expect(parent.findControl('progressbar', 'Downloading 0%')).toBeVisible();

  await Promise.all([
    parent.page.waitForEvent('requestfailed', (request) => request.url().endsWith('record-export')),
    parent.tapButton('Cancel'),
  ]);

  await expect(parent.findControl('button', /^Download · /)).toBeVisible();
  await expect(parent.findText(/^The download failed/)).toHaveCount(0);
});

test('feature: record export asks before the parent leaves a running download', async ({
  openAppAs,
}) => {
  const parent = await openAppAs('new-parent', { link: 'anbu://student/harin' });
  parent.network.pauseRequests(/record-export$/);
  await parent.tapButton(/^Download · /);

  await parent.goBack();
  await parent.tapButton('Stop and leave');

  await expect(parent.findControl('button', /About Harin/)).toBeVisible();
});
