import type { Page } from '@playwright/test';

import { navigateTo } from '../support/fixtures';
import { createProperty } from '../support/properties';
import { defineScreens } from '../support/screens';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

async function openNewRequest(page: Page): Promise<void> {
  await pressButton(page, /^New: \d/);
  await page
    .getByTestId('queue-card')
    .filter({ hasText: 'IDR' })
    .getByRole('button')
    .first()
    .click();
}

async function fillManualRequest(page: Page): Promise<void> {
  await pressButton(page, /^Room: /);
  await pressButton(page, /Emma Larsen/);
  await page.getByRole('radio', { name: 'Food & Drink' }).click();
  await pressButton(page, 'Add items');
  await pressButton(page, 'Increase Nasi Goreng');
}

const openManualRequest = (page: Page) => navigateTo(page, 'ManualRequest');

defineScreens('queue', [
  { name: 'queue', user: 'staff', dataPath: /\/service-requests$/ },
  { name: 'in-progress', user: 'staff', interact: (page) => pressButton(page, /^In progress: /) },
  { name: 'finished', user: 'staff', interact: (page) => pressButton(page, 'Finished') },
  { name: 'empty', user: async () => (await createProperty()).manager },
  { name: 'work-new', user: 'staff', interact: openNewRequest },
  {
    name: 'work-accepted',
    user: 'staff',
    async interact(page) {
      await pressButton(page, /^Accepted: /);
      await page.getByTestId('queue-card').getByText(/^by /).first().click();
    },
  },
  {
    name: 'reject',
    user: 'staff',
    async interact(page) {
      await openNewRequest(page);
      await pressButton(page, 'Reject');
    },
  },
  {
    name: 'manual-room',
    user: 'staff',
    open: openManualRequest,
    interact: (page) => pressButton(page, /^Room: /),
  },
  { name: 'manual-items', user: 'staff', open: openManualRequest, interact: fillManualRequest },
  {
    name: 'manual',
    user: 'staff',
    open: openManualRequest,
    async interact(page) {
      await fillManualRequest(page);
      await pressButton(page, 'Done');
    },
  },
  {
    name: 'sold-out',
    user: 'staff',
    open: (page) => navigateTo(page, 'SoldOut'),
    dataPath: /\/catalog$/,
  },
  {
    name: 'sold-out-empty',
    user: async () => (await createProperty()).manager,
    open: (page) => navigateTo(page, 'SoldOut'),
  },
]);
