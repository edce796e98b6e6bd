import { test as base, expect, type Page } from '@playwright/test';

import { getApiUrl } from './environment';

/** One page per worker, since a reload is much faster than a new page. Each load clears storage. */
export const test = base.extend<{ reusedPage: Page }, { workerPage: Page }>({
  workerPage: [
    async ({ browser }, use, { project }) => {
      const { viewport, locale, timezoneId, deviceScaleFactor, actionTimeout = 0 } = project.use;
      const page = await browser.newPage({
        viewport,
        locale,
        timezoneId,
        deviceScaleFactor,
        reducedMotion: 'reduce',
      });
      page.setDefaultTimeout(actionTimeout);
      page.setDefaultNavigationTimeout(0);
      await page.addInitScript((apiUrl) => {
        window.previewApiUrl = apiUrl;
        // The payment frame is sandboxed and has no storage.
        if (window === window.top) sessionStorage.clear();
      }, getApiUrl());
      await use(page);
      await page.close();
    },
    { scope: 'worker' },
  ],

  reusedPage: async ({ workerPage: page, viewport }, use) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));

    await use(page);

    page.removeAllListeners();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.context().setOffline(false);
    await page.context().clearPermissions();
    if (viewport) await page.setViewportSize(viewport);
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
