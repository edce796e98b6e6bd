import type { Locator, Page } from '@playwright/test';

import { expect } from './fixtures';

export function getPlaceRows(page: Page): Locator {
  return page.getByTestId('place-row');
}

/** Waits until the throttled cache write holds `text`. */
export async function waitUntilCached(page: Page, text: string): Promise<void> {
  const readCache = () => page.evaluate(() => sessionStorage.getItem('storage:cache.public') ?? '');
  await expect.poll(async () => (await readCache()).includes(text)).toBe(true);
}

/** Reloads the app with no API and no socket. Only the preview's own files still load. */
export async function restartOffline(page: Page): Promise<void> {
  await page.route(/\/api\/v1\/|\/health$/, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();
}
