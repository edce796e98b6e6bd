import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { getApiUrl, getEnvironmentValue } from './environment';
import { getDemoUser, type DemoRole, type TestUser } from './users';

const POLLING = { polling: 100, timeout: 45_000 };

interface OpenAppOptions extends BrowserContextOptions {
  /** The URL path to open, as a deep link would. */
  path?: string;
  beforeLoad?: (page: Page) => Promise<unknown>;
}

/** Opens the app on a phone of its own, signed in as `user`, or signed out for null. */
export type OpenApp = (user: DemoRole | TestUser | null, options?: OpenAppOptions) => Promise<Page>;

/** Loads the app in `page`, which must have `previewApiUrl`. */
export async function loadApp(page: Page, path = '/'): Promise<void> {
  await page.goto(getEnvironmentValue('E2E_PREVIEW_URL') + path);
  await page.waitForFunction(() => window.previewControls?.isReady(), null, POLLING);
}

export async function signIn(page: Page, user: DemoRole | TestUser | null): Promise<void> {
  if (!user) return;
  const { token } = typeof user === 'string' ? getDemoUser(user) : user;
  await page.evaluate((session) => window.previewControls?.signIn(session), { token });
}

/** The app registers after its socket connects. Only then do events and pushes reach it. */
async function waitForDeviceRegistration(page: Page): Promise<void> {
  await page.waitForResponse('**/me/device-token', { timeout: POLLING.timeout });
}

export const test = base.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, use) => {
    const pages: Page[] = [];
    const uncaughtErrors: string[] = [];

    await use(async (user, { path = '/', beforeLoad, ...contextOptions } = {}) => {
      const page = await browser.newPage(contextOptions);
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));

      await page.addInitScript((apiUrl) => (window.previewApiUrl = apiUrl), getApiUrl());
      await beforeLoad?.(page);
      await loadApp(page, path);
      if (user) await Promise.all([waitForDeviceRegistration(page), signIn(page, user)]);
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
    POLLING,
  );
}

export function setOffline(page: Page, isOffline: boolean): Promise<void> {
  return page.context().setOffline(isOffline);
}

/** Chromium remembers a denial that answers its prompt, but this one can be cleared. */
export function denyPermissions(page: Page): Promise<void> {
  return page.context().grantPermissions([]);
}
