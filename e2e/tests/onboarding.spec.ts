import type { Page } from '@playwright/test';

import { test } from '../support/empty-server';
import { expect } from '../support/fixtures';
import { fillField, pressButton } from '../support/locators';
import { submitStayCode } from '../support/ordering';
import { TEST_PASSWORD } from '../support/users';

const AGENT_EMAIL = 'nyoman@example.com';
const JOURNEY_TIMEOUT_MS = 300_000;

async function fillFields(page: Page, values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) await fillField(page, label, text);
}

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Returns the token of the manager's invitation. */
async function onboardPartner(page: Page): Promise<string> {
  await fillFields(page, { 'E-mail': AGENT_EMAIL, Password: TEST_PASSWORD });
  await pressButton(page, 'Sign in');
  await openTab(page, 'Partners');
  await pressButton(page, 'Add property');
  await fillFields(page, {
    'Property name': 'Sanur House',
    Area: 'Sanur',
    Location: '-8.69, 115.26',
  });
  await pressButton(page, 'Save');
  await pressButton(page, 'Invite manager');
  await fillFields(page, { 'E-mail': ' Ayu@Example.com' });
  await pressButton(page, 'Send invitation');
  return page.getByText(/^\w{4}(-\w{4}){3}$/).innerText();
}

/** Returns the code of the first stay. */
async function setUpProperty(page: Page): Promise<string> {
  await expect(page.getByRole('heading', { name: 'Join Sanur House' })).toBeVisible();
  await fillFields(page, { 'Your name': 'Ayu', Password: TEST_PASSWORD });
  await pressButton(page, 'Create account and join');
  await openTab(page, 'Manage');
  await pressButton(page, /Add your catalogue/);
  await pressButton(page, 'Add the starter catalogue');
  await expect(page.getByText('Your catalogue is empty')).toBeHidden();
  await pressButton(page, 'Back');
  await expect(page.getByText('1 of 4 done')).toBeVisible();
  await pressButton(page, /Create the first stay/);
  await fillFields(page, { 'Guest name': 'Emma Larsen', Room: 'Room 12' });
  await pressButton(page, 'Create stay');
  return page
    .getByText(/^[2-9A-Z]{6}$/)
    .filter({ visible: true })
    .innerText();
}

async function orderAsNewGuest(page: Page, stayCode: string) {
  await pressButton(page, 'Create an account');
  await fillFields(page, {
    'Your name': 'Emma',
    'E-mail': 'emma@example.com',
    Password: TEST_PASSWORD,
  });
  await pressButton(page, 'Create account');
  await submitStayCode(page, stayCode);
  await pressButton(page, 'Join this stay');
  await pressButton(page, 'Food & Drink');
  await pressButton(page, 'Add Nasi Goreng');
  await pressButton(page, 'Review order');
  await pressButton(page, 'Send request');
}

async function completeOrder(page: Page) {
  await pressButton(page, 'Back');
  await openTab(page, 'Queue');
  await pressButton(page, 'Accept, room 12');
  await pressButton(page, /1 × Nasi Goreng/);
  await pressButton(page, 'Complete');
}

test('an empty production server goes from create-agent to a completed order', async ({
  emptyServer,
}) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);
  await emptyServer.runCommand([
    'create-agent',
    '--name=Nyoman',
    `--email=${AGENT_EMAIL}`,
    `--password=${TEST_PASSWORD}`,
  ]);

  const invitationToken = await onboardPartner(await emptyServer.openApp());
  const managerPage = await emptyServer.openApp(`/invitation/${invitationToken}`);
  const stayCode = await setUpProperty(managerPage);
  const guestPage = await emptyServer.openApp();
  await orderAsNewGuest(guestPage, stayCode);
  await completeOrder(managerPage);

  await expect(guestPage.getByRole('heading', { name: 'All done' })).toBeVisible();
});
