import type { Page } from '@playwright/test';

/**
 * Enlarges the text on the page, and no icon or box, as a phone's font size setting does.
 * The browser has no such setting for sizes in pixels. Text rendered later keeps its normal size.
 */
export async function applyFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const textElements = [...document.querySelectorAll<HTMLElement>('[dir=auto], span')]
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      })
      .filter(({ fontFamily }) => fontFamily.includes('Quicksand'));
    for (const { element, fontSize, lineHeight } of textElements) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, fontScale);
}
