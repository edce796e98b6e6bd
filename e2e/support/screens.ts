import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page, Request, Route } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/lib/commands';
import { expect, loadApp, setOffline, signIn } from './fixtures';
import { applyFontScale } from './font-scale';
import { getButton } from './locators';
import { test } from './reused-page';
import type { DemoRole, TestUser } from './users';

const ALL_VARIANTS = ['light', 'dark', 'narrow', 'large-text', 'offline', 'loading', 'error'];
const VARIANTS = process.env.VARIANTS?.split(',') ?? ALL_VARIANTS;
const NARROW_VIEWPORT = { width: 360, height: 740 };
const LARGE_FONT_SCALE = 1.3;
const RENDER_DELAY_MS = 500;
const PROGRESS_DELAY_MS = 1200;
const RETRY_TIMEOUT_MS = 30_000;
// A phone has no tab order, and allows the selected state on a button.
const BROWSER_ONLY_RULES = [
  'scrollable-region-focusable',
  'aria-hidden-focus',
  'aria-allowed-attr',
];

export interface ScreenDefinition {
  name: string;
  /** A demo role, a function that arranges a user, or null for a signed-out phone. */
  user: DemoRole | (() => Promise<TestUser>) | null;
  /** Reaches the screen, in English. It must not wait for the reply of `dataPath`. */
  open?: (page: Page) => Promise<unknown>;
  /** Acts on the loaded screen before it is captured. */
  interact?: (page: Page) => Promise<unknown>;
  /** Matches the path of the screen's main API call. Adds the offline, loading and error variants. */
  dataPath?: RegExp;
  /** Answers these list calls with no items, for a list that the demo data fills for every user. */
  emptyListPath?: RegExp;
}

/** Returns a function that waits until no request is in flight and the screen has rendered. */
function trackRequests(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('response', (response) => pendingRequests.delete(response.request()));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  return async () => {
    await page.locator('#root [role]').first().waitFor({ state: 'attached' });
    await expect(async () => {
      await page.waitForTimeout(RENDER_DELAY_MS);
      expect([...pendingRequests].map((request) => request.url())).toEqual([]);
    }).toPass({ timeout: RETRY_TIMEOUT_MS });
  };
}

async function checkAccessibility(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], iframes: false })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
  );
  expect.soft(descriptions, 'accessibility violations').toEqual([]);
}

async function openScreen(page: Page, screen: ScreenDefinition): Promise<void> {
  const { emptyListPath } = screen;
  if (emptyListPath) {
    await page.route(
      (url) => url.pathname.startsWith('/api/') && emptyListPath.test(url.pathname),
      (route) => route.fulfill({ json: { items: [], nextCursor: null } }),
    );
  }
  await signIn(page, typeof screen.user === 'function' ? await screen.user() : screen.user);
  await screen.open?.(page);
}

/** Captures every variant of a loaded screen from one page, which is much faster than reloading. */
function defineLoadedTest(screen: ScreenDefinition, basePath: string): void {
  test(screen.name, async ({ reusedPage: page }) => {
    await loadApp(page);
    const waitUntilIdle = trackRequests(page);
    await openScreen(page, screen);
    await waitUntilIdle();
    await screen.interact?.(page);

    async function captureVariant(variant: string): Promise<void> {
      await waitUntilIdle();
      await page.screenshot({ path: `${basePath}.${variant}.png` });
    }

    for (const colorScheme of ['light', 'dark'] as const) {
      if (!VARIANTS.includes(colorScheme)) continue;
      await page.emulateMedia({ colorScheme });
      await captureVariant(colorScheme);
      await checkAccessibility(page);
    }
    await page.emulateMedia({ colorScheme: 'light' });
    if (VARIANTS.includes('offline') && screen.dataPath) {
      await setOffline(page, true);
      await captureVariant('offline');
      await setOffline(page, false);
    }
    await page.setViewportSize(NARROW_VIEWPORT);
    await page.evaluate(() => window.previewControls?.changeLanguage('id'));
    if (VARIANTS.includes('narrow')) await captureVariant('narrow');
    if (VARIANTS.includes('large-text')) {
      await waitUntilIdle();
      await applyFontScale(page, LARGE_FONT_SCALE);
      await captureVariant('large-text');
    }
  });
}

/** Holds the screen's main call to capture its skeleton, then fails it to capture its error. */
function defineUnloadedTest(screen: ScreenDefinition, basePath: string, dataPath: RegExp): void {
  test(`${screen.name} (loading, error)`, async ({ reusedPage: page }) => {
    const heldRoutes: Route[] = [];
    let isFailing = false;
    const failRoute = (route: Route): Promise<void> =>
      route.fulfill({
        status: 500,
        json: {
          code: 'internal_error',
          message: 'Something went wrong on our side.',
          fields: [],
          current: null,
        },
      });
    await page.route(
      (url) => url.pathname.startsWith('/api/') && dataPath.test(url.pathname),
      (route) => (isFailing ? failRoute(route) : heldRoutes.push(route)),
    );
    await loadApp(page);
    await openScreen(page, screen);

    await expect.poll(() => heldRoutes.length, `a call to ${dataPath}`).toBeGreaterThan(0);
    await page.waitForTimeout(PROGRESS_DELAY_MS);
    await page.screenshot({ path: `${basePath}.loading.png` });

    isFailing = true;
    await Promise.all(heldRoutes.map(failRoute));
    await page
      .getByRole('button', { name: /retry|try again/i })
      .first()
      .waitFor({ timeout: RETRY_TIMEOUT_MS });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `${basePath}.error.png` });
  });
}

/** Writes screenshots/<feature>/<screen>.<variant>.png, and checks each screen with axe. */
export function defineScreens(feature: string, screens: ScreenDefinition[]): void {
  test.describe(feature, () => {
    for (const screen of screens) {
      const basePath = path.join(ROOT_DIRECTORY, 'screenshots', feature, screen.name);
      defineLoadedTest(screen, basePath);
      if (screen.dataPath && (VARIANTS.includes('loading') || VARIANTS.includes('error'))) {
        defineUnloadedTest(screen, basePath, screen.dataPath);
      }
    }
  });
}

/** Returns a step that presses the first button of each name, in order. */
export function pressButtons(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await getButton(page, name).click();
  };
}
