import type { Phone } from './phone';
import { expect } from './test';

const HOME_ROUTE = '**/students/*/home';

/** Restarts a parent's app with a Home response that cannot be rendered. Later responses are valid. */
export async function crashHome(phone: Phone) {
  await phone.page.route(HOME_ROUTE, (route) => route.fulfill({ json: {} }));
  await phone.launchApp();
  await expect(phone.findText(phone.t('common.crashTitle'))).toBeVisible();
  await phone.page.unroute(HOME_ROUTE);
  // React logs the error that the boundary caught.
  phone.problems.length = 0;
}
