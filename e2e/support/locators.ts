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

/** Presses the last button whose whole name is `name`: that of a sheet, or of the screen on top. */
export function pressLastButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Returns a step that calls `pressLastButton` for each of `names`, in order. */
export function createButtonSequence(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await pressLastButton(page, name);
  };
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name });
}

/** Fills the last visible field whose whole label is `label`. */
export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}
