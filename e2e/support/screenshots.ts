import { PHONE_SIZE, type Phone } from './phone';
import { test } from './test';

const SMALL_PHONE_SIZE = { width: 320, height: 568 };
/** Long enough for a sheet to slide in and for images to fade in. */
const SETTLE_TIME_MS = 700;

/** Declares a group of screenshot tests once for each language. */
export function describeInBothLanguages(declareTests: () => void) {
  for (const appLocale of ['ko', 'en'] as const) {
    test.describe(appLocale, () => {
      test.use({ appLocale });
      declareTests();
    });
  }
}

/** Writes screenshots/<language>/<name>.png. A main screen is also captured on a small phone. */
export async function captureScreen(
  { page, locale }: Phone,
  name: string,
  { isMain = false } = {}
) {
  async function writeImage(fileName: string) {
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({
      path: `screenshots/${locale}/${fileName}.png`,
      animations: 'disabled',
    });
  }
  await writeImage(name);
  if (!isMain) return;
  await page.setViewportSize(SMALL_PHONE_SIZE);
  await writeImage(`${name}-small`);
  await page.setViewportSize(PHONE_SIZE);
}
