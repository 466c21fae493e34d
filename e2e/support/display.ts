import type { Page } from '@playwright/test';

/** `insets` are the heights of the status bar and the home bar. */
export const DISPLAYS = {
  regular: { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export type Display = (typeof DISPLAYS)[keyof typeof DISPLAYS];

/** Returns a function that gives `page` a display's size and safe area. */
export async function createDisplayEmulator(page: Page) {
  const session = await page.context().newCDPSession(page);
  return async function setDisplay({ size, insets }: Display) {
    await page.setViewportSize(size);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  };
}

/** Lists the texts and controls that leave the safe area and cannot be scrolled into it. */
export function listLayoutProblems(page: Page, display: Display) {
  return page.evaluate(({ size, insets }) => {
    function canScroll(element: Element | null, overflow: 'overflowX' | 'overflowY'): boolean {
      if (!element) return false;
      const isScroller = ['auto', 'scroll'].includes(getComputedStyle(element)[overflow]);
      return isScroller || canScroll(element.parentElement, overflow);
    }
    const elements = [...document.querySelectorAll('[dir=auto], [tabindex="0"][role]')];
    return elements.flatMap((element) => {
      const { left, right, top, bottom, width, height } = element.getBoundingClientRect();
      const isOnAnotherPage = right <= 0 || left >= size.width;
      const isBackdrop = height >= size.height;
      if (width * height === 0 || isOnAnotherPage || isBackdrop) return [];
      const exceedsWidth = Math.round(left) < 0 || Math.round(right) > size.width;
      const exceedsHeight =
        Math.round(top) < insets.top || Math.round(bottom) > size.height - insets.bottom;
      const isOutside =
        (exceedsWidth && !canScroll(element, 'overflowX')) ||
        (exceedsHeight && !canScroll(element, 'overflowY'));
      return isOutside ? [`outside-safe-area: "${element.ariaLabel ?? element.textContent}"`] : [];
    });
  }, display);
}
