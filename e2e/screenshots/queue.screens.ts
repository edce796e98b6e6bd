import type { Page } from '@playwright/test';

import { unwrapData } from '../support/api';
import { navigateTo } from '../support/fixtures';
import { getButton } from '../support/locators';
import { createProperty, getDemoProperty } from '../support/properties';
import { defineScreens, pressButtons } from '../support/screens';

async function openNewRequest(page: Page): Promise<void> {
  await getButton(page, /^New: \d/).click();
  await page
    .getByTestId('queue-card')
    .filter({ hasText: 'IDR' })
    .getByRole('button')
    .first()
    .click();
}

async function fillManualRequest(page: Page): Promise<void> {
  await getButton(page, /^Room: /).click();
  await getButton(page, /Emma Larsen/).click();
  await page.getByRole('radio', { name: 'Food & Drink' }).click();
  await getButton(page, 'Add items').click();
  await getButton(page, 'Increase Nasi Goreng').click();
}

async function openCompletedRequest(page: Page): Promise<void> {
  const { id: propertyId, manager } = await getDemoProperty();
  const { items } = await unwrapData(
    manager.api.GET('/api/v1/properties/{propertyId}/service-requests', {
      params: { path: { propertyId }, query: { scope: 'finished', status: 'completed' } },
    }),
  );
  await navigateTo(page, 'RequestWork', { requestId: items[0]?.id });
}

const openManualRequest = (page: Page) => navigateTo(page, 'ManualRequest');

defineScreens('queue', [
  { name: 'queue', user: 'staff', dataPath: /\/service-requests$/ },
  { name: 'in-progress', user: 'staff', interact: pressButtons(/^In progress: /) },
  { name: 'finished', user: 'staff', interact: pressButtons('Finished') },
  { name: 'empty', user: async () => (await createProperty()).manager },
  { name: 'work-new', user: 'staff', interact: openNewRequest },
  {
    name: 'work-accepted',
    user: 'staff',
    async interact(page) {
      await getButton(page, /^Accepted: /).click();
      await page.getByTestId('queue-card').getByText(/^by /).first().click();
    },
  },
  {
    name: 'work-completed',
    user: 'staff',
    open: openCompletedRequest,
    dataPath: /\/service-requests\/[\w-]+$/,
  },
  {
    name: 'reject',
    user: 'staff',
    async interact(page) {
      await openNewRequest(page);
      await getButton(page, 'Reject').click();
    },
  },
  {
    name: 'manual-room',
    user: 'staff',
    open: openManualRequest,
    interact: pressButtons(/^Room: /),
  },
  { name: 'manual-items', user: 'staff', open: openManualRequest, interact: fillManualRequest },
  {
    name: 'manual',
    user: 'staff',
    open: openManualRequest,
    async interact(page) {
      await fillManualRequest(page);
      await getButton(page, 'Done').click();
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
