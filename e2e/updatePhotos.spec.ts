import { expect, test } from './support/test';
import { postAboutHarin } from './support/updates';

test('a photo that failed to load appears once the server responds again', async ({
  server,
  openAppAs,
}) => {
  await postAboutHarin(server, 'One photo.', {}, 1);
  const parent = await openAppAs('new-parent');
  parent.network.injectFault(/^GET \/media\//, 'drop');
  const failure = parent.page.waitForEvent('requestfailed', (request) =>
    request.url().includes('/media/')
  );
  await parent.openTab('Updates');
  await failure;

  parent.network.restore();
  await postAboutHarin(server, 'Dinner is over.');

  await expect(parent.findControl('button', 'Photo 1 of 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    320
  );
});

test('the viewer moves between the photos of an update', async ({ server, openAppAs }) => {
  const { link } = await postAboutHarin(server, 'Two photos.', {}, 2);
  const parent = await openAppAs('new-parent', { link });
  await parent.tapButton('Photo 1 of 2');

  await parent.tapButton('Next photo');
  await expect(parent.findControl('heading', 'Photo 2 of 2')).toBeVisible();
  await parent.tapButton('Previous photo');

  await expect(parent.findControl('heading', 'Photo 1 of 2')).toBeVisible();
});

test("one tap in the feed saves all of an update's photos", async ({ server, openAppAs }) => {
  await postAboutHarin(server, 'Two photos.', {}, 2);
  const parent = await openAppAs('new-parent');
  const fileNames = new Set<string>();
  parent.page.on('download', (download) => fileNames.add(download.suggestedFilename()));
  await parent.openTab('Updates');

  await parent.tapButton('Save 2 photos');

  await expect.poll(() => fileNames.size).toBe(2);
});
