import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { sizes } from '../../src/theme/tokens';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** The rules of axe-core that hold on a phone too. The others are about web pages. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
];

async function listAxeViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run(document.body, {
      runOnly,
      resultTypes: ['violations'],
      elementRef: true,
      selectors: false,
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ element, any: [check] }) =>
          `${id}: "${element?.ariaLabel ?? element?.textContent}": ${check?.message}`
      )
    );
  }, AXE_RULES);
}

/** React Native Web gives each enabled Pressable a tabindex of 0. A link in a sentence may be small. */
function listControlProblems(page: Page) {
  return page.evaluate((minimumSize) => {
    const controls = [...document.querySelectorAll<HTMLElement>('[tabindex="0"]:not(span, a)')];
    return controls.flatMap((control) => {
      const { offsetWidth: width, offsetHeight: height, role } = control;
      const name = control.ariaLabel ?? control.textContent;
      if (width * height === 0 || control.closest('[aria-hidden=true]')) return [];
      if (!role) return [`missing-role: "${name}"`];
      const isTooSmall = Math.min(width, height) < minimumSize;
      return isTooSmall ? [`target-size: "${name}" is ${width}x${height}`] : [];
    });
  }, sizes.touchTarget);
}

/** Lists the controls without a role, a label or a large enough target, and text of low contrast. */
export async function listAccessibilityProblems(page: Page) {
  return [...(await listAxeViolations(page)), ...(await listControlProblems(page))];
}
