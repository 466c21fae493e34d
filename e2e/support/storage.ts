import type { Phone } from './phone';

/** Every key and value that the app has stored on the phone, as one text. */
export function readStoredText({ page }: Phone) {
  return page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
}
