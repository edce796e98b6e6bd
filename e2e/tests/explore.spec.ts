import type { Page } from '@playwright/test';

import { getPlaceRows, restartOffline, waitUntilCached } from '../support/explore';
import { expect, navigateTo, test } from '../support/fixtures';
import { getButton } from '../support/locators';

const KUTA = { latitude: -8.7185, longitude: 115.1686 };

async function searchPlaces(page: Page, text: string): Promise<void> {
  await getButton(page, 'Search places').click();
  await page.getByRole('searchbox').fill(text);
}

test('acceptance 10: with location denied, places are sorted from the property with a note', async ({
  openApp,
}) => {
  const page = await openApp('guest', { permissions: [], geolocation: KUTA });

  await page.getByRole('tab', { name: 'Explore' }).click();

  await expect(
    page.getByText('Location access is off, so places are sorted from Villa Kemuning.'),
  ).toBeVisible();
  await expect(getPlaceRows(page)).toContainText([
    /Ubud Palace.*40 m/,
    /Ubud Art Market.*80 m/,
    /Pura Taman Saraswati.*0\.2 km/,
  ]);
});

test('Near me sorts places from the phone', async ({ openApp }) => {
  const page = await openApp('guest', { permissions: ['geolocation'], geolocation: KUTA });
  await navigateTo(page, 'Explore');

  await getButton(page, 'Near me').click();

  await expect(getButton(page, /^Kuta Beach, .*, 0 m$/)).toBeInViewport();
});

test('the list scrolls to the pin that is tapped', async ({ openApp }) => {
  const page = await openApp('guest');
  await navigateTo(page, 'Explore');
  await getButton(page, 'Culture').click();

  await getButton(page, 'Map pin: Pura Goa Lawah').click();

  await expect(getButton(page, /^Pura Goa Lawah/)).toBeInViewport();
});

test('the map makes no outside request', async ({ openApp }) => {
  const hosts = new Set<string>();
  const page = await openApp('guest', {
    beforeLoad: async (newPage) =>
      newPage.context().on('request', (request) => hosts.add(new URL(request.url()).hostname)),
  });
  await navigateTo(page, 'Explore');

  await expect(getButton(page, /^Map pin/)).toBeVisible();

  expect([...hosts].filter((host) => !['', '127.0.0.1', 'localhost'].includes(host))).toEqual([]);
});

test('Explore and Events work after an offline restart', async ({ openApp }) => {
  const page = await openApp('guest');
  await navigateTo(page, 'Explore');
  await getButton(page, /^Events$/).click();
  await waitUntilCached(page, 'Ubud Palace');
  await waitUntilCached(page, 'Galungan');

  await restartOffline(page);

  await navigateTo(page, 'Explore');
  await expect(getButton(page, /^Map pin/)).toBeVisible();
  await getButton(page, /^Ubud Palace, .*, 40 m$/).click();
  await expect(page.getByText(/Puri Saren Agung/)).toBeVisible();
  await navigateTo(page, 'Events');
  await getButton(page, /Kecak/).click();
  await expect(page.getByRole('heading', { name: 'How to visit respectfully' })).toBeVisible();
});

test('an unchanged list is not downloaded again after a restart', async ({ openApp }) => {
  const page = await openApp('guest');
  await navigateTo(page, 'Explore');
  await waitUntilCached(page, 'Ubud Palace');
  const reply = page.waitForResponse(
    (response) => response.url().endsWith('/places') && response.request().method() === 'GET',
  );

  await page.reload();
  await navigateTo(page, 'Explore');

  expect((await reply).status()).toBe(304);
  await expect(getButton(page, /^Ubud Palace/)).toBeVisible();
});

test('a place that an agent adds with a photo reaches guests', async ({ openApp }) => {
  const agentPage = await openApp('agent');
  await navigateTo(agentPage, 'EditPlace', {});
  await agentPage.getByRole('textbox', { name: 'Name' }).fill('Warung Pantai Medewi');
  await agentPage.getByRole('textbox', { name: 'Area' }).fill('Medewi');
  await agentPage.getByRole('textbox', { name: 'Coordinates' }).fill(' -8.4205, 114.8031 ');
  await getButton(agentPage, /add.*photo/i).click();
  const fileChooser = agentPage.waitForEvent('filechooser');
  await getButton(agentPage, /library|gallery|choose/i).click();
  await (await fileChooser).setFiles('app/assets/artwork/scene-warung.webp');
  await expect(getButton(agentPage, /change/i)).toBeVisible();
  await getButton(agentPage, 'Save').click();
  await expect(agentPage.getByText('Saved')).toBeVisible();

  const guestPage = await openApp('guest');
  const photoReply = guestPage.waitForResponse(
    (response) =>
      /\/places\/.+\/photo/.test(response.url()) && response.request().method() === 'GET',
  );
  await navigateTo(guestPage, 'Explore');
  await searchPlaces(guestPage, 'medewi');

  await expect(getButton(guestPage, /^Warung Pantai Medewi, .*, 51 km$/)).toBeVisible();
  expect((await photoReply).status()).toBe(200);
});
