import type { Locator, Page } from '@playwright/test';

/** The first button whose name contains `name`. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name }).first();
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

/** Presses the first button whose whole name is `name`. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}
