import type { DemoServer } from './demoServer';
import { createPng } from './images';
import type { Phone } from './phone';
import { expect } from './test';

export async function requestCode(phone: Phone, email: string) {
  await phone.fillField(phone.t('signIn.emailLabel'), email);
  await phone.tapButton(phone.t('signIn.requestCode'));
}

/** Signs in as a user does: with the code from the newest email. */
export async function signInWithCode(
  phone: Phone,
  email: string,
  listMail: DemoServer['listMail']
) {
  await requestCode(phone, email);
  await expect(phone.findControl('textbox', phone.t('signIn.codeLabel'))).toBeVisible();
  const message = (await listMail()).find(({ to }) => to === email);
  await phone.fillField(phone.t('signIn.codeLabel'), message?.body.match(/\d{6}/)?.[0] ?? '');
}

export async function switchChild(phone: Phone, name: RegExp) {
  await phone.tapButton(new RegExp(`^${phone.t('common.students.switch', { name: '' })}`));
  await phone.findControl('radio', name).click();
}

/** Opens New post from the Updates tab, and chooses one child. */
export async function startPost(phone: Phone, childName: RegExp, body: string) {
  const { t } = phone;
  await phone.openTab('Updates');
  await phone.tapButton(t('updates.newPost'));
  await phone.tapButton(t('updates.chooseChildren'));
  await phone.findControl('checkbox', childName).click();
  await phone.tapButton(t('common.students.selectedCount', { count: 1 }));
  await phone.fillField(t('updates.body'), body);
}

export async function attachPhotos(phone: Phone, count: number) {
  const photos = phone.findControl(
    'button',
    new RegExp(phone.t('media.removePhoto', { number: '\\d+' }))
  );
  const countBefore = await photos.count();
  await phone.tapButton(phone.t('media.addPhoto'));
  await phone.pickFiles(
    phone.t('media.library'),
    Array.from({ length: count }, () => createPng())
  );
  await expect(photos).toHaveCount(countBefore + count);
}

export async function sendComment(phone: Phone, text: string) {
  await phone.fillField(phone.t('comments.label'), text);
  await phone.tapButton(phone.t('comments.send'));
}

/** Waits until a query whose key starts with `name` is stored, so that it survives a restart. */
export async function waitForCachedQuery(phone: Phone, name: string) {
  const readStorage = () =>
    phone.page.evaluate(() => Object.values(localStorage).join().replaceAll('\\', ''));
  await expect.poll(readStorage).toContain(`"queryKey":["${name}"`);
}

/** Restarts the app without its cached queries, for a screen that loads at launch. */
export async function restartWithoutCache(phone: Phone) {
  await expect(phone.findControl('tab', /./).first()).toBeVisible();
  await phone.page.addInitScript(() =>
    Object.keys(localStorage)
      .filter((key) => key.endsWith(':queries'))
      .forEach((key) => localStorage.removeItem(key))
  );
  await phone.launchApp();
}
