import type { Page } from '@playwright/test';

import { listAccessibilityProblems } from './accessibility';
import { DISPLAYS, listLayoutProblems } from './display';
import type { Phone } from './phone';
import { expect, test } from './test';

const LARGE_TEXT_SCALE = 1.3;
/** Long enough for a sheet to slide in and for images to fade in. */
const SETTLE_TIME_MS = 700;

/**
 * A browser has no text size setting, so this enlarges each text that is not an icon. A phone caps
 * the tab labels lower. The handle is a function that undoes it.
 */
function scaleText(page: Page) {
  return page.evaluateHandle((scale) => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')]
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight, originalStyle: element.style.cssText };
      })
      .filter(({ fontFamily }) => fontFamily.includes('Pretendard'));
    for (const { element, fontSize, lineHeight } of texts) {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
    return () =>
      texts.forEach(({ element, originalStyle }) => (element.style.cssText = originalStyle));
  }, LARGE_TEXT_SCALE);
}

/** Declares a group of screenshot tests once for each language. */
export function describeInBothLanguages(declareTests: () => void) {
  for (const appLocale of ['ko', 'en'] as const) {
    test.describe(appLocale, () => {
      test.use({ appLocale });
      declareTests();
    });
  }
}

/**
 * Writes screenshots/<language>/<name>.png and checks the layout and accessibility. A main screen is
 * also captured with large text and on a small phone.
 */
export async function captureScreen(
  { page, locale, setDisplay }: Phone,
  name: string,
  { isMain = false } = {}
) {
  async function writeImage(fileName: string, display = DISPLAYS.regular) {
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({
      path: `screenshots/${locale}/${fileName}.png`,
      animations: 'disabled',
    });
    expect.soft(await listLayoutProblems(page, display), `layout of ${fileName}`).toEqual([]);
  }
  await writeImage(name);
  expect.soft(await listAccessibilityProblems(page), `accessibility of ${name}`).toEqual([]);
  if (!isMain) return;
  const scaledText = await scaleText(page);
  await writeImage(`${name}-large-text`);
  await scaledText.evaluate((restoreText) => restoreText());
  await setDisplay(DISPLAYS.small);
  await writeImage(`${name}-small`, DISPLAYS.small);
  await setDisplay(DISPLAYS.regular);
  // The app learns of new insets after a delay, and a tap during the shift would miss its control.
  await page.waitForTimeout(SETTLE_TIME_MS);
}

/**
 * Captures <name>-loading and <name>-error for the screen that `openScreen` opens, and leaves it
 * loaded. `requestPattern` matches the screen's request, whose response must not be cached yet.
 */
export async function captureLoadStates(
  phone: Phone,
  name: string,
  requestPattern: RegExp,
  openScreen: () => Promise<unknown>
) {
  const { network, t } = phone;
  const resumeRequests = network.pauseRequests(requestPattern);
  await openScreen();
  await expect(phone.findControl('progressbar', t('common.loading')).last()).toBeVisible();
  await captureScreen(phone, `${name}-loading`);
  network.injectFault(requestPattern, 'error');
  resumeRequests();
  await expect(phone.findText(t('common.loadFailed')).last()).toBeVisible();
  await captureScreen(phone, `${name}-error`);
  network.restore();
  await phone.tapButton(t('common.retry'));
  await expect(phone.findText(t('common.loadFailed'))).toHaveCount(0);
}
