import type { Locator, Page } from '@playwright/test';

import { expect, navigateTo, setOffline, test } from '../support/fixtures';
import { pressButton } from '../support/locators';
import { reviewNasiGoreng } from '../support/ordering';
import { createProperty, createStaffMember, setSlaMinutes } from '../support/properties';
import { createCatalogItem, createGuest, createRequest, createStay } from '../support/stays';

const LIVE_TIMEOUT_MS = 3000;
// The shortest SLA is one minute, and the server's own clock has to pass it.
const OVERDUE_TIMEOUT_MS = 75_000;

function getQueueCards(page: Page): Locator {
  return page.getByTestId('queue-card');
}

async function fillManualRequest(page: Page): Promise<void> {
  await pressButton(page, 'Log request');
  await page.getByRole('button', { name: /^Room: / }).click();
  await page.getByRole('button', { name: /Sofia Marchetti/ }).click();
  await page.getByRole('radio', { name: 'Phone' }).click();
  await page.getByRole('radio', { name: 'Maintenance' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('The shower is cold');
}

test('acceptance 3: an order of 2 x 45,000 shows 90,000 IDR and reaches the queue within 3 seconds', async ({
  openApp,
}) => {
  const property = await createProperty();
  await createCatalogItem(property);
  const staffPage = await openApp(await createStaffMember(property));
  const guestPage = await openApp(await createGuest(property));
  await expect(staffPage.getByText('All caught up')).toBeVisible();
  await pressButton(guestPage, 'Food & Drink');
  await reviewNasiGoreng(guestPage);

  await pressButton(guestPage, 'Send request');

  await expect(getQueueCards(staffPage)).toContainText(/Room 21.*2\s×\sNasi Goreng.*90,000\sIDR/, {
    timeout: LIVE_TIMEOUT_MS,
  });
  await expect(guestPage.getByRole('heading', { name: 'Sent to the team' })).toBeVisible();
  await expect(guestPage.getByText('90,000 IDR').filter({ visible: true })).toBeVisible();
});

test('acceptance 4: after Accept and Complete the guest sees both steps and can rate', async ({
  openApp,
}) => {
  const property = await createProperty();
  const guest = await createGuest(property);
  const { id: requestId } = await createRequest(guest);
  const staffPage = await openApp(await createStaffMember(property, 'Ketut'));
  const guestPage = await openApp(guest);
  await navigateTo(guestPage, 'RequestDetail', { requestId });
  const guestSteps = guestPage.getByRole('listitem');
  await staffPage.getByRole('button', { name: /^Room 21/ }).click();

  await pressButton(staffPage, 'Accept · 20 min');
  await expect(guestSteps.filter({ hasText: /Accepted by Ketut\d\d:\d\d/ })).toBeVisible();
  await pressButton(staffPage, 'Complete');

  await expect(guestSteps.filter({ hasText: /Completed.*\d\d:\d\d/ })).toBeVisible();
  await expect(guestPage.getByRole('button', { name: 'Rate', exact: true })).toBeVisible();
});

test('acceptance 5: a request unaccepted past the SLA is pinned as overdue and the manager gets a push', async ({
  openApp,
}) => {
  test.slow();
  const property = await createProperty();
  await createRequest(await createGuest(property, { room: '1' }));
  await setSlaMinutes(property, 1);
  await createRequest(await createGuest(property, { room: '2' }));
  const page = await openApp(property.manager);
  await expect(page.getByRole('button', { name: 'Overdue: 0' })).toBeVisible();

  await page
    .getByLabel('System notifications')
    .getByRole('button', { name: /Overdue.*room 2/ })
    .waitFor({ timeout: OVERDUE_TIMEOUT_MS });

  const overdueCard = getQueueCards(page).filter({ hasText: /Overdue · waiting.*Room 2/ });
  const olderCard = getQueueCards(page).filter({ hasText: 'Room 1' });
  await expect(async () => {
    expect((await overdueCard.boundingBox())!.y).toBeLessThan((await olderCard.boundingBox())!.y);
  }).toPass();
});

test('acceptance 7: a request logged by phone shows the Phone channel in the queue', async ({
  openApp,
}) => {
  const property = await createProperty();
  await createStay(property);
  const managerPage = await openApp(property.manager);
  const staffPage = await openApp(await createStaffMember(property));
  await fillManualRequest(staffPage);

  await pressButton(staffPage, 'Add to queue');

  for (const page of [staffPage, managerPage]) {
    await expect(getQueueCards(page)).toContainText(/Room 21.*The shower is cold.*Phone/);
  }
});

test('one tap in the queue accepts a request', async ({ openApp }) => {
  const property = await createProperty();
  await createRequest(await createGuest(property));
  const page = await openApp(await createStaffMember(property, 'Ketut'));

  await pressButton(page, 'Accept, room 21');

  await expect(page.getByRole('button', { name: 'Accepted: 1' })).toBeVisible();
  await expect(getQueueCards(page)).toContainText(/Room 21.*Ketutby /);
});

test('a request logged offline joins the queue after reconnecting', async ({ openApp }) => {
  const property = await createProperty();
  await createStay(property);
  const page = await openApp(property.manager);
  await fillManualRequest(page);
  await setOffline(page, true);
  await pressButton(page, 'Add to queue');
  await expect(page.getByText('Sending…')).toBeVisible();

  await setOffline(page, false);

  await expect(getQueueCards(page)).toHaveCount(1);
  await expect(page.getByText('Sending…')).toBeHidden();
});

test('an item that staff mark as sold out shows as sold out to a guest', async ({ openApp }) => {
  const property = await createProperty();
  await createCatalogItem(property);
  const staffPage = await openApp(await createStaffMember(property));
  const guestPage = await openApp(await createGuest(property));
  await pressButton(guestPage, 'Food & Drink');
  await pressButton(staffPage, 'Sold out');

  await staffPage.getByRole('switch', { name: 'Nasi Goreng' }).click();

  await expect(guestPage.getByText('Sold out')).toBeVisible();
});
