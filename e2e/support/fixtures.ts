import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import type { PreviewOptions } from '../../app/dev/preview/controls.types';
import { getApiUrl, getEnvironmentValue } from './environment';
import { getDemoUser, type DemoRole, type TestUser } from './users';

interface OpenAppOptions extends BrowserContextOptions {
  /** The URL path to open, as a deep link would. */
  path?: string;
  beforeLoad?: (page: Page) => Promise<unknown>;
}

/** Opens the app on a phone of its own, signed in as `user`, or signed out for null. */
export type OpenApp = (user: DemoRole | TestUser | null, options?: OpenAppOptions) => Promise<Page>;

export const test = base.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, use) => {
    const pages: Page[] = [];
    const uncaughtErrors: string[] = [];

    await use(async (user, { path = '/', beforeLoad, ...contextOptions } = {}) => {
      const page = await browser.newPage(contextOptions);
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));

      const token = (typeof user === 'string' ? getDemoUser(user) : user)?.token;
      const previewOptions: PreviewOptions = { apiUrl: getApiUrl(), token };
      await page.addInitScript((options) => (window.previewOptions = options), previewOptions);
      await beforeLoad?.(page);
      await page.goto(getEnvironmentValue('E2E_PREVIEW_URL') + path);
      return page;
    });

    await Promise.all(pages.map((page) => page.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };

/** Opens a route by its name in the root navigator, or a tab by its name. */
export async function navigateTo(page: Page, routeName: string, params?: object): Promise<void> {
  await page.waitForFunction(
    (route) => window.previewControls?.navigate(route.routeName, route.params),
    { routeName, params },
    { polling: 100 },
  );
}

export function setOffline(page: Page, isOffline: boolean): Promise<void> {
  return page.context().setOffline(isOffline);
}
