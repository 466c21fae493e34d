import { expect, test } from './support/test';

test('dragging a sheet down closes it', async ({ openAppAs }) => {
  const { page, t, tapButton, findControl } = await openAppAs('parent');
  await tapButton(t('common.students.switch', { name: 'Seoyeon Kim' }));
  const title = findControl('heading', t('common.students.pick'));

  await title.hover();
  await page.mouse.down();
  await page.mouse.move(100, 840, { steps: 10 });
  await page.mouse.up();

  await expect(title).toBeHidden();
});

test('tapping the open tab scrolls its list to the top', async ({ openAppAs }) => {
  const phone = await openAppAs('parent');
  await phone.openTab('Updates');
  const firstAuthor = phone.findText('박지은').first();
  await firstAuthor.hover();
  await phone.page.mouse.wheel(0, 200);
  await expect(firstAuthor).not.toBeInViewport();

  await phone.openTab('Updates');

  await expect(firstAuthor).toBeInViewport();
});
