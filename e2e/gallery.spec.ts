import type { Schemas } from '../src/services/client';
import type { DemoServer } from './support/demoServer';
import { attachPhotos } from './support/flows';
import {
  choosePhotoAction,
  findPhotoTiles,
  openPhotoUpload,
  pickTag,
  postPhotos,
} from './support/gallery';
import { createPng } from './support/images';
import { expect, test } from './support/test';

async function listAlertTitles(server: DemoServer, userId: string) {
  return (await (await server.signInAs(userId)).listAlerts()).map(({ title }) => title);
}

async function listTagsByCaption(server: DemoServer, caption: string) {
  const admin = await server.signInAs('admin');
  const photos = await admin.listItems<Schemas['PhotoView']>('/photos?sessionId=camp&limit=200');
  return photos
    .filter((photo) => photo.caption === caption)
    .map(({ taggedStudents }) => taggedStudents.map(({ id }) => id))
    .reverse();
}

test('a batch of photos is one alert, which opens those photos', async ({ server, openAppAs }) => {
  const teacher = await openAppAs('korean-teacher');
  await openPhotoUpload(teacher);
  await teacher.fillField('Caption', 'Pool day');
  await attachPhotos(teacher, 4);
  await teacher.tapButton('Post 4 photos');
  await expect(findPhotoTiles(teacher, 'Pool day')).toHaveCount(4);

  const parent = await openAppAs('new-parent');
  await parent.openTab('Alerts');
  await parent.tapButton(/^Unread · 4 new photos/);

  await expect(findPhotoTiles(parent, 'Pool day')).toHaveCount(4);
  await expect(findPhotoTiles(parent, '')).toHaveCount(4);
  expect(await server.listPushes('new-parent')).toHaveLength(1);
});

test('a batch can hold 100 photos', async ({ server, openAppAs }) => {
  const teacher = await openAppAs('korean-teacher');
  await openPhotoUpload(teacher);

  await teacher.tapButton('Add photo');
  await teacher.pickFiles(
    'Choose from library',
    Array.from({ length: 100 }, () => createPng({ width: 16, height: 16 }))
  );
  await expect(teacher.findText('100 / 100')).toBeVisible({ timeout: 120_000 });
  await teacher.tapButton('Post 100 photos');

  await expect
    .poll(() => listAlertTitles(server, 'new-parent'), { timeout: 120_000 })
    .toEqual(['새 사진 100장']);
});

test("a batch of another family's child is not available", async ({ server, openAppAs }) => {
  const teacher = await server.signInAs('korean-teacher');
  const batchId = await postPhotos(teacher, 1, { studentIds: ['jiwoo'] });

  const parent = await openAppAs('parent', { link: `anbu://photo_batch/${batchId}` });

  await expect(parent.findText('Not available')).toBeVisible();
});

test('new photos arrive live, and the viewer stays on its photo', async ({ server, openAppAs }) => {
  const teacher = await server.signInAs('korean-teacher');
  const parent = await openAppAs('parent');
  await parent.openSection('gallery');
  await expect(findPhotoTiles(parent, '호핑투어').first()).toBeVisible();

  await postPhotos(teacher, 1, { caption: 'Sunset' });
  await findPhotoTiles(parent, 'Sunset').click();
  await expect(parent.findControl('heading', /^Photo 1 of/)).toBeVisible();
  await postPhotos(teacher, 2, { caption: 'Dinner' });

  await expect(parent.findControl('heading', /^Photo 3 of/)).toBeVisible();
  await expect(parent.findText('Sunset')).toBeVisible();
});

test('the viewer loads the next page as the user moves on', async ({ server, openAppAs }) => {
  await postPhotos(await server.signInAs('korean-teacher'), 60, { caption: 'Sports day' });
  const parent = await openAppAs('parent');
  await parent.openSection('gallery');
  await findPhotoTiles(parent, 'Sports day').first().click();
  await expect(parent.findText('1 / 60+')).toBeVisible();

  for (let number = 2; number <= 61; number += 1) {
    await parent.tapButton('Next photo');
    await expect(parent.findControl('heading', new RegExp(`^Photo ${number} of`))).toBeVisible();
  }

  await expect(parent.findText('호핑투어')).toBeVisible();
});

test('a photo whose upload failed is retried on its own', async ({ openAppAs }) => {
  const teacher = await openAppAs('korean-teacher');
  await openPhotoUpload(teacher);
  teacher.network.injectFault(/^POST \/media/, 'error');
  await attachPhotos(teacher, 2);
  await expect(teacher.findText(/^2 photos did not upload/)).toBeVisible();

  teacher.network.restore();
  await teacher.tapButton('Retry');

  await expect(teacher.findControl('progressbar', 'Uploading')).toHaveCount(0);
  await expect(teacher.findText(/^1 photo did not upload/)).toBeVisible();
});

test('a failed photo survives a restart and joins its batch without a second alert', async ({
  server,
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  await openPhotoUpload(teacher);
  await teacher.fillField('Caption', 'Pool day');
  await attachPhotos(teacher, 2);
  await expect(teacher.findControl('progressbar', 'Uploading')).toHaveCount(0);
  teacher.network.injectFault(/^POST \/media/, 'error');
  await attachPhotos(teacher, 1);
  await teacher.tapButton('Post 3 photos');
  await expect(teacher.findControl('button', 'Add the last photo')).toBeVisible();
  expect(await listAlertTitles(server, 'new-parent')).toEqual(['새 사진 2장']);

  teacher.network.restore();
  await teacher.launchApp();
  await openPhotoUpload(teacher);
  await teacher.tapButton('Add the last photo');

  await expect(findPhotoTiles(teacher, 'Pool day')).toHaveCount(3);
  expect(await listAlertTitles(server, 'new-parent')).toEqual(['새 사진 3장']);
});

test('posting again after a lost response stores the photos once', async ({
  server,
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  await openPhotoUpload(teacher);
  await teacher.fillField('Caption', 'Pool day');
  await attachPhotos(teacher, 2);
  teacher.network.injectFault(/^POST \/photo-batches/, 'lose-response');
  await teacher.tapButton('Post 2 photos');
  await expect(teacher.findText(/^We could not confirm the post/)).toBeVisible();

  teacher.network.restore();
  await teacher.tapButton('Send again');

  await expect(teacher.findText('Posted 2 photos')).toBeVisible();
  expect(await listTagsByCaption(server, 'Pool day')).toHaveLength(2);
});

test('a parent saves the selected photos', async ({ openAppAs }) => {
  const parent = await openAppAs('parent');
  const fileNames = new Set<string>();
  parent.page.on('download', (download) => fileNames.add(download.suggestedFilename()));
  await parent.openSection('gallery');
  await parent.tapButton('Select');
  for (const index of [0, 1, 3]) await findPhotoTiles(parent, '', 'checkbox').nth(index).click();

  await parent.tapButton('Save 3 photos');

  await expect(parent.findText('Saved 3 photos')).toBeVisible();
  await expect.poll(() => fileNames.size).toBe(3);
});

test('selecting a date includes its photos on pages that have not loaded', async ({
  server,
  openAppAs,
}) => {
  await postPhotos(await server.signInAs('korean-teacher'), 70, { studentIds: ['harin'] });
  const parent = await openAppAs('new-parent');
  await parent.tapButton(parent.t('common.seeAll'));
  await parent.tapButton('Select');

  await parent.tapButton(/^Select all: /);

  await expect(parent.findControl('button', 'Save 70 photos')).toBeVisible();
});

test('a denied photo permission is explained and keeps the selection', async ({ openAppAs }) => {
  const parent = await openAppAs('parent', { deny: ['photoLibrary'] });
  await parent.openSection('gallery');
  await parent.tapButton('Select');
  await findPhotoTiles(parent, '', 'checkbox').first().click();

  await parent.tapButton('Save 1 photo');

  await expect(parent.findText('Photo access is off')).toBeVisible();
  await parent.page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await expect(parent.findControl('button', 'Save 1 photo')).toBeEnabled();
});

test('the uploader removes a photo from the viewer', async ({ server, openAppAs }) => {
  await postPhotos(await server.signInAs('korean-teacher'), 2, { caption: 'Blurred' });
  const teacher = await openAppAs('korean-teacher');
  await teacher.openSection('gallery');

  await choosePhotoAction(teacher, 'Blurred', 'Delete this photo');
  await teacher.tapButton('Delete');

  await expect(findPhotoTiles(teacher, 'Blurred')).toHaveCount(1);
});

test('the uploader removes a whole batch, and its alert with it', async ({ server, openAppAs }) => {
  await postPhotos(await server.signInAs('korean-teacher'), 2, { caption: 'Blurred' });
  const teacher = await openAppAs('korean-teacher');
  await teacher.openSection('gallery');

  await choosePhotoAction(teacher, 'Blurred', 'Delete all posted with it');
  await teacher.tapButton('Delete');

  await expect(findPhotoTiles(teacher, '호핑투어').first()).toBeVisible();
  await expect(findPhotoTiles(teacher, 'Blurred')).toHaveCount(0);
  expect(await listAlertTitles(server, 'new-parent')).toEqual([]);
});

test('going back ends the selection and keeps the gallery open', async ({ openAppAs }) => {
  const parent = await openAppAs('parent');
  await parent.openSection('gallery');
  await parent.tapButton('Select');

  await parent.goBack();

  await expect(parent.findControl('button', 'Select')).toBeVisible();
});

test('the list of children without a photo leads to the upload form', async ({ openAppAs }) => {
  const teacher = await openAppAs('korean-teacher');
  await teacher.openSection('gallery');
  await teacher.tapButton(/have no photo this week/);

  await teacher.page.getByRole('dialog').getByRole('button', { name: 'Upload photos' }).click();

  await expect(teacher.findControl('button', 'Choose photos')).toBeVisible();
});

test('the tag picker opens again without the previous search', async ({ openAppAs }) => {
  const teacher = await openAppAs('korean-teacher');
  await openPhotoUpload(teacher);
  await attachPhotos(teacher, 2);
  await teacher.tapButton('Tags of photo 1: No tags');
  await teacher.findControl('searchbox', 'Search').fill('Jiwoo');
  await pickTag(teacher, /Jiwoo/);

  await teacher.tapButton('Tags of photo 2: No tags');

  await expect(teacher.findControl('checkbox', /Harin/)).toBeVisible();
});

test('feature: photo tag that a colleague adds during an edit is kept', async ({
  server,
  openAppAs,
}) => {
  const api = await server.signInAs('korean-teacher');
  const batchId = await postPhotos(api, 1, { caption: 'Painting' });
  const batch = await api.sendRequest<Schemas['PhotoBatchView']>(
    'get',
    `/photo-batches/${batchId}`
  );
  const teacher = await openAppAs('korean-teacher');
  await teacher.openSection('gallery');
  await choosePhotoAction(teacher, 'Painting', 'Edit caption and tags');
  await teacher.tapButton('Children in the photo: No tags');
  await pickTag(teacher, /Jiwoo/);

  const adminApi = await server.signInAs('admin');
  await adminApi.sendRequest('patch', `/photos/${batch.photos[0]?.id}`, { studentIds: ['harin'] });
  await expect(teacher.findControl('button', /^Children in the photo: .*Harin/)).toBeVisible();
  await teacher.tapButton('Save');

  await expect.poll(() => listTagsByCaption(server, 'Painting')).toEqual([['harin', 'jiwoo']]);
});

test('feature: photo tag for one photo and for several at once', async ({ server, openAppAs }) => {
  const teacher = await openAppAs('korean-teacher');
  await openPhotoUpload(teacher);
  await teacher.fillField('Caption', 'Pool day');
  await attachPhotos(teacher, 3);

  await teacher.tapButton('Tags of photo 1: No tags');
  await pickTag(teacher, /Jiwoo/);
  await teacher.tapButton('Tag several at once');
  await teacher.findControl('checkbox', 'Photo 1 of 3').click();
  await teacher.findControl('checkbox', 'Photo 2 of 3').click();
  await teacher.tapButton('Tag 2 photos');
  await pickTag(teacher, /Harin/);
  await teacher.tapButton('Post 3 photos');

  await expect
    .poll(() => listTagsByCaption(server, 'Pool day'))
    .toEqual([['harin', 'jiwoo'], ['harin'], []]);
});

test("feature: photo tag fills today's photos on Home and the filter", async ({
  server,
  openAppAs,
}) => {
  const teacher = await server.signInAs('korean-teacher');
  await postPhotos(teacher, 2, { caption: 'Painting', studentIds: ['harin'] });
  await postPhotos(teacher, 1, { caption: 'The beach' });
  const parent = await openAppAs('new-parent');

  await expect(parent.findControl('button', /^Photo \d of 2$/)).toHaveCount(2);
  await parent.tapButton(parent.t('common.seeAll'));

  await expect(findPhotoTiles(parent, 'Painting · Harin Yoo')).toHaveCount(2);
  await expect(findPhotoTiles(parent, '')).toHaveCount(2);
  await parent.findControl('tab', 'All').click();
  await expect(findPhotoTiles(parent, 'The beach')).toHaveCount(1);
});

test('feature: photo tag hides a photo from other families until the parent consents', async ({
  server,
  openAppAs,
}) => {
  const teacher = await server.signInAs('korean-teacher');
  await postPhotos(teacher, 1, { caption: 'Painting', studentIds: ['harin'] });
  const otherParent = await openAppAs('other-parent');
  await otherParent.openSection('gallery');
  await expect(findPhotoTiles(otherParent, '호핑투어').first()).toBeVisible();
  await expect(findPhotoTiles(otherParent, 'Painting')).toHaveCount(0);
  const parent = await openAppAs('new-parent', { link: 'anbu://student/harin' });

  await parent.findControl('switch', 'Show to other families').click();
  await parent.tapButton('Show photos');
  await expect(findPhotoTiles(otherParent, 'Painting')).toHaveCount(1);

  await parent.findControl('switch', 'Show to other families').click();
  await expect(findPhotoTiles(otherParent, 'Painting')).toHaveCount(0);
});

test('feature: photo tag takes a child off the list of those without a photo', async ({
  server,
  openAppAs,
}) => {
  await postPhotos(await server.signInAs('korean-teacher'), 1, { caption: 'Painting' });
  const teacher = await openAppAs('korean-teacher');
  await teacher.openSection('gallery');
  const coverageCard = teacher.findControl('button', /have no photo this week/);
  await expect(coverageCard).toContainText('Harin Yoo');

  await choosePhotoAction(teacher, 'Painting', 'Edit caption and tags');
  await teacher.tapButton('Children in the photo: No tags');
  await pickTag(teacher, /Harin/);
  await expect(teacher.findText(/^A tagged child has no photo consent/)).toBeVisible();
  await teacher.tapButton('Save');
  await expect(teacher.page.getByRole('dialog')).toHaveCount(0);
  await teacher.tapButton('Close');

  await expect(coverageCard).not.toContainText('Harin Yoo');
});
