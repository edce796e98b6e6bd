import type { Page } from '@playwright/test';

import { unwrapData } from '../support/api';
import { expect, navigateTo, setOffline, test } from '../support/fixtures';
import { getHeading, pressButton } from '../support/locators';
import {
  createCompletedRequest,
  createGuestWithCatalog,
  listRequests,
  reviewNasiGoreng,
} from '../support/ordering';
import { createProperty } from '../support/properties';
import { createCatalogItem, createGuest, createRequest, transitionRequest } from '../support/stays';

async function sendRating(page: Page, requestId: string, starsName: string) {
  await navigateTo(page, 'RateService', { requestId });
  await page.getByRole('radio', { name: starsName }).click();
  await pressButton(page, 'Send rating');
}

test('acceptance 6: Cancel is hidden once staff have accepted the request', async ({ openApp }) => {
  const property = await createProperty();
  const guest = await createGuest(property);
  const { id: requestId } = await createRequest(guest);
  const page = await openApp(guest);
  await navigateTo(page, 'RequestDetail', { requestId });
  const cancelButton = page.getByRole('button', { name: 'Cancel request' });
  await expect(cancelButton).toBeVisible();

  await transitionRequest(property.manager, requestId, 'accepted');

  await expect(page.getByText('Accepted by Made Sari')).toBeVisible();
  await expect(cancelButton).toBeHidden();
});

test('acceptance 12: a second rating of the same request is refused', async ({ openApp }) => {
  const property = await createProperty();
  const guest = await createGuest(property);
  const requestId = await createCompletedRequest(property, guest);
  const page = await openApp(guest);
  await sendRating(page, requestId, '5 stars');
  await expect(page.getByText('Thank you for your rating')).toBeVisible();

  await sendRating(page, requestId, '1 star');

  await expect(page.getByText(/already .*rated/i)).toBeVisible();
  expect(await listRequests(guest)).toMatchObject([{ ratingStars: 5 }]);
});

test('an order made offline is sent exactly once after reconnecting', async ({ openApp }) => {
  const guest = await createGuestWithCatalog();
  const page = await openApp(guest);
  await pressButton(page, 'Food & Drink');
  await reviewNasiGoreng(page);
  await setOffline(page, true);
  await pressButton(page, 'Send request');
  await expect(getHeading(page, 'Sending…')).toBeVisible();

  await setOffline(page, false);

  await expect(getHeading(page, 'Sent to the team')).toBeVisible();
  expect(await listRequests(guest)).toMatchObject([{ status: 'new', totalIdr: 90_000 }]);
});

test('two taps on Send during a slow reply make one request', async ({ openApp }) => {
  const guest = await createGuestWithCatalog();
  const page = await openApp(guest);
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route('**/api/v1/service-requests', async (route) => {
    await release;
    await route.continue();
  });
  await pressButton(page, 'Food & Drink');
  await reviewNasiGoreng(page);

  await page.getByRole('button', { name: 'Send request' }).dblclick();
  await expect(getHeading(page, 'Sending…')).toBeVisible();
  releaseRequests();

  await expect(getHeading(page, 'Sent to the team')).toBeVisible();
  expect(await listRequests(guest)).toMatchObject([{ status: 'new', totalIdr: 90_000 }]);
});

test('a preferred time is picked in WITA on a phone in Los Angeles', async ({ openApp }) => {
  const guest = await createGuestWithCatalog();
  const page = await openApp(guest);
  await pressButton(page, 'Food & Drink');
  await reviewNasiGoreng(page);

  await page.getByRole('radio', { name: 'Choose a time' }).click();
  await pressButton(page, 'Preferred time: Choose');
  await page.getByTestId('date-time-picker').fill(`${guest.stay.checkOut}T07:00`);
  await pressButton(page, 'Done');
  await pressButton(page, 'Send request');

  await expect(getHeading(page, 'Sent to the team')).toBeVisible();
  const [request] = await listRequests(guest);
  expect(new Date(request!.preferredAt!)).toEqual(new Date(`${guest.stay.checkOut}T07:00+08:00`));
});

test('an offline order whose price has risen is changed and sent at the new total', async ({
  openApp,
}) => {
  const property = await createProperty();
  const item = await createCatalogItem(property);
  const guest = await createGuest(property);
  const page = await openApp(guest);
  await pressButton(page, 'Food & Drink');
  await reviewNasiGoreng(page);
  await setOffline(page, true);
  await pressButton(page, 'Send request');
  const body = { category: item.category, name: item.name, priceIdr: 50_000 };
  await unwrapData(
    property.manager.api.PUT('/api/v1/catalog-items/{itemId}', {
      params: { path: { itemId: item.id } },
      body,
    }),
  );
  await setOffline(page, false);
  await expect(getHeading(page, 'Not sent')).toBeVisible();

  await pressButton(page, 'Change order');
  await pressButton(page, 'Send request');

  await expect(getHeading(page, 'Sent to the team')).toBeVisible();
  expect(await listRequests(guest)).toMatchObject([{ totalIdr: 100_000 }]);
});

test('Undo cancels a one-touch request', async ({ openApp }) => {
  const guest = await createGuestWithCatalog();
  const page = await openApp(guest);

  await pressButton(page, 'Fresh towels');
  await pressButton(page, 'Undo');

  await expect.poll(() => listRequests(guest)).toMatchObject([{ status: 'cancelled' }]);
});
