import { PREVIEW_POSITION } from '../dev/adapters/previewPosition';
import { waitForCachedQuery } from './support/flows';
import { readStoredText } from './support/storage';
import { expect, test } from './support/test';

test('the map shows the address and calls the emergency number', async ({ openAppAs }) => {
  const phone = await openAppAs('parent');
  await phone.openSection('map');
  await expect(phone.findText('Maribago, Lapu-Lapu City, Cebu 6015')).toBeVisible();

  await phone.tapButton('Call +63 32 555 0142');

  expect(await phone.page.evaluate(() => window.device.openedUrls)).toEqual(['tel:+63325550142']);
});

test('a denied location is explained and hides "My location" only', async ({ openAppAs }) => {
  const phone = await openAppAs('parent', { deny: ['location'] });
  await phone.openSection('map');

  await phone.tapButton('My location');

  await expect(phone.findText(phone.t('common.permissions.location.hint'))).toBeVisible();
  await expect(phone.findControl('button', 'My location')).toHaveCount(0);
  await expect(phone.findControl('button', /^Call /)).toBeVisible();
  await phone.tapButton('Open Settings');
  expect(await phone.page.evaluate(() => window.device.openedUrls)).toEqual(['app-settings:']);
});

test('the position is never sent or stored', async ({ openAppAs }) => {
  const phone = await openAppAs('parent');
  const sentTexts: string[] = [];
  const hosts = new Set<string>();
  phone.page.on('request', (request) => {
    sentTexts.push(request.url(), request.postData() ?? '', JSON.stringify(request.headers()));
    hosts.add(new URL(request.url()).hostname);
  });
  phone.page.on('websocket', (socket) => {
    sentTexts.push(socket.url());
    socket.on('framesent', ({ payload }) => sentTexts.push(String(payload)));
  });
  await phone.launchApp({ as: 'parent@example.com' });

  await phone.openSection('map');
  await phone.tapButton('My location');
  await expect(phone.findText(/^3,0\d\d km from you$/)).toBeVisible();
  // A later query proves that requests and a cache write have followed the reading.
  await phone.goBack();
  await phone.openSection('notices');
  await waitForCachedQuery(phone, 'notices');

  const sentText = sentTexts.join('\n');
  const storedText = await readStoredText(phone);
  expect(sentText).toContain('40{"token"');
  expect(storedText).toContain('10.2897');
  for (const degrees of Object.values(PREVIEW_POSITION)) {
    // Four decimals, which the milliseconds of a timestamp cannot match.
    const leadingDigits = String(degrees).replace(/(\.\d{4})\d*/, '$1');
    expect(sentText).not.toContain(leadingDigits);
    expect(storedText).not.toContain(leadingDigits);
  }
  expect([...hosts].filter(Boolean)).toEqual(['127.0.0.1']);
});
