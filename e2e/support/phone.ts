import type { Browser, FileChooser } from '@playwright/test';
import { createInstance } from 'i18next';

import type {} from '../../dev/adapters/deviceLog';
import type { Locale } from '../../src/locales';
import { englishTexts } from '../../src/locales/en';
import { koreanTexts } from '../../src/locales/ko';
import type { PermissionName } from '../../src/platform/adapters';
import { createDisplayEmulator, DISPLAYS } from './display';
import { startNetwork } from './network';

/** The browser's own reports of the requests that a test makes fail. */
const IGNORED_CONSOLE_MESSAGES = [/^Failed to load resource/, /^WebSocket connection to/];

export interface LaunchOptions {
  /** Signs in without a code. Only the development server allows it. */
  as?: string;
  link?: string;
  /** The id of an alert whose notification starts the app. */
  notification?: string;
  deny?: PermissionName[];
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

function createTranslator(locale: Locale) {
  const instance = createInstance();
  const resources = { ko: { translation: koreanTexts }, en: { translation: englishTexts } };
  void instance.init({
    resources,
    lng: locale,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance.t;
}

/** Opens the app in a browser context of its own, in Seoul's time zone. */
export async function openPhone(
  browser: Browser,
  apiUrl: string,
  locale: Locale,
  launch: LaunchOptions
) {
  const network = await startNetwork(apiUrl);
  const context = await browser.newContext({ locale, timezoneId: 'Asia/Seoul' });
  const page = await context.newPage();
  const setDisplay = await createDisplayEmulator(page);
  await setDisplay(DISPLAYS.regular);
  const t = createTranslator(locale);
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(String(error.stack)));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !IGNORED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text())))
      problems.push(message.text());
  });

  async function launchApp(options: LaunchOptions = {}) {
    const entries = Object.entries(options).map(([name, value]) => [name, String(value)]);
    await page.goto(`${network.url}/?${new URLSearchParams(entries)}`);
  }
  await launchApp(launch);

  // A string name must match in full; pass a RegExp for a part. An open sheet comes last in the page.
  const findControl = (role: Parameters<typeof page.getByRole>[0], name: string | RegExp) =>
    page.getByRole(role, { name, exact: true });
  const findText = (text: string | RegExp) =>
    page.getByText(text, { exact: true }).filter({ visible: true });
  const tapButton = (name: string | RegExp) => findControl('button', name).last().click();

  return {
    page,
    network,
    locale,
    /** The app's own texts, in the phone's language. */
    t,
    /** Errors and warnings that the app has logged. Any of them fails the test. */
    problems,
    /** Restarts the app with its stored data. */
    launchApp,
    setDisplay,
    findControl,
    tapButton,
    findText,
    fillField: (label: string, text: string) => findControl('textbox', label).last().fill(text),
    openTab: (tab: keyof typeof koreanTexts.common.tabs) =>
      findControl('tab', new RegExp(`^${t(`common.tabs.${tab}`)}(,|$)`)).click(),
    openSection: (section: keyof typeof koreanTexts.common.sections) =>
      tapButton(new RegExp(`^${t(`common.sections.${section}`)}(,|$)`)),
    waitForOfflineBanner: () =>
      findText(new RegExp(`^${t('common.offline')}( · |$)`))
        .last()
        .waitFor(),
    goBack: () => tapButton(t('common.back')),

    /** Taps a button that opens the system's picker, and picks `files` in it. */
    async pickFiles(buttonName: string, files: Parameters<FileChooser['setFiles']>[0]) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tapButton(buttonName),
      ]);
      await chooser.setFiles(files);
    },

    async close() {
      await context.close();
      network.close();
    },
  };
}
