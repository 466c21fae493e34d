import type { Schemas } from '../src/services/client';
import { attachPhotos, startPost } from './support/flows';
import { createPng } from './support/images';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';
import { pauseImageConversion, postAboutHarin } from './support/updates';

const GROUP_POST_BUTTON = /^Post to the \d+ waiting$/;

/** Picks two photos that stay in conversion until the returned function is called. */
async function startSlowPick(phone: Phone) {
  const resumeConversion = await pauseImageConversion(phone);
  await phone.tapButton('Add photo');
  await phone.pickFiles('Choose from library', [createPng(), createPng()]);
  await expect(phone.findControl('button', 'Preparing photos')).toBeVisible();
  return resumeConversion;
}

test('a post that is sent while its photos are converted has all of them', async ({
  server,
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  await startPost(teacher, /Harin/, 'Swimming lesson.');
  const resumeConversion = await startSlowPick(teacher);

  await teacher.tapButton('Post to 1 family');
  await resumeConversion();

  const parentApi = await server.signInAs('new-parent');
  await expect
    .poll(() => parentApi.listItems<Schemas['UpdateView']>('/updates?kind=life'))
    .toMatchObject([{ imageKeys: [expect.any(String), expect.any(String)] }]);
});

test('a draft that is discarded while its photos are converted leaves none for the next', async ({
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  await startPost(teacher, /Harin/, 'Swimming lesson.');
  const resumeConversion = await startSlowPick(teacher);

  await teacher.tapButton(teacher.t('common.drafts.discard'));
  await teacher.tapButton('Delete');
  await expect(teacher.findControl('textbox', 'Message')).toHaveCount(0);
  await resumeConversion();

  await teacher.tapButton('New post');
  await expect(teacher.findControl('button', 'Add photo')).toBeVisible();
  await expect(teacher.findText('0 / 10')).toBeVisible();
  await expect(teacher.findControl('textbox', 'Message')).toHaveValue('');
});

test('a draft with only a health chip keeps its child', async ({ openAppAs }) => {
  const teacher = await openAppAs('korean-teacher');
  await startPost(teacher, /Harin/, '');
  await teacher.findControl('radio', 'Unwell').click();
  await teacher.goBack();

  await teacher.openTab('Home');
  await teacher.tapButton(GROUP_POST_BUTTON);

  await expect(teacher.findText(teacher.t('updates.draftRecipientsKept'))).toBeVisible();
  await expect(teacher.findControl('button', 'Post to 1 family')).toBeVisible();
});

test('a draft with only a photo keeps its children', async ({ openAppAs }) => {
  const teacher = await openAppAs('korean-teacher');
  await teacher.tapButton(GROUP_POST_BUTTON);
  await attachPhotos(teacher, 1);
  await teacher.goBack();

  await teacher.tapButton(/^Post to all/);

  await expect(teacher.findText(teacher.t('updates.draftRecipientsKept'))).toBeVisible();
});

test('a draft without content does not change the kind of the next post', async ({ openAppAs }) => {
  const teacher = await openAppAs('korean-teacher');
  await startPost(teacher, /Harin/, '');
  await teacher.goBack();

  await teacher.findControl('tab', 'Academic').click();
  await teacher.tapButton('New post');

  await expect(teacher.findControl('radiogroup', 'Speaking')).toBeVisible();
});

test('a sent post is on Today and in the feed although their reloads fail', async ({
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  const harinRow = teacher.findControl('button', /^Harin Yoo · /);
  await expect(harinRow).toContainText('No update yet');
  await startPost(teacher, /Harin/, 'She settled in well.');
  teacher.network.injectFault(/^GET \/(today|updates)/, 'drop');

  await teacher.tapButton('Post to 1 family');

  await expect(
    teacher.page.getByRole('article').filter({ hasText: 'She settled in well.' })
  ).toHaveCount(1);
  await teacher.openTab('Home');
  await expect(harinRow).toContainText('Last: ');
});

test('a line that is too long has its error beside it and stops the post', async ({
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  await teacher.tapButton(GROUP_POST_BUTTON);
  await teacher.fillField('Message', 'We built sandcastles.');
  await teacher.tapButton('Add a line for each child');
  const errorMessages = teacher.findText('Use 300 characters or fewer');

  await teacher.fillField('Harin Yoo · 유하린', 'x'.repeat(301));
  await expect(errorMessages).toHaveCount(1);
  await teacher.tapButton(/^Post to \d+ families$/);

  await expect(errorMessages).toHaveCount(2);
  expect(teacher.network.requests).not.toContain('POST /updates');
});

test('the author removes one photo of a post and adds another', async ({ server, openAppAs }) => {
  const { teacherApi, updateId, link } = await postAboutHarin(server, 'Two photos.', {}, 2);
  const fetchImageKeys = async () =>
    (await teacherApi.sendRequest<Schemas['UpdateView']>('get', `/updates/${updateId}`)).imageKeys;
  const [, keptKey] = await fetchImageKeys();
  const teacher = await openAppAs('korean-teacher', { link });
  await teacher.tapButton('More');
  await teacher.tapButton('Edit');

  await teacher.tapButton('Remove photo 1');
  await attachPhotos(teacher, 1);
  await teacher.tapButton('Save');

  await expect.poll(fetchImageKeys).toEqual([keptKey, expect.any(String)]);
});
