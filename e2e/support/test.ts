import { test as baseTest, expect } from '@playwright/test';

import type { Locale } from '../../src/locales';
import { startDemoServer, type DemoServer } from './demoServer';
import { openPhone, type LaunchOptions, type Phone } from './phone';

interface Fixtures {
  appLocale: Locale;
  /** A development server of the test's own. It starts only if the test uses it. */
  server: DemoServer;
  /** Opens a phone on any server. */
  openPhoneAt: (apiUrl: string, launch?: LaunchOptions) => Promise<Phone>;
  /** Opens a phone on which a demo user is signed in, in `appLocale`. */
  openAppAs: (userId: string, launch?: LaunchOptions) => Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  appLocale: ['en', { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, provide) => {
    const server = await startDemoServer();
    await provide(server);
    await server.stop();
  },

  openPhoneAt: async ({ browser, appLocale }, provide, testInfo) => {
    const phones: Phone[] = [];
    await provide(async (apiUrl, launch = {}) => {
      const phone = await openPhone(browser, apiUrl, appLocale, launch);
      phones.push(phone);
      return phone;
    });
    for (const [index, phone] of phones.entries()) {
      if (testInfo.status !== 'passed')
        await phone.page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      await phone.close();
    }
    expect([...new Set(phones.flatMap((phone) => phone.problems))]).toEqual([]);
  },

  openAppAs: async ({ server, openPhoneAt, appLocale }, provide) => {
    await provide(async (userId, launch) => {
      await (await server.signInAs(userId)).sendRequest('patch', '/me', { locale: appLocale });
      return openPhoneAt(server.url, { ...launch, as: `${userId}@example.com` });
    });
  },
});

export { expect };
