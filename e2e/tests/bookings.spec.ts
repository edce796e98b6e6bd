import type { Page } from '@playwright/test';

import { expect, navigateTo, setOffline, test } from '../support/fixtures';
import { getVisibleText } from '../support/locators';
import { pressPaymentControl } from '../support/payments';
import { createProperty } from '../support/properties';
import { createGuest } from '../support/stays';

async function fillTransferForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Travel Services' }).click();
  await page.getByRole('button', { name: /Airport transfer/ }).click();
  await page.getByRole('button', { name: /^Pickup time/ }).click();
  await page.getByTestId('date-time-picker').fill('12:30');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('textbox', { name: 'Flight number' }).fill('NV 482');
}

/** Returns the booking's reference. */
async function bookTransfer(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Book transfer' }).click();
  return (await getVisibleText(page, /^Booking \w{8}$/).innerText()).slice(-8);
}

async function openPaymentPage(page: Page) {
  await page.getByRole('button', { name: 'Pay now' }).click();
  return page.getByTitle('Payment page').contentFrame();
}

async function openFromQueue(agentPage: Page, queue: string, reference: string): Promise<void> {
  await navigateTo(agentPage, 'Bookings');
  await agentPage.getByRole('button', { name: `${queue}:` }).click();
  await agentPage.getByRole('button', { name: reference }).click();
}

async function confirmBooking(agentPage: Page): Promise<void> {
  await agentPage.getByRole('button', { name: 'Confirm booking' }).click();
  const sheet = agentPage.getByRole('dialog');
  await sheet.getByRole('radio', { name: /Sari Trans/ }).click();
  await sheet.getByRole('textbox', { name: 'Contact name' }).fill('Ketut Sudana');
  await sheet.getByRole('textbox', { name: 'Number plate' }).fill('dk 1482 km');
  await sheet.getByRole('button', { name: 'Confirm booking' }).click();
}

async function expectPaidAndConfirmed(guestPage: Page): Promise<void> {
  await expect(guestPage.getByRole('heading', { name: 'Confirmed' })).toBeVisible();
  await expect(getVisibleText(guestPage, 'Paid')).toBeVisible();
  await expect(getVisibleText(guestPage, 'DK 1482 KM')).toBeVisible();
}

test('acceptance 8: a transfer shows distance and duration, and is paid and confirmed', async ({
  openApp,
}) => {
  const guestPage = await openApp(await createGuest(await createProperty()));
  await fillTransferForm(guestPage);
  await expect(getVisibleText(guestPage, '38 km')).toBeVisible();
  await expect(getVisibleText(guestPage, '60–90 min')).toBeVisible();
  await expect(getVisibleText(guestPage, '400,000 IDR')).toBeVisible();
  const reference = await bookTransfer(guestPage);

  const paymentPage = await openPaymentPage(guestPage);
  await pressPaymentControl(paymentPage.getByRole('button', { name: 'Mark as paid' }));
  await guestPage.getByRole('button', { name: 'View booking' }).click();
  const agentPage = await openApp('agent');
  await openFromQueue(agentPage, 'Confirm', reference);
  await confirmBooking(agentPage);

  await expectPaidAndConfirmed(guestPage);
});

test('a transfer reported on the real payment page is recorded and confirmed by an agent', async ({
  openApp,
}) => {
  const guestPage = await openApp(await createGuest(await createProperty()));
  await fillTransferForm(guestPage);
  const reference = await bookTransfer(guestPage);

  const paymentPage = await openPaymentPage(guestPage);
  await pressPaymentControl(paymentPage.getByRole('link', { name: 'Open the real payment page' }));
  await pressPaymentControl(paymentPage.getByRole('button', { name: 'I have sent the money' }));
  await guestPage.getByRole('button', { name: 'View booking' }).click();
  await expect(guestPage.getByRole('heading', { name: 'Checking payment' })).toBeVisible();

  const agentPage = await openApp('agent');
  await openFromQueue(agentPage, 'Payment', reference);
  await agentPage.getByRole('button', { name: 'Record payment' }).click();
  await agentPage.getByRole('dialog').getByRole('button', { name: 'Record payment' }).click();
  await confirmBooking(agentPage);

  await expectPaidAndConfirmed(guestPage);
});

test('a booking refused offline keeps its form and succeeds after reconnecting', async ({
  openApp,
}) => {
  const page = await openApp(await createGuest(await createProperty()));
  await fillTransferForm(page);
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Book transfer' }).click();
  await expect(getVisibleText(page, /^Connection required\. Check/)).toBeVisible();

  await setOffline(page, false);
  await bookTransfer(page);

  await expect(getVisibleText(page, 'NV 482')).toBeVisible();
  await expect(getVisibleText(page, /12:30 WITA$/)).toBeVisible();
});
