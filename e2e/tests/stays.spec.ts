import type { Page } from '@playwright/test';

import { unwrapData } from '../support/api';
import { expect, navigateTo, setOffline, test } from '../support/fixtures';
import { createProperty, createStaffMember } from '../support/properties';
import { createGuest, createRequest, createStay, getPlainDate } from '../support/stays';
import { createUser } from '../support/users';

async function openStay(page: Page) {
  await navigateTo(page, 'Stays');
  await page.getByRole('button', { name: /Sofia Marchetti/ }).click();
}

async function fillStay(page: Page, room: string) {
  await navigateTo(page, 'Stays');
  await page.getByRole('button', { name: 'New stay' }).click();
  await page.getByRole('textbox', { name: 'Guest name' }).fill('Clara Nowak');
  await page.getByRole('textbox', { name: 'Room', exact: true }).fill(room);
}

test('a manager creates a stay, and sees its guest join', async ({ openApp }) => {
  const property = await createProperty();
  const page = await openApp(property.manager);

  await fillStay(page, 'Room 4');
  await page.getByRole('button', { name: /^Check-out/ }).click();
  await page.getByTestId('date-time-picker').fill(getPlainDate(3));
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Create stay' }).click();
  await expect(page.getByRole('heading', { name: 'Room 4' })).toBeVisible();
  await expect(page.getByText('3 nights')).toBeVisible();

  const code = await page.getByText(/^[2-9A-Z]{6}$/).innerText();
  const guest = await createUser('Jan Nowak');
  await unwrapData(guest.api.POST('/api/v1/stays/join', { body: { code } }));
  await expect(page.getByRole('button', { name: 'Remove Jan Nowak' })).toBeVisible();
});

test('overlapping nights are saved only after confirmation', async ({ openApp }) => {
  const property = await createProperty();
  await createStay(property);
  const page = await openApp(property.manager);

  await fillStay(page, '21');
  await page.getByRole('button', { name: 'Create stay' }).click();
  await expect(page.getByText('Room 21 already has a stay on some of these nights.')).toBeVisible();
  await page.getByRole('button', { name: 'Save with the overlap' }).click();

  await expect(page.getByRole('heading', { name: 'Room 21' })).toBeVisible();
});

test("a room move reaches the guest's Home without a refresh", async ({ openApp }) => {
  const property = await createProperty();
  const guestPage = await openApp(await createGuest(property));
  await expect(guestPage.getByText('Room 21')).toBeVisible();
  const page = await openApp(property.manager);

  await openStay(page);
  await page.getByRole('button', { name: /Move to another room/ }).click();
  await page.getByRole('textbox', { name: 'New room' }).fill('34');
  await page.getByRole('button', { name: 'Move guest' }).click();

  await expect(guestPage.getByText('Room 34', { exact: true })).toBeVisible();
});

test('ending a stay warns about its open requests and moves it to Past', async ({ openApp }) => {
  const property = await createProperty();
  await createRequest(await createGuest(property));
  const page = await openApp(property.manager);

  await openStay(page);
  await page.getByRole('button', { name: /End stay/ }).click();
  await expect(page.getByText('1 request is still open. It stays in the queue.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'End stay' }).click();
  await expect(page.getByText('Ended', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Past' }).click();

  await expect(page.getByRole('button', { name: /Sofia Marchetti/ })).toBeVisible();
});

test('staff can show the code of a listed stay while offline', async ({ openApp }) => {
  const property = await createProperty();
  const stay = await createStay(property);
  const page = await openApp(await createStaffMember(property));
  await navigateTo(page, 'Stays');
  const stayCard = page.getByRole('button', { name: /Sofia Marchetti/ });
  await stayCard.waitFor();

  await setOffline(page, true);
  await stayCard.click();

  await expect(page.getByText(stay.code)).toBeVisible();
});
